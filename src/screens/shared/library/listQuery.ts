import type { Library, ListQuery } from '@/domain/library';
import type { ListOptions } from '@/store/library-preferences';

export type ContentType = ListQuery['contentType'];

/** What a library's main list holds. */
export function getContentType({ type }: Library): ContentType {
    return type === 'music' ? 'album' : type;
}

export function createListQuery(
    libraryId: string,
    contentType: ContentType,
    { genre, ...options }: ListOptions,
): ListQuery {
    return { libraryId, contentType, ...options, genreId: genre?.id ?? null };
}

export function hasFilter({ genre, isUnwatchedOnly }: ListOptions): boolean {
    return genre !== null || isUnwatchedOnly;
}

export function getSortFields({ type }: Library): ListQuery['sortField'][] {
    return type === 'music' ? ['title', 'artist', 'addedAt', 'year'] : ['title', 'addedAt', 'year'];
}

export function isDateField(sortField: ListQuery['sortField']): boolean {
    return sortField === 'addedAt' || sortField === 'year';
}

/** Text starts from A, and dates start from the newest. */
export function applySortField(
    options: ListOptions,
    sortField: ListQuery['sortField'],
): ListOptions {
    if (sortField === options.sortField) {
        return options;
    }
    return {
        ...options,
        sortField,
        sortDirection: isDateField(sortField) ? 'descending' : 'ascending',
    };
}
