import uuid from 'react-native-uuid';
import type { Server, ServerAddress, SignInResult } from '@/domain/server';
import { writeCredentials } from '@/media-servers/credentials';
import { api } from '../api';
import type { AppThunk } from '../types';
import {
    selectServer,
    selectServers,
    serverAddressesEdited,
    serverRemoved,
    serverSignedIn,
} from './index';

/** Signing in again through one address must not discard the server's other addresses. */
function mergeAddresses(saved: ServerAddress[], current: ServerAddress[]): ServerAddress[] {
    if (current.every(({ url }) => saved.some(address => address.url === url))) {
        return saved;
    }
    return [
        ...current,
        ...saved.filter(({ type }) => !current.some(address => address.type === type)),
    ];
}

/**
 * Stores the token and activates the server. A user who is already saved keeps their record's id,
 * and with it their cache and preferences. The credentials never enter an action.
 */
export function saveSignIn({
    server: signedIn,
    credentials,
}: SignInResult): AppThunk<Promise<void>> {
    return async (dispatch, getState, { platform, clients }) => {
        const saved = selectServers(getState()).find(
            ({ machineId, userId }) =>
                machineId === signedIn.machineId && userId === signedIn.userId,
        );
        const id = saved?.id ?? uuid.v4();
        const server: Server = {
            ...signedIn,
            id,
            tokenRef: saved?.tokenRef ?? `foyer.server.${id}`,
            addresses: mergeAddresses(saved?.addresses ?? [], signedIn.addresses),
            addedAt: saved?.addedAt ?? Date.now(),
            lastReachableAt: Date.now(),
            status: 'online',
        };
        await writeCredentials(platform.tokenStorage, server.tokenRef, credentials);
        dispatch(serverSignedIn(server));
        clients.getConnection(id).invalidate();
        dispatch(api.util.invalidateTags([{ type: 'Server', id }]));
    };
}

/** Selects a URL again and resolves with whether one responded. The server's status follows. */
export function reconnectServer(serverId: string): AppThunk<Promise<boolean>> {
    return (_dispatch, _getState, { clients }) => {
        const connection = clients.getConnection(serverId);
        connection.invalidate();
        return connection.connect().then(
            () => true,
            () => false,
        );
    };
}

export function editServerAddresses(
    serverId: string,
    addresses: ServerAddress[],
): AppThunk<Promise<boolean>> {
    return dispatch => {
        dispatch(serverAddressesEdited({ serverId, addresses }));
        return dispatch(reconnectServer(serverId));
    };
}

/** If this is interrupted, `deleteOrphanedData` finishes it at the next launch. */
export function removeServer(serverId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { platform, clients, offlineCache, flushState }) => {
        const server = selectServer(getState(), serverId);
        if (!server) {
            return;
        }
        const client = clients.getClient(serverId);
        dispatch(serverRemoved(serverId));
        // Otherwise a kill could leave the saved server without its token.
        await flushState();
        await Promise.allSettled([
            client.signOut().finally(() => platform.tokenStorage.deleteToken(server.tokenRef)),
            offlineCache.deleteRows(rowServerId => rowServerId === serverId),
            platform.clearImageCache(),
        ]);
        clients.deleteClient(serverId);
    };
}

/**
 * Deletes tokens and cached responses that no saved server references; on iOS the keychain
 * outlives an uninstall. Run it only after the saved servers have loaded without an error.
 */
export function deleteOrphanedData(): AppThunk<Promise<void>> {
    return async (_dispatch, getState, { platform: { tokenStorage }, offlineCache }) => {
        async function deleteOrphanedTokens(): Promise<void> {
            const tokenRefs = await tokenStorage.getTokenRefs();
            const usedRefs = selectServers(getState()).map(server => server.tokenRef);
            const orphanedRefs = tokenRefs.filter(tokenRef => !usedRefs.includes(tokenRef));
            await Promise.all(orphanedRefs.map(tokenRef => tokenStorage.deleteToken(tokenRef)));
        }

        await Promise.allSettled([
            deleteOrphanedTokens(),
            offlineCache.deleteRows(serverId => !selectServer(getState(), serverId)),
        ]);
    };
}
