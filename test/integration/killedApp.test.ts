import { getCurrentEntry } from '@/playback/music/queue';
import { selectQueue, selectSavedPosition } from '@/store/music-queue';
import { selectServers } from '@/store/servers';
import { removeServer, saveSignIn } from '@/store/servers/thunks';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { findDemoItem } from '../../dev/demo-library/items';
import { TEST_LOGINS } from '../../dev/testLogins';
import { copyPlatform, createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { createTrack } from '../fixtures/factories';
import { playAlbum, playVideo, startSignedIn } from '../support/startSignedIn';
import { SERVER_KINDS, startTestJellyfin } from '../support/startTestServer';
import { startTestServices } from '../support/startTestServices';
import { emitProgress } from '../support/videoEvents';
import { waitUntil } from '../support/waitUntil';

/** Runs `operation`, and returns what storage and the keychain held after each of its writes. */
async function copyAfterEachWrite(
    platform: FakePlatform,
    operation: () => Promise<unknown>,
): Promise<FakePlatform[]> {
    const { keyValueStorage, tokenStorage } = platform;
    const copies: FakePlatform[] = [];
    function addCopying<Args extends unknown[]>(write: (...args: Args) => Promise<void>) {
        return async (...args: Args) => {
            const result = write(...args);
            copies.push(copyPlatform(platform));
            await result;
        };
    }
    keyValueStorage.setItem = addCopying(keyValueStorage.setItem);
    tokenStorage.setToken = addCopying(tokenStorage.setToken);
    tokenStorage.deleteToken = addCopying(tokenStorage.deleteToken);

    await operation();

    expect(copies.length).toBeGreaterThan(1);
    return [...copies];
}

async function expectOneTokenPerServer(platform: FakePlatform): Promise<void> {
    const { store } = await startTestServices({ platform });
    const tokenRefs = selectServers(store.getState()).map(server => server.tokenRef);
    await waitUntil(() => expect([...platform.tokenStorage.tokens.keys()]).toEqual(tokenRefs));
}

describe('a kill after any write', () => {
    it('of a sign-in leaves a server with its token, or neither', async () => {
        const server = await startTestJellyfin();
        const platform = createFakePlatform();
        const { store, flushState } = await startTestServices({ platform });

        const copies = await copyAfterEachWrite(platform, async () => {
            await store.dispatch(saveSignIn(server.createSignInResult()));
            await flushState();
        });

        for (const copy of copies) {
            await expectOneTokenPerServer(copy);
        }
    });

    it('of a removal leaves a server with its token, or neither', async () => {
        const { store, platform, serverId, flushState } = await startSignedIn('plex');

        const copies = await copyAfterEachWrite(platform, async () => {
            await store.dispatch(removeServer(serverId));
            await flushState();
        });

        for (const copy of copies) {
            await expectOneTokenPerServer(copy);
        }
    });

    it('of a shorter queue leaves a queue with a current track', async () => {
        const { musicController, platform, flushState } = await startSignedIn('jellyfin');
        const tracks = ['a', 'b', 'c'].map(id => createTrack({ id }));
        musicController.playTracks({ title: 'Long', tracks, startIndex: 2 });
        await flushState();

        const copies = await copyAfterEachWrite(platform, () => {
            musicController.playTracks({ title: 'Short', tracks: tracks.slice(0, 1) });
            return flushState();
        });

        for (const copy of copies) {
            const { store } = await startTestServices({ platform: copy });
            expect(getCurrentEntry(selectQueue(store.getState())!)).toBeDefined();
        }
    });
});

describe('a kill during playback', () => {
    it.each(SERVER_KINDS)(
        'sends the video position that %s missed at the next launch',
        async kind => {
            const app = await startSignedIn(kind);
            const { server } = app;
            const movie = findDemoItem(server.library, DEMO_ITEMS.directPlayMovie);
            const controller = await playVideo(app, DEMO_ITEMS.directPlayMovie);
            server.setFault({ type: 'status', status: 500 });
            emitProgress(controller, 400_000);
            app.platform.appLifecycle.setStatus('background');
            await waitUntil(() =>
                expect(app.platform.keyValueStorage.rows.get('persist:pendingProgress')).toContain(
                    '400000',
                ),
            );
            const platform = copyPlatform(app.platform);
            await controller.stop();
            app.dispose();
            server.setFault(null);

            await startTestServices({ platform, plexUrls: server.plexUrls });

            await waitUntil(() =>
                expect(
                    server.getUser(TEST_LOGINS.withProgress).getItemState(movie).positionMs,
                ).toBe(400_000),
            );
        },
    );

    it('keeps the position of music that was never paused', async () => {
        const app = await startSignedIn('jellyfin');
        await playAlbum(app);
        app.platform.appLifecycle.setStatus('background');

        app.platform.audioPlayer.emit({ type: 'progress', positionMs: 30_000 });

        await waitUntil(async () => {
            const { store } = await startTestServices({ platform: copyPlatform(app.platform) });
            expect(selectSavedPosition(store.getState()).positionMs).toBe(30_000);
        });
    });
});
