import type { Episode } from '@/domain/items';
import type { GetContract } from '../Contract';
import { getElement, getIds } from '../discoverItems';
import { markWatched, playVideo } from '../playVideo';

export function describeShows(getContract: GetContract): void {
    function getEpisode(seasonIndex: number, episodeIndex: number): Episode {
        return getElement(getElement(getContract().seasonEpisodes, seasonIndex), episodeIndex);
    }

    it('lists the seasons of a show in order', async () => {
        const { client, show } = getContract();

        const seasons = await client.library.getSeasons(show.id);

        const numbers = seasons.flatMap(({ seasonNumber }) => seasonNumber || []);
        expect(numbers.slice(0, 2)).toEqual([1, 2]);
        expect(new Set(seasons.map(({ showId }) => showId))).toEqual(new Set([show.id]));
    });

    it('gives an episode its numbers and its show’s title and poster', () => {
        const { show } = getContract();

        expect(getEpisode(1, 0)).toMatchObject({
            showId: show.id,
            showTitle: show.title,
            posterPath: show.posterPath,
            seasonNumber: 2,
            episodeNumber: 1,
        });
    });

    it('plays the first episode of an unwatched show', async () => {
        const { client, show } = getContract();

        const episode = await client.library.getEpisodeToPlay(show.id);

        expect(episode?.id).toBe(getEpisode(0, 0).id);
    });

    it('plays the episode after the last watched one', async () => {
        const contract = getContract();
        await markWatched(contract, getEpisode(0, 0).id);

        const episode = await contract.client.library.getEpisodeToPlay(contract.show.id);

        expect(episode?.id).toBe(getEpisode(0, 1).id);
    });

    it('plays the episode in progress before an earlier unwatched one', async () => {
        const contract = getContract();
        const { library } = contract.client;
        const { id } = getEpisode(1, 0);
        await playVideo(contract, await library.getDetail(id), 0.4);

        const episode = await library.getEpisodeToPlay(contract.show.id);

        expect(episode?.id).toBe(id);
    });

    it('plays the first episode of a finished show', async () => {
        const contract = getContract();
        await markWatched(contract, contract.show.id);

        const episode = await contract.client.library.getEpisodeToPlay(contract.show.id);

        expect(episode?.id).toBe(getEpisode(0, 0).id);
    });

    it('finds the next episode across seasons', async () => {
        const episode = await getContract().client.library.getNextEpisode(getEpisode(0, -1));

        expect(episode?.id).toBe(getEpisode(1, 0).id);
    });

    it('finds no episode after the last one', async () => {
        expect(await getContract().client.library.getNextEpisode(getEpisode(-1, -1))).toBeNull();
    });

    it('lists the episode after a watched one in Next Up', async () => {
        const contract = getContract();
        await playVideo(contract, await contract.client.library.getDetail(getEpisode(0, 0).id), 1);

        const episodes = await contract.client.library.getNextUp();

        expect(getIds(episodes)).toContain(getEpisode(0, 1).id);
    });

    it('omits an unstarted show from Next Up', async () => {
        const { client, show } = getContract();

        const episodes = await client.library.getNextUp();

        expect(episodes.map(({ showId }) => showId)).not.toContain(show.id);
    });

    it('marks every episode of a show as watched', async () => {
        const contract = getContract();
        const { client, show } = contract;

        await markWatched(contract, show.id);

        const { item } = await client.library.getDetail(show.id);
        expect(item).toMatchObject({ isWatched: true, unwatchedCount: 0 });
        expect((await client.progress.getProgress(getEpisode(1, 0).id)).isWatched).toBe(true);
    });
}
