import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoSource } from '@/platform/components';
import { usePlatform } from '@/platform/PlatformContext';
import { isStreamCurrent, type ActiveStream } from '@/playback/video/playbackSession';
import { getPlayerAudioTrack, getPlayerTextTrack } from '@/playback/video/streamRules';
import { usePlayer } from './PlayerContext';

/** Subtitle cues appear no more precisely than this. */
const PROGRESS_INTERVAL_MS = 100;

export function VideoSurface({ stream }: { stream: ActiveStream }): ReactNode {
    const { Video } = usePlatform();
    const { controller, session, viewOptions } = usePlayer();
    const { attachPlayer, playerEvents } = controller;
    const { uri, headers, isHls } = stream.source;
    const startPosition = stream.startPositionMs;

    // iOS reloads whenever it receives a source.
    const source = useMemo(
        (): VideoSource => ({ uri, headers, startPosition, type: isHls ? 'm3u8' : undefined }),
        [uri, headers, startPosition, isHls],
    );

    return (
        <Video
            {...playerEvents}
            ref={attachPlayer}
            source={source}
            paused={session.isPaused || !isStreamCurrent(session)}
            rate={viewOptions.rate}
            resizeMode={viewOptions.fillsScreen ? 'cover' : 'contain'}
            selectedAudioTrack={getPlayerAudioTrack(session)}
            selectedTextTrack={getPlayerTextTrack(session)}
            progressUpdateInterval={PROGRESS_INTERVAL_MS}
            style={StyleSheet.absoluteFill}
        />
    );
}
