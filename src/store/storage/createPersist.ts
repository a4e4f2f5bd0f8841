import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig, type PersistState } from 'redux-persist';
import type { KeyValueStorage } from '@/platform/PlatformServices';
import type { OfflineCache } from '../offline-cache/createOfflineCache';

/** Raise this, and add a `migrate` step to the slice, when a persisted shape changes. */
const STATE_VERSION = 1;

/** Persists a slice, whose state must be an object, under its own storage key. */
export type Persist = <State extends object>(
    key: string,
    reducer: Reducer<State>,
    options?: Pick<PersistConfig<State>, 'whitelist' | 'transforms' | 'migrate'>,
) => Reducer<State & { _persist: PersistState }>;

interface PersistOptions {
    storage: KeyValueStorage;
    offlineCache: OfflineCache;
    onWriteFailure(): void;
}

export function createPersist({ storage, offlineCache, onWriteFailure }: PersistOptions): Persist {
    async function setItem(key: string, value: string): Promise<void> {
        try {
            await storage.setItem(key, value);
        } catch {
            // Storage is probably full. Cached responses can be fetched again; state cannot.
            await offlineCache.deleteRows(() => true);
            await storage.setItem(key, value);
        }
    }

    const stateStorage = {
        getItem: (key: string) => storage.getItem(key),
        removeItem: (key: string) => storage.removeItem(key),
        setItem,
    };

    return (key, reducer, options) =>
        persistReducer(
            {
                ...options,
                key,
                version: STATE_VERSION,
                storage: stateStorage,
                // By default a read slower than 5 s rehydrates an empty state.
                timeout: 0,
                writeFailHandler: onWriteFailure,
            },
            reducer,
        );
}
