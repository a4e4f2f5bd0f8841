import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { usePlatform } from '@/platform/PlatformContext';
import type { ColorName } from '@/theme/colors';

const BLUR_AMOUNT = 24;

/** Fills its parent with a translucent color over a blur of what lies behind. */
export function BlurredSurface({ color = 'barBackground' }: { color?: ColorName }): ReactNode {
    const { BlurView } = usePlatform();
    const { colors, scheme } = useTheme();

    return (
        <>
            <BlurView blurType={scheme} blurAmount={BLUR_AMOUNT} style={StyleSheet.absoluteFill} />
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[color] }]} />
        </>
    );
}
