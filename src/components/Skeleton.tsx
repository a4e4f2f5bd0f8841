import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RADIUS } from '@/theme/layout';

interface SkeletonProps {
    width: DimensionValue;
    height: number;
    radius?: number;
    style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = RADIUS.xs, style }: SkeletonProps): ReactNode {
    const { colors } = useTheme();

    return (
        <View
            style={[
                { width, height, borderRadius: radius, backgroundColor: colors.surface },
                style,
            ]}
        />
    );
}
