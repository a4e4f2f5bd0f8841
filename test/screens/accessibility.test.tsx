import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_ITEMS, PLAYLIST_TITLES } from '../../dev/demo-library/demoItems';
import { PLEX_HOME_LOGINS } from '../../dev/testLogins';
import { loadVideo, playVideoTo } from '../fakes/fakeViews';
import { findCard } from '../steps/browse';
import { renderAppWithDj, submitPrompt } from '../steps/dj';
import { openAlbum, openPlaylist, openQueue, waitUntilLoaded } from '../steps/music';
import { approveInBrowser, openAddPlex } from '../steps/plexSignIn';
import { playItem } from '../steps/video';
import { findControlViolations } from '../support/findControlViolations';
import { press, renderApp, renderSignedInApp } from '../support/renderApp';
import { startTestPlex } from '../support/startTestServer';

/** Waits for the control that shows that a screen has loaded, then checks all of its controls. */
async function expectAccessibleScreen(name: string | RegExp, role = 'button'): Promise<void> {
    await screen.findAllByRole(role, { name });
    expect(findControlViolations()).toEqual([]);
}

async function expectAccessibleSheet(openerName: string | RegExp): Promise<void> {
    await press(openerName);
    await expectAccessibleScreen('Close');
    await press('Close');
}

describe('every control has a role, a name and a 44-point target', () => {
    it('in Onboarding and Add Jellyfin', async () => {
        await renderApp();
        await expectAccessibleScreen('Add Jellyfin');

        await press('Add Jellyfin');
        await expectAccessibleScreen('Connect');
    });

    it('in Add Plex', async () => {
        const plex = await startTestPlex();
        await openAddPlex(plex);
        await expectAccessibleScreen('Use a code instead');

        await approveInBrowser(plex, PLEX_HOME_LOGINS.administrator);
        await expectAccessibleScreen(/^Robin/);

        await press(PLEX_HOME_LOGINS.managed.username);
        await expectAccessibleScreen('Use Living Room');
    });

    it('in Home and Settings', async () => {
        await renderSignedInApp('jellyfin');
        await expectAccessibleScreen(/^Resume /);
        await expectAccessibleSheet(/^Switch server/);

        await press('Settings');
        await expectAccessibleScreen('Open-source licenses');
        await expectAccessibleSheet(/^Remote video quality/);
    });

    it('in Library and Search', async () => {
        await renderSignedInApp('jellyfin');
        await press('Library', 'tab');
        await expectAccessibleScreen('Jump to letter', 'slider');
        await expectAccessibleSheet(/^Sort by/);

        await press('Search', 'tab');
        fireEvent.changeText(await screen.findByRole('searchbox'), 'for');
        await expectAccessibleScreen(/^Dust for Calloway/);
    });

    it('in Detail', async () => {
        await renderSignedInApp('jellyfin');
        fireEvent.press(await findCard(DEMO_ITEMS.multiTrackShow.title));
        await expectAccessibleScreen(/^More in Season/);
        await expectAccessibleSheet(/^Subtitles/);

        await press(DEMO_ITEMS.multiTrackShow.title, 'link');
        await expectAccessibleScreen(/^Episode 1/);
    });

    it('in the Player', async () => {
        await renderSignedInApp('jellyfin');
        await playItem(DEMO_ITEMS.inProgressMovie);
        await loadVideo();
        await playVideoTo(250_000);
        await expectAccessibleScreen('Playback position', 'slider');
        await expectAccessibleSheet('Playback settings');
    });

    it('in an album, Now Playing and the queue', async () => {
        const app = await renderSignedInApp('jellyfin');
        await openAlbum(DEMO_ITEMS.hiResAlbum.title);
        await expectAccessibleSheet('More for Doors at Eleven');

        await press('Play');
        await waitUntilLoaded(app, 'Doors at Eleven');
        await expectAccessibleScreen('Track position', 'slider');

        await openQueue();
        await expectAccessibleScreen('Clear queue');

        await press('Close Now Playing');
        await expectAccessibleScreen(/^Now Playing: /);
    });

    it('in a playlist', async () => {
        await renderSignedInApp('jellyfin');
        await openPlaylist(PLAYLIST_TITLES.night);
        await expectAccessibleScreen(/^More for /);
    });

    it('in AI DJ', async () => {
        await renderAppWithDj('jellyfin');
        await press('AI DJ', 'tab');
        await expectAccessibleScreen('Accept and continue');

        await press('Accept and continue');
        await expectAccessibleScreen('Build');

        await submitPrompt();
        await expectAccessibleScreen('Save to server');
    });
});
