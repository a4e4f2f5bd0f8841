import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import type { Track } from '@/domain/items';
import type { Page, PageRange } from '@/domain/library';
import type {
    MediaServerClient,
    MusicClient,
    PlaybackClient,
} from '@/media-servers/MediaServerClient';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import type { ServerConnection } from '@/media-servers/ServerConnection';
import type { AudioOutput, AudioPlayer } from '@/platform/audio';
import type { Network } from '@/platform/PlatformServices';
import type { ProgressReporter } from '../ProgressReporter';
import type { Queue, RepeatMode } from './queue';

export interface ServerQueue extends Queue {
    serverId: string;
    /** The album, playlist or other list that the queue started from. */
    title: string;
}

export interface SavedPosition {
    positionMs: number;
    /** The current track, so that a launch without a connection can show it. */
    track: Track | null;
}

/** What the controller needs from the app's state. Each saved server has its own queue. */
export interface MusicStore {
    getActiveServerId(): string | null;
    /** The active server's queue, or null when it has none. */
    getQueue(): ServerQueue | null;
    setQueue(serverId: string, queue: ServerQueue | null): void;
    getPosition(): SavedPosition;
    /** Ignored unless `serverId` has a queue. */
    setPosition(serverId: string, position: SavedPosition): void;
    /** Returns the function that removes the listener. */
    addServerChangeListener(listener: () => void): () => void;
}

export interface MusicServerClient extends Pick<MediaServerClient, 'getImageSource'> {
    music: Pick<MusicClient, 'getTracks'>;
    playback: Pick<PlaybackClient, 'openAudioStream' | 'closeStream'>;
}

export interface MusicDependencies {
    store: MusicStore;
    audioPlayer: AudioPlayer;
    audioOutput: Pick<AudioOutput, 'requestSampleRate'>;
    network: Pick<Network, 'addListener'>;
    progressReporter: ProgressReporter;
    getDeviceCapabilities(): Promise<DeviceCapabilities>;
    getClient(serverId: string): MusicServerClient;
    getConnection(
        serverId: string,
    ): Pick<ServerConnection, 'connect' | 'invalidate' | 'getVerifiedConnection'>;
}

export type SleepTimer = { type: 'deadline'; endsAt: number } | { type: 'endOfTrack' };

/** It is kept outside the Redux store, because it changes on every progress event. */
export interface MusicState {
    /** `buffering` is playback that has been requested but is not audible. */
    status: 'paused' | 'buffering' | 'playing';
    positionMs: number;
    /** False until the current track's stream is opened; `convertedCodec` is unknown until then. */
    isDeliveryKnown: boolean;
    /** The codec that the server converts the current track to; null for the original bytes. */
    convertedCodec: string | null;
    sleepTimer: SleepTimer | null;
}

export type MusicNotice =
    | { type: 'trackSkipped'; title: string | null }
    | { type: 'tooManySkips' }
    | { type: 'serverFailed'; errorKind: MediaServerErrorKind }
    | { type: 'listIncomplete' }
    | { type: 'queueFull' };

export interface QueueStartOptions {
    title: string;
    /** The default is 0, or a random index with `isShuffled`. */
    startIndex?: number;
    isShuffled?: boolean;
}

export interface TrackList {
    fetchPage(range: PageRange): Promise<Page<Track>>;
    /** If it is known, a shuffled list starts one request earlier. */
    totalCount?: number;
}

export interface AddTracksOptions {
    serverId: string;
    /** Names the queue if these are its first tracks. */
    title: string;
    tracks: Track[];
    position: 'next' | 'last';
}

/** Commands apply to the active server's queue, and do nothing without one. */
export interface MusicController {
    getState(): MusicState;
    /** The listener is called when the state or a loaded track changes. Returns the remover. */
    subscribe(listener: () => void): () => void;
    addNoticeListener(listener: (notice: MusicNotice) => void): () => void;

    /** Replaces the queue and plays it. */
    playTracks(options: QueueStartOptions & { tracks: Track[] }): void;
    /**
     * Resolves once the first page plays; the other pages load afterwards. Rejects, and keeps the
     * queue, if the first page fails.
     */
    playList(options: QueueStartOptions & TrackList): Promise<'started' | 'empty' | 'superseded'>;
    /** Adds all of the tracks or none. */
    addTracks(options: AddTracksOptions): 'added' | 'queueFull' | 'serverInactive';
    playEntry(index: number): void;
    moveEntry(fromIndex: number, toIndex: number): void;
    removeEntry(index: number): void;
    clearQueue(): void;
    setShuffled(isShuffled: boolean): void;
    setRepeatMode(repeatMode: RepeatMode): void;

    play(): void;
    pause(): void;
    skipToNext(): void;
    /** Restarts the track instead, once it has played for a few seconds. */
    skipToPrevious(): void;
    seekTo(positionMs: number): void;
    setSleepTimer(sleepTimer: SleepTimer | null): void;

    /** Undefined until the track is loaded; null if the server no longer has it. */
    getTrack(trackId: string): Track | null | undefined;
    /** Loads at most 100 tracks for `getTrack`. It never rejects. */
    loadTracks(trackIds: string[]): Promise<void>;
    /** Ignored unless `serverId` is the active server. */
    updateTrack(serverId: string, track: Track): void;

    dispose(): void;
}
