import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    interpolate,
    useAnimatedStyle,
    useDerivedValue,
    type DerivedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SPACING } from '@/theme/layout';
import { BlurredSurface } from './BlurredSurface';
import { useScreenScrollY } from './ScreenContext';

export const BAR_HEIGHT = 52;
export const COLLAPSE_DISTANCE = 44;

const styles = StyleSheet.create({
    bar: { pointerEvents: 'box-none' },
});

const Hairline = styled.View`
    margin-top: auto;
    height: ${StyleSheet.hairlineWidth}px;
    background-color: ${({ theme }) => theme.colors.border};
`;

export function useBarTopPadding(): number {
    return Math.max(useSafeAreaInsets().top, SPACING.xs);
}

/** Goes from 0 to 1 as the screen scrolls the collapse distance past `startOffset`. */
export function useCollapseRatio(startOffset: number): DerivedValue<number> {
    const scrollY = useScreenScrollY();
    return useDerivedValue(() =>
        interpolate(scrollY.get() - startOffset, [0, COLLAPSE_DISTANCE], [0, 1], 'clamp'),
    );
}

interface HeaderBarProps {
    collapseRatio: DerivedValue<number>;
    children: ReactNode;
}

/** The base of both headers: it clears the status bar and turns to a blur as it collapses. */
export function HeaderBar({ collapseRatio, children }: HeaderBarProps): ReactNode {
    const paddingTop = useBarTopPadding();
    const opacity = useAnimatedStyle(() => ({ opacity: collapseRatio.get() }));

    return (
        <View style={[styles.bar, { paddingTop }]}>
            <Animated.View style={[StyleSheet.absoluteFill, opacity]}>
                <BlurredSurface />
                <Hairline />
            </Animated.View>
            {children}
        </View>
    );
}
