import type { MediaItem } from '@/domain/items';
import { getProgressRatio, isInProgress } from '@/domain/progress';
import { t } from '@/localisation';

export type WatchState =
    | { kind: 'none' }
    | { kind: 'watched' }
    | { kind: 'inProgress'; ratio: number }
    | { kind: 'unwatchedEpisodes'; unwatchedCount: number };

/** Returns the mark for an item's artwork. A rewatch shows its progress, not the watched mark. */
export function getWatchState(item: MediaItem): WatchState {
    switch (item.type) {
        case 'movie':
        case 'episode':
            if (isInProgress(item.progress)) {
                return { kind: 'inProgress', ratio: getProgressRatio(item.progress) };
            }
            return { kind: item.progress.isWatched ? 'watched' : 'none' };
        case 'show':
        case 'season':
            if (item.unwatchedCount > 0) {
                return { kind: 'unwatchedEpisodes', unwatchedCount: item.unwatchedCount };
            }
            return { kind: item.isWatched ? 'watched' : 'none' };
        default:
            return { kind: 'none' };
    }
}

/** The mark in words, for screen readers. */
export function formatWatchState(state: WatchState): string | null {
    switch (state.kind) {
        case 'none':
            return null;
        case 'watched':
            return t('common.watched');
        case 'inProgress':
            return t('common.percentWatched', { percent: Math.round(state.ratio * 100) });
        case 'unwatchedEpisodes':
            return t('common.unwatchedCount', { unwatchedCount: state.unwatchedCount });
    }
}
