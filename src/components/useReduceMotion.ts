import { createContext, useContext } from 'react';

export const ReduceMotionContext = createContext(false);

/** The system's Reduce Motion setting, which Reanimated's own animations also follow. */
export function useReduceMotion(): boolean {
    return useContext(ReduceMotionContext);
}
