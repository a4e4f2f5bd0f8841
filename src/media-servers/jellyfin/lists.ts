import type { MediaItem } from '@/domain/items';
import { INDEX_LETTERS, type ListQuery, type Page, type PageRange } from '@/domain/library';
import type { QueryParameters } from '@/utility/queryString';
import type { RequestOptions } from '../sendRequest';
import type { ServerConnection } from '../ServerConnection';
import { mapItem } from './mapItem';
import { LIST_FIELDS, requestRows, SHOW_FIELDS, TRACK_QUERY } from './requestItems';

/** The character after `z`. Names in other scripts sort after it. */
const END_OF_ALPHABET = '{';

export const CONTENT_QUERIES: Record<ListQuery['contentType'], QueryParameters> = {
    movie: { recursive: true, includeItemTypes: 'Movie', collapseBoxSetItems: false },
    show: {
        recursive: true,
        includeItemTypes: 'Series',
        collapseBoxSetItems: false,
        fields: SHOW_FIELDS,
    },
    mixed: {
        recursive: true,
        includeItemTypes: 'Movie,Series',
        collapseBoxSetItems: false,
        fields: SHOW_FIELDS,
    },
    artist: {},
    album: { recursive: true, includeItemTypes: 'MusicAlbum' },
    track: TRACK_QUERY,
};

/** The later fields break ties, so that pages do not overlap. */
const SORT_FIELDS: Record<ListQuery['sortField'], string[]> = {
    title: ['SortName', 'DateCreated'],
    addedAt: ['DateCreated', 'SortName'],
    year: ['ProductionYear', 'SortName', 'DateCreated'],
    artist: ['AlbumArtist', 'SortName', 'DateCreated'],
};

function createSortQuery({ contentType, sortField, sortDirection }: ListQuery): QueryParameters {
    // A track's SortName starts with its disc and track numbers.
    const isTrackTitle = contentType === 'track' && sortField === 'title';
    const fields = isTrackTitle ? ['Name', 'DateCreated'] : SORT_FIELDS[sortField];
    const firstOrder = sortDirection === 'ascending' ? 'Ascending' : 'Descending';
    return {
        sortBy: fields.join(','),
        sortOrder: fields.map((_, index) => (index === 0 ? firstOrder : 'Ascending')).join(','),
    };
}

function createListRequest(query: ListQuery, parameters: QueryParameters): RequestOptions {
    return {
        path: query.contentType === 'artist' ? '/Artists/AlbumArtists' : '/Items',
        query: {
            parentId: query.libraryId,
            fields: LIST_FIELDS,
            imageTypeLimit: 1,
            genreIds: query.genreId,
            isPlayed: query.isUnwatchedOnly ? false : null,
            ...CONTENT_QUERIES[query.contentType],
            ...createSortQuery(query),
            ...parameters,
        },
    };
}

export function getItems(
    connection: ServerConnection,
    query: ListQuery,
    range: PageRange,
): Promise<Page<MediaItem>> {
    return requestRows(connection, createListRequest(query, { ...range }), mapItem);
}

/** Selects the items that precede `letter` in the list; null when there can be none. */
function createPrecedingFilter(query: ListQuery, letter: string): QueryParameters | null {
    const letterIndex = INDEX_LETTERS.indexOf(letter);
    if (query.sortDirection === 'ascending') {
        return letterIndex > 0 ? { nameLessThan: letter.toLowerCase() } : null;
    }
    const nextLetter = INDEX_LETTERS[letterIndex + 1] ?? END_OF_ALPHABET;
    return { nameStartsWithOrGreater: nextLetter.toLowerCase() };
}

/** Jellyfin's name filters compare SortName, so they cannot index a list of tracks. */
export async function getLetterIndex(
    connection: ServerConnection,
    query: ListQuery,
    letter: string,
): Promise<number> {
    const filter = createPrecedingFilter(query, letter);
    if (filter === null) {
        return 0;
    }
    const request = createListRequest(query, { ...filter, limit: 1 });
    const { totalCount } = await requestRows(connection, request, mapItem);
    return totalCount;
}
