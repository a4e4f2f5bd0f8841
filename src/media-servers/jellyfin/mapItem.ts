import type {
    BaseItemDto,
    NameGuidPair,
    UserItemDataDto,
} from '@jellyfin/sdk/lib/generated-client/models';
import type {
    Album,
    Episode,
    ItemBase,
    MediaItem,
    Movie,
    Playlist,
    Season,
    Show,
    Track,
} from '@/domain/items';
import type { Progress } from '@/domain/progress';
import {
    mapRows,
    readArray,
    readBoolean,
    readNumber,
    readRecord,
    readString,
    type Unverified,
} from '../readJson';
import { readBackdropPath, readOwnImagePath, readPosterPath } from './images';
import { mapAudioFile } from './mapMediaSource';
import { readTicksAsMs, readTimestamp } from './units';

export type ItemDto = Unverified<BaseItemDto>;

export function mapProgress(dto: ItemDto): Progress {
    const userData = readRecord<UserItemDataDto>(dto.UserData);
    return {
        positionMs: readTicksAsMs(userData.PlaybackPositionTicks) ?? 0,
        durationMs: readTicksAsMs(dto.RunTimeTicks) ?? 0,
        isWatched: readBoolean(userData.Played),
        updatedAt: readTimestamp(userData.LastPlayedDate),
    };
}

function readWatchedState(dto: ItemDto): Pick<Show, 'unwatchedCount' | 'isWatched'> {
    const userData = readRecord<UserItemDataDto>(dto.UserData);
    return {
        unwatchedCount: readNumber(userData.UnplayedItemCount) ?? 0,
        isWatched: readBoolean(userData.Played),
    };
}

function readMainArtistId(dto: ItemDto): string | null {
    const [artist] = [...readArray(dto.AlbumArtists), ...readArray(dto.ArtistItems)];
    return readString(readRecord<NameGuidPair>(artist).Id);
}

function readArtistNames(dto: ItemDto): string | null {
    return readString(mapRows(dto.Artists, readString).join(', '));
}

function mapMovie(dto: ItemDto, base: ItemBase): Movie {
    return { ...base, type: 'movie', progress: mapProgress(dto) };
}

function mapShow(dto: ItemDto, base: ItemBase): Show {
    return {
        ...base,
        ...readWatchedState(dto),
        type: 'show',
        addedAt: readTimestamp(dto.DateLastMediaAdded) ?? base.addedAt,
        seasonCount: readNumber(dto.ChildCount),
    };
}

function mapSeason(dto: ItemDto, base: ItemBase): Season | null {
    const showId = readString(dto.SeriesId);
    if (showId === null) {
        return null;
    }
    return {
        ...base,
        ...readWatchedState(dto),
        type: 'season',
        showId,
        showTitle: readString(dto.SeriesName) ?? '',
        seasonNumber: readNumber(dto.IndexNumber),
    };
}

function mapEpisode(dto: ItemDto, base: ItemBase): Episode | null {
    const showId = readString(dto.SeriesId);
    // A virtual episode is missing or unaired, and has no file.
    if (showId === null || dto.LocationType === 'Virtual') {
        return null;
    }
    return {
        ...base,
        type: 'episode',
        showId,
        showTitle: readString(dto.SeriesName) ?? '',
        seasonId: readString(dto.SeasonId),
        seasonNumber: readNumber(dto.ParentIndexNumber),
        episodeNumber: readNumber(dto.IndexNumber),
        overview: readString(dto.Overview),
        stillPath: readOwnImagePath(dto, 'Primary') ?? base.backdropPath,
        progress: mapProgress(dto),
    };
}

function mapAlbum(dto: ItemDto, base: ItemBase): Album {
    return {
        ...base,
        type: 'album',
        artistId: readMainArtistId(dto),
        artistName: readString(dto.AlbumArtist) ?? readArtistNames(dto),
    };
}

function mapTrack(dto: ItemDto, base: ItemBase): Track {
    const userData = readRecord<UserItemDataDto>(dto.UserData);
    return {
        ...base,
        type: 'track',
        // A track's SortName starts with its disc and track numbers; lists sort by Name instead.
        sortTitle: base.title,
        albumId: readString(dto.AlbumId),
        albumTitle: readString(dto.Album),
        artistId: readMainArtistId(dto),
        artistName: readArtistNames(dto) ?? readString(dto.AlbumArtist),
        discNumber: readNumber(dto.ParentIndexNumber),
        trackNumber: readNumber(dto.IndexNumber),
        durationMs: readTicksAsMs(dto.RunTimeTicks) ?? 0,
        genres: mapRows(dto.Genres, readString),
        playCount: readNumber(userData.PlayCount) ?? 0,
        isFavorite: readBoolean(userData.IsFavorite),
        file: mapAudioFile(base.id, dto.MediaSources),
    };
}

function mapPlaylist(dto: ItemDto, base: ItemBase): Playlist | null {
    if (dto.MediaType !== 'Audio') {
        return null;
    }
    return {
        ...base,
        type: 'playlist',
        trackCount: readNumber(dto.ChildCount),
        durationMs: readTicksAsMs(dto.RunTimeTicks),
        // False for another user's public playlist.
        isEditable: dto.CanDelete !== false,
    };
}

const MAPPER_BY_TYPE = new Map<unknown, (dto: ItemDto, base: ItemBase) => MediaItem | null>([
    ['Movie', mapMovie],
    ['Series', mapShow],
    ['Season', mapSeason],
    ['Episode', mapEpisode],
    ['MusicArtist', (_dto, base) => ({ ...base, type: 'artist' })],
    ['MusicAlbum', mapAlbum],
    ['Audio', mapTrack],
    ['Playlist', mapPlaylist],
]);

/** Null for a malformed row, and for a type that the app does not show. */
export function mapItem(row: unknown): MediaItem | null {
    const dto = readRecord<BaseItemDto>(row);
    const id = readString(dto.Id);
    const title = readString(dto.Name);
    const mapFields = MAPPER_BY_TYPE.get(dto.Type);
    if (id === null || title === null || mapFields === undefined) {
        return null;
    }
    return mapFields(dto, {
        id,
        title,
        sortTitle: readString(dto.SortName) ?? title,
        year: readNumber(dto.ProductionYear),
        addedAt: readTimestamp(dto.DateCreated),
        posterPath: readPosterPath(dto),
        backdropPath: readBackdropPath(dto),
    });
}
