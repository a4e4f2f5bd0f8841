import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLargeLibrary } from '../../dev/demo-library/createLargeLibrary';
import { DEMO_ITEMS, PLAYLIST_TITLES } from '../../dev/demo-library/demoItems';
import { LYRIC_INTERVAL_MS, LYRIC_TEXTS } from '../../dev/demo-library/lyrics';
import { setUpAndroidBack } from '../steps/androidBack';
import {
    emitAudioEvent,
    findNowPlaying,
    openAlbum,
    openPlaylist,
    openQueue,
    waitUntilLoaded,
} from '../steps/music';
import { press, renderSignedInApp } from '../support/renderApp';

async function playAlbum() {
    const app = await renderSignedInApp('jellyfin');
    await openAlbum(DEMO_ITEMS.hiResAlbum.title);
    await press('Play');
    await waitUntilLoaded(app, 'Doors at Eleven');
    return app;
}

function runRowAction(title: string, actionName: string): void {
    const row = screen.getByRole('button', { name: new RegExp(`^${title}`) });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

afterEach(() => jest.restoreAllMocks());

it('updates the format line when the output rate changes', async () => {
    const { platform } = await playAlbum();
    await screen.findByText('Output 48 kHz · Resampled');

    act(() => platform.audioOutput.setRoute({ type: 'usb', name: null, sampleRateHz: 96_000 }));

    expect(screen.getByText('Output 96 kHz · Not resampled')).toBeOnTheScreen();
});

it('marks the line of the lyrics that is being sung', async () => {
    const app = await playAlbum();
    await press('Next track');
    await waitUntilLoaded(app, 'Ultrabloom');
    await press('Lyrics');

    emitAudioEvent(app, { type: 'progress', positionMs: 2 * LYRIC_INTERVAL_MS });

    expect(screen.getByRole('button', { name: LYRIC_TEXTS[2] })).toBeSelected();
});

it('restores the heart when the server refuses a favorite', async () => {
    const app = await playAlbum();
    const label = screen.getByRole('button', { name: /Favorites$/ }).props.accessibilityLabel;
    app.server.setFault({ type: 'status', status: 500, path: /Favorite/ });

    await press(label);

    await screen.findByText(/^That didn’t work/);
    expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
});

it('shows a running sleep timer', async () => {
    await playAlbum();
    await press('More');
    await press(/^Sleep timer/);

    await press('15 min', 'radio');

    expect(
        await screen.findByRole('button', { name: 'Sleep timer: 15 min left' }),
    ).toBeOnTheScreen();
});

it('says why the music paused when the server is unreachable', async () => {
    const app = await playAlbum();
    app.server.setFault({ type: 'offline' });

    emitAudioEvent(app, { type: 'error' });

    expect(
        await screen.findByText(/^Music paused\. Check that the server is on/),
    ).toBeOnTheScreen();
});

it('closes on Android Back, and leaves the mini-player', async () => {
    const pressAndroidBack = setUpAndroidBack();
    await playAlbum();

    pressAndroidBack();

    expect(
        await screen.findByRole('button', { name: 'Now Playing: Doors at Eleven' }),
    ).toBeOnTheScreen();
});

describe('queue', () => {
    it('is reordered by an accessibility action', async () => {
        const app = await playAlbum();
        await openQueue();

        runRowAction('Hands Like Petals', 'moveUp');
        emitAudioEvent(app, { type: 'end' });

        await waitUntilLoaded(app, 'Hands Like Petals');
    });

    it('loses an entry to an accessibility action', async () => {
        await playAlbum();
        await openQueue();

        runRowAction('Hands Like Petals', 'remove');

        expect((await findNowPlaying()).queryByText('Hands Like Petals')).toBeNull();
    });

    it('closes Now Playing and the mini-player when cleared', async () => {
        await playAlbum();
        await openQueue();
        await press('Clear queue');

        await press('Clear all');

        await waitFor(() => expect(screen.queryAllByLabelText(/^Now Playing/).length).toBe(0));
    });

    it('renders only the rows near the current track of a long playlist', async () => {
        const library = createLargeLibrary({
            movieCount: 0,
            albumCount: 120,
            trackCount: 1_200,
            playlistLength: 1_200,
        });
        await renderSignedInApp('jellyfin', { library });
        await openPlaylist(PLAYLIST_TITLES.large);
        await press('Play');

        await openQueue();

        const nowPlaying = await findNowPlaying();
        await nowPlaying.findByText('1,200 tracks');
        expect(
            nowPlaying.getAllByTestId(/^reorder-/, { includeHiddenElements: true }).length,
        ).toBeLessThan(50);
    });
});
