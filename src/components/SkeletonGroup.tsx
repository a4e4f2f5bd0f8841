import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
    cancelAnimation,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { t } from '@/localisation';
import { DURATION_MS } from '@/theme/motion';
import { useReduceMotion } from './useReduceMotion';

/** A response that arrives within this time shows no skeleton. */
const REVEAL_DELAY_MS = 150;
const PULSE_PERIOD_MS = 1200;
const PULSE_OPACITY = 0.55;

interface SkeletonGroupProps {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** Reveals and pulses the skeletons inside it, and is one "Loading" element to a screen reader. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactNode {
    const isMotionReduced = useReduceMotion();
    const reveal = useSharedValue(0);
    const pulse = useSharedValue(1);
    const opacity = useAnimatedStyle(() => ({ opacity: reveal.get() * pulse.get() }));

    useEffect(() => {
        const fadeIn = withTiming(1, { duration: DURATION_MS.reducedMotion });
        reveal.set(withDelay(REVEAL_DELAY_MS, fadeIn, ReduceMotion.Never));
        if (!isMotionReduced) {
            pulse.set(
                withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_PERIOD_MS / 2 }), -1, true),
            );
        }
        return () => cancelAnimation(pulse);
    }, [isMotionReduced, pulse, reveal]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={[style, opacity]}
        >
            {children}
        </Animated.View>
    );
}
