import type { MediaItem, Track } from '@/domain/items';
import type { Genre, Library, ListQuery, Page, PageRange } from '@/domain/library';
import { defineServerQuery } from './defineServerQuery';

export interface LibraryPageArgs {
    listQuery: ListQuery;
    range: PageRange;
}

export const librariesQuery = defineServerQuery<undefined, Library[]>({
    name: 'libraries',
    isStored: true,
    fetchData: client => client.library.getLibraries(),
});

export const libraryPageQuery = defineServerQuery<LibraryPageArgs, Page<MediaItem>>({
    name: 'libraryPage',
    isStored: true,
    tags: ['Progress', 'Favorites'],
    fetchData: (client, { listQuery, range }) => client.library.getItems(listQuery, range),
});

/** Neither server lists a library with its size, so the size is the total of a one-item page. */
export const itemCountQuery = defineServerQuery<ListQuery, number>({
    name: 'itemCount',
    isStored: false,
    tags: ['Progress'],
    async fetchData(client, listQuery) {
        const page = await client.library.getItems(listQuery, { startIndex: 0, limit: 1 });
        return page.totalCount;
    },
});

export const genresQuery = defineServerQuery<Library, Genre[]>({
    name: 'genres',
    isStored: true,
    fetchData: (client, library) => client.library.getGenres(library),
});

export const tracksQuery = defineServerQuery<string[], Track[]>({
    name: 'tracks',
    isStored: false,
    tags: ['Favorites'],
    fetchData: (client, trackIds) => client.music.getTracks(trackIds),
});
