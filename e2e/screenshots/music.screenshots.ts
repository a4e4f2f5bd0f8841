import { expect, type Page } from '@playwright/test';
import { DEMO_ITEMS, PLAYLIST_TITLES } from '../../dev/demo-library/demoItems';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openApp, press, signInToJellyfin } from '../fixtures';
import {
    getNowPlaying,
    openAlbum,
    seekToRatio,
    startDrag,
    startSwipe,
    waitUntilAudible,
} from '../steps/music';
import { test } from './fixtures';

const LYRICS_TRACK = DEMO_ITEMS.synchronizedLyricsTrack.title;

function pressInNowPlaying(page: Page, name: string): Promise<void> {
    return getNowPlaying(page).getByRole('button', { name, exact: true }).click();
}

async function openPlaylists(page: Page): Promise<void> {
    await press(page, 'Music', 'tab');
    await press(page, 'Playlists', 'radio');
}

test('album and Now Playing', async ({ page, jellyfin, capture }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
    await openAlbum(page, DEMO_ITEMS.hiResAlbum.title);
    await press(page, new RegExp(`^${LYRICS_TRACK}, \\d`));
    await waitUntilAudible(page, LYRICS_TRACK);
    await capture('music-album');
    await press(page, 'More for Greenhouse Pressure');
    await capture('music-track-menu');
    await press(page, 'Add to playlist');
    await expect(page.getByText(PLAYLIST_TITLES.night)).toBeVisible();
    await capture('music-add-to-playlist');
    await press(page, 'New playlist');
    await press(page, 'Create');
    await capture('music-playlist-name');
    await press(page, 'Close');

    await press(page, /^Now Playing/);
    await capture('music-now-playing');
    await pressInNowPlaying(page, 'Repeat off');
    await pressInNowPlaying(page, 'Lyrics');
    await seekToRatio(page, 0.13);
    await capture('music-lyrics');
    await pressInNowPlaying(page, 'Pause');
    await pressInNowPlaying(page, 'Queue');
    await capture('music-queue');
    await startDrag(page.getByTestId('reorder-4'), -40);
    await capture('music-queue-reordering');
    await page.mouse.up();
    await startSwipe(getNowPlaying(page).getByRole('button', { name: /^Ultrabloom/ }), 90);
    await capture('music-queue-removing');
    await page.mouse.up();
    await pressInNowPlaying(page, 'Clear queue');
    await capture('music-queue-clear');
    await press(page, 'Cancel');
    await pressInNowPlaying(page, 'Queue');
    await pressInNowPlaying(page, 'More');
    await press(page, /^Sleep timer/);
    await expect(page.getByRole('radio', { name: '30 min' })).toBeVisible();
    await capture('music-sleep-timer');
    await press(page, '30 min', 'radio');
    await capture('music-now-playing-paused');

    await page.context().setOffline(true);
    await expect(getNowPlaying(page).getByText('Offline')).toBeVisible();
    await capture('music-now-playing-offline');
    await pressInNowPlaying(page, 'Close Now Playing');
    await capture('music-album-offline');
});

test('artist, playlist and Favorites', async ({ page, jellyfin, capture }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
    await openAlbum(page, DEMO_ITEMS.multiDiscAlbum.title);
    await capture('music-album-discs');
    await page.getByRole('link', { name: 'Élodie Varnier' }).click();
    await expect(page.getByText('Top Tracks')).toBeVisible();
    await capture('music-artist');

    await openPlaylists(page);
    await press(page, /^Favorites/);
    await expect(page.getByRole('button', { name: /^More for/ }).first()).toBeVisible();
    await capture('music-favorites');
    await press(page, 'Back');
    jellyfin.setFault({ type: 'delay', delayMs: 4_000, path: /Playlists/ });
    await press(page, new RegExp(`^${PLAYLIST_TITLES.night}`));
    await capture('music-playlist-loading');
    await expect(page.getByRole('button', { name: /^More for/ }).first()).toBeVisible();
    await capture('music-playlist');
    await press(page, 'More');
    await capture('music-playlist-menu');
    await press(page, 'Close');
    await press(page, 'Back');
    jellyfin.setFault({ type: 'status', status: 500, path: /Playlists/ });
    await press(page, new RegExp(`^${PLAYLIST_TITLES.focus}`));
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture('music-playlist-error');
});

test('empty lists', async ({ page, jellyfin, capture }) => {
    jellyfin.getUser(TEST_LOGINS.withoutProgress).createPlaylist('Road Trip', []);
    await openApp(page);
    await signInToJellyfin(page, jellyfin, TEST_LOGINS.withoutProgress);
    await openPlaylists(page);
    await press(page, /^Favorites/);
    await expect(page.getByText('No favorites yet')).toBeVisible();
    await capture('music-favorites-empty');
    await press(page, 'Back');
    await press(page, /^Road Trip/);
    await expect(page.getByText('This playlist is empty')).toBeVisible();
    await capture('music-playlist-empty');
});
