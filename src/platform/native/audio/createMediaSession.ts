import { Platform } from 'react-native';
import type { NowPlayingInfo, RemoteCommand } from '../../audio';
import NativeMediaSession, {
    type Interruption,
    type NowPlayingState,
    type SessionCommand,
} from '../specs/NativeMediaSession';
import { fetchArtwork } from './fetchArtwork';

export type PlaybackStatus = Pick<NowPlayingState, 'positionMs' | 'isPaused' | 'isBuffering'>;

/** What the session needs from the music player. */
export interface SessionDelegate {
    getStatus(): PlaybackStatus;
    handleCommand(command: RemoteCommand): void;
}

/** The lock-screen controls of music, and the system's audio session for music and video. */
export interface MediaSession {
    setDelegate(delegate: SessionDelegate): void;
    setInfo(info: NowPlayingInfo): void;
    /** Music is about to play: shows the controls. */
    startMusic(): void;
    /** Shows the delegate's current status, if the controls are shown. */
    refresh(): void;
    end(): void;
    /** Hides the controls, so that a headset cannot start music. Returns the listener's remover. */
    startVideo(onInterruption: () => void): () => void;
}

function mapCommand({ name, positionMs }: SessionCommand, isPaused: boolean): RemoteCommand {
    if (name === 'toggle') {
        return { name: isPaused ? 'play' : 'pause' };
    }
    return name === 'seek' ? { name, positionMs } : { name };
}

export function createMediaSession(): MediaSession {
    let delegate: SessionDelegate | null = null;
    let info: NowPlayingInfo | null = null;
    let artworkUri: string | null = null;
    let isActive = false;
    let shouldResumeAfterInterruption = false;

    function refresh(): void {
        if (isActive && info !== null && delegate !== null) {
            NativeMediaSession.setNowPlayingState({
                title: info.title,
                artist: info.artist ?? '',
                album: info.album ?? '',
                durationMs: info.durationMs,
                ...delegate.getStatus(),
            });
        }
    }

    async function updateArtwork({ artwork }: NowPlayingInfo): Promise<void> {
        if (artwork?.uri === artworkUri) {
            return;
        }
        artworkUri = artwork?.uri ?? null;
        NativeMediaSession.setArtwork(null);
        const image = artwork === null ? null : await fetchArtwork(artwork);
        if (artwork?.uri !== artworkUri) {
            return;
        }
        if (image === null) {
            // The album's next track repeats the request.
            artworkUri = null;
            return;
        }
        NativeMediaSession.setArtwork(image);
        refresh();
    }

    function handleInterruption({ type }: Interruption): void {
        const shouldResume = shouldResumeAfterInterruption;
        const isPlaying = delegate?.getStatus().isPaused === false;
        shouldResumeAfterInterruption = type === 'transient' && (isPlaying || shouldResume);
        if (type === 'ended' && shouldResume) {
            delegate?.handleCommand({ name: 'play' });
        } else if (type !== 'ended' && isPlaying) {
            delegate?.handleCommand({ name: 'pause' });
        }
    }

    function end(): void {
        isActive = false;
        shouldResumeAfterInterruption = false;
        NativeMediaSession.endSession();
    }

    NativeMediaSession.onInterruption(handleInterruption);
    NativeMediaSession.onCommand(command =>
        delegate?.handleCommand(mapCommand(command, delegate.getStatus().isPaused)),
    );
    NativeMediaSession.startEvents();

    return {
        refresh,
        end,
        setDelegate(nextDelegate) {
            delegate = nextDelegate;
        },
        setInfo(nextInfo) {
            info = nextInfo;
            void updateArtwork(nextInfo);
            refresh();
        },
        startMusic() {
            isActive = true;
            shouldResumeAfterInterruption = false;
            NativeMediaSession.activateAudioSession(false);
            refresh();
        },
        startVideo(onInterruption) {
            end();
            NativeMediaSession.activateAudioSession(true);
            const subscription = NativeMediaSession.onInterruption(({ type }) => {
                // On Android these events concern music, and the video view has its own.
                if (Platform.OS === 'ios' && type !== 'ended') {
                    onInterruption();
                }
            });
            return () => subscription.remove();
        },
    };
}
