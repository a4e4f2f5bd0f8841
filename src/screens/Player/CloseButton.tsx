import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { t } from '@/localisation';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { usePlayer } from './PlayerContext';

export function CloseButton(): ReactNode {
    return (
        <IconButton
            icon={X}
            label={t('player.closePlayer')}
            variant="artwork"
            size={MIN_TOUCH_SIZE}
            onPress={usePlayer().close}
        />
    );
}
