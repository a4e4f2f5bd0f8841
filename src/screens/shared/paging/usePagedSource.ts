import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Page, PageRange } from '@/domain/library';
import type { ServerQuery } from '@/store/api/defineServerQuery';
import { useServerQuery, type ServerQueryResult } from '@/store/api/useServerQuery';
import type { ListSource } from './ListSource';
import {
    clampPageWindow,
    findSlotPageIndex,
    getPageRange,
    getPageWindow,
    mapItemsByIndex,
    type IndexRange,
    type LoadedPage,
} from './pageWindow';

interface PagedSourceOptions<Args, Item> {
    query: ServerQuery<Args, Page<Item>>;
    /** `skipToken` suspends the list. */
    getArgs(range: PageRange): Args | typeof skipToken;
    /** Hides an item that two pages repeat. It must be stable; omit it if the list can repeat items. */
    getItemId?: (item: Item) => string;
}

interface ListState<Item> {
    key: string;
    pageWindow: IndexRange;
    loadedPages: LoadedPage<Item>[];
    /** Outlives the pages, so that the list keeps its length during a jump. */
    totalCount: number | null;
}

interface PageSlot<Item> extends ServerQueryResult<Page<Item>> {
    pageIndex: number | null;
}

function createListState<Item>(key: string): ListState<Item> {
    return { key, pageWindow: { firstIndex: 0, lastIndex: 0 }, loadedPages: [], totalCount: null };
}

/** Returns `state` itself if the slots hold the pages that it already has. */
function applySlots<Item>(state: ListState<Item>, slots: PageSlot<Item>[]): ListState<Item> {
    const loadedPages = slots.flatMap(({ pageIndex, data }) =>
        pageIndex === null || data === undefined ? [] : [{ pageIndex, page: data }],
    );
    const newPage = loadedPages.find(
        loaded => !state.loadedPages.some(previous => shallowEqual(previous, loaded)),
    );
    if (!newPage && loadedPages.length === state.loadedPages.length) {
        return state;
    }
    return { ...state, loadedPages, totalCount: newPage?.page.totalCount ?? state.totalCount };
}

function usePageSlot<Args, Item>(
    { query, getArgs }: PagedSourceOptions<Args, Item>,
    pageWindow: IndexRange,
    slotIndex: number,
): PageSlot<Item> {
    const pageIndex = findSlotPageIndex(pageWindow, slotIndex);
    const args = pageIndex === null ? skipToken : getArgs(getPageRange(pageIndex));
    return { ...useServerQuery(query, args), pageIndex };
}

/** Pages with different totals come from different states of the list, so their indexes disagree. */
function useRefetchOnConflict<Item>(loadedPages: LoadedPage<Item>[], refetch: () => unknown): void {
    const totalCounts = [...new Set(loadedPages.map(({ page }) => page.totalCount))];
    const conflictKey = totalCounts.length > 1 ? totalCounts.sort().join() : null;
    const refetchPages = useEffectEvent(refetch);

    useEffect(() => {
        if (conflictKey !== null) {
            refetchPages();
        }
    }, [conflictKey]);
}

/** Subscribes to one query per page, for the pages near the viewport only. */
export function usePagedSource<Args, Item>(
    options: PagedSourceOptions<Args, Item>,
): ListSource<Item> {
    const { query, getArgs, getItemId } = options;
    const key = `${query.name}:${JSON.stringify(getArgs(getPageRange(0)))}`;
    const [savedState, setState] = useState(() => createListState<Item>(key));
    const previousState = savedState.key === key ? savedState : createListState<Item>(key);
    const pageWindow = clampPageWindow(previousState.pageWindow, previousState.totalCount);
    // One call for each of MAX_WINDOW_PAGE_COUNT slots, since the number of hooks cannot vary.
    const slots = [
        usePageSlot(options, pageWindow, 0),
        usePageSlot(options, pageWindow, 1),
        usePageSlot(options, pageWindow, 2),
        usePageSlot(options, pageWindow, 3),
    ];
    const state = applySlots(previousState, slots);
    if (state !== savedState) {
        setState(state);
    }

    const { loadedPages, totalCount } = state;
    const getItem = useMemo(() => {
        const itemsByIndex = mapItemsByIndex(loadedPages, getItemId);
        return (index: number) => itemsByIndex.get(index);
    }, [loadedPages, getItemId]);

    const setVisibleRange = useCallback((range: IndexRange) => {
        const nextWindow = getPageWindow(range);
        setState(current =>
            shallowEqual(current.pageWindow, nextWindow)
                ? current
                : { ...current, pageWindow: nextWindow },
        );
    }, []);

    const refetch = () => Promise.all(slots.map(slot => slot.refetch()));
    useRefetchOnConflict(loadedPages, refetch);

    const failedSlots = slots.filter(slot => slot.errorKind !== null);
    return {
        key,
        totalCount,
        getItem,
        errorKind: failedSlots.find(slot => slot.data === undefined)?.errorKind ?? null,
        refreshErrorKind: failedSlots.find(slot => slot.data !== undefined)?.errorKind ?? null,
        refetch,
        setVisibleRange,
    };
}
