import type { PlaybackConditions } from '@/playback/decidePlaybackMode';
import {
    createAudioTrack,
    createMediaVersion,
    createSubtitleTrack,
} from '../../../test/fixtures/factories';
import { flushTasks, openVideo, playVideo } from '../../../test/support/setUpVideoController';
import { emitLoad, emitProgress } from '../../../test/support/videoEvents';
import { getPlayerAudioTrack, getPlayerTextTrack } from './streamRules';

const spanishAudio = createAudioTrack({ id: '2', embeddedIndex: 1, language: 'spa' });
const textSubtitle = createSubtitleTrack({ id: '3', codec: 'mov_text', language: 'fra' });
const bitmapSubtitle = createSubtitleTrack({ id: '4', codec: 'pgs', isBitmap: true });
const versions = [
    createMediaVersion({
        audioTracks: [createAudioTrack(), spanishAudio],
        subtitleTracks: [textSubtitle, bitmapSubtitle],
    }),
];
const REMUX = { prefersDirectPlay: false };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function playTo300Seconds(conditions: Partial<PlaybackConditions> = {}) {
    const context = await playVideo({ versions, conditions });
    emitProgress(context.controller, 300_000);
    return context;
}

describe('audio', () => {
    it('is switched in the player during direct play', async () => {
        const { controller, getSession } = await playTo300Seconds();

        controller.selectAudioTrack(spanishAudio);

        expect(getSession().state).toBe('playing');
        expect(getPlayerAudioTrack(getSession())).toEqual({ type: 'index', value: 1 });
    });

    it('replaces an HLS stream at the same position', async () => {
        const { controller, server, getSession } = await playTo300Seconds(REMUX);

        controller.selectAudioTrack(spanishAudio);
        await flushTasks();

        expect(getSession().stream).toMatchObject({
            startPositionMs: 300_000,
            session: { audioTrackId: '2' },
        });
        expect([...server.openSessionIds]).toEqual(['session-2']);
    });

    it('is the first track of an HLS stream', async () => {
        const { controller, getSession } = await playTo300Seconds(REMUX);

        controller.selectAudioTrack(spanishAudio);
        await flushTasks();

        expect(getPlayerAudioTrack(getSession()).value).toBe(0);
    });

    it('comes from the server when the player has dropped a track', async () => {
        const { controller, getSession } = await openVideo({ versions });

        emitLoad(controller, { audioTrackCount: 1 });
        await flushTasks();

        expect(getSession().stream?.decision).toEqual({
            mode: 'remux',
            reason: 'audioTrackUnavailable',
        });
    });

    it('comes from the server when the player lists no tracks and a later one is chosen', async () => {
        const { controller, getSession } = await openVideo({ versions });
        emitLoad(controller, { audioTrackCount: null });

        controller.selectAudioTrack(spanishAudio);
        await flushTasks();

        expect(getSession().stream?.decision.mode).toBe('remux');
    });

    it('is saved as a preference', async () => {
        const { controller, preference } = await playTo300Seconds();

        controller.selectAudioTrack(spanishAudio);

        expect(preference).toMatchObject({ audio: { language: 'spa' } });
    });
});

describe('subtitles', () => {
    it('as text need no new HLS stream', async () => {
        const { controller, getSession } = await playTo300Seconds(REMUX);

        controller.selectSubtitleTrack(textSubtitle);
        await flushTasks();

        expect(getSession().stream).toMatchObject({ sequenceNumber: 1, subtitleDelivery: 'text' });
    });

    it("that cannot be fetched are selected by the player's name for the language", async () => {
        const { controller, getSession } = await openVideo({
            versions,
            conditions: { canFetchSubtitle: () => false },
        });
        emitLoad(controller, { textTracks: [{ index: 0, language: 'fr' }] });

        controller.selectSubtitleTrack(textSubtitle);

        expect(getPlayerTextTrack(getSession())).toEqual({ type: 'language', value: 'fr' });
    });

    it('as bitmaps start a transcode at the same position', async () => {
        const { controller, getSession } = await playTo300Seconds();

        controller.selectSubtitleTrack(bitmapSubtitle);
        await flushTasks();

        expect(getSession().stream).toMatchObject({
            startPositionMs: 300_000,
            decision: { reason: 'bitmapSubtitle' },
        });
    });

    it('return to direct play when the bitmaps are turned off', async () => {
        const { controller, getSession } = await playTo300Seconds();
        controller.selectSubtitleTrack(bitmapSubtitle);
        await flushTasks();

        controller.selectSubtitleTrack(null);
        await flushTasks();

        expect(getSession().stream?.decision.mode).toBe('direct');
    });
});

describe('quality', () => {
    it('limits the bitrate and keeps the position and the pause', async () => {
        const { controller, server, getSession } = await playTo300Seconds();
        controller.setPaused(true);

        controller.selectQuality(2_000);
        await flushTasks();

        expect(server.openVideoStream.mock.lastCall?.[0].maxBitrateKbps).toBe(2_000);
        expect(getSession()).toMatchObject({
            isPaused: true,
            stream: { startPositionMs: 300_000 },
        });
    });

    it('leaves only the last stream open after quick changes', async () => {
        const { controller, server, getSession } = await playTo300Seconds();

        controller.selectQuality(2_000);
        controller.selectQuality(1_000);
        await flushTasks();

        expect(getSession().stream?.conditions.quality).toBe(1_000);
        expect([...server.openSessionIds]).toEqual([getSession().stream?.session.id]);
    });
});

describe('reports', () => {
    it('continue with a new stream, without a second start', async () => {
        const { controller, getSentReports } = await playTo300Seconds();

        controller.selectQuality(2_000);
        await flushTasks();
        await controller.stop();

        expect(getSentReports()).toEqual(['start 240000', 'progress 300000', 'stop 300000']);
    });

    it('name the stream that was replaced', async () => {
        const { controller, progressClient } = await playTo300Seconds();

        controller.selectQuality(2_000);
        await flushTasks();

        expect(progressClient.sendReport.mock.lastCall?.[0]).toMatchObject({
            session: { id: 'session-2' },
            replacedSession: { id: 'session-1' },
        });
    });

    it('name a track that is switched in the player', async () => {
        const { controller, progressClient } = await playTo300Seconds();

        controller.selectAudioTrack(spanishAudio);
        await flushTasks();

        expect(progressClient.sendReport.mock.lastCall?.[0].session.audioTrackId).toBe('2');
    });

    it('stop for another version', async () => {
        const { controller, getSentReports } = await playTo300Seconds();

        controller.selectVersion(createMediaVersion({ id: 'other-version' }));
        await flushTasks();

        expect(getSentReports()).toEqual(['start 240000', 'stop 300000']);
    });
});
