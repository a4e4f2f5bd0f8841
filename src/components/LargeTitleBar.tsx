import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { BAR_HEIGHT, HeaderBar, useCollapseRatio } from './HeaderBar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useReduceMotion } from './useReduceMotion';

const COLLAPSED_SCALE = 0.62;

const styles = StyleSheet.create({
    title: { maxWidth: '100%', flexShrink: 1, transformOrigin: 'left center' },
});

const Row = styled.View`
    min-height: ${BAR_HEIGHT}px;
    padding: 0 ${SCREEN_MARGIN}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const TitleButton = styled(Touchable)`
    min-height: ${MIN_TOUCH_SIZE}px;
    flex-direction: row;
    align-items: center;
    gap: 6px;
`;

const Title = styled(Text)`
    flex-shrink: 1;
`;

const Actions = styled.View`
    max-width: 64%;
    min-height: ${MIN_TOUCH_SIZE}px;
    margin-left: auto;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const Pinned = styled.View`
    padding-bottom: ${SPACING.xs}px;
    gap: ${SPACING.xs}px;
`;

interface LargeTitleBarProps {
    title: string;
    actions?: ReactNode;
    /** Makes the title a button with a chevron. */
    onTitlePress?(): void;
    /** Leaves only the children, as while searching. */
    isTitleHidden?: boolean;
    /** Controls that stay under the title. They supply their own side margins. */
    children?: ReactNode;
}

/** The header of a tab's root screen. */
export function LargeTitleBar({
    title,
    actions,
    onTitlePress,
    isTitleHidden = false,
    children,
}: LargeTitleBarProps): ReactNode {
    const collapseRatio = useCollapseRatio(0);
    const collapsedScale = useReduceMotion() ? 1 : COLLAPSED_SCALE;
    const scale = useAnimatedStyle(() => ({
        transform: [{ scale: interpolate(collapseRatio.get(), [0, 1], [1, collapsedScale]) }],
    }));
    const heading = (
        <Title role="heading" variant="largeTitle" numberOfLines={1}>
            {title}
        </Title>
    );

    return (
        <HeaderBar collapseRatio={collapseRatio}>
            {!isTitleHidden && (
                <Row>
                    <Animated.View style={[styles.title, scale]}>
                        {onTitlePress ? (
                            <TitleButton aria-label={title} onPress={() => onTitlePress()}>
                                {heading}
                                <Icon
                                    icon={ChevronDown}
                                    size={22}
                                    color="accent"
                                    strokeWidth={2.5}
                                />
                            </TitleButton>
                        ) : (
                            heading
                        )}
                    </Animated.View>
                    <Actions>{actions}</Actions>
                </Row>
            )}
            {children ? <Pinned>{children}</Pinned> : null}
        </HeaderBar>
    );
}
