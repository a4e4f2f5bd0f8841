import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

const STEP_BUTTON = { variant: 'plain', size: MIN_TOUCH_SIZE, iconSize: 18 } as const;

const Track = styled.View`
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

interface StepperProps {
    value: number;
    range: { min: number; max: number; step: number };
    valueText: string;
    decrementLabel: string;
    incrementLabel: string;
    onChange(value: number): void;
}

export function Stepper({
    value,
    range: { min, max, step },
    valueText,
    decrementLabel,
    incrementLabel,
    onChange,
}: StepperProps): ReactNode {
    return (
        <Track>
            <IconButton
                {...STEP_BUTTON}
                icon={Minus}
                label={decrementLabel}
                isDisabled={value <= min}
                onPress={() => onChange(value - step)}
            />
            <Text weight="semiBold" isTabular aria-live="polite">
                {valueText}
            </Text>
            <IconButton
                {...STEP_BUTTON}
                icon={Plus}
                label={incrementLabel}
                isDisabled={value >= max}
                onPress={() => onChange(value + step)}
            />
        </Track>
    );
}
