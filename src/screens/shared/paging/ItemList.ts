import type { MediaItem } from '@/domain/items';
import type { SortDirection } from '@/domain/library';
import { findLetterIndex } from './indexLetters';
import { createArraySource, type ListSource } from './ListSource';

/** Fewer items fit on one screen. */
const MIN_INDEXED_ITEM_COUNT = 7;

/** What an `IndexedList` shows. */
export interface ItemList {
    source: ListSource<MediaItem>;
    /** Null unless the list can be indexed by the first letter of its titles. */
    titleOrder: SortDirection | null;
    /** It must be stable. */
    findLetterIndex(letter: string): Promise<number>;
}

export function createArrayList(
    key: string,
    items: MediaItem[] | undefined,
    titleOrder: SortDirection,
): ItemList {
    return {
        source: createArraySource(key, items),
        titleOrder,
        findLetterIndex: letter =>
            Promise.resolve(findLetterIndex(items ?? [], letter, titleOrder)),
    };
}

/** A list that is still loading counts as long, so that its placeholders have the final layout. */
export function needsIndex({ source, titleOrder }: ItemList, isLargeText: boolean): boolean {
    return (
        titleOrder !== null &&
        !isLargeText &&
        (source.totalCount ?? Infinity) >= MIN_INDEXED_ITEM_COUNT
    );
}
