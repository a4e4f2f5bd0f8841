import request from 'supertest';
import { createPlaylistRequest, createTracks } from './support/create-playlist-request';
import { setUpRelayTests } from './support/set-up-relay-tests';

const { startRelay } = setUpRelayTests();

const MINIMAL_TRACK = { id: 'id-1', title: 'Untitled', playCount: 0 };

function createTrackFields(overrides: object): object {
    return { tracks: [{ ...MINIMAL_TRACK, ...overrides }] };
}

describe('POST /dj', () => {
    it("returns the generator's ids", async () => {
        const relay = await startRelay();

        const response = await relay.postDj();

        expect(response.status).toBe(200);
        expect(response.body).toEqual({ trackIds: ['id-3', 'id-1', 'id-2'] });
    });

    it('accepts a track without its optional fields', async () => {
        const relay = await startRelay();

        const response = await relay.postDj(createPlaylistRequest({ tracks: [MINIMAL_TRACK] }));

        expect(response.body).toEqual({ trackIds: ['id-1'] });
    });

    it('accepts 2,000 tracks with every text at its limit', async () => {
        const relay = await startRelay();
        const text = 'é'.repeat(100);
        const tracks = createTracks(2_000).map(track => ({
            ...track,
            title: text,
            artist: text,
            album: text,
            genre: text,
        }));

        const response = await relay.postDj(
            createPlaylistRequest({ prompt: 'x'.repeat(200), tracks }),
        );

        expect(response.status).toBe(200);
    });

    it.each([
        ['a prompt of 2 characters', { prompt: 'ab' }, 'prompt: '],
        ['a prompt of spaces', { prompt: '     ' }, 'prompt: '],
        ['a prompt of 201 characters', { prompt: 'x'.repeat(201) }, 'prompt: '],
        ['a missing prompt', { prompt: undefined }, 'prompt: '],
        ['a length of 11', { playlistLength: 11 }, 'playlistLength: '],
        ['a length as a string', { playlistLength: '10' }, 'playlistLength: '],
        ['no tracks', { tracks: [] }, 'tracks: '],
        ['2,001 tracks', { tracks: createTracks(2_001) }, 'tracks: '],
        ['a numeric id', createTrackFields({ id: 1 }), 'tracks.0.id: '],
        [
            'a title of 101 characters',
            createTrackFields({ title: 'x'.repeat(101) }),
            'tracks.0.title: ',
        ],
        ['a null artist', createTrackFields({ artist: null }), 'tracks.0.artist: '],
        ['a negative play count', createTrackFields({ playCount: -1 }), 'tracks.0.playCount: '],
        ['an unknown field', { userName: 'maya' }, 'userName'],
        ['an unknown track field', createTrackFields({ filePath: '/music' }), 'filePath'],
    ])('refuses %s with a 400 that names the field', async (_name, fields, expectedText) => {
        const relay = await startRelay();

        const response = await relay.postDj({ ...createPlaylistRequest(), ...fields });

        expect(response.body).toEqual({
            statusCode: 400,
            message: expect.stringContaining(expectedText),
        });
    });

    it('refuses truncated JSON with a 400', async () => {
        const relay = await startRelay();

        const response = await relay.postDj('{"prompt":"Rainy');

        expect(response.body).toEqual({
            statusCode: 400,
            message: expect.stringContaining('JSON'),
        });
    });

    it('refuses a form with a 400', async () => {
        const relay = await startRelay();

        const response = await request(relay.url)
            .post('/dj')
            .type('form')
            .send({ prompt: 'Rainy' });

        expect(response.body).toEqual({
            statusCode: 400,
            message: expect.stringContaining('body: '),
        });
    });

    it('refuses a body above 2 MB with a 413', async () => {
        const relay = await startRelay();

        const response = await relay.postDj(
            createPlaylistRequest({ tracks: createTracks(20_000) }),
        );

        expect(response.body).toEqual({ statusCode: 413, message: 'body: Exceeds 2097152 bytes' });
    });

    it('names only the count when far too many tracks are sent', async () => {
        const relay = await startRelay();
        const tracks = Array.from({ length: 600_000 }, () => ({}));

        const response = await relay.postDj({ ...createPlaylistRequest(), tracks });

        expect(response.body).toEqual({
            statusCode: 400,
            message: expect.stringMatching(/^tracks: [^;]*2000[^;]*$/),
        });
    });
});
