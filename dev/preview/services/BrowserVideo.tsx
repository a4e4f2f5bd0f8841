import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { VideoProps } from '@/platform/components';
import { requestFrameOrientation } from '../panel/frameOrientation';
import { startPlayback } from './startPlayback';

/** Chromium has `audioTracks` only with `--enable-blink-features=AudioVideoTracks`. */
type VideoElement = HTMLVideoElement & { audioTracks?: ArrayLike<{ enabled: boolean }> };

function selectAudioTrack({ audioTracks = [] }: VideoElement, selectedIndex: number): void {
    Array.from(audioTracks).forEach((track, index) => {
        track.enabled = index === selectedIndex;
    });
}

function getBufferedEnd({ buffered, currentTime }: VideoElement): number {
    for (let index = 0; index < buffered.length; index += 1) {
        if (buffered.start(index) <= currentTime && currentTime <= buffered.end(index)) {
            return buffered.end(index);
        }
    }
    return currentTime;
}

export function BrowserVideo({ ref, ...props }: VideoProps): ReactNode {
    const {
        source: { uri, startPosition },
        paused,
        rate,
        progressUpdateInterval,
    } = props;
    const audioTrackIndex = props.selectedAudioTrack.value;
    const elementRef = useRef<VideoElement>(null);

    useImperativeHandle(ref, () => ({
        seek(positionSeconds) {
            if (elementRef.current) {
                elementRef.current.currentTime = positionSeconds;
            }
        },
        enterPictureInPicture: () => void elementRef.current?.requestPictureInPicture(),
    }));

    useEffect(() => {
        const element = elementRef.current;
        if (!element) {
            return;
        }
        element.src = uri;
        element.currentTime = startPosition / 1000;
        return () => {
            element.removeAttribute('src');
            element.load();
        };
    }, [uri, startPosition]);

    const reportBlockedPlayback = useEffectEvent(() => props.onInterruption());
    useEffect(() => {
        const element = elementRef.current;
        if (!element) {
            return;
        }
        element.playbackRate = rate;
        selectAudioTrack(element, audioTrackIndex);
        if (paused) {
            element.pause();
        } else {
            startPlayback(element, () => reportBlockedPlayback());
        }
    }, [uri, startPosition, paused, rate, audioTrackIndex]);

    const reportProgress = useEffectEvent(() => {
        const element = elementRef.current;
        if (
            element &&
            !element.paused &&
            !element.seeking &&
            element.readyState >= element.HAVE_FUTURE_DATA
        ) {
            props.onProgress({
                currentTime: element.currentTime,
                playableDuration: getBufferedEnd(element),
            });
        }
    });
    useEffect(() => {
        const timer = setInterval(() => reportProgress(), progressUpdateInterval);
        return () => clearInterval(timer);
    }, [progressUpdateInterval]);

    useEffect(() => requestFrameOrientation(), []);

    function handleLoadedData(element: VideoElement): void {
        selectAudioTrack(element, audioTrackIndex);
        props.onLoad({
            duration: element.duration,
            hasVideoFrames: element.videoWidth > 0,
            // Without the track list, only the first audio track can be played.
            audioTrackCount: element.audioTracks?.length ?? 1,
            textTracks: [],
        });
    }

    return (
        <View style={props.style}>
            <video
                ref={elementRef}
                playsInline
                style={{ width: '100%', height: '100%', objectFit: props.resizeMode }}
                onLoadedData={event => handleLoadedData(event.currentTarget)}
                onWaiting={() => props.onBuffer({ isBuffering: true })}
                onCanPlay={() => props.onBuffer({ isBuffering: false })}
                onEnded={() => props.onEnd()}
                onError={() => props.onError()}
            />
        </View>
    );
}
