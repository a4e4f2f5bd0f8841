import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectQueue } from '@/store/music-queue';
import { DEMO_ITEMS, PLAYLIST_TITLES } from '../../dev/demo-library/demoItems';
import { TEST_LOGINS } from '../../dev/testLogins';
import { getDataRequests } from '../steps/browse';
import { findNowPlaying, openAlbum, openPlaylist, waitUntilLoaded } from '../steps/music';
import { press, pressTwice, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS, type TestServer } from '../support/startTestServer';

const ALBUM_TITLE = DEMO_ITEMS.hiResAlbum.title;

function getPlaylistTrackTitles(server: TestServer, title: string): string[] | undefined {
    const playlist = server
        .getUser(TEST_LOGINS.withProgress)
        .playlists.find(candidate => candidate.title === title);
    return playlist?.entries.map(entry => entry.track.title);
}

async function startNewPlaylist(name: string): Promise<void> {
    await openAlbum(ALBUM_TITLE);
    await press('More for Hands Like Petals');
    await press('Add to playlist');
    await press('New playlist');
    fireEvent.changeText(await screen.findByLabelText('Playlist name'), name);
}

describe('Album', () => {
    it.each(SERVER_KINDS)('opens with its format badge in at most 3 requests on %s', async kind => {
        const { server } = await renderSignedInApp(kind);
        await press('Music', 'tab');
        await press('Albums', 'radio');
        await screen.findByRole('button', { name: /^4 Track Mind/ });
        server.clearRequests();

        await press(/^4 Track Mind/);

        expect(await screen.findByText('FLAC 16/44.1')).toBeOnTheScreen();
        expect(getDataRequests(server).length).toBeLessThanOrEqual(3);
    });

    it('plays a track next from its menu', async () => {
        const app = await renderSignedInApp('jellyfin');
        await openAlbum(ALBUM_TITLE);
        await press(/^Doors at Eleven, /);
        await press('More for Greenhouse Pressure');
        await press('Play next');
        await screen.findByText('Playing next');

        await press('Next track');

        await waitUntilLoaded(app, 'Greenhouse Pressure');
    });

    it('disables Play while offline', async () => {
        const { platform } = await renderSignedInApp('jellyfin');
        await openAlbum(ALBUM_TITLE);

        act(() => platform.network.setState({ isConnected: false }));

        await waitFor(() => expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled());
    });
});

describe('Artist', () => {
    it('queues the tracks of all its albums', async () => {
        const { services } = await renderSignedInApp('plex');
        await openAlbum(DEMO_ITEMS.multiDiscAlbum.title);
        await press('Élodie Varnier', 'link');
        await screen.findByText('Top Tracks');

        await press('Shuffle');

        await findNowPlaying();
        // Shuffle starts at a random index. The tracks before it arrive later, as ids only.
        await waitFor(async () => {
            const { musicController, store } = services;
            const trackIds = selectQueue(store.getState())!.entries.map(entry => entry.trackId);
            await musicController.loadTracks(trackIds);
            const albumTitles = trackIds.map(id => musicController.getTrack(id)?.albumTitle);
            expect(albumTitles).toEqual(
                expect.arrayContaining([DEMO_ITEMS.multiDiscAlbum.title, 'Lunaisons']),
            );
        });
    });
});

describe('Playlist', () => {
    it('is created once after a double tap, with a normalized name', async () => {
        const { server } = await renderSignedInApp('plex');
        await startNewPlaylist('  Rock &  Roll? ');

        await pressTwice('Create');

        await screen.findByText('Added to “Rock & Roll?”');
        const { playlists } = server.getUser(TEST_LOGINS.withProgress);
        expect(playlists.filter(playlist => playlist.title === 'Rock & Roll?')).toHaveLength(1);
    });

    it('keeps the typed name when creating fails', async () => {
        const { server } = await renderSignedInApp('jellyfin');
        await startNewPlaylist('Road Trip');
        server.setFault({ type: 'status', status: 500, method: 'POST' });

        await press('Create');

        expect(await screen.findByText(/^The server had a problem/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Playlist name')).toHaveDisplayValue('Road Trip');
    });

    it('receives a track from the menu', async () => {
        const { server } = await renderSignedInApp('jellyfin');
        await openAlbum(ALBUM_TITLE);
        await press('More for Hands Like Petals');
        await press('Add to playlist');

        await press(new RegExp(`^${PLAYLIST_TITLES.focus}`));

        await waitFor(() =>
            expect(getPlaylistTrackTitles(server, PLAYLIST_TITLES.focus)?.at(-1)).toBe(
                'Hands Like Petals',
            ),
        );
    });

    it('no longer lists a removed track', async () => {
        await renderSignedInApp('plex');
        await openPlaylist(PLAYLIST_TITLES.night);
        await press('More for Ignition Glow');

        await press('Remove from playlist');

        await screen.findByText('Removed from the playlist');
        await waitFor(() => expect(screen.queryAllByText('Ignition Glow').length).toBe(0));
    });

    it('shows its new name after a rename', async () => {
        await renderSignedInApp('jellyfin');
        await openPlaylist(PLAYLIST_TITLES.night);
        await press('More');
        await press('Rename playlist');
        fireEvent.changeText(await screen.findByLabelText('Playlist name'), 'Dawn Drive');

        await press('Save');

        expect(await screen.findByRole('heading', { name: 'Dawn Drive' })).toBeOnTheScreen();
    });

    it('returns to a list without it after deletion', async () => {
        await renderSignedInApp('jellyfin');
        await openPlaylist(PLAYLIST_TITLES.night);
        await press('More');
        await press('Delete playlist');

        await press('Delete');

        await screen.findByText(PLAYLIST_TITLES.focus);
        await waitFor(() => expect(screen.queryAllByText(PLAYLIST_TITLES.night).length).toBe(0));
    });

    it('loads on Retry after a failure', async () => {
        const { server } = await renderSignedInApp('jellyfin');
        server.setFault({ type: 'status', status: 500, path: /^\/Playlists\//, count: 1 });
        await openPlaylist(PLAYLIST_TITLES.night);

        await press('Retry');

        expect(await screen.findByText('Ignition Glow')).toBeOnTheScreen();
    });
});

describe('Favorites', () => {
    it.each(SERVER_KINDS)('lists a track that was added from its menu on %s', async kind => {
        await renderSignedInApp(kind, { login: TEST_LOGINS.withoutProgress });
        await openAlbum(ALBUM_TITLE);
        await press('More for Hands Like Petals');
        await press('Add to Favorites');
        await screen.findByText('Added to Favorites');

        await openPlaylist('Favorites');

        expect(await screen.findByText('1 track')).toBeOnTheScreen();
    });
});
