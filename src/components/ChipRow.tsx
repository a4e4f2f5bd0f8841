import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0 },
    // The vertical padding holds the chips' hitSlop, which a scroll view would clip.
    content: {
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: SPACING.xxs,
    },
});

interface ChipRowProps {
    children: ReactNode;
    ref?: Ref<ScrollView>;
    style?: StyleProp<ViewStyle>;
}

export function ChipRow({ children, ref, style }: ChipRowProps): ReactNode {
    return (
        <ScrollView
            ref={ref}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.row, style]}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}
