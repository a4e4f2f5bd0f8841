import { expect } from '@playwright/test';
import { PLEX_HOME_LOGINS } from '../../dev/testLogins';
import { openApp, press, signInToJellyfin } from '../fixtures';
import { approvePlexInBrowser, choosePlexServer, openPlexSignIn } from '../steps/plexSignIn';
import { test } from './fixtures';

test('unreadable storage', async ({ page, capture }) => {
    await page.addInitScript(() => {
        IDBObjectStore.prototype.get = () => {
            throw new Error('Simulated read failure');
        };
    });
    await openApp(page);
    await expect(page.getByText('Couldn’t open your saved data')).toBeVisible();
    await capture('launch-storage-failure');

    await press(page, 'Reset Foyer');
    await capture('launch-reset');
});

test('a render error', async ({ page, jellyfin, capture }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
    await expect(page.getByRole('heading', { name: 'Recently Added in Music' })).toBeAttached();
    await page.evaluate(() => {
        // Library formats its item count while it renders.
        Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null });
    });
    await press(page, 'Library', 'tab');
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await capture('launch-render-error');
});

test('Choose a server', async ({ page, plex, jellyfin, capture }) => {
    const { administrator, withPin } = PLEX_HOME_LOGINS;
    await openPlexSignIn(page, plex);
    await approvePlexInBrowser(page, administrator);
    await press(page, /^Robin/);
    await page.getByLabel('PIN', { exact: true }).fill(withPin.pin);
    await choosePlexServer(page, plex);
    await press(page, /^Switch server\./);
    await press(page, 'Add server');
    await signInToJellyfin(page, jellyfin);
    await expect(page.getByRole('button', { name: `${jellyfin.name}, Online` })).toBeVisible();

    await press(page, 'Settings');
    await press(page, new RegExp(`^${jellyfin.name}, `));
    await press(page, 'Remove server');
    await press(page, 'Remove');
    await expect(page.getByRole('heading', { name: 'Choose a server' })).toBeVisible();
    await capture('launch-choose-server');
});
