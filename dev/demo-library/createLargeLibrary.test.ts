import { createLargeLibrary } from './createLargeLibrary';
import { foldText, getItemsOfType, removeLeadingArticle } from './items';

const OPTIONS = { movieCount: 500, albumCount: 10, trackCount: 100 };

function createMovieTitles(): string[] {
    const { itemsById } = createLargeLibrary(OPTIONS);
    return getItemsOfType(itemsById.values(), 'movie').map(movie => movie.title);
}

it.each([
    ['movie', 500],
    ['album', 10],
    ['track', 100],
] as const)('creates the requested %s count', (type, count) => {
    const { itemsById } = createLargeLibrary(OPTIONS);

    expect(getItemsOfType(itemsById.values(), type)).toHaveLength(count);
});

it('creates the same titles for the same seed', () => {
    expect(createMovieTitles()).toEqual(createMovieTitles());
});

it('has titles under digits and under every letter', () => {
    const initials = createMovieTitles().map(title => foldText(removeLeadingArticle(title))[0]);

    expect([...new Set(initials)].sort().join('')).toBe('127abcdefghijklmnopqrstuvwxyz');
});
