import { expect } from '@playwright/test';
import { PLEX_HOME_LOGINS, TEST_LOGINS } from '../../dev/testLogins';
import { press } from '../fixtures';
import {
    approvePlexInBrowser,
    choosePlexServer,
    openPlexSignIn,
    requestPlexCode,
} from '../steps/plexSignIn';
import { test } from './fixtures';

test('Add Plex: browser and code', async ({ page, plex, capture }) => {
    await openPlexSignIn(page, plex);
    await expect(page.frameLocator('iframe').getByRole('heading')).toBeVisible();
    await capture('add-plex-browser');

    const code = await requestPlexCode(page);
    await capture('add-plex-code');

    plex.accountService.expirePin(code);
    await expect(page.getByText('This code has expired')).toBeVisible();
    await capture('add-plex-code-expired');

    plex.accountService.setFault({ type: 'offline' });
    await press(page, 'Get a new code');
    await expect(page.getByText('Couldn’t sign in')).toBeVisible();
    await capture('add-plex-unreachable');
});

test('Add Plex: server picker', async ({ page, plex, capture }) => {
    const owner = TEST_LOGINS.withoutProgress;
    const shared = await plex.addServer({ name: 'Ben’s Library', owner });
    shared.connections = [{ type: 'remote', url: shared.url }];
    const slow = await plex.addServer({ name: 'Studio Mac' });
    slow.connections = [{ type: 'remote', url: slow.url }];
    slow.setFault({ type: 'timeout' });
    (await plex.addServer({ name: 'Old NAS' })).setFault({ type: 'offline' });
    await openPlexSignIn(page, plex);

    await approvePlexInBrowser(page);

    await expect(page.getByRole('button', { name: 'Retry Old NAS' })).toBeVisible();
    await capture('add-plex-servers');
});

test('Add Plex: no usable server', async ({ page, plex, capture }) => {
    plex.accountService.servers.pop();
    await openPlexSignIn(page, plex);
    await approvePlexInBrowser(page);
    await expect(page.getByText('No servers yet')).toBeVisible();
    await capture('add-plex-no-servers');

    plex.accountService.servers.push(plex);
    plex.setFault({ type: 'offline' });
    await press(page, 'Retry');
    await expect(page.getByText('No server responds')).toBeVisible();
    await capture('add-plex-servers-offline');
});

test('Add Plex: Plex Home', async ({ page, plex, capture }) => {
    const { administrator, managed, withPin } = PLEX_HOME_LOGINS;
    const pinField = page.getByLabel('PIN', { exact: true });
    await openPlexSignIn(page, plex);
    await approvePlexInBrowser(page, administrator);
    await expect(page.getByRole('button', { name: managed.username })).toBeVisible();
    await capture('add-plex-users');

    await press(page, /^Robin/);
    await pinField.fill('00');
    await capture('add-plex-pin');

    await pinField.fill('0000');
    await expect(page.getByText('Wrong PIN')).toBeVisible();
    await capture('add-plex-pin-wrong');

    await pinField.fill(withPin.pin);
    await choosePlexServer(page, plex);
    await press(page, new RegExp(plex.name));
    await press(page, /^Add server/i);
    await press(page, /^Add Plex/);
    await approvePlexInBrowser(page, administrator);
    await press(page, managed.username);
    await choosePlexServer(page, plex);
    await press(page, new RegExp(plex.name));
    await press(page, /Plex · Robin/);
    await pinField.fill('24');
    await capture('plex-pin-sheet');
});

test('Add Plex: signing in again as another account', async ({ page, plex, capture }) => {
    await openPlexSignIn(page, plex);
    await approvePlexInBrowser(page);
    await choosePlexServer(page, plex);
    plex.revokeTokens();
    await press(page, 'Library', 'tab');
    await press(page, 'Sign in again');

    await approvePlexInBrowser(page, TEST_LOGINS.withoutProgress);

    await expect(page.getByText('Wrong Plex account')).toBeVisible();
    await capture('add-plex-other-account');
});
