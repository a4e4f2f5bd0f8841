import { expect, type Page } from '@playwright/test';
import { DEMO_ITEMS } from '../dev/demo-library/demoItems';
import { openApp, press, signInToJellyfin, test } from './fixtures';
import {
    getAudioState,
    getNowPlaying,
    openAlbum,
    seekToRatio,
    startDrag,
    startSwipe,
    waitUntilAudible,
} from './steps/music';

const QUEUE_ROW_HEIGHT = 58;

function getQueueRows(page: Page) {
    return getNowPlaying(page).getByRole('button', { name: /Kilowatt Orchard$/ });
}

test.beforeEach(async ({ page, jellyfin }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
    await openAlbum(page, DEMO_ITEMS.hiResAlbum.title);
    await press(page, 'Play');
    await waitUntilAudible(page, 'Doors at Eleven');
});

test('plays a FLAC 24/96 file into the next track', async ({ page }) => {
    await expect(page.getByText('FLAC 24-bit / 96 kHz')).toBeVisible();

    await seekToRatio(page, 0.97);

    await waitUntilAudible(page, 'Ultrabloom');
});

test('plays the queue in the order that a drag gave it', async ({ page }) => {
    await press(page, 'Queue');

    await startDrag(page.getByTestId('reorder-3'), -2 * QUEUE_ROW_HEIGHT);
    await page.mouse.up();

    await expect(getQueueRows(page).nth(1)).toContainText('Greenhouse Pressure');
    await getNowPlaying(page).getByRole('button', { name: 'Next track' }).click();
    await waitUntilAudible(page, 'Greenhouse Pressure');
});

test('removes a queue entry with a swipe', async ({ page }) => {
    await press(page, 'Queue');

    await startSwipe(getQueueRows(page).nth(2), 150);
    await page.mouse.up();

    await expect(getNowPlaying(page).getByText('Hands Like Petals')).toBeHidden();
});

test('does not play a queue entry whose swipe is abandoned', async ({ page }) => {
    await press(page, 'Queue');

    await startSwipe(getQueueRows(page).nth(2), 40);
    await page.mouse.up();

    await getNowPlaying(page).getByRole('button', { name: 'Next track' }).click();
    await waitUntilAudible(page, 'Ultrabloom');
});

test('keeps playing after Now Playing is dragged down', async ({ page }) => {
    await startDrag(page.getByText('Playing from'), 300);
    await page.mouse.up();

    await expect(getNowPlaying(page)).toBeHidden();
    expect((await getAudioState(page)).isPaused).toBe(false);
});
