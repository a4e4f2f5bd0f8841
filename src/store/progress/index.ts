import { createSlice } from '@reduxjs/toolkit';
import type { PendingProgress } from '@/playback/pendingProgress';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';
import type { ServerAction } from '../servers/ServerAction';

interface PendingProgressState {
    byServerId: Record<string, PendingProgress[]>;
}

const initialState: PendingProgressState = { byServerId: {} };

const NO_ENTRIES: PendingProgress[] = [];

function omitItem(entries: PendingProgress[] = [], itemId: string): PendingProgress[] {
    return entries.filter(entry => entry.itemId !== itemId);
}

export const pendingProgressSlice = createSlice({
    name: 'pendingProgress',
    initialState,
    reducers: {
        pendingProgressSaved(
            { byServerId },
            { payload }: ServerAction<{ entry: PendingProgress }>,
        ) {
            const { serverId, entry } = payload;
            byServerId[serverId] = [...omitItem(byServerId[serverId], entry.itemId), entry];
        },
        pendingProgressDeleted({ byServerId }, { payload }: ServerAction<{ itemId: string }>) {
            const entries = byServerId[payload.serverId];
            if (entries) {
                byServerId[payload.serverId] = omitItem(entries, payload.itemId);
            }
        },
    },
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
    selectors: {
        selectPendingProgress: (state, serverId: string) =>
            state.byServerId[serverId] ?? NO_ENTRIES,
    },
});

export const { pendingProgressSaved, pendingProgressDeleted } = pendingProgressSlice.actions;

export const { selectPendingProgress } = pendingProgressSlice.selectors;
