import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { RADIUS, ROW_INSET, SPACING } from '@/theme/layout';

export const REMOVE_ACTION_WIDTH = 104;

const styles = StyleSheet.create({
    action: { width: REMOVE_ACTION_WIDTH },
});

const Tile = styled.View`
    flex: 1;
    margin: ${SPACING.xxs}px ${ROW_INSET}px ${SPACING.xxs}px 0;
    align-items: center;
    justify-content: center;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.dangerSubtle};
`;

/** It slides in beside the swiped row, because a transparent row would not hide it. */
export function RemoveAction({ translationX }: { translationX: SharedValue<number> }): ReactNode {
    const position = useAnimatedStyle(() => ({
        transform: [{ translateX: translationX.get() + REMOVE_ACTION_WIDTH }],
    }));

    return (
        <Animated.View aria-hidden style={[styles.action, position]}>
            <Tile>
                <Icon icon={Trash} color="danger" />
            </Tile>
        </Animated.View>
    );
}
