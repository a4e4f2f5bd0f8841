import { useFontScale } from '@/components/useFontScale';

const MIN_HEIGHT = 58;
const TEXT_HEIGHT = 39;
const VERTICAL_PADDING = 12;

/** The height of a thumbnail beside one line of title and one of artist, at the user's text size. */
export function useTrackRowHeight(): number {
    const fontScale = useFontScale();
    return Math.max(MIN_HEIGHT, Math.ceil(TEXT_HEIGHT * fontScale) + VERTICAL_PADDING);
}
