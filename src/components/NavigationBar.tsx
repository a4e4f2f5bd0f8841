import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { t } from '@/localisation';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { LARGE_FONT_SCALE } from '@/theme/typography';
import { BAR_HEIGHT, HeaderBar, useCollapseRatio } from './HeaderBar';
import { IconButton, type IconButtonVariant } from './IconButton';
import { Text } from './Text';

const styles = StyleSheet.create({
    title: { flexShrink: 1 },
});

const Row = styled.View`
    min-height: ${BAR_HEIGHT}px;
    padding: 0 ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

// Both sides start from the width of two buttons, which centers the title.
const Side = styled.View<{ $justify: 'flex-start' | 'flex-end' }>`
    flex-grow: 1;
    min-width: 80px;
    min-height: ${MIN_TOUCH_SIZE}px;
    flex-direction: row;
    align-items: center;
    justify-content: ${({ $justify }) => $justify};
    gap: ${SPACING.xs}px;
`;

interface NavigationBarProps {
    title?: string;
    onBack?(): void;
    backIcon?: LucideIcon;
    backLabel?: string;
    buttonVariant?: IconButtonVariant;
    actions?: ReactNode;
    /** The scroll offset at which the title and the blur appear, when the content has the title. */
    revealOffset?: number;
    /** Controls that stay under the title. */
    children?: ReactNode;
}

/** The header of a pushed or modal screen. */
export function NavigationBar({
    title,
    onBack,
    backIcon = ChevronLeft,
    backLabel = t('common.back'),
    buttonVariant,
    actions,
    revealOffset,
    children,
}: NavigationBarProps): ReactNode {
    const collapseRatio = useCollapseRatio(revealOffset ?? 0);
    const isTitleRepeated = revealOffset !== undefined;
    const titleOpacity = useAnimatedStyle(() => ({
        opacity: isTitleRepeated ? collapseRatio.get() : 1,
    }));

    return (
        <HeaderBar collapseRatio={collapseRatio}>
            <Row>
                <Side $justify="flex-start">
                    {onBack && (
                        <IconButton
                            icon={backIcon}
                            label={backLabel}
                            variant={buttonVariant}
                            onPress={onBack}
                        />
                    )}
                </Side>
                {title ? (
                    <Animated.View
                        aria-hidden={isTitleRepeated}
                        style={[styles.title, titleOpacity]}
                    >
                        <Text
                            role="heading"
                            variant="headline"
                            numberOfLines={1}
                            maxFontSizeMultiplier={LARGE_FONT_SCALE}
                        >
                            {title}
                        </Text>
                    </Animated.View>
                ) : null}
                <Side $justify="flex-end">{actions}</Side>
            </Row>
            {children}
        </HeaderBar>
    );
}
