import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { layers } from '../layers';

const SIDE_INSET = 47;
const MIN_WIDTH_FOR_SIDE_INSET = 700;

/** The area that is clear of the notch and the home bar, and equally inset on both sides. */
export function SafeFrame({ children }: { children: ReactNode }): ReactNode {
    const { top, bottom, left, right } = useSafeAreaInsets();
    const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_SIDE_INSET;
    const padding = {
        paddingTop: Math.max(top, SPACING.md),
        paddingBottom: Math.max(bottom, SPACING.md),
        paddingHorizontal: Math.max(left, right, isWide ? SIDE_INSET : SCREEN_MARGIN),
    };

    return <View style={[layers.fill, padding]}>{children}</View>;
}
