import type { Playlist, PlaylistEntry } from '@/domain/items';
import type { Page, PageRange } from '@/domain/library';
import { splitIntoBatches } from '@/utility/arrays';
import { encodeUrlComponent } from '@/utility/queryString';
import { fetchAllItems } from '../fetchAllItems';
import { MediaServerError } from '../MediaServerError';
import { mapRows, readRecord, readString } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { mapItem, mapItemsOfType } from './mappers/mapItem';
import {
    getMetadataPath,
    getPlaylistPath,
    LIBRARY_IDENTIFIER,
    MAX_IDS_PER_REQUEST,
    requestFirstRow,
    requestPage,
    sendCommand,
} from './requests';

function formatTracksUri(connection: ServerConnection, trackIds: string[]): string {
    const { machineId } = connection.getServer();
    return `server://${machineId}/${LIBRARY_IDENTIFIER}${getMetadataPath(...trackIds)}`;
}

function mapPlaylistEntry(row: unknown, index: number): PlaylistEntry | null {
    const track = mapItem(row);
    if (track?.type !== 'track') {
        return null;
    }
    // The rows of a smart playlist have no id of their own, and cannot be removed.
    const entryId = readString(readRecord(row).playlistItemID) ?? `${track.id}-${index}`;
    return { entryId, track };
}

export async function getPlaylists(connection: ServerConnection): Promise<Playlist[]> {
    const options = { path: '/playlists', query: { playlistType: 'audio' } };
    const playlists = await fetchAllItems(range =>
        requestPage(connection, options, range, rows => mapItemsOfType(rows, 'playlist')),
    );
    return playlists.sort((first, second) => first.sortTitle.localeCompare(second.sortTitle));
}

export function getPlaylistEntries(
    connection: ServerConnection,
    playlistId: string,
    range: PageRange,
): Promise<Page<PlaylistEntry>> {
    const path = `${getPlaylistPath(playlistId)}/items`;
    return requestPage(connection, { path }, range, rows => mapRows(rows, mapPlaylistEntry));
}

export async function addPlaylistTracks(
    connection: ServerConnection,
    playlistId: string,
    trackIds: string[],
): Promise<void> {
    for (const batch of splitIntoBatches(trackIds, MAX_IDS_PER_REQUEST)) {
        await sendCommand(connection, {
            method: 'PUT',
            path: `${getPlaylistPath(playlistId)}/items`,
            query: { uri: formatTracksUri(connection, batch) },
        });
    }
}

export async function createPlaylist(
    connection: ServerConnection,
    title: string,
    trackIds: string[],
): Promise<string> {
    const uri = formatTracksUri(connection, trackIds.slice(0, MAX_IDS_PER_REQUEST));
    const playlist = await requestFirstRow(connection, {
        method: 'POST',
        path: '/playlists',
        query: { type: 'audio', smart: 0, title, uri },
    });
    const playlistId = readString(playlist.ratingKey);
    if (playlistId === null) {
        throw new MediaServerError('invalidResponse', 'The created playlist has no ratingKey');
    }
    await addPlaylistTracks(connection, playlistId, trackIds.slice(MAX_IDS_PER_REQUEST));
    return playlistId;
}

export function renamePlaylist(
    connection: ServerConnection,
    playlistId: string,
    title: string,
): Promise<void> {
    const path = getPlaylistPath(playlistId);
    return sendCommand(connection, { method: 'PUT', path, query: { title } });
}

export function deletePlaylist(connection: ServerConnection, playlistId: string): Promise<void> {
    return sendCommand(connection, { method: 'DELETE', path: getPlaylistPath(playlistId) });
}

export function removePlaylistEntry(
    connection: ServerConnection,
    playlistId: string,
    entryId: string,
): Promise<void> {
    const path = `${getPlaylistPath(playlistId)}/items/${encodeUrlComponent(entryId)}`;
    return sendCommand(connection, { method: 'DELETE', path });
}
