import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '@/theme/colors';
import { RADIUS, ROW_INSET, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const Container = styled.View<{ $isHighlighted: boolean }>`
    margin: 0 ${ROW_INSET}px;
    flex-direction: row;
    align-items: center;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.colors.accentSubtle : 'transparent')};
`;

const Target = styled(Touchable)<{ $minHeight: number; $hasAction: boolean }>`
    flex: 1;
    min-height: ${({ $minHeight }) => $minHeight}px;
    padding: 6px ${SCREEN_MARGIN - ROW_INSET}px;
    padding-right: ${({ $hasAction }) => ($hasAction ? SPACING.xxs : SCREEN_MARGIN - ROW_INSET)}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Lines = styled.View`
    flex: 1;
`;

const Action = styled.View`
    padding-right: ${SPACING.xxs}px;
    flex-direction: row;
    align-items: center;
`;

interface ListRowProps extends Omit<TouchableProps, 'disabled' | 'onPress'> {
    title: string;
    subtitle?: string | null;
    leading?: ReactNode;
    /** Part of the row's press target, such as a badge or a chevron. */
    trailing?: ReactNode;
    /** A control beside the press target: screen readers skip one that is nested in another. */
    action?: ReactNode;
    titleColor?: ColorName;
    minHeight?: number;
    /** Keeps one line each for the title and subtitle at large text sizes, for a fixed row height. */
    isSingleLine?: boolean;
    isActive?: boolean;
    isDisabled?: boolean;
    onPress?(): void;
}

/** A full-width row with an inset highlight. Its children go under the subtitle. */
export function ListRow({
    title,
    subtitle,
    leading,
    trailing,
    action,
    titleColor,
    minHeight = subtitle ? 60 : 48,
    isSingleLine = false,
    isActive = false,
    isDisabled = false,
    onPress,
    children,
    style,
    ...props
}: ListRowProps): ReactNode {
    const [isPressed, setIsPressed] = useState(false);
    const lineCount = useIsLargeText() && !isSingleLine ? 2 : 1;
    const enabledColor = titleColor ?? (isActive ? 'accent' : 'textPrimary');

    return (
        <Container $isHighlighted={isActive || (isPressed && onPress !== undefined)} style={style}>
            <Target
                $minHeight={minHeight}
                $hasAction={Boolean(action)}
                feedback="none"
                role={onPress ? 'button' : 'none'}
                disabled={isDisabled}
                onPress={onPress && (() => onPress())}
                onPressIn={() => setIsPressed(true)}
                onPressOut={() => setIsPressed(false)}
                {...props}
            >
                {leading}
                <Lines>
                    <Text
                        variant="rowTitle"
                        color={isDisabled ? 'textSecondary' : enabledColor}
                        numberOfLines={lineCount}
                    >
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="footnote" color="textSecondary" numberOfLines={lineCount}>
                            {subtitle}
                        </Text>
                    ) : null}
                    {children}
                </Lines>
                {trailing}
            </Target>
            {action ? <Action>{action}</Action> : null}
        </Container>
    );
}
