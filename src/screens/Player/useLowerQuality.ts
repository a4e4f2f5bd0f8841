import type { ButtonAction } from '@/components/Button';
import { t } from '@/localisation';
import { formatBitrate } from '@/localisation/formatNumber';
import { getLowerQualityKbps } from '@/playback/video/alternatives';
import { usePlaybackConditions } from '../shared/playback/usePlaybackConditions';
import { usePlayer } from './PlayerContext';

/** The action that switches to the next lower quality; undefined at the lowest. */
export function useLowerQuality(): ButtonAction | undefined {
    const { controller, session } = usePlayer();
    const { selection, quality } = session;
    const conditions = usePlaybackConditions();
    const levelKbps =
        selection && conditions && getLowerQualityKbps(selection, { ...conditions, quality });

    if (!levelKbps) {
        return undefined;
    }
    return {
        label: t('player.stalls.lowerQuality', { bitrate: formatBitrate(levelKbps) }),
        onPress: () => controller.selectQuality(levelKbps),
    };
}
