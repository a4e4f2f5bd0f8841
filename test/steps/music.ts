import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { AudioPlayerEvent } from '@/platform/audio';
import { press, type RenderedApp } from '../support/renderApp';

/** Opens an album through Search, and waits until it can be played. */
export async function openAlbum(title: string): Promise<void> {
    await press('Search', 'tab');
    fireEvent.changeText(await screen.findByRole('searchbox'), title);
    await press(new RegExp(`^${title}, [^·]+$`));
    await screen.findByRole('button', { name: 'Shuffle', disabled: false });
}

export async function openPlaylist(title: string): Promise<void> {
    await press('Music', 'tab');
    await press('Playlists', 'radio');
    await press(new RegExp(`^${title}`));
}

/** Also sends the layout event after which the queue mounts its rows. */
export async function openQueue(): Promise<void> {
    await press('Queue');
    fireEvent(screen.getByTestId('queue'), 'layout', { nativeEvent: { layout: { height: 480 } } });
}

export async function findNowPlaying(): Promise<ReturnType<typeof within>> {
    return within(await screen.findByLabelText('Now Playing'));
}

export function waitUntilLoaded({ platform }: RenderedApp, title: string): Promise<void> {
    return waitFor(() => expect(platform.audioPlayer.nowPlayingInfo?.title).toBe(title));
}

export function emitAudioEvent({ platform }: RenderedApp, event: AudioPlayerEvent): void {
    act(() => platform.audioPlayer.emit(event));
}
