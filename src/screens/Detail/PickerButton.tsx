import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { RADIUS, SPACING } from '@/theme/layout';

const Container = styled(Touchable)`
    min-height: 56px;
    padding: ${SPACING.xs}px ${SPACING.xs}px ${SPACING.xs}px ${SPACING.sm}px;
    justify-content: center;
    gap: 2px;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const Line = styled.View<{ $gap: number }>`
    flex-direction: row;
    align-items: center;
    gap: ${({ $gap }) => $gap}px;
`;

const LineText = styled(Text)`
    flex: 1;
`;

interface PickerButtonProps {
    icon: LucideIcon;
    label: string;
    value: string;
    /** With fewer than two, the picker only shows its value. */
    optionCount: number;
    onPress(): void;
}

export function PickerButton({
    icon,
    label,
    value,
    optionCount,
    onPress,
}: PickerButtonProps): ReactNode {
    const lineCount = useIsLargeText() ? 2 : 1;
    const hasChoice = optionCount > 1;

    return (
        <Container
            feedback="highlight"
            aria-label={`${label}, ${value}`}
            disabled={!hasChoice}
            onPress={() => onPress()}
        >
            <Line $gap={SPACING.xxs}>
                <Icon icon={icon} size={12} color="textSecondary" />
                <LineText variant="caption" color="textSecondary" numberOfLines={1}>
                    {label}
                </LineText>
            </Line>
            <Line $gap={2}>
                <LineText variant="label" numberOfLines={lineCount}>
                    {value}
                </LineText>
                {hasChoice && (
                    <Icon icon={ChevronDown} size={14} color="accent" strokeWidth={2.5} />
                )}
            </Line>
        </Container>
    );
}
