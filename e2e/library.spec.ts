import { expect, type Locator, type Page } from '@playwright/test';
import { createLargeLibrary } from '../dev/demo-library/createLargeLibrary';
import type { FakeJellyfinServer } from '../dev/fake-servers/jellyfin/startFakeJellyfinServer';
import { openApp, press, test } from './fixtures';
import { selectLetter, signInWithLibrary } from './steps/browse';

let server: FakeJellyfinServer;

function getFirstCard(page: Page, firstWord: string): Locator {
    return page.getByRole('button', { name: new RegExp(`^(The )?${firstWord} `) }).first();
}

test.beforeEach(async ({ page }) => {
    await openApp(page);
    server = await signInWithLibrary(page, createLargeLibrary({ albumCount: 0 }));
    await press(page, 'Library', 'tab');
    await expect(page.getByText('10,000 movies')).toBeVisible();
    server.clearRequests();
});

test.afterEach(() => server.close());

test('a letter scrolls 10,000 movies to its first title in at most 3 requests', async ({
    page,
}) => {
    await selectLetter(page, 'T');

    await expect(getFirstCard(page, 'Tender')).toBeInViewport();
    await expect(
        page.getByRole('button', { name: /^(The )?Silent Winter/ }).first(),
    ).toBeAttached();
    const listRequests = server.requests.filter(
        ({ method, path }) => method === 'GET' && path === '/Items',
    );
    expect(listRequests.length).toBeLessThanOrEqual(3);
});

test('a pan across the index ends at its last letter', async ({ page }) => {
    const index = page.getByRole('slider', { name: 'Jump to letter' });
    await index.getByText('B', { exact: true }).hover();
    await page.mouse.down();
    await index.getByText('M', { exact: true }).hover();
    await index.getByText('W', { exact: true }).hover();
    await page.mouse.up();

    await expect(getFirstCard(page, 'Wild')).toBeInViewport();
});
