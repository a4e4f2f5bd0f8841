import { PAGE_SIZE, type Page, type PageRange } from '@/domain/library';

/** The most pages that one list subscribes to. 200 items fill the largest tablet twice. */
const MAX_WINDOW_PAGE_COUNT = 4;

/** With a phone's visible items, the margins span at most two pages. */
const LEADING_ITEM_COUNT = 12;
const TRAILING_ITEM_COUNT = 20;

/** Both ends are inclusive. */
export interface IndexRange {
    firstIndex: number;
    lastIndex: number;
}

export interface LoadedPage<Item> {
    pageIndex: number;
    page: Page<Item>;
}

function getPageIndex(itemIndex: number): number {
    return Math.floor(itemIndex / PAGE_SIZE);
}

export function getPageRange(pageIndex: number): PageRange {
    return { startIndex: pageIndex * PAGE_SIZE, limit: PAGE_SIZE };
}

/** The indexes of the pages that hold the visible items and a margin around them. */
export function getPageWindow({ firstIndex, lastIndex }: IndexRange): IndexRange {
    const firstPageIndex = getPageIndex(Math.max(firstIndex - LEADING_ITEM_COUNT, 0));
    const lastPageIndex = getPageIndex(lastIndex + TRAILING_ITEM_COUNT);
    return {
        firstIndex: firstPageIndex,
        lastIndex: Math.min(lastPageIndex, firstPageIndex + MAX_WINDOW_PAGE_COUNT - 1),
    };
}

/** Limits a window to the pages that exist. An empty list, or one of unknown size, has page 0. */
export function clampPageWindow(pageWindow: IndexRange, totalCount: number | null): IndexRange {
    const lastPageIndex = getPageIndex(Math.max((totalCount ?? 0) - 1, 0));
    return {
        firstIndex: Math.min(pageWindow.firstIndex, lastPageIndex),
        lastIndex: Math.min(pageWindow.lastIndex, lastPageIndex),
    };
}

/** A page keeps its slot while the window moves, and therefore its subscription. */
export function findSlotPageIndex(pageWindow: IndexRange, slotIndex: number): number | null {
    for (let pageIndex = pageWindow.firstIndex; pageIndex <= pageWindow.lastIndex; pageIndex += 1) {
        if (pageIndex % MAX_WINDOW_PAGE_COUNT === slotIndex) {
            return pageIndex;
        }
    }
    return null;
}

/**
 * Maps every list index of the loaded pages to its item. The value is null where a page is short,
 * and where an item repeats because the list changed between two requests.
 */
export function mapItemsByIndex<Item>(
    loadedPages: LoadedPage<Item>[],
    getItemId?: (item: Item) => string,
): Map<number, Item | null> {
    const itemsByIndex = new Map<number, Item | null>();
    const mappedIds = new Set<string>();
    const sortedPages = [...loadedPages].sort(
        (first, second) => first.pageIndex - second.pageIndex,
    );
    for (const { pageIndex, page } of sortedPages) {
        for (let offset = 0; offset < PAGE_SIZE; offset += 1) {
            const item = page.items[offset] ?? null;
            const id = item === null ? undefined : getItemId?.(item);
            const isDuplicate = id !== undefined && mappedIds.has(id);
            itemsByIndex.set(pageIndex * PAGE_SIZE + offset, isDuplicate ? null : item);
            if (id !== undefined) {
                mappedIds.add(id);
            }
        }
    }
    return itemsByIndex;
}
