import { expect, type Page } from '@playwright/test';
import {
    startFakeDjRelay,
    type FakeDjRelay,
} from '../../dev/fake-servers/dj-relay/startFakeDjRelay';
import { createMusicLibrary } from '../../test/fixtures/createMusicLibrary';
import { openApp, press, signInToJellyfin } from '../fixtures';
import { signInWithLibrary } from '../steps/browse';
import { test } from './fixtures';

const PROMPT = 'Rainy Sunday morning, cooking slowly, warm and a little wistful';

let relay: FakeDjRelay;

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
    await expect(page.getByText(text).first()).toBeVisible();
}

test.beforeEach(async ({ page }) => {
    relay = await startFakeDjRelay();
    await openApp(page, { djRelayUrl: relay.url });
});

test.afterEach(() => relay.close());

test('AI DJ', async ({ page, jellyfin, capture }) => {
    await signInToJellyfin(page, jellyfin);
    const covers = page.waitForResponse(/sortBy=PlayCount/);
    await press(page, 'AI DJ', 'tab');
    await covers;
    await capture('dj-privacy-note');

    await press(page, 'Accept and continue');
    await capture('dj-prompt-empty');
    await page.getByRole('textbox', { name: 'Description' }).fill(PROMPT);
    await page.getByRole('textbox', { name: 'Description' }).blur();
    await capture('dj-prompt');

    relay.setScenario('lateResponse');
    await press(page, 'Build');
    await waitForText(page, /^Choosing/);
    await capture('dj-building');
    await press(page, 'Cancel');

    relay.setFault({ type: 'status', status: 429, count: 1 });
    await press(page, 'Build');
    await waitForText(page, /daily limit/);
    await capture('dj-failure');

    relay.setScenario('fullLength');
    await press(page, 'Build');
    await waitForText(page, /^25 tracks · /);
    await capture('dj-preview');

    await press(page, 'Save to server');
    await capture('dj-save');
    await press(page, 'Save');
    await waitForText(page, /^Saved to/);
    await capture('dj-saved');

    await press(page, 'Play');
    await press(page, /^Close/);
    await press(page, 'Back');
    await page.context().setOffline(true);
    await waitForText(page, /read your library right now/);
    await capture('dj-offline');
});

test('AI DJ without artwork', async ({ page, capture }) => {
    const server = await signInWithLibrary(
        page,
        createMusicLibrary([{ genre: 'Jazz', trackCount: 6 }]),
    );
    await press(page, 'AI DJ', 'tab');
    await press(page, 'Accept and continue');
    await capture('dj-prompt-no-artwork');
    await server.close();
});

test('AI DJ without music', async ({ page, capture }) => {
    const server = await signInWithLibrary(page, createMusicLibrary([]));
    await press(page, 'AI DJ', 'tab');
    await press(page, 'Accept and continue');
    await waitForText(page, 'Add music to your server first');
    await capture('dj-no-music');
    await server.close();
});
