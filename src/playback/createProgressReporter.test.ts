import type { StreamSession } from '@/domain/playback';
import { MediaServerError } from '@/media-servers/MediaServerError';
import { createProgress } from '../../test/fixtures/factories';
import {
    createStreamSession,
    SERVER_ID,
    setUpProgressReporter,
} from '../../test/support/setUpProgressReporter';

const UNREACHABLE = new MediaServerError('unreachable', 'No response');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startPlayback(session: Partial<StreamSession> = {}) {
    const context = setUpProgressReporter();
    const onTermination = jest.fn();
    const reports = context.reporter.startReports({
        serverId: SERVER_ID,
        session: createStreamSession(session),
        durationMs: 600_000,
        startPositionMs: 100_000,
        onTermination,
    });
    await jest.advanceTimersByTimeAsync(0);
    return { ...context, reports, onTermination };
}

async function stopWhileOffline(session: Partial<StreamSession> = {}, positionMs = 240_000) {
    const context = await startPlayback(session);
    context.client.sendReport.mockRejectedValue(UNREACHABLE);
    await context.reports.reportStop(positionMs);
    return context;
}

describe('reports during playback', () => {
    it('sends progress every 10 s', async () => {
        const { reports, getSentReports } = await startPlayback();

        for (let elapsedMs = 1_000; elapsedMs <= 25_000; elapsedMs += 1_000) {
            await jest.advanceTimersByTimeAsync(1_000);
            reports.reportProgress(100_000 + elapsedMs);
        }

        expect(getSentReports()).toEqual(['start 100000', 'progress 110000', 'progress 120000']);
    });

    it('reports a resume at once', async () => {
        const { reports, getSentReports } = await startPlayback();
        reports.reportPause(101_000);
        await jest.advanceTimersByTimeAsync(0);

        reports.reportProgress(101_100);
        await jest.advanceTimersByTimeAsync(0);

        expect(getSentReports()).toEqual(['start 100000', 'pause 101000', 'progress 101100']);
    });

    it('waits for a slow report and then sends only the latest one', async () => {
        const { reports, client, getSentReports } = await startPlayback();
        let sendResponse = () => {};
        client.sendReport.mockReturnValueOnce(
            new Promise(resolve => (sendResponse = () => resolve({ terminationMessage: null }))),
        );
        reports.reportPause(101_000);
        await jest.advanceTimersByTimeAsync(0);

        reports.reportProgress(102_000);
        const stop = reports.reportStop(103_000);
        await jest.advanceTimersByTimeAsync(0);
        expect(getSentReports().at(-1)).toBe('pause 101000');
        sendResponse();
        await stop;

        expect(getSentReports()).toEqual(['start 100000', 'pause 101000', 'stop 103000']);
    });

    it('sends nothing after the stop', async () => {
        const { reports, getSentReports } = await startPlayback();
        await reports.reportStop(101_000);

        reports.reportPause(102_000);
        await jest.advanceTimersByTimeAsync(0);

        expect(getSentReports().at(-1)).toBe('stop 101000');
    });

    it('persists a report before it sends it', async () => {
        const { reports, client, saveEntry } = await startPlayback();
        saveEntry.mockReturnValueOnce(new Promise(() => {}));
        client.sendReport.mockClear();

        reports.reportPause(101_000);
        await jest.advanceTimersByTimeAsync(0);

        expect(client.sendReport).not.toHaveBeenCalled();
    });

    it('sends a report that it could not persist', async () => {
        const { reports, saveEntry, getSentReports } = await startPlayback();
        saveEntry.mockRejectedValueOnce(new Error('Storage is full'));

        await reports.reportStop(101_000);

        expect(getSentReports().at(-1)).toBe('stop 101000');
    });

    it('keeps nothing once the server has the report', async () => {
        const { reports, pendingEntries } = await startPlayback();

        await reports.reportStop(101_000);

        expect(pendingEntries.size).toBe(0);
    });

    it("announces a video's stop, so that lists refresh", async () => {
        const { reports, onProgressChange } = await startPlayback();

        await reports.reportStop(101_000);

        expect(onProgressChange).toHaveBeenCalledTimes(1);
    });

    it("passes on the server's termination message", async () => {
        const { reports, client, onTermination } = await startPlayback();
        client.sendReport.mockResolvedValue({ terminationMessage: 'Maintenance' });

        reports.reportPause(101_000);
        await jest.advanceTimersByTimeAsync(0);

        expect(onTermination).toHaveBeenCalledWith('Maintenance');
    });

    it('writes nothing for a skipped music track', async () => {
        const { saveEntry } = await stopWhileOffline({ mediaType: 'audio' });

        expect(saveEntry).not.toHaveBeenCalled();
    });

    it('keeps the report of a music track that counts as played', async () => {
        const { pendingEntries } = await stopWhileOffline({ mediaType: 'audio' }, 600_000);

        expect(pendingEntries.size).toBe(1);
    });
});

describe('resendPendingProgress', () => {
    it('sends a failed report once', async () => {
        const { reporter, client } = await stopWhileOffline();

        await reporter.resendPendingProgress(SERVER_ID);
        await reporter.resendPendingProgress(SERVER_ID);

        expect(client.saveDelayedProgress.mock.calls).toMatchObject([
            [{ itemId: 'movie-1', positionMs: 240_000 }],
        ]);
    });

    it('keeps a report that fails again', async () => {
        const { reporter, client, pendingEntries } = await stopWhileOffline();
        client.saveDelayedProgress.mockRejectedValue(UNREACHABLE);

        await reporter.resendPendingProgress(SERVER_ID);

        expect(pendingEntries.size).toBe(1);
    });

    it('deletes the report of a deleted item', async () => {
        const { reporter, client, pendingEntries } = await stopWhileOffline();
        client.getProgress.mockRejectedValue(new MediaServerError('notFound', 'Status 404'));

        await reporter.resendPendingProgress(SERVER_ID);

        expect(pendingEntries.size).toBe(0);
    });

    it('discards the report when another device has played the item since', async () => {
        const { reporter, client, pendingEntries } = await stopWhileOffline();
        client.getProgress.mockResolvedValue(
            createProgress({ positionMs: 50_000, updatedAt: Date.now() + 1 }),
        );

        await reporter.resendPendingProgress(SERVER_ID);

        expect(client.saveDelayedProgress).not.toHaveBeenCalled();
        expect(pendingEntries.size).toBe(0);
    });

    it("recognizes its own earlier report when the server's clock is ahead", async () => {
        const { reporter, client } = await stopWhileOffline();
        client.getProgress.mockResolvedValue(
            createProgress({ positionMs: 100_000, updatedAt: Date.now() + 60_000 }),
        );

        await reporter.resendPendingProgress(SERVER_ID);

        expect(client.saveDelayedProgress).toHaveBeenCalled();
    });

    it('leaves a running playback to report for itself', async () => {
        const { reporter, reports, client } = await startPlayback();
        client.sendReport.mockRejectedValue(UNREACHABLE);
        reports.reportPause(101_000);

        await reporter.resendPendingProgress(SERVER_ID);

        expect(client.saveDelayedProgress).not.toHaveBeenCalled();
    });
});

describe('getLatestProgress', () => {
    it.each([
        ['a newer pending report', -1, 240_000],
        ['newer progress on the server', 1, 50_000],
    ])('prefers %s', async (_name, serverLeadMs, expectedPositionMs) => {
        const { reporter, client } = await stopWhileOffline();
        client.getProgress.mockResolvedValue(
            createProgress({ positionMs: 50_000, updatedAt: Date.now() + serverLeadMs }),
        );

        const progress = await reporter.getLatestProgress(SERVER_ID, 'movie-1');

        expect(progress.positionMs).toBe(expectedPositionMs);
    });
});
