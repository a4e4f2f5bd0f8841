import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    type ComponentType,
    type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import Video, {
    BufferingStrategyType,
    SelectedTrackType,
    type OnLoadData,
    type ReactVideoSource,
    type SelectedTrack,
    type VideoRef,
} from 'react-native-video';
import type { VideoLoadEvent, VideoProps, VideoSource } from '../../components';
import type { MediaSession } from '../audio/createMediaSession';
import { useSystemPlaybackEvents } from './useSystemPlaybackEvents';

const SOURCE_SETTINGS = {
    // Android's default keeps 50 s on the Java heap, which is 500 MB at 80 Mbps.
    bufferConfig: { minBufferMs: 15_000, maxBufferMs: 30_000, maxHeapAllocationPercent: 0.5 },
    // Android's default repeats a failed request three times, even after a 401.
    minLoadRetryCount: 1,
};

const TRACK_TYPES = {
    disabled: SelectedTrackType.DISABLED,
    index: SelectedTrackType.INDEX,
    language: SelectedTrackType.LANGUAGE,
    title: SelectedTrackType.TITLE,
};

function mapTrack(track: VideoProps['selectedAudioTrack' | 'selectedTextTrack']): SelectedTrack {
    return { ...track, type: TRACK_TYPES[track.type] };
}

function mapLoadEvent(event: OnLoadData): VideoLoadEvent {
    const isAndroid = Platform.OS === 'android';
    const audioTrackCount = event.audioTracks.length;
    return {
        duration: event.duration,
        // Android skips an undecodable track without an error. iOS can report size 0 for any HLS.
        hasVideoFrames: !isAndroid || event.naturalSize.width > 0,
        // iOS lists only the tracks of an alternate group.
        audioTrackCount: isAndroid || audioTrackCount > 0 ? audioTrackCount : null,
        textTracks: event.textTracks.map(({ index, language, title }) => ({
            index,
            language,
            title,
        })),
    };
}

/** React Native compares props by value, so only a changed source reaches the player. */
function createSource(source: VideoSource): ReactVideoSource {
    return { ...source, ...SOURCE_SETTINGS, startPosition: Math.round(source.startPosition) };
}

export function createVideoComponent(mediaSession: MediaSession): ComponentType<VideoProps> {
    return function NativeVideo({ ref, ...props }: VideoProps): ReactNode {
        const playerRef = useRef<VideoRef>(null);
        const systemEvents = useSystemPlaybackEvents(props);
        const handleInterruption = useEffectEvent(() => props.onInterruption());

        useImperativeHandle(
            ref,
            () => ({
                seek: positionSeconds => playerRef.current?.seek(positionSeconds),
                enterPictureInPicture: () => playerRef.current?.enterPictureInPicture(),
            }),
            [],
        );

        useEffect(() => mediaSession.startVideo(() => handleInterruption()), []);

        return (
            <Video
                ref={playerRef}
                source={createSource(props.source)}
                style={props.style}
                paused={props.paused}
                rate={props.rate}
                resizeMode={props.resizeMode}
                selectedAudioTrack={mapTrack(props.selectedAudioTrack)}
                selectedTextTrack={mapTrack(props.selectedTextTrack)}
                progressUpdateInterval={props.progressUpdateInterval}
                bufferingStrategy={BufferingStrategyType.DEPENDING_ON_MEMORY}
                disableAudioSessionManagement
                // iOS checks for a pause itself, and its button needs this prop to be true.
                enterPictureInPictureOnLeave={Platform.OS === 'ios' || !props.paused}
                playWhenInactive
                preventsDisplaySleepDuringVideoPlayback
                onLoad={event => props.onLoad(mapLoadEvent(event))}
                onProgress={props.onProgress}
                onEnd={() => props.onEnd()}
                onError={() => props.onError()}
                // iOS closes picture-in-picture only after this acknowledgment.
                onRestoreUserInterfaceForPictureInPictureStop={() =>
                    playerRef.current?.restoreUserInterfaceForPictureInPictureStopCompleted(true)
                }
                {...systemEvents}
            />
        );
    };
}
