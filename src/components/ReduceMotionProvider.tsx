import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { ReduceMotionContext } from './useReduceMotion';

/** Follows the system's Reduce Motion setting, which Reanimated reads at launch only. */
export function ReduceMotionProvider({ children }: { children: ReactNode }): ReactNode {
    const isEnabledAtLaunch = useReducedMotion();
    const [isEnabled, setIsEnabled] = useState(isEnabledAtLaunch);

    useEffect(() => {
        const subscription = AccessibilityInfo.addEventListener(
            'reduceMotionChanged',
            setIsEnabled,
        );
        return () => subscription.remove();
    }, []);

    return (
        <ReduceMotionContext value={isEnabled}>
            {isEnabled !== isEnabledAtLaunch && (
                <ReducedMotionConfig mode={isEnabled ? ReduceMotion.Always : ReduceMotion.Never} />
            )}
            {children}
        </ReduceMotionContext>
    );
}
