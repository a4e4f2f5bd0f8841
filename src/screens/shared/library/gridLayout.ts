import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useIsTablet } from '@/components/useIsTablet';
import { SCREEN_MARGIN } from '@/theme/layout';

export const COLUMN_GAP = 10;
export const ROW_GAP = 14;
const TABLET_COLUMN_WIDTH = 124;
const PHONE_COLUMN_COUNTS = { movie: 3, album: 2 };

/** A show's card has the shape of a movie's. */
export type GridItemType = keyof typeof PHONE_COLUMN_COUNTS;

interface GridSpace {
    itemType: GridItemType;
    /** The width between the side margins. */
    contentWidth: number;
    isTablet: boolean;
    isLargeText: boolean;
}

interface GridLayout {
    columnCount: number;
    cardWidth: number;
}

export function getGridLayout({
    itemType,
    contentWidth,
    isTablet,
    isLargeText,
}: GridSpace): GridLayout {
    const regularColumnCount = isTablet
        ? Math.floor(contentWidth / TABLET_COLUMN_WIDTH)
        : PHONE_COLUMN_COUNTS[itemType];
    const columnCount = isLargeText ? regularColumnCount - 1 : regularColumnCount;
    return {
        columnCount,
        cardWidth: Math.floor((contentWidth + COLUMN_GAP) / columnCount) - COLUMN_GAP,
    };
}

export function useGridLayout(itemType: GridItemType, rightMargin: number): GridLayout {
    const contentWidth = useWindowDimensions().width - SCREEN_MARGIN - rightMargin;
    return getGridLayout({
        itemType,
        contentWidth,
        isTablet: useIsTablet(),
        isLargeText: useIsLargeText(),
    });
}
