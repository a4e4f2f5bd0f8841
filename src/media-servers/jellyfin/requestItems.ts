import type { BaseItemDtoQueryResult } from '@jellyfin/sdk/lib/generated-client/models';
import type { ItemOfType, MediaItem } from '@/domain/items';
import type { Page } from '@/domain/library';
import { encodeUrlComponent } from '@/utility/queryString';
import { MediaServerError } from '../MediaServerError';
import { mapRows, readNumber, readRecord } from '../readJson';
import type { RequestOptions } from '../sendRequest';
import type { ServerConnection } from '../ServerConnection';
import { mapItem } from './mapItem';

export const LIST_FIELDS = 'DateCreated,SortName';

/** `ChildCount` is a show's season count. It costs queries, so other lists omit it. */
export const SHOW_FIELDS = `${LIST_FIELDS},ChildCount`;

/** The parameters of every track list. `MediaSources` spares one request per track. */
export const TRACK_QUERY = {
    recursive: true,
    includeItemTypes: 'Audio',
    fields: `${LIST_FIELDS},Genres,MediaSources`,
};

/** Tags a path template, and encodes each id in it. */
export function formatPath(literals: TemplateStringsArray, ...ids: string[]): string {
    return String.raw(literals, ...ids.map(encodeUrlComponent));
}

export async function requestRows<Row>(
    connection: ServerConnection,
    options: RequestOptions,
    mapRow: (row: unknown, index: number) => Row | null,
): Promise<Page<Row>> {
    const body = readRecord<BaseItemDtoQueryResult>(await connection.request(options));
    if (!Array.isArray(body.Items)) {
        throw new MediaServerError('invalidResponse', `${options.path} returned no Items array`);
    }
    return {
        items: mapRows(body.Items, mapRow),
        totalCount: readNumber(body.TotalRecordCount) ?? body.Items.length,
    };
}

export function mapItemOfType<Type extends MediaItem['type']>(
    row: unknown,
    type: Type,
): ItemOfType<Type> | null {
    const isExpectedType = (item: MediaItem | null): item is ItemOfType<Type> =>
        item?.type === type;
    const item = mapItem(row);
    return isExpectedType(item) ? item : null;
}

export function requestPage<Type extends MediaItem['type']>(
    connection: ServerConnection,
    type: Type,
    options: RequestOptions,
): Promise<Page<ItemOfType<Type>>> {
    return requestRows(connection, options, row => mapItemOfType(row, type));
}

/** Spares the server the query that counts every match. */
export async function requestItems<Type extends MediaItem['type']>(
    connection: ServerConnection,
    type: Type,
    options: RequestOptions,
): Promise<ItemOfType<Type>[]> {
    const query = { ...options.query, enableTotalRecordCount: false };
    const { items } = await requestPage(connection, type, { ...options, query });
    return items;
}
