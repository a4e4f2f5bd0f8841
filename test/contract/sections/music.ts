import type { Track } from '@/domain/items';
import type { TrackFilter } from '@/media-servers/MediaServerClient';
import { addCleanup } from '../../support/cleanup';
import type { GetContract } from '../Contract';
import { FIRST_PAGE, getElement, getIds, requireValue } from '../discoverItems';

export function describeMusic(getContract: GetContract): void {
    function getArtistId(): string {
        return requireValue(getContract().album.artistId, 'an album with an artist');
    }

    function findTracks(filter: Partial<TrackFilter>): Promise<Track[]> {
        const { client, musicLibrary } = getContract();
        return client.music.findTracks({
            libraryId: musicLibrary.id,
            order: 'random',
            limit: 200,
            ...filter,
        });
    }

    it('lists the tracks of an album in disc and track order', () => {
        const positions = getContract().tracks.map(
            ({ discNumber, trackNumber }) => (discNumber ?? 1) * 1000 + (trackNumber ?? 0),
        );

        expect(positions).toEqual([...new Set(positions)].sort((first, second) => first - second));
    });

    it('gives the bit depth and sample rate of a FLAC track', () => {
        const { album, tracks } = getContract();

        expect(getElement(tracks, 0)).toMatchObject({
            albumId: album.id,
            file: { bitDepth: expect.any(Number), sampleRateHz: expect.any(Number) },
        });
    });

    it('lists the albums of an artist', async () => {
        const { client, album } = getContract();

        const albums = await client.music.getArtistAlbums(getArtistId());

        expect(getIds(albums)).toContain(album.id);
        expect(new Set(albums.map(({ artistId }) => artistId))).toEqual(new Set([album.artistId]));
    });

    it('lists the most played track of an artist first', async () => {
        const { client, tracks } = getContract();
        const track = getElement(tracks, -1);
        const { session } = await client.playback.openAudioStream(track, 'original');
        const report = { session, durationMs: track.durationMs };
        addCleanup(() => client.progress.setWatched(track.id, false));
        await client.progress.sendReport({ ...report, event: 'start', positionMs: 0 });
        await client.progress.sendReport({
            ...report,
            event: 'stop',
            positionMs: track.durationMs,
        });

        const { items } = await client.music.getArtistTracks(getArtistId(), FIRST_PAGE);

        expect(items[0]).toMatchObject({ id: track.id, playCount: 1 });
    });

    it('returns tracks in the order of the ids, with repeats', async () => {
        const { client, tracks } = getContract();
        const expectedTracks = [2, 0, 2, 1].map(index => getElement(tracks, index));

        const foundTracks = await client.music.getTracks(getIds(expectedTracks));

        expect(foundTracks).toMatchObject(expectedTracks.map(({ id, file }) => ({ id, file })));
    });

    it('returns no tracks for no ids', async () => {
        expect(await getContract().client.music.getTracks([])).toEqual([]);
    });

    it.each(['random', 'mostPlayed'] as const)('limits a selection in %s order', async order => {
        expect(await findTracks({ order, limit: 3 })).toHaveLength(3);
    });

    it('finds tracks by genre', async () => {
        const { client, musicLibrary } = getContract();
        const genre = getElement(await client.library.getGenres(musicLibrary), 0);

        const tracks = await findTracks({ genreIds: [genre.id] });

        expect(tracks).not.toHaveLength(0);
        tracks.forEach(({ genres }) => expect(genres).toContain(genre.name));
    });

    it('finds tracks by year', async () => {
        const year = requireValue(getContract().album.year, 'an album with a year');

        const tracks = await findTracks({ years: [year, 1801] });

        expect(new Set(tracks.map(track => track.year))).toEqual(new Set([year]));
    });

    it('finds tracks by artist', async () => {
        const artistTracks = await findTracks({ artistIds: [getArtistId()] });

        expect(getIds(artistTracks)).toEqual(expect.arrayContaining(getIds(getContract().tracks)));
        expect(artistTracks.length).toBeLessThan((await findTracks({})).length);
    });

    it.each([true, false])('lists a track by its favorite flag: %s', async isFavorite => {
        const { client, tracks, musicLibrary } = getContract();
        const { id } = getElement(tracks, 0);
        addCleanup(() => client.music.setFavorite(id, false));
        await client.music.setFavorite(id, !isFavorite);

        await client.music.setFavorite(id, isFavorite);

        const { items } = await client.music.getFavoriteTracks(musicLibrary.id, FIRST_PAGE);
        expect(items.some(track => track.id === id && track.isFavorite)).toBe(isFavorite);
    });

    it('keeps a favorite that is set while its track plays', async () => {
        const { client, tracks } = getContract();
        const track = getElement(tracks, 0);
        addCleanup(() => client.music.setFavorite(track.id, false));
        // The start report counts a play, which would change the most played track of the next run.
        addCleanup(() => client.progress.setWatched(track.id, false));
        await client.music.setFavorite(track.id, false);
        const { session } = await client.playback.openAudioStream(track, 'original');
        const report = { session, positionMs: 1_000, durationMs: track.durationMs };
        await client.progress.sendReport({ ...report, event: 'start' });

        await client.music.setFavorite(track.id, true);
        await client.progress.sendReport({ ...report, event: 'progress' });
        await client.progress.sendReport({ ...report, event: 'stop' });

        expect(await client.music.getTracks([track.id])).toMatchObject([{ isFavorite: true }]);
    });

    it('returns lyrics for the tracks that have them, and null for the others', async () => {
        const { client } = getContract();
        const tracks = await findTracks({ order: 'mostPlayed' });

        const documents = await Promise.all(tracks.map(({ id }) => client.music.getLyrics(id)));

        expect(documents).toContain(null);
        expect(documents).toContainEqual(expect.objectContaining({ format: expect.any(String) }));
    });
}
