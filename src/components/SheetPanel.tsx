import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/layout';
import { DURATION_MS, SPRING } from '@/theme/motion';
import { useReduceMotion } from './useReduceMotion';

const SIDE_PANEL_WIDTH = 540;
/** A window lower than this is a phone in landscape; a tablet keeps the bottom sheet. */
const MAX_SIDE_PANEL_WINDOW_HEIGHT = 500;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
// Clamped, since an overshoot would lift the panel off the screen's edge.
const PANEL_SPRING = { ...SPRING, overshootClamping: true };
const EXIT = { duration: DURATION_MS.fade, easing: Easing.in(Easing.quad) };

const styles = StyleSheet.create({
    bottom: {
        marginTop: 'auto',
        alignSelf: 'center',
        flexShrink: 1,
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    side: {
        flex: 1,
        alignSelf: 'flex-end',
        width: SIDE_PANEL_WIDTH,
        maxWidth: '90%',
        paddingTop: SPACING.sm,
        marginTop: SPACING.md,
        paddingBottom: SPACING.xs,
        borderRadius: RADIUS.sheet,
    },
});

const Handle = styled.View`
    width: 36px;
    height: 5px;
    margin: ${SPACING.xs}px 0;
    align-self: center;
    border-radius: ${RADIUS.full}px;
    background-color: ${({ theme }) => theme.colors.iconMuted};
`;

interface SheetPanelProps {
    isVisible: boolean;
    label: string;
    /** Dragging it closes the panel; the content below it scrolls instead. */
    header: ReactNode;
    children: ReactNode;
    onClose(): void;
}

/** The moving surface of a `Sheet`: at the bottom, or on the trailing side in landscape. */
export function SheetPanel({
    isVisible,
    label,
    header,
    children,
    onClose,
}: SheetPanelProps): ReactNode {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const isSidePanel = width > height && height < MAX_SIDE_PANEL_WINDOW_HEIGHT;
    const sideMargin = Math.max(insets.right, SPACING.md);
    const bottomInset = Math.max(insets.bottom, SPACING.md);
    const isMotionReduced = useReduceMotion();
    const travelDistance = useSharedValue(isSidePanel ? width : height);
    const hiddenRatio = useSharedValue(1);
    const dragDistance = useSharedValue(0);

    useEffect(() => {
        hiddenRatio.set(isVisible ? withSpring(0, PANEL_SPRING) : withTiming(1, EXIT));
    }, [hiddenRatio, isVisible]);

    const drag = usePanGesture({
        onUpdate: event => {
            dragDistance.set(Math.max(isSidePanel ? event.translationX : event.translationY, 0));
        },
        onDeactivate: event => {
            const velocity = isSidePanel ? event.velocityX : event.velocityY;
            if (dragDistance.get() > DISMISS_DISTANCE || velocity > DISMISS_VELOCITY) {
                scheduleOnRN(onClose);
            }
            dragDistance.set(withTiming(0, EXIT));
        },
    });

    const position = useAnimatedStyle(() => {
        const slideDistance = isMotionReduced ? 0 : hiddenRatio.get() * travelDistance.get();
        const offset = slideDistance + dragDistance.get();
        return {
            transform: [
                { translateX: isSidePanel ? offset : 0 },
                { translateY: isSidePanel ? 0 : offset },
            ],
        };
    });

    return (
        <>
            {!isSidePanel && (
                <View style={{ height: insets.top + SPACING.xl, pointerEvents: 'none' }} />
            )}
            <Animated.View
                role="dialog"
                aria-modal
                aria-label={label}
                onLayout={({ nativeEvent: { layout } }) =>
                    travelDistance.set(isSidePanel ? layout.width + sideMargin : layout.height)
                }
                style={[
                    isSidePanel
                        ? [styles.side, { marginRight: sideMargin, marginBottom: bottomInset }]
                        : [styles.bottom, { paddingBottom: bottomInset }],
                    { backgroundColor: colors.surfaceElevated },
                    position,
                ]}
            >
                <GestureDetector gesture={drag}>
                    <View collapsable={false}>
                        {!isSidePanel && <Handle />}
                        {header}
                    </View>
                </GestureDetector>
                {children}
            </Animated.View>
        </>
    );
}
