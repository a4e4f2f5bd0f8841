import type { Persist } from '../storage/createPersist';
import { musicQueueSlice } from './index';

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from it.
export function createMusicReducers(persist: Persist) {
    return { musicQueue: persist('musicQueue', musicQueueSlice.reducer) };
}
