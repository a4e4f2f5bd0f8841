import { mapLibrary } from './libraries';
import { mapDetail } from './mapDetail';
import { mapItem } from './mapItem';

const MOVIE = { Id: 'm1', Name: 'The Ferry', Type: 'Movie' };
const EPISODE = { Id: 'e1', Name: 'Pilot', Type: 'Episode', SeriesId: 's1' };
const TRACK = { Id: 't1', Name: 'Tide', Type: 'Audio' };

describe('mapItem', () => {
    it('converts ticks and dates with seven fractional digits', () => {
        const item = mapItem({
            ...MOVIE,
            RunTimeTicks: 60_000_000_000,
            UserData: {
                PlaybackPositionTicks: 24_000_000_000,
                Played: true,
                LastPlayedDate: '2026-03-01T10:00:00.1234567Z',
            },
        });

        expect(item).toMatchObject({
            progress: {
                positionMs: 2_400_000,
                durationMs: 6_000_000,
                isWatched: true,
                updatedAt: Date.UTC(2026, 2, 1, 10, 0, 0, 123),
            },
        });
    });

    it.each([undefined, null])('gives defaults for fields that are %s', value => {
        const fields = { UserData: value, ImageTags: value, SortName: value, DateCreated: value };

        expect(mapItem({ ...MOVIE, ...fields })).toEqual({
            id: 'm1',
            type: 'movie',
            title: 'The Ferry',
            sortTitle: 'The Ferry',
            year: null,
            addedAt: null,
            posterPath: null,
            backdropPath: null,
            progress: { positionMs: 0, durationMs: 0, isWatched: false, updatedAt: null },
        });
    });

    it.each([
        ['a row that is not an object', null],
        ['a row without an id', { ...MOVIE, Id: null }],
        ['an unknown type', { ...MOVIE, Type: 'Hologram' }],
        ['an episode without a show', { ...EPISODE, SeriesId: null }],
        ['a missing episode', { ...EPISODE, LocationType: 'Virtual' }],
        ['a video playlist', { ...MOVIE, Type: 'Playlist', MediaType: 'Video' }],
    ])('skips %s', (_description, row) => {
        expect(mapItem(row)).toBeNull();
    });

    it('keeps a season that has no directory', () => {
        const item = mapItem({ ...EPISODE, Type: 'Season', LocationType: 'Virtual' });

        expect(item).toMatchObject({ type: 'season', seasonNumber: null });
    });

    it('uses an episode’s own image as its still, and the show’s as its poster', () => {
        const item = mapItem({
            ...EPISODE,
            ImageTags: { Primary: 'a' },
            SeriesPrimaryImageTag: 'b',
        });

        expect(item).toMatchObject({
            stillPath: '/Items/e1/Images/Primary?tag=a',
            posterPath: '/Items/s1/Images/Primary?tag=b',
        });
    });

    it('uses the show’s backdrop for an episode without a still', () => {
        const row = { ...EPISODE, ParentBackdropItemId: 's1', ParentBackdropImageTags: ['c'] };

        expect(mapItem(row)).toMatchObject({ stillPath: '/Items/s1/Images/Backdrop?tag=c' });
    });

    it('names a compilation track’s own artists and links to the album artist', () => {
        const item = mapItem({
            ...TRACK,
            Artists: ['Ada', 'Bo'],
            ArtistItems: [{ Id: 'ada' }],
            AlbumArtist: 'Various Artists',
            AlbumArtists: [{ Id: 'various' }],
        });

        expect(item).toMatchObject({ artistName: 'Ada, Bo', artistId: 'various' });
    });

    it('reads an untagged track', () => {
        const item = mapItem({ ...TRACK, Artists: [] });

        expect(item).toMatchObject({ artistName: null, albumId: null, genres: [], file: null });
    });

    it('ignores the unset date of a show’s newest episode', () => {
        const item = mapItem({
            ...MOVIE,
            Type: 'Series',
            DateCreated: '2026-03-01T00:00:00Z',
            DateLastMediaAdded: '0001-01-01T00:00:00.0000000Z',
        });

        expect(item?.addedAt).toBe(Date.UTC(2026, 2, 1));
    });
});

describe('mapDetail', () => {
    it('separates directors from the cast', () => {
        const detail = mapDetail({
            ...MOVIE,
            People: [
                { Id: 'p1', Name: 'Ada', Type: 'Actor', Role: '', PrimaryImageTag: 'd' },
                { Id: 'p2', Name: 'Bo', Type: 'Director' },
                { Id: 'p3', Name: 'Cy', Type: 'Puppeteer' },
            ],
        });

        expect(detail).toMatchObject({
            directors: ['Bo'],
            cast: [{ name: 'Ada', role: null, photoPath: '/Items/p1/Images/Primary?tag=d' }],
        });
    });

    it('reports a malformed item as an invalid response', () => {
        expect(() => mapDetail({})).toThrow(expect.objectContaining({ kind: 'invalidResponse' }));
    });
});

describe('mapLibrary', () => {
    it.each([
        ['tvshows', 'show'],
        [undefined, 'mixed'],
        [null, 'mixed'],
        ['books', undefined],
    ])('gives the collection type %s the type %s', (CollectionType, expectedType) => {
        expect(mapLibrary({ Id: 'l1', Name: 'Family', CollectionType })?.type).toBe(expectedType);
    });
});
