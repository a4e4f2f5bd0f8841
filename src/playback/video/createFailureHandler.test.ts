import { MediaServerError, type MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { createConditions } from '../../../test/fixtures/createConditions';
import { createMediaVersion } from '../../../test/fixtures/factories';
import {
    flushTasks,
    openVideo,
    playVideo,
    setUpVideoController,
    TIMEOUTS,
    type VideoTestContext,
} from '../../../test/support/setUpVideoController';
import { emitLoad, emitProgress } from '../../../test/support/videoEvents';
import { findAlternativeVersion } from './alternatives';

const FALLBACK = { mode: 'transcode', reason: 'directPlayFailed' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function emitError({ controller }: VideoTestContext): Promise<void> {
    controller.playerEvents.onError();
    await flushTasks();
}

/** Returns the function that makes the server respond again. */
function rejectRequests(
    { server, progressClient }: VideoTestContext,
    kind: MediaServerErrorKind,
): () => void {
    const error = new MediaServerError(kind, `The request failed as ${kind}`);
    const mocks: jest.SpyInstance[] = [
        server.openVideoStream,
        progressClient.getProgress,
        progressClient.sendReport,
    ];
    const implementations = mocks.map(mock => mock.getMockImplementation());
    mocks.forEach(mock => mock.mockRejectedValue(error));
    return () => mocks.forEach((mock, index) => mock.mockImplementation(implementations[index]));
}

describe('fallback', () => {
    it('retries an error within 5 s as a transcode at the same position', async () => {
        const context = await playVideo();
        emitProgress(context.controller, 244_000);

        await emitError(context);

        expect(context.getSession().stream).toMatchObject({
            decision: FALLBACK,
            startPositionMs: 244_000,
        });
    });

    it('retries an error before the load', async () => {
        const context = await openVideo();

        await emitError(context);

        expect(context.getSession().stream).toMatchObject({
            decision: FALLBACK,
            startPositionMs: 240_000,
        });
    });

    it('retries a video without frames', async () => {
        const { controller, getSession } = await openVideo();

        emitLoad(controller, { hasVideoFrames: false });
        await flushTasks();

        expect(getSession().stream?.decision).toEqual(FALLBACK);
    });

    it('closes the remux that it replaces', async () => {
        const context = await openVideo({ versions: [createMediaVersion({ container: 'mkv' })] });

        await emitError(context);

        expect([...context.server.openSessionIds]).toEqual(['session-2']);
    });

    it('handles a repeated error event once', async () => {
        const context = await openVideo();

        context.controller.playerEvents.onError();
        await emitError(context);

        expect(context.getSession().state).toBe('loading');
    });

    it('fails, with no stream left open, when the transcode fails too', async () => {
        const context = await openVideo();
        await emitError(context);

        await emitError(context);

        expect(context.getSession().failure).toEqual({ kind: 'playerFailed' });
        expect(context.server.openSessionIds.size).toBe(0);
    });

    it('reopens the file itself after a later error', async () => {
        const context = await playVideo();
        emitProgress(context.controller, 246_000);

        await emitError(context);

        expect(context.getSession().stream).toMatchObject({
            decision: { mode: 'direct' },
            startPositionMs: 246_000,
            sequenceNumber: 2,
        });
    });

    it('does not transcode when the error was a revoked token', async () => {
        const context = await playVideo();
        rejectRequests(context, 'unauthorized');

        await emitError(context);

        expect(context.getSession().failure).toEqual({ kind: 'unauthorized' });
    });
});

describe('a refusal', () => {
    async function startRefusedPlayback(kind: MediaServerErrorKind): Promise<VideoTestContext> {
        const versions = [createMediaVersion(), createMediaVersion({ id: 'version-2' })];
        const context = setUpVideoController({ versions });
        context.server.openVideoStream.mockRejectedValueOnce(new MediaServerError(kind, 'Refused'));
        context.controller.start();
        await flushTasks();
        return context;
    }

    it.each([
        ['dolbyVisionRefused', 'version-2'],
        ['remotePlaybackNotEntitled', undefined],
    ] as const)('as %s offers the version %s', async (kind, expectedId) => {
        const { getSession } = await startRefusedPlayback(kind);

        expect(findAlternativeVersion(getSession(), createConditions())?.id).toBe(expectedId);
    });

    it('is retried with a fresh detail', async () => {
        const { controller, fetchDetail, getSession } = await startRefusedPlayback('notFound');

        controller.retry();
        await flushTasks();

        expect(fetchDetail).toHaveBeenCalledTimes(1);
        expect(getSession().state).toBe('loading');
    });
});

describe('a lost connection', () => {
    it('keeps the last frame while it reconnects', async () => {
        const context = await playVideo();
        rejectRequests(context, 'unreachable');

        await emitError(context);

        expect(context.getSession()).toMatchObject({
            state: 'reconnecting',
            stream: { sequenceNumber: 1 },
        });
    });

    it('is noticed while the player only buffers', async () => {
        const context = await playVideo();
        rejectRequests(context, 'unreachable');

        context.controller.playerEvents.onBuffer({ isBuffering: true });
        await jest.advanceTimersByTimeAsync(TIMEOUTS.reconnectIntervalMs);

        expect(context.getSession().state).toBe('reconnecting');
    });

    it('continues in the same mode at the same position', async () => {
        const context = await playVideo();
        emitProgress(context.controller, 242_000);
        const restoreServer = rejectRequests(context, 'unreachable');
        await emitError(context);

        restoreServer();
        await jest.advanceTimersByTimeAsync(TIMEOUTS.reconnectIntervalMs);

        expect(context.getSession().stream).toMatchObject({
            decision: { mode: 'direct' },
            startPositionMs: 242_000,
            sequenceNumber: 2,
        });
    });

    it('moves to the URL that the server now has', async () => {
        const context = await playVideo();
        context.server.baseUrl = 'fake://remote';

        await emitError(context);

        expect(context.getSession().stream).toMatchObject({
            decision: { mode: 'direct' },
            source: { uri: 'fake://remote/session-2' },
        });
    });

    it('fails after the timeout, with the position persisted', async () => {
        const context = await playVideo();
        emitProgress(context.controller, 242_000);
        rejectRequests(context, 'unreachable');
        await emitError(context);

        await jest.advanceTimersByTimeAsync(TIMEOUTS.videoStallMs);

        expect(context.getSession().failure).toEqual({ kind: 'connectionLost' });
        expect(context.pendingEntries.get('movie-1')?.positionMs).toBe(242_000);
    });
});

describe('a stall', () => {
    it('fails after the timeout, and Retry continues at the same position', async () => {
        const { controller, getSession } = await playVideo();
        emitProgress(controller, 250_000);
        controller.playerEvents.onBuffer({ isBuffering: true });

        await jest.advanceTimersByTimeAsync(TIMEOUTS.videoStallMs);
        expect(getSession().failure).toEqual({ kind: 'stalled' });
        controller.retry();
        await flushTasks();

        expect(getSession().stream?.startPositionMs).toBe(250_000);
    });

    it('includes a stream that never loads', async () => {
        const { getSession } = await openVideo();

        await jest.advanceTimersByTimeAsync(TIMEOUTS.videoStallMs);

        expect(getSession().failure).toEqual({ kind: 'stalled' });
    });

    it('ends when the position advances', async () => {
        const { controller, getSession } = await playVideo();
        controller.playerEvents.onBuffer({ isBuffering: true });

        emitProgress(controller, 240_100);

        expect(getSession().state).toBe('playing');
    });

    it('has no timeout while paused', async () => {
        const { controller, getSession } = await playVideo();
        controller.playerEvents.onBuffer({ isBuffering: true });
        controller.setPaused(true);

        await jest.advanceTimersByTimeAsync(TIMEOUTS.videoStallMs);

        expect(getSession().failure).toBeNull();
    });

    it('is counted during playback, and not after a seek', async () => {
        const { controller, getSession } = await playVideo();
        emitProgress(controller, 250_000);
        controller.playerEvents.onBuffer({ isBuffering: true });
        controller.playerEvents.onBuffer({ isBuffering: false });

        controller.seekTo(300_000);
        controller.playerEvents.onBuffer({ isBuffering: true });

        expect(getSession().stallCount).toBe(1);
    });
});
