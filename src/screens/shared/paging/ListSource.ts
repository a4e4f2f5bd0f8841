import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import type { IndexRange } from './pageWindow';

/** A list with random access, of which only a part may be in memory. */
export interface ListSource<Item> {
    /** Changes when the source becomes another list, such as another sort order. */
    key: string;
    /** Null until the first page has loaded. */
    totalCount: number | null;
    /** Undefined while the item's page is not loaded; null if that page has no item at `index`. */
    getItem(index: number): Item | null | undefined;
    /** The failure of a page near the viewport that has nothing to show. */
    errorKind: MediaServerErrorKind | null;
    /** The failure of a page near the viewport that still shows an earlier response. */
    refreshErrorKind: MediaServerErrorKind | null;
    /** Requests the pages near the viewport again. Never rejects. */
    refetch(): Promise<unknown>;
    setVisibleRange(range: IndexRange): void;
}

/** A source whose items are all in memory. `items` is undefined while they load. */
export function createArraySource<Item>(key: string, items: Item[] | undefined): ListSource<Item> {
    return {
        key,
        totalCount: items?.length ?? null,
        getItem: index => items?.[index],
        errorKind: null,
        refreshErrorKind: null,
        refetch: () => Promise.resolve(),
        setVisibleRange: () => undefined,
    };
}
