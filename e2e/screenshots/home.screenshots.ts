import { expect, type Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openApp, press, signInToJellyfin } from '../fixtures';
import { test, waitForImages } from './fixtures';

async function waitForRows(page: Page): Promise<void> {
    await expect(page.getByRole('heading', { name: 'Continue Watching' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Recently Added in Music' })).toBeAttached();
}

test.beforeEach(({ page }) => openApp(page));

test('Home', async ({ page, jellyfin, capture }) => {
    await signInToJellyfin(page, jellyfin);
    await waitForRows(page);
    await capture('home');

    await page.getByRole('button', { name: /^Motel Andromeda, S1/ }).click({ delay: 800 });
    await capture('home-item-menu');
    await press(page, 'Close');

    await page.getByRole('heading', { name: 'Continue Watching' }).hover();
    await page.mouse.wheel(0, 440);
    await capture('home-scrolled');
});

test('Home without progress', async ({ page, jellyfin, capture }) => {
    await signInToJellyfin(page, jellyfin, TEST_LOGINS.withoutProgress);
    await waitForRows(page);
    await capture('home-empty');
});

test('Home while loading, and without a connection or a cache', async ({
    page,
    jellyfin,
    capture,
}) => {
    await page.route(/\/(UserViews|UserItems|Shows)\b/, () => undefined);
    await signInToJellyfin(page, jellyfin);
    await capture('home-loading');

    jellyfin.setFault({ type: 'offline' });
    await page.reload();
    await expect(page.getByText(/^Can.t reach/)).toBeVisible();
    await capture('home-unreachable');
});

test('Home from the cache', async ({ page, jellyfin, capture }) => {
    await signInToJellyfin(page, jellyfin);
    await waitForRows(page);
    await waitForImages(page);

    jellyfin.setFault({ type: 'status', status: 500, path: /Resume/ });
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture('home-refresh-failed');

    jellyfin.setFault({ type: 'offline' });
    await page.reload();
    await expect(page.getByRole('alert').getByText('Offline')).toBeVisible();
    await capture('home-offline');

    jellyfin.revokeAccessTokens();
    jellyfin.setFault(null);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Sign in again' })).toBeVisible();
    await capture('home-signed-out');
});
