import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '@/components/IconButton';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

const RoundedButton = styled(IconButton)`
    border-radius: ${RADIUS.lg}px;
`;

interface ToggleButtonProps {
    icon: LucideIcon;
    label: string;
    isOn: boolean;
    onPress(): void;
}

export function ToggleButton({ isOn, ...props }: ToggleButtonProps): ReactNode {
    return (
        <RoundedButton
            {...props}
            variant={isOn ? 'selected' : 'plain'}
            color={isOn ? 'accent' : 'textSecondary'}
            size={MIN_TOUCH_SIZE}
            iconSize={21}
            isSelected={isOn}
        />
    );
}
