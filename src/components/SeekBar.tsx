import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';
import {
    GestureDetector,
    useCompetingGestures,
    usePanGesture,
    useTapGesture,
} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { getProgressRatio } from '@/domain/progress';
import { t } from '@/localisation';
import { formatClockTime } from '@/localisation/formatDuration';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

const RESTING_SIZES = { track: 5, thumb: 14 };
const SCRUBBING_SIZES = { track: 8, thumb: 22 };
const PREVIEW_WIDTH = 176;
const SCRUB_THRESHOLD = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const Target = styled.View`
    height: ${MIN_TOUCH_SIZE}px;
    justify-content: center;
`;

const Shape = styled.View<{ $color: ColorName }>`
    position: absolute;
    border-radius: ${RADIUS.full}px;
    pointer-events: none;
    background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Preview = styled.View`
    position: absolute;
    bottom: ${MIN_TOUCH_SIZE}px;
    width: ${PREVIEW_WIDTH}px;
    align-items: center;
    pointer-events: none;
`;

interface SeekBarProps {
    /** Read by screen readers. */
    label: string;
    positionMs: number;
    durationMs: number;
    bufferedMs?: number;
    /** The distance of a screen reader's increment or decrement. */
    stepMs?: number;
    thumbColor?: ColorName;
    isDisabled?: boolean;
    /** Called once, at the end of a drag or on a tap. */
    onSeek(positionMs: number): void;
    /** Called with the position under the finger, and with null when the drag ends. */
    onScrub?(positionMs: number | null): void;
    /** Drawn above the thumb during a drag. */
    renderPreview?(positionMs: number): ReactNode;
    style?: StyleProp<ViewStyle>;
}

function clamp(value: number, max: number): number {
    return Math.max(Math.min(value, max), 0);
}

export function SeekBar({
    label,
    positionMs,
    durationMs,
    bufferedMs = 0,
    stepMs = 10_000,
    thumbColor = 'accent',
    isDisabled = false,
    onSeek,
    onScrub,
    renderPreview,
    style,
}: SeekBarProps): ReactNode {
    const [width, setWidth] = useState(0);
    const [scrubPositionMs, setScrubPositionMs] = useState<number | null>(null);
    const isEnabled = !isDisabled && durationMs > 0;

    function getPositionAt(x: number): number {
        return width > 0 ? Math.round(clamp(x / width, 1) * durationMs) : positionMs;
    }

    function updateScrubPosition(value: number | null): void {
        setScrubPositionMs(value);
        onScrub?.(value);
    }

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        const offsetMs = nativeEvent.actionName === 'increment' ? stepMs : -stepMs;
        onSeek(clamp(positionMs + offsetMs, durationMs));
    }

    const pan = usePanGesture({
        runOnJS: true,
        enabled: isEnabled,
        testID: 'seek-drag',
        activeOffsetX: [-SCRUB_THRESHOLD, SCRUB_THRESHOLD],
        onActivate: event => updateScrubPosition(getPositionAt(event.x)),
        onUpdate: event => updateScrubPosition(getPositionAt(event.x)),
        onDeactivate: event => {
            if (!event.canceled) {
                onSeek(getPositionAt(event.x));
            }
            updateScrubPosition(null);
        },
    });
    const tap = useTapGesture({
        runOnJS: true,
        enabled: isEnabled,
        onActivate: event => onSeek(getPositionAt(event.x)),
    });
    const gesture = useCompetingGestures(pan, tap);

    const shownPositionMs = scrubPositionMs ?? positionMs;
    const playedWidth = width * getProgressRatio({ positionMs: shownPositionMs, durationMs });
    const bufferedWidth = width * getProgressRatio({ positionMs: bufferedMs, durationMs });
    const { track, thumb } = scrubPositionMs === null ? RESTING_SIZES : SCRUBBING_SIZES;

    return (
        <View style={style}>
            <GestureDetector gesture={gesture}>
                <Target
                    accessible
                    role="slider"
                    aria-label={label}
                    aria-disabled={!isEnabled}
                    aria-valuemin={0}
                    aria-valuemax={Math.round(durationMs / 1000)}
                    aria-valuenow={Math.round(shownPositionMs / 1000)}
                    aria-valuetext={t('common.seekPosition', {
                        position: formatClockTime(shownPositionMs),
                        duration: formatClockTime(durationMs),
                    })}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={isEnabled ? handleAccessibilityAction : undefined}
                    onLayout={event => setWidth(event.nativeEvent.layout.width)}
                >
                    <Shape $color="progressTrack" style={{ width: '100%', height: track }} />
                    <Shape $color="iconMuted" style={{ width: bufferedWidth, height: track }} />
                    <Shape $color="accent" style={{ width: playedWidth, height: track }} />
                    <Shape
                        $color={thumbColor}
                        style={{ left: playedWidth - thumb / 2, width: thumb, height: thumb }}
                    />
                </Target>
            </GestureDetector>
            {scrubPositionMs !== null && renderPreview && (
                <Preview
                    style={{ left: clamp(playedWidth - PREVIEW_WIDTH / 2, width - PREVIEW_WIDTH) }}
                >
                    {renderPreview(scrubPositionMs)}
                </Preview>
            )}
        </View>
    );
}
