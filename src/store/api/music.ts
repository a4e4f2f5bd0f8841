import type { Track } from '@/domain/items';
import { createDefaultListQuery, type Page, type PageRange } from '@/domain/library';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import { parseLyrics } from '@/playback/timed-text/parseLyrics';
import type { AppThunk } from '../types';
import { defineServerQuery } from './defineServerQuery';
import { runServerMutation } from './runServerMutation';

export const albumTracksQuery = defineServerQuery({
    name: 'albumTracks',
    isStored: true,
    tags: ['Favorites'],
    fetchData: (client, albumId: string) => client.music.getAlbumTracks(albumId),
});

export const artistAlbumsQuery = defineServerQuery({
    name: 'artistAlbums',
    isStored: true,
    fetchData: (client, artistId: string) => client.music.getArtistAlbums(artistId),
});

export const artistTopTracksQuery = defineServerQuery({
    name: 'artistTopTracks',
    isStored: true,
    tags: ['Favorites'],
    fetchData: (client, { artistId, limit }: { artistId: string; limit: number }) =>
        client.music.getArtistTracks(artistId, { startIndex: 0, limit }),
});

export const favoriteTracksQuery = defineServerQuery({
    name: 'favoriteTracks',
    isStored: true,
    tags: ['Favorites'],
    fetchData: (client, { libraryId, range }: { libraryId: string; range: PageRange }) =>
        client.music.getFavoriteTracks(libraryId, range),
});

export const playlistsQuery = defineServerQuery({
    name: 'playlists',
    isStored: true,
    tags: ['Playlists'],
    fetchData: (client, _args: undefined) => client.music.getPlaylists(),
});

export const playlistEntriesQuery = defineServerQuery({
    name: 'playlistEntries',
    isStored: true,
    tags: ['Playlists', 'Favorites'],
    fetchData: (client, { playlistId, range }: { playlistId: string; range: PageRange }) =>
        client.music.getPlaylistEntries(playlistId, range),
});

export const lyricsQuery = defineServerQuery({
    name: 'lyrics',
    isStored: false,
    async fetchData(client, trackId: string) {
        const document = await client.music.getLyrics(trackId);
        return document === null ? [] : parseLyrics(document);
    },
});

export async function fetchPlaylistTracks(
    client: MediaServerClient,
    playlistId: string,
    range: PageRange,
): Promise<Page<Track>> {
    const { items, totalCount } = await client.music.getPlaylistEntries(playlistId, range);
    return { items: items.map(entry => entry.track), totalCount };
}

export async function fetchLibraryTracks(
    client: MediaServerClient,
    libraryId: string,
    range: PageRange,
): Promise<Page<Track>> {
    const { items, totalCount } = await client.library.getItems(
        createDefaultListQuery(libraryId, 'track'),
        range,
    );
    return { items: items.filter(item => item.type === 'track'), totalCount };
}

export function setFavorite(
    serverId: string,
    trackId: string,
    isFavorite: boolean,
): AppThunk<Promise<void>> {
    return runServerMutation(serverId, ['Favorites'], client =>
        client.music.setFavorite(trackId, isFavorite),
    );
}

/** Resolves with the new playlist's id. */
export function createPlaylist(
    serverId: string,
    title: string,
    trackIds: string[],
): AppThunk<Promise<string>> {
    return runServerMutation(serverId, ['Playlists'], client =>
        client.music.createPlaylist(title, trackIds),
    );
}

export function renamePlaylist(
    serverId: string,
    playlistId: string,
    title: string,
): AppThunk<Promise<void>> {
    return runServerMutation(serverId, ['Playlists'], client =>
        client.music.renamePlaylist(playlistId, title),
    );
}

export function deletePlaylist(serverId: string, playlistId: string): AppThunk<Promise<void>> {
    return runServerMutation(serverId, ['Playlists'], client =>
        client.music.deletePlaylist(playlistId),
    );
}

export function addPlaylistTracks(
    serverId: string,
    playlistId: string,
    trackIds: string[],
): AppThunk<Promise<void>> {
    return runServerMutation(serverId, ['Playlists'], client =>
        client.music.addPlaylistTracks(playlistId, trackIds),
    );
}

export function removePlaylistEntry(
    serverId: string,
    playlistId: string,
    entryId: string,
): AppThunk<Promise<void>> {
    return runServerMutation(serverId, ['Playlists'], client =>
        client.music.removePlaylistEntry(playlistId, entryId),
    );
}
