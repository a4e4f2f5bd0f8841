import type { Server } from '@/domain/server';
import type { Network, TokenStorage } from '@/platform/PlatformServices';
import { createServerConnection, type ConnectionEvent } from './createServerConnection';
import { createJellyfinClient } from './jellyfin/createJellyfinClient';
import { createJellyfinProtocol } from './jellyfin/createJellyfinProtocol';
import type { MediaServerClient } from './MediaServerClient';
import { MediaServerError } from './MediaServerError';
import { createPlexClient } from './plex/createPlexClient';
import { createPlexProtocol } from './plex/createPlexProtocol';
import type { ClientContext, ServerConnection } from './ServerConnection';

const FACTORIES = {
    jellyfin: { createClient: createJellyfinClient, createProtocol: createJellyfinProtocol },
    plex: { createClient: createPlexClient, createProtocol: createPlexProtocol },
};

/** Both getters throw a `cancelled` error for a server that has been removed. */
export interface ClientRegistry {
    getClient(serverId: string): MediaServerClient;
    getConnection(serverId: string): ServerConnection;
    invalidateConnections(): void;
    deleteClient(serverId: string): void;
}

interface ClientRegistryOptions {
    findServer(serverId: string): Server | undefined;
    onConnectionEvent(serverId: string, event: ConnectionEvent): void;
    context: ClientContext;
    tokenStorage: TokenStorage;
    network: Network;
}

interface Entry {
    client: MediaServerClient;
    connection: ServerConnection;
}

/** Creates each saved server's connection and client on first use. */
export function createClientRegistry(options: ClientRegistryOptions): ClientRegistry {
    const { findServer, onConnectionEvent, context, tokenStorage, network } = options;
    const entries = new Map<string, Entry>();

    function createEntry(serverId: string): Entry {
        const server = findServer(serverId);
        if (!server) {
            throw new MediaServerError('cancelled', `No saved server has serverId ${serverId}`);
        }
        let latestServer = server;
        /** Signing out follows the removal of the record, and uses its last state. */
        function getServer(): Server {
            latestServer = findServer(serverId) ?? latestServer;
            return latestServer;
        }

        const { createClient, createProtocol } = FACTORIES[server.kind];
        const connection = createServerConnection({
            getServer,
            onEvent: event => onConnectionEvent(serverId, event),
            protocol: createProtocol(context),
            timeouts: context.timeouts,
            tokenStorage,
            network,
        });
        return { connection, client: createClient(connection, context) };
    }

    function getEntry(serverId: string): Entry {
        const entry = entries.get(serverId) ?? createEntry(serverId);
        entries.set(serverId, entry);
        return entry;
    }

    return {
        getClient: serverId => getEntry(serverId).client,
        getConnection: serverId => getEntry(serverId).connection,
        invalidateConnections: () => entries.forEach(({ connection }) => connection.invalidate()),
        deleteClient: serverId => entries.delete(serverId),
    };
}
