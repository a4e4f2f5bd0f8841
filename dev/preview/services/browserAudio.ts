import type { AudioOutput, AudioPlayer, AudioPlayerEvent } from '@/platform/audio';
import { createEmitter } from '@/utility/createEmitter';
import { startPlayback } from './startPlayback';

export function createBrowserAudioPlayer(): AudioPlayer {
    const { emit, addListener } = createEmitter<AudioPlayerEvent>();
    const element = document.body.appendChild(new Audio());

    element.onloadedmetadata = () => emit({ type: 'load', durationMs: element.duration * 1000 });
    element.onwaiting = () => emit({ type: 'buffering', isBuffering: true });
    element.oncanplay = () => emit({ type: 'buffering', isBuffering: false });
    element.onended = () => emit({ type: 'end' });
    element.onerror = () => emit({ type: 'error' });
    element.ontimeupdate = () => {
        if (
            !element.paused &&
            !element.seeking &&
            element.readyState >= element.HAVE_CURRENT_DATA
        ) {
            emit({ type: 'progress', positionMs: element.currentTime * 1000 });
        }
    };

    const remoteActions = {
        play: 'play',
        pause: 'pause',
        next: 'nexttrack',
        previous: 'previoustrack',
    } as const;
    for (const name of ['play', 'pause', 'next', 'previous'] as const) {
        navigator.mediaSession.setActionHandler(remoteActions[name], () =>
            emit({ type: 'remoteCommand', command: { name } }),
        );
    }

    function play(): void {
        startPlayback(element, () => emit({ type: 'remoteCommand', command: { name: 'pause' } }));
    }

    function seekTo(positionMs: number): void {
        element.currentTime = positionMs / 1000;
    }

    return {
        loadSource({ uri }, { startPositionMs, isPaused }) {
            element.src = uri;
            seekTo(startPositionMs);
            if (!isPaused) {
                play();
            }
        },
        play,
        pause: () => element.pause(),
        seekTo,
        stop() {
            element.removeAttribute('src');
            element.load();
            navigator.mediaSession.metadata = null;
        },
        setNowPlayingInfo({ title, artist, album }) {
            navigator.mediaSession.metadata = new MediaMetadata({
                title,
                artist: artist ?? '',
                album: album ?? '',
            });
        },
        addListener,
    };
}

export function createBrowserAudioOutput(): AudioOutput {
    return {
        async getRoute() {
            const context = new AudioContext();
            const sampleRateHz = context.sampleRate;
            await context.close();
            return { type: 'speaker', name: null, sampleRateHz };
        },
        // A page cannot change the output's rate, and learns of no route change.
        requestSampleRate: () => undefined,
        showRoutePicker: null,
        addListener: () => () => undefined,
    };
}
