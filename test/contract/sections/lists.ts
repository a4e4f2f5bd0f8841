import type { MediaItem } from '@/domain/items';
import type { GetContract } from '../Contract';
import { createListQuery, getElement, getIds, listItems } from '../discoverItems';
import { findPlainMovie, markWatched } from '../playVideo';

function getInitial({ sortTitle }: MediaItem): string {
    return sortTitle.normalize('NFD').charAt(0).toUpperCase();
}

function sortDescending(values: number[]): number[] {
    return [...values].sort((first, second) => second - first);
}

export function describeLists(getContract: GetContract): void {
    it.each([
        ['movie', 'movieLibrary'],
        ['show', 'showLibrary'],
        ['artist', 'musicLibrary'],
        ['album', 'musicLibrary'],
        ['track', 'musicLibrary'],
    ] as const)('lists only items of the type %s', async (contentType, libraryKey) => {
        const contract = getContract();

        const items = await listItems(
            contract.client,
            createListQuery(contract[libraryKey], contentType),
        );

        expect(new Set(items.map(({ type }) => type))).toEqual(new Set([contentType]));
    });

    it('returns the requested range with the total count', async () => {
        const { client, movieLibrary } = getContract();
        const query = createListQuery(movieLibrary, 'movie');
        const longPage = await client.library.getItems(query, { startIndex: 0, limit: 5 });

        const page = await client.library.getItems(query, { startIndex: 2, limit: 2 });

        expect(getIds(page.items)).toEqual(getIds(longPage.items).slice(2, 4));
        expect(page.totalCount).toBe(longPage.totalCount);
        expect(page.totalCount).toBeGreaterThanOrEqual(5);
    });

    it.each(['addedAt', 'year'] as const)('sorts by %s in descending order', async sortField => {
        const { client, movieLibrary } = getContract();
        const overrides = { sortField, sortDirection: 'descending' } as const;

        const items = await listItems(client, createListQuery(movieLibrary, 'movie', overrides));

        const values = items.flatMap(item => item[sortField] ?? []);
        expect(values.length).toBeGreaterThan(1);
        expect(values).toEqual(sortDescending(values));
    });

    it('keeps the albums of an artist together when sorting by artist', async () => {
        const { client, musicLibrary } = getContract();
        const query = createListQuery(musicLibrary, 'album', { sortField: 'artist' });

        const albums = (await listItems(client, query)).filter(item => item.type === 'album');

        const names = albums.map(({ artistName }) => artistName);
        const runs = names.filter((name, index) => name !== names[index - 1]);
        expect(runs).toEqual([...new Set(names)]);
    });

    it('filters by one of the library’s genres', async () => {
        const { client, movieLibrary } = getContract();
        const genre = getElement(await client.library.getGenres(movieLibrary), 0);
        const query = createListQuery(movieLibrary, 'movie', { genreId: genre.id });

        const items = await listItems(client, query);

        const details = await Promise.all(items.map(({ id }) => client.library.getDetail(id)));
        expect(details).not.toHaveLength(0);
        details.forEach(({ genres }) => expect(genres).toContain(genre.name));
    });

    it('omits a watched movie from the unwatched list', async () => {
        const contract = getContract();
        const { item } = findPlainMovie(contract);
        await markWatched(contract, item.id);
        const query = createListQuery(contract.movieLibrary, 'movie', { isUnwatchedOnly: true });

        const items = await listItems(contract.client, query);

        expect(items).not.toHaveLength(0);
        expect(getIds(items)).not.toContain(item.id);
    });

    it.each([
        ['movie', 'movieLibrary', 'ascending'],
        ['movie', 'movieLibrary', 'descending'],
        ['album', 'musicLibrary', 'ascending'],
        ['artist', 'musicLibrary', 'ascending'],
    ] as const)(
        'finds the first %s of each letter (%s, %s)',
        async (contentType, libraryKey, sortDirection) => {
            const { client, [libraryKey]: library } = getContract();
            const query = createListQuery(library, contentType, { sortDirection });
            const initials = (await listItems(client, query)).map(getInitial);
            const letters = [...new Set(initials)].filter(initial => /[A-Z]/.test(initial));

            const indexes = await Promise.all(
                letters.map(letter => client.library.getLetterIndex(query, letter)),
            );

            expect(letters).not.toHaveLength(0);
            expect(indexes).toEqual(letters.map(letter => initials.indexOf(letter)));
        },
    );

    it('starts an ascending list at #', async () => {
        const { client, movieLibrary } = getContract();
        const query = createListQuery(movieLibrary, 'movie');

        expect(await client.library.getLetterIndex(query, '#')).toBe(0);
    });

    it.each([
        ['movie', 'movieLibrary'],
        ['show', 'showLibrary'],
        ['album', 'musicLibrary'],
    ] as const)('lists at most 20 recently added items of the type %s', async (type, key) => {
        const { client, [key]: library } = getContract();

        const items = await client.library.getRecentlyAdded(library);

        expect(new Set(items.map(item => item.type))).toEqual(new Set([type]));
        expect(items.length).toBeLessThanOrEqual(20);
    });

    it('lists recently added movies newest first', async () => {
        const { client, movieLibrary } = getContract();

        const items = await client.library.getRecentlyAdded(movieLibrary);

        const dates = items.flatMap(({ addedAt }) => addedAt ?? []);
        expect(dates).toHaveLength(items.length);
        expect(dates).toEqual(sortDescending(dates));
    });
}
