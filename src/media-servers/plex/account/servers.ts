import type { ServerAddress, SignInResult } from '@/domain/server';
import { MediaServerError } from '../../MediaServerError';
import { mapRows } from '../../readJson';
import { selectAddress } from '../../selectAddress';
import { requestBody } from '../../sendRequest';
import { createPlexHeaders } from '../headers';
import { readIdentity } from '../readIdentity';
import { mapResource, type PlexResource } from './mapResource';
import { requestAccount, type AccountContext } from './requestAccount';
import type { SignedInUser } from './users';

/** The servers of the user whose token this is, owned ones first. */
export async function getResources(
    context: AccountContext,
    accountToken: string,
): Promise<PlexResource[]> {
    const query = { includeHttps: 1, includeRelay: 1, includeIPv6: 1 };
    const body = await requestAccount(context, accountToken, { path: '/resources', query });
    if (!Array.isArray(body)) {
        throw new MediaServerError('invalidResponse', 'The list of Plex resources is no array');
    }
    return mapRows(body, mapResource).sort(
        (first, second) => Number(second.isOwned) - Number(first.isOwned),
    );
}

/** Resolves with the best address that returns the server's id, or with null. Sends no token. */
export function findReachableAddress(
    { timeouts }: AccountContext,
    { machineId, addresses, isOnServerNetwork }: PlexResource,
): Promise<ServerAddress | null> {
    return selectAddress({
        machineId,
        addresses,
        cachedUrl: null,
        readIdentity,
        timeouts,
        isOnServerNetwork: () => Promise.resolve(isOnServerNetwork),
    }).preferred;
}

/** Checks the server token, which `/identity` ignores. The result holds only `user`'s tokens. */
export async function completeSignIn(
    context: AccountContext,
    user: SignedInUser,
    resource: PlexResource,
    address: ServerAddress,
): Promise<SignInResult> {
    const { device, clientId, timeouts } = context;
    await requestBody({
        baseUrl: address.url,
        path: '/',
        headers: createPlexHeaders(device, clientId, resource.serverToken),
        timeoutMs: timeouts.requestMs,
    });
    return {
        server: {
            kind: 'plex',
            name: resource.name,
            machineId: resource.machineId,
            clientId,
            addresses: resource.addresses,
            activeUrl: address.url,
            userId: user.id,
            userName: user.name,
            isPinProtected: user.isPinProtected,
        },
        credentials: { serverToken: resource.serverToken, accountToken: user.accountToken },
    };
}
