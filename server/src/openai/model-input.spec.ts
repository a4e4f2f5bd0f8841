import fc from 'fast-check';
import { createPlaylistRequest, createTracks } from '../../test/support/create-playlist-request';
import { createModelInput, SYSTEM_MESSAGE } from './model-input';

const MAX_INPUT_BYTES = 240_000;

describe('createModelInput', () => {
    it('gives the model row numbers in place of ids', () => {
        const tracks = [{ id: 'private-id', title: 'Depot Cat', year: 2020, playCount: 4 }];

        const { userMessage } = createModelInput(
            createPlaylistRequest({ tracks }),
            MAX_INPUT_BYTES,
        );

        expect(JSON.parse(userMessage).tracks).toEqual([
            [1, 'Depot Cat', null, null, null, 2020, 4],
        ]);
        expect(userMessage).not.toContain('private-id');
    });

    it('keeps any prompt and title inside its JSON string', () => {
        const text = fc.oneof(fc.string({ unit: 'binary' }), fc.json());

        fc.assert(
            fc.property(text, text, (prompt, title) => {
                const request = createPlaylistRequest({
                    prompt,
                    tracks: [{ id: '1', title, playCount: 0 }],
                });

                expect(
                    JSON.parse(createModelInput(request, MAX_INPUT_BYTES).userMessage),
                ).toMatchObject({
                    description: prompt,
                    tracks: [[1, title, null, null, null, null, 0]],
                });
            }),
            { seed: 1 },
        );
    });

    it('fits 2,000 ordinary tracks in the default budget', () => {
        const request = createPlaylistRequest({ tracks: createTracks(2_000) });

        expect(createModelInput(request, MAX_INPUT_BYTES).trackIds).toHaveLength(2_000);
    });

    it('keeps the first tracks when the budget is exceeded', () => {
        const request = createPlaylistRequest({ tracks: createTracks(2_000) });

        const { userMessage, trackIds } = createModelInput(request, 10_000);

        expect(Buffer.byteLength(SYSTEM_MESSAGE + userMessage)).toBeLessThanOrEqual(10_000);
        expect(trackIds[0]).toBe('id-1');
        expect(JSON.parse(userMessage).tracks).toHaveLength(trackIds.length);
    });
});
