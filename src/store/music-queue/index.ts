import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedPosition, ServerQueue } from '@/playback/music/MusicController';
import { getCurrentEntry, MAX_QUEUE_LENGTH } from '@/playback/music/queue';
import { selectActiveServerId, serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';

// A queue is in two slices with a storage key each, so that a track change does not rewrite the order.

export type QueueOrder = Pick<ServerQueue, 'title' | 'entries' | 'unshuffledIds' | 'nextEntryId'>;

type QueueCursor = SavedPosition & Pick<ServerQueue, 'currentIndex' | 'repeatMode'>;

interface OrderState {
    byServerId: Record<string, QueueOrder>;
}

interface CursorState {
    byServerId: Record<string, QueueCursor>;
}

type MusicRootState = Parameters<typeof selectActiveServerId>[0] & {
    musicOrder: OrderState;
    musicCursor: CursorState;
};

/** About 1.6 MB; Android cannot read a storage row above about 2 MB. */
const MAX_STORED_ENTRY_COUNT = MAX_QUEUE_LENGTH * 1.5;

const INITIAL_ORDER_STATE: OrderState = { byServerId: {} };
const INITIAL_CURSOR_STATE: CursorState = { byServerId: {} };
const EMPTY_CURSOR: QueueCursor = {
    currentIndex: 0,
    repeatMode: 'off',
    positionMs: 0,
    track: null,
};

export const queueChanged = createAction<ServerQueue>('musicQueue/queueChanged');

/** The payload is the saved server's id. */
export const queueCleared = createAction<string>('musicQueue/queueCleared');

/** All orders share one storage row, so the other servers' longest queues give way to this one. */
function enforceEntryLimit({ byServerId }: OrderState, queue: ServerQueue): void {
    const otherOrders = Object.entries(byServerId)
        .filter(([serverId]) => serverId !== queue.serverId)
        .sort(([, first], [, second]) => first.entries.length - second.entries.length);
    let entryCount = queue.entries.length;
    for (const [serverId, order] of otherOrders) {
        entryCount += order.entries.length;
        if (entryCount > MAX_STORED_ENTRY_COUNT) {
            Reflect.deleteProperty(byServerId, serverId);
        }
    }
}

export const musicOrderSlice = createSlice({
    name: 'musicOrder',
    initialState: INITIAL_ORDER_STATE,
    reducers: {},
    extraReducers: builder =>
        builder
            .addCase(queueChanged, (state, { payload: queue }) => {
                const { serverId, title, entries, unshuffledIds, nextEntryId } = queue;
                const order = { title, entries, unshuffledIds, nextEntryId };
                // Assigning an identical value is no change to Immer, and so causes no write.
                state.byServerId[serverId] = Object.assign(state.byServerId[serverId] ?? {}, order);
                enforceEntryLimit(state, queue);
            })
            .addCase(queueCleared, deleteServerEntry)
            .addCase(serverRemoved, deleteServerEntry),
});

export const musicCursorSlice = createSlice({
    name: 'musicCursor',
    initialState: INITIAL_CURSOR_STATE,
    reducers: {
        positionSaved(state, { payload }: PayloadAction<SavedPosition & { serverId: string }>) {
            const cursor = state.byServerId[payload.serverId];
            if (cursor) {
                cursor.positionMs = payload.positionMs;
                cursor.track = payload.track;
            }
        },
    },
    extraReducers: builder =>
        builder
            .addCase(queueChanged, (state, { payload: { serverId, currentIndex, repeatMode } }) => {
                const cursor = state.byServerId[serverId] ?? EMPTY_CURSOR;
                state.byServerId[serverId] = { ...cursor, currentIndex, repeatMode };
            })
            .addCase(queueCleared, deleteServerEntry)
            .addCase(serverRemoved, deleteServerEntry),
});

export const { positionSaved } = musicCursorSlice.actions;

function selectOrder(state: MusicRootState): QueueOrder | undefined {
    return state.musicOrder.byServerId[selectActiveServerId(state) ?? ''];
}

function selectCursor(state: MusicRootState): QueueCursor {
    return state.musicCursor.byServerId[selectActiveServerId(state) ?? ''] ?? EMPTY_CURSOR;
}

/** The active server's queue, or null when it has none. */
export const selectQueue = createSelector(
    [
        (state: MusicRootState) => selectActiveServerId(state),
        selectOrder,
        (state: MusicRootState) => selectCursor(state).currentIndex,
        (state: MusicRootState) => selectCursor(state).repeatMode,
    ],
    (serverId, order, index, repeatMode): ServerQueue | null => {
        if (serverId === null || !order || order.entries.length === 0) {
            return null;
        }
        // The app can be killed between the writes of the two slices.
        const currentIndex = Math.min(index, order.entries.length - 1);
        return { ...order, serverId, currentIndex, repeatMode };
    },
);

export function selectCurrentTrackId(state: MusicRootState): string | null {
    const queue = selectQueue(state);
    return (queue && getCurrentEntry(queue)?.trackId) ?? null;
}

export function selectSavedPosition(state: MusicRootState): SavedPosition {
    const { positionMs, track } = selectCursor(state);
    return { positionMs, track };
}

export function selectHasQueue(state: MusicRootState): boolean {
    return selectQueue(state) !== null;
}
