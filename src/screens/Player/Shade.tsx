import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { Gradient } from '@/components/Gradient';
import { FADE, layers } from './layers';

const STOPS = [
    [0, 0.7],
    [0.3, 0.2],
    [0.55, 0.2],
    [0.8, 0.6],
    [1, 0.85],
] as const;

/** Darkens the picture behind the controls. */
export function Shade(): ReactNode {
    const { colors } = useTheme();

    return (
        <Animated.View {...FADE} style={layers.passive}>
            <Gradient color={colors.artworkShade} stops={STOPS} />
        </Animated.View>
    );
}
