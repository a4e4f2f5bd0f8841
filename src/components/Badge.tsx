import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { RADIUS, SPACING } from '@/theme/layout';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

const FOREGROUNDS = { outline: 'textPrimary', neutral: 'textSecondary', accent: 'accent' } as const;

const Box = styled.View`
    min-height: 20px;
    padding: 0 6px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xxs}px;
    border-radius: ${RADIUS.xs}px;
`;

interface BadgeProps {
    label: string;
    variant?: keyof typeof FOREGROUNDS;
    icon?: LucideIcon;
    style?: StyleProp<ViewStyle>;
}

export function Badge({ label, variant = 'neutral', icon, style }: BadgeProps): ReactNode {
    const { colors } = useTheme();
    const fills = {
        outline: { borderWidth: 1, borderColor: colors.iconMuted },
        neutral: { backgroundColor: colors.surface },
        accent: { backgroundColor: colors.accentSubtle },
    };

    return (
        <Box style={[fills[variant], style]}>
            {icon && <InlineIcon icon={icon} size={12} color={FOREGROUNDS[variant]} />}
            <Text variant="micro" color={FOREGROUNDS[variant]} numberOfLines={1}>
                {label}
            </Text>
        </Box>
    );
}
