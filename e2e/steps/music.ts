import { expect, type Locator, type Page } from '@playwright/test';
import { press } from '../fixtures';

const DRAG_STEP_COUNT = 12;

async function getCenter(target: Locator): Promise<{ x: number; y: number }> {
    const box = await target.boundingBox();
    if (!box) {
        throw new Error(`${target} is not visible`);
    }
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function getNowPlaying(page: Page): Locator {
    return page.getByRole('dialog', { name: 'Now Playing' });
}

/** Opens an album through Search, which needs no scrolling. */
export async function openAlbum(page: Page, title: string): Promise<void> {
    await press(page, 'Search', 'tab');
    await page.getByRole('searchbox').fill(title);
    await page
        .getByRole('button', { name: new RegExp(`^${title}, [^·]+$`) })
        .first()
        .click();
    await expect(page.getByRole('button', { name: 'Shuffle', exact: true })).toBeVisible();
}

export function getAudioState(
    page: Page,
): Promise<{ positionSeconds: number; isPaused: boolean; title?: string }> {
    return page.locator('audio').evaluate((audio: HTMLAudioElement) => ({
        positionSeconds: audio.currentTime,
        isPaused: audio.paused,
        title: navigator.mediaSession.metadata?.title,
    }));
}

export async function waitUntilAudible(page: Page, title: string): Promise<void> {
    await expect
        .poll(async () => {
            const state = await getAudioState(page);
            return state.title === title && state.positionSeconds > 0.5;
        })
        .toBe(true);
}

/** Presses the center of `target` and moves the pointer, without releasing it. */
export async function startDrag(target: Locator, distanceY: number): Promise<void> {
    const { mouse } = target.page();
    await target.hover();
    const { x, y } = await getCenter(target);
    await mouse.down();
    // The row is lifted after a short hold, which leaves nothing in the page to wait for.
    await target.page().waitForTimeout(600);
    await mouse.move(x, y + distanceY, { steps: DRAG_STEP_COUNT });
}

export async function seekToRatio(page: Page, ratio: number): Promise<void> {
    const slider = page.getByRole('slider', { name: 'Track position' });
    const width = (await slider.boundingBox())?.width ?? 0;
    await slider.click({ position: { x: width * ratio, y: 22 } });
}

/** Moves the pointer to the left across a queue row, without releasing it. */
export async function startSwipe(row: Locator, distance: number): Promise<void> {
    const { mouse } = row.page();
    await row.hover();
    const { x, y } = await getCenter(row);
    await mouse.down();
    await mouse.move(x - distance, y, { steps: DRAG_STEP_COUNT });
}
