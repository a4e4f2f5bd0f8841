import type { ViewToken } from '@shopify/flash-list';
import {
    useCallback,
    useDeferredValue,
    useMemo,
    type ComponentProps,
    type ReactElement,
    type ReactNode,
} from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { ScreenList } from '@/components/ScreenList';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { PAGE_SIZE } from '@/domain/library';
import { t } from '@/localisation';
import type { ListSource } from './ListSource';
import { PageErrorBanner } from './PageErrorBanner';

const LOADING_ROW_COUNT = 8;
/** A fling passes a page within this time, and so does not request it. */
const VIEWABILITY_CONFIG = { minimumViewTime: 50 };

const LoadingCells = styled(SkeletonGroup)`
    flex-direction: row;
    flex-wrap: wrap;
`;

type IndexListProps = ComponentProps<typeof ScreenList<number>>;

export interface PagedListProps<Item> extends Omit<
    IndexListProps,
    'data' | 'renderItem' | 'keyExtractor'
> {
    source: ListSource<Item>;
    renderItem(item: Item, index: number): ReactElement;
    /** Stands in for an item that has not loaded, at the same height. */
    renderPlaceholder(): ReactElement;
}

/**
 * Gives the first page one render before the rest. FlashList places cells at 200 points each until
 * it has measured one, and that error adds up to hundreds of mounted cells in a long list.
 */
function useIndexes(totalCount: number): number[] {
    const deferredCount = useDeferredValue(totalCount, 0);
    const length = Math.min(totalCount, Math.max(deferredCount, PAGE_SIZE));
    return useMemo(() => Array.from({ length }, (_, index) => index), [length]);
}

/**
 * A screen's list over a `ListSource`. It has its full length from the first page on, so it can
 * scroll to any index. `ListEmptyComponent` shows when the list is empty or its first page failed.
 */
export function PagedList<Item>({
    source,
    renderItem,
    renderPlaceholder,
    numColumns = 1,
    ListEmptyComponent,
    ...listProps
}: PagedListProps<Item>): ReactNode {
    const { totalCount, getItem, errorKind } = source;
    const indexes = useIndexes(totalCount ?? 0);

    const renderCell = useCallback(
        ({ index }: { index: number }) => {
            const item = getItem(index);
            if (item === undefined) {
                return (
                    <View accessible aria-label={t('common.loading')}>
                        {renderPlaceholder()}
                    </View>
                );
            }
            return item === null ? null : renderItem(item, index);
        },
        [getItem, renderItem, renderPlaceholder],
    );

    function reportVisibleRange({ viewableItems }: { viewableItems: ViewToken<number>[] }): void {
        const visibleIndexes = viewableItems.flatMap(token => token.index ?? []);
        if (visibleIndexes.length > 0) {
            source.setVisibleRange({
                firstIndex: Math.min(...visibleIndexes),
                lastIndex: Math.max(...visibleIndexes),
            });
        }
    }

    const loadingCells = totalCount === null && errorKind === null && (
        <LoadingCells>
            {Array.from({ length: LOADING_ROW_COUNT * numColumns }, (_, index) => (
                <View key={index} style={{ width: `${Math.floor(10_000 / numColumns) / 100}%` }}>
                    {renderPlaceholder()}
                </View>
            ))}
        </LoadingCells>
    );

    return (
        <>
            <ScreenList
                key={source.key}
                data={indexes}
                renderItem={renderCell}
                keyExtractor={String}
                numColumns={numColumns}
                viewabilityConfig={VIEWABILITY_CONFIG}
                onViewableItemsChanged={reportVisibleRange}
                ListEmptyComponent={loadingCells || ListEmptyComponent}
                {...listProps}
            />
            {errorKind !== null && indexes.length > 0 && (
                <PageErrorBanner errorKind={errorKind} onRetry={source.refetch} />
            )}
        </>
    );
}
