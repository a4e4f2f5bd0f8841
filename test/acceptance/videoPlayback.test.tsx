import { screen, waitFor, within } from '@testing-library/react-native';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { findDemoItem } from '../../dev/demo-library/items';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { findVideoProps, loadVideo, playVideoTo } from '../fakes/fakeViews';
import { DEVICE_PROFILES } from '../fixtures/deviceProfiles';
import { playItem, selectPlayerOption, waitForNewVideo } from '../steps/video';
import { press, renderApp, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS, startTestServer } from '../support/startTestServer';

describe.each(SERVER_KINDS)('%s', kind => {
    it('acceptance 4: an H.265 file plays directly on a device with an HEVC decoder', async () => {
        const platform = createFakePlatform(DEVICE_PROFILES.androidFlagship);
        await renderSignedInApp(kind, { platform });
        await playItem(DEMO_ITEMS.hevcMovie);
        await loadVideo();

        await press('Playback info');

        expect(screen.getByText('Direct play')).toBeOnTheScreen();
    });

    it('acceptance 5: a 20 Mbps file is transcoded on a remote connection capped at 4 Mbps', async () => {
        // A cellular connection is always remote.
        const platform = createFakePlatform();
        platform.network.setState({ isCellular: true });
        const server = await startTestServer(kind);
        const movie = findDemoItem(server.library, DEMO_ITEMS.highBitrateMovie);
        const progress = { positionMs: 120_000, lastPlayedAt: Date.now() };
        server.getUser(TEST_LOGINS.withProgress).setItemState(movie, progress);
        await renderApp({
            platform,
            signIns: [server.createSignInResult()],
            plexUrls: server.plexUrls,
            settings: { remoteBitrateCapKbps: 4_000 },
        });
        await playItem(DEMO_ITEMS.highBitrateMovie);
        await loadVideo();

        await press('Playback info');

        expect(screen.getByText('Transcode – bitrate above limit')).toBeOnTheScreen();
    });

    it('acceptance 7: an episode stopped at 95% is watched and leaves Continue Watching', async () => {
        const { server } = await renderSignedInApp(kind);
        await playItem(DEMO_ITEMS.multiTrackShow);
        await loadVideo();
        await playVideoTo(570_000);

        await press('Close player');

        expect(await screen.findByRole('button', { name: 'Mark as unwatched' })).toBeOnTheScreen();
        const episode = findDemoItem(server.library, DEMO_ITEMS.inProgressEpisode);
        const user = server.getUser(TEST_LOGINS.withProgress);
        await waitFor(() => expect(user.getItemState(episode).isWatched).toBe(true));
        await press('Back');
        await waitFor(() => {
            const row = within(screen.getByTestId('continue-watching'));
            expect(row.queryByText(new RegExp(episode.title))).toBeNull();
        });
    });

    it('acceptance 8: audio and subtitles switch during play and carry over to the next episode', async () => {
        await renderSignedInApp(kind);
        await playItem(DEMO_ITEMS.multiTrackShow);
        const firstVideo = await loadVideo({ audioTrackCount: 2 });
        await playVideoTo(391_000);

        await selectPlayerOption('Audio', /^Español/);
        await selectPlayerOption('Subtitles', /^Español/);

        expect(await screen.findByText('¿Dejaste esa luz encendida?')).toBeOnTheScreen();
        expect(await findVideoProps()).toMatchObject({
            source: firstVideo.source,
            paused: false,
            selectedAudioTrack: { value: 1 },
        });

        // The next episode lists its subtitles in another order.
        await press('Next episode');
        await waitForNewVideo(firstVideo);
        const nextVideo = await loadVideo({ audioTrackCount: 2 });

        expect(nextVideo.selectedAudioTrack.value).toBe(1);
        expect(await screen.findByText('¿Dejaste esa luz encendida?')).toBeOnTheScreen();
    });
});
