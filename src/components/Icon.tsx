import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '@/theme/colors';

export const DEFAULT_ICON_SIZE = 20;

export interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
    isFilled?: boolean;
    strokeWidth?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({
    icon: Glyph,
    size = DEFAULT_ICON_SIZE,
    color = 'textPrimary',
    isFilled = false,
    strokeWidth = 2,
}: IconProps): ReactNode {
    const { colors } = useTheme();

    return (
        <View aria-hidden>
            <Glyph
                size={size}
                color={colors[color]}
                fill={isFilled ? colors[color] : 'none'}
                strokeWidth={strokeWidth}
            />
        </View>
    );
}
