import { mapItem, mapItemDetail, mapItemsOfType } from './mapItem';

describe('mapItem', () => {
    it('reads numbers that are sent as strings, and ids that are sent as numbers', () => {
        const row = {
            ratingKey: 12,
            type: 'movie',
            year: '2019',
            addedAt: '1700000000',
            duration: '600000',
            viewOffset: '240000',
            viewCount: '1',
            lastViewedAt: '1700000500',
        };

        expect(mapItem(row)).toMatchObject({
            id: '12',
            year: 2019,
            addedAt: 1_700_000_000_000,
            progress: {
                positionMs: 240_000,
                durationMs: 600_000,
                isWatched: true,
                updatedAt: 1_700_000_500_000,
            },
        });
    });

    it('gives defaults for the fields that a row omits', () => {
        expect(mapItem({ ratingKey: '1', type: 'movie', title: 'Unfenced', year: null })).toEqual({
            id: '1',
            type: 'movie',
            title: 'Unfenced',
            sortTitle: 'Unfenced',
            year: null,
            addedAt: null,
            posterPath: null,
            backdropPath: null,
            progress: { positionMs: 0, durationMs: 0, isWatched: false, updatedAt: null },
        });
    });

    it("uses the show's poster for an episode, and the episode's thumb as its still", () => {
        const row = {
            ratingKey: '3',
            type: 'episode',
            grandparentRatingKey: '1',
            thumb: '/still',
            grandparentThumb: '/poster',
        };

        expect(mapItem(row)).toMatchObject({ posterPath: '/poster', stillPath: '/still' });
    });

    it('counts the unwatched episodes of a show', () => {
        const row = { ratingKey: '1', type: 'show', leafCount: 10, viewedLeafCount: '4' };

        expect(mapItem(row)).toMatchObject({ unwatchedCount: 6, isWatched: false });
    });

    it('does not report a show without episodes as watched', () => {
        expect(mapItem({ ratingKey: '1', type: 'show' })).toMatchObject({ isWatched: false });
    });

    it("prefers a track's own artist to the album artist", () => {
        const row = {
            ratingKey: '1',
            type: 'track',
            originalTitle: 'Wren Tallow',
            grandparentTitle: 'Various Artists',
        };

        expect(mapItem(row)).toMatchObject({ artistName: 'Wren Tallow' });
    });

    it.each([
        [10, true],
        [6, false],
        [undefined, false],
    ])('maps the track rating %s to isFavorite %s', (userRating, isFavorite) => {
        expect(mapItem({ ratingKey: '1', type: 'track', userRating })).toMatchObject({
            isFavorite,
        });
    });

    it.each([
        ['1', false],
        ['0', true],
    ])('maps the playlist flag smart="%s" to isEditable %s', (smart, isEditable) => {
        expect(mapItem({ ratingKey: '1', type: 'playlist', smart })).toMatchObject({ isEditable });
    });
});

describe('mapItemsOfType', () => {
    it('skips malformed rows and unknown types', () => {
        const rows = [
            null,
            { type: 'movie' },
            { ratingKey: '1', type: 'clip' },
            { ratingKey: '2', type: 'movie' },
        ];

        expect(mapItemsOfType(rows, 'movie').map(movie => movie.id)).toEqual(['2']);
    });
});

describe('mapItemDetail', () => {
    it('removes the country from a content rating', () => {
        const detail = mapItemDetail({ ratingKey: '1', type: 'movie', contentRating: 'gb/12A' });

        expect(detail?.contentRating).toBe('12A');
    });

    it("keeps the server's index of a version that follows a malformed one", () => {
        const Media = [{ id: 1 }, { id: 2, Part: [{ id: 20, key: '/library/parts/20/file.mp4' }] }];

        const detail = mapItemDetail({ ratingKey: '1', type: 'movie', Media });

        expect(detail?.versions).toMatchObject([{ id: '2', index: 1 }]);
    });
});
