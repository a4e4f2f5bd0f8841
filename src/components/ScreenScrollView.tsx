import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/layout';
import { useScreenScrollProps, type ScreenScrollOptions } from './useScreenScrollProps';

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    bounded: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: SCREEN_MARGIN,
    },
});

interface ScreenScrollViewProps extends ScreenScrollOptions, Omit<ScrollViewProps, 'onScroll'> {
    /** Adds the screen margins and centers the content on a tablet. */
    isBounded?: boolean;
    ref?: Ref<ScrollView>;
}

export function ScreenScrollView({
    isUnderHeader,
    isRefreshing,
    onRefresh,
    isBounded = false,
    contentContainerStyle,
    ...props
}: ScreenScrollViewProps): ReactNode {
    const { contentPadding, ...scrollProps } = useScreenScrollProps({
        isUnderHeader,
        isRefreshing,
        onRefresh,
    });

    return (
        <Animated.ScrollView
            {...scrollProps}
            {...props}
            contentContainerStyle={[
                styles.content,
                isBounded && styles.bounded,
                contentPadding,
                contentContainerStyle,
            ]}
        />
    );
}
