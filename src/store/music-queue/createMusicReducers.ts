import { createTransform } from 'redux-persist';
import type { Persist } from '../storage/createPersist';
import { musicCursorSlice, musicOrderSlice, type QueueOrder } from './index';

interface StoredOrder extends Omit<QueueOrder, 'entries'> {
    serverId: string;
    entryPairs: [id: number, trackId: string][];
}

function serializeOrder([serverId, { entries, ...order }]: [string, QueueOrder]): StoredOrder {
    return { ...order, serverId, entryPairs: entries.map(({ id, trackId }) => [id, trackId]) };
}

function parseOrder({ serverId, entryPairs, ...order }: StoredOrder): [string, QueueOrder] {
    return [serverId, { ...order, entries: entryPairs.map(([id, trackId]) => ({ id, trackId })) }];
}

/** As pairs, a full shuffled queue takes about 1 MB. */
const entriesAsPairs = createTransform<Record<string, QueueOrder>, StoredOrder[]>(
    orders => Object.entries(orders).map(serializeOrder),
    storedOrders => Object.fromEntries(storedOrders.map(parseOrder)),
    { whitelist: ['byServerId'] },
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
