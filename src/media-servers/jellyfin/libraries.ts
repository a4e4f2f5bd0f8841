import type { BaseItemDto } from '@jellyfin/sdk/lib/generated-client/models';
import type { Genre, Library, LibraryType } from '@/domain/library';
import { readRecord, readString } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { requestRows } from './requestItems';

const LIBRARY_TYPE_BY_COLLECTION_TYPE = new Map<unknown, LibraryType>([
    ['movies', 'movie'],
    ['tvshows', 'show'],
    ['music', 'music'],
    ['unknown', 'mixed'],
]);

export function mapLibrary(row: unknown): Library | null {
    const dto = readRecord<BaseItemDto>(row);
    const id = readString(dto.Id);
    const title = readString(dto.Name);
    // A library of movies and shows usually has no CollectionType.
    const type = LIBRARY_TYPE_BY_COLLECTION_TYPE.get(dto.CollectionType ?? 'unknown');
    return id && title && type ? { id, title, type } : null;
}

function mapGenre(row: unknown): Genre | null {
    const dto = readRecord<BaseItemDto>(row);
    const id = readString(dto.Id);
    const name = readString(dto.Name);
    return id && name ? { id, name } : null;
}

export async function getLibraries(connection: ServerConnection): Promise<Library[]> {
    const options = { path: '/UserViews', query: { includeExternalContent: false } };
    const { items } = await requestRows(connection, options, mapLibrary);
    return items;
}

export async function getGenres(connection: ServerConnection, library: Library): Promise<Genre[]> {
    const query = { parentId: library.id, sortBy: 'SortName', enableImages: false };
    const { items } = await requestRows(connection, { path: '/Genres', query }, mapGenre);
    return items;
}
