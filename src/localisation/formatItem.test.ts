import { createAlbum, createEpisode, createMovie, createShow } from '../../test/fixtures/factories';
import { formatEpisodeCode, formatItemCaption, formatItemTitle } from './formatItem';

describe('formatEpisodeCode', () => {
    it.each([
        [1, 3, 'S1 · E3'],
        [1, 0, 'S1 · E0'],
        [0, 2, 'Special · E2'],
        [null, 4, 'E4'],
        [null, null, ''],
    ])('formats season %s, episode %s as "%s"', (seasonNumber, episodeNumber, expected) => {
        expect(formatEpisodeCode({ seasonNumber, episodeNumber })).toBe(expected);
    });
});

describe('formatItemTitle', () => {
    it("gives an episode its show's title", () => {
        expect(formatItemTitle(createEpisode({ showTitle: 'Unfenced' }))).toBe('Unfenced');
    });
});

describe('formatItemCaption', () => {
    it.each([
        ['a movie', createMovie({ year: 2020 }), '2020'],
        ['a movie without a year', createMovie({ year: null }), ''],
        ['a show', createShow({ seasonCount: 2 }), '2 seasons'],
        ['a show without a season count', createShow({ seasonCount: null, year: 2022 }), '2022'],
        ['an episode', createEpisode({ title: 'Vacancy' }), 'S1 · E1 · Vacancy'],
        ['an album', createAlbum({ artistName: 'Wren Tallow' }), 'Wren Tallow'],
    ])('describes %s', (_name, item, expected) => {
        expect(formatItemCaption(item)).toBe(expected);
    });
});
