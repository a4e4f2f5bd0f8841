import { useWindowDimensions } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

const MAX_COMPACT_WIDTH = 359;

/** The side margin of Now Playing, which a narrow phone reduces to fit the five transport buttons. */
export function useSideMargin(): number {
    return useWindowDimensions().width <= MAX_COMPACT_WIDTH ? SCREEN_MARGIN : SPACING.xxl;
}
