import { act, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_TIMEOUTS } from '@/AppConfig';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { findVideoProps, loadVideo, playVideoTo } from '../fakes/fakeViews';
import { setUpAndroidBack } from '../steps/androidBack';
import { playItem, selectPlayerOption, waitForNewVideo } from '../steps/video';
import { addCleanup } from '../support/cleanup';
import { press, renderApp, renderSignedInApp, type RenderOptions } from '../support/renderApp';
import { startTestPlex } from '../support/startTestServer';

const CREDITS_START_MS = 560_000;

async function startPlayback(item: { title: string }, options?: RenderOptions) {
    const app = await renderSignedInApp('jellyfin', options);
    await playItem(item);
    return { ...app, video: await loadVideo() };
}

/** Moves `Date.now` ahead for the rest of the test, and leaves the timers real. */
function advanceClock(offsetMs: number): void {
    const getRealTime = Date.now;
    const spy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
    addCleanup(() => spy.mockRestore());
}

describe('controls', () => {
    it('hide during playback, and stay while paused', async () => {
        const platform = { ...createFakePlatform(), isScreenReaderEnabled: async () => false };
        const { video } = await startPlayback(DEMO_ITEMS.directPlayMovie, { platform });

        await screen.findByRole('button', { name: 'Show controls' });
        expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
        act(() => video.onInterruption());

        expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    });

    it('pass the fill mode to the video', async () => {
        await startPlayback(DEMO_ITEMS.directPlayMovie);

        await press('Fill screen');

        expect((await findVideoProps()).resizeMode).toBe('cover');
    });

    it('pass the speed to the video', async () => {
        await startPlayback(DEMO_ITEMS.directPlayMovie);

        await press('Playback settings');
        await press('Play faster');

        expect((await findVideoProps()).rate).toBe(1.25);
    });

    it('include Android Back, which returns to Detail', async () => {
        const pressAndroidBack = setUpAndroidBack();
        await renderSignedInApp('jellyfin');
        await press(`Resume ${DEMO_ITEMS.inProgressMovie.title}`);
        await loadVideo();

        pressAndroidBack();

        expect(await screen.findByRole('button', { name: 'Mark as watched' })).toBeOnTheScreen();
    });

    it('skip the intro', async () => {
        await startPlayback(DEMO_ITEMS.multiTrackShow);
        await playVideoTo(12_000);

        await press('Skip Intro');

        expect(screen.getByRole('slider', { name: 'Playback position' })).toHaveAccessibilityValue({
            now: 60,
        });
    });
});

describe('subtitles', () => {
    it('follow the offset', async () => {
        await startPlayback(DEMO_ITEMS.directPlayMovie);
        await selectPlayerOption('Subtitles', /^English/);
        await playVideoTo(4_700);
        await screen.findByText('Did you leave that light on?');

        await press('Playback settings');
        await press('Show subtitles earlier');
        await press('Close');

        await screen.findByRole('button', { name: 'Pause' });
        expect(screen.queryByText('Did you leave that light on?')).toBeNull();
    });

    it('that fail to load can be retried', async () => {
        const { server } = await startPlayback(DEMO_ITEMS.directPlayMovie);
        server.setFault({ type: 'status', status: 500, path: '/Subtitles/', count: 1 });
        await selectPlayerOption('Subtitles', /^English/);
        await screen.findByText('Couldn’t load these subtitles');

        await press('Retry');

        expect(await screen.findByText('Did you leave that light on?')).toBeOnTheScreen();
    });
});

describe('the next episode', () => {
    it("plays after the countdown, and exit returns to that episode's Detail", async () => {
        const { video } = await startPlayback(DEMO_ITEMS.multiTrackShow);
        await playVideoTo(CREDITS_START_MS);
        await screen.findByText('Next episode in 10 s');

        await playVideoTo(CREDITS_START_MS + 10_000);
        await waitForNewVideo(video);
        await press('Close player');

        expect(await screen.findByRole('heading', { name: 'No Pets' })).toBeOnTheScreen();
    });

    it('does not play after "Keep watching"', async () => {
        const { video } = await startPlayback(DEMO_ITEMS.multiTrackShow);
        await playVideoTo(CREDITS_START_MS);

        await press('Keep watching');
        await screen.findByRole('button', { name: 'Skip Credits' });
        act(() => video.onEnd());

        expect(await screen.findByRole('button', { name: 'Mark as unwatched' })).toBeOnTheScreen();
    });
});

describe('failures', () => {
    it('a lost connection shows "Reconnecting…", then an error whose Retry continues', async () => {
        const { server, video } = await startPlayback(DEMO_ITEMS.inProgressMovie);
        await playVideoTo(250_000);
        server.setFault({ type: 'offline' });

        act(() => video.onError());
        await screen.findByText('Reconnecting…');
        advanceClock(DEFAULT_TIMEOUTS.videoStallMs);
        await screen.findByText(
            `The connection to ${server.name} was lost. Your position is saved at 4:10.`,
        );
        server.setFault(null);
        await press('Retry');

        expect((await findVideoProps()).source.startPosition).toBe(250_000);
    });

    it('repeated stalls offer a lower quality', async () => {
        const { video } = await startPlayback(DEMO_ITEMS.directPlayMovie);
        for (const positionMs of [70_000, 80_000, 90_000]) {
            await playVideoTo(positionMs);
            act(() => video.onBuffer({ isBuffering: true }));
            act(() => video.onBuffer({ isBuffering: false }));
        }

        await press('Switch to 2 Mbps');

        await waitFor(async () =>
            expect((await findVideoProps()).source).toMatchObject({
                type: 'm3u8',
                startPosition: 90_000,
            }),
        );
    });

    it("Plex's refusal names its cause", async () => {
        const plex = await startTestPlex();
        plex.settings.hasRemotePass = false;
        const platform = createFakePlatform();
        platform.network.setState({ isCellular: true });
        await renderApp({
            platform,
            signIns: [plex.createSignInResult()],
            plexUrls: plex.plexUrls,
        });

        await playItem(DEMO_ITEMS.directPlayMovie);

        expect(
            await screen.findByText(/needs a Plex Pass or a Remote Watch Pass/),
        ).toBeOnTheScreen();
    });
});
