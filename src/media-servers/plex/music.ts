import type { Album, Track } from '@/domain/items';
import type { Page, PageRange } from '@/domain/library';
import type { LyricsDocument } from '@/domain/playback';
import { orderByIds } from '../listRules';
import { MediaServerError, resolveUnlessNotFound } from '../MediaServerError';
import { readString } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { FAVORITE_RATING_THRESHOLD, mapItemsOfType } from './mappers/mapItem';
import { findLyricsPath, mapLyrics } from './mappers/mapLyrics';
import { readFirstRecord } from './mappers/readFields';
import {
    getMetadataPath,
    getSectionPath,
    LIBRARY_IDENTIFIER,
    requestContainer,
    requestFirstRow,
    requestItems,
    requestPage,
    requestRowsByIds,
    sendCommand,
    TYPE_NUMBERS,
} from './requests';

export const MOST_PLAYED_SORT = 'viewCount:desc,titleSort';

const HIGHEST_RATING = 10;
const NO_RATING = -1;

function mapTracks(rows: unknown): Track[] {
    return mapItemsOfType(rows, 'track');
}

/** An artist's `/children` omits singles and compilations, so its library is filtered instead. */
async function getArtistLibraryPath(
    connection: ServerConnection,
    artistId: string,
): Promise<string> {
    const container = await requestContainer(connection, { path: getMetadataPath(artistId) });
    const libraryId =
        readString(readFirstRecord(container.Metadata).librarySectionID) ??
        readString(container.librarySectionID);
    if (libraryId === null) {
        throw new MediaServerError('invalidResponse', `Artist ${artistId} has no librarySectionID`);
    }
    return `${getSectionPath(libraryId)}/all`;
}

export async function getArtistAlbums(
    connection: ServerConnection,
    artistId: string,
): Promise<Album[]> {
    const path = await getArtistLibraryPath(connection, artistId);
    const query = { type: TYPE_NUMBERS.album, 'artist.id': artistId, sort: 'album.year:desc' };
    return requestItems(connection, { path, query }, 'album');
}

export async function getArtistTracks(
    connection: ServerConnection,
    artistId: string,
    range: PageRange,
): Promise<Page<Track>> {
    const path = await getArtistLibraryPath(connection, artistId);
    const query = { type: TYPE_NUMBERS.track, 'artist.id': artistId, sort: MOST_PLAYED_SORT };
    return requestPage(connection, { path, query }, range, mapTracks);
}

export async function getTracks(
    connection: ServerConnection,
    trackIds: string[],
): Promise<Track[]> {
    return orderByIds(mapTracks(await requestRowsByIds(connection, trackIds)), trackIds);
}

export async function getAlbumTracks(
    connection: ServerConnection,
    albumId: string,
): Promise<Track[]> {
    const path = `${getMetadataPath(albumId)}/children`;
    const trackIds = (await requestItems(connection, { path }, 'track')).map(track => track.id);
    // The rows of `/children` have no streams, and so no bit depth or sample rate.
    return getTracks(connection, trackIds);
}

export function getFavoriteTracks(
    connection: ServerConnection,
    libraryId: string,
    range: PageRange,
): Promise<Page<Track>> {
    const path = `${getSectionPath(libraryId)}/all`;
    // `>>=` is Plex's "greater than" operator.
    const query = {
        type: TYPE_NUMBERS.track,
        'userRating>>': FAVORITE_RATING_THRESHOLD,
        sort: 'titleSort',
    };
    return requestPage(connection, { path, query }, range, mapTracks);
}

export function setFavorite(
    connection: ServerConnection,
    trackId: string,
    isFavorite: boolean,
): Promise<void> {
    const rating = isFavorite ? HIGHEST_RATING : NO_RATING;
    return sendCommand(connection, {
        method: 'PUT',
        path: '/:/rate',
        query: { key: trackId, identifier: LIBRARY_IDENTIFIER, rating },
    });
}

export async function getLyrics(
    connection: ServerConnection,
    trackId: string,
): Promise<LyricsDocument | null> {
    const track = await requestFirstRow(connection, { path: getMetadataPath(trackId) });
    const path = findLyricsPath(track);
    if (path === null) {
        return null;
    }
    const text = await resolveUnlessNotFound(connection.request({ path, responseType: 'text' }));
    return mapLyrics(readString(text) ?? '');
}
