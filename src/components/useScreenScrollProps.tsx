import { useEffect } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { SPACING } from '@/theme/layout';
import { useScreenInsets, useScreenScrollY } from './ScreenContext';

export interface ScreenScrollOptions {
    /** Starts the content at the screen's top edge, for a `DetailHeader`. */
    isUnderHeader?: boolean;
    isRefreshing?: boolean;
    onRefresh?(): void;
}

interface ScreenScrollProps extends Pick<
    ScrollViewProps,
    | 'onScroll'
    | 'scrollEventThrottle'
    | 'scrollIndicatorInsets'
    | 'automaticallyAdjustsScrollIndicatorInsets'
    | 'keyboardShouldPersistTaps'
    | 'refreshControl'
> {
    contentPadding: ViewStyle;
}

/** What a scroll view or list needs to drive its `Screen`'s header and to clear the bars. */
export function useScreenScrollProps({
    isUnderHeader = false,
    isRefreshing = false,
    onRefresh,
}: ScreenScrollOptions): ScreenScrollProps {
    const { colors } = useTheme();
    const insets = useScreenInsets();
    const scrollY = useScreenScrollY();
    const onScroll = useAnimatedScrollHandler(event => {
        scrollY.set(event.contentOffset.y);
    });

    // The content that replaces this scroll view starts at the top.
    useEffect(() => () => scrollY.set(0), [scrollY]);

    return {
        onScroll,
        scrollEventThrottle: 16,
        scrollIndicatorInsets: insets,
        automaticallyAdjustsScrollIndicatorInsets: false,
        keyboardShouldPersistTaps: 'handled',
        refreshControl: onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                progressViewOffset={insets.top}
                tintColor={colors.textSecondary}
                colors={[colors.accent]}
                progressBackgroundColor={colors.surfaceElevated}
            />
        ),
        contentPadding: {
            paddingTop: isUnderHeader ? 0 : insets.top,
            paddingBottom: insets.bottom + SPACING.lg,
        },
    };
}
