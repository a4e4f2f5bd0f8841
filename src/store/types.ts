import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppConfig } from '@/AppConfig';
import type { ClientRegistry } from '@/media-servers/createClientRegistry';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { createRootReducer } from './createRootReducer';
import type { OfflineCache } from './offline-cache/createOfflineCache';

export interface ThunkExtra {
    platform: PlatformServices;
    config: AppConfig;
    clients: ClientRegistry;
    offlineCache: OfflineCache;
    /** Writes the persisted slices now; redux-persist's timer stops in the background on Android. */
    flushState(): Promise<void>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** What the functions that connect a controller to the store receive. */
export interface StoreContext extends ThunkExtra {
    store: AppStore;
}
