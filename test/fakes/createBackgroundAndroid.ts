import { nativeMediaSession } from './fakeNativeModules';
import type { PlayerEvent } from '@/platform/native/specs/NativeMediaSession';
import { flushPromises } from '../support/setUpMusicController';
import { videoCommands, type CommandSource } from './fakeVideoLibrary';

export const TRACK_DURATION_MS = 5_000;

export interface BackgroundAndroid {
    /** The sources that have played to their end, in order. */
    completedUris: string[];
    /** A source for which this is true never delivers data. */
    isUnresponsive(uri: string): boolean;
    runForSeconds(secondCount: number): Promise<void>;
}

/**
 * react-native-video and the media session module while the activity is paused: the clock runs but
 * no timer fires, props and view events are ignored, and so is a source equal to the current one.
 * The test enables Jest's fake timers.
 */
export function createBackgroundAndroid(): BackgroundAndroid {
    let source: CommandSource = { uri: '' };
    let state: 'idle' | 'starting' | 'buffering' | 'ready' = 'idle';
    let positionMs = 0;
    let isPaused = false;

    function emitEvent(type: PlayerEvent['type']): void {
        nativeMediaSession.onPlayerEvent.emit({ type, positionMs, durationMs: TRACK_DURATION_MS });
    }

    function runSecond(): void {
        jest.setSystemTime(Date.now() + 1_000);
        if (state === 'starting') {
            state = 'buffering';
            emitEvent('loadStart');
        } else if (state !== 'idle' && android.isUnresponsive(source.uri)) {
            emitEvent('tick');
        } else if (state === 'buffering') {
            state = 'ready';
            emitEvent('ready');
        } else if (state === 'ready' && !isPaused) {
            playSecond();
        }
    }

    function playSecond(): void {
        positionMs += 1_000;
        if (positionMs < TRACK_DURATION_MS) {
            emitEvent('progress');
            return;
        }
        state = 'idle';
        android.completedUris.push(source.uri);
        emitEvent('end');
    }

    videoCommands.pause.mockImplementation(() => (isPaused = true));
    videoCommands.resume.mockImplementation(() => (isPaused = false));
    videoCommands.setSource.mockImplementation(nextSource => {
        if (nextSource.uri !== source.uri || nextSource.startPosition !== source.startPosition) {
            source = nextSource;
            state = source.uri === '' ? 'idle' : 'starting';
            positionMs = source.startPosition ?? 0;
        }
    });

    const android: BackgroundAndroid = {
        completedUris: [],
        isUnresponsive: () => false,
        async runForSeconds(secondCount) {
            for (let second = 0; second < secondCount; second += 1) {
                runSecond();
                await flushPromises();
            }
        },
    };
    return android;
}
