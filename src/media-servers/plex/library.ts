import type { ItemDetail, MediaItem } from '@/domain/items';
import type { Genre, Library, ListQuery, Page, PageRange } from '@/domain/library';
import type { QueryParameters } from '@/utility/queryString';
import { MediaServerError, resolveUnlessNotFound } from '../MediaServerError';
import { mapRows } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { countItemsBeforeLetter, mapGenre, mapLibrary } from './mappers/mapDirectories';
import { mapItem, mapItemDetail } from './mappers/mapItem';
import {
    getMetadataPath,
    getPlaylistPath,
    getSectionPath,
    requestContainer,
    requestFirstRow,
    requestPage,
    TYPE_NUMBERS,
} from './requests';

/** The type of a library's rows on Home. In a music library, albums also hold the genres. */
export function getMainTypeNumber({ type }: Library): number {
    if (type === 'music') {
        return TYPE_NUMBERS.album;
    }
    return type === 'show' ? TYPE_NUMBERS.show : TYPE_NUMBERS.movie;
}

function createFilterQuery({ contentType, genreId, isUnwatchedOnly }: ListQuery): QueryParameters {
    return {
        type: contentType === 'mixed' ? null : TYPE_NUMBERS[contentType],
        [contentType === 'track' ? 'album.genre' : 'genre']: genreId,
        [contentType === 'show' ? 'unwatchedLeaves' : 'unwatched']: isUnwatchedOnly ? 1 : null,
    };
}

/** Each order ends with the title, so that equal values do not move between pages. */
function formatSort({ contentType, sortField, sortDirection }: ListQuery): string {
    const suffix = sortDirection === 'descending' ? ':desc' : '';
    switch (sortField) {
        case 'title':
            return `titleSort${suffix}`;
        case 'addedAt':
            return `addedAt${suffix},titleSort`;
        case 'year':
            return `${contentType === 'track' ? 'album.year' : 'year'}${suffix},titleSort`;
        case 'artist':
            return `artist.titleSort${suffix},titleSort`;
    }
}

export async function getLibraries(connection: ServerConnection): Promise<Library[]> {
    const container = await requestContainer(connection, { path: '/library/sections' });
    return mapRows(container.Directory, mapLibrary);
}

export function getItems(
    connection: ServerConnection,
    listQuery: ListQuery,
    range: PageRange,
): Promise<Page<MediaItem>> {
    const path = `${getSectionPath(listQuery.libraryId)}/all`;
    const query = { ...createFilterQuery(listQuery), sort: formatSort(listQuery) };
    return requestPage(connection, { path, query }, range, rows => mapRows(rows, mapItem));
}

export async function getLetterIndex(
    connection: ServerConnection,
    listQuery: ListQuery,
    letter: string,
): Promise<number> {
    const container = await requestContainer(connection, {
        path: `${getSectionPath(listQuery.libraryId)}/firstCharacter`,
        query: createFilterQuery(listQuery),
    });
    return countItemsBeforeLetter(container.Directory, letter, listQuery.sortDirection);
}

export async function getGenres(connection: ServerConnection, library: Library): Promise<Genre[]> {
    const container = await requestContainer(connection, {
        path: `${getSectionPath(library.id)}/genre`,
        query: { type: getMainTypeNumber(library) },
    });
    return mapRows(container.Directory, mapGenre);
}

export async function getDetail(connection: ServerConnection, itemId: string): Promise<ItemDetail> {
    // An id does not show whether it belongs to a playlist, which has a path of its own.
    const row =
        (await resolveUnlessNotFound(
            requestFirstRow(connection, { path: getMetadataPath(itemId) }),
        )) ?? (await requestFirstRow(connection, { path: getPlaylistPath(itemId) }));
    const detail = mapItemDetail(row);
    if (detail === null) {
        throw new MediaServerError('invalidResponse', `Item ${itemId} has an unsupported type`);
    }
    return detail;
}
