import type { MediaServerClient } from '../MediaServerClient';
import type { ClientContext, ServerConnection } from '../ServerConnection';
import { findTracks } from './findTracks';
import * as home from './home';
import { getImageSource } from './images';
import * as library from './library';
import * as music from './music';
import { createPlaybackClient } from './playback/createPlaybackClient';
import * as playlists from './playlists';
import * as progress from './progress';
import { findItems } from './search';
import * as shows from './shows';

export function createPlexClient(
    connection: ServerConnection,
    context: ClientContext,
): MediaServerClient {
    return {
        library: {
            getLibraries: () => library.getLibraries(connection),
            getItems: (query, range) => library.getItems(connection, query, range),
            getLetterIndex: (query, letter) => library.getLetterIndex(connection, query, letter),
            getGenres: section => library.getGenres(connection, section),
            getDetail: itemId => library.getDetail(connection, itemId),
            getSeasons: showId => shows.getSeasons(connection, showId),
            getEpisodes: (_showId, seasonId) => shows.getEpisodes(connection, seasonId),
            getEpisodeToPlay: showId => shows.getEpisodeToPlay(connection, showId),
            getNextEpisode: episode => shows.getNextEpisode(connection, episode),
            getContinueWatching: () => home.getContinueWatching(connection),
            getNextUp: () => home.getNextUp(connection),
            getRecentlyAdded: section => home.getRecentlyAdded(connection, section),
        },
        search: {
            findItems: (text, signal) => findItems(connection, text, signal),
        },
        music: {
            getArtistAlbums: artistId => music.getArtistAlbums(connection, artistId),
            getArtistTracks: (id, range) => music.getArtistTracks(connection, id, range),
            getAlbumTracks: albumId => music.getAlbumTracks(connection, albumId),
            getTracks: trackIds => music.getTracks(connection, trackIds),
            findTracks: (filter, signal) => findTracks(connection, filter, signal),
            getFavoriteTracks: (id, range) => music.getFavoriteTracks(connection, id, range),
            setFavorite: (id, isFavorite) => music.setFavorite(connection, id, isFavorite),
            getLyrics: trackId => music.getLyrics(connection, trackId),
            getPlaylists: () => playlists.getPlaylists(connection),
            getPlaylistEntries: (id, range) => playlists.getPlaylistEntries(connection, id, range),
            createPlaylist: (title, ids) => playlists.createPlaylist(connection, title, ids),
            renamePlaylist: (id, title) => playlists.renamePlaylist(connection, id, title),
            deletePlaylist: playlistId => playlists.deletePlaylist(connection, playlistId),
            addPlaylistTracks: (id, ids) => playlists.addPlaylistTracks(connection, id, ids),
            removePlaylistEntry: (id, entryId) =>
                playlists.removePlaylistEntry(connection, id, entryId),
        },
        playback: createPlaybackClient(connection, context),
        progress: {
            getProgress: itemId => progress.getProgress(connection, itemId),
            sendReport: report => progress.sendReport(connection, report),
            saveDelayedProgress: delayed => progress.saveDelayedProgress(connection, delayed),
            setWatched: (itemId, isWatched) => progress.setWatched(connection, itemId, isWatched),
        },
        getImageSource: (path, widthPx) => getImageSource(connection, path, widthPx),
        // Plex's published API has no request that revokes a token.
        signOut: () => Promise.resolve(),
    };
}
