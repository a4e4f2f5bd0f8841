import { createSuggestions } from './suggestions';

describe('createSuggestions', () => {
    it('prefers a cover from a fitting genre', () => {
        const covers = [
            { path: 'synthwave', genres: ['Synthwave'] },
            { path: 'punk', genres: ['Punk'] },
        ];

        expect(createSuggestions(covers)[0]).toMatchObject({
            title: 'Night drive',
            coverPath: 'synthwave',
        });
    });

    it('uses each cover once', () => {
        const suggestions = createSuggestions([{ path: 'punk', genres: ['Punk'] }]);

        expect(suggestions.map(({ coverPath }) => coverPath)).toEqual([
            'punk',
            null,
            null,
            null,
            null,
            null,
        ]);
    });
});
