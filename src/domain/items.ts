import type { MediaVersion } from './mediaVersion';
import type { Progress } from './progress';

/** A server-relative image reference without a token or a size. Only its client interprets it. */
export type ImagePath = string;

export interface ItemBase {
    /** The server's id, unique within that server only. */
    id: string;
    title: string;
    /** The text that the server sorts by. */
    sortTitle: string;
    year: number | null;
    addedAt: number | null;
    /** Poster, cover or portrait; the parent's when the item has none, and the show's for an episode. */
    posterPath: ImagePath | null;
    /** 16:9 artwork; the parent's when the item has none. */
    backdropPath: ImagePath | null;
}

export interface Movie extends ItemBase {
    type: 'movie';
    progress: Progress;
}

export interface Show extends ItemBase {
    type: 'show';
    seasonCount: number | null;
    unwatchedCount: number;
    isWatched: boolean;
}

export interface Season extends ItemBase {
    type: 'season';
    showId: string;
    showTitle: string;
    /** 0 is Specials. */
    seasonNumber: number | null;
    unwatchedCount: number;
    isWatched: boolean;
}

export interface Episode extends ItemBase {
    type: 'episode';
    showId: string;
    showTitle: string;
    seasonId: string | null;
    seasonNumber: number | null;
    episodeNumber: number | null;
    overview: string | null;
    /** The episode's own 16:9 frame, else the show's backdrop. */
    stillPath: ImagePath | null;
    progress: Progress;
}

export interface Artist extends ItemBase {
    type: 'artist';
}

export interface Album extends ItemBase {
    type: 'album';
    artistId: string | null;
    artistName: string | null;
}

export interface AudioFile {
    /** Jellyfin's media source id or Plex's part id. */
    id: string;
    /** Server-relative path of the original bytes, without a query. */
    path: string;
    container: string;
    codec: string;
    bitrateKbps: number | null;
    /** Null for a lossy codec, and in Plex list rows, which carry no streams. */
    bitDepth: number | null;
    sampleRateHz: number | null;
}

export interface Track extends ItemBase {
    type: 'track';
    albumId: string | null;
    albumTitle: string | null;
    /** The artist that "Go to artist" opens: the album artist where there is one. */
    artistId: string | null;
    /** The track's own artist, which differs from the album's on a compilation. */
    artistName: string | null;
    discNumber: number | null;
    trackNumber: number | null;
    durationMs: number;
    genres: string[];
    playCount: number;
    isFavorite: boolean;
    file: AudioFile | null;
}

export interface Playlist extends ItemBase {
    type: 'playlist';
    trackCount: number | null;
    durationMs: number | null;
    /** False for a Plex smart playlist. */
    isEditable: boolean;
}

export interface PlaylistEntry {
    /** Identifies the row for removal. Only its client interprets it. */
    entryId: string;
    track: Track;
}

export type VideoItem = Movie | Episode;

export type MediaItem = Movie | Show | Season | Episode | Artist | Album | Track | Playlist;

export type ItemOfType<Type extends MediaItem['type']> = Extract<MediaItem, { type: Type }>;

export interface CastMember {
    name: string;
    role: string | null;
    photoPath: ImagePath | null;
}

export interface ItemDetail {
    item: MediaItem;
    overview: string | null;
    genres: string[];
    contentRating: string | null;
    /** From 0 to 10. */
    communityRating: number | null;
    logoPath: ImagePath | null;
    directors: string[];
    cast: CastMember[];
    /** Empty unless the item is a movie or an episode. */
    versions: MediaVersion[];
}

export const SEARCH_GROUPS = ['movie', 'show', 'episode', 'artist', 'album', 'track'] as const;

export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export function mapSearchGroups<Value>(
    mapGroup: (group: SearchGroup) => Value,
): Record<SearchGroup, Value> {
    return {
        movie: mapGroup('movie'),
        show: mapGroup('show'),
        episode: mapGroup('episode'),
        artist: mapGroup('artist'),
        album: mapGroup('album'),
        track: mapGroup('track'),
    };
}

export function isVideoItem(item: MediaItem): item is VideoItem {
    return item.type === 'movie' || item.type === 'episode';
}
