import { useWindowDimensions } from 'react-native';
import { ARTWORK_SHAPES } from '@/components/artworkShape';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useIsTablet } from '@/components/useIsTablet';
import type { MediaItem } from '@/domain/items';

const MAX_WIDE_CARD_WIDTH = 380;
/** The screen margin, the gap and the part of the next card that shows that the row scrolls. */
const WIDE_CARD_INSET = 64;
const TABLET_CARD_SCALE = 1.2;
const LARGE_TEXT_CARD_SCALE = 1.4;

/** The size of a Continue Watching card. */
export function useWideCardSize(): { width: number; height: number } {
    const width = Math.min(useWindowDimensions().width - WIDE_CARD_INSET, MAX_WIDE_CARD_WIDTH);
    return { width, height: Math.round(width / ARTWORK_SHAPES.episode.aspectRatio) };
}

export function useCardWidth(type: MediaItem['type']): number {
    const windowScale = useIsTablet() ? TABLET_CARD_SCALE : 1;
    const scale = useIsLargeText() ? LARGE_TEXT_CARD_SCALE : windowScale;
    return Math.round(ARTWORK_SHAPES[type].cardWidth * scale);
}
