import { useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { BottomInsetContext } from './BottomInsetContext';
import { BAR_HEIGHT, useBarTopPadding } from './HeaderBar';
import { ScreenContext } from './ScreenContext';

const Container = styled.View`
    flex: 1;
    overflow: hidden;
    background-color: ${({ theme }) => theme.colors.background};
`;

// It comes before the content, so that screen readers start with it.
const Header = styled.View`
    position: absolute;
    top: 0;
    left: 0;
    right: 0;
    z-index: 1;
    pointer-events: box-none;
`;

const Footer = styled.View`
    width: 100%;
    max-width: ${MAX_CONTENT_WIDTH}px;
    align-self: center;
    padding: ${SPACING.sm}px ${SCREEN_MARGIN}px;
    gap: ${SPACING.xs}px;
`;

interface ScreenProps {
    /** A `LargeTitleBar` or a `NavigationBar`, which floats over the content. */
    header: ReactNode;
    /** Behind the header and the content, and scrolls away with the content. */
    background?: ReactNode;
    /** Stays below the content and above the tab bar. */
    footer?: ReactNode;
    /** A `ScreenScrollView`, a `ScreenList` or a `ScreenBody`. */
    children: ReactNode;
}

/** The root of a screen. It shares the scroll offset and the insets between header and content. */
export function Screen({ header, background, footer, children }: ScreenProps): ReactNode {
    const safeArea = useSafeAreaInsets();
    const bottomInset = Math.max(useContext(BottomInsetContext), safeArea.bottom);
    const estimatedHeaderHeight = useBarTopPadding() + BAR_HEIGHT;
    const [headerHeight, setHeaderHeight] = useState<number | null>(null);
    const scrollY = useSharedValue(0);
    const backgroundPosition = useAnimatedStyle(() => ({
        transform: [{ translateY: -Math.max(scrollY.get(), 0) }],
    }));

    const top = headerHeight ?? estimatedHeaderHeight;
    const bottom = footer ? 0 : bottomInset;
    const state = useMemo(() => ({ scrollY, insets: { top, bottom } }), [scrollY, top, bottom]);

    return (
        <ScreenContext value={state}>
            <Container>
                {background ? (
                    <Animated.View style={[StyleSheet.absoluteFill, backgroundPosition]}>
                        {background}
                    </Animated.View>
                ) : null}
                <Header
                    onLayout={({ nativeEvent: { layout } }) =>
                        layout.height > 0 && setHeaderHeight(layout.height)
                    }
                >
                    {header}
                </Header>
                {children}
                {footer ? <Footer style={{ marginBottom: bottomInset }}>{footer}</Footer> : null}
            </Container>
        </ScreenContext>
    );
}
