import type { ListQuery, SortDirection } from '@/domain/library';
import { t } from '@/localisation';
import { formatCount, formatNumber } from '@/localisation/formatNumber';
import { isDateField, type ContentType } from './listQuery';

export function formatItemCount(contentType: ContentType, itemCount: number): string {
    return formatCount(contentType === 'mixed' ? 'item' : contentType, itemCount);
}

/** Offline, a list holds only the items that are stored on the device. */
export function formatListSize(
    contentType: ContentType,
    itemCount: number | null,
    isOnline: boolean,
): string | null {
    if (itemCount === null) {
        return null;
    }
    return isOnline
        ? formatItemCount(contentType, itemCount)
        : t('library.savedCount', { value: formatNumber(itemCount) });
}

export function formatSortDirection(
    sortField: ListQuery['sortField'],
    direction: SortDirection,
): string {
    return t(
        isDateField(sortField)
            ? `library.dateOrder.${direction}`
            : `library.textOrder.${direction}`,
    );
}
