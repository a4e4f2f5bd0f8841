import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ServerKind } from '@/domain/server';
import { selectActiveServerId } from '@/store/servers';
import { removeServer } from '@/store/servers/thunks';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { TEST_LOGINS } from '../../dev/testLogins';
import { loadVideo, playVideoTo } from '../fakes/fakeViews';
import { fillJellyfinForm } from '../steps/jellyfinSignIn';
import { openAlbum, waitUntilLoaded } from '../steps/music';
import { approveInBrowser, openAddPlex } from '../steps/plexSignIn';
import { press, renderApp, type RenderedApp } from '../support/renderApp';
import { SERVER_KINDS, startTestJellyfin, startTestPlex } from '../support/startTestServer';

const LOGIN = TEST_LOGINS.withProgress;

async function signIn(kind: ServerKind) {
    if (kind === 'plex') {
        const server = await startTestPlex();
        const app = await openAddPlex(server);
        await approveInBrowser(server, LOGIN);
        await press('Use Living Room');
        return { ...app, server };
    }
    const server = await startTestJellyfin();
    const app = await renderApp();
    await fillJellyfinForm({ ...LOGIN, url: server.url });
    await press('Connect');
    return { ...app, server };
}

/** Signs in, searches, plays music and a movie, and leaves a progress report undelivered. */
async function exerciseApp(kind: ServerKind) {
    const app = await signIn(kind);
    await screen.findByText('Recently Added in Movies');
    await press('Search', 'tab');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'juniper');
    await press(new RegExp(`^${DEMO_ITEMS.directPlayMovie.title}`));
    await press('Play');
    await loadVideo();
    app.server.setFault({ type: 'status', status: 500, path: /Sessions\/Playing|timeline/ });
    await playVideoTo(240_000);
    await press('Close player');
    await press('Back');
    await openAlbum(DEMO_ITEMS.hiResAlbum.title);
    await press('Play');
    await waitUntilLoaded(app, 'Doors at Eleven');
    await act(app.services.flushState);
    return app;
}

function serializeStoredData({ platform, services }: RenderedApp): string {
    return JSON.stringify([[...platform.keyValueStorage.rows], services.store.getState()]);
}

describe.each(SERVER_KINDS)('after a full use of the app on %s', kind => {
    it('no token or password is in key-value storage or the Redux state', async () => {
        const app = await exerciseApp(kind);
        const [keychainEntry] = app.platform.tokenStorage.tokens.values();
        const tokens = Object.values<string | null>(JSON.parse(keychainEntry!)).filter(
            token => token !== null,
        );

        const data = serializeStoredData(app);

        expect(data).toContain(DEMO_ITEMS.hiResAlbum.title);
        expect([...tokens, LOGIN.password].filter(secret => data.includes(secret))).toEqual([]);
    });

    it('removing the server leaves none of its data in storage', async () => {
        const { platform, services } = await exerciseApp(kind);
        const serverId = selectActiveServerId(services.store.getState())!;

        await act(() => services.store.dispatch(removeServer(serverId)));

        await waitFor(() =>
            expect(JSON.stringify([...platform.keyValueStorage.rows])).not.toContain(serverId),
        );
        expect(platform.tokenStorage.tokens.size).toBe(0);
    });
});
