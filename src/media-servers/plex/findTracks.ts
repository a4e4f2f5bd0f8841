import type { Track } from '@/domain/items';
import { formatListParameter } from '@/utility/queryString';
import type { TrackFilter } from '../MediaServerClient';
import { readNumber, readString } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { readTags, type Fields } from './mappers/readFields';
import { MOST_PLAYED_SORT } from './music';
import {
    createPagingQuery,
    getSectionPath,
    requestItems,
    requestRowsByIds,
    TYPE_NUMBERS,
} from './requests';

/** Gives each track the genres and year of the parent that `parentField` names, unless it has its own. */
async function inheritTags(
    connection: ServerConnection,
    tracks: Track[],
    parentField: 'albumId' | 'artistId',
    signal?: AbortSignal,
): Promise<Track[]> {
    const parentIds = tracks
        .filter(track => track.genres.length === 0 || (parentField === 'albumId' && !track.year))
        .flatMap(track => track[parentField] ?? []);
    const parents = await requestRowsByIds(connection, parentIds, signal);
    const parentsById = new Map(parents.map(parent => [readString(parent.ratingKey), parent]));
    return tracks.map(track => {
        const parent: Fields = parentsById.get(track[parentField]) ?? {};
        return {
            ...track,
            genres: track.genres.length > 0 ? track.genres : readTags(parent.Genre),
            year: track.year ?? readNumber(parent.year),
        };
    });
}

export async function findTracks(
    connection: ServerConnection,
    filter: TrackFilter,
    signal?: AbortSignal,
): Promise<Track[]> {
    // One page, because Plex shuffles again for each request. It reads a comma as "or".
    const query = {
        type: TYPE_NUMBERS.track,
        'album.genre': formatListParameter(filter.genreIds),
        'artist.id': formatListParameter(filter.artistIds),
        'album.year': formatListParameter(filter.years),
        sort: filter.order === 'random' ? 'random' : MOST_PLAYED_SORT,
        ...createPagingQuery({ startIndex: 0, limit: filter.limit }),
    };
    const path = `${getSectionPath(filter.libraryId)}/all`;
    const tracks = await requestItems(connection, { path, query, signal }, 'track');
    const tracksWithAlbumTags = await inheritTags(connection, tracks, 'albumId', signal);
    return inheritTags(connection, tracksWithAlbumTags, 'artistId', signal);
}
