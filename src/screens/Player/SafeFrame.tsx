import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { useIsCompact } from './useIsCompact';
import { layers } from './layers';

const SIDE_INSET = 47;

/** The area that is clear of the notch and the home bar, and equally inset on both sides. */
export function SafeFrame({ children }: { children: ReactNode }): ReactNode {
    const { top, bottom, left, right } = useSafeAreaInsets();
    const isCompact = useIsCompact();
    const padding = {
        paddingTop: Math.max(top, SPACING.md),
        paddingBottom: Math.max(bottom, SPACING.md),
        paddingHorizontal: Math.max(left, right, isCompact ? SCREEN_MARGIN : SIDE_INSET),
    };

    return <View style={[layers.fill, padding]}>{children}</View>;
}
