import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectActiveServerId } from '@/store/servers';
import { removeServer, saveSignIn } from '@/store/servers/thunks';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { findDemoItem } from '../../dev/demo-library/items';
import { TEST_LOGINS } from '../../dev/testLogins';
import { loadVideo } from '../fakes/fakeViews';
import { findCard } from '../steps/browse';
import { playItem } from '../steps/video';
import { press, pressTwice, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS } from '../support/startTestServer';

const ALBUM_TITLE = '4 Track Mind';

async function openAlbumList(...args: Parameters<typeof renderSignedInApp>) {
    const app = await renderSignedInApp(...args);
    await press('Music', 'tab');
    await press('Albums', 'radio');
    return { ...app, albumCard: await findCard(ALBUM_TITLE) };
}

it.each(SERVER_KINDS)('explains that a listed album has been deleted from %s', async kind => {
    const { server, albumCard } = await openAlbumList(kind);
    server.library.itemsById.delete(
        findDemoItem(server.library, { type: 'album', title: ALBUM_TITLE }).id,
    );

    fireEvent.press(albumCard);

    expect(await screen.findByText('This is no longer on the server.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

it.each([
    [{ type: 'status', status: 403 }, /isn’t allowed to do that/],
    [{ type: 'status', status: 429 }, /^The server is busy/],
    [{ type: 'status', status: 503 }, /^The server is starting up/],
    [{ type: 'html' }, /reply couldn’t be read/],
    [{ type: 'offline' }, /^Check that the server is on/],
] as const)('explains %j, and loads on Retry', async (fault, message) => {
    const { server, albumCard } = await openAlbumList('jellyfin');
    server.setFault({ ...fault, path: '/Items' });
    fireEvent.press(albumCard);
    await screen.findByText(message);
    server.setFault(null);

    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Shuffle' })).toBeOnTheScreen();
});

it('opens one stream after a double tap on Play', async () => {
    const { server } = await renderSignedInApp('jellyfin');
    fireEvent.press(await findCard(DEMO_ITEMS.hevcMovie.title));

    await pressTwice('Play');

    await loadVideo();
    expect(server.requests.filter(({ path }) => path.endsWith('/PlaybackInfo'))).toHaveLength(1);
});

it('closes the Player and its transcode when another user becomes active', async () => {
    const { server, services } = await renderSignedInApp('jellyfin');
    await playItem(DEMO_ITEMS.mkvMovie);
    await loadVideo();
    expect(server.getOpenTranscodeCount()).toBe(1);

    await act(() =>
        services.store.dispatch(saveSignIn(server.createSignInResult(TEST_LOGINS.withoutProgress))),
    );

    expect(await screen.findByText('Nothing in progress yet')).toBeOnTheScreen();
    await waitFor(() => expect(server.getOpenTranscodeCount()).toBe(0));
});

it('stores no response that arrives after its server is removed', async () => {
    const { server, services, platform, albumCard } = await openAlbumList('plex');
    const serverId = selectActiveServerId(services.store.getState())!;
    server.setFault({ type: 'delay', delayMs: 1_000 });
    server.clearRequests();
    fireEvent.press(albumCard);
    await waitFor(() => expect(server.requests).not.toEqual([]));

    await act(() => services.store.dispatch(removeServer(serverId)));

    const getQueries = () => Object.values(services.store.getState().api.queries);
    await waitFor(() =>
        expect(getQueries().filter(query => query?.status === 'pending')).toEqual([]),
    );
    await act(services.flushState);
    expect(JSON.stringify([...platform.keyValueStorage.rows])).not.toContain(serverId);
});
