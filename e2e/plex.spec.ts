import { expect, type Page } from '@playwright/test';
import { DEMO_ITEMS } from '../dev/demo-library/demoItems';
import { TEST_LOGINS } from '../dev/testLogins';
import { press, test } from './fixtures';
import { choosePlexServer, openPlexSignIn, requestPlexCode } from './steps/plexSignIn';
import {
    playItem,
    pressControl,
    readVideoState,
    seekToRatio,
    waitForDecodedFrames,
} from './steps/video';

const { title } = DEMO_ITEMS.directPlayMovie;
/** A click in the middle of the seek bar lands beyond this, in the 10-minute movie. */
const MIN_STOP_SECONDS = 240;

async function getPositionSeconds(page: Page): Promise<number> {
    return (await readVideoState(page)).currentTime;
}

test('signs in to Plex by code, plays a movie and resumes it', async ({ page, context, plex }) => {
    await openPlexSignIn(page, plex);
    const code = await requestPlexCode(page);
    const linkPage = await context.newPage();
    await linkPage.goto(plex.accountService.linkPageUrl);
    await linkPage.getByLabel('Code').fill(code);
    await press(linkPage, new RegExp(`^Approve as ${TEST_LOGINS.withoutProgress.username}`));
    await expect(linkPage.getByRole('heading', { name: 'Approved' })).toBeVisible();
    await linkPage.close();
    await choosePlexServer(page, plex);

    await playItem(page, { title });
    await waitForDecodedFrames(page);
    await pressControl(page, 'Pause');
    await seekToRatio(page, 0.5);
    await expect.poll(() => getPositionSeconds(page)).toBeGreaterThan(MIN_STOP_SECONDS);
    const stopSeconds = await getPositionSeconds(page);
    await pressControl(page, 'Close player');
    await press(page, 'Back');
    const firstReport = page.waitForRequest(/\/timeline\?.*state=playing/);
    await press(page, `Resume ${title}`);

    await waitForDecodedFrames(page);
    const reportedMs = Number(new URL((await firstReport).url()).searchParams.get('time'));
    expect(Math.abs(reportedMs / 1000 - stopSeconds)).toBeLessThanOrEqual(2);
    expect(await getPositionSeconds(page)).toBeGreaterThan(stopSeconds - 2);
});
