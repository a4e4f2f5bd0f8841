import type { Album, Episode, ItemDetail, MediaItem, Show, Track } from '@/domain/items';
import { createDefaultListQuery, type Library, type ListQuery } from '@/domain/library';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';

export const FIRST_PAGE = { startIndex: 0, limit: 50 };

/** Jellyfin keeps no position in a shorter video. */
const MIN_RESUME_DURATION_MS = 300_000;

/** Items from the first page of each library, so that the suite depends on no title. */
export interface DiscoveredItems {
    movieLibrary: Library;
    showLibrary: Library;
    musicLibrary: Library;
    /** Every movie on the first page that can be resumed. */
    movies: ItemDetail[];
    /** It has at least two seasons. */
    show: Show;
    /** The episodes of `show`, by season and without specials. */
    seasonEpisodes: Episode[][];
    album: Album;
    /** The tracks of `album`; at least three. */
    tracks: Track[];
}

export function requireValue<Value>(value: Value | null | undefined, description: string): Value {
    if (value === null || value === undefined) {
        throw new Error(`The contract suite expected ${description}`);
    }
    return value;
}

export function getElement<Value>(values: Value[], index: number): Value {
    return requireValue(values.at(index), `an element at index ${index} of ${values.length}`);
}

export function getIds(items: { id: string }[]): string[] {
    return items.map(({ id }) => id);
}

export function createListQuery(
    library: Library,
    contentType: ListQuery['contentType'],
    overrides: Partial<ListQuery> = {},
): ListQuery {
    return { ...createDefaultListQuery(library.id, contentType), ...overrides };
}

export async function listItems(client: MediaServerClient, query: ListQuery): Promise<MediaItem[]> {
    return (await client.library.getItems(query, FIRST_PAGE)).items;
}

async function findMovies(client: MediaServerClient, library: Library): Promise<ItemDetail[]> {
    const movies = (await listItems(client, createListQuery(library, 'movie'))).filter(
        item => item.type === 'movie' && item.progress.durationMs >= MIN_RESUME_DURATION_MS,
    );
    return Promise.all(movies.map(({ id }) => client.library.getDetail(id)));
}

async function findShow(
    client: MediaServerClient,
    library: Library,
): Promise<Pick<DiscoveredItems, 'show' | 'seasonEpisodes'> | null> {
    const items = await listItems(client, createListQuery(library, 'show'));
    for (const show of items.filter(item => item.type === 'show')) {
        const allSeasons = await client.library.getSeasons(show.id);
        const seasons = allSeasons.filter(({ seasonNumber }) => seasonNumber !== 0);
        if (seasons.length >= 2) {
            const requests = seasons.map(({ id }) => client.library.getEpisodes(show.id, id));
            return { show, seasonEpisodes: await Promise.all(requests) };
        }
    }
    return null;
}

async function findAlbum(
    client: MediaServerClient,
    library: Library,
): Promise<Pick<DiscoveredItems, 'album' | 'tracks'> | null> {
    const items = await listItems(client, createListQuery(library, 'album'));
    for (const album of items.filter(item => item.type === 'album')) {
        const tracks = await client.music.getAlbumTracks(album.id);
        if (tracks.length >= 3 && tracks[0]?.file?.codec === 'flac') {
            return { album, tracks };
        }
    }
    return null;
}

export async function discoverItems(client: MediaServerClient): Promise<DiscoveredItems> {
    const libraries = await client.library.getLibraries();
    const findLibrary = (type: Library['type']): Library =>
        requireValue(
            libraries.find(library => library.type === type),
            `a library of type ${type}`,
        );
    const movieLibrary = findLibrary('movie');
    const showLibrary = findLibrary('show');
    const musicLibrary = findLibrary('music');
    return {
        movieLibrary,
        showLibrary,
        musicLibrary,
        movies: await findMovies(client, movieLibrary),
        ...requireValue(await findShow(client, showLibrary), 'a show with two seasons'),
        ...requireValue(await findAlbum(client, musicLibrary), 'a FLAC album with three tracks'),
    };
}
