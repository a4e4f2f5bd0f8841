import type { ReactNode } from 'react';
import { t } from '@/localisation';
import { useLowerQuality } from './useLowerQuality';
import { usePlayer } from './PlayerContext';
import { Notice } from './Notice';

export function StallPrompt(): ReactNode {
    const { controller } = usePlayer();
    const lowerQuality = useLowerQuality();

    return (
        lowerQuality && (
            <Notice
                message={t('player.stalls.title')}
                action={lowerQuality}
                dismissLabel={t('player.stalls.dismiss')}
                onDismiss={controller.dismissStalls}
            />
        )
    );
}
