import { selectActiveServer, selectActiveServerId } from '@/store/servers';
import { removeServer, saveSignIn } from '@/store/servers/thunks';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { findDemoItem } from '../../dev/demo-library/items';
import { TEST_LOGINS } from '../../dev/testLogins';
import { playAlbum, playVideo, startSignedIn, type SignedInApp } from '../support/startSignedIn';
import { SERVER_KINDS } from '../support/startTestServer';
import { emitProgress } from '../support/videoEvents';

const MOVIE = DEMO_ITEMS.directPlayMovie;

function switchUser({ store, server }: SignedInApp): Promise<void> {
    return store.dispatch(saveSignIn(server.createSignInResult(TEST_LOGINS.withoutProgress)));
}

async function readStoredText({ flushState, platform }: SignedInApp): Promise<string> {
    await flushState();
    return JSON.stringify([...platform.keyValueStorage.rows, ...platform.tokenStorage.tokens]);
}

describe.each(SERVER_KINDS)('on %s', kind => {
    it('a switch during a video reports its position for the user who watched it', async () => {
        const app = await startSignedIn(kind);
        const movie = findDemoItem(app.server.library, MOVIE);
        const controller = await playVideo(app, MOVIE);
        emitProgress(controller, 400_000);

        await switchUser(app);
        await controller.stop();

        expect(app.server.getUser(TEST_LOGINS.withProgress).getItemState(movie).positionMs).toBe(
            400_000,
        );
        expect(app.server.getUser(TEST_LOGINS.withoutProgress).getItemState(movie).positionMs).toBe(
            0,
        );
    });

    it('a removal during a video stores nothing of the server', async () => {
        const app = await startSignedIn(kind);
        const controller = await playVideo(app, DEMO_ITEMS.mkvMovie);
        emitProgress(controller, 400_000);

        await app.store.dispatch(removeServer(app.serverId));
        await controller.stop();

        expect(await readStoredText(app)).not.toContain(app.serverId);
    });

    it('a removal during music stops the player', async () => {
        const app = await startSignedIn(kind);
        await playAlbum(app);

        await app.store.dispatch(removeServer(app.serverId));

        expect(app.platform.audioPlayer).toMatchObject({ source: null, nowPlayingInfo: null });
    });

    it('a request that fails after a switch leaves the new user signed in', async () => {
        const app = await startSignedIn(kind);
        const previousClient = app.clients.getClient(app.serverId);
        await switchUser(app);
        const newServerId = selectActiveServerId(app.store.getState())!;
        await app.clients.getConnection(newServerId).connect();
        app.server.setFault({ type: 'status', status: 401 });

        await expect(previousClient.library.getLibraries()).rejects.toThrow();

        expect(selectActiveServer(app.store.getState())).toMatchObject({
            id: newServerId,
            status: 'online',
        });
    });
});
