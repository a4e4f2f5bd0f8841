import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled, { type DefaultTheme } from 'styled-components/native';
import { RADIUS, SPACING } from '@/theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const MAX_EQUAL_SEGMENT_COUNT = 3;

function getSelectedBackground({ scheme, colors }: DefaultTheme): string {
    return scheme === 'dark' ? colors.progressTrack : colors.surfaceElevated;
}

const Track = styled.View`
    flex-direction: row;
    flex-wrap: wrap;
    padding: ${SPACING.xxs}px;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean; $hasEqualWidth: boolean }>`
    flex-grow: 1;
    flex-basis: ${({ $hasEqualWidth }) => ($hasEqualWidth ? '0px' : 'auto')};
    min-height: 36px;
    padding: ${SPACING.xxs}px;
    border-radius: 9px;
    justify-content: center;
    background-color: ${({ theme, $isSelected }) => ($isSelected ? getSelectedBackground(theme) : 'transparent')};
`;

interface SegmentedControlProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
    isDisabled,
    style,
}: SegmentedControlProps<Value>): ReactNode {
    // Equal widths would break the labels of large text or of many segments.
    const hasEqualWidth = !useIsLargeText() && options.length <= MAX_EQUAL_SEGMENT_COUNT;

    return (
        <Track role="radiogroup" aria-label={label} style={style}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Segment
                        key={option.label}
                        $isSelected={isSelected}
                        $hasEqualWidth={hasEqualWidth}
                        role="radio"
                        aria-checked={isSelected}
                        disabled={isDisabled}
                        hitSlop={{ top: SPACING.xxs, bottom: SPACING.xxs }}
                        onPress={() => onChange(option.value)}
                    >
                        <Text
                            variant="label"
                            align="center"
                            weight={isSelected ? 'semiBold' : 'medium'}
                            color={isSelected && !isDisabled ? 'textPrimary' : 'textSecondary'}
                        >
                            {option.label}
                        </Text>
                    </Segment>
                );
            })}
        </Track>
    );
}
