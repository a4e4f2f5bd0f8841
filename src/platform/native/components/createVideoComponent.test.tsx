import { nativeMediaSession, setPlatformOs } from '../../../../test/fakes/fakeNativeModules';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
    emitViewEvent,
    getVideoProps,
    videoCommands,
} from '../../../../test/fakes/fakeVideoLibrary';
import type { VideoHandle, VideoProps } from '../../components';
import { createMediaSession } from '../audio/createMediaSession';
import { createVideoComponent } from './createVideoComponent';

jest.mock('react-native-video', () =>
    jest.requireActual('../../../../test/fakes/fakeVideoLibrary'),
);

const EMPTY_LOAD_EVENT = {
    duration: 600,
    naturalSize: { width: 0 },
    audioTracks: [],
    textTracks: [],
};

function renderVideo(os: 'ios' | 'android', overrides: Partial<VideoProps> = {}): VideoProps {
    setPlatformOs(os);
    const Video = createVideoComponent(createMediaSession());
    const props: VideoProps = {
        source: {
            uri: 'http://127.0.0.1/movie.mkv',
            headers: { Accept: '*/*' },
            startPosition: 4000,
        },
        paused: false,
        rate: 1,
        resizeMode: 'contain',
        selectedAudioTrack: { type: 'index', value: 1 },
        selectedTextTrack: { type: 'disabled' },
        progressUpdateInterval: 100,
        onLoad: jest.fn(),
        onProgress: jest.fn(),
        onBuffer: jest.fn(),
        onEnd: jest.fn(),
        onError: jest.fn(),
        onInterruption: jest.fn(),
        onResume: jest.fn(),
        onPictureInPictureStatusChanged: jest.fn(),
        ...overrides,
    };
    render(<Video {...props} />);
    return props;
}

describe('settings', () => {
    it('limits the buffer and the retries', () => {
        renderVideo('android');

        expect(getVideoProps()).toMatchObject({
            bufferingStrategy: 'DependingOnMemory',
            source: {
                startPosition: 4000,
                minLoadRetryCount: 1,
                bufferConfig: { maxBufferMs: 30_000, maxHeapAllocationPercent: 0.5 },
            },
        });
    });

    it('passes the selected tracks', () => {
        renderVideo('android', { selectedTextTrack: { type: 'language', value: 'fr' } });

        expect(getVideoProps()).toMatchObject({
            selectedAudioTrack: { type: 'index', value: 1 },
            selectedTextTrack: { type: 'language', value: 'fr' },
        });
    });

    it('does not enter picture-in-picture while paused on Android', () => {
        renderVideo('android', { paused: true });

        expect(getVideoProps().enterPictureInPictureOnLeave).toBe(false);
    });

    it('replaces the music session with the video audio session', () => {
        renderVideo('ios');

        expect(nativeMediaSession.endSession).toHaveBeenCalled();
        expect(nativeMediaSession.activateAudioSession).toHaveBeenCalledWith(true);
    });

    it('forwards a seek', () => {
        const ref = createRef<VideoHandle>();
        renderVideo('ios', { ref });

        ref.current?.seek(42);

        expect(videoCommands.seek).toHaveBeenCalledWith(42);
    });
});

describe('load event', () => {
    it.each([
        ['android', { hasVideoFrames: false, audioTrackCount: 0 }],
        ['ios', { hasVideoFrames: true, audioTrackCount: null }],
    ] as const)('reads a missing size and track list on %s as %j', (os, expected) => {
        const { onLoad } = renderVideo(os);

        emitViewEvent('onLoad', EMPTY_LOAD_EVENT);

        expect(onLoad).toHaveBeenCalledWith({ duration: 600, textTracks: [], ...expected });
    });
});

describe('interruptions', () => {
    it.each([
        ['onAudioFocusChanged', { hasAudioFocus: false }],
        ['onAudioBecomingNoisy', undefined],
    ] as const)('reports %s on Android', (name, event) => {
        const { onInterruption } = renderVideo('android');

        emitViewEvent(name, event);

        expect(onInterruption).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['ios', 1],
        ['android', 0],
    ] as const)('on %s, reports a session interruption %i times', (os, count) => {
        const { onInterruption } = renderVideo(os);

        nativeMediaSession.onInterruption.emit({ type: 'permanent' });

        expect(onInterruption).toHaveBeenCalledTimes(count);
    });

    it('ignores the pause that a seek causes', () => {
        const { onInterruption } = renderVideo('ios');

        emitViewEvent('onPlaybackStateChanged', { isPlaying: false });

        expect(onInterruption).not.toHaveBeenCalled();
    });

    it.each([
        [false, 'onInterruption'],
        [true, 'onResume'],
    ] as const)('in picture-in-picture, maps isPlaying %s to %s', (isPlaying, handlerName) => {
        const props = renderVideo('android', { paused: isPlaying });
        emitViewEvent('onPictureInPictureStatusChanged', { isActive: true });

        emitViewEvent('onPlaybackStateChanged', { isPlaying });

        expect(props[handlerName]).toHaveBeenCalledTimes(1);
    });

    it('does not leave a stall in picture-in-picture paused', () => {
        const { onResume } = renderVideo('android');
        emitViewEvent('onPictureInPictureStatusChanged', { isActive: true });

        emitViewEvent('onPlaybackStateChanged', { isPlaying: false });
        emitViewEvent('onBuffer', { isBuffering: true });

        expect(onResume).toHaveBeenCalledTimes(1);
    });
});
