import { expect, type Page } from '@playwright/test';
import type { FakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { openApp, press } from '../fixtures';

/** From a fresh install to the browser sign-in. */
export async function openPlexSignIn(page: Page, plex: FakePlex): Promise<void> {
    await openApp(page, { plexAccountUrl: plex.accountService.url });
    await press(page, /^Add Plex/);
}

/** Leaves the browser sign-in, and returns the code that replaces it. */
export async function requestPlexCode(page: Page): Promise<string> {
    await press(page, 'Use a code instead');
    const label = await page.getByRole('img', { name: /^\w( \w){3}$/ }).getAttribute('aria-label');
    return label?.replaceAll(' ', '') ?? '';
}

export async function approvePlexInBrowser(
    page: Page,
    { username }: TestLogin = TEST_LOGINS.withProgress,
): Promise<void> {
    await page
        .frameLocator('iframe')
        .getByRole('button', { name: `Approve as ${username}` })
        .click();
}

/** From the server picker to Home. */
export async function choosePlexServer(page: Page, plex: FakePlex): Promise<void> {
    await press(page, `Use ${plex.name}`);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
