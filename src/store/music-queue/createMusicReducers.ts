import { createTransform } from 'redux-persist';
import type { QueueEntry } from '@/playback/music/queue';
import type { Persist } from '../storage/createPersist';
import { musicCursorSlice, musicOrderSlice } from './index';

/** Android cannot read a row above about 2 MB. As pairs, a full shuffled queue takes about 1 MB. */
const entriesAsPairs = createTransform<QueueEntry[], [id: number, trackId: string][]>(
    entries => entries.map(({ id, trackId }) => [id, trackId]),
    pairs => pairs.map(([id, trackId]) => ({ id, trackId })),
    { whitelist: ['entries'] },
);

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from it.
export function createMusicReducers(persist: Persist) {
    return {
        musicOrder: persist('musicOrder', musicOrderSlice.reducer, {
            transforms: [entriesAsPairs],
        }),
        musicCursor: persist('musicCursor', musicCursorSlice.reducer),
    };
}
