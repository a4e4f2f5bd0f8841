import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's Back while the screen is focused. Null leaves it to the navigator. */
export function useHardwareBack(onBack: (() => void) | null): void {
    const isFocused = useIsFocused();
    const handleBackPress = useEffectEvent(() => {
        onBack?.();
        return onBack !== null;
    });

    useEffect(() => {
        if (!isFocused) {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
            handleBackPress(),
        );
        return () => subscription.remove();
    }, [isFocused]);
}
