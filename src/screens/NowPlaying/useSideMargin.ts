import { useIsNarrow } from '@/components/useIsNarrow';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

/** The side margin of Now Playing, which a narrow phone reduces to fit the five transport buttons. */
export function useSideMargin(): number {
    return useIsNarrow() ? SCREEN_MARGIN : SPACING.xxl;
}
