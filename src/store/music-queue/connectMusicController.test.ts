import type { ServerKind } from '@/domain/server';
import { DEMO_ITEMS } from '../../../dev/demo-library/demoItems';
import { findDemoItem } from '../../../dev/demo-library/items';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { createTrack } from '../../../test/fixtures/factories';
import { SERVER_KINDS, startTestServer } from '../../../test/support/startTestServer';
import { startTestServices } from '../../../test/support/startTestServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { selectActiveServerId } from '../servers';
import { removeServer, saveSignIn } from '../servers/thunks';
import { selectCurrentTrackId, selectQueue } from './index';

async function playDemoAlbum(kind: ServerKind = 'jellyfin') {
    const server = await startTestServer(kind);
    const platform = createFakePlatform();
    const services = await startTestServices({
        platform,
        signIns: [server.createSignInResult()],
        plexUrls: server.plexUrls,
    });
    const serverId = selectActiveServerId(services.store.getState())!;
    const tracks = await services.clients
        .getClient(serverId)
        .music.getAlbumTracks(server.getItemId(DEMO_ITEMS.hiResAlbum));
    services.musicController.playTracks({ title: 'Ultrabloom', tracks, startIndex: 1 });
    await waitUntil(() => expect(platform.audioPlayer.source).not.toBeNull());

    async function restartApp() {
        await services.flushState();
        const nextPlatform = {
            ...createFakePlatform(),
            keyValueStorage: platform.keyValueStorage,
            tokenStorage: platform.tokenStorage,
        };
        return {
            ...(await startTestServices({ platform: nextPlatform })),
            audioPlayer: nextPlatform.audioPlayer,
        };
    }

    return { ...services, platform, server, serverId, tracks, restartApp };
}

/** The ids have the length of Jellyfin's, which are the longer kind. */
function createFullQueue() {
    const tracks = Array.from({ length: 20_000 }, (_, index) =>
        createTrack({ id: String(index).padStart(32, 'f') }),
    );
    return { title: 'Everything', tracks, startIndex: 19_999, isShuffled: true };
}

async function playFullQueue() {
    const setup = await playDemoAlbum();
    setup.musicController.playTracks(createFullQueue());
    await setup.flushState();
    return setup;
}

it.each(SERVER_KINDS)('counts a finished track as a play on %s', async kind => {
    const { platform, server } = await playDemoAlbum(kind);
    const track = findDemoItem(server.library, { type: 'track', title: 'Ultrabloom' });
    const user = server.getUser(TEST_LOGINS.withProgress);
    user.setItemState(track, { playCount: 0, isWatched: false });

    platform.audioPlayer.emit({ type: 'progress', positionMs: 1_000 });
    platform.audioPlayer.emit({ type: 'end' });

    await waitUntil(() => expect(user.getItemState(track).playCount).toBe(1));
});

describe('after a restart', () => {
    it('has the same queue', async () => {
        const { musicController, store, restartApp } = await playDemoAlbum();
        musicController.setShuffled(true);
        musicController.setRepeatMode('all');

        const restarted = await restartApp();

        expect(selectQueue(restarted.store.getState())).toEqual(selectQueue(store.getState()));
    });

    it('is paused at the saved position', async () => {
        const { platform, restartApp } = await playDemoAlbum();
        platform.audioPlayer.emit({ type: 'progress', positionMs: 21_000 });

        const { musicController } = await restartApp();

        expect(musicController.getState()).toMatchObject({ status: 'paused', positionMs: 21_000 });
    });

    it('plays from the saved position', async () => {
        const { platform, restartApp } = await playDemoAlbum();
        platform.audioPlayer.emit({ type: 'progress', positionMs: 21_000 });
        const { musicController, audioPlayer } = await restartApp();

        musicController.play();

        await waitUntil(() =>
            expect(audioPlayer).toMatchObject({ isPaused: false, positionMs: 21_000 }),
        );
    });

    it('knows the current track without the server', async () => {
        const { server, restartApp } = await playDemoAlbum();
        server.setFault({ type: 'offline' });

        const { musicController, store } = await restartApp();

        expect(musicController.getTrack(selectCurrentTrackId(store.getState())!)?.title).toBe(
            'Ultrabloom',
        );
    });
});

describe('with 20,000 entries', () => {
    it('stores no row above 1.2 MB', async () => {
        const { platform } = await playFullQueue();

        const rowLengths = [...platform.keyValueStorage.rows.values()].map(row => row.length);

        expect(Math.max(...rowLengths)).toBeLessThan(1_200_000);
    });

    it('stores no row above 2 MB when a second user has a full queue too', async () => {
        const { store, server, platform, musicController, flushState } = await playFullQueue();
        await store.dispatch(saveSignIn(server.createSignInResult(TEST_LOGINS.withoutProgress)));

        musicController.playTracks(createFullQueue());
        await flushState();

        expect(platform.keyValueStorage.rows.get('persist:musicOrder')!.length).toBeLessThan(
            2_000_000,
        );
    });

    it('writes less than 10 kB for a track change', async () => {
        const { platform, musicController, flushState } = await playFullQueue();
        const setItem = jest.spyOn(platform.keyValueStorage, 'setItem');

        musicController.skipToNext();
        await flushState();

        const writtenText = setItem.mock.calls.map(([, value]) => value).join('');
        expect(writtenText).toContain('currentIndex');
        expect(writtenText.length).toBeLessThan(10_000);
    });
});

it('writes a track change at once in the background, where timers can be stopped', async () => {
    const { platform, serverId, flushState } = await playDemoAlbum();
    platform.appLifecycle.setStatus('background');
    await flushState();

    platform.audioPlayer.emit({ type: 'end' });

    const row = JSON.parse(platform.keyValueStorage.rows.get('persist:musicCursor')!);
    expect(JSON.parse(row.byServerId)[serverId].currentIndex).toBe(2);
});

it('hides the queue from another user of the same server', async () => {
    const { store, server } = await playDemoAlbum();

    await store.dispatch(saveSignIn(server.createSignInResult(TEST_LOGINS.withoutProgress)));

    expect(selectQueue(store.getState())).toBeNull();
});

it('keeps the queue and position of a user while another one plays music', async () => {
    const { store, server, platform, musicController, tracks } = await playDemoAlbum();
    platform.audioPlayer.emit({ type: 'progress', positionMs: 4_000 });
    const expectedQueue = selectQueue(store.getState());
    await store.dispatch(saveSignIn(server.createSignInResult(TEST_LOGINS.withoutProgress)));
    musicController.playTracks({ title: 'One track', tracks: tracks.slice(0, 1) });

    await store.dispatch(saveSignIn(server.createSignInResult()));

    expect(selectQueue(store.getState())).toEqual(expectedQueue);
    expect(musicController.getState()).toMatchObject({ status: 'paused', positionMs: 4_000 });
});

it('leaves no track in storage once its server is removed', async () => {
    const { store, platform, serverId, tracks, flushState } = await playDemoAlbum();
    await flushState();

    await store.dispatch(removeServer(serverId));
    await flushState();

    expect([...platform.keyValueStorage.rows.values()].join()).not.toContain(tracks[1]!.id);
});
