import type { ItemOfType, MediaItem } from '@/domain/items';
import type { Page, PageRange } from '@/domain/library';
import { splitIntoBatches } from '@/utility/arrays';
import { encodeUrlComponent, type QueryParameters } from '@/utility/queryString';
import { MediaServerError, resolveUnlessNotFound } from '../MediaServerError';
import { readArray, readNumber, readRecord } from '../readJson';
import type { RequestOptions } from '../sendRequest';
import type { ServerConnection } from '../ServerConnection';
import { mapItemsOfType } from './mappers/mapItem';
import { readContainer, readRecords, type Fields } from './mappers/readFields';

export const LIBRARY_IDENTIFIER = 'com.plexapp.plugins.library';

export const TYPE_NUMBERS = { movie: 1, show: 2, artist: 8, album: 9, track: 10 };

export const MAX_IDS_PER_REQUEST = 100;

export function getMetadataPath(...itemIds: string[]): string {
    return `/library/metadata/${itemIds.map(encodeUrlComponent).join(',')}`;
}

export function getSectionPath(libraryId: string): string {
    return `/library/sections/${encodeUrlComponent(libraryId)}`;
}

export function getPlaylistPath(playlistId: string): string {
    return `/playlists/${encodeUrlComponent(playlistId)}`;
}

/** Plex ignores one of these parameters without the other. */
export function createPagingQuery({ startIndex, limit }: PageRange): QueryParameters {
    return { 'X-Plex-Container-Start': startIndex, 'X-Plex-Container-Size': limit };
}

export async function requestContainer(
    connection: ServerConnection,
    options: RequestOptions,
): Promise<Fields> {
    const body = await connection.request(options);
    if (readRecord(body).MediaContainer === undefined) {
        throw new MediaServerError('invalidResponse', `${options.path} returned no MediaContainer`);
    }
    return readContainer(body);
}

/** For a write, whose response is empty or not needed. */
export async function sendCommand(
    connection: ServerConnection,
    options: RequestOptions,
): Promise<void> {
    await connection.request({ ...options, responseType: 'text' });
}

export async function requestPage<Item>(
    connection: ServerConnection,
    options: RequestOptions,
    range: PageRange,
    mapItems: (rows: unknown) => Item[],
): Promise<Page<Item>> {
    const query = { ...options.query, ...createPagingQuery(range) };
    const { Metadata: rows, totalSize } = await requestContainer(connection, { ...options, query });
    return {
        items: mapItems(rows),
        totalCount: readNumber(totalSize) ?? range.startIndex + readArray(rows).length,
    };
}

export async function requestItems<Type extends MediaItem['type']>(
    connection: ServerConnection,
    options: RequestOptions,
    type: Type,
): Promise<ItemOfType<Type>[]> {
    return mapItemsOfType((await requestContainer(connection, options)).Metadata, type);
}

export async function requestFirstRow(
    connection: ServerConnection,
    options: RequestOptions,
): Promise<Fields> {
    const [row] = readRecords((await requestContainer(connection, options)).Metadata);
    if (row === undefined) {
        throw new MediaServerError('notFound', `${options.path} returned no item`);
    }
    return row;
}

/** Full metadata, which unlike a list row has streams. Deleted items are absent. */
export async function requestRowsByIds(
    connection: ServerConnection,
    itemIds: string[],
    signal?: AbortSignal,
): Promise<Fields[]> {
    const containers = await Promise.all(
        splitIntoBatches([...new Set(itemIds)], MAX_IDS_PER_REQUEST).map(batch =>
            resolveUnlessNotFound(
                requestContainer(connection, { path: getMetadataPath(...batch), signal }),
            ),
        ),
    );
    return containers.flatMap(container => readRecords(container?.Metadata));
}
