import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { MAX_CONTENT_WIDTH } from '@/theme/layout';
import { useScreenScrollProps, type ScreenScrollOptions } from './useScreenScrollProps';

// createAnimatedComponent drops the item type parameter, which the assertion restores.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as typeof FlashList;

interface ScreenListProps<Item>
    extends
        ScreenScrollOptions,
        Omit<FlashListProps<Item>, 'onScroll' | 'onRefresh' | 'refreshing'> {
    /** Centers the rows on a tablet. */
    isBounded?: boolean;
    ref?: Ref<FlashListRef<Item>>;
}

export function ScreenList<Item>({
    isUnderHeader,
    isRefreshing,
    onRefresh,
    isBounded = false,
    contentContainerStyle,
    ...props
}: ScreenListProps<Item>): ReactNode {
    const { contentPadding, ...scrollProps } = useScreenScrollProps({
        isUnderHeader,
        isRefreshing,
        onRefresh,
    });
    const sideMargin = Math.max((useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2, 0);

    return (
        <AnimatedFlashList
            {...scrollProps}
            {...props}
            contentContainerStyle={StyleSheet.flatten([
                contentPadding,
                isBounded && { paddingHorizontal: sideMargin },
                contentContainerStyle,
            ])}
        />
    );
}
