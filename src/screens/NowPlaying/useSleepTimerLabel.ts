import { t } from '@/localisation';
import { formatRuntime } from '@/localisation/formatDuration';
import type { MusicState } from '@/playback/music/MusicController';
import { useMusicState } from '../shared/music/useMusicState';

const MINUTE_MS = 60_000;

function formatSleepTimer({ sleepTimer }: MusicState): string | null {
    if (sleepTimer?.type !== 'deadline') {
        return sleepTimer && t('nowPlaying.sleepTimer.endOfTrack');
    }
    const remainingMinutes = Math.ceil((sleepTimer.endsAt - Date.now()) / MINUTE_MS);
    return remainingMinutes > 0
        ? t('common.duration.left', { duration: formatRuntime(remainingMinutes * MINUTE_MS) })
        : null;
}

/** For example "15 min left"; null without a timer. Progress events keep it current. */
export function useSleepTimerLabel(): string | null {
    return useMusicState(formatSleepTimer);
}
