import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../dev/testLogins';
import { spawnRelay, type RelayProcess } from '../server/test/support/spawn-relay';
import { openApp, press, signInToJellyfin, test } from './fixtures';

let relay: RelayProcess | undefined;

test.beforeAll(async () => {
    relay = await spawnRelay();
});

test.afterAll(() => relay?.close());

test('builds, saves and plays a playlist through the real relay and database', async ({
    page,
    jellyfin,
}) => {
    await openApp(page, { djRelayUrl: relay?.url });
    await signInToJellyfin(page, jellyfin);
    await press(page, 'AI DJ', 'tab');
    await press(page, 'Accept and continue');

    await page.getByRole('textbox', { name: 'Description' }).fill('bossa nova for dinner');
    await press(page, '10 tracks', 'radio');
    await press(page, 'Build');
    await expect(page.getByText(/^10 tracks · /)).toBeVisible();

    await press(page, 'Save to server');
    await press(page, 'Save');
    await expect(page.getByText(/^Saved to /)).toBeVisible();
    const playlist = jellyfin.getUser(TEST_LOGINS.withProgress).playlists.at(-1);
    expect(playlist?.title).toBe('Bossa nova for dinner');
    expect(playlist?.entries).toHaveLength(10);
    expect(playlist?.entries[0]?.track.album.title).toBe('Maré Mansa');

    await press(page, 'Play');
    await expect(page.getByRole('button', { name: 'Pause' }).last()).toBeVisible();
});
