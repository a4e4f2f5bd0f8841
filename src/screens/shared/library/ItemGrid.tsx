import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaCard } from '@/components/MediaCard';
import { MediaCardSkeleton } from '@/components/MediaCardSkeleton';
import { useIsLargeText } from '@/components/useIsLargeText';
import { isVideoItem, type MediaItem } from '@/domain/items';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { INDEX_WIDTH } from '../paging/AlphabetIndex';
import { IndexedList, type IndexedListProps } from '../paging/IndexedList';
import { needsIndex } from '../paging/ItemList';
import { useIsOffline } from '../servers/ActiveServerContext';
import { useOpenCard } from '../useOpenCard';
import { useItemMenu } from '../video-items/useItemMenu';
import { VideoItemMenu } from '../video-items/VideoItemMenu';
import { COLUMN_GAP, ROW_GAP, useGridLayout, type GridItemType } from './gridLayout';

const styles = StyleSheet.create({
    card: { marginBottom: ROW_GAP },
});

interface ItemGridProps extends Pick<IndexedListProps, 'list' | 'header' | 'emptyState'> {
    itemType: GridItemType;
}

export function ItemGrid({ itemType, ...listProps }: ItemGridProps): ReactNode {
    const openCard = useOpenCard();
    const menu = useItemMenu();
    const openMenu = menu.open;
    const isOffline = useIsOffline();
    const isLargeText = useIsLargeText();
    const rightMargin = needsIndex(listProps.list, isLargeText)
        ? INDEX_WIDTH + SPACING.xxs
        : SCREEN_MARGIN;
    const { columnCount, cardWidth } = useGridLayout(itemType, rightMargin);

    const renderCard = useCallback(
        (item: MediaItem) => (
            <MediaCard
                item={item}
                width={cardWidth}
                isOffline={isOffline}
                onPress={openCard}
                onLongPress={isVideoItem(item) ? openMenu : undefined}
                style={styles.card}
            />
        ),
        [cardWidth, isOffline, openCard, openMenu],
    );
    const renderPlaceholder = useCallback(
        () => <MediaCardSkeleton type={itemType} width={cardWidth} style={styles.card} />,
        [itemType, cardWidth],
    );

    return (
        <>
            <IndexedList
                {...listProps}
                renderItem={renderCard}
                renderPlaceholder={renderPlaceholder}
                columnCount={columnCount}
                paddingLeft={SCREEN_MARGIN}
                paddingRight={rightMargin - COLUMN_GAP}
            />
            <VideoItemMenu menu={menu} />
        </>
    );
}
