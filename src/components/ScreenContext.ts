import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useRequiredContext } from '@/utility/useRequiredContext';

/** The heights that the header and the bottom bars cover. */
interface ScreenInsets {
    top: number;
    bottom: number;
}

interface ScreenState {
    scrollY: SharedValue<number>;
    insets: ScreenInsets;
}

export const ScreenContext = createContext<ScreenState | null>(null);

export function useScreenInsets(): ScreenInsets {
    return useRequiredContext(ScreenContext, 'ScreenContext').insets;
}

/** The vertical offset of the screen's scroll view or list. */
export function useScreenScrollY(): SharedValue<number> {
    return useRequiredContext(ScreenContext, 'ScreenContext').scrollY;
}
