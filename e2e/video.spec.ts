import { expect } from '@playwright/test';
import { DEMO_ITEMS } from '../dev/demo-library/demoItems';
import { readRecord } from '../src/media-servers/readJson';
import { openApp, press, signInToJellyfin, test } from './fixtures';
import {
    playItem,
    pressControl,
    readVideoState,
    seekToRatio,
    selectPlayerOption,
    waitForPlayback,
} from './steps/video';

const TICKS_PER_SECOND = 10_000_000;
const MOVIE = DEMO_ITEMS.directPlayMovie;

test.beforeEach(async ({ page, jellyfin }) => {
    await openApp(page);
    await signInToJellyfin(page, jellyfin);
});

test('a movie plays directly, and resumes from Home where it was stopped', async ({
    page,
    jellyfin,
}) => {
    await playItem(page, MOVIE);
    await waitForPlayback(page);
    expect((await readVideoState(page)).isHls).toBe(false);
    await pressControl(page, 'Pause');
    await seekToRatio(page, 0.4);
    await expect.poll(async () => (await readVideoState(page)).currentTime).toBeGreaterThan(230);
    const { currentTime: stopTime } = await readVideoState(page);
    await pressControl(page, 'Close player');
    await press(page, 'Back');

    await press(page, `Resume ${MOVIE.title}`);

    await waitForPlayback(page);
    // The start report carries the first position that the video element gave.
    const startReport = jellyfin.requests.findLast(({ path }) => path === '/Sessions/Playing');
    const startTime = Number(readRecord(startReport?.body).PositionTicks) / TICKS_PER_SECOND;
    expect(Math.abs(startTime - stopTime)).toBeLessThanOrEqual(2);
});

test('a lower quality continues as an HLS transcode, which stops on exit', async ({
    page,
    jellyfin,
}) => {
    await playItem(page, DEMO_ITEMS.inProgressMovie);
    await waitForPlayback(page);

    await selectPlayerOption(page, 'Quality', /^2 Mbps/);

    await expect.poll(async () => (await readVideoState(page)).isHls).toBe(true);
    await waitForPlayback(page);
    expect((await readVideoState(page)).currentTime).toBeGreaterThan(240);
    await pressControl(page, 'Close player');
    await expect.poll(() => jellyfin.getOpenTranscodeCount()).toBe(0);
});

test('a file that fails to play falls back to a transcode', async ({ page, jellyfin }) => {
    jellyfin.setFault({ type: 'html', path: '/stream.mp4' });

    await playItem(page, MOVIE);

    await waitForPlayback(page);
    await pressControl(page, 'Playback info');
    await expect(page.getByText('Transcode – direct play failed')).toBeVisible();
});

test('a subtitle cue is drawn over the video', async ({ page }) => {
    await playItem(page, MOVIE);
    await waitForPlayback(page);
    await pressControl(page, 'Pause');
    // At 5:12 the cue in italics is on screen.
    await seekToRatio(page, 312.4 / 600);

    await selectPlayerOption(page, 'Subtitles', /^English/);

    await expect(page.getByText('Some guests never check out.', { exact: true })).toBeVisible();
});

test('a double tap on the right seeks forward', async ({ page }) => {
    await playItem(page, MOVIE);
    await waitForPlayback(page);
    await pressControl(page, 'Pause');
    const { currentTime } = await readVideoState(page);

    await page.mouse.dblclick(380, 200);

    await expect
        .poll(async () => (await readVideoState(page)).currentTime)
        .toBeCloseTo(currentTime + 10, 0);
});
