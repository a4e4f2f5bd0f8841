import type { MediaItem } from '@/domain/items';
import { ARTWORK_SHAPES } from './artworkShape';
import { useIsLargeText } from './useIsLargeText';
import { useIsTablet } from './useIsTablet';

const TABLET_CARD_SCALE = 1.2;
const LARGE_TEXT_CARD_SCALE = 1.4;

/** The width of a card in a carousel. */
export function useCardWidth(type: MediaItem['type']): number {
    const windowScale = useIsTablet() ? TABLET_CARD_SCALE : 1;
    const scale = useIsLargeText() ? LARGE_TEXT_CARD_SCALE : windowScale;
    return Math.round(ARTWORK_SHAPES[type].cardWidth * scale);
}
