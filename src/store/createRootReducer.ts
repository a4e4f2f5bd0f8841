import { combineReducers } from '@reduxjs/toolkit';
import { api } from './api';
import { connectionsSlice } from './connections';
import { djSlice } from './dj';
import { libraryPreferencesSlice } from './library-preferences';
import { createMusicReducers } from './music-queue/createMusicReducers';
import { pendingProgressSlice } from './progress';
import { recentSearchesSlice } from './recent-searches';
import { serversSlice } from './servers';
import { settingsSlice } from './settings';
import { storageSlice } from './storage';
import type { Persist } from './storage/createPersist';
import { trackPreferencesSlice } from './track-preferences';

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from it.
export function createRootReducer(persist: Persist) {
    return combineReducers({
        api: api.reducer,
        connections: connectionsSlice.reducer,
        storage: storageSlice.reducer,
        servers: persist('servers', serversSlice.reducer),
        settings: persist('settings', settingsSlice.reducer),
        libraryPreferences: persist('libraryPreferences', libraryPreferencesSlice.reducer),
        recentSearches: persist('recentSearches', recentSearchesSlice.reducer),
        pendingProgress: persist('pendingProgress', pendingProgressSlice.reducer),
        trackPreferences: persist('trackPreferences', trackPreferencesSlice.reducer),
        dj: persist('dj', djSlice.reducer),
        ...createMusicReducers(persist),
    });
}
