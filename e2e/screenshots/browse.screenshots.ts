import { expect, type Page } from '@playwright/test';
import { createLargeLibrary } from '../../dev/demo-library/createLargeLibrary';
import { createLooseTrackLibrary } from '../../dev/demo-library/createLooseTrackLibrary';
import { openApp, press, signInToJellyfin } from '../fixtures';
import { selectLetter, signInWithLibrary } from '../steps/browse';
import { test, waitForButton, waitForImages } from './fixtures';

async function scrollBy(page: Page, distance: number): Promise<void> {
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, distance);
}

async function submitSearch(page: Page, text: string): Promise<void> {
    await page.getByRole('searchbox').fill(text);
    await page.getByRole('searchbox').press('Enter');
}

test.beforeEach(({ page }) => openApp(page));

test('Library', async ({ page, jellyfin, capture }) => {
    await signInToJellyfin(page, jellyfin);
    await page.route(/\/Items\?.*startIndex=0/, () => undefined, { times: 1 });
    await press(page, 'Library', 'tab');
    await capture('library-loading');

    await page.reload();
    await press(page, 'Library', 'tab');
    await waitForButton(page, /^Aphelion Drift/);
    await capture('library');

    await scrollBy(page, 700);
    await capture('library-scrolled');
    await scrollBy(page, -700);

    await press(page, 'Movies');
    await capture('library-picker');
    await press(page, /^Family/, 'radio');
    await capture('library-mixed');

    await press(page, 'Family');
    await press(page, /^Movies/, 'radio');
    await press(page, /^Sort by/);
    await press(page, 'Drama');
    await press(page, 'Unwatched only', 'switch');
    await capture('library-options');
    await press(page, /^Show /);
    await capture('library-filtered');
});

test('Library failures', async ({ page, jellyfin, capture }) => {
    await signInToJellyfin(page, jellyfin);
    await waitForButton(page, 'Recently Added in Movies');
    jellyfin.setFault({ type: 'status', status: 500, path: /^\/Items$/ });
    await press(page, 'Library', 'tab');
    await waitForButton(page, 'Retry');
    await capture('library-error');

    jellyfin.setFault(null);
    await press(page, 'Retry');
    await waitForButton(page, /^Aphelion Drift/);
    await waitForImages(page);
    jellyfin.setFault({ type: 'offline' });
    await page.reload();
    await press(page, 'Library', 'tab');
    await waitForButton(page, /^Aphelion Drift.*Offline/);
    await capture('library-offline');

    await press(page, /^Sort by/);
    await capture('library-options-offline');
    await press(page, 'Close');
    await press(page, 'Music', 'tab');
    await capture('music-offline');
    await press(page, 'Artists', 'radio');
    await capture('music-nothing-saved');

    await press(page, 'Search', 'tab');
    await submitSearch(page, 'skerrow');
    await capture('search-offline');
});

test('A large library', async ({ page, capture, isLargeText }) => {
    const server = await signInWithLibrary(page, createLargeLibrary({ trackCount: 5_000 }));
    await press(page, 'Library', 'tab');
    await expect(page.getByText('10,000 movies')).toBeVisible();
    server.setFault({ type: 'status', status: 500, path: /^\/Items$/ });
    await scrollBy(page, 20_000);
    await waitForButton(page, 'Retry');
    await capture('library-page-failed');

    server.setFault(null);
    if (!isLargeText) {
        await selectLetter(page, 'T');
        await waitForButton(page, /Tender/);
        await capture('library-large');
    }
    await server.close();
});

test('Music', async ({ page, jellyfin, capture }) => {
    await signInToJellyfin(page, jellyfin);
    await press(page, 'Music', 'tab');
    await waitForButton(page, /^4 Track Mind/);
    await capture('music-albums');

    await press(page, /^Sort by/);
    await capture('music-options');
    await press(page, 'Close');
    await press(page, 'Artists', 'radio');
    await waitForButton(page, /^Amos Vane/);
    await capture('music-artists');

    await press(page, 'Playlists', 'radio');
    await waitForButton(page, /^Deep Focus/);
    await capture('music-playlists');
});

test('Loose tracks and an empty library', async ({ page, capture }) => {
    const server = await signInWithLibrary(page, createLooseTrackLibrary(12));
    await press(page, 'Library', 'tab');
    await waitForButton(page, 'Refresh');
    await capture('library-empty');

    await press(page, 'Music', 'tab');
    await expect(page.getByText(/has no albums/)).toBeVisible();
    await capture('music-loose-tracks');
    await server.close();
});

test('Lists of one item', async ({ page, capture }) => {
    const size = { movieCount: 1, albumCount: 1, trackCount: 1, playlistLength: 1 };
    const server = await signInWithLibrary(page, createLargeLibrary(size));
    await waitForButton(page, 'Recently Added in Music');
    await capture('home-one-item');

    await press(page, 'Library', 'tab');
    await expect(page.getByText('1 movie', { exact: true })).toBeVisible();
    await capture('library-one-item');

    await press(page, 'Music', 'tab');
    await expect(page.getByText('1 album', { exact: true })).toBeVisible();
    await capture('music-one-album');
    await server.close();
});

test('Search', async ({ page, jellyfin, capture }) => {
    await signInToJellyfin(page, jellyfin);
    await press(page, 'Search', 'tab');
    await capture('search-intro');

    await submitSearch(page, 'for');
    await waitForButton(page, /^Dust for Calloway/);
    await capture('search-results');
    await press(page, 'Movies');
    await capture('search-movies');
    await press(page, 'Clear text');

    await submitSearch(page, 'amos');
    await waitForButton(page, /^Amos Vane/);
    await capture('search-music');

    await page.getByRole('searchbox').fill('zanzibar');
    await waitForButton(page, 'Switch server');
    await capture('search-no-matches');

    jellyfin.setFault({ type: 'status', status: 500, path: /^\/Artists/ });
    await submitSearch(page, 'night');
    await waitForButton(page, 'Retry');
    await capture('search-partial-failure');

    await page.getByRole('searchbox').fill('a'.repeat(201));
    await capture('search-too-long');
    await press(page, 'Cancel');
    await capture('search-recent');
});
