import { SEARCH_GROUPS, type MediaItem, type SearchGroup } from '@/domain/items';
import type { Contract, GetContract } from '../Contract';
import { getElement, getIds, requireValue } from '../discoverItems';

function getExampleItem(contract: Contract, group: SearchGroup): Pick<MediaItem, 'id' | 'title'> {
    const { movies, show, seasonEpisodes, album, tracks } = contract;
    return {
        movie: getElement(movies, 0).item,
        show,
        episode: getElement(seasonEpisodes.flat(), 0),
        artist: {
            id: requireValue(album.artistId, 'an album with an artist'),
            title: requireValue(album.artistName, 'an album with an artist'),
        },
        album,
        track: getElement(tracks, 0),
    }[group];
}

export function describeSearch(getContract: GetContract): void {
    async function findAllItems(text: string): Promise<MediaItem[]> {
        const groups = getContract().client.search.findItems(text, new AbortController().signal);
        return (await Promise.all(Object.values(groups))).flat();
    }

    it.each(SEARCH_GROUPS)('finds an item of the group %s once by its title', async group => {
        const contract = getContract();
        const { id, title } = getExampleItem(contract, group);
        const { signal } = new AbortController();

        const groups = contract.client.search.findItems(title.toLowerCase(), signal);

        await Promise.all(Object.values(groups));
        expect(getIds(await groups[group]).filter(foundId => foundId === id)).toEqual([id]);
    });

    it.each(['zzqx no such title', '%%', '__', 'zzqx&limit=1', '"+千と千尋'])(
        'finds nothing for %s',
        async text => {
            expect(await findAllItems(text)).toEqual([]);
        },
    );

    it('rejects every group of a cancelled search', async () => {
        const controller = new AbortController();
        const groups = getContract().client.search.findItems('the', controller.signal);

        controller.abort();

        const results = await Promise.allSettled(Object.values(groups));
        expect(results).toMatchObject(SEARCH_GROUPS.map(() => ({ reason: { kind: 'cancelled' } })));
    });
}
