import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a phone where badges and full margins would leave too little for the text. */
export function useIsNarrow(): boolean {
    return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
