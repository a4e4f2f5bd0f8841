import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Carousel } from '@/components/Carousel';
import { MediaCard } from '@/components/MediaCard';
import type { MediaItem } from '@/domain/items';
import { SCREEN_MARGIN } from '@/theme/layout';
import {
    COLUMN_GAP,
    ROW_GAP,
    useGridLayout,
    type GridItemType,
} from '../shared/library/gridLayout';
import { useIsOffline } from '../shared/servers/ActiveServerContext';

const Grid = styled.View`
    padding: 0 ${SCREEN_MARGIN}px;
    flex-direction: row;
    flex-wrap: wrap;
    column-gap: ${COLUMN_GAP}px;
    row-gap: ${ROW_GAP}px;
`;

interface CardResultsProps {
    itemType: GridItemType;
    items: MediaItem[];
    isGrid: boolean;
    onPress(item: MediaItem): void;
}

export function CardResults({ itemType, items, isGrid, onPress }: CardResultsProps): ReactNode {
    const isOffline = useIsOffline();
    const { cardWidth } = useGridLayout(itemType, SCREEN_MARGIN);

    function renderCard(item: MediaItem): ReactElement {
        return (
            <MediaCard
                key={item.id}
                item={item}
                width={isGrid ? cardWidth : undefined}
                isOffline={isOffline}
                onPress={onPress}
            />
        );
    }

    return isGrid ? (
        <Grid>{items.map(renderCard)}</Grid>
    ) : (
        <Carousel items={items} getKey={item => item.id} renderItem={renderCard} />
    );
}
