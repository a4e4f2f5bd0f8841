import { createDefaultListQuery, type Library } from '@/domain/library';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';

const ARTIST_PAGE_SIZE = 1_000;
const MAX_ARTIST_PAGE_COUNT = 10;

export interface CountedLibrary extends Library {
    trackCount: number;
}

/** The music libraries that have tracks. */
export async function fetchMusicLibraries(client: MediaServerClient): Promise<CountedLibrary[]> {
    async function countTracks(library: Library): Promise<CountedLibrary> {
        const page = await client.library.getItems(createDefaultListQuery(library.id, 'track'), {
            startIndex: 0,
            limit: 1,
        });
        return { ...library, trackCount: page.totalCount };
    }

    const libraries = (await client.library.getLibraries()).filter(({ type }) => type === 'music');
    const countedLibraries = await Promise.all(libraries.map(countTracks));
    return countedLibraries.filter(({ trackCount }) => trackCount > 0);
}

/** The first 10,000 album artists. Neither server can search for the names within a sentence. */
export async function fetchArtistNames(
    client: MediaServerClient,
    libraryId: string,
): Promise<{ id: string; name: string }[]> {
    const fetchPage = (pageIndex: number) =>
        client.library.getItems(createDefaultListQuery(libraryId, 'artist'), {
            startIndex: pageIndex * ARTIST_PAGE_SIZE,
            limit: ARTIST_PAGE_SIZE,
        });

    const firstPage = await fetchPage(0);
    const pageCount = Math.min(
        Math.ceil(firstPage.totalCount / ARTIST_PAGE_SIZE),
        MAX_ARTIST_PAGE_COUNT,
    );
    const otherPages = await Promise.all(
        Array.from({ length: pageCount - 1 }, (_, index) => fetchPage(index + 1)),
    );
    return [firstPage, ...otherPages]
        .flatMap(page => page.items)
        .map(({ id, title }) => ({ id, name: title }));
}
