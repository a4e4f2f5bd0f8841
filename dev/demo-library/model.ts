// The server-neutral model that both fake servers serve. Ids are unique across all entities.
// Artwork and media are paths relative to this directory.

export interface DemoGenre {
    id: number;
    name: string;
}

/** Plex has no `mixed` libraries. */
export interface DemoSection {
    id: number;
    title: string;
    type: 'movie' | 'show' | 'mixed' | 'music';
    /** The items of every level, parents before their children. */
    items: DemoItem[];
}

interface DemoItemBase {
    id: number;
    sectionId: number;
    title: string;
    year: number | null;
    /** Epoch milliseconds. */
    addedAt: number;
    overview: string | null;
    genres: DemoGenre[];
    /** The item's own poster, cover or portrait; a 16:9 still for an episode. */
    posterFile: string | null;
    backdropFile: string | null;
    /** The title as artwork on a transparent background. */
    logoFile: string | null;
}

export interface DemoCredits {
    contentRating: string | null;
    communityRating: number | null;
    directors: string[];
    cast: { name: string; role: string }[];
}

/** A byte-range HLS playlist and the single file that holds its segments. */
export interface HlsRendition {
    playlistFile: string;
    mediaFile: string;
}

/** The bytes that are served for a video, whatever its metadata says: H.264 and AAC in MP4. */
export interface VideoClip {
    file: string;
    durationMs: number;
    /** One for each audio track of `file`. */
    hlsRenditions: HlsRendition[];
    /** The artwork that the clip shows, for equal durations. */
    sceneFiles: string[];
    /** A grid with the layout `THUMBNAIL_SHEET`. */
    thumbnailSheetFile: string;
}

export interface DemoVideoFormat {
    codec: 'h264' | 'hevc';
    /** Null in MKV. */
    codecTag: 'avc1' | 'hvc1' | 'dvh1' | null;
    width: number;
    height: number;
    bitDepth: number;
    hdr: 'none' | 'hdr10' | 'dv5';
}

export interface DemoLanguage {
    name: string;
    /** ISO 639-1. */
    tag: 'en' | 'es' | 'fr';
    /** ISO 639-2. */
    code: string;
}

export interface DemoAudioTrack {
    codec: 'aac' | 'ac3' | 'eac3' | 'truehd';
    language: DemoLanguage;
    channelCount: number;
    isAtmos: boolean;
    isDefault: boolean;
}

export interface DemoSubtitleTrack {
    codec: 'srt' | 'mov_text' | 'pgs';
    language: DemoLanguage;
    isExternal: boolean;
}

export interface DemoVersion {
    /** The first version of a video has the video's id. */
    id: number;
    name: string;
    container: 'mp4' | 'mkv';
    bitrateKbps: number;
    sizeBytes: number;
    video: DemoVideoFormat;
    audioTracks: DemoAudioTrack[];
    subtitleTracks: DemoSubtitleTrack[];
    clip: VideoClip;
}

export interface DemoMarker {
    type: 'intro' | 'credits';
    startMs: number;
    endMs: number;
}

interface DemoVideoBase extends DemoItemBase, DemoCredits {
    durationMs: number;
    versions: [DemoVersion, ...DemoVersion[]];
    markers: DemoMarker[];
}

export interface DemoMovie extends DemoVideoBase {
    type: 'movie';
}

export interface DemoShow extends DemoItemBase, DemoCredits {
    type: 'show';
    /** By season number. */
    seasons: DemoSeason[];
}

export interface DemoSeason extends DemoItemBase {
    type: 'season';
    show: DemoShow;
    /** 0 is Specials. */
    seasonNumber: number;
    episodes: DemoEpisode[];
}

export interface DemoEpisode extends DemoVideoBase {
    type: 'episode';
    show: DemoShow;
    season: DemoSeason;
    episodeNumber: number;
    /** The regular episode that this special precedes in aired order. */
    airsBefore: DemoEpisode | null;
}

export interface DemoArtist extends DemoItemBase {
    type: 'artist';
    albums: DemoAlbum[];
}

export interface DemoAlbum extends DemoItemBase {
    type: 'album';
    artist: DemoArtist;
    /** In disc and track order. */
    tracks: DemoTrack[];
}

export interface DemoAudioFile {
    file: string;
    container: 'flac' | 'mp3' | 'm4a';
    codec: 'flac' | 'mp3' | 'alac';
    /** Null for a lossy codec. */
    bitDepth: number | null;
    sampleRateHz: number;
    bitrateKbps: number;
    sizeBytes: number;
    durationMs: number;
    /** The same melody as a server would convert it: MP3, or AAC in MPEG-TS. */
    mp3File: string;
    hlsRendition: HlsRendition;
}

/** `startMs` is null in plain lyrics. */
export interface DemoLyricLine {
    text: string;
    startMs: number | null;
}

/** A track has its album's `genres` and `year`, and no artwork of its own. */
export interface DemoTrack extends DemoItemBase {
    type: 'track';
    album: DemoAlbum;
    /** Differs from `album.artist` on a compilation. */
    artist: DemoArtist;
    discNumber: number;
    trackNumber: number;
    durationMs: number;
    audio: DemoAudioFile;
    lyrics: DemoLyricLine[] | null;
}

export type DemoVideo = DemoMovie | DemoEpisode;

export type DemoItem = DemoVideo | DemoShow | DemoSeason | DemoArtist | DemoAlbum | DemoTrack;

/** One user's data for one item. */
export interface ItemState {
    positionMs: number;
    isWatched: boolean;
    playCount: number;
    /** Epoch milliseconds. */
    lastPlayedAt: number | null;
    isFavorite: boolean;
}

/** What a login with `hasActivity` starts with. */
export interface DemoActivity {
    itemStates: Map<DemoItem, Partial<ItemState>>;
    playlists: { title: string; tracks: DemoTrack[] }[];
}

/** Servers only read it, so several can share one. */
export interface DemoLibrary {
    sections: DemoSection[];
    itemsById: Map<number, DemoItem>;
    activity: DemoActivity;
}
