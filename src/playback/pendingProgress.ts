import { isVideoItem, type MediaItem } from '@/domain/items';
import { hasReachedWatchedThreshold, type Progress } from '@/domain/progress';
import type { DelayedProgress } from '@/media-servers/MediaServerClient';

/** The latest report of an item, kept until the server has it. */
export interface PendingProgress extends DelayedProgress {
    /** The position in the same playback's last successful report. */
    deliveredPositionMs: number | null;
}

export interface PendingProgressStore {
    getEntries(serverId: string): PendingProgress[];
    /** Replaces the item's entry at once, and resolves when it is written to storage. */
    saveEntry(serverId: string, entry: PendingProgress): Promise<void>;
    deleteEntry(serverId: string, itemId: string): Promise<void>;
}

/**
 * Whether another device has played the item since the pending report. A server whose clock runs
 * ahead also dates this device's earlier report later, so that one is recognized by its position.
 */
export function isSuperseded(pending: PendingProgress, serverProgress: Progress): boolean {
    const { positionMs, updatedAt } = serverProgress;
    const isOwnReport = positionMs > 0 && positionMs === pending.deliveredPositionMs;
    return !isOwnReport && updatedAt !== null && updatedAt > pending.updatedAt;
}

/** Returns `item` with the position of its pending report, or `item` itself if that is newer. */
export function applyPendingProgress<Item extends MediaItem>(
    item: Item,
    entries: PendingProgress[],
): Item {
    const entry = entries.find(({ itemId }) => itemId === item.id);
    if (!entry || !isVideoItem(item) || isSuperseded(entry, item.progress)) {
        return item;
    }
    const { positionMs, durationMs, updatedAt } = entry;
    const isWatched = item.progress.isWatched || hasReachedWatchedThreshold(entry);
    return { ...item, progress: { positionMs, durationMs, updatedAt, isWatched } };
}
