import { mapSearchGroups, type MediaItem, type SearchGroup } from '@/domain/items';
import { removeDuplicates } from '@/utility/arrays';
import { SEARCH_GROUP_LIMIT } from '../listRules';
import type { ServerConnection } from '../ServerConnection';
import { mapItemsOfType } from './mappers/mapItem';
import { readRecords, type Fields } from './mappers/readFields';
import { requestContainer } from './requests';

async function requestSearchRows(
    connection: ServerConnection,
    text: string,
    signal: AbortSignal,
): Promise<Fields[]> {
    // Plex responds to a blank query with status 400.
    if (text.trim() === '') {
        return [];
    }
    const container = await requestContainer(connection, {
        path: '/hubs/search',
        query: { query: text.trim(), limit: SEARCH_GROUP_LIMIT },
        signal,
    });
    const rows = readRecords(container.Hub).flatMap(hub => readRecords(hub.Metadata));
    // A row can be both a match and a related result.
    return removeDuplicates(rows, row => row.ratingKey);
}

export function findItems(
    connection: ServerConnection,
    text: string,
    signal: AbortSignal,
): Record<SearchGroup, Promise<MediaItem[]>> {
    const rows = requestSearchRows(connection, text, signal);
    return mapSearchGroups(async group => mapItemsOfType(await rows, group));
}
