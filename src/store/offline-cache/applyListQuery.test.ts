import type { MediaItem } from '@/domain/items';
import { createDefaultListQuery, type ListQuery } from '@/domain/library';
import {
    createAlbum,
    createMovie,
    createProgress,
    createShow,
} from '../../../test/fixtures/factories';
import { applyListQuery } from './applyListQuery';

const LIST_QUERY = createDefaultListQuery('library-1', 'mixed');

const MOVIES = [
    createMovie({ title: 'Fathom', year: 2001, addedAt: 1 }),
    createMovie({ title: 'The Keeper', sortTitle: 'Keeper', year: null, addedAt: 3 }),
    createMovie({ title: 'Été', year: 2001, addedAt: 4 }),
    createMovie({ title: 'Paper', year: 1990, addedAt: 2 }),
];

function listTitles(items: MediaItem[], overrides: Partial<ListQuery>): string[] {
    return applyListQuery(items, { ...LIST_QUERY, ...overrides }).map(item => item.title);
}

it.each([
    ['title', 'ascending', ['Été', 'Fathom', 'The Keeper', 'Paper']],
    ['title', 'descending', ['Paper', 'The Keeper', 'Fathom', 'Été']],
    ['addedAt', 'descending', ['Été', 'The Keeper', 'Paper', 'Fathom']],
    ['year', 'ascending', ['The Keeper', 'Paper', 'Été', 'Fathom']],
    ['year', 'descending', ['Été', 'Fathom', 'Paper', 'The Keeper']],
] as const)('sorts by %s, %s, and then by title', (sortField, sortDirection, expectedTitles) => {
    expect(listTitles(MOVIES, { sortField, sortDirection })).toEqual(expectedTitles);
});

it('sorts albums by artist', () => {
    const albums = [
        createAlbum({ title: 'A', artistName: 'Wren' }),
        createAlbum({ title: 'B', artistName: 'Élodie' }),
    ];

    expect(listTitles(albums, { sortField: 'artist' })).toEqual(['B', 'A']);
});

it('omits watched movies and shows from an unwatched list', () => {
    const items = [
        createMovie({ title: 'Watched movie', progress: createProgress({ isWatched: true }) }),
        createShow({ title: 'Watched show', isWatched: true }),
        createMovie({ title: 'New movie' }),
        createShow({ title: 'New show' }),
    ];

    expect(listTitles(items, { isUnwatchedOnly: true })).toEqual(['New movie', 'New show']);
});
