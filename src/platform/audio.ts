import type { StreamSource } from '@/domain/playback';
import type { ImageSource } from './components';

/** From the lock screen or a headset. Interruptions and unplugging arrive as `pause` and `play`. */
export type RemoteCommand =
    { name: 'play' | 'pause' | 'next' | 'previous' } | { name: 'seek'; positionMs: number };

export type AudioPlayerEvent =
    | { type: 'load'; durationMs: number }
    /** About once a second while audio is audible, in the background too. */
    | { type: 'progress'; positionMs: number }
    | { type: 'buffering'; isBuffering: boolean }
    | { type: 'end' }
    /** A failure to load or decode, or a stall that exceeded the player's timeout. */
    | { type: 'error' }
    | { type: 'remoteCommand'; command: RemoteCommand };

export interface NowPlayingInfo {
    title: string;
    artist: string | null;
    album: string | null;
    artwork: ImageSource | null;
    durationMs: number;
}

/** The music player and its media session. Every method works while the app is in the background. */
export interface AudioPlayer {
    /** Loads from the start position even when the source equals the current one. */
    loadSource(source: StreamSource, options: { startPositionMs: number; isPaused: boolean }): void;
    play(): void;
    pause(): void;
    seekTo(positionMs: number): void;
    /** Unloads the source and ends the media session. */
    stop(): void;
    setNowPlayingInfo(info: NowPlayingInfo): void;
    /** Returns the function that removes the listener. */
    addListener(listener: (event: AudioPlayerEvent) => void): () => void;
}

export interface AudioRoute {
    type: 'speaker' | 'wired' | 'usb' | 'bluetooth' | 'airplay' | 'other';
    name: string | null;
    /** Null when the platform does not report the rate of this route. */
    sampleRateHz: number | null;
}

export const UNKNOWN_ROUTE: AudioRoute = { type: 'other', name: null, sampleRateHz: null };

export interface AudioOutput {
    getRoute(): Promise<AudioRoute>;
    /** A request that the platform may ignore. */
    requestSampleRate(sampleRateHz: number): void;
    /** Null where the system has no route picker. */
    showRoutePicker: (() => void) | null;
    /** Returns the function that removes the listener. */
    addListener(listener: (route: AudioRoute) => void): () => void;
}
