import type { LibraryClient, MediaServerClient } from '../MediaServerClient';
import type { ClientContext, ServerConnection } from '../ServerConnection';
import { createFavoriteWriter } from './createFavoriteWriter';
import { createItemReader, type ItemReader } from './createItemReader';
import { getItemsInProgress, getNextUp, getRecentlyAdded } from './home';
import { getImageSource } from './images';
import { getGenres, getLibraries } from './libraries';
import { getItems, getLetterIndex } from './lists';
import { mapDetail } from './mapDetail';
import { createMusicClient } from './music';
import { createPlaybackClient } from './playback';
import { createProgressClient } from './progress';
import { createSearchClient } from './search';
import { getEpisodes, getEpisodeToPlay, getNextEpisode, getSeasons } from './shows';

function createLibraryClient(connection: ServerConnection, readItem: ItemReader): LibraryClient {
    return {
        getLibraries: () => getLibraries(connection),
        getItems: (query, range) => getItems(connection, query, range),
        getLetterIndex: (query, letter) => getLetterIndex(connection, query, letter),
        getGenres: library => getGenres(connection, library),
        getDetail: async itemId => mapDetail(await readItem(itemId)),
        getSeasons: showId => getSeasons(connection, showId),
        getEpisodes: (showId, seasonId) => getEpisodes(connection, showId, { seasonId }),
        getEpisodeToPlay: showId => getEpisodeToPlay(connection, showId),
        getNextEpisode: episode => getNextEpisode(connection, episode),
        getContinueWatching: () => getItemsInProgress(connection, null),
        getNextUp: () => getNextUp(connection),
        getRecentlyAdded: library => getRecentlyAdded(connection, library),
    };
}

export function createJellyfinClient(
    connection: ServerConnection,
    context: ClientContext,
): MediaServerClient {
    const readItem = createItemReader(connection);
    const favorites = createFavoriteWriter(connection);
    return {
        library: createLibraryClient(connection, readItem),
        search: createSearchClient(connection),
        music: createMusicClient(connection, favorites),
        playback: createPlaybackClient(connection, context),
        progress: createProgressClient(connection, readItem, favorites),
        getImageSource: (path, widthPx) => getImageSource(connection, path, widthPx),
        async signOut() {
            await connection.request({ method: 'POST', path: '/Sessions/Logout' });
        },
    };
}
