import {
    createTracks,
    flushPromises,
    playAlbum,
    setUpMusicController,
    type MusicSetup,
} from '../../../test/support/setUpMusicController';

async function failPlayback({ fakePlayer }: MusicSetup, failureCount: number): Promise<void> {
    for (let count = 0; count < failureCount; count++) {
        fakePlayer.emit({ type: 'error' });
        await flushPromises();
    }
}

async function playUntil(positionMs: number): Promise<MusicSetup> {
    const setup = await playAlbum();
    setup.fakePlayer.emit({ type: 'progress', positionMs });
    return setup;
}

describe('a stall', () => {
    it('continues at the same position on the newly selected connection', async () => {
        const setup = await playUntil(42_000);
        setup.server.baseUrl = 'fake://remote';

        await failPlayback(setup, 1);

        expect(setup.fakePlayer).toMatchObject({
            source: { uri: 'fake://remote/track-1/original' },
            positionMs: 42_000,
            isPaused: false,
        });
    });

    it('keeps the original bytes when stalls are far apart', async () => {
        const setup = await playUntil(20_000);
        await failPlayback(setup, 1);
        setup.fakePlayer.emit({ type: 'progress', positionMs: 60_000 });

        await failPlayback(setup, 1);

        expect(setup.fakePlayer.source?.uri).toBe('fake://home/track-1/original');
    });
});

it('gives no notice of a failure during a pause', async () => {
    const setup = await playUntil(42_000);
    setup.controller.pause();
    setup.server.errorKind = 'unreachable';

    await failPlayback(setup, 1);

    expect(setup.notices).toEqual([]);
});

describe('a network change', () => {
    it('continues at the same position on the new address', async () => {
        const { server, network, fakePlayer } = await playUntil(42_000);
        server.baseUrl = 'fake://remote';

        network.setState({ isCellular: true });
        await flushPromises();

        expect(fakePlayer).toMatchObject({
            source: { uri: 'fake://remote/track-1/original' },
            positionMs: 42_000,
        });
    });

    it('does not interrupt a stream whose address still responds', async () => {
        const { network, fakePlayer } = await playUntil(42_000);

        network.setState({ isCellular: true });
        await flushPromises();

        expect(fakePlayer.loadedSources).toHaveLength(1);
    });

    it('rebuilds the URL of the next track', async () => {
        const { server, network, fakePlayer } = await playUntil(42_000);
        server.baseUrl = 'fake://remote';
        network.setState({ isCellular: true });
        await flushPromises();

        fakePlayer.emit({ type: 'end' });

        expect(fakePlayer.source?.uri).toBe('fake://remote/track-2/original');
    });

    it('lets the buffered audio play while there is no connection', async () => {
        const { server, network, fakePlayer } = await playUntil(42_000);
        server.errorKind = 'unreachable';

        network.setState({ isConnected: false });
        await flushPromises();

        expect(fakePlayer.isPaused).toBe(false);
    });
});

describe.each(['unreachable', 'unauthorized', 'serverError'] as const)(
    'a server that fails as %s',
    errorKind => {
        async function failServer(): Promise<MusicSetup> {
            const setup = await playUntil(42_000);
            setup.server.errorKind = errorKind;
            await failPlayback(setup, 1);
            return setup;
        }

        it('pauses the queue at its current track', async () => {
            const { controller, store } = await failServer();

            expect([controller.getState().status, store.getQueue()?.currentIndex]).toEqual([
                'paused',
                0,
            ]);
        });

        it('gives the reason', async () => {
            const { notices } = await failServer();

            expect(notices).toEqual([{ type: 'serverFailed', errorKind }]);
        });

        it('resumes at the same position once it responds', async () => {
            const { controller, server, fakePlayer } = await failServer();
            server.errorKind = null;

            controller.play();
            await flushPromises();

            expect(fakePlayer).toMatchObject({ positionMs: 42_000, isPaused: false });
        });
    },
);

describe('an unplayable track', () => {
    it('is converted after two failures of the original bytes', async () => {
        const setup = await playAlbum();

        await failPlayback(setup, 2);

        expect(setup.fakePlayer.source?.uri).toBe('fake://home/track-1/converted');
    });

    it('is skipped when the conversion fails too', async () => {
        const setup = await playAlbum();

        await failPlayback(setup, 3);

        expect(setup.fakePlayer.nowPlayingInfo?.title).toBe('Track 2');
    });

    it('is named in a notice', async () => {
        const setup = await playAlbum();

        await failPlayback(setup, 3);

        expect(setup.notices).toEqual([{ type: 'trackSkipped', title: 'Track 1' }]);
    });

    it('is skipped after one failure if the server has deleted it', async () => {
        const setup = await playAlbum();
        setup.server.tracks = setup.tracks.slice(1);

        await failPlayback(setup, 1);

        expect(setup.fakePlayer.nowPlayingInfo?.title).toBe('Track 2');
    });

    it('pauses a repeating queue after five in a row', async () => {
        const tracks = createTracks(50).map(track => ({ ...track, file: null }));
        const { controller, store } = setUpMusicController({ tracks });

        controller.playTracks({ title: 'Album', tracks });
        controller.setRepeatMode('all');
        await flushPromises();

        expect([controller.getState().status, store.getQueue()?.currentIndex]).toEqual([
            'paused',
            4,
        ]);
    });
});
