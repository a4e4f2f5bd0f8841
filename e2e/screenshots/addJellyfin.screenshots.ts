import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openApp, press, signInToJellyfin } from '../fixtures';
import { test } from './fixtures';

test('Onboarding and Add Jellyfin', async ({ page, jellyfin, capture }) => {
    async function captureError(name: string, message: string): Promise<void> {
        await press(page, 'Connect');
        await expect(page.getByText(message)).toBeVisible();
        await capture(name);
    }

    await openApp(page);
    await expect(page.getByText('Welcome to Foyer')).toBeVisible();
    await capture('onboarding');

    await press(page, 'Add Jellyfin');
    await capture('add-jellyfin-empty');

    await page.getByRole('textbox', { name: 'Server URL' }).fill(jellyfin.url);
    await page.getByRole('textbox', { name: 'Username' }).fill(TEST_LOGINS.withProgress.username);
    await page.getByLabel('Password', { exact: true }).fill('not the password');
    await captureError('add-jellyfin-wrong-password', 'Wrong username or password');

    jellyfin.setFault({ type: 'offline' });
    await captureError('add-jellyfin-not-found', 'Server not found');

    jellyfin.setFault(null);
    jellyfin.updateSettings({ version: '10.8.13' });
    await captureError('add-jellyfin-unsupported', 'Server version unsupported');

    jellyfin.updateSettings({ version: '12.4.0' });
    await page.getByRole('textbox', { name: 'Username' }).fill(TEST_LOGINS.disabled.username);
    await captureError('add-jellyfin-refused', 'This account can’t sign in right now');

    await press(page, 'Use Quick Connect');
    await expect(page.getByText('Waiting for approval')).toBeVisible();
    await capture('add-jellyfin-quick-connect');

    jellyfin.expireQuickConnectCodes();
    await expect(page.getByText('This code has expired')).toBeVisible();
    await capture('add-jellyfin-quick-connect-expired');

    await press(page, 'Use a password instead');
    jellyfin.setFault({ type: 'timeout', method: 'POST' });
    await press(page, 'Connect');
    await capture('add-jellyfin-connecting');
});

test('Add a server and Sign in again', async ({ page, jellyfin, capture }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
    await press(page, new RegExp(jellyfin.name));
    await press(page, /^Add (a )?server/i);
    await expect(page.getByText('Choose the kind of server')).toBeVisible();
    await capture('add-server');

    jellyfin.revokeAccessTokens();
    await page.reload();
    await press(page, 'Sign in again');
    await expect(page.getByRole('textbox', { name: 'Server URL' })).toHaveValue(jellyfin.url);
    await capture('add-jellyfin-sign-in-again');
});
