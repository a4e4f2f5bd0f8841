import type { MediaItem } from '@/domain/items';
import type { ListQuery } from '@/domain/library';
import { foldText } from '@/utility/foldText';

type SortValue = string | number;

function isItemWatched(item: MediaItem): boolean {
    if ('progress' in item) {
        return item.progress.isWatched;
    }
    return 'isWatched' in item && item.isWatched;
}

function getSortValue(item: MediaItem, sortField: ListQuery['sortField']): SortValue {
    switch (sortField) {
        case 'title':
            // Jellyfin's sortTitle of a track starts with its disc and track numbers.
            return foldText(item.type === 'track' ? item.title : item.sortTitle);
        case 'artist':
            return 'artistName' in item ? foldText(item.artistName ?? '') : '';
        case 'addedAt':
        case 'year':
            return item[sortField] ?? 0;
    }
}

/** Compares code units, because Hermes calls into the platform for every `Intl.Collator` comparison. */
function compareValues(first: SortValue, second: SortValue): number {
    if (first === second) {
        return 0;
    }
    return first < second ? -1 : 1;
}

/** Sorts and filters items on the device. It ignores `genreId`, since list items have no genres. */
export function applyListQuery(
    items: MediaItem[],
    { sortField, sortDirection, isUnwatchedOnly }: ListQuery,
): MediaItem[] {
    const sign = sortDirection === 'ascending' ? 1 : -1;
    return items
        .filter(item => !isUnwatchedOnly || !isItemWatched(item))
        .map(item => ({
            item,
            value: getSortValue(item, sortField),
            title: getSortValue(item, 'title'),
        }))
        .sort(
            (first, second) =>
                sign * compareValues(first.value, second.value) ||
                compareValues(first.title, second.title),
        )
        .map(({ item }) => item);
}
