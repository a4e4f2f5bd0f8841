import { expect, type Page } from '@playwright/test';
import { test as base } from '../fixtures';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const LANDSCAPE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Longer than every fade and spring, which leave nothing in the page to wait for. */
const ANIMATION_DURATION_MS = 800;

interface ScreenshotFixtures {
    /** Writes `screenshots/<project>/<name>.png`. */
    capture(name: string): Promise<void>;
    /** The A–Z index is hidden at this text size. */
    isLargeText: boolean;
    /** Turns the window to landscape, as a phone does for the Player. */
    rotateToLandscape(): Promise<void>;
}

async function setSafeAreaInsets(page: Page, insets: typeof PHONE_INSETS): Promise<void> {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function waitForImages(page: Page): Promise<void> {
    await expect(page.getByTestId('pending-image')).toHaveCount(0);
}

export async function waitForButton(page: Page, name: string | RegExp): Promise<void> {
    await expect(page.getByRole('button', { name }).first()).toBeVisible();
}

export const test = base.extend<ScreenshotFixtures>({
    async capture({ page }, provide, { project }) {
        await setSafeAreaInsets(page, project.name === 'small' ? SMALL_PHONE_INSETS : PHONE_INSETS);
        await provide(async name => {
            await waitForImages(page);
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
        });
    },
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
    isLargeText: ({}, provide, { project }) => provide(project.name === 'large-text'),
    async rotateToLandscape({ page, viewport }, provide, { project }) {
        await provide(async () => {
            await page.setViewportSize({
                width: viewport?.height ?? 0,
                height: viewport?.width ?? 0,
            });
            await setSafeAreaInsets(page, project.name === 'small' ? NO_INSETS : LANDSCAPE_INSETS);
        });
    },
});
