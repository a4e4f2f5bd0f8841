import type { Playlist } from '@/domain/items';
import { addCleanup } from '../../support/cleanup';
import type { GetContract } from '../Contract';
import { FIRST_PAGE, getElement, getIds } from '../discoverItems';

const TITLE = 'Foyer test: "R&B" + 100% 夜';

export function describePlaylists(getContract: GetContract): void {
    function getTrackIds(...indexes: number[]): string[] {
        return indexes.map(index => getElement(getContract().tracks, index).id);
    }

    async function findPlaylist(playlistId: string): Promise<Playlist | undefined> {
        const playlists = await getContract().client.music.getPlaylists();
        return playlists.find(({ id }) => id === playlistId);
    }

    async function createPlaylist(trackIds: string[]): Promise<string> {
        const { client } = getContract();
        const playlistId = await client.music.createPlaylist(TITLE, trackIds);
        addCleanup(async () => {
            if (await findPlaylist(playlistId)) {
                await client.music.deletePlaylist(playlistId);
            }
        });
        return playlistId;
    }

    async function getEntryTrackIds(playlistId: string, range = FIRST_PAGE): Promise<string[]> {
        const { items } = await getContract().client.music.getPlaylistEntries(playlistId, range);
        return getIds(items.map(({ track }) => track));
    }

    it('lists a new playlist under its exact title', async () => {
        const playlistId = await createPlaylist(getTrackIds(0, 1));

        const playlist = await findPlaylist(playlistId);

        expect(playlist).toMatchObject({ title: TITLE, trackCount: 2, isEditable: true });
    });

    it('describes a playlist', async () => {
        const playlistId = await createPlaylist(getTrackIds(0));

        const { item } = await getContract().client.library.getDetail(playlistId);

        expect(item).toMatchObject({ type: 'playlist', title: TITLE, trackCount: 1 });
    });

    it('keeps the order of the tracks', async () => {
        const playlistId = await createPlaylist(getTrackIds(2, 0, 1));

        expect(await getEntryTrackIds(playlistId)).toEqual(getTrackIds(2, 0, 1));
    });

    it('returns a range of entries with their files and the total count', async () => {
        const playlistId = await createPlaylist(getTrackIds(0, 1, 2));
        const range = { startIndex: 1, limit: 1 };

        const page = await getContract().client.music.getPlaylistEntries(playlistId, range);

        expect(page).toMatchObject({
            totalCount: 3,
            items: [{ track: { id: getTrackIds(1)[0], file: { codec: 'flac' } } }],
        });
    });

    it('appends tracks', async () => {
        const playlistId = await createPlaylist(getTrackIds(1));

        await getContract().client.music.addPlaylistTracks(playlistId, getTrackIds(2, 0));

        expect(await getEntryTrackIds(playlistId)).toEqual(getTrackIds(1, 2, 0));
    });

    it('removes an entry', async () => {
        const { music } = getContract().client;
        const playlistId = await createPlaylist(getTrackIds(0, 1, 2));
        const { items } = await music.getPlaylistEntries(playlistId, FIRST_PAGE);

        await music.removePlaylistEntry(playlistId, getElement(items, 1).entryId);

        expect(await getEntryTrackIds(playlistId)).toEqual(getTrackIds(0, 2));
    });

    it('removes only the chosen entry when a track was added twice', async () => {
        const { music } = getContract().client;
        const playlistId = await createPlaylist(getTrackIds(0, 1, 0));
        // Some servers drop the repeat.
        const { items } = await music.getPlaylistEntries(playlistId, FIRST_PAGE);

        await music.removePlaylistEntry(playlistId, getElement(items, -1).entryId);

        const expectedIds = items.slice(0, -1).map(({ track }) => track.id);
        expect(await getEntryTrackIds(playlistId)).toEqual(expectedIds);
    });

    it('renames a playlist and keeps its tracks', async () => {
        const playlistId = await createPlaylist(getTrackIds(0));

        await getContract().client.music.renamePlaylist(playlistId, `${TITLE} 2`);

        expect(await findPlaylist(playlistId)).toMatchObject({
            title: `${TITLE} 2`,
            trackCount: 1,
        });
    });

    it('reports a deleted playlist as not found', async () => {
        const { client } = getContract();
        const playlistId = await createPlaylist(getTrackIds(0));

        await client.music.deletePlaylist(playlistId);

        await expect(client.library.getDetail(playlistId)).rejects.toMatchObject({
            kind: 'notFound',
        });
    });
}
