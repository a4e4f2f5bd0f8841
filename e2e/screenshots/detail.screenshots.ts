import type { Page } from '@playwright/test';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { openApp, press, signInToJellyfin } from '../fixtures';
import { test, waitForButton } from './fixtures';

/** The item requests, without their images. */
const ITEMS_PATH = /\/Items(\/\w+)?$/;

async function openCard(page: Page, { title }: { title: string }): Promise<void> {
    await press(page, new RegExp(`^${title}(,|$)`));
}

test.beforeEach(async ({ page, jellyfin }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
});

test('movies', async ({ page, capture }) => {
    await openCard(page, DEMO_ITEMS.inProgressMovie);
    await waitForButton(page, /^Version/);
    await capture('detail-movie');
    await press(page, 'Back');

    await openCard(page, DEMO_ITEMS.multiVersionMovie);
    await press(page, /^Version/);
    await capture('detail-version-picker');
    await press(page, 'Close');
    await press(page, 'Back');

    await openCard(page, DEMO_ITEMS.movieWithLogo);
    await waitForButton(page, /^Version/);
    await capture('detail-logo');
    await press(page, 'Back');

    await openCard(page, DEMO_ITEMS.longTitleMovie);
    await waitForButton(page, /^Version/);
    await capture('detail-long-title');
    await press(page, 'Back');

    await openCard(page, DEMO_ITEMS.movieWithoutArtwork);
    await waitForButton(page, /^Version/);
    await capture('detail-without-artwork');
    await press(page, 'Back');

    await openCard(page, DEMO_ITEMS.multiVersionMovie);
    await press(page, 'Mark as watched');
    await waitForButton(page, /^Mark as unwatched/);
    await capture('detail-movie-watched');
});

test('an episode and its show', async ({ page, capture }) => {
    await openCard(page, DEMO_ITEMS.multiTrackShow);
    await waitForButton(page, /^More in Season 1/);
    await capture('detail-episode');
    await press(page, /^Subtitles/);
    await capture('detail-subtitle-picker');
    await press(page, 'Close');

    await page.getByRole('link', { name: DEMO_ITEMS.multiTrackShow.title }).click();
    await waitForButton(page, /^Episode 1/);
    await capture('detail-show');
    await press(page, 'More');
    await capture('detail-show-menu');
    await press(page, 'Close');
    await press(page, 'Mark as watched');
    await capture('detail-show-mark-watched');
    await press(page, 'Cancel');

    await page.getByRole('button', { name: /^Resume S1/ }).hover();
    await page.mouse.wheel(0, 460);
    await capture('detail-show-scrolled');
});

test('a show with specials', async ({ page, capture }) => {
    await press(page, /^Ninth Crossing, \d/);
    await press(page, 'Season 3');
    await capture('detail-show-last-season');
    await press(page, 'Specials');
    await capture('detail-show-specials');
});

test('loading, missing and offline', async ({ page, jellyfin, capture }) => {
    await openCard(page, DEMO_ITEMS.inProgressMovie);
    await waitForButton(page, /^Version/);
    await press(page, 'Back');

    jellyfin.setFault({ type: 'timeout', path: ITEMS_PATH });
    await openCard(page, DEMO_ITEMS.hevcMovie);
    await capture('detail-loading');
    await press(page, 'Back');

    jellyfin.setFault({
        type: 'status',
        status: 404,
        path: ITEMS_PATH,
    });
    await openCard(page, DEMO_ITEMS.directPlayMovie);
    await waitForButton(page, /^Retry/);
    await capture('detail-missing');

    jellyfin.setFault({ type: 'offline' });
    await page.reload();
    await openCard(page, DEMO_ITEMS.inProgressMovie);
    await waitForButton(page, /^Retry/);
    await capture('detail-offline');
});
