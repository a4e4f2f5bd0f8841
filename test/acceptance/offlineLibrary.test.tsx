import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { ServerKind } from '@/domain/server';
import { findCard, getMovieTitles, restartOffline } from '../steps/browse';
import { press, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS } from '../support/startTestServer';

/** Opens a tab while online, until it shows `title`, and again after an offline restart. */
async function openTabOffline(kind: ServerKind, tab: string, title: string) {
    const app = await renderSignedInApp(kind);
    await press(tab, 'tab');
    await screen.findByText(/^\d+ (movies|albums)$/);
    await restartOffline(app);
    await press(tab, 'tab');
    await screen.findByText(/^\d+ saved$/);
    await findCard(title);
    return app;
}

describe.each(SERVER_KINDS)('%s', kind => {
    it('acceptance 12: offline, Library shows cached items with an "Offline" badge, and Play is disabled', async () => {
        await openTabOffline(kind, 'Library', 'Aphelion Drift');

        const card = await findCard('Aphelion Drift');
        expect(within(card).getByText('Offline')).toBeOnTheScreen();

        fireEvent.press(card);
        expect(await screen.findByRole('button', { name: /^Play/ })).toBeDisabled();
    });
});

describe('Library, offline', () => {
    it('says how many items are saved', async () => {
        await openTabOffline('jellyfin', 'Library', 'Aphelion Drift');

        expect(screen.getByText('24 saved')).toBeOnTheScreen();
    });

    it('disables the genre filter', async () => {
        await openTabOffline('jellyfin', 'Library', 'Aphelion Drift');

        expect(screen.getByRole('button', { name: 'Genre: All genres' })).toBeDisabled();
    });

    it('sorts the saved items in an order that was never requested', async () => {
        await openTabOffline('plex', 'Library', 'Aphelion Drift');

        await press(/^Sort by/);
        await press('Z to A', 'radio');
        await press('Show results');

        await waitFor(() => expect(getMovieTitles()[0]).toBe('Zenith of Salt'));
    });

    it('returns to the server’s list when the network is back', async () => {
        const { server, platform } = await openTabOffline('jellyfin', 'Library', 'Aphelion Drift');

        server.setFault(null);
        act(() => platform.network.setState({ isConnected: true }));

        expect(await screen.findByText('24 movies')).toBeOnTheScreen();
    });
});

describe('Music, offline', () => {
    it('shows the saved albums and disables Shuffle all', async () => {
        await openTabOffline('plex', 'Music', '4 Track Mind');

        expect(screen.getByRole('button', { name: 'Shuffle all' })).toBeDisabled();
    });

    it('says that a list that was never opened has nothing saved', async () => {
        await openTabOffline('jellyfin', 'Music', '4 Track Mind');

        await press('Artists', 'radio');

        expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
    });
});

describe('Search, offline', () => {
    it('finds a saved item despite a typo', async () => {
        await openTabOffline('jellyfin', 'Library', 'Aphelion Drift');
        await press('Search', 'tab');

        fireEvent.changeText(await screen.findByRole('searchbox'), 'skerrow');

        expect(await findCard('The Keeper of Skarrow')).toBeOnTheScreen();
    });
});
