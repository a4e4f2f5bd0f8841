import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo } from 'react';
import type { MediaItem } from '@/domain/items';
import type { ListQuery } from '@/domain/library';
import { libraryPageQuery } from '@/store/api/library';
import type { ListOptions } from '@/store/library-preferences';
import { applyListQuery } from '@/store/offline-cache/applyListQuery';
import type { OfflineCache } from '@/store/offline-cache/createOfflineCache';
import { readCachedListItems } from '@/store/offline-cache/readCachedItems';
import { createArrayList, type ItemList } from '../paging/ItemList';
import { usePagedSource } from '../paging/usePagedSource';
import { useActiveClient, useIsOnline } from '../servers/ActiveServerContext';
import { useOfflineData } from '../useOfflineData';
import { createListQuery, type ContentType } from './listQuery';

function getItemId(item: MediaItem): string {
    return item.id;
}

function useServerList(listQuery: ListQuery, isOnline: boolean): ItemList {
    const client = useActiveClient();
    const source = usePagedSource({
        query: libraryPageQuery,
        getArgs: range => (isOnline ? { listQuery, range } : skipToken),
        getItemId,
    });
    const findLetterIndex = useCallback(
        (letter: string) => client.library.getLetterIndex(listQuery, letter),
        [client, listQuery],
    );
    return { source, findLetterIndex, titleOrder: null };
}

function useCachedList(listQuery: ListQuery): ItemList {
    const { libraryId, contentType, sortDirection } = listQuery;
    const items = useOfflineData(
        useCallback(
            (cache: OfflineCache, serverId: string) =>
                readCachedListItems(cache, serverId, { libraryId, contentType }),
            [libraryId, contentType],
        ),
    );
    return useMemo(
        () =>
            createArrayList(
                `cached:${JSON.stringify(listQuery)}`,
                items && applyListQuery(items, listQuery),
                sortDirection,
            ),
        [items, listQuery, sortDirection],
    );
}

/** The server's pages while it is online; otherwise every stored item, sorted on the device. */
export function useLibraryList(
    libraryId: string,
    contentType: ContentType,
    options: ListOptions,
): ItemList {
    const isOnline = useIsOnline();
    const listQuery = useMemo(
        () => createListQuery(libraryId, contentType, options),
        [libraryId, contentType, options],
    );
    const serverList = useServerList(listQuery, isOnline);
    const cachedList = useCachedList(listQuery);
    // Jellyfin's letter filter compares a track's disc and track numbers, not its title.
    const hasIndex = options.sortField === 'title' && contentType !== 'track';

    return {
        ...(isOnline ? serverList : cachedList),
        titleOrder: hasIndex ? options.sortDirection : null,
    };
}
