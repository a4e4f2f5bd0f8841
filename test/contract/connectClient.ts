import type { Server } from '@/domain/server';
import { createClientRegistry } from '@/media-servers/createClientRegistry';
import { writeCredentials } from '@/media-servers/credentials';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import { createFakeNetwork } from '../fakes/createFakeNetwork';
import { createMemoryTokenStorage } from '../fakes/createMemoryStorage';
import type { ContractTarget } from './ContractTarget';

export interface ConnectedClient {
    client: MediaServerClient;
    token: string;
}

/** Signs in, and builds the client as the app does for a saved server. */
export async function connectClient(target: ContractTarget): Promise<ConnectedClient> {
    const { server: signedInServer, credentials } = await target.signIn();
    const server: Server = {
        ...signedInServer,
        id: 'server',
        tokenRef: 'token',
        addedAt: Date.now(),
        lastReachableAt: null,
        status: 'online',
    };
    const tokenStorage = createMemoryTokenStorage();
    await writeCredentials(tokenStorage, server.tokenRef, credentials);
    const registry = createClientRegistry({
        findServer: () => server,
        onConnectionEvent: () => undefined,
        context: target.context,
        tokenStorage,
        network: createFakeNetwork(),
    });
    return { client: registry.getClient(server.id), token: credentials.serverToken };
}
