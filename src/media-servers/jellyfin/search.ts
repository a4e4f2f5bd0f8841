import { mapSearchGroups, type MediaItem, type SearchGroup } from '@/domain/items';
import { removeDuplicates } from '@/utility/arrays';
import { SEARCH_GROUP_LIMIT } from '../listRules';
import type { SearchClient } from '../MediaServerClient';
import type { RequestOptions } from '../sendRequest';
import type { ServerConnection } from '../ServerConnection';
import { CONTENT_QUERIES } from './lists';
import { LIST_FIELDS, requestItems } from './requestItems';

const SQL_WILDCARD_PATTERN = /[%_]/;

/** One request per type, because a shared limit would let tracks displace the other groups. */
const GROUP_REQUESTS: Record<SearchGroup, RequestOptions[]> = {
    movie: [{ path: '/Items', query: CONTENT_QUERIES.movie }],
    show: [{ path: '/Items', query: CONTENT_QUERIES.show }],
    episode: [
        {
            path: '/Items',
            query: {
                recursive: true,
                includeItemTypes: 'Episode',
                excludeLocationTypes: 'Virtual',
            },
        },
    ],
    // The first lacks guest artists, and the second lacks "Various Artists".
    artist: [{ path: '/Artists/AlbumArtists' }, { path: '/Artists' }],
    album: [{ path: '/Items', query: CONTENT_QUERIES.album }],
    track: [{ path: '/Items', query: CONTENT_QUERIES.track }],
};

/** iOS types a typographic apostrophe, which Jellyfin 10.11 does not match with a straight one. */
function createSearchTerms(text: string): string[] {
    return [...new Set([text, text.replaceAll('’', "'")])];
}

/** Jellyfin treats `%` and `_` as wildcards. */
function removeWildcardMatches(items: MediaItem[], text: string): MediaItem[] {
    if (!SQL_WILDCARD_PATTERN.test(text)) {
        return items;
    }
    return items.filter(({ title }) => title.toLowerCase().includes(text.toLowerCase()));
}

async function findGroupItems(
    connection: ServerConnection,
    group: SearchGroup,
    text: string,
    signal: AbortSignal,
): Promise<MediaItem[]> {
    const requests = createSearchTerms(text).flatMap(searchTerm =>
        GROUP_REQUESTS[group].map(({ path, query }) =>
            requestItems(connection, group, {
                path,
                query: { fields: LIST_FIELDS, ...query, searchTerm, limit: SEARCH_GROUP_LIMIT },
                signal,
            }),
        ),
    );
    const items = (await Promise.all(requests)).flat();
    const uniqueItems = removeDuplicates(items, item => item.id);
    return removeWildcardMatches(uniqueItems, text).slice(0, SEARCH_GROUP_LIMIT);
}

export function createSearchClient(connection: ServerConnection): SearchClient {
    return {
        findItems: (text, signal) =>
            mapSearchGroups(group => findGroupItems(connection, group, text.trim(), signal)),
    };
}
