import { expect } from '@playwright/test';
import { openApp, press, signInToJellyfin, test } from './fixtures';

test.beforeEach(async ({ page, jellyfin }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
    await press(page, /Living Room/);
});

test('a sheet closes on a press outside it', async ({ page }) => {
    const heading = page.getByRole('heading', { name: 'Servers' });
    await heading.hover();

    await page.mouse.click(195, 200);

    await expect(heading).toBeHidden();
});

test('a sheet closes when it is dragged down', async ({ page }) => {
    const heading = page.getByRole('heading', { name: 'Servers' });
    await heading.hover();

    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 12 });
    await page.mouse.up();

    await expect(heading).toBeHidden();
});
