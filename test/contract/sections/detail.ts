import type { GetContract } from '../Contract';
import { getElement, requireValue } from '../discoverItems';
import { findPlainMovie } from '../playVideo';

export function describeDetail(getContract: GetContract): void {
    it('describes the file of a movie', () => {
        const { versions } = findPlainMovie(getContract());

        expect(getElement(versions, 0)).toMatchObject({
            index: 0,
            bitrateKbps: expect.any(Number),
            video: { width: expect.any(Number), height: expect.any(Number), hdr: 'none' },
        });
    });

    it('numbers the embedded audio tracks from zero', () => {
        const versions = getContract().movies.flatMap(movie => movie.versions);
        const { audioTracks } = requireValue(
            versions.find(version => version.audioTracks.length > 1),
            'a movie with two audio tracks',
        );

        expect(audioTracks.map(track => track.embeddedIndex).slice(0, 2)).toEqual([0, 1]);
    });

    it.each(['show', 'album'] as const)('describes a %s, which has no versions', async type => {
        const { client, [type]: item } = getContract();

        const detail = await client.library.getDetail(item.id);

        expect(detail).toMatchObject({ item: { id: item.id, type }, versions: [] });
    });

    it('describes the artist of an album', async () => {
        const { client, album } = getContract();

        const { item } = await client.library.getDetail(requireValue(album.artistId, 'an artist'));

        expect(item).toMatchObject({ type: 'artist', title: album.artistName });
    });

    it('serves a poster from a URL without the token', async () => {
        const { client, movies, token } = getContract();
        const posterPaths = movies.flatMap(({ item }) => item.posterPath ?? []);

        const { uri, headers } = client.getImageSource(getElement(posterPaths, 0), 200);

        const response = await fetch(uri, { headers });
        expect(response.headers.get('Content-Type')).toMatch(/^image\//);
        expect(uri).not.toContain(token);
    });
}
