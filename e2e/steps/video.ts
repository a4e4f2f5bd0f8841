import { expect, type Page } from '@playwright/test';
import { press } from '../fixtures';

const RETRY_TIMEOUT_MS = 1_500;

interface VideoState {
    currentTime: number;
    decodedFrameCount: number;
    isHls: boolean;
}

export function readVideoState(page: Page): Promise<VideoState> {
    return page.locator('video').evaluate((video: HTMLVideoElement) => ({
        currentTime: video.currentTime,
        decodedFrameCount: video.getVideoPlaybackQuality().totalVideoFrames,
        isHls: video.currentSrc.includes('.m3u8'),
    }));
}

export async function waitForDecodedFrames(page: Page): Promise<void> {
    await expect
        .poll(async () => (await readVideoState(page)).decodedFrameCount)
        .toBeGreaterThan(0);
}

/** Resolves once the video decodes frames and its time advances. */
export async function waitForPlayback(page: Page): Promise<void> {
    await waitForDecodedFrames(page);
    const { currentTime } = await readVideoState(page);
    await expect
        .poll(async () => (await readVideoState(page)).currentTime)
        .toBeGreaterThan(currentTime + 0.3);
}

/** From Home, through the item's Detail. */
export async function playItem(page: Page, { title }: { title: string }): Promise<void> {
    await press(page, new RegExp(`^${title}, `));
    await press(page, /^(Play$|Resume(,|$))/);
}

/** Runs `action` with the controls on screen, and again if they hide before it completes. */
async function runWithControls(page: Page, action: () => Promise<void>): Promise<void> {
    await expect(async () => {
        const showControls = page.getByRole('button', { name: 'Show controls' });
        if (await showControls.isVisible()) {
            await showControls.click({ position: { x: 10, y: 150 }, timeout: RETRY_TIMEOUT_MS });
        }
        await action();
    }).toPass();
}

export function pressControl(page: Page, name: string | RegExp): Promise<void> {
    const control = page.getByRole('button', { name, exact: true }).last();
    return runWithControls(page, () => control.click({ timeout: RETRY_TIMEOUT_MS }));
}

/** Taps the seek bar at a fraction of its width. */
export function seekToRatio(page: Page, ratio: number): Promise<void> {
    const bar = page.getByRole('slider', { name: 'Playback position' });
    return runWithControls(page, async () => {
        const box = await bar.boundingBox({ timeout: RETRY_TIMEOUT_MS });
        const position = { x: (box?.width ?? 0) * ratio, y: (box?.height ?? 0) / 2 };
        await bar.click({ position, timeout: RETRY_TIMEOUT_MS });
    });
}

/** Opens one of the Player's sheets, selects an option in a group, and closes the sheet. */
export async function selectPlayerOption(
    page: Page,
    group: 'Audio' | 'Subtitles' | 'Quality',
    option: RegExp,
): Promise<void> {
    await pressControl(page, group === 'Quality' ? 'Playback settings' : /^Subtitles: /);
    await page
        .getByRole('radiogroup', { name: group })
        .getByRole('radio', { name: option })
        .first()
        .click();
    await press(page, 'Close');
    await expect(page.getByRole('radiogroup', { name: group })).toBeHidden();
}
