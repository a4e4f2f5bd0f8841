import type { Credentials, Server } from '@/domain/server';
import { getErrorKind } from '../MediaServerError';
import type { AuthorizationCheck, ClientContext, ServerProtocol } from '../ServerConnection';
import type { PlexResource } from './account/mapResource';
import { getResources } from './account/servers';
import { createPlexHeaders } from './headers';
import { readIdentity } from './readIdentity';

export function createPlexProtocol(context: ClientContext): ServerProtocol {
    async function findResource(
        { clientId, machineId }: Server,
        { accountToken }: Credentials,
    ): Promise<PlexResource | undefined> {
        if (accountToken === null) {
            return undefined;
        }
        const resources = await getResources({ ...context, clientId }, accountToken);
        return resources.find(resource => resource.machineId === machineId);
    }

    /** A server token can change, so the current one is read from the account. */
    async function checkAuthorization(
        server: Server,
        credentials: Credentials,
    ): Promise<AuthorizationCheck> {
        try {
            const resource = await findResource(server, credentials);
            if (resource === undefined) {
                return { result: 'revoked' };
            }
            const { serverToken } = resource;
            return { result: 'retry', credentials: { ...credentials, serverToken } };
        } catch (error) {
            const isRevoked = getErrorKind(error) === 'unauthorized';
            return isRevoked ? { result: 'revoked' } : { result: 'retry', credentials };
        }
    }

    return {
        readIdentity,
        createHeaders: (server, { serverToken }) =>
            createPlexHeaders(context.device, server.clientId, serverToken),
        checkAuthorization: (server, { credentials }) => checkAuthorization(server, credentials),
        discoverAddresses: async (server, credentials) =>
            (await findResource(server, credentials))?.addresses ?? [],
        isOnServerNetwork: async (server, credentials) =>
            (await findResource(server, credentials))?.isOnServerNetwork ?? false,
    };
}
