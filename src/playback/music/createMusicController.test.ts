import type { Track } from '@/domain/items';
import { createTrack } from '../../../test/fixtures/factories';
import {
    flushPromises,
    playAlbum,
    setUpMusicController,
} from '../../../test/support/setUpMusicController';

function createTrackWithFile(file: Partial<Track['file']>): Track {
    const track = createTrack();
    return { ...track, file: { ...track.file!, ...file } };
}

afterEach(() => jest.restoreAllMocks());

describe('formats', () => {
    it('streams the original bytes of a decodable file', async () => {
        const { fakePlayer } = await playAlbum();

        expect(fakePlayer.source?.uri).toBe('fake://home/track-1/original');
    });

    it('converts a file that the device cannot decode', async () => {
        const { controller } = await playAlbum({
            tracks: [createTrackWithFile({ container: 'ogg', codec: 'vorbis' })],
        });

        expect(controller.getState().convertedCodec).toBe('aac');
    });

    it('fetches the sample rate that a list row omits, and requests it from the output', async () => {
        const { controller, audioOutput } = setUpMusicController({
            tracks: [createTrackWithFile({ sampleRateHz: 96_000 })],
        });

        controller.playTracks({
            title: 'Album',
            tracks: [createTrackWithFile({ sampleRateHz: null })],
        });
        await flushPromises();

        expect(audioOutput.requestedSampleRates).toEqual([96_000]);
    });
});

describe('advancing', () => {
    it('loads the next track within the end event', async () => {
        const { fakePlayer } = await playAlbum();

        fakePlayer.emit({ type: 'end' });

        expect(fakePlayer).toMatchObject({
            source: { uri: 'fake://home/track-2/original' },
            isPaused: false,
        });
    });

    it('plays a reordered queue in its new order', async () => {
        const { controller, fakePlayer } = await playAlbum();
        controller.moveEntry(2, 1);
        await flushPromises();

        fakePlayer.emit({ type: 'end' });

        expect(fakePlayer.nowPlayingInfo?.title).toBe('Track 3');
    });

    it('returns to the first track, paused, after the last', async () => {
        const { controller, fakePlayer, store } = await playAlbum();
        controller.playEntry(2);
        await flushPromises();

        fakePlayer.emit({ type: 'end' });

        expect([store.getQueue()?.currentIndex, controller.getState().status]).toEqual([
            0,
            'paused',
        ]);
    });

    it('loads the same track again when repeating one', async () => {
        const { controller, fakePlayer } = await playAlbum();
        controller.setRepeatMode('one');
        await flushPromises();

        fakePlayer.emit({ type: 'end' });

        expect(fakePlayer.loadedSources.map(source => source.uri)).toEqual(
            Array(2).fill('fake://home/track-1/original'),
        );
    });

    it('loads only the last of several quick selections', async () => {
        const { controller, fakePlayer, tracks } = setUpMusicController();

        controller.playTracks({ title: 'Album', tracks });
        controller.skipToNext();
        controller.skipToNext();
        await flushPromises();

        expect(fakePlayer.loadedSources.map(source => source.uri)).toEqual([
            'fake://home/track-3/original',
        ]);
    });

    it.each([
        [1_000, 'Track 1'],
        [4_000, 'Track 2'],
    ])(
        'Previous at %i ms of the second track plays %s from its start',
        async (positionMs, title) => {
            const { controller, fakePlayer } = await playAlbum();
            controller.skipToNext();
            controller.seekTo(positionMs);

            controller.skipToPrevious();
            await flushPromises();

            expect(fakePlayer).toMatchObject({ nowPlayingInfo: { title }, positionMs: 0 });
        },
    );

    it('obeys a lock-screen command', async () => {
        const { fakePlayer } = await playAlbum();

        fakePlayer.emit({ type: 'remoteCommand', command: { name: 'pause' } });

        expect(fakePlayer.isPaused).toBe(true);
    });

    it('stays paused when paused before the URL is resolved', async () => {
        const { controller, fakePlayer, tracks } = setUpMusicController();

        controller.playTracks({ title: 'Album', tracks });
        controller.pause();
        await flushPromises();

        expect(fakePlayer.isPaused).toBe(true);
    });
});

describe('editing', () => {
    it('plays the following track when the current one is removed', async () => {
        const { controller, fakePlayer } = await playAlbum();

        controller.removeEntry(0);
        await flushPromises();

        expect(fakePlayer).toMatchObject({ nowPlayingInfo: { title: 'Track 2' }, isPaused: false });
    });

    it('closes every stream when the queue is cleared', async () => {
        const { controller, server } = await playAlbum();

        controller.clearQueue();

        expect(server.openSessions.size).toBe(0);
    });

    it('starts a paused queue when tracks are added to none', () => {
        const { controller, tracks, getQueuedTrackIds } = setUpMusicController();

        controller.addTracks({
            serverId: 'server-1',
            title: 'Album',
            tracks: tracks.slice(0, 1),
            position: 'last',
        });

        expect([getQueuedTrackIds(), controller.getState().status]).toEqual([
            ['track-1'],
            'paused',
        ]);
    });

    it('refuses tracks beyond the limit of the queue', async () => {
        const { controller } = await playAlbum();

        const result = controller.addTracks({
            serverId: 'server-1',
            title: 'Album',
            tracks: Array(19_998).fill(createTrack()),
            position: 'last',
        });

        expect(result).toBe('queueFull');
    });

    it('can start a shuffle with any track', () => {
        const { controller, tracks, getQueuedTrackIds } = setUpMusicController();
        jest.spyOn(Math, 'random').mockReturnValue(0.9);

        controller.playTracks({ title: 'Album', tracks, isShuffled: true });

        expect(getQueuedTrackIds()[0]).toBe('track-3');
    });
});

describe('reports', () => {
    it('reports the start, a pause and the end of a track', async () => {
        const { controller, fakePlayer, reports } = await playAlbum();

        fakePlayer.emit({ type: 'progress', positionMs: 1_000 });
        controller.pause();
        controller.play();
        fakePlayer.emit({ type: 'end' });

        expect(reports).toEqual(['start track-1', 'pause track-1 1000', 'stop track-1 180000']);
    });

    it('reports nothing for a track that never became audible', async () => {
        const { controller, reports } = await playAlbum();

        controller.skipToNext();

        expect(reports).toEqual([]);
    });
});

describe('sleep timer', () => {
    it.each([
        [999, false],
        [1_000, true],
    ])(
        'with a deadline of 1000, a progress event at %i sets isPaused to %s',
        async (now, isPaused) => {
            const { controller, fakePlayer } = await playAlbum();
            controller.setSleepTimer({ type: 'deadline', endsAt: 1_000 });
            jest.spyOn(Date, 'now').mockReturnValue(now);

            fakePlayer.emit({ type: 'progress', positionMs: 1_000 });

            expect(fakePlayer.isPaused).toBe(isPaused);
        },
    );

    it('stops at the end of the track, with the next one selected', async () => {
        const { controller, fakePlayer, store } = await playAlbum();
        controller.setSleepTimer({ type: 'endOfTrack' });

        fakePlayer.emit({ type: 'end' });

        expect([store.getQueue()?.currentIndex, fakePlayer.isPaused]).toEqual([1, true]);
    });

    it('ignores a deadline that passed during a pause', async () => {
        const { controller, fakePlayer } = await playAlbum();
        controller.pause();
        controller.setSleepTimer({ type: 'deadline', endsAt: 0 });

        controller.play();
        fakePlayer.emit({ type: 'progress', positionMs: 1_000 });

        expect(fakePlayer.isPaused).toBe(false);
    });
});

describe('servers', () => {
    it('stops when another server becomes active', async () => {
        const { fakePlayer, store } = await playAlbum();

        store.setActiveServerId('server-2');

        expect(fakePlayer.source).toBeNull();
    });

    it("does not play another server's queue", async () => {
        const { controller, fakePlayer, store } = await playAlbum();
        store.setActiveServerId('server-2');

        controller.play();
        await flushPromises();

        expect(fakePlayer.source).toBeNull();
    });

    it('is paused at the same position when its server is active again', async () => {
        const { controller, fakePlayer, store } = await playAlbum();
        fakePlayer.emit({ type: 'progress', positionMs: 7_000 });

        store.setActiveServerId('server-2');
        store.setActiveServerId('server-1');

        expect(controller.getState()).toMatchObject({ status: 'paused', positionMs: 7_000 });
    });
});
