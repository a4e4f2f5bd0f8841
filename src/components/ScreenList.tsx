import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useScreenScrollProps, type ScreenScrollOptions } from './useScreenScrollProps';

// createAnimatedComponent drops the item type parameter, which the assertion restores.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as typeof FlashList;

interface ScreenListProps<Item>
    extends
        ScreenScrollOptions,
        Omit<FlashListProps<Item>, 'onScroll' | 'onRefresh' | 'refreshing'> {
    ref?: Ref<FlashListRef<Item>>;
}

export function ScreenList<Item>({
    isUnderHeader,
    isRefreshing,
    onRefresh,
    contentContainerStyle,
    ...props
}: ScreenListProps<Item>): ReactNode {
    const { contentPadding, ...scrollProps } = useScreenScrollProps({
        isUnderHeader,
        isRefreshing,
        onRefresh,
    });

    return (
        <AnimatedFlashList
            {...scrollProps}
            {...props}
            contentContainerStyle={StyleSheet.flatten([contentPadding, contentContainerStyle])}
        />
    );
}
