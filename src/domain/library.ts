/** `mixed` is a Jellyfin library that holds both movies and shows. */
export type LibraryType = 'movie' | 'show' | 'mixed' | 'music';

export interface Library {
    id: string;
    title: string;
    type: LibraryType;
}

export interface Genre {
    id: string;
    name: string;
}

export type SortDirection = 'ascending' | 'descending';

/** A list of one library, without its paging. */
export interface ListQuery {
    libraryId: string;
    /** `mixed` lists movies and shows together, and `artist` lists album artists. */
    contentType: 'movie' | 'show' | 'mixed' | 'artist' | 'album' | 'track';
    /** `artist` applies to albums only. */
    sortField: 'title' | 'addedAt' | 'year' | 'artist';
    sortDirection: SortDirection;
    genreId: string | null;
    isUnwatchedOnly: boolean;
}

export interface PageRange {
    startIndex: number;
    limit: number;
}

/** `items` can be shorter than the range before the end, since malformed rows are skipped. */
export interface Page<Item> {
    items: Item[];
    totalCount: number;
}

export const PAGE_SIZE = 50;

/** `#` stands for every title that sorts before A. */
export const INDEX_LETTERS = [...'#ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** The whole list, from A to Z. */
export function createDefaultListQuery(
    libraryId: string,
    contentType: ListQuery['contentType'],
): ListQuery {
    return {
        libraryId,
        contentType,
        sortField: 'title',
        sortDirection: 'ascending',
        genreId: null,
        isUnwatchedOnly: false,
    };
}
