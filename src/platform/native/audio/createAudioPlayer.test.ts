import { getNowPlayingState, nativeMediaSession } from '../../../../test/fakes/fakeNativeModules';
import {
    emitViewEvent,
    getVideoProps,
    videoCommands,
} from '../../../../test/fakes/fakeVideoLibrary';
import { setUpAudioPlayer } from '../../../../test/support/setUpAudioPlayer';
import type { PlayerEvent } from '../specs/NativeMediaSession';

jest.mock('react-native-video', () =>
    jest.requireActual('../../../../test/fakes/fakeVideoLibrary'),
);

const SOURCE = { uri: 'http://127.0.0.1/track.flac', headers: { Accept: '*/*' }, isHls: false };
const INFO = { title: 'Isobar', artist: null, album: null, artwork: null, durationMs: 60_000 };

function emitPlayerEvent(type: PlayerEvent['type'], positionMs = 0): void {
    nativeMediaSession.onPlayerEvent.emit({ type, positionMs, durationMs: 60_000 });
}

function startPlayback({ startPositionMs = 0, isPaused = false } = {}) {
    const setup = setUpAudioPlayer('android');
    setup.audioPlayer.setNowPlayingInfo(INFO);
    setup.audioPlayer.loadSource(SOURCE, { startPositionMs, isPaused });
    emitPlayerEvent('loadStart');
    emitPlayerEvent('ready');
    setup.events.length = 0;
    return setup;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
    it('passes an HLS source with its headers and an integer start position', () => {
        const { audioPlayer } = setUpAudioPlayer('ios');

        audioPlayer.loadSource(
            { ...SOURCE, isHls: true },
            { startPositionMs: 1500.4, isPaused: false },
        );

        expect(videoCommands.setSource.mock.calls).toEqual([
            [
                {
                    uri: SOURCE.uri,
                    headers: SOURCE.headers,
                    type: 'm3u8',
                    startPosition: 1500,
                    minLoadRetryCount: 1,
                },
            ],
        ]);
    });

    it('gives the view no source or paused prop', () => {
        startPlayback();

        expect(getVideoProps()).toMatchObject({ audioOnly: true, playInBackground: true });
        expect(getVideoProps()).not.toHaveProperty('source');
        expect(getVideoProps()).not.toHaveProperty('paused');
    });

    it('ignores the events of the previous source', () => {
        const { audioPlayer, events } = startPlayback();

        audioPlayer.loadSource(SOURCE, { startPositionMs: 0, isPaused: false });
        emitPlayerEvent('end');

        expect(events).toEqual([]);
    });

    it('emits no second load event after buffering', () => {
        const { events } = startPlayback();

        emitPlayerEvent('buffering');
        emitPlayerEvent('ready');

        expect(events).toEqual([
            { type: 'buffering', isBuffering: true },
            { type: 'buffering', isBuffering: false },
        ]);
    });

    it('translates the view events on iOS', () => {
        const { audioPlayer, events } = setUpAudioPlayer('ios');
        audioPlayer.loadSource(SOURCE, { startPositionMs: 0, isPaused: false });

        emitViewEvent('onLoadStart');
        emitViewEvent('onLoad', { duration: 60.5 });
        emitViewEvent('onProgress', { currentTime: 1.25 });
        emitViewEvent('onEnd');

        expect(events).toEqual([
            { type: 'load', durationMs: 60_500 },
            { type: 'progress', positionMs: 1250 },
            { type: 'end' },
        ]);
    });

    it('reloads at the last position after the view is recreated', () => {
        const { audioPlayer, remountHost } = startPlayback();
        emitPlayerEvent('progress', 2000);
        remountHost();

        audioPlayer.play();

        expect(videoCommands.setSource.mock.lastCall?.[0]).toMatchObject({ startPosition: 2000 });
    });

    it('requests a pause when the view is destroyed', () => {
        const { events, remountHost } = startPlayback();

        remountHost();

        expect(events).toEqual([{ type: 'remoteCommand', command: { name: 'pause' } }]);
    });
});

describe('position', () => {
    it('drops a position from before the start position', () => {
        const { events } = startPlayback({ startPositionMs: 30_000 });

        emitPlayerEvent('progress', 0);
        emitPlayerEvent('progress', 31_000);

        expect(events).toEqual([{ type: 'progress', positionMs: 31_000 }]);
    });

    it('follows a player whose seek misses the target', () => {
        const { audioPlayer, events } = startPlayback();
        audioPlayer.seekTo(30_000);

        [40_000, 41_000, 42_000, 43_000].forEach(positionMs =>
            emitPlayerEvent('progress', positionMs),
        );

        expect(events).toEqual([{ type: 'progress', positionMs: 43_000 }]);
    });

    it('seeks in seconds', () => {
        startPlayback().audioPlayer.seekTo(12_500);

        expect(videoCommands.seek).toHaveBeenCalledWith(12.5);
    });

    it('turns a seek during loading into a new start position', () => {
        const { audioPlayer } = setUpAudioPlayer('ios');
        audioPlayer.loadSource(SOURCE, { startPositionMs: 5000, isPaused: false });

        audioPlayer.seekTo(20_000);

        expect(videoCommands.setSource.mock.lastCall?.[0]).toMatchObject({ startPosition: 20_000 });
    });
});

describe('stall timeout', () => {
    it('emits one error when the position stops advancing', () => {
        const { events } = startPlayback();

        jest.advanceTimersByTime(60_000);

        expect(events).toEqual([{ type: 'error' }]);
    });

    it('runs on native ticks while timers are frozen', () => {
        const { events } = startPlayback();

        jest.setSystemTime(Date.now() + 20_000);
        emitPlayerEvent('tick');

        expect(events).toEqual([{ type: 'error' }]);
    });

    it('does not count the time of a pause', () => {
        const { audioPlayer, events } = startPlayback({ isPaused: true });
        jest.advanceTimersByTime(600_000);

        audioPlayer.play();
        jest.advanceTimersByTime(5000);

        expect(events).toEqual([]);
    });
});

describe('session state', () => {
    it('stays unpaused and buffering between tracks', () => {
        startPlayback();

        emitPlayerEvent('end');

        expect(getNowPlayingState()).toMatchObject({ isPaused: false, isBuffering: true });
    });

    it('shows the position of a pause', () => {
        const { audioPlayer } = startPlayback();
        emitPlayerEvent('progress', 2000);

        audioPlayer.pause();

        expect(getNowPlayingState()).toMatchObject({ isPaused: true, positionMs: 2000 });
    });

    it('starts no session for a source that is loaded paused', () => {
        startPlayback({ isPaused: true });

        expect(nativeMediaSession.setNowPlayingState).not.toHaveBeenCalled();
    });

    it('unloads the source and ends the session on stop', () => {
        startPlayback().audioPlayer.stop();

        expect(videoCommands.setSource).toHaveBeenLastCalledWith({ uri: '' });
        expect(nativeMediaSession.endSession).toHaveBeenCalled();
    });
});
