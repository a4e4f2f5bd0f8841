import { useWindowDimensions } from 'react-native';
import { ARTWORK_SHAPES } from '@/components/artworkShape';

const MAX_WIDE_CARD_WIDTH = 380;
/** The screen margin, the gap and the part of the next card that shows that the row scrolls. */
const WIDE_CARD_INSET = 64;

/** The size of a Continue Watching card. */
export function useWideCardSize(): { width: number; height: number } {
    const width = Math.min(useWindowDimensions().width - WIDE_CARD_INSET, MAX_WIDE_CARD_WIDTH);
    return { width, height: Math.round(width / ARTWORK_SHAPES.episode.aspectRatio) };
}
