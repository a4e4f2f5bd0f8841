import { findLetterIndex, getItemLetter } from './indexLetters';

const ITEMS = ['9 floors', 'Aphelion', 'Crown', 'Été', 'Zenith'].map(sortTitle => ({ sortTitle }));

it.each([
    ['aphelion', 'A'],
    ['Été', 'E'],
    ['Ødegren', 'O'],
    ['0000000009 floors', '#'],
    ['', '#'],
    ['千尋', 'Z'],
])('files %j under %s', (sortTitle, expectedLetter) => {
    expect(getItemLetter({ sortTitle })).toBe(expectedLetter);
});

it('finds the first item under a letter', () => {
    expect(findLetterIndex(ITEMS, 'E', 'ascending')).toBe(3);
});

it('finds the next item for a letter without items', () => {
    expect(findLetterIndex(ITEMS, 'B', 'ascending')).toBe(2);
});

it('finds a letter in a descending list', () => {
    expect(findLetterIndex([...ITEMS].reverse(), 'C', 'descending')).toBe(2);
});

it('gives the length of the list for a letter after its last item', () => {
    expect(findLetterIndex(ITEMS.slice(0, 3), 'X', 'ascending')).toBe(3);
});
