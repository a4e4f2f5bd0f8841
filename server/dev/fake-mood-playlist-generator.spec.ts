import { createPlaylistRequest, createTracks } from '../test/support/create-playlist-request';
import { FakeMoodPlaylistGenerator } from './fake-mood-playlist-generator';

const tracks = [
    ...createTracks(30),
    { id: 'synthwave', title: 'Coast Road', genre: 'Synthwave', playCount: 0 },
    { id: 'hip-hop', title: 'Four Track', genre: 'Hip-Hop', playCount: 0 },
];

function generatePlaylist(prompt: string): Promise<string[]> {
    return new FakeMoodPlaylistGenerator().generatePlaylist(
        createPlaylistRequest({ prompt, tracks }),
    );
}

describe('FakeMoodPlaylistGenerator', () => {
    it.each([
        ['A night drive', 'synthwave'],
        ['hip hop for dinner', 'hip-hop'],
    ])('starts %j with the %s track', async (prompt, expectedId) => {
        expect((await generatePlaylist(prompt))[0]).toBe(expectedId);
    });

    it('fills the length when no word matches', async () => {
        expect(await generatePlaylist('xyzzy')).toHaveLength(10);
    });
});
