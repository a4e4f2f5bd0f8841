import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING, TAB_BAR_HEIGHT } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastRequest } from './ToastContext';
import { useAnnouncement } from './useAnnouncement';

const styles = StyleSheet.create({
    anchor: {
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
});

const Card = styled.View`
    width: 100%;
    max-width: ${MAX_CONTENT_WIDTH}px;
    min-height: 52px;
    padding: ${SPACING.xs}px ${SPACING.xxs}px ${SPACING.xs}px ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
    border-radius: 14px;
    border-width: ${StyleSheet.hairlineWidth}px;
    border-color: ${({ theme }) => theme.colors.border};
    background-color: ${({ theme }) => theme.colors.surfaceElevated};
`;

const Message = styled(Text)`
    flex: 1;
`;

export function Toast({
    message,
    tone = 'success',
    action,
    bottomInset,
    onDismiss,
}: ToastRequest & { onDismiss(): void }): ReactNode {
    const { shadows } = useTheme();
    // Screens outside the tabs have controls of their own where the tab bar would be.
    const bottom = Math.max(bottomInset, useSafeAreaInsets().bottom + TAB_BAR_HEIGHT) + SPACING.xs;
    useAnnouncement(message);

    function handleActionPress(): void {
        onDismiss();
        action?.onPress();
    }

    return (
        <Animated.View
            entering={FadeInDown.duration(DURATION_MS.fade)}
            style={[styles.anchor, { bottom }]}
        >
            <Card style={{ boxShadow: shadows.floating }}>
                <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
                <Message role="alert" aria-live="polite" variant="rowTitle">
                    {message}
                </Message>
                {action && (
                    <Button
                        variant="text"
                        size="small"
                        label={action.label}
                        onPress={handleActionPress}
                    />
                )}
            </Card>
        </Animated.View>
    );
}
