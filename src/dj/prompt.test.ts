import { createPlaylistName, isPromptValid, normalizePrompt } from './prompt';

describe('normalizePrompt', () => {
    it('gives typed text the form of clean text', () => {
        expect(normalizePrompt('  cafe\u0301\n\tmusic\u00a0 ')).toBe('café music');
    });

    it('never ends in half of a surrogate pair', () => {
        expect(normalizePrompt(`${'x'.repeat(199)}🎷`)).toBe('x'.repeat(199));
    });
});

describe('isPromptValid', () => {
    it.each([
        ['pop', true],
        ['ab', false],
        [' a \n ', false],
        ['🎷🎷', false],
    ])('gives %j the result %s', (text, expected) => {
        expect(isPromptValid(text)).toBe(expected);
    });
});

describe('createPlaylistName', () => {
    it.each([
        ['rainy Sunday morning, cooking slowly', 'Rainy Sunday morning'],
        ['Feel-good songs - loud', 'Feel-good songs'],
        ['R.E.M and friends', 'R.E.M and friends'],
        ['ok, something calm', 'Ok, something calm'],
        [
            'songs for a very long train ride through the mountains',
            'Songs for a very long train ride through',
        ],
        ['x'.repeat(60), `X${'x'.repeat(39)}`],
    ])('names %j %j', (prompt, expectedName) => {
        expect(createPlaylistName(prompt)).toBe(expectedName);
    });
});
