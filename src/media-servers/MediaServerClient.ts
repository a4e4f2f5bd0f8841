import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import type {
    Album,
    Episode,
    ImagePath,
    ItemDetail,
    MediaItem,
    Playlist,
    PlaylistEntry,
    SearchGroup,
    Season,
    Track,
    VideoItem,
} from '@/domain/items';
import type { Genre, Library, ListQuery, Page, PageRange } from '@/domain/library';
import type {
    AudioStreamTrack,
    Marker,
    MediaVersion,
    SubtitleStreamTrack,
} from '@/domain/mediaVersion';
import type {
    LyricsDocument,
    PlaybackDecision,
    StreamSession,
    StreamSource,
} from '@/domain/playback';
import type { PlaybackPosition, Progress } from '@/domain/progress';
import type { ImageSource } from '@/platform/components';

/** One saved server, of either kind. Every method rejects with a `MediaServerError`. */
export interface MediaServerClient {
    library: LibraryClient;
    search: SearchClient;
    music: MusicClient;
    playback: PlaybackClient;
    progress: ProgressClient;
    /** Builds an image request for a width in pixels. Its URL holds no token. */
    getImageSource(path: ImagePath, widthPx: number): ImageSource;
    /** Revokes the token where the server allows that. */
    signOut(): Promise<void>;
}

export interface LibraryClient {
    getLibraries(): Promise<Library[]>;
    getItems(query: ListQuery, range: PageRange): Promise<Page<MediaItem>>;
    /**
     * The index of the first item under `letter` (one of `INDEX_LETTERS`) in a list sorted by
     * title, in the query's direction. A letter without items gives the index where it would be.
     */
    getLetterIndex(query: ListQuery, letter: string): Promise<number>;
    getGenres(library: Library): Promise<Genre[]>;
    getDetail(itemId: string): Promise<ItemDetail>;
    getSeasons(showId: string): Promise<Season[]>;
    getEpisodes(showId: string, seasonId: string): Promise<Episode[]>;
    /** The episode in progress, else the next unwatched one, else the first. */
    getEpisodeToPlay(showId: string): Promise<Episode | null>;
    getNextEpisode(episode: Episode): Promise<Episode | null>;
    /** At most 20 items that satisfy `isInProgress`, from all libraries, newest first. */
    getContinueWatching(): Promise<VideoItem[]>;
    /** The next unstarted episode of each show that is being watched. */
    getNextUp(): Promise<Episode[]>;
    /** At most 20 movies, shows or albums, newest first. A new episode is listed as its show. */
    getRecentlyAdded(library: Library): Promise<MediaItem[]>;
}

export interface SearchClient {
    /** Starts the search. The groups settle independently, after one round trip each. */
    findItems(text: string, signal: AbortSignal): Record<SearchGroup, Promise<MediaItem[]>>;
}

/** Every given condition must hold; the values within one condition are alternatives. */
export interface TrackFilter {
    libraryId: string;
    genreIds?: string[];
    artistIds?: string[];
    years?: number[];
    order: 'random' | 'mostPlayed';
    limit: number;
}

export interface MusicClient {
    /** Newest first. */
    getArtistAlbums(artistId: string): Promise<Album[]>;
    /** Most played first. */
    getArtistTracks(artistId: string, range: PageRange): Promise<Page<Track>>;
    /** In disc and track order, with bit depth and sample rate. */
    getAlbumTracks(albumId: string): Promise<Track[]>;
    /** In the order of `trackIds` (at most 100), with bit depth and sample rate, without deleted tracks. */
    getTracks(trackIds: string[]): Promise<Track[]>;
    /** With each track's genres and year, taken from its album where the server keeps them there. */
    findTracks(filter: TrackFilter, signal?: AbortSignal): Promise<Track[]>;
    getFavoriteTracks(libraryId: string, range: PageRange): Promise<Page<Track>>;
    setFavorite(trackId: string, isFavorite: boolean): Promise<void>;
    getLyrics(trackId: string): Promise<LyricsDocument | null>;
    /** Audio playlists, by title. */
    getPlaylists(): Promise<Playlist[]>;
    getPlaylistEntries(playlistId: string, range: PageRange): Promise<Page<PlaylistEntry>>;
    /** Creates a playlist that only this user sees, and returns its id. `trackIds` is not empty. */
    createPlaylist(title: string, trackIds: string[]): Promise<string>;
    renamePlaylist(playlistId: string, title: string): Promise<void>;
    deletePlaylist(playlistId: string): Promise<void>;
    addPlaylistTracks(playlistId: string, trackIds: string[]): Promise<void>;
    removePlaylistEntry(playlistId: string, entryId: string): Promise<void>;
}

export interface VideoStreamRequest {
    itemId: string;
    version: MediaVersion;
    audioTrack: AudioStreamTrack | null;
    subtitleTrack: SubtitleStreamTrack | null;
    decision: PlaybackDecision;
    capabilities: DeviceCapabilities;
    maxBitrateKbps: number | null;
    /** A promise, so that reading the resume position overlaps the first request. */
    startPositionMs: Promise<number>;
}

/**
 * How the selected subtitle reaches the screen: the app fetches and draws it (`text`), the player
 * selects it in the file (`embedded`) or in the playlist (`hls`), or it is in the picture.
 */
export type SubtitleDelivery = 'none' | 'text' | 'embedded' | 'hls' | 'burnedIn';

export interface OutputFormat {
    container: string;
    videoCodec: string | null;
    audioCodec: string | null;
    height: number | null;
    bitrateKbps: number | null;
}

export interface VideoStream {
    source: StreamSource;
    session: StreamSession;
    /** What the server delivers, which can be a heavier mode than the requested one. */
    decision: PlaybackDecision;
    output: OutputFormat;
    subtitleDelivery: SubtitleDelivery;
}

export interface AudioStream {
    source: StreamSource;
    session: StreamSession;
    /** The codec that the server converts to; null for the original bytes. */
    convertedCodec: string | null;
}

export interface PlaybackClient {
    /** The player's position is the item's position in every mode. */
    openVideoStream(request: VideoStreamRequest): Promise<VideoStream>;
    /** Sends no request for the original bytes. */
    openAudioStream(track: Track, delivery: 'original' | 'converted'): Promise<AudioStream>;
    /** Stops the session's transcode, if it has one. */
    closeStream(session: StreamSession): Promise<void>;
    /** Whether `getSubtitleText` can serve this text subtitle. Plex serves only external files. */
    canFetchSubtitle(track: SubtitleStreamTrack): boolean;
    /** The subtitle as WebVTT, SRT or ASS text. */
    getSubtitleText(
        itemId: string,
        version: MediaVersion,
        track: SubtitleStreamTrack,
        signal: AbortSignal,
    ): Promise<string>;
    /** By start time. */
    getMarkers(itemId: string): Promise<Marker[]>;
    /** The image with the given zero-based index among `version.previewThumbnails`. */
    getPreviewImageSource(itemId: string, version: MediaVersion, imageIndex: number): ImageSource;
}

export interface ProgressReport extends PlaybackPosition {
    session: StreamSession;
    event: 'start' | 'progress' | 'pause' | 'stop';
    /** Set in the first report after the playback has moved to another stream. */
    replacedSession?: StreamSession;
}

export interface DelayedProgress extends PlaybackPosition {
    itemId: string;
    versionId: string;
    updatedAt: number;
}

export interface ProgressClient {
    getProgress(itemId: string): Promise<Progress>;
    /**
     * Resolves with the server's message when it has ended the playback. A video's `stop` at the
     * watched threshold leaves it watched, whatever the server's own threshold.
     */
    sendReport(report: ProgressReport): Promise<{ terminationMessage: string | null }>;
    /** Stores the position of a report that could not be sent during playback. */
    saveDelayedProgress(progress: DelayedProgress): Promise<void>;
    /** Applies to every episode of a show or season. */
    setWatched(itemId: string, isWatched: boolean): Promise<void>;
}
