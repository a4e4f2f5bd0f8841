import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { VideoProps } from '@/platform/components';
import { findVideoProps } from '../fakes/fakeViews';
import { press } from '../support/renderApp';

/** From Home, through the item's Detail. A show's card opens its episode in progress. */
export async function playItem({ title }: { title: string }): Promise<void> {
    await press(new RegExp(`^${title}, `));
    await press(/^(Play$|Resume,)/);
}

/** Opens one of the Player's sheets, selects an option in a group, and closes the sheet. */
export async function selectPlayerOption(
    group: 'Audio' | 'Subtitles' | 'Quality',
    option: RegExp,
): Promise<void> {
    await press(group === 'Quality' ? 'Playback settings' : /^Subtitles: /);
    const options = within(await screen.findByLabelText(group));
    fireEvent.press(options.getByRole('radio', { name: option }));
    await press('Close');
}

/** Waits until the video view shows a stream other than `previous`. */
export async function waitForNewVideo(previous: VideoProps): Promise<void> {
    await waitFor(async () => expect((await findVideoProps()).source).not.toBe(previous.source));
}
