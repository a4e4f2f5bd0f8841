import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenInsets } from '@/components/ScreenContext';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { MediaItem } from '@/domain/items';
import { isAccessLost } from '@/store/api/defineServerQuery';
import { SPACING } from '@/theme/layout';
import { QueryErrorState } from '../servers/QueryErrorState';
import { AlphabetIndex } from './AlphabetIndex';
import { getIndexLetters } from './indexLetters';
import { needsIndex, type ItemList } from './ItemList';
import { PagedList } from './PagedList';
import { useLetterIndex } from './useLetterIndex';

export interface IndexedListProps {
    list: ItemList;
    /** Scrolls with the items, and stays above the empty and the error state. */
    header: ReactNode;
    emptyState: ReactNode;
    renderItem(item: MediaItem, index: number): ReactElement;
    renderPlaceholder(): ReactElement;
    columnCount?: number;
    /** Applies to the items only. */
    paddingLeft?: number;
    paddingRight?: number;
}

function IndexedItems({
    list,
    header,
    renderItem,
    renderPlaceholder,
    columnCount,
    paddingLeft = 0,
    paddingRight = 0,
}: IndexedListProps): ReactNode {
    const { source, titleOrder, findLetterIndex } = list;
    const insets = useScreenInsets();
    const listRef = useRef<FlashListRef<number>>(null);
    const [headerHeight, setHeaderHeight] = useState(0);
    const [isRefreshing, setIsRefreshing] = useState(false);
    const { currentLetter, selectLetter, setVisibleRange } = useLetterIndex({
        source,
        listRef,
        findLetterIndex,
    });
    const isIndexVisible = needsIndex(list, useIsLargeText()) && source.totalCount !== null;
    useScrollToTop(listRef);

    async function refreshList(): Promise<void> {
        setIsRefreshing(true);
        await source.refetch();
        setIsRefreshing(false);
    }

    return (
        <>
            <PagedList
                ref={listRef}
                source={{ ...source, setVisibleRange }}
                renderItem={renderItem}
                renderPlaceholder={renderPlaceholder}
                numColumns={columnCount}
                showsVerticalScrollIndicator={!isIndexVisible}
                contentContainerStyle={{ paddingLeft, paddingRight }}
                ListHeaderComponent={
                    <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
                        {header}
                    </View>
                }
                ListHeaderComponentStyle={{ marginLeft: -paddingLeft, marginRight: -paddingRight }}
                isRefreshing={isRefreshing}
                onRefresh={refreshList}
            />
            {isIndexVisible && titleOrder && (
                <AlphabetIndex
                    letters={getIndexLetters(titleOrder)}
                    currentLetter={currentLetter}
                    onSelect={selectLetter}
                    style={{ top: insets.top + headerHeight, bottom: insets.bottom + SPACING.xs }}
                />
            )}
        </>
    );
}

/** The content of a tab's root screen: a list with its alphabet index, or its empty or error state. */
export function IndexedList(props: IndexedListProps): ReactNode {
    const { key, totalCount, errorKind, refetch } = props.list.source;
    const hasFailed = totalCount === null ? errorKind !== null : isAccessLost(errorKind);

    if (totalCount === 0 || hasFailed) {
        return (
            <ScreenScrollView>
                {props.header}
                {errorKind === null ? (
                    props.emptyState
                ) : (
                    <QueryErrorState errorKind={errorKind} onRetry={refetch} />
                )}
            </ScreenScrollView>
        );
    }
    return <IndexedItems key={key} {...props} />;
}
