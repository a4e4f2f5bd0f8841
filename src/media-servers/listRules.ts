import { isVideoItem, type MediaItem, type VideoItem } from '@/domain/items';
import type { Marker } from '@/domain/mediaVersion';
import { isInProgress } from '@/domain/progress';

export const HOME_ROW_LIMIT = 20;
export const SEARCH_GROUP_LIMIT = 20;

/** A server's own list uses other thresholds, so a client requests more rows than it shows. */
export function selectContinueWatching(items: MediaItem[]): VideoItem[] {
    return items
        .filter(isVideoItem)
        .filter(item => isInProgress(item.progress))
        .sort((first, second) => (second.progress.updatedAt ?? 0) - (first.progress.updatedAt ?? 0))
        .slice(0, HOME_ROW_LIMIT);
}

/** Repeats an item whose id is repeated, and skips an id that has no item. */
export function orderByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
    const itemsById = new Map(items.map(item => [item.id, item]));
    return ids.flatMap(id => itemsById.get(id) ?? []);
}

export function sortMarkers(markers: Marker[]): Marker[] {
    return [...markers].sort((first, second) => first.startMs - second.startMs);
}
