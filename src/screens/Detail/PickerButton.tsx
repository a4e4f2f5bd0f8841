import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { InlineIcon } from '@/components/InlineIcon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/theme/layout';

/** In a narrower window the label needs the icon's width. */
const MIN_ICON_WINDOW_WIDTH = 380;

const Container = styled(Touchable)`
    flex-grow: 1;
    min-height: 56px;
    padding: 9px ${SPACING.xs}px 9px ${SPACING.sm}px;
    gap: 2px;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const Heading = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xxs}px;
`;

const Label = styled(Text)`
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
    const hasIcon = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
    const hasChoice = optionCount > 1;

    return (
        <Container
            feedback="highlight"
            aria-label={`${label}, ${value}`}
            disabled={!hasChoice}
            onPress={() => onPress()}
        >
            <Heading>
                {hasIcon && <InlineIcon icon={icon} size={12} color="textSecondary" />}
                <Label variant="caption" color="textSecondary" numberOfLines={1}>
                    {label}
                </Label>
                {hasChoice && (
                    <InlineIcon icon={ChevronDown} size={14} color="accent" strokeWidth={2.5} />
                )}
            </Heading>
            <Text variant="label" numberOfLines={2}>
                {value}
            </Text>
        </Container>
    );
}
