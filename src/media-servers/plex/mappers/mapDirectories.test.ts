import { countItemsBeforeLetter, mapLibrary } from './mapDirectories';

describe('mapLibrary', () => {
    it('maps an artist section to a music library', () => {
        const library = mapLibrary({ key: 3, title: 'Music', type: 'artist' });

        expect(library).toEqual({ id: '3', title: 'Music', type: 'music' });
    });

    it('skips a photo library', () => {
        expect(mapLibrary({ key: '4', title: 'Photos', type: 'photo' })).toBeNull();
    });
});

describe('countItemsBeforeLetter', () => {
    const rows = [
        { title: '#', size: 1 },
        { title: 'A', size: '2' },
        { title: 'É', size: 4 },
        { title: 'M', size: 8 },
        { title: '千', size: 16 },
    ];

    it.each([
        ['#', 'ascending', 0],
        ['E', 'ascending', 3],
        ['G', 'ascending', 7],
        ['M', 'descending', 16],
        ['#', 'descending', 30],
    ] as const)('counts the items before %s in %s order', (letter, direction, expectedCount) => {
        expect(countItemsBeforeLetter(rows, letter, direction)).toBe(expectedCount);
    });
});
