import { useReducedMotion } from 'react-native-reanimated';

/** The system's Reduce Motion setting at launch, which Reanimated's own animations also follow. */
export function useReduceMotion(): boolean {
    return useReducedMotion();
}
