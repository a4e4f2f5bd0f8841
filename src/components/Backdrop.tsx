import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ImagePath } from '@/domain/items';
import { COLORS } from '@/theme/colors';
import { Gradient } from './Gradient';
import { useScreenScrollY } from './ScreenContext';
import { ServerImage } from './ServerImage';
import { useIsScrolledPast } from './useIsScrolledPast';
import { useReduceMotion } from './useReduceMotion';

const ASPECT_RATIO = 16 / 9;
const STATUS_BAR_STOPS = [
    [0, 0.4],
    [0.3, 0],
] as const;

const styles = StyleSheet.create({
    frame: {
        ...StyleSheet.absoluteFill,
        overflow: 'hidden',
        transformOrigin: 'center bottom',
        backgroundColor: COLORS.dark.surfaceElevated,
    },
    withoutArtwork: { backgroundColor: COLORS.dark.accentSubtle },
});

/** Keeps the status bar white while the artwork is under it, in the light theme too. */
function ArtworkStatusBar({ coveredOffset }: { coveredOffset: number }): ReactNode {
    const isFocused = useIsFocused();
    const isCovered = useIsScrolledPast(coveredOffset);

    return isFocused && !isCovered && <StatusBar barStyle="light-content" />;
}

interface BackdropProps {
    path: ImagePath | null;
    height: number;
    /** The scroll offset at which the navigation bar covers the artwork. */
    coveredOffset: number;
}

/** Fills its parent with artwork that scrolls at half speed and stretches on overscroll. */
export function Backdrop({ path, height, coveredOffset }: BackdropProps): ReactNode {
    const { width } = useWindowDimensions();
    const scrollY = useScreenScrollY();
    const parallaxRatio = useReduceMotion() ? 0 : 0.5;
    const stretch = useAnimatedStyle(() => ({
        transform: [{ scale: 1 + Math.max(-scrollY.get(), 0) / height }],
    }));
    const parallax = useAnimatedStyle(() => ({
        transform: [{ translateY: Math.min(Math.max(scrollY.get(), 0), height) * parallaxRatio }],
    }));

    return (
        <Animated.View style={[styles.frame, path === null && styles.withoutArtwork, stretch]}>
            <ArtworkStatusBar coveredOffset={coveredOffset} />
            <Animated.View style={[StyleSheet.absoluteFill, parallax]}>
                {path !== null && (
                    <ServerImage path={path} width={Math.max(width, height * ASPECT_RATIO)} />
                )}
            </Animated.View>
            <Gradient color={COLORS.dark.background} stops={STATUS_BAR_STOPS} />
        </Animated.View>
    );
}
