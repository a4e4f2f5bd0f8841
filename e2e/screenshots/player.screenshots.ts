import { expect, type Page } from '@playwright/test';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { openApp, press, signInToJellyfin } from '../fixtures';
import {
    playItem,
    pressControl,
    seekToRatio,
    selectPlayerOption,
    waitForPlayback,
} from '../steps/video';
import { test } from './fixtures';

async function dragSeekBar(page: Page, ratio: number): Promise<void> {
    const box = await page.getByRole('slider', { name: 'Playback position' }).boundingBox();
    const { x = 0, y = 0, width = 0, height = 0 } = box ?? {};
    await page.mouse.move(x + 20, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * ratio, y + height / 2, { steps: 8 });
}

test.beforeEach(async ({ page, jellyfin }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
});

test('an episode', async ({ page, capture, rotateToLandscape }) => {
    await playItem(page, DEMO_ITEMS.multiTrackShow);
    await rotateToLandscape();
    await waitForPlayback(page);
    await pressControl(page, 'Pause');
    await seekToRatio(page, 0.05);
    await capture('player-controls');

    await dragSeekBar(page, 0.52);
    await capture('player-scrubbing');
    await page.mouse.up();

    await pressControl(page, /^Subtitles: /);
    await press(page, /^English SRT/, 'radio');
    await capture('player-tracks');
    await press(page, 'Close');
    await pressControl(page, 'Playback settings');
    await capture('player-settings');
    await press(page, 'Close');
    await pressControl(page, 'Playback info');
    await capture('player-info-direct');
    await pressControl(page, 'Playback info');

    await pressControl(page, 'Play');
    await expect(page.getByRole('button', { name: 'Show controls' })).toBeVisible();
    await capture('player-subtitles');
    const doubleTapX = (page.viewportSize()?.width ?? 0) - 60;
    await page.mouse.dblclick(doubleTapX, 150);
    await page.screenshot({
        path: `screenshots/${test.info().project.name}/player-seek-gesture.png`,
    });

    await seekToRatio(page, 0.94);
    await expect(page.getByText(/^Next episode in [5-8] s/)).toBeVisible();
    await capture('player-next-episode');
});

test('a transcode and its failures', async ({ page, jellyfin, capture, rotateToLandscape }) => {
    jellyfin.setFault({ type: 'delay', delayMs: 4_000, path: 'PlaybackInfo' });
    await playItem(page, DEMO_ITEMS.inProgressMovie);
    await rotateToLandscape();
    await capture('player-loading');
    jellyfin.setFault({ type: 'status', status: 500, path: '/Subtitles/' });
    await waitForPlayback(page);

    await selectPlayerOption(page, 'Quality', /^2 Mbps/);
    await waitForPlayback(page);
    await pressControl(page, 'Playback info');
    await capture('player-info-transcode');
    await pressControl(page, 'Playback info');

    await selectPlayerOption(page, 'Subtitles', /^English/);
    await capture('player-subtitle-error');
    await press(page, 'Turn subtitles off');

    await pressControl(page, 'Playback settings');
    jellyfin.setFault({ type: 'offline' });
    await press(page, /^1 Mbps/, 'radio');
    await press(page, 'Close');
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await capture('player-reconnecting');
    await expect(page.getByText('Couldn’t play this video')).toBeVisible({ timeout: 60_000 });
    await capture('player-error');
});
