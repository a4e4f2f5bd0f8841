import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { useEffect, type ReactNode } from 'react';
import Animated, {
    cancelAnimation,
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { t } from '@/localisation';
import type { ColorName } from '@/theme/colors';
import { Icon } from './Icon';

// A spinner that stood still under Reduce Motion would look like a frozen app.
const ROTATION = { duration: 900, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface SpinnerProps {
    size?: number;
    color?: ColorName;
}

export function Spinner({ size = 20, color = 'accent' }: SpinnerProps): ReactNode {
    const degrees = useSharedValue(0);
    const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

    useEffect(() => {
        degrees.set(
            withRepeat(withTiming(360, ROTATION), -1, false, undefined, ReduceMotion.Never),
        );
        return () => cancelAnimation(degrees);
    }, [degrees]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={[{ width: size, height: size }, rotation]}
        >
            <Icon icon={LoaderCircle} size={size} color={color} strokeWidth={2.4} />
        </Animated.View>
    );
}
