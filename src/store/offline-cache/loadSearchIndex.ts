import type { OfflineCache } from './createOfflineCache';
import { readCachedItems } from './readCachedItems';
import { createSearchIndex, type SearchIndex } from './searchIndex';

export async function loadSearchIndex(cache: OfflineCache, serverId: string): Promise<SearchIndex> {
    return createSearchIndex(await readCachedItems(cache, serverId));
}
