import { MediaServerError } from '@/media-servers/MediaServerError';
import { createProgress } from '../../../test/fixtures/factories';
import {
    flushTasks,
    openVideo,
    playVideo,
    RESUME_POSITION_MS,
    setUpVideoController,
} from '../../../test/support/setUpVideoController';
import { emitLoad, emitProgress, emitStart } from '../../../test/support/videoEvents';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('starting', () => {
    it("resumes at the server's position, not the cached detail's", async () => {
        const { getSession } = await openVideo();

        expect(getSession().stream?.startPositionMs).toBe(RESUME_POSITION_MS);
    });

    it('starts from the beginning on request', async () => {
        const { getSession } = await openVideo({ request: { startsFromBeginning: true } });

        expect(getSession().stream?.startPositionMs).toBe(0);
    });

    it('requests the stream while the position is still being read', async () => {
        const { controller, server, progressClient } = setUpVideoController();
        progressClient.getProgress.mockReturnValue(new Promise(() => {}));

        controller.start();
        await flushTasks();

        expect(server.openVideoStream).toHaveBeenCalled();
    });

    it('closes the stream when the position cannot be read', async () => {
        const { controller, server, progressClient, getSession } = setUpVideoController();
        progressClient.getProgress.mockRejectedValue(
            new MediaServerError('serverError', 'Status 500'),
        );

        controller.start();
        await flushTasks();

        expect(getSession().failure).toEqual({ kind: 'serverError' });
        expect(server.openSessionIds.size).toBe(0);
    });

    it('pauses the music', async () => {
        const { pauseMusic } = await openVideo();

        expect(pauseMusic).toHaveBeenCalled();
    });

    it('reports nothing before the resume position is reached', async () => {
        const { controller, getSentReports } = await openVideo();

        emitLoad(controller);
        emitProgress(controller, 0);
        await controller.stop();

        expect(getSentReports()).toEqual([]);
    });

    it('applies a seek made during loading', async () => {
        const { controller, player } = await openVideo();

        controller.seekBy(10_000);
        emitLoad(controller);

        expect(player.seek.mock.calls).toEqual([[250]]);
    });
});

describe('playing', () => {
    it('reports a pause', async () => {
        const { controller, getSentReports } = await playVideo();
        emitProgress(controller, 243_000);

        controller.setPaused(true);
        await flushTasks();

        expect(getSentReports()).toEqual(['start 240000', 'pause 243000']);
    });

    it('adds up quick seeks, ignoring progress from before them', async () => {
        const { controller, player } = await playVideo();

        controller.seekBy(-10_000);
        emitProgress(controller, 240_100);
        controller.seekBy(-10_000);

        expect(player.seek).toHaveBeenLastCalledWith(220);
    });

    it('follows a player that lands away from the seek target', async () => {
        const { controller } = await playVideo();
        controller.seekTo(100_000);

        for (let positionMs = 94_000; positionMs <= 96_000; positionMs += 100) {
            emitProgress(controller, positionMs);
        }

        expect(controller.position.getValue().positionMs).toBe(96_000);
    });

    it.each([
        [-999_000, 0],
        [999_000, 600],
    ])('keeps a seek by %d ms within the item', async (offsetMs, expectedSeconds) => {
        const { controller, player } = await playVideo();

        controller.seekBy(offsetMs);

        expect(player.seek).toHaveBeenCalledWith(expectedSeconds);
    });

    it('does not change the session on a progress event', async () => {
        const { controller, getSession } = await playVideo();
        const session = getSession();

        emitProgress(controller, 241_000);

        expect(getSession()).toBe(session);
    });

    it('keeps a paused transcode alive', async () => {
        const { controller, getSentReports } = await playVideo({
            conditions: { prefersDirectPlay: false },
        });
        controller.setPaused(true);

        await jest.advanceTimersByTimeAsync(20_000);

        expect(getSentReports().filter(report => report === 'pause 240000')).toHaveLength(3);
    });
});

describe('ending', () => {
    it('reports the position and closes the stream on exit', async () => {
        const { controller, server, getSentReports } = await playVideo();
        emitProgress(controller, 245_000);

        await controller.stop();

        expect(getSentReports().at(-1)).toBe('stop 245000');
        expect(server.openSessionIds.size).toBe(0);
    });

    it('closes a stream that opens after the exit', async () => {
        const { controller, server } = setUpVideoController();
        controller.start();

        await controller.stop();
        await flushTasks();

        expect(server.openSessionIds.size).toBe(0);
    });

    it('leaves no timer running', async () => {
        const { controller } = await openVideo();

        await controller.stop();

        expect(jest.getTimerCount()).toBe(0);
    });

    it('reports the full duration at the end', async () => {
        const { controller, getSentReports } = await playVideo();

        controller.playerEvents.onEnd();
        await flushTasks();

        expect(getSentReports().at(-1)).toBe('stop 600000');
    });

    it("shows the server's termination message and stops", async () => {
        const { controller, progressClient, getSession, getSentReports } = await openVideo();
        progressClient.sendReport.mockResolvedValue({ terminationMessage: 'Maintenance' });

        emitStart(controller);
        await flushTasks();

        expect(getSession().failure).toEqual({ kind: 'terminated', message: 'Maintenance' });
        expect(getSentReports()).toEqual(['start 240000', 'stop 240000']);
    });
});

describe('in the background', () => {
    it('pauses and reports', async () => {
        const { appLifecycle, getSession, getSentReports } = await playVideo();

        appLifecycle.setStatus('background');
        await flushTasks();

        expect(getSession().isPaused).toBe(true);
        expect(getSentReports().at(-1)).toBe('pause 240000');
    });

    it('plays on when picture-in-picture starts after the background event', async () => {
        const { controller, appLifecycle, getSession } = await playVideo();

        appLifecycle.setStatus('background');
        controller.playerEvents.onPictureInPictureStatusChanged({ isActive: true });

        expect(getSession().isPaused).toBe(false);
    });

    it('pauses when picture-in-picture is closed', async () => {
        const { controller, appLifecycle, getSession } = await playVideo();
        controller.playerEvents.onPictureInPictureStatusChanged({ isActive: true });
        appLifecycle.setStatus('background');

        controller.playerEvents.onPictureInPictureStatusChanged({ isActive: false });

        expect(getSession().isPaused).toBe(true);
    });

    it.each([
        ['takes over the position of another device', { positionMs: 400_000 }, 'stop 400000'],
        ['does not undo a finish on another device', { isWatched: true }, 'stop 0'],
        ['keeps its position when the server has none', {}, 'stop 240000'],
    ])('%s on return', async (_name, serverProgress, expectedReport) => {
        const { controller, appLifecycle, progressClient, getSentReports } = await playVideo();
        appLifecycle.setStatus('background');
        await flushTasks();
        progressClient.getProgress.mockResolvedValue(createProgress(serverProgress));

        appLifecycle.setStatus('active');
        await flushTasks();
        await controller.stop();

        expect(getSentReports().at(-1)).toBe(expectedReport);
    });
});
