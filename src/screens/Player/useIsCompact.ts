import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 700;

/** True on a small phone, and in a narrow tablet window. */
export function useIsCompact(): boolean {
    return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
