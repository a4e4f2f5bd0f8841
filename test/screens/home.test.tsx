import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createDemoLibrary } from '../../dev/demo-library/createDemoLibrary';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { findDemoItem } from '../../dev/demo-library/items';
import { TEST_LOGINS } from '../../dev/testLogins';
import { loadVideo, playVideoTo } from '../fakes/fakeViews';
import { findButton, press, renderApp, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS, startTestJellyfin, type TestServer } from '../support/startTestServer';

const IN_PROGRESS_CARD = 'Kindling Season, 6 min left';
const LAST_ROW = 'Recently Added in Music';

async function waitForRows(): Promise<void> {
    await findButton(LAST_ROW);
    await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
}

async function renderWithFault(fault: Parameters<TestServer['setFault']>[0]): Promise<TestServer> {
    const server = await startTestJellyfin();
    server.setFault(fault);
    await renderApp({ signIns: [server.createSignInResult()] });
    return server;
}

describe.each(SERVER_KINDS)('on %s', kind => {
    it('lists Continue Watching across libraries, newest first', async () => {
        await renderSignedInApp(kind);

        const row = within(await screen.findByTestId('continue-watching'));

        expect(
            row
                .getAllByRole('button', { name: / left$/ })
                .map(card => card.props.accessibilityLabel),
        ).toEqual([
            'Motel Andromeda, S1 · E3 · 4 min left',
            IN_PROGRESS_CARD,
            'The Keeper of Skarrow, 8 min left',
        ]);
    });

    it('offers the next episode of a show that is being watched', async () => {
        await renderSignedInApp(kind);

        expect(await findButton('Outpost Tharsis, S1 · E3 · Blue Sunset')).toBeOnTheScreen();
    });

    it('captions a show with its season count', async () => {
        await renderSignedInApp(kind);

        expect(await findButton(/^Outpost Tharsis, 2 seasons/)).toBeOnTheScreen();
    });
});

it('keeps the Continue Watching heading, and hides Next Up, without progress', async () => {
    await renderSignedInApp('jellyfin', { login: TEST_LOGINS.withoutProgress });

    await waitForRows();

    expect(screen.getByText('Nothing in progress yet')).toBeOnTheScreen();
    expect(screen.queryByText('Next Up')).toBeNull();
});

it('says what to do when the server has no libraries', async () => {
    const library = { ...createDemoLibrary(), sections: [] };

    await renderSignedInApp('jellyfin', { library, login: TEST_LOGINS.withoutProgress });

    expect(await screen.findByText('No libraries yet')).toBeOnTheScreen();
});

it('shows progress from another device after a pull to refresh', async () => {
    const { server } = await renderSignedInApp('jellyfin');
    await waitForRows();
    const movie = findDemoItem(server.library, DEMO_ITEMS.hevcMovie);
    server
        .getUser(TEST_LOGINS.withProgress)
        .setItemState(movie, { positionMs: 300_000, lastPlayedAt: Date.now() });

    await act(() => screen.getByTestId('home').props.refreshControl.props.onRefresh());

    expect(await findButton('Fathom Song, 5 min left')).toBeOnTheScreen();
});

it('shows a position that the server has not received, in Detail and on the card', async () => {
    const { server } = await renderSignedInApp('jellyfin');
    await press('Resume Kindling Season');
    await loadVideo();
    server.setFault({ type: 'status', status: 500, path: '/Sessions/Playing' });
    await playVideoTo(420_000);

    await press('Close player');
    await findButton('Resume, 3 min left');
    await press('Back');

    expect(await findButton('Kindling Season, 3 min left')).toBeOnTheScreen();
});

it('removes an item from Continue Watching when it is marked watched', async () => {
    await renderSignedInApp('jellyfin');
    fireEvent(await findButton(IN_PROGRESS_CARD), 'longPress');

    await press('Mark as watched');

    await screen.findByText('Marked as watched');
    await waitFor(() => expect(screen.queryByLabelText(IN_PROGRESS_CARD)).toBeNull());
});

it('keeps the other rows when one fails, and loads it on Retry', async () => {
    const server = await renderWithFault({ type: 'status', status: 500, path: 'NextUp' });
    await waitForRows();
    server.setFault(null);

    await press('Retry');

    expect(await screen.findByText('Next Up')).toBeOnTheScreen();
});

it('loads on Retry after everything failed', async () => {
    const server = await renderWithFault({
        type: 'status',
        status: 500,
        path: /UserViews|Resume|NextUp/,
    });
    await findButton('Retry');
    server.setFault(null);

    await press('Retry');

    expect(await findButton(IN_PROGRESS_CARD)).toBeOnTheScreen();
});

it('requests the library rows without waiting for a fresh library list', async () => {
    const { server, restart } = await renderSignedInApp('jellyfin');
    await waitForRows();
    server.setFault({ type: 'timeout', path: 'UserViews' });
    server.clearRequests();

    await restart();

    await waitFor(() => expect(server.requests.map(request => request.path)).toContain('/Items'));
});

it('shows the stored rows offline after a restart, with Resume disabled', async () => {
    const { server, restart } = await renderSignedInApp('jellyfin');
    await waitForRows();
    server.setFault({ type: 'offline' });

    await restart();

    expect(await findButton(`${IN_PROGRESS_CARD}, Offline`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume Kindling Season' })).toBeDisabled();
});

it('keeps the stored rows under a sign-in prompt when the token is revoked', async () => {
    const { server, restart } = await renderSignedInApp('jellyfin');
    await waitForRows();
    server.revokeTokens();

    await restart();

    expect(await findButton('Sign in again')).toBeOnTheScreen();
    expect(await findButton(LAST_ROW)).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
});
