import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { Spinner } from '@/components/Spinner';
import { useReduceMotion } from '@/components/useReduceMotion';
import { useMusicState } from './useMusicState';

const SIZE = 16;
/** Unequal periods keep the bars from moving in step. */
const BARS = [
    { restingLevel: 0.55, peakLevel: 1, periodMs: 420 },
    { restingLevel: 1, peakLevel: 0.35, periodMs: 540 },
    { restingLevel: 0.4, peakLevel: 0.9, periodMs: 360 },
    { restingLevel: 0.75, peakLevel: 0.3, periodMs: 480 },
];

const styles = StyleSheet.create({
    bar: { width: 2.5, height: SIZE - 2, borderRadius: 1, transformOrigin: 'bottom' },
});

const Row = styled.View`
    width: ${SIZE}px;
    height: ${SIZE}px;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
`;

function Bar({
    restingLevel,
    peakLevel,
    periodMs,
    isMoving,
}: (typeof BARS)[number] & { isMoving: boolean }): ReactNode {
    const { colors } = useTheme();
    const level = useSharedValue(restingLevel);
    const scale = useAnimatedStyle(() => ({ transform: [{ scaleY: level.get() }] }));

    useEffect(() => {
        level.set(restingLevel);
        if (isMoving) {
            level.set(withRepeat(withTiming(peakLevel, { duration: periodMs }), -1, true));
        }
        return () => cancelAnimation(level);
    }, [level, isMoving, restingLevel, peakLevel, periodMs]);

    return <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, scale]} />;
}

/** Marks the current track: moving bars while it plays, and a spinner while it buffers. */
export function LevelIndicator(): ReactNode {
    const status = useMusicState(state => state.status);
    const isMotionReduced = useReduceMotion();

    return (
        <Row aria-hidden>
            {status === 'buffering' ? (
                <Spinner size={SIZE} color="accent" />
            ) : (
                BARS.map(bar => (
                    <Bar
                        key={bar.periodMs}
                        {...bar}
                        isMoving={status === 'playing' && !isMotionReduced}
                    />
                ))
            )}
        </Row>
    );
}
