import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSheet } from '@/components/useSheet';
import type { Marker } from '@/domain/mediaVersion';
import { isStreamLoaded } from '@/playback/video/playbackSession';
import { useControlsVisibility } from './useControlsVisibility';
import { FADE, layers } from './layers';
import { usePlayer } from './PlayerContext';
import { BottomBar } from './BottomBar';
import { GestureLayer } from './GestureLayer';
import { InfoOverlay } from './InfoOverlay';
import { SafeFrame } from './SafeFrame';
import { SettingsSheet } from './SettingsSheet';
import { Shade } from './Shade';
import { SkipButton } from './SkipButton';
import { StallPrompt } from './StallPrompt';
import { Subtitles } from './Subtitles';
import { TimelineRow } from './TimelineRow';
import { TopBar } from './TopBar';
import { TrackSheet } from './TrackSheet';
import { TransportControls } from './TransportControls';

const STALL_COUNT_FOR_PROMPT = 3;

interface PlayerOverlayProps {
    markers: Marker[];
    onPlayNextEpisode?(): void;
}

/** Everything on top of a video that is loading or playing. */
export function PlayerOverlay({ markers, onPlayNextEpisode }: PlayerOverlayProps): ReactNode {
    const { session } = usePlayer();
    const trackSheet = useSheet();
    const settingsSheet = useSheet();
    const [isInfoVisible, setIsInfoVisible] = useState(false);
    const [isScrubbing, setIsScrubbing] = useState(false);
    const isSheetVisible = trackSheet.isVisible || settingsSheet.isVisible;
    const isInUse = isScrubbing || isInfoVisible || isSheetVisible;
    const controls = useControlsVisibility(isInUse || session.isPaused || !isStreamLoaded(session));
    const hasTimeline = controls.isVisible && !isSheetVisible;
    const hasButtons = hasTimeline && !isScrubbing;
    const hasPrompts = !isScrubbing && !isInfoVisible && isStreamLoaded(session);

    /** Sees each touch on a control, and returns false to leave the touch to that control. */
    function restartHideDelay(): boolean {
        if (controls.isVisible) {
            controls.show();
        }
        return false;
    }

    function handleTap(): void {
        if (isInfoVisible) {
            setIsInfoVisible(false);
        } else if (controls.isVisible) {
            controls.hide();
        } else {
            controls.show();
        }
    }

    return (
        <>
            <GestureLayer isAccessible={!controls.isVisible} onTap={handleTap} />
            {hasTimeline && <Shade />}
            <View style={layers.fill} onStartShouldSetResponderCapture={restartHideDelay}>
                <SafeFrame>
                    {hasButtons && (
                        <TopBar
                            isInfoVisible={isInfoVisible}
                            onToggleInfo={() => setIsInfoVisible(!isInfoVisible)}
                        />
                    )}
                    <View style={layers.flexible}>
                        <Subtitles isHidden={isScrubbing || isInfoVisible} />
                        {hasPrompts && <SkipButton markers={markers} />}
                        {hasPrompts && session.stallCount >= STALL_COUNT_FOR_PROMPT && (
                            <StallPrompt />
                        )}
                        {hasButtons && isInfoVisible && <InfoOverlay />}
                    </View>
                    {hasTimeline && session.stream && (
                        <Animated.View {...FADE}>
                            <TimelineRow onScrubbingChange={setIsScrubbing} />
                            <BottomBar
                                isHidden={isScrubbing}
                                onOpenTracks={trackSheet.open}
                                onOpenSettings={settingsSheet.open}
                                onPlayNextEpisode={onPlayNextEpisode}
                            />
                        </Animated.View>
                    )}
                </SafeFrame>
                {!isInfoVisible && <TransportControls hasButtons={hasButtons} />}
            </View>
            <TrackSheet {...trackSheet.props} />
            <SettingsSheet {...settingsSheet.props} />
        </>
    );
}
