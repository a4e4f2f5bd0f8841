import fc from 'fast-check';
import { findNamedIds, findNamedPeriods } from './promptTerms';

function isNamed(prompt: string, name: string): boolean {
    return findNamedIds(prompt, [{ id: 'id', name }]).length > 0;
}

describe('findNamedIds', () => {
    it.each([
        ['bossa nova for dinner', 'Bossa Nova'],
        ['some HIP HOP', 'Hip-Hop'],
        ['lofi beats', 'Lo-Fi'],
        ['drum and bass', 'Drum & Bass'],
        ['r&b, slow', 'R&B'],
        ['elodie varnier at night', 'Élodie Varnier'],
        ['Wren Tallow’s early songs', 'Wren Tallow'],
        ['like paper lanterns', 'The Paper Lanterns'],
        ['夜のジャズを聴きたい', 'ジャズ'],
    ])('finds that %j names %j', (prompt, name) => {
        expect(isNamed(prompt, name)).toBe(true);
    });

    it.each([
        ['popular songs', 'Pop'],
        ['nova and bossa', 'Bossa Nova'],
        ['a quiet day', 'A'],
        ['loud!!!', '!!!'],
    ])('finds that %j does not name %j', (prompt, name) => {
        expect(isNamed(prompt, name)).toBe(false);
    });

    it('keeps the four longest names', () => {
        const names = ['pop', 'jazz', 'house', 'techno', 'ambient'];

        const ids = findNamedIds(
            names.join(' '),
            names.map(name => ({ id: name, name })),
        );

        expect(ids).toEqual(['ambient', 'techno', 'house', 'jazz']);
    });

    it('finds a name whatever text surrounds it', () => {
        const text = fc.string({ unit: 'grapheme', maxLength: 40 });

        fc.assert(
            fc.property(text, text, (before, after) =>
                isNamed(`${before} bossa nova ${after}`, 'Bossa Nova'),
            ),
            { seed: 1 },
        );
    });
});

describe('findNamedPeriods', () => {
    it.each([
        ['80s rock', 1980],
        ['the ’80’s', 1980],
        ['1960s jazz', 1960],
        ['1920s swing', 1920],
        ['Nineties', 1990],
        ['00s pop', 2000],
        ['2010S', 2010],
    ])('reads %j as the decade from %d', (prompt, firstYear) => {
        const [years] = findNamedPeriods(prompt);

        expect([years?.at(0), years?.at(-1)]).toEqual([firstYear, firstYear + 9]);
    });

    it('reads a single year', () => {
        expect(findNamedPeriods('summer of 1977')).toEqual([[1977]]);
    });

    it('ignores other numbers', () => {
        expect(findNamedPeriods('50 songs at 120 bpm for 180s')).toEqual([]);
    });
});
