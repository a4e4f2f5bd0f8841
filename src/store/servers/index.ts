import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Server, ServerAddress } from '@/domain/server';
import type { ConnectionEvent } from '@/media-servers/createServerConnection';

interface ServersState {
    savedServers: Server[];
    activeServerId: string | null;
}

interface ConnectionChange {
    serverId: string;
    event: ConnectionEvent;
    occurredAt: number;
}

const initialState: ServersState = { savedServers: [], activeServerId: null };

function findServer(state: ServersState, serverId: string | null): Server | undefined {
    return state.savedServers.find(server => server.id === serverId);
}

function applyConnectionEvent(server: Server, { event, occurredAt }: ConnectionChange): void {
    switch (event.name) {
        case 'verified':
            server.status = 'online';
            server.activeUrl = event.baseUrl;
            server.lastReachableAt = occurredAt;
            break;
        case 'unreachable':
            server.status = 'offline';
            break;
        case 'unauthorized':
            server.status = 'unauthorized';
            break;
        case 'addressesChanged':
            server.addresses = event.addresses;
            break;
        case 'invalidated':
            break;
    }
}

export const serversSlice = createSlice({
    name: 'servers',
    initialState,
    reducers: {
        /** Adds the server, or replaces the record with its id, and makes it the active one. */
        serverSignedIn(state, { payload: server }: PayloadAction<Server>) {
            const index = state.savedServers.findIndex(({ id }) => id === server.id);
            state.savedServers[index === -1 ? state.savedServers.length : index] = server;
            state.activeServerId = server.id;
        },
        serverActivated(state, { payload: serverId }: PayloadAction<string>) {
            state.activeServerId = serverId;
        },
        /** Every slice that holds data by server id deletes it on this action. */
        serverRemoved(state, { payload: serverId }: PayloadAction<string>) {
            state.savedServers = state.savedServers.filter(({ id }) => id !== serverId);
            if (state.activeServerId === serverId) {
                // A PIN-protected user becomes active only through the PIN.
                const nextServer = state.savedServers.find(server => !server.isPinProtected);
                state.activeServerId = nextServer?.id ?? null;
            }
        },
        serverAddressesEdited(
            state,
            { payload }: PayloadAction<{ serverId: string; addresses: ServerAddress[] }>,
        ) {
            const server = findServer(state, payload.serverId);
            if (server) {
                server.addresses = payload.addresses;
            }
        },
        connectionChanged(state, { payload }: PayloadAction<ConnectionChange>) {
            const server = findServer(state, payload.serverId);
            if (server) {
                applyConnectionEvent(server, payload);
            }
        },
    },
    selectors: {
        selectServers: state => state.savedServers,
        selectServer: findServer,
        selectActiveServerId: state => state.activeServerId,
        selectActiveServer: state => findServer(state, state.activeServerId),
    },
});

export const {
    serverSignedIn,
    serverActivated,
    serverRemoved,
    serverAddressesEdited,
    connectionChanged,
} = serversSlice.actions;

export const { selectServers, selectServer, selectActiveServerId, selectActiveServer } =
    serversSlice.selectors;
