import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { t } from '@/localisation';

interface TrackMenuButtonProps {
    title: string;
    onPress(): void;
}

export function TrackMenuButton({ title, onPress }: TrackMenuButtonProps): ReactNode {
    return (
        <IconButton
            icon={Ellipsis}
            label={t('music.moreFor', { title })}
            variant="plain"
            color="textSecondary"
            iconSize={18}
            onPress={onPress}
        />
    );
}
