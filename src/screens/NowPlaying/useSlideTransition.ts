import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withSpring,
    withTiming,
    type AnimatedStyle,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReduceMotion } from '@/components/useReduceMotion';
import { RADIUS } from '@/theme/layout';
import { DURATION_MS, SPRING } from '@/theme/motion';

// Clamped, since an overshoot would lift the screen off the bottom edge.
export const SLIDE_SPRING = { ...SPRING, overshootClamping: true };
const CROSS_FADE = { duration: DURATION_MS.reducedMotion, reduceMotion: ReduceMotion.Never };

export interface SlideControls {
    offsetY: SharedValue<number>;
    /** Slides the screen out and then removes its route. */
    dismiss(): void;
}

/** Slides Now Playing in and out; with Reduce Motion it fades instead. */
export function useSlideTransition(): { controls: SlideControls; style: AnimatedStyle<ViewStyle> } {
    const navigation = useNavigation();
    const { height } = useWindowDimensions();
    const isMotionReduced = useReduceMotion();
    const offsetY = useSharedValue(isMotionReduced ? 0 : height);
    const opacity = useSharedValue(isMotionReduced ? 0 : 1);

    useEffect(() => {
        offsetY.set(withSpring(0, SLIDE_SPRING));
        opacity.set(withTiming(1, CROSS_FADE));
    }, [offsetY, opacity]);

    const dismiss = useCallback(() => {
        function removeRoute(): void {
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        }
        function handleAnimationEnd(isFinished?: boolean): void {
            'worklet';
            if (isFinished) {
                scheduleOnRN(removeRoute);
            }
        }
        if (isMotionReduced) {
            opacity.set(withTiming(0, CROSS_FADE, handleAnimationEnd));
        } else {
            offsetY.set(withSpring(height, SLIDE_SPRING, handleAnimationEnd));
        }
    }, [height, isMotionReduced, navigation, offsetY, opacity]);

    const style = useAnimatedStyle<ViewStyle>(() => {
        const cornerRadius = Math.min(offsetY.get(), RADIUS.sheet);
        return {
            opacity: opacity.get(),
            borderTopLeftRadius: cornerRadius,
            borderTopRightRadius: cornerRadius,
            transform: [{ translateY: offsetY.get() }],
        };
    });

    return { controls: useMemo(() => ({ offsetY, dismiss }), [offsetY, dismiss]), style };
}
