import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface NowPlayingState {
    title: string;
    artist: string;
    album: string;
    durationMs: number;
    /** The system extrapolates from this position while playback is neither paused nor buffering. */
    positionMs: number;
    isPaused: boolean;
    isBuffering: boolean;
}

export interface SessionCommand {
    name: 'play' | 'pause' | 'toggle' | 'next' | 'previous' | 'seek';
    /** 0 unless `name` is `seek`. */
    positionMs: number;
}

export interface Interruption {
    /** `transient` is a call, which `ended` can follow. `permanent` includes unplugging. */
    type: 'transient' | 'permanent' | 'ended';
}

export interface PlayerEvent {
    /** `tick` repeats each second while the player is asked to play and is not playing. */
    type: 'loadStart' | 'ready' | 'buffering' | 'progress' | 'tick' | 'end' | 'error';
    positionMs: number;
    /** Negative while unknown. */
    durationMs: number;
}

export interface Spec extends TurboModule {
    /** No event is emitted before this call. */
    startEvents(): void;
    /** iOS only: makes the app's audio non-mixable and independent of the silent switch. */
    activateAudioSession(isVideo: boolean): void;
    /** Starts or updates the session, which keeps the app running while `isPaused` is false. */
    setNowPlayingState(state: NowPlayingState): void;
    /** Shown from the next `setNowPlayingState`. */
    setArtwork(base64Image: string | null): void;
    /** Removes the lock-screen controls. The artwork is kept for the next session. */
    endSession(): void;

    readonly onCommand: CodegenTypes.EventEmitter<SessionCommand>;
    /** On iOS for any playback; on Android for the music player only. */
    readonly onInterruption: CodegenTypes.EventEmitter<Interruption>;
    /** Android only: the music player's events, since view events stop in the background. */
    readonly onPlayerEvent: CodegenTypes.EventEmitter<PlayerEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FoyerMediaSession');
