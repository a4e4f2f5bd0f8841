import type { Library } from '@/domain/library';
import type { MediaServerClient, TrackFilter } from '@/media-servers/MediaServerClient';
import { fetchArtistNames } from './musicLibraries';
import { findNamedIds, findNamedPeriods } from './promptTerms';

export type PromptFilter = Omit<TrackFilter, 'order' | 'limit'>;

/** One filter for each term, so that a large genre cannot displace a small one. */
export async function createPromptFilters(
    client: MediaServerClient,
    library: Library,
    prompt: string,
): Promise<PromptFilter[]> {
    const libraryId = library.id;
    const [genres, artists] = await Promise.all([
        client.library.getGenres(library),
        fetchArtistNames(client, libraryId),
    ]);
    const genreIds = findNamedIds(prompt, genres);
    const artistIds = findNamedIds(prompt, artists);
    const periods = findNamedPeriods(prompt);

    const termFilters: PromptFilter[] = [
        ...genreIds.map(id => ({ libraryId, genreIds: [id] })),
        ...artistIds.map(id => ({ libraryId, artistIds: [id] })),
        ...periods.map(years => ({ libraryId, years })),
    ];
    // The best tracks for "80s rock" satisfy both of its terms.
    const namedKindCount = [genreIds, artistIds, periods].filter(terms => terms.length > 0).length;
    const combinedFilter = { libraryId, genreIds, artistIds, years: periods.flat() };
    return namedKindCount > 1 ? [combinedFilter, ...termFilters] : termFilters;
}
