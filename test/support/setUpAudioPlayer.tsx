import { setPlatformOs } from '../fakes/fakeNativeModules';
import { render } from '@testing-library/react-native';
import type { AudioPlayer, AudioPlayerEvent } from '@/platform/audio';
import { createAudioHost } from '@/platform/native/audio/createAudioHost';
import { createAudioPlayer } from '@/platform/native/audio/createAudioPlayer';
import { createMediaSession, type MediaSession } from '@/platform/native/audio/createMediaSession';
import { addCleanup } from './cleanup';

interface AudioPlayerSetup {
    audioPlayer: AudioPlayer;
    session: MediaSession;
    events: AudioPlayerEvent[];
    /** Unmounts and mounts the view, as Android does when it recreates the activity. */
    remountHost(): void;
}

/** The phone's audio player with its view mounted. The test file mocks react-native-video. */
export function setUpAudioPlayer(os: 'ios' | 'android'): AudioPlayerSetup {
    setPlatformOs(os);
    const session = createMediaSession();
    const audioPlayer = createAudioPlayer(session);
    const AudioHost = createAudioHost(audioPlayer);
    const events: AudioPlayerEvent[] = [];
    audioPlayer.addListener(event => events.push(event));
    const { rerender } = render(<AudioHost />);
    addCleanup(() => audioPlayer.stop());
    return { audioPlayer, session, events, remountHost: () => rerender(<AudioHost key="next" />) };
}
