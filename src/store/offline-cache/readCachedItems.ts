import type { MediaItem } from '@/domain/items';
import type { ListQuery } from '@/domain/library';
import type { ServerQuery } from '../api/defineServerQuery';
import { detailQuery, episodesQuery } from '../api/detail';
import { continueWatchingQuery, nextUpQuery, recentlyAddedQuery } from '../api/home';
import { libraryPageQuery, type LibraryPageArgs } from '../api/library';
import {
    albumTracksQuery,
    artistAlbumsQuery,
    artistTopTracksQuery,
    favoriteTracksQuery,
    playlistEntriesQuery,
} from '../api/music';
import type { OfflineCache } from './createOfflineCache';

type ItemReader = (cache: OfflineCache, serverId: string) => Promise<MediaItem[]>;

function createItemReader<Args, Data>(
    query: ServerQuery<Args, Data>,
    getItems: (data: Data) => MediaItem[],
    isIncluded: (args: Args) => boolean = () => true,
): ItemReader {
    return async (cache, serverId) => {
        const responses = await cache.readResponses<Data>(
            key =>
                key.serverId === serverId &&
                key.queryName === query.name &&
                isIncluded(JSON.parse(key.argumentsJson)),
        );
        return responses.flatMap(getItems);
    };
}

/** A later reader's copy of an item replaces an earlier one's. */
async function readItems(
    readers: ItemReader[],
    cache: OfflineCache,
    serverId: string,
): Promise<MediaItem[]> {
    const itemsById = new Map<string, MediaItem>();
    for (const readQueryItems of readers) {
        for (const item of await readQueryItems(cache, serverId)) {
            itemsById.set(item.id, item);
        }
    }
    return [...itemsById.values()];
}

/** Every item that a stored response of the server lists, once. */
export function readCachedItems(cache: OfflineCache, serverId: string): Promise<MediaItem[]> {
    const readers = [
        createItemReader(detailQuery, detail => [detail.item]),
        createItemReader(episodesQuery, episodes => episodes),
        createItemReader(nextUpQuery, episodes => episodes),
        createItemReader(continueWatchingQuery, items => items),
        createItemReader(recentlyAddedQuery, items => items),
        createItemReader(libraryPageQuery, page => page.items),
        createItemReader(artistAlbumsQuery, albums => albums),
        createItemReader(artistTopTracksQuery, page => page.items),
        createItemReader(favoriteTracksQuery, page => page.items),
        createItemReader(playlistEntriesQuery, page => page.items.map(entry => entry.track)),
        createItemReader(albumTracksQuery, tracks => tracks),
    ];
    return readItems(readers, cache, serverId);
}

/** The stored items of one list, once each: from Home and from the pages of every order and filter. */
export function readCachedListItems(
    cache: OfflineCache,
    serverId: string,
    { libraryId, contentType }: Pick<ListQuery, 'libraryId' | 'contentType'>,
): Promise<MediaItem[]> {
    const isSameList = ({ listQuery }: LibraryPageArgs) =>
        listQuery.libraryId === libraryId && listQuery.contentType === contentType;
    const isListed = ({ type }: MediaItem) => contentType === 'mixed' || type === contentType;
    const readers = [
        createItemReader(
            recentlyAddedQuery,
            items => items.filter(isListed),
            library => library.id === libraryId,
        ),
        createItemReader(libraryPageQuery, page => page.items, isSameList),
    ];
    return readItems(readers, cache, serverId);
}
