import type { ItemDetail } from '@/domain/items';
import { addCleanup } from '../../support/cleanup';
import type { GetContract } from '../Contract';
import { getElement, getIds, requireValue } from '../discoverItems';
import { findPlainMovie, markWatched, playVideo } from '../playVideo';

export function describeProgress(getContract: GetContract): void {
    async function getContinueWatchingIds(): Promise<string[]> {
        return getIds(await getContract().client.library.getContinueWatching());
    }

    function findMultiVersionMovie(): ItemDetail {
        return requireValue(
            getContract().movies.find(({ versions }) => versions.length > 1),
            'a movie with two versions',
        );
    }

    async function saveDelayedProgress(
        { item, versions }: ItemDetail,
        ratio: number,
    ): Promise<number> {
        const { client } = getContract();
        const { id: versionId, durationMs } = getElement(versions, -1);
        const positionMs = Math.ceil(durationMs * ratio);
        addCleanup(() => client.progress.setWatched(item.id, false));
        await client.progress.saveDelayedProgress({
            itemId: item.id,
            versionId,
            positionMs,
            durationMs,
            updatedAt: Date.now(),
        });
        return positionMs;
    }

    it.each(['progress', 'pause', 'stop'] as const)(
        'stores the position of a %s report',
        async lastEvent => {
            const contract = getContract();
            const movie = findPlainMovie(contract);

            const positionMs = await playVideo(contract, movie, 0.4, { lastEvent });

            expect(await contract.client.progress.getProgress(movie.item.id)).toMatchObject({
                positionMs,
                isWatched: false,
                updatedAt: expect.any(Number),
            });
        },
    );

    it('lists a movie stopped at 40% first in Continue Watching', async () => {
        const contract = getContract();
        const movie = findPlainMovie(contract);

        await playVideo(contract, movie, 0.4);

        expect((await getContinueWatchingIds())[0]).toBe(movie.item.id);
    });

    it.each([0.04, 0.9])('omits a movie stopped at %d from Continue Watching', async ratio => {
        const contract = getContract();
        const movie = findPlainMovie(contract);

        await playVideo(contract, movie, ratio);

        expect(await getContinueWatchingIds()).not.toContain(movie.item.id);
    });

    it.each([0.9, 0.95])('marks a movie stopped at %d as watched', async ratio => {
        const contract = getContract();
        const movie = findPlainMovie(contract);

        await playVideo(contract, movie, ratio);

        expect((await contract.client.progress.getProgress(movie.item.id)).isWatched).toBe(true);
    });

    it('gives a movie the position of the version that was played', async () => {
        const contract = getContract();
        const movie = findMultiVersionMovie();
        const version = getElement(movie.versions, -1);

        const positionMs = await playVideo(contract, movie, 0.4, { version });

        const { item } = await contract.client.library.getDetail(movie.item.id);
        expect(item).toMatchObject({ id: movie.item.id, progress: { positionMs } });
        expect(await contract.client.progress.getProgress(item.id)).toMatchObject({ positionMs });
    });

    it('resumes from Continue Watching at the position of the version played last', async () => {
        const contract = getContract();
        const { library, progress } = contract.client;
        const movie = findMultiVersionMovie();
        await playVideo(contract, movie, 0.6, { version: getElement(movie.versions, -1) });
        const listedMovie = getElement(await library.getContinueWatching(), 0);
        const version = getElement(movie.versions, 0);

        const detail = await library.getDetail(listedMovie.id);
        const positionMs = await playVideo(contract, detail, 0.3, { version });

        expect(await progress.getProgress(listedMovie.id)).toMatchObject({ positionMs });
        expect(await library.getContinueWatching()).toMatchObject([{ progress: { positionMs } }]);
    });

    it('stores a delayed position', async () => {
        const movie = findMultiVersionMovie();

        const positionMs = await saveDelayedProgress(movie, 0.4);

        const progress = await getContract().client.progress.getProgress(movie.item.id);
        expect(progress).toMatchObject({ positionMs, isWatched: false });
    });

    it('marks a movie as watched from a delayed position at 90%', async () => {
        const contract = getContract();
        const movie = findPlainMovie(contract);

        await saveDelayedProgress(movie, 0.9);

        const progress = await contract.client.progress.getProgress(movie.item.id);
        expect(progress).toMatchObject({ positionMs: 0, isWatched: true });
    });

    it('removes a movie from Continue Watching when it is marked as watched', async () => {
        const contract = getContract();
        const movie = findPlainMovie(contract);
        await playVideo(contract, movie, 0.4);

        await markWatched(contract, movie.item.id);

        expect(await getContinueWatchingIds()).not.toContain(movie.item.id);
    });

    it('marks a watched movie as unwatched', async () => {
        const contract = getContract();
        const { id } = findPlainMovie(contract).item;
        await markWatched(contract, id);

        await contract.client.progress.setWatched(id, false);

        expect((await contract.client.progress.getProgress(id)).isWatched).toBe(false);
    });
}
