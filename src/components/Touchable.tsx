import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { DURATION_MS } from '@/theme/motion';
import { useReduceMotion } from './useReduceMotion';

const PRESSED_SCALE = 0.97;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
    /** How a press shows: `scale` for cards, `highlight` for rows and surfaces, `dim` for fills. */
    feedback?: 'opacity' | 'dim' | 'scale' | 'highlight' | 'none';
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
    /** Opens a menu. Screen readers get it as the action "More". */
    onLongPress?(): void;
}

function getLongPressProps(
    onLongPress: TouchableProps['onLongPress'],
): Partial<TouchableProps> | undefined {
    return (
        onLongPress && {
            accessibilityActions: [{ name: 'longpress', label: t('common.more') }],
            onAccessibilityAction: () => onLongPress(),
        }
    );
}

function ScalingPressable({ style, onPressIn, onPressOut, ...props }: TouchableProps): ReactNode {
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    return (
        <AnimatedPressable
            {...props}
            style={[style, scaleStyle]}
            onPressIn={event => {
                scale.set(withTiming(PRESSED_SCALE, { duration: DURATION_MS.press }));
                onPressIn?.(event);
            }}
            onPressOut={event => {
                scale.set(withTiming(1, { duration: DURATION_MS.press }));
                onPressOut?.(event);
            }}
        />
    );
}

/** The base of every control: a button that shows that it is pressed. */
export function Touchable({
    feedback = 'opacity',
    role = 'button',
    style,
    ...props
}: TouchableProps): ReactNode {
    const { colors } = useTheme();
    const isMotionReduced = useReduceMotion();
    const longPressProps = getLongPressProps(props.onLongPress);

    if (feedback === 'scale' && !isMotionReduced) {
        return <ScalingPressable role={role} style={style} {...longPressProps} {...props} />;
    }

    const pressedStyles = {
        opacity: { opacity: 0.6 },
        dim: { opacity: 0.85 },
        scale: { opacity: 0.85 },
        highlight: { backgroundColor: colors.accentSubtle },
        none: null,
    };

    return (
        <Pressable
            role={role}
            style={({ pressed }) => [style, pressed && pressedStyles[feedback]]}
            {...longPressProps}
            {...props}
        />
    );
}
