import { expect } from '@playwright/test';
import { startFakeJellyfinServer } from '../../dev/fake-servers/jellyfin/startFakeJellyfinServer';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openApp, press, signInToJellyfin } from '../fixtures';
import { test } from './fixtures';

test('servers and settings', async ({ page, jellyfin, capture }) => {
    const cabin = await startFakeJellyfinServer({ name: 'Cabin' });
    const attic = await startFakeJellyfinServer({ name: 'Attic' });
    await openApp(page);
    await signInToJellyfin(page, cabin, TEST_LOGINS.withoutProgress);
    for (const server of [attic, jellyfin]) {
        await press(page, /^Switch server\./);
        await press(page, 'Add server');
        await signInToJellyfin(page, server);
        await expect(page.getByRole('button', { name: `${server.name}, Online` })).toBeVisible();
    }
    await cabin.close();
    attic.revokeAccessTokens();
    await press(page, /^Switch server\./);
    await press(page, /^Attic/);
    await expect(page.getByText('Signed out of Attic')).toBeVisible();
    await press(page, /^Switch server\./);
    await press(page, /^Living Room/);
    await expect(page.getByRole('button', { name: 'Living Room, Online' })).toBeVisible();
    await page.evaluate(() => dispatchEvent(new Event('online')));

    await press(page, /^Switch server\./);
    await capture('servers-switcher');
    await press(page, 'Manage');
    await capture('settings');
    await press(page, /^Remote video quality/);
    await capture('settings-quality');
    await press(page, 'Close');
    await press(page, /^Cabin, ben/);
    await capture('settings-server-menu');
    await press(page, 'Remove server');
    await capture('settings-remove-server');
    await press(page, 'Cancel');
    await press(page, /^Cabin, ben/);
    await press(page, 'Addresses');
    await page.getByRole('textbox', { name: 'Remote address' }).fill(attic.url);
    await press(page, 'Save');
    await capture('settings-addresses');
    await press(page, 'Back');
    await press(page, 'Discard');
    await press(page, 'Privacy note');
    await capture('settings-privacy');
    await press(page, 'Back');
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, 2_000);
    await capture('settings-about');
    await press(page, 'Open-source licenses');
    await capture('settings-licenses');
    await press(page, /^@d11/);
    await capture('settings-license');
    await attic.close();
});
