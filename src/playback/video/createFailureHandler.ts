import { getErrorKind } from '@/media-servers/MediaServerError';
import { isConnectionError, type StreamManager } from './createStreamManager';
import { isStreamCurrent, type PlaybackSession } from './playbackSession';
import type { PlaybackContext } from './VideoController';

const FALLBACK_WINDOW_MS = 5_000;

export interface FailureHandler {
    handlePlayerError(): void;
    /** The player cannot show this stream's video. */
    handleRejectedVideo(): void;
    /** Runs the stall timers while the session waits for media. Call it on each change. */
    updateStallTimers(session: PlaybackSession): void;
    dispose(): void;
}

function isWaitingForMedia({ state, isPaused }: PlaybackSession): boolean {
    return !isPaused && (state === 'loading' || state === 'buffering');
}

export function createFailureHandler(
    context: PlaybackContext,
    streams: StreamManager,
): FailureHandler {
    const { request, serverId, reporter, timeline, timeouts, getSession, dispatch } = context;
    let stallTimers: ReturnType<typeof setTimeout>[] = [];
    let isDisposed = false;

    /**
     * A player's error does not say whether the stream or the connection failed, so one authorized
     * request decides. `onHealthyConnection` runs only if the stream's URL still works.
     */
    async function checkConnection(onHealthyConnection?: () => void): Promise<void> {
        const { stream } = getSession();
        const [probe] = await Promise.allSettled([
            reporter.getLatestProgress(serverId, request.itemId),
        ]);
        const session = getSession();
        if (isDisposed || !isStreamCurrent(session) || session.stream?.source !== stream?.source) {
            return;
        }
        if (probe.status === 'fulfilled') {
            const isSameUrl = stream?.source.uri.startsWith(`${context.getBaseUrl()}/`);
            (isSameUrl ? onHealthyConnection : streams.reconnect)?.();
        } else if (isConnectionError(probe.reason)) {
            streams.reconnect();
        } else {
            streams.fail({ kind: getErrorKind(probe.reason) });
        }
    }

    function handleRejectedVideo(): void {
        if (getSession().stream?.requestedDecision.mode === 'transcode') {
            streams.fail({ kind: 'playerFailed' });
            return;
        }
        dispatch({ type: 'videoRejected' });
        streams.open();
    }

    function handlePlayerError(): void {
        // A stream that has played fails for a transient cause, such as an encoder that has expired.
        const hasPlayed = timeline.getPlayedTime().sinceStartMs >= FALLBACK_WINDOW_MS;
        dispatch({ type: 'bufferingChanged', isBuffering: true });
        void checkConnection(hasPlayed ? streams.open : handleRejectedVideo);
    }

    function clearStallTimers(): void {
        stallTimers.forEach(clearTimeout);
        stallTimers = [];
    }

    // Android's player has no network timeout: without these timers it would buffer forever.
    function updateStallTimers(session: PlaybackSession): void {
        if (!isWaitingForMedia(session)) {
            clearStallTimers();
        } else if (stallTimers.length === 0) {
            stallTimers = [
                setTimeout(() => void checkConnection(), timeouts.reconnectIntervalMs),
                setTimeout(() => streams.fail({ kind: 'stalled' }), timeouts.videoStallMs),
            ];
        }
    }

    function dispose(): void {
        isDisposed = true;
        clearStallTimers();
    }

    return { handlePlayerError, handleRejectedVideo, updateStallTimers, dispose };
}
