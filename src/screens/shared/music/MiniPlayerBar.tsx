import { useNavigation } from '@react-navigation/native';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { BlurredSurface } from '@/components/BlurredSurface';
import { Gradient } from '@/components/Gradient';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { useSheet } from '@/components/useSheet';
import { getProgressRatio } from '@/domain/progress';
import { t } from '@/localisation';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { SPRING } from '@/theme/motion';
import type { RootNavigation } from '../../navigation/types';
import { useIsOnline } from '../servers/ActiveServerContext';
import { ClearQueueDialog } from './ClearQueueDialog';
import { PlayPauseButton } from './PlayPauseButton';
import { formatTrackTitle } from './trackLabels';
import { TrackTitles } from './TrackTitles';
import { useCurrentQueueTrack, useMusicController, useMusicState } from './useMusicState';
import { useTrackRowHeight } from './useTrackRowHeight';

const CORNER_RADIUS = 14;
const DRAG_THRESHOLD = 10;
/** Dragging this far up opens Now Playing, and this far down offers to clear the queue. */
const ACTION_DISTANCE = 36;
const FADE_STOPS = [
    [0, 0],
    [0.7, 0.9],
    [1, 1],
] as const;

const styles = StyleSheet.create({
    card: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        borderRadius: CORNER_RADIUS,
    },
    progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});

const Container = styled.View`
    padding: ${SPACING.xs}px 10px;
    pointer-events: box-none;
`;

const Surface = styled.View<{ $height: number }>`
    height: ${({ $height }) => $height}px;
    padding-right: ${SPACING.xxs}px;
    flex-direction: row;
    align-items: center;
    border-radius: ${CORNER_RADIUS}px;
    overflow: hidden;
`;

const OpenTarget = styled(Touchable)`
    flex: 1;
    min-height: ${MIN_TOUCH_SIZE}px;
    align-self: stretch;
    padding: 0 ${SPACING.xxs}px 0 9px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

function ProgressLine({ durationMs }: { durationMs: number }): ReactNode {
    const positionMs = useMusicState(state => state.positionMs);
    return (
        <ProgressBar
            ratio={getProgressRatio({ positionMs, durationMs })}
            height={2}
            style={styles.progress}
        />
    );
}

export function MiniPlayerBar(): ReactNode {
    const { colors, shadows } = useTheme();
    const navigation = useNavigation<RootNavigation>();
    const controller = useMusicController();
    const track = useCurrentQueueTrack();
    const isOnline = useIsOnline();
    const height = useTrackRowHeight();
    const clearDialog = useSheet();
    const openClearDialog = clearDialog.open;
    const offsetY = useSharedValue(height);

    useEffect(() => offsetY.set(withSpring(0, SPRING)), [offsetY]);

    function openNowPlaying(): void {
        navigation.navigate('NowPlaying');
    }

    const drag = usePanGesture({
        activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        onUpdate: event => offsetY.set(Math.max(event.translationY, 0)),
        onDeactivate: event => {
            if (Math.abs(event.translationY) > ACTION_DISTANCE) {
                scheduleOnRN(event.translationY < 0 ? openNowPlaying : openClearDialog);
            }
            offsetY.set(withSpring(0, SPRING));
        },
    });
    const position = useAnimatedStyle(() => ({
        opacity: 1 - Math.min(Math.max(offsetY.get(), 0) / height, 1),
        transform: [{ translateY: offsetY.get() }],
    }));

    return (
        <Container>
            <Gradient color={colors.background} stops={FADE_STOPS} />
            <GestureDetector gesture={drag}>
                <Animated.View style={[styles.card, { boxShadow: shadows.floating }, position]}>
                    <Surface $height={height}>
                        <BlurredSurface color="miniPlayerBackground" />
                        <OpenTarget
                            aria-label={t('music.openNowPlaying', {
                                title: formatTrackTitle(track),
                            })}
                            onPress={openNowPlaying}
                        >
                            <Artwork
                                path={track?.posterPath ?? null}
                                type="track"
                                width={40}
                                radius={RADIUS.sm}
                            />
                            <TrackTitles track={track} />
                        </OpenTarget>
                        <PlayPauseButton size={MIN_TOUCH_SIZE} iconSize={22} />
                        <IconButton
                            icon={SkipForward}
                            label={t('music.nextTrack')}
                            variant="plain"
                            size={MIN_TOUCH_SIZE}
                            isFilled
                            isDisabled={!isOnline}
                            onPress={controller.skipToNext}
                        />
                        <ProgressLine durationMs={track?.durationMs ?? 0} />
                    </Surface>
                </Animated.View>
            </GestureDetector>
            <ClearQueueDialog dialog={clearDialog} />
        </Container>
    );
}
