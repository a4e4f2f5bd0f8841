import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import { loadSearchIndex } from '@/store/offline-cache/loadSearchIndex';
import { findIndexedItems } from '@/store/offline-cache/searchIndex';
import { useActiveClient, useIsOnline } from '../shared/servers/ActiveServerContext';
import { useOfflineData } from '../shared/useOfflineData';
import type { SearchResults } from './SearchResults';
import { useDebouncedText } from './useDebouncedText';
import { useServerSearch } from './useServerSearch';

/** Searches the server while it is online, and the offline cache otherwise. Empty groups are omitted. */
export function useSearchResults(typedText: string | null): SearchResults {
    const isOnline = useIsOnline();
    const text = useDebouncedText(typedText);
    const serverResults = useServerSearch(useActiveClient().search, isOnline ? text : null);
    // A result's watched mark can change while its own screen is open.
    useFocusEffect(serverResults.retry);
    const offlineIndex = useOfflineData(loadSearchIndex);
    const cachedItems = useMemo(
        () => (offlineIndex && text !== null ? findIndexedItems(offlineIndex, text) : null),
        [offlineIndex, text],
    );

    const itemsByGroup = isOnline ? serverResults.itemsByGroup : cachedItems;
    return {
        ...serverResults,
        itemsByGroup: new Map([...(itemsByGroup ?? [])].filter(([, items]) => items.length > 0)),
        isLoading: isOnline ? serverResults.isLoading : cachedItems === null,
    };
}
