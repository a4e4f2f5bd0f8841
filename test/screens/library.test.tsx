import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLargeLibrary } from '../../dev/demo-library/createLargeLibrary';
import { createLooseTrackLibrary } from '../../dev/demo-library/createLooseTrackLibrary';
import { LibraryBuilder } from '../../dev/demo-library/LibraryBuilder';
import {
    findCard,
    getDataRequests,
    getMovieTitles,
    queryCard,
    selectLetter,
} from '../steps/browse';
import { press, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS } from '../support/startTestServer';

const LARGE_LIBRARY = createLargeLibrary({ albumCount: 0 });
const LIST_PATH = /^\/Items$/;

async function openLibrary(...args: Parameters<typeof renderSignedInApp>) {
    const app = await renderSignedInApp(...args);
    await press('Library', 'tab');
    await screen.findByText(/^[\d,]+ movies$/);
    return app;
}

async function openMusic(...args: Parameters<typeof renderSignedInApp>) {
    const app = await renderSignedInApp(...args);
    await press('Music', 'tab');
    await screen.findByText(/\d+ (albums|tracks)$/);
    return app;
}

async function applyOption(name: string, role: string): Promise<void> {
    await press(/^Sort by/);
    await press(name, role);
    await press(/^Show /);
}

async function selectLibrary(currentTitle: string, title: string): Promise<void> {
    await press(currentTitle);
    await press(new RegExp(`^${title}`), 'radio');
}

describe.each(SERVER_KINDS)('Library on %s', kind => {
    it('filters by genre', async () => {
        await openLibrary(kind);

        await applyOption('Western', 'button');

        await waitFor(() => expect(getMovieTitles()).toEqual(['Dust for Calloway']));
    });

    it('jumps to a letter of 10,000 movies in at most 3 requests', async () => {
        const { server } = await openLibrary(kind, { library: LARGE_LIBRARY });
        server.clearRequests();

        selectLetter('T');

        await waitFor(() =>
            expect(getMovieTitles()).toContainEqual(expect.stringMatching(/Tender/)),
        );
        expect(getDataRequests(server).length).toBeLessThanOrEqual(3);
    });
});

describe('Library', () => {
    it('lists the video libraries with their sizes, and no music library', async () => {
        await openLibrary('jellyfin');

        await press('Movies');

        expect(await screen.findByRole('radio', { name: /6 shows/ })).toBeOnTheScreen();
        expect(screen.queryByRole('radio', { name: /^Music/ })).toBeNull();
    });

    it('shows a mixed library', async () => {
        await openLibrary('jellyfin');

        await selectLibrary('Movies', 'Family');

        expect(await findCard('Lake Weekend')).toBeOnTheScreen();
    });

    it('selects the library of a Recently Added heading', async () => {
        await renderSignedInApp('plex');

        await press('Recently Added in Shows');

        expect(await screen.findByText('6 shows')).toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: 'Shows' })).toBeOnTheScreen();
    });

    it('marks a watched movie', async () => {
        await openLibrary('plex');

        expect(await findCard('9 Floors Down')).toHaveAccessibleName(/Watched$/);
    });

    it('updates the mark of a movie that is marked as watched from its card', async () => {
        await openLibrary('jellyfin');

        fireEvent(await findCard('Aphelion Drift'), 'longPress');
        await press(/^Mark as watched/i);

        expect(
            await screen.findByRole('button', { name: /^Aphelion Drift.*Watched$/ }),
        ).toBeOnTheScreen();
    });

    it('hides watched movies with the unwatched filter', async () => {
        await openLibrary('jellyfin');

        await applyOption('Unwatched only', 'switch');

        await screen.findByRole('button', { name: 'Unwatched' });
        await findCard('Aphelion Drift');
        expect(queryCard('9 Floors Down')).toBeNull();
    });

    it('keeps the order after a restart', async () => {
        const { restart } = await openLibrary('plex');
        await applyOption('Z to A', 'radio');

        await restart();
        await press('Library', 'tab');

        await waitFor(() => expect(getMovieTitles()[0]).toBe('Zenith of Salt'));
    });

    it('has no index when sorted by year', async () => {
        await openLibrary('jellyfin');

        await applyOption('Year', 'radio');

        await screen.findByRole('button', { name: 'Sort by Year, Newest first' });
        await screen.findByText('24 movies');
        expect(screen.queryByRole('slider')).toBeNull();
    });

    it('has no index with large text', async () => {
        await openLibrary('jellyfin', { window: { fontScale: 2 } });

        expect(screen.queryByRole('slider')).toBeNull();
    });

    it('moves the index by an accessibility action', async () => {
        await openLibrary('jellyfin');

        fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });

        expect(await screen.findByRole('slider', { value: { text: 'A' } })).toBeOnTheScreen();
    });

    it('loads the list on Retry after its first page failed', async () => {
        const { server } = await renderSignedInApp('jellyfin');
        await findCard('Kindling Season');
        server.setFault({ type: 'status', status: 500, path: LIST_PATH });
        await press('Library', 'tab');
        await screen.findByText('Couldn’t load this');

        server.setFault(null);
        await press('Retry');

        expect(await screen.findByText('24 movies')).toBeOnTheScreen();
    });

    it('loads a later page on Retry after it failed', async () => {
        const { server } = await openLibrary('plex', { library: LARGE_LIBRARY });
        server.setFault({ type: 'status', status: 500, path: /\/all$/ });
        selectLetter('T');
        await screen.findByText('Couldn’t load more');

        server.setFault(null);
        await press('Retry');

        await waitFor(() =>
            expect(getMovieTitles()).toContainEqual(expect.stringMatching(/Tender/)),
        );
    });

    it('stops showing the stored items of a library that has become forbidden', async () => {
        const { server, restart } = await openLibrary('jellyfin');
        server.setFault({ type: 'status', status: 403, path: LIST_PATH });

        await restart();
        await press('Library', 'tab');

        expect(await screen.findByText('Not available')).toBeOnTheScreen();
    });

    it('says what to do on a server without libraries', async () => {
        const { sections, itemsById } = new LibraryBuilder();
        await renderSignedInApp('jellyfin', {
            library: { sections, itemsById, activity: { itemStates: new Map(), playlists: [] } },
        });

        await press('Library', 'tab');

        expect(await screen.findByText('No movies or shows')).toBeOnTheScreen();
    });
});

describe('Music', () => {
    it.each(SERVER_KINDS)('lists the album artists of %s', async kind => {
        await openMusic(kind);

        await press('Artists', 'radio');

        expect(await findCard('Amos Vane Quintet')).toBeOnTheScreen();
    });

    it('sorts albums by artist', async () => {
        await openMusic('plex');

        await applyOption('Artist', 'radio');

        await screen.findByRole('button', { name: 'Sort by Artist, A to Z' });
        const [firstArtistName] = await screen.findAllByText(
            /^(Amos Vane Quintet|DJ Halftone Kiosk)$/,
        );
        expect(firstArtistName).toHaveTextContent('Amos Vane Quintet');
    });

    it('lists the playlists', async () => {
        await openMusic('plex');

        await press('Playlists', 'radio');

        expect(await screen.findByText('Night Drive')).toBeOnTheScreen();
    });

    it('opens Favorites from the playlists', async () => {
        await openMusic('jellyfin');
        await press('Playlists', 'radio');

        await press(/^Favorites/);

        expect(await screen.findByRole('button', { name: 'Shuffle' })).toBeOnTheScreen();
    });

    it('plays on Shuffle all', async () => {
        await openMusic('plex');

        await press('Shuffle all');

        expect(await screen.findAllByRole('button', { name: /^(Pause|Next)/ })).not.toHaveLength(0);
    });

    it('plays a track of a library without albums', async () => {
        const library = createLooseTrackLibrary(1);
        const title = library.activity.playlists[0]!.tracks[0]!.title;
        await renderSignedInApp('jellyfin', { library });
        await press('Music', 'tab');

        fireEvent.press(await screen.findByText(title));

        expect(
            await screen.findByRole('button', { name: new RegExp(`^${title}`), selected: true }),
        ).toBeOnTheScreen();
    });

    it('switches between music libraries', async () => {
        const library = createLargeLibrary({ movieCount: 0, albumCount: 2, trackCount: 2 });
        library.sections.push({ id: 3, title: 'Soundtracks', type: 'music', items: [] });
        await openMusic('plex', { library });

        await selectLibrary('Music', 'Soundtracks');

        expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
    });
});
