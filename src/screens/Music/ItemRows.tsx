import { useCallback, type ReactNode } from 'react';
import { MediaRow } from '@/components/MediaRow';
import { MediaRowSkeleton } from '@/components/MediaRowSkeleton';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { MediaItem } from '@/domain/items';
import { SPACING } from '@/theme/layout';
import { IndexedList, type IndexedListProps } from '../shared/paging/IndexedList';
import { needsIndex } from '../shared/paging/ItemList';
import { useIsOffline } from '../shared/servers/ActiveServerContext';
import { useOpenCard } from '../shared/useOpenCard';

export const THUMBNAIL_SIZES = { artist: 56, playlist: 64 };

interface ItemRowsProps extends Pick<IndexedListProps, 'list' | 'header' | 'emptyState'> {
    itemType: keyof typeof THUMBNAIL_SIZES;
}

export function ItemRows({ itemType, ...listProps }: ItemRowsProps): ReactNode {
    const openCard = useOpenCard();
    const isOffline = useIsOffline();
    const hasIndex = needsIndex(listProps.list, useIsLargeText());
    const thumbnailSize = THUMBNAIL_SIZES[itemType];

    const renderRow = useCallback(
        (item: MediaItem) => (
            <MediaRow
                item={item}
                thumbnailSize={thumbnailSize}
                // The index takes the place of the chevron.
                trailing={hasIndex ? null : undefined}
                isOffline={isOffline}
                onPress={openCard}
            />
        ),
        [thumbnailSize, hasIndex, isOffline, openCard],
    );
    const renderPlaceholder = useCallback(
        () => <MediaRowSkeleton thumbnailSize={thumbnailSize} isRound={itemType === 'artist'} />,
        [thumbnailSize, itemType],
    );

    return (
        <IndexedList
            {...listProps}
            renderItem={renderRow}
            renderPlaceholder={renderPlaceholder}
            paddingRight={hasIndex ? SPACING.md : 0}
        />
    );
}
