import { Test } from '@nestjs/testing';
import { FakePlaylistGenerator } from '../../test/fakes/fake-playlist-generator';
import { createPlaylistRequest, createTracks } from '../../test/support/create-playlist-request';
import { PlaylistGenerator } from '../playlist-generator/playlist-generator';
import { RateLimitService } from '../rate-limit/rate-limit.service';
import { DjService } from './dj.service';

const rateLimitService = { countClientRequest: jest.fn(), countModelCall: jest.fn() };

async function buildPlaylist(
    generatedIds: string[],
    signal = new AbortController().signal,
): Promise<string[]> {
    const module = await Test.createTestingModule({
        providers: [
            DjService,
            { provide: RateLimitService, useValue: rateLimitService },
            { provide: PlaylistGenerator, useValue: new FakePlaylistGenerator(generatedIds) },
        ],
    }).compile();
    const request = createPlaylistRequest({ playlistLength: 10, tracks: createTracks(20) });
    return (await module.get(DjService).buildPlaylist(request, '127.0.0.1', signal)).trackIds;
}

beforeEach(() => jest.clearAllMocks());

describe('DjService', () => {
    it('drops an id that is not in the request', async () => {
        expect(await buildPlaylist(['id-2', 'id-21', 'id-1'])).toEqual(['id-2', 'id-1']);
    });

    it('drops a repeated id', async () => {
        expect(await buildPlaylist(['id-2', 'id-1', 'id-2'])).toEqual(['id-2', 'id-1']);
    });

    it('returns at most playlistLength ids', async () => {
        const allIds = createTracks(20).map(track => track.id);

        expect(await buildPlaylist(['unknown', ...allIds])).toEqual(allIds.slice(0, 10));
    });

    it('counts no model call for a client that has disconnected', async () => {
        await expect(buildPlaylist(['id-1'], AbortSignal.abort())).rejects.toMatchObject({
            name: 'AbortError',
        });

        expect(rateLimitService.countModelCall).not.toHaveBeenCalled();
    });
});
