import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const Container = styled.View`
    flex-direction: row;
    align-items: center;
`;

const Target = styled(Touchable)`
    flex: 1;
    min-height: 52px;
    padding: 9px 14px 9px ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Leading = styled.View`
    min-width: 20px;
    align-items: center;
`;

const Lines = styled.View`
    flex: 1;
`;

const Action = styled.View`
    padding-right: ${SPACING.xs}px;
    flex-direction: row;
    align-items: center;
`;

interface SettingsRowProps extends Pick<
    TouchableProps,
    'role' | 'aria-label' | 'aria-checked' | 'aria-selected'
> {
    title: string;
    subtitle?: string | null;
    icon?: LucideIcon;
    /** Replaces the icon. */
    leading?: ReactNode;
    value?: string | null;
    /** Part of the row's press target. */
    trailing?: ReactNode;
    /** A control beside the press target. */
    action?: ReactNode;
    titleColor?: ColorName;
    subtitleColor?: ColorName;
    hasChevron?: boolean;
    onPress?(): void;
}

export function SettingsRow({
    title,
    subtitle,
    icon,
    leading = icon && <Icon icon={icon} color="accent" />,
    value,
    trailing,
    action,
    titleColor,
    subtitleColor = 'textSecondary',
    onPress,
    hasChevron = Boolean(onPress) && !action && !trailing,
    ...accessibilityProps
}: SettingsRowProps): ReactNode {
    const isStacked = useIsLargeText();
    const valueText = value ? <Text color="textSecondary">{value}</Text> : null;

    return (
        <Container>
            <Target
                role={onPress ? 'button' : 'none'}
                feedback={onPress ? 'highlight' : 'none'}
                onPress={onPress && (() => onPress())}
                {...accessibilityProps}
            >
                {leading ? <Leading>{leading}</Leading> : null}
                <Lines>
                    <Text variant="rowTitle" color={titleColor}>
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="footnote" color={subtitleColor}>
                            {subtitle}
                        </Text>
                    ) : null}
                    {isStacked && valueText}
                </Lines>
                {!isStacked && valueText}
                {trailing}
                {hasChevron && <Icon icon={ChevronRight} size={18} color="iconMuted" />}
            </Target>
            {action ? <Action>{action}</Action> : null}
        </Container>
    );
}
