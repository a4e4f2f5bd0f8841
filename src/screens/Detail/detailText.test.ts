import type { ItemDetail } from '@/domain/items';
import { createEpisode, createMovie, createProgress } from '../../../test/fixtures/factories';
import {
    formatEpisodeReference,
    formatEpisodeStatus,
    formatFacts,
    formatSeasonHeading,
    getPeople,
} from './detailText';

const DETAIL: ItemDetail = {
    item: createMovie(),
    overview: null,
    genres: [],
    contentRating: null,
    communityRating: null,
    logoPath: null,
    directors: [],
    cast: [],
    versions: [],
};

describe('formatFacts', () => {
    it("gives a movie's year, runtime and first two genres", () => {
        const genres = ['Adventure', 'Drama', 'Thriller'];

        expect(formatFacts({ ...DETAIL, genres })).toBe('2020 · 10 min · Adventure, Drama');
    });

    it('gives one genre when two would not fit the line', () => {
        const genres = ['Mystery', 'Science Fiction'];

        expect(formatFacts({ ...DETAIL, genres })).toBe('2020 · 10 min · Mystery');
    });

    it('omits an unknown runtime', () => {
        const item = createMovie({ progress: createProgress({ durationMs: 0 }) });

        expect(formatFacts({ ...DETAIL, item })).toBe('2020');
    });
});

describe('formatEpisodeStatus', () => {
    it.each([
        ['10 min', {}],
        ['10 min · Watched', { isWatched: true }],
        ['4 min left', { positionMs: 360_000 }],
    ])('gives "%s"', (expected, progress) => {
        expect(formatEpisodeStatus(createEpisode({ progress: createProgress(progress) }))).toBe(
            expected,
        );
    });
});

describe('formatEpisodeReference', () => {
    it('names an episode without a number by its title', () => {
        const episode = createEpisode({ title: 'Pilot', episodeNumber: null });

        expect(formatEpisodeReference(episode)).toBe('Pilot');
    });
});

describe('formatSeasonHeading', () => {
    it.each([
        [2, 'More in Season 2'],
        [0, 'More in Specials'],
        [null, 'More Episodes'],
    ])('names season %s', (seasonNumber, expected) => {
        expect(formatSeasonHeading(createEpisode({ seasonNumber }))).toBe(expected);
    });
});

describe('getPeople', () => {
    it('lists the directors after the cast', () => {
        const cast = [{ name: 'Josie Calder', role: 'Tess', photoPath: null }];

        const people = getPeople({ ...DETAIL, cast, directors: ['Dana Whitlow'] });

        expect(people.map(person => person.role)).toEqual(['Tess', 'Director']);
    });
});
