import type { Page } from '@playwright/test';
import type { DemoLibrary } from '../../dev/demo-library/model';
import {
    startFakeJellyfinServer,
    type FakeJellyfinServer,
} from '../../dev/fake-servers/jellyfin/startFakeJellyfinServer';
import { signInToJellyfin } from '../fixtures';

/** The caller closes the server. */
export async function signInWithLibrary(
    page: Page,
    library: DemoLibrary,
): Promise<FakeJellyfinServer> {
    const server = await startFakeJellyfinServer({ library });
    await signInToJellyfin(page, server);
    return server;
}

export async function selectLetter(page: Page, letter: string): Promise<void> {
    await page
        .getByRole('slider', { name: 'Jump to letter' })
        .getByText(letter, { exact: true })
        .click();
}
