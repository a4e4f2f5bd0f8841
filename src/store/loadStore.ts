import { configureStore } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { getClientContext, type AppConfig } from '@/AppConfig';
import { createClientRegistry } from '@/media-servers/createClientRegistry';
import type { PlatformServices } from '@/platform/PlatformServices';
import { api } from './api';
import { createRootReducer } from './createRootReducer';
import { createOfflineCache } from './offline-cache/createOfflineCache';
import { connectionChanged, selectServer } from './servers';
import { pauseOnReadFailure, selectHasReadFailed, storageWriteFailed } from './storage';
import { createPersist } from './storage/createPersist';
import type { AppStore, StoreContext, ThunkExtra } from './types';

function rehydrateStore(store: AppStore): Promise<Persistor> {
    return new Promise(resolve => {
        const persistor: Persistor = persistStore(store, null, () => resolve(persistor));
    });
}

/** Creates the store and rehydrates it. If a slice cannot be read it rejects, and overwrites nothing. */
export async function loadStore(
    platform: PlatformServices,
    config: AppConfig,
): Promise<StoreContext> {
    const offlineCache = createOfflineCache(platform.keyValueStorage);
    const clients = createClientRegistry({
        findServer: serverId => selectServer(store.getState(), serverId),
        onConnectionEvent: (serverId, event) =>
            store.dispatch(connectionChanged({ serverId, event, occurredAt: Date.now() })),
        context: getClientContext(platform, config),
        tokenStorage: platform.tokenStorage,
        network: platform.network,
    });
    const persist = createPersist({
        storage: platform.keyValueStorage,
        offlineCache,
        onWriteFailure: () => store.dispatch(storageWriteFailed()),
    });
    const flushState = (): Promise<void> => persistor.flush();
    const extraArgument: ThunkExtra = { platform, config, clients, offlineCache, flushState };
    const store: AppStore = configureStore({
        reducer: createRootReducer(persist),
        middleware: getDefaultMiddleware =>
            // The development checks walk the whole state, which is too slow with a long queue.
            getDefaultMiddleware({
                thunk: { extraArgument },
                immutableCheck: false,
                serializableCheck: false,
            }).concat(pauseOnReadFailure, api.middleware),
    });

    const persistor = await rehydrateStore(store);
    if (selectHasReadFailed(store.getState())) {
        throw new Error('Cannot read the persisted state from keyValueStorage');
    }
    return { ...extraArgument, store };
}
