import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedPosition, ServerQueue } from '@/playback/music/MusicController';
import { getCurrentEntry, type QueueEntry, type RepeatMode } from '@/playback/music/queue';
import { selectActiveServerId, serverRemoved } from '../servers';

// The queue is two slices with a storage key each, so that a track change does not rewrite the order.

interface OrderState {
    serverId: string | null;
    title: string;
    entries: QueueEntry[];
    unshuffledIds: number[] | null;
    nextEntryId: number;
}

interface CursorState extends SavedPosition {
    serverId: string | null;
    currentIndex: number;
    repeatMode: RepeatMode;
}

type MusicRootState = Parameters<typeof selectActiveServerId>[0] & {
    musicOrder: OrderState;
    musicCursor: CursorState;
};

const EMPTY_ORDER: OrderState = {
    serverId: null,
    title: '',
    entries: [],
    unshuffledIds: null,
    nextEntryId: 0,
};

const EMPTY_CURSOR: CursorState = {
    serverId: null,
    currentIndex: 0,
    repeatMode: 'off',
    positionMs: 0,
    track: null,
};

export const queueChanged = createAction<ServerQueue | null>('musicQueue/queueChanged');

export const musicOrderSlice = createSlice({
    name: 'musicOrder',
    initialState: EMPTY_ORDER,
    reducers: {},
    extraReducers: builder =>
        builder
            .addCase(queueChanged, (state, { payload: queue }) => {
                const { serverId, title, entries, unshuffledIds, nextEntryId } =
                    queue ?? EMPTY_ORDER;
                // Assigning an identical value is no change to Immer, and so causes no write.
                Object.assign(state, { serverId, title, entries, unshuffledIds, nextEntryId });
            })
            .addCase(serverRemoved, (state, { payload }) =>
                state.serverId === payload ? EMPTY_ORDER : state,
            ),
});

export const musicCursorSlice = createSlice({
    name: 'musicCursor',
    initialState: EMPTY_CURSOR,
    reducers: {
        positionSaved(state, { payload }: PayloadAction<SavedPosition & { serverId: string }>) {
            if (state.serverId === payload.serverId) {
                state.positionMs = payload.positionMs;
                state.track = payload.track;
            }
        },
    },
    extraReducers: builder =>
        builder
            .addCase(queueChanged, (state, { payload: queue }) => {
                if (!queue) {
                    return EMPTY_CURSOR;
                }
                const { serverId, currentIndex, repeatMode } = queue;
                return {
                    ...(state.serverId === serverId ? state : EMPTY_CURSOR),
                    serverId,
                    currentIndex,
                    repeatMode,
                };
            })
            .addCase(serverRemoved, (state, { payload }) =>
                state.serverId === payload ? EMPTY_CURSOR : state,
            ),
});

export const { positionSaved } = musicCursorSlice.actions;

/** The active server's queue. Null when the stored queue is empty or belongs to another server. */
export const selectQueue = createSelector(
    [
        (state: MusicRootState) => selectActiveServerId(state),
        (state: MusicRootState) => state.musicOrder,
        (state: MusicRootState) => state.musicCursor.currentIndex,
        (state: MusicRootState) => state.musicCursor.repeatMode,
    ],
    (
        activeServerId,
        { serverId, title, entries, unshuffledIds, nextEntryId },
        index,
        repeatMode,
    ): ServerQueue | null => {
        if (serverId === null || serverId !== activeServerId || entries.length === 0) {
            return null;
        }
        // The app can be killed between the writes of the two slices.
        const currentIndex = Math.min(index, entries.length - 1);
        return { serverId, title, entries, unshuffledIds, nextEntryId, currentIndex, repeatMode };
    },
);

export function selectCurrentTrackId(state: MusicRootState): string | null {
    const queue = selectQueue(state);
    return (queue && getCurrentEntry(queue)?.trackId) ?? null;
}

export function selectSavedPosition({
    musicCursor: { positionMs, track },
}: MusicRootState): SavedPosition {
    return { positionMs, track };
}

export function selectHasQueue(state: MusicRootState): boolean {
    return selectQueue(state) !== null;
}
