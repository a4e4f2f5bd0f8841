import type {
    BaseItemDto,
    CreatePlaylistDto,
    PlaylistCreationResult,
    PlaylistDto,
} from '@jellyfin/sdk/lib/generated-client/models';
import type { PlaylistEntry } from '@/domain/items';
import { splitIntoBatches } from '@/utility/arrays';
import { fetchAllItems } from '../fetchAllItems';
import type { MusicClient } from '../MediaServerClient';
import { MediaServerError } from '../MediaServerError';
import { mapRows, readRecord, readString } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import {
    formatPath,
    LIST_FIELDS,
    mapItemOfType,
    requestPage,
    requestRows,
    TRACK_QUERY,
} from './requestItems';

/** Ids to append go in the URL, which Jellyfin limits to 8 kB. */
const IDS_PER_REQUEST = 100;

type PlaylistMethods = Pick<
    MusicClient,
    | 'getPlaylists'
    | 'getPlaylistEntries'
    | 'createPlaylist'
    | 'renamePlaylist'
    | 'deletePlaylist'
    | 'addPlaylistTracks'
    | 'removePlaylistEntry'
>;

/** Jellyfin 12 gives every row of a repeated track the same id, so `entryId` adds the row's index. */
function mapPlaylistEntry(row: unknown, index: number): PlaylistEntry | null {
    const track = mapItemOfType(row, 'track');
    const playlistItemId = readString(readRecord<BaseItemDto>(row).PlaylistItemId);
    return track && { entryId: `${index}:${playlistItemId ?? track.id}`, track };
}

async function removePlaylistEntry(
    connection: ServerConnection,
    playlistId: string,
    entryId: string,
): Promise<void> {
    const [indexText, playlistItemId] = entryId.split(':');
    const path = formatPath`/Playlists/${playlistId}`;
    const playlist = readRecord<PlaylistDto>(await connection.request({ path }));
    const ids = mapRows(playlist.ItemIds, readString);
    const matchingIndexes = [...ids.keys()].filter(index => ids[index] === playlistItemId);
    if (matchingIndexes.length < 2) {
        const query = { entryIds: playlistItemId };
        await connection.request({ method: 'DELETE', path: `${path}/Items`, query });
        return;
    }
    // DELETE would remove every row of the track, so the list is replaced instead. Rows that the
    // user cannot see shift the indexes, which makes the nearest match the chosen row.
    const getDistance = (index: number): number => Math.abs(index - Number(indexText));
    const [removedIndex] = matchingIndexes.sort(
        (first, second) => getDistance(first) - getDistance(second),
    );
    const body = { Ids: ids.filter((_id, index) => index !== removedIndex) };
    await connection.request({ method: 'POST', path, body });
}

async function createPlaylist(
    connection: ServerConnection,
    title: string,
    trackIds: string[],
): Promise<string> {
    const body: CreatePlaylistDto = {
        Name: title,
        Ids: trackIds,
        UserId: connection.getServer().userId,
        MediaType: 'Audio',
        // The default shows the playlist to every user of the server.
        IsPublic: false,
    };
    const result = await connection.request({ method: 'POST', path: '/Playlists', body });
    const playlistId = readString(readRecord<PlaylistCreationResult>(result).Id);
    if (playlistId === null) {
        throw new MediaServerError('invalidResponse', 'POST /Playlists returned no Id');
    }
    return playlistId;
}

export function createPlaylistMethods(connection: ServerConnection): PlaylistMethods {
    return {
        getPlaylists: () =>
            fetchAllItems(range =>
                requestPage(connection, 'playlist', {
                    path: '/Items',
                    query: {
                        ...range,
                        recursive: true,
                        includeItemTypes: 'Playlist',
                        sortBy: 'SortName,DateCreated',
                        fields: `${LIST_FIELDS},ChildCount,CanDelete`,
                    },
                }),
            ),

        getPlaylistEntries(playlistId, range) {
            const path = formatPath`/Playlists/${playlistId}/Items`;
            const query = { ...range, fields: TRACK_QUERY.fields };
            return requestRows(connection, { path, query }, (row, index) =>
                mapPlaylistEntry(row, range.startIndex + index),
            );
        },

        createPlaylist: (title, trackIds) => createPlaylist(connection, title, trackIds),

        async renamePlaylist(playlistId, title) {
            const path = formatPath`/Playlists/${playlistId}`;
            await connection.request({ method: 'POST', path, body: { Name: title } });
        },

        async deletePlaylist(playlistId) {
            await connection.request({ method: 'DELETE', path: formatPath`/Items/${playlistId}` });
        },

        async addPlaylistTracks(playlistId, trackIds) {
            const path = formatPath`/Playlists/${playlistId}/Items`;
            for (const batch of splitIntoBatches(trackIds, IDS_PER_REQUEST)) {
                await connection.request({ method: 'POST', path, query: { ids: batch.join(',') } });
            }
        },

        removePlaylistEntry: (playlistId, entryId) =>
            removePlaylistEntry(connection, playlistId, entryId),
    };
}
