import type {
    Album,
    CastMember,
    Episode,
    ItemBase,
    ItemDetail,
    ItemOfType,
    MediaItem,
    Playlist,
    Season,
    Show,
    Track,
} from '@/domain/items';
import { isVideoItem } from '@/domain/items';
import type { Progress } from '@/domain/progress';
import { mapRows, readBoolean, readNumber, readRecord, readString } from '../../readJson';
import { mapAudioFile, mapVersion } from './mapMedia';
import { readFirstRecord, readRecords, readTags, readTimestamp, type Fields } from './readFields';

/** Plex has no favorites. A track counts as one when its rating, from 0 to 10, exceeds this. */
export const FAVORITE_RATING_THRESHOLD = 8;

function mapItemBase(id: string, row: Fields): ItemBase {
    const title = readString(row.title) ?? '';
    return {
        id,
        title,
        sortTitle: readString(row.titleSort) ?? title,
        year: readNumber(row.year),
        addedAt: readTimestamp(row.addedAt),
        posterPath:
            readString(row.thumb) ??
            readString(row.parentThumb) ??
            readString(row.grandparentThumb),
        backdropPath: readString(row.art) ?? readString(row.grandparentArt),
    };
}

export function mapProgress(row: Fields): Progress {
    return {
        positionMs: readNumber(row.viewOffset) ?? 0,
        durationMs:
            readNumber(row.duration) ?? readNumber(readFirstRecord(row.Media).duration) ?? 0,
        isWatched: (readNumber(row.viewCount) ?? 0) > 0,
        updatedAt: readTimestamp(row.lastViewedAt),
    };
}

function mapWatchedState(row: Fields): Pick<Show, 'unwatchedCount' | 'isWatched'> {
    const episodeCount = readNumber(row.leafCount) ?? 0;
    const unwatchedCount = Math.max(episodeCount - (readNumber(row.viewedLeafCount) ?? 0), 0);
    return { unwatchedCount, isWatched: episodeCount > 0 && unwatchedCount === 0 };
}

function mapShow(base: ItemBase, row: Fields): Show {
    return {
        ...base,
        ...mapWatchedState(row),
        type: 'show',
        seasonCount: readNumber(row.childCount),
    };
}

function mapSeason(base: ItemBase, row: Fields): Season | null {
    const showId = readString(row.parentRatingKey);
    if (showId === null) {
        return null;
    }
    return {
        ...base,
        ...mapWatchedState(row),
        type: 'season',
        showId,
        showTitle: readString(row.parentTitle) ?? '',
        seasonNumber: readNumber(row.index),
    };
}

function mapEpisode(base: ItemBase, row: Fields): Episode | null {
    const showId = readString(row.grandparentRatingKey);
    if (showId === null) {
        return null;
    }
    return {
        ...base,
        type: 'episode',
        // An episode's own `thumb` is a 16:9 frame.
        posterPath: readString(row.grandparentThumb) ?? readString(row.parentThumb),
        stillPath: readString(row.thumb) ?? base.backdropPath,
        showId,
        showTitle: readString(row.grandparentTitle) ?? '',
        seasonId: readString(row.parentRatingKey),
        seasonNumber: readNumber(row.parentIndex),
        episodeNumber: readNumber(row.index),
        overview: readString(row.summary),
        progress: mapProgress(row),
    };
}

function mapAlbum(base: ItemBase, row: Fields): Album {
    return {
        ...base,
        type: 'album',
        artistId: readString(row.parentRatingKey),
        artistName: readString(row.parentTitle),
    };
}

function mapTrack(base: ItemBase, row: Fields): Track {
    return {
        ...base,
        type: 'track',
        year: base.year ?? readNumber(row.parentYear),
        albumId: readString(row.parentRatingKey),
        albumTitle: readString(row.parentTitle),
        artistId: readString(row.grandparentRatingKey),
        artistName: readString(row.originalTitle) ?? readString(row.grandparentTitle),
        discNumber: readNumber(row.parentIndex),
        trackNumber: readNumber(row.index),
        durationMs: mapProgress(row).durationMs,
        genres: readTags(row.Genre),
        playCount: readNumber(row.viewCount) ?? 0,
        isFavorite: (readNumber(row.userRating) ?? 0) > FAVORITE_RATING_THRESHOLD,
        file: mapAudioFile(row),
    };
}

function mapPlaylist(base: ItemBase, row: Fields): Playlist {
    return {
        ...base,
        type: 'playlist',
        posterPath: base.posterPath ?? readString(row.composite),
        trackCount: readNumber(row.leafCount),
        durationMs: readNumber(row.duration),
        isEditable: !readBoolean(row.smart),
    };
}

/** Gives null for a row without an id, and for a type that the app does not show. */
export function mapItem(value: unknown): MediaItem | null {
    const row = readRecord(value);
    const id = readString(row.ratingKey);
    if (id === null) {
        return null;
    }
    const base = mapItemBase(id, row);
    switch (row.type) {
        case 'movie':
            return { ...base, type: 'movie', progress: mapProgress(row) };
        case 'show':
            return mapShow(base, row);
        case 'season':
            return mapSeason(base, row);
        case 'episode':
            return mapEpisode(base, row);
        case 'artist':
            return { ...base, type: 'artist' };
        case 'album':
            return mapAlbum(base, row);
        case 'track':
            return mapTrack(base, row);
        case 'playlist':
            return mapPlaylist(base, row);
        default:
            return null;
    }
}

export function mapItemsOfType<Type extends MediaItem['type']>(
    rows: unknown,
    type: Type,
): ItemOfType<Type>[] {
    return mapRows(rows, mapItem).filter((item): item is ItemOfType<Type> => item.type === type);
}

function mapCastMember(value: unknown): CastMember | null {
    const row = readRecord(value);
    const name = readString(row.tag);
    if (name === null) {
        return null;
    }
    return { name, role: readString(row.role), photoPath: readString(row.thumb) };
}

export function mapItemDetail(row: Fields): ItemDetail | null {
    const item = mapItem(row);
    if (item === null) {
        return null;
    }
    const logo = readRecords(row.Image).find(image => image.type === 'clearLogo');
    return {
        item,
        overview: readString(row.summary),
        genres: readTags(row.Genre),
        // Outside the United States, Plex prefixes the country, as in `gb/12A`.
        contentRating: readString(row.contentRating)?.replace(/^[a-z]{2}\//, '') ?? null,
        communityRating: readNumber(row.audienceRating) ?? readNumber(row.rating),
        logoPath: readString(logo?.url),
        directors: readTags(row.Director),
        cast: mapRows(row.Role, mapCastMember),
        versions: isVideoItem(item) ? mapRows(row.Media, mapVersion) : [],
    };
}
