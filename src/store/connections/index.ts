import { createSlice } from '@reduxjs/toolkit';
import type { ConnectionType } from '@/domain/server';
import { connectionChanged, serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';

interface ConnectionsState {
    /** The type of each verified connection. Not persisted: every launch verifies again. */
    byServerId: Record<string, ConnectionType | null>;
}

const initialState: ConnectionsState = { byServerId: {} };

export const connectionsSlice = createSlice({
    name: 'connections',
    initialState,
    reducers: {},
    extraReducers: builder =>
        builder
            .addCase(connectionChanged, (state, { payload: { serverId, event } }) => {
                state.byServerId[serverId] = event.name === 'verified' ? event.type : null;
            })
            .addCase(serverRemoved, deleteServerEntry),
    selectors: {
        /** Null while the server has no verified URL. */
        selectConnectionType: (state, serverId: string) => state.byServerId[serverId] ?? null,
    },
});

export const { selectConnectionType } = connectionsSlice.selectors;
