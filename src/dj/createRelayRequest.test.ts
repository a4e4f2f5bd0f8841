import fc from 'fast-check';
import type { Track } from '@/domain/items';
import { getRequestError } from '../../dev/fake-servers/dj-relay/getRequestError';
import { createTrack } from '../../test/fixtures/factories';
import { createRelayRequest } from './createRelayRequest';

const REQUEST = { prompt: 'Night drive', playlistLength: 10 } as const;

function serializeBody(tracks: Track[]): string {
    return JSON.stringify(createRelayRequest(REQUEST, tracks).body);
}

describe('createRelayRequest', () => {
    it("replaces the server's ids with request-local ones", () => {
        const tracks = [createTrack({ id: 'a1f3' }), createTrack({ id: '9c2e' })];

        const { body, tracksById } = createRelayRequest(REQUEST, tracks);

        expect(body.tracks.map(({ id }) => id)).toEqual(['1', '2']);
        expect(tracksById.get('2')).toBe(tracks[1]);
    });

    it('omits missing fields', () => {
        const track = createTrack({
            title: 'Depot Cat',
            artistName: null,
            albumTitle: ' ',
            genres: [],
            year: 0,
            playCount: 0,
        });

        expect(JSON.parse(serializeBody([track])).tracks).toEqual([
            { id: '1', title: 'Depot Cat', playCount: 0 },
        ]);
    });

    it('truncates a long field to 100 characters', () => {
        const { body } = createRelayRequest(REQUEST, [
            createTrack({ albumTitle: 'x'.repeat(300) }),
        ]);

        expect(body.tracks[0]?.album).toBe('x'.repeat(100));
    });

    it('drops the last tracks when long tags would exceed 2 MB', () => {
        const text = '音'.repeat(100);
        const track = createTrack({
            title: text,
            artistName: text,
            albumTitle: text,
            genres: [text],
        });

        const byteCount = Buffer.byteLength(serializeBody(Array(2_000).fill(track)));

        expect(byteCount).toBeLessThanOrEqual(2 * 1024 * 1024);
        expect(byteCount).toBeGreaterThan(2_000_000);
    });

    it("satisfies the relay's schema for any tags", () => {
        const text = fc.string({ unit: 'binary', maxLength: 150, size: 'max' });
        const tags = fc.record({
            title: text,
            artistName: fc.option(text),
            albumTitle: fc.option(text),
            genres: fc.array(text, { maxLength: 3 }),
            year: fc.option(fc.integer()),
            playCount: fc.integer(),
        });

        fc.assert(
            fc.property(tags, fields => {
                expect(
                    getRequestError(JSON.parse(serializeBody([createTrack(fields)]))),
                ).toBeNull();
            }),
            { seed: 1 },
        );
    });
});
