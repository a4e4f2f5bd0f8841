import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

export const CAROUSEL_GAP = SPACING.sm;

const styles = StyleSheet.create({
    list: { flexGrow: 0 },
    content: { paddingHorizontal: SCREEN_MARGIN, gap: CAROUSEL_GAP },
});

interface CarouselProps<Item> {
    items: readonly Item[];
    renderItem(item: Item): ReactElement;
    getKey(item: Item, index: number): string;
    /** The width of each item, if scrolling should stop at an item's edge. */
    snapWidth?: number;
    style?: StyleProp<ViewStyle>;
}

/** A short horizontal list that starts at the screen margin and scrolls to the screen's edges. */
export function Carousel<Item>({
    items,
    renderItem,
    getKey,
    snapWidth,
    style,
}: CarouselProps<Item>): ReactNode {
    return (
        <FlatList
            horizontal
            data={items}
            renderItem={({ item }) => renderItem(item)}
            keyExtractor={getKey}
            windowSize={5}
            snapToInterval={snapWidth && snapWidth + CAROUSEL_GAP}
            decelerationRate={snapWidth ? 'fast' : 'normal'}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.list, style]}
            contentContainerStyle={styles.content}
        />
    );
}
