import type { Track } from '@/domain/items';
import { PAGE_SIZE, type PageRange } from '@/domain/library';
import { BULK_PAGE_SIZE } from '@/media-servers/fetchAllItems';
import type { QueueStartOptions, TrackList } from './MusicController';
import { MAX_QUEUE_LENGTH } from './queue';
import { createSeed, shuffleValues } from './shuffle';

export interface FirstPage {
    /** The first of these is the track to play. */
    tracks: Track[];
    startIndex: number;
    totalCount: number;
}

export interface ListRange extends PageRange {
    /** The end of the queue that this range is added to. */
    side: 'start' | 'end';
}

interface RemainingPagesOptions {
    list: TrackList;
    ranges: ListRange[];
    isCancelled(): boolean;
    onTrackIds(trackIds: string[], side: ListRange['side']): void;
}

export function chooseStartIndex(
    { startIndex, isShuffled }: QueueStartOptions,
    trackCount: number,
): number {
    return startIndex ?? (isShuffled ? Math.floor(Math.random() * trackCount) : 0);
}

export async function fetchFirstPage(list: QueueStartOptions & TrackList): Promise<FirstPage> {
    const knownCount = list.isShuffled
        ? (list.totalCount ?? (await list.fetchPage({ startIndex: 0, limit: 1 })).totalCount)
        : 0;
    const startIndex = chooseStartIndex(list, knownCount);
    const { items, totalCount } = await list.fetchPage({ startIndex, limit: PAGE_SIZE });
    if (items.length === 0 && startIndex > 0) {
        // The list has become shorter since it was shown.
        return fetchFirstPage({ ...list, startIndex: 0 });
    }
    return { tracks: items, startIndex, totalCount };
}

/**
 * The ranges that complete the queue, outwards from the first page. Of a list that exceeds the
 * queue's limit, shuffle takes random ranges, and ordered playback those that follow.
 */
export function planRemainingRanges(
    { startIndex, totalCount }: Omit<FirstPage, 'tracks'>,
    isShuffled: boolean,
): ListRange[] {
    const ranges: ListRange[] = [];
    for (let index = startIndex + PAGE_SIZE; index < totalCount; index += BULK_PAGE_SIZE) {
        ranges.push({
            side: 'end',
            startIndex: index,
            limit: Math.min(BULK_PAGE_SIZE, totalCount - index),
        });
    }
    for (let endIndex = startIndex; endIndex > 0; endIndex -= BULK_PAGE_SIZE) {
        const limit = Math.min(BULK_PAGE_SIZE, endIndex);
        ranges.push({ side: 'start', startIndex: endIndex - limit, limit });
    }

    const selected = new Set<ListRange>();
    let trackCount = Math.min(PAGE_SIZE, totalCount - startIndex);
    for (const range of isShuffled ? shuffleValues(ranges, createSeed()) : ranges) {
        // The queue drops what exceeds its limit from a range's end, which would leave a gap at the start.
        const fits =
            range.side === 'end'
                ? trackCount < MAX_QUEUE_LENGTH
                : trackCount + range.limit <= MAX_QUEUE_LENGTH;
        if (!fits) {
            break;
        }
        selected.add(range);
        trackCount += range.limit;
    }
    return ranges.filter(range => selected.has(range));
}

async function loadSide(
    { list, ranges, isCancelled, onTrackIds }: RemainingPagesOptions,
    side: ListRange['side'],
): Promise<void> {
    let pendingIds: string[] = [];
    let deliveredCount = 0;

    function deliverPendingIds(): void {
        if (pendingIds.length > 0 && !isCancelled()) {
            onTrackIds(pendingIds, side);
        }
        deliveredCount += pendingIds.length;
        pendingIds = [];
    }

    try {
        for (const { startIndex, limit } of ranges.filter(range => range.side === side)) {
            if (isCancelled()) {
                return;
            }
            const trackIds = (await list.fetchPage({ startIndex, limit })).items.map(
                track => track.id,
            );
            pendingIds = side === 'end' ? pendingIds.concat(trackIds) : trackIds.concat(pendingIds);
            // Each delivery rewrites the stored queue, so their sizes double to keep the total linear.
            if (pendingIds.length >= deliveredCount) {
                deliverPendingIds();
            }
        }
    } finally {
        deliverPendingIds();
    }
}

/** Fetches the ranges in series. If one fails it rejects, after delivering those before it. */
export async function loadRemainingPages(options: RemainingPagesOptions): Promise<void> {
    await loadSide(options, 'end');
    await loadSide(options, 'start');
}
