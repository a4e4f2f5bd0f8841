import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/theme/typography';

/** The factor by which `Text` grows: the system's text size, up to the app's limit. */
export function useFontScale(): number {
    return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
