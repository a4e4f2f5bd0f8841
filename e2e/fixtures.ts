import { test as base, expect, type Page } from '@playwright/test';
import {
    startFakeJellyfinServer,
    type FakeJellyfinServer,
} from '../dev/fake-servers/jellyfin/startFakeJellyfinServer';
import { startFakePlex, type FakePlex } from '../dev/fake-servers/plex/startFakePlex';
import { TEST_LOGINS, type TestLogin } from '../dev/testLogins';

interface ServiceUrls {
    plexAccountUrl?: string;
    djRelayUrl?: string;
}

interface Fixtures {
    jellyfin: FakeJellyfinServer;
    plex: FakePlex;
    /** Fails the test on an uncaught error in the page. */
    pageErrorCheck: void;
}

export const test = base.extend<Fixtures>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
    async jellyfin({}, provide) {
        const server = await startFakeJellyfinServer();
        await provide(server);
        await server.close();
    },
    // eslint-disable-next-line no-empty-pattern -- As above.
    async plex({}, provide) {
        const server = await startFakePlex({ name: 'Attic' });
        await provide(server);
        await server.close();
    },
    pageErrorCheck: [
        async ({ page }, provide) => {
            const messages: string[] = [];
            page.on('pageerror', error => messages.push(error.message));
            await provide();
            expect(messages).toEqual([]);
        },
        { auto: true },
    ],
});

export async function openApp(page: Page, serviceUrls: ServiceUrls = {}): Promise<void> {
    await page.goto(`/?${new URLSearchParams({ appOnly: '', ...serviceUrls })}`);
}

export async function press(
    page: Page,
    name: string | RegExp,
    role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Promise<void> {
    await page.getByRole(role, { name, exact: true }).first().click();
}

/** From Onboarding or Add Server to Home. */
export async function signInToJellyfin(
    page: Page,
    server: { url: string },
    login: Pick<TestLogin, 'username' | 'password'> = TEST_LOGINS.withProgress,
): Promise<void> {
    await press(page, /^Add Jellyfin/);
    await page.getByRole('textbox', { name: /^Server/ }).fill(server.url);
    await page.getByRole('textbox', { name: 'Username' }).fill(login.username);
    await page.getByLabel('Password', { exact: true }).fill(login.password);
    await press(page, 'Connect');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
