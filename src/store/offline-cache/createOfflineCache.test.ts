import { createMemoryStorage } from '../../../test/fakes/createMemoryStorage';
import { createOfflineCache, type ResponseKey } from './createOfflineCache';

function createKey(itemId: string, serverId = 'server-1'): ResponseKey {
    return { serverId, queryName: 'detail', argumentsJson: JSON.stringify({ itemId }) };
}

/** 10 bytes as JSON. */
const ROW = '12345678';

describe('createOfflineCache', () => {
    it('reads a response after a restart', async () => {
        const storage = createMemoryStorage();
        await createOfflineCache(storage).writeResponse(createKey('a:b'), { title: 'Été' });

        expect(await createOfflineCache(storage).readResponse(createKey('a:b'))).toEqual({
            title: 'Été',
        });
    });

    it('keeps one row for a response that is written again', async () => {
        const storage = createMemoryStorage();
        const cache = createOfflineCache(storage);

        await cache.writeResponse(createKey('a'), 'old');
        await cache.writeResponse(createKey('a'), 'new');

        expect([...storage.rows.values()]).toEqual(['"new"']);
    });

    it('evicts the oldest write above the size limit, across a restart', async () => {
        const storage = createMemoryStorage();
        const cache = createOfflineCache(storage, 25);
        for (const itemId of ['a', 'b', 'a']) {
            await cache.writeResponse(createKey(itemId), ROW);
        }
        const restartedCache = createOfflineCache(storage, 25);

        await restartedCache.writeResponse(createKey('c'), ROW);

        const responses = ['a', 'b', 'c'].map(itemId =>
            restartedCache.readResponse(createKey(itemId)),
        );
        expect(await Promise.all(responses)).toEqual([ROW, null, ROW]);
    });

    it('does not store a row above 500 kB', async () => {
        const storage = createMemoryStorage();

        await createOfflineCache(storage).writeResponse(createKey('a'), 'é'.repeat(250_000));

        expect(storage.rows.size).toBe(0);
    });

    it('keeps the newer row when the app was killed during a replacement', async () => {
        const storage = createMemoryStorage();
        const cache = createOfflineCache({
            ...storage,
            removeMany: () => Promise.reject(new Error('killed')),
        });
        await cache.writeResponse(createKey('a'), 'old');
        await cache.writeResponse(createKey('a'), 'new');

        await createOfflineCache(storage).readResponse(createKey('a'));

        expect([...storage.rows.values()]).toEqual(['"new"']);
    });

    it('reads the selected rows of several batches, oldest first', async () => {
        const cache = createOfflineCache(createMemoryStorage());
        const itemIds = Array.from({ length: 120 }, (_, index) => `item-${index}`);
        for (const itemId of ['other', ...itemIds]) {
            await cache.writeResponse(createKey(itemId), itemId);
        }

        const responses = await cache.readResponses(key => key.argumentsJson.includes('item-'));

        expect(responses).toEqual(itemIds);
    });

    it('treats a corrupt row as missing', async () => {
        const storage = createMemoryStorage();
        const cache = createOfflineCache(storage);
        await cache.writeResponse(createKey('a'), { title: 'Movie' });
        storage.rows.forEach((value, key) => storage.rows.set(key, value.slice(0, 5)));

        expect(await cache.readResponse(createKey('a'))).toBeNull();
    });

    it('keeps the previous row when storage is full', async () => {
        const storage = createMemoryStorage();
        const cache = createOfflineCache(storage);
        await cache.writeResponse(createKey('a'), 'old');
        storage.setItem = () => Promise.reject(new Error('disk full'));

        await cache.writeResponse(createKey('a'), 'new');

        expect(await cache.readResponse(createKey('a'))).toBe('old');
    });

    it('reads the index again after a failed read', async () => {
        const storage = createMemoryStorage();
        await createOfflineCache(storage).writeResponse(createKey('a'), 'stored');
        jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('busy'));
        const cache = createOfflineCache(storage);
        await cache.readResponse(createKey('a'));

        expect(await cache.readResponse(createKey('a'))).toBe('stored');
    });

    it('deletes the rows of one server only', async () => {
        const storage = createMemoryStorage();
        const cache = createOfflineCache(storage);
        await cache.writeResponse(createKey('a', 'server-1'), 'first');
        await cache.writeResponse(createKey('a', 'server-2'), 'second');

        await cache.deleteRows(serverId => serverId === 'server-1');

        expect([...storage.rows.values()]).toEqual(['"second"']);
    });
});
