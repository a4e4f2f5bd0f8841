import type { Track } from '@/domain/items';
import { formatListParameter, type QueryParameters } from '@/utility/queryString';
import { orderByIds } from '../listRules';
import type { MusicClient, TrackFilter } from '../MediaServerClient';
import type { RequestOptions } from '../sendRequest';
import type { ServerConnection } from '../ServerConnection';
import type { FavoriteWriter } from './createFavoriteWriter';
import { CONTENT_QUERIES } from './lists';
import { getLyrics } from './lyrics';
import { createPlaylistMethods } from './playlists';
import { LIST_FIELDS, requestItems, requestPage, TRACK_QUERY } from './requestItems';

const MOST_PLAYED_FIRST = {
    sortBy: 'PlayCount,SortName,DateCreated',
    sortOrder: 'Descending,Ascending,Ascending',
};

function createTrackRequest(query: QueryParameters): RequestOptions {
    return { path: '/Items', query: { ...TRACK_QUERY, ...query } };
}

function createFilterRequest(filter: TrackFilter): RequestOptions {
    return createTrackRequest({
        parentId: filter.libraryId,
        genreIds: formatListParameter(filter.genreIds),
        artistIds: formatListParameter(filter.artistIds),
        years: formatListParameter(filter.years),
        limit: filter.limit,
        ...(filter.order === 'random' ? { sortBy: 'Random' } : MOST_PLAYED_FIRST),
    });
}

async function getTracks(connection: ServerConnection, trackIds: string[]): Promise<Track[]> {
    // Without ids, the request would list every track on the server.
    if (trackIds.length === 0) {
        return [];
    }
    const request = createTrackRequest({ ids: formatListParameter([...new Set(trackIds)]) });
    return orderByIds(await requestItems(connection, 'track', request), trackIds);
}

export function createMusicClient(
    connection: ServerConnection,
    favorites: FavoriteWriter,
): MusicClient {
    return {
        ...createPlaylistMethods(connection),

        getArtistAlbums: artistId =>
            requestItems(connection, 'album', {
                path: '/Items',
                query: {
                    ...CONTENT_QUERIES.album,
                    albumArtistIds: artistId,
                    sortBy: 'ProductionYear,SortName',
                    sortOrder: 'Descending,Ascending',
                    fields: LIST_FIELDS,
                },
            }),

        getArtistTracks(artistId, range) {
            const query = { artistIds: artistId, ...MOST_PLAYED_FIRST, ...range };
            return requestPage(connection, 'track', createTrackRequest(query));
        },

        getAlbumTracks(albumId) {
            // Jellyfin 10 matches `albumIds` by album name, so the album is the parent instead.
            const query = { parentId: albumId, sortBy: 'ParentIndexNumber,IndexNumber,SortName' };
            return requestItems(connection, 'track', createTrackRequest(query));
        },

        getTracks: trackIds => getTracks(connection, trackIds),

        findTracks: (filter, signal) =>
            requestItems(connection, 'track', { ...createFilterRequest(filter), signal }),

        getFavoriteTracks(libraryId, range) {
            const query = { parentId: libraryId, isFavorite: true, sortBy: 'Name,DateCreated' };
            return requestPage(connection, 'track', createTrackRequest({ ...query, ...range }));
        },

        setFavorite: favorites.setFavorite,

        getLyrics: trackId => getLyrics(connection, trackId),
    };
}
