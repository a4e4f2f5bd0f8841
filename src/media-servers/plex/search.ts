import type { MediaItem, SearchGroup } from '@/domain/items';
import type { ServerConnection } from '../ServerConnection';
import { mapItemsOfType } from './mappers/mapItem';
import { readRecords, type Fields } from './mappers/readFields';
import { requestContainer } from './requests';

const GROUP_ROW_LIMIT = 20;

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
        query: { query: text.trim(), limit: GROUP_ROW_LIMIT },
        signal,
    });
    const rows = readRecords(container.Hub).flatMap(hub => readRecords(hub.Metadata));
    // A row can be both a match and a related result.
    return [...new Map(rows.map(row => [row.ratingKey, row])).values()];
}

export function findItems(
    connection: ServerConnection,
    text: string,
    signal: AbortSignal,
): Record<SearchGroup, Promise<MediaItem[]>> {
    const rows = requestSearchRows(connection, text, signal);
    const selectGroup = async (group: SearchGroup): Promise<MediaItem[]> =>
        mapItemsOfType(await rows, group);
    return {
        movie: selectGroup('movie'),
        show: selectGroup('show'),
        episode: selectGroup('episode'),
        artist: selectGroup('artist'),
        album: selectGroup('album'),
        track: selectGroup('track'),
    };
}
