import type { VideoHandle, VideoLoadEvent } from '@/platform/components';
import { createObservable } from '@/utility/createObservable';
import { REPORT_INTERVAL_MS } from '../createProgressReporter';
import { createFailureHandler } from './createFailureHandler';
import { createSelectionCommands } from './createSelectionCommands';
import { createStreamManager } from './createStreamManager';
import { createTimeline } from './createTimeline';
import { monitorLifecycle, type LifecycleMonitor } from './monitorLifecycle';
import {
    createPlaybackSession,
    isStreamCurrent,
    isStreamLoaded,
    reduceSession,
    type SessionAction,
} from './playbackSession';
import { isAudioSelectionLost } from './streamRules';
import type {
    PlaybackContext,
    PlayerEvents,
    VideoController,
    VideoControllerOptions,
} from './VideoController';

/** Buffering that follows a start or a seek more closely is expected, and no stall. */
const MIN_PLAYED_BEFORE_STALL_MS = 2_000;

/** A controller plays once: after `stop` it cannot be started again. */
export function createVideoController(options: VideoControllerOptions): VideoController {
    const session = createObservable(createPlaybackSession(options.request.quality ?? 'automatic'));
    const getSession = session.getValue;
    const timeline = createTimeline();
    const context: PlaybackContext = { ...options, timeline, getSession, dispatch };
    const streams = createStreamManager(context);
    const failures = createFailureHandler(context, streams);
    let player: VideoHandle | null = null;
    let lifecycle: LifecycleMonitor | null = null;
    let keepAliveTimer: ReturnType<typeof setInterval> | undefined;
    let isStopped = false;

    function dispatch(action: SessionAction): void {
        if (!isStopped) {
            session.setValue(reduceSession(getSession(), action));
            failures.updateStallTimers(getSession());
        }
    }

    function setPaused(isPaused: boolean): void {
        if (isPaused === getSession().isPaused) {
            return;
        }
        dispatch({ type: 'pauseChanged', isPaused });
        if (isPaused) {
            streams.getReports()?.reportPause();
        } else {
            options.pauseMusic();
        }
    }

    function seekTo(positionMs: number): void {
        const targetMs = timeline.seekTo(positionMs);
        if (isStreamLoaded(getSession())) {
            player?.seek(targetMs / 1000);
        }
        if (getSession().isPaused) {
            streams.getReports()?.reportPause();
        }
    }

    function finish(): void {
        timeline.seekTo(timeline.getValue().durationMs);
        streams.getReports()?.reportProgress();
        void streams.close();
        dispatch({ type: 'ended' });
    }

    /** Servers end an encoder after 30 to 60 s without a segment request or a report. */
    function keepTranscodeAlive(): void {
        const { isPaused, stream } = getSession();
        if (
            isPaused &&
            stream?.session.transcodeId &&
            options.appLifecycle.getStatus() === 'active'
        ) {
            streams.getReports()?.reportPause();
        }
    }

    function handleLoad({ duration, hasVideoFrames, ...playerTracks }: VideoLoadEvent): void {
        const { state, stream, selection } = getSession();
        if (state !== 'loading') {
            return;
        }
        if (!hasVideoFrames && selection?.version.video) {
            failures.handleRejectedVideo();
            return;
        }
        dispatch({ type: 'playerLoaded', playerTracks });
        const { positionMs, durationMs } = timeline.getValue();
        if (durationMs === 0 && Number.isFinite(duration)) {
            timeline.setDuration(Math.round(duration * 1000));
        }
        if (isAudioSelectionLost(getSession())) {
            dispatch({ type: 'audioSelectionRejected' });
            streams.open();
        } else if (positionMs !== stream?.startPositionMs) {
            seekTo(positionMs);
        }
    }

    function handleProgress(positionMs: number, bufferedPositionMs: number): void {
        const previousPositionMs = timeline.getValue().positionMs;
        if (
            !isStreamLoaded(getSession()) ||
            !timeline.acceptProgress(positionMs, bufferedPositionMs)
        ) {
            return;
        }
        // iOS sends buffering events in no fixed order, so a moving position also ends buffering.
        if (timeline.getValue().positionMs > previousPositionMs) {
            dispatch({ type: 'bufferingChanged', isBuffering: false });
        }
        if (!getSession().isPaused) {
            streams.getReports()?.reportProgress();
        }
    }

    function handleBuffering(isBuffering: boolean): void {
        const hasPlayed = timeline.getPlayedTime().sinceSeekMs >= MIN_PLAYED_BEFORE_STALL_MS;
        if (isBuffering && hasPlayed && getSession().state === 'playing') {
            dispatch({ type: 'stalled' });
        }
        dispatch({ type: 'bufferingChanged', isBuffering });
    }

    const playerEvents: PlayerEvents = {
        onLoad: handleLoad,
        onProgress: event =>
            handleProgress(event.currentTime * 1000, event.playableDuration * 1000),
        onBuffer: event => handleBuffering(event.isBuffering),
        onEnd() {
            if (isStreamLoaded(getSession())) {
                finish();
            }
        },
        onError() {
            if (isStreamCurrent(getSession())) {
                failures.handlePlayerError();
            }
        },
        onInterruption: () => setPaused(true),
        onResume: () => setPaused(false),
        onPictureInPictureStatusChanged: event => lifecycle?.setPictureInPicture(event.isActive),
    };

    function start(): void {
        options.pauseMusic();
        lifecycle = monitorLifecycle(context, { setPaused, seekTo });
        keepAliveTimer = setInterval(keepTranscodeAlive, REPORT_INTERVAL_MS);
        streams.open();
    }

    function stop(): Promise<void> {
        dispatch({ type: 'ended' });
        isStopped = true;
        lifecycle?.dispose();
        failures.dispose();
        clearInterval(keepAliveTimer);
        return streams.close();
    }

    return {
        ...createSelectionCommands(context, streams),
        session,
        position: timeline,
        playerEvents,
        start,
        stop,
        setPaused,
        seekTo,
        finish,
        retry: streams.retry,
        seekBy: offsetMs => seekTo(timeline.getValue().positionMs + offsetMs),
        attachPlayer(handle) {
            player = handle;
        },
        enterPictureInPicture: () => player?.enterPictureInPicture(),
        dismissStalls: () => dispatch({ type: 'stallsDismissed' }),
    };
}
