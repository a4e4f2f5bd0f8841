import { Platform } from 'react-native';
import type { VideoRef } from 'react-native-video';
import type { StreamSource } from '@/domain/playback';
import { createEmitter } from '@/utility/createEmitter';
import type { AudioPlayer, AudioPlayerEvent } from '../../audio';
import type { PlayerEvent } from '../specs/NativeMediaSession';
import type { MediaSession } from './createMediaSession';
import { createPlaybackMonitor } from './createPlaybackMonitor';

const STALL_CHECK_INTERVAL_MS = 1_000;
/** react-native-video unloads on an empty URI. */
const EMPTY_SOURCE = { uri: '' };

type PlayerView = Pick<VideoRef, 'setSource' | 'pause' | 'resume' | 'seek'>;

/** While `requested`, events still belong to the previous source. */
type LoadState = 'unloaded' | 'requested' | 'loading' | 'loaded' | 'ended';

export interface HostedAudioPlayer extends AudioPlayer {
    setView(view: PlayerView | null): void;
    handleEvent(event: PlayerEvent): void;
}

/** Drives the view by ref commands only, which work in the background on both platforms. */
export function createAudioPlayer(session: MediaSession): HostedAudioPlayer {
    const { emit: emitEvent, addListener } = createEmitter<AudioPlayerEvent>();
    const monitor = createPlaybackMonitor();
    let view: PlayerView | null = null;
    let source: StreamSource | null = null;
    let loadState: LoadState = 'unloaded';
    let isPaused = true;
    let isBuffering = false;
    let stallTimer: ReturnType<typeof setInterval> | undefined;

    function setLoadState(nextState: LoadState): void {
        loadState = nextState;
        session.refresh();
    }

    function setBuffering(nextIsBuffering: boolean): void {
        if (isBuffering !== nextIsBuffering) {
            isBuffering = nextIsBuffering;
            session.refresh();
            emitEvent({ type: 'buffering', isBuffering });
        }
    }

    function reportError(): void {
        view?.setSource(EMPTY_SOURCE);
        setLoadState('unloaded');
        emitEvent({ type: 'error' });
    }

    /** Neither player has a timeout. Android freezes the timer, so its `tick` also runs this. */
    function checkStall(): void {
        const isWaiting = !isPaused && loadState !== 'unloaded' && loadState !== 'ended';
        if (isWaiting && monitor.isStalled()) {
            reportError();
        }
    }

    function setPaused(nextIsPaused: boolean): void {
        isPaused = nextIsPaused;
        clearInterval(stallTimer);
        if (isPaused) {
            view?.pause();
            session.refresh();
            return;
        }
        session.startMusic();
        view?.resume();
        monitor.resetStallTimeout();
        stallTimer = setInterval(checkStall, STALL_CHECK_INTERVAL_MS);
    }

    function requestLoad(): void {
        if (view === null || source === null) {
            loadState = 'unloaded';
            return;
        }
        // Android ignores a source that equals the current one.
        if (Platform.OS === 'android') {
            view.setSource(EMPTY_SOURCE);
        }
        view.setSource({
            uri: source.uri,
            headers: source.headers,
            type: source.isHls ? 'm3u8' : undefined,
            startPosition: Math.round(monitor.getPositionMs()),
            minLoadRetryCount: 1,
        });
        loadState = 'requested';
    }

    function handleReady(durationMs: number): void {
        const isFirstReady = loadState === 'loading';
        setLoadState('loaded');
        setBuffering(false);
        if (isFirstReady) {
            emitEvent({ type: 'load', durationMs: Math.max(0, Math.round(durationMs)) });
        }
    }

    function handleProgress(positionMs: number): void {
        if (loadState === 'loaded' && !isPaused && monitor.acceptPosition(positionMs)) {
            setBuffering(false);
            emitEvent({ type: 'progress', positionMs });
        }
    }

    function handleEvent(event: PlayerEvent): void {
        if (event.type === 'tick') {
            checkStall();
        } else if (event.type === 'loadStart' && loadState === 'requested') {
            loadState = 'loading';
        } else if (loadState === 'loading' || loadState === 'loaded') {
            handleSourceEvent(event);
        }
    }

    function handleSourceEvent({ type, positionMs, durationMs }: PlayerEvent): void {
        switch (type) {
            case 'ready':
                return handleReady(durationMs);
            case 'buffering':
                return setBuffering(true);
            case 'progress':
                return handleProgress(Math.round(positionMs));
            case 'error':
                return reportError();
            case 'end':
                setLoadState('ended');
                return emitEvent({ type: 'end' });
        }
    }

    session.setDelegate({
        getStatus: () => ({
            positionMs: monitor.getPositionMs(),
            isPaused,
            // This includes the time between tracks, when the session must keep the app running.
            isBuffering: !isPaused && (isBuffering || loadState !== 'loaded'),
        }),
        handleCommand: command => emitEvent({ type: 'remoteCommand', command }),
    });

    return {
        addListener,
        handleEvent,
        setNowPlayingInfo: session.setInfo,
        pause: () => setPaused(true),
        loadSource(nextSource, options) {
            source = nextSource;
            isBuffering = false;
            monitor.setTargetPosition(options.startPositionMs);
            requestLoad();
            setPaused(options.isPaused);
        },
        play() {
            if (loadState === 'unloaded') {
                requestLoad();
            }
            setPaused(false);
        },
        seekTo(positionMs) {
            monitor.setTargetPosition(positionMs);
            if (loadState === 'loaded' || loadState === 'ended') {
                view?.seek(positionMs / 1000);
                loadState = 'loaded';
            } else if (loadState !== 'unloaded') {
                // A seek before the source is ready is lost or overridden by the start position.
                requestLoad();
            }
            session.refresh();
        },
        stop() {
            session.end();
            source = null;
            loadState = 'unloaded';
            setPaused(true);
            view?.setSource(EMPTY_SOURCE);
        },
        setView(nextView) {
            view = nextView;
            // Android destroys the view with the activity, while this object lives on.
            if (nextView === null) {
                session.end();
                loadState = 'unloaded';
                if (!isPaused) {
                    emitEvent({ type: 'remoteCommand', command: { name: 'pause' } });
                }
            }
        },
    };
}
