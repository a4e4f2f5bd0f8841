import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '@/theme/colors';

interface ProgressBarProps {
    /** From 0 to 1. */
    ratio: number;
    height?: number;
    color?: ColorName;
    trackColor?: ColorName;
    style?: StyleProp<ViewStyle>;
}

/** Decorative: the text or label beside it gives the progress. */
export function ProgressBar({
    ratio,
    height = 4,
    color = 'accent',
    trackColor = 'progressTrack',
    style,
}: ProgressBarProps): ReactNode {
    const { colors } = useTheme();
    const shape = { height, borderRadius: height / 2 };

    return (
        <View style={[shape, { backgroundColor: colors[trackColor] }, style]}>
            <View style={[shape, { width: `${ratio * 100}%`, backgroundColor: colors[color] }]} />
        </View>
    );
}
