import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const styles = StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

interface GradientProps {
    /** An opaque color; the stops give its opacity. */
    color: string;
    /** From the top (offset 0) to the bottom (offset 1). */
    stops: readonly (readonly [offset: number, opacity: number])[];
    style?: StyleProp<ViewStyle>;
}

/** A vertical gradient that fills its parent. */
export function Gradient({ color, stops, style }: GradientProps): ReactNode {
    const id = useId();

    return (
        <View aria-hidden style={[styles.layer, style]}>
            <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
                        {stops.map(([offset, opacity]) => (
                            <Stop
                                key={offset}
                                offset={offset}
                                stopColor={color}
                                stopOpacity={opacity}
                            />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect width="1" height="1" fill={`url(#${id})`} />
            </Svg>
        </View>
    );
}
