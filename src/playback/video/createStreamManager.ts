import type { StreamSession } from '@/domain/playback';
import { getErrorKind, type MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { createStreamReports, type StreamReports } from './createStreamReports';
import type { PlaybackFailure } from './playbackSession';
import {
    readStartPosition,
    requestStream,
    selectFromDetail,
    type OpenedStream,
} from './requestStream';
import type { PlaybackContext } from './VideoController';

const CONNECTION_ERRORS: MediaServerErrorKind[] = [
    'unreachable',
    'serverStarting',
    'invalidResponse',
];

export function isConnectionError(error: unknown): boolean {
    return CONNECTION_ERRORS.includes(getErrorKind(error));
}

/** Opens, replaces and closes the streams of one playback. Each call cancels the one before. */
export interface StreamManager {
    /** Requests a stream for the session's selection, at the current position. */
    open(): void;
    /** Like `open`, but with a fresh detail, because the file can have been replaced. */
    retry(): void;
    /** Requests a stream until the server responds or `videoStallMs` has passed. */
    reconnect(): void;
    fail(failure: PlaybackFailure): void;
    close(): Promise<void>;
    getReports(): StreamReports | null;
}

export function createStreamManager(context: PlaybackContext): StreamManager {
    const { client, timeline, timeouts, getSession, dispatch } = context;
    let reports: StreamReports | null = null;
    let hasStartPosition = false;
    let isDetailOutdated = false;
    /** Counts cancellations, so that the response to a replaced request is discarded. */
    let generation = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let reconnectDeadlineAt = 0;

    function cancelRequests(): void {
        generation += 1;
        clearTimeout(reconnectTimer);
    }

    async function close(): Promise<void> {
        cancelRequests();
        const closedReports = reports;
        reports = null;
        await closedReports?.close();
    }

    function fail(failure: PlaybackFailure): void {
        dispatch({ type: 'failed', failure });
        void close();
    }

    async function negotiateStream(): Promise<OpenedStream> {
        const { selection, quality } = getSession();
        const startPositionMs = hasStartPosition
            ? Promise.resolve(timeline.getValue().positionMs)
            : readStartPosition(context);
        // Its rejection is handled where it is awaited, unless an earlier step fails first.
        void Promise.allSettled([startPositionMs]);

        if (selection && !isDetailOutdated) {
            const conditions = await context.getConditions(quality);
            return requestStream(context, selection, conditions, startPositionMs);
        }
        const cachedDetail = isDetailOutdated ? undefined : context.getCachedDetail();
        const [detail, conditions] = await Promise.all([
            cachedDetail ?? context.fetchDetail(),
            context.getConditions(quality),
        ]);
        isDetailOutdated = false;
        const detailSelection = selectFromDetail(context, detail, conditions);
        return requestStream(context, detailSelection, conditions, startPositionMs);
    }

    /** Another version is another playback, since Jellyfin 12 keeps a position per version. */
    function moveReportsTo(session: StreamSession): void {
        if (reports?.versionId === session.versionId) {
            reports.replaceSession(session);
            return;
        }
        void close();
        reports = createStreamReports(context, session, message =>
            fail({ kind: 'terminated', message }),
        );
    }

    /** The old stream closes last: while the player holds it, a request would restart its encoder. */
    function activateStream(stream: OpenedStream): void {
        // The user can have seeked during the request.
        const { positionMs } = timeline.getValue();
        const startPositionMs = hasStartPosition ? positionMs : stream.startPositionMs;
        hasStartPosition = true;
        dispatch({ type: 'streamOpened', stream: { ...stream, startPositionMs } });
        moveReportsTo(stream.session);
        timeline.setDuration(getSession().selection?.version.durationMs ?? 0);
        timeline.startAt(startPositionMs);
    }

    function handleRequestError(error: unknown): void {
        if (reports === null || !isConnectionError(error)) {
            fail({ kind: getErrorKind(error) });
        } else if (getSession().state !== 'reconnecting') {
            reconnect();
        } else if (Date.now() < reconnectDeadlineAt) {
            reconnectTimer = setTimeout(sendStreamRequest, timeouts.reconnectIntervalMs);
        } else {
            fail({ kind: 'connectionLost' });
        }
    }

    async function sendStreamRequest(): Promise<void> {
        cancelRequests();
        const requestGeneration = generation;
        try {
            const stream = await negotiateStream();
            if (requestGeneration === generation) {
                activateStream(stream);
            } else {
                await client.closeStream(stream.session);
            }
        } catch (error) {
            if (requestGeneration === generation) {
                handleRequestError(error);
            }
        }
    }

    function open(): void {
        dispatch({ type: 'streamRequested' });
        void sendStreamRequest();
    }

    function retry(): void {
        isDetailOutdated = true;
        open();
    }

    function reconnect(): void {
        dispatch({ type: 'connectionLost' });
        // The report fails, and so persists the exact position.
        reports?.reportPause();
        reconnectDeadlineAt = Date.now() + timeouts.videoStallMs;
        void sendStreamRequest();
    }

    return { open, retry, reconnect, fail, close, getReports: () => reports };
}
