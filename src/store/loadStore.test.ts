import { startSignedIn } from '../../test/support/startSignedIn';
import { startTestServices } from '../../test/support/startTestServices';
import { selectServers } from './servers';
import { selectSettings, settingsChanged } from './settings';
import { selectHasWriteFailed } from './storage';

async function createSignedInPlatform() {
    const { platform, dispose } = await startSignedIn('jellyfin', {
        settings: { appearance: 'dark' },
    });
    dispose();
    return platform;
}

describe('loadStore', () => {
    it('restores servers and settings', async () => {
        const { store } = await startTestServices({ platform: await createSignedInPlatform() });

        expect(selectServers(store.getState())).toHaveLength(1);
        expect(selectSettings(store.getState()).appearance).toBe('dark');
    });

    it('erases neither state nor tokens when a read fails', async () => {
        const platform = await createSignedInPlatform();
        const storedRows = new Map(platform.keyValueStorage.rows);
        jest.spyOn(platform.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
        jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

        await expect(startTestServices({ platform })).rejects.toThrow(
            'Cannot read the persisted state',
        );
        await jest.advanceTimersByTimeAsync(1_000);
        jest.useRealTimers();

        expect(platform.keyValueStorage.rows).toEqual(storedRows);
        expect(platform.tokenStorage.tokens.size).toBe(1);
    });

    it('rejects a row that was cut off during a write', async () => {
        const platform = await createSignedInPlatform();
        platform.keyValueStorage.rows.set('persist:servers', '{"savedServers":"[');

        await expect(startTestServices({ platform })).rejects.toThrow(
            'Cannot read the persisted state',
        );
    });

    it('frees the offline cache to save state when storage is full', async () => {
        const { store, platform, offlineCache, flushState } = await startTestServices({
            platform: await createSignedInPlatform(),
        });
        const responseKey = {
            serverId: selectServers(store.getState())[0]!.id,
            queryName: 'detail',
            argumentsJson: '1',
        };
        await offlineCache.writeResponse(responseKey, 'cached');
        await flushState();
        jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValueOnce(
            new Error('disk full'),
        );

        store.dispatch(settingsChanged({ appearance: 'light' }));
        await flushState();

        expect(await platform.keyValueStorage.getItem('persist:settings')).toContain('light');
        expect(await offlineCache.readResponse(responseKey)).toBeNull();
    });

    it('records a write that still fails', async () => {
        jest.spyOn(console, 'error').mockImplementation();
        const { store, platform, flushState } = await startTestServices();
        jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

        store.dispatch(settingsChanged({ appearance: 'light' }));
        await flushState();

        expect(selectHasWriteFailed(store.getState())).toBe(true);
    });
});
