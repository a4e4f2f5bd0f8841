import type { ConnectionType, Credentials, Server, ServerAddress } from '@/domain/server';
import type { Network, TokenStorage } from '@/platform/PlatformServices';
import { readCredentials, writeCredentials } from './credentials';
import { getErrorKind, MediaServerError } from './MediaServerError';
import { selectAddress, type AddressSelection } from './selectAddress';
import { requestBody, type RequestOptions } from './sendRequest';
import type {
    AuthorizationCheck,
    RequestTimeouts,
    ServerConnection,
    ServerProtocol,
    VerifiedConnection,
} from './ServerConnection';

export type ConnectionEvent =
    | { name: 'verified'; baseUrl: string; type: ConnectionType }
    | { name: 'invalidated' | 'unreachable' | 'unauthorized' }
    | { name: 'addressesChanged'; addresses: ServerAddress[] };

export interface ServerConnectionOptions {
    getServer(): Server;
    onEvent(event: ConnectionEvent): void;
    protocol: ServerProtocol;
    timeouts: RequestTimeouts;
    tokenStorage: TokenStorage;
    network: Network;
}

interface Selection extends AddressSelection {
    credentials: Credentials;
    isCellular: boolean;
}

/** Probes the saved addresses, and then the current ones if the protocol can look them up. */
async function probeServer(options: ServerConnectionOptions): Promise<Selection> {
    const { protocol, timeouts, tokenStorage, network, onEvent } = options;
    const server = options.getServer();
    const [credentials, { isConnected, isCellular }] = await Promise.all([
        readCredentials(tokenStorage, server.tokenRef),
        network.getState(),
    ]);
    if (!isConnected) {
        throw new MediaServerError('unreachable', 'The device has no network connection');
    }

    const { machineId, activeUrl: cachedUrl } = server;
    const probeOptions = {
        machineId,
        cachedUrl,
        timeouts,
        readIdentity: protocol.readIdentity,
        isOnServerNetwork: () => protocol.isOnServerNetwork?.(server, credentials),
    };
    let selection = selectAddress({ ...probeOptions, addresses: server.addresses });
    if ((await selection.first) === null && protocol.discoverAddresses) {
        const addresses = await protocol.discoverAddresses(server, credentials).catch(() => []);
        if (addresses.some(({ url }) => !server.addresses.some(saved => saved.url === url))) {
            onEvent({ name: 'addressesChanged', addresses });
            selection = selectAddress({ ...probeOptions, addresses });
        }
    }
    return { ...selection, credentials, isCellular };
}

export function createServerConnection(options: ServerConnectionOptions): ServerConnection {
    const { getServer, onEvent, protocol, timeouts, tokenStorage } = options;
    let verified: VerifiedConnection | null = null;
    let pendingSelection: Promise<VerifiedConnection> | null = null;
    let pendingAuthorizationCheck: Promise<AuthorizationCheck> | null = null;
    /** Counts invalidations, so that a probe of the previous network is discarded. */
    let generation = 0;

    function invalidate(): void {
        generation += 1;
        verified = null;
        pendingSelection = null;
        onEvent({ name: 'invalidated' });
    }

    function attachCredentials(
        target: Pick<VerifiedConnection, 'baseUrl' | 'type'>,
        credentials: Credentials,
    ): VerifiedConnection {
        return {
            ...target,
            credentials,
            headers: protocol.createHeaders(getServer(), credentials),
        };
    }

    function activateAddress(address: ServerAddress, selection: Selection): VerifiedConnection {
        const type = address.type === 'local' && selection.isCellular ? 'remote' : address.type;
        const credentials = verified?.credentials ?? selection.credentials;
        verified = attachCredentials({ baseUrl: address.url, type }, credentials);
        onEvent({ name: 'verified', baseUrl: address.url, type });
        return verified;
    }

    async function selectConnection(): Promise<VerifiedConnection> {
        const startGeneration = generation;
        try {
            const selection = await probeServer(options);
            const address = await selection.first;
            if (generation !== startGeneration) {
                return connect();
            }
            if (address === null) {
                throw new MediaServerError(
                    'unreachable',
                    'No address returned the saved machineId',
                );
            }
            void selection.preferred.then(preferred => {
                if (generation === startGeneration && preferred && preferred.url !== address.url) {
                    activateAddress(preferred, selection);
                }
            });
            return activateAddress(address, selection);
        } catch (error) {
            if (generation !== startGeneration) {
                return connect();
            }
            pendingSelection = null;
            onEvent({
                name: getErrorKind(error) === 'unauthorized' ? 'unauthorized' : 'unreachable',
            });
            throw error;
        }
    }

    async function connect(): Promise<VerifiedConnection> {
        if (getServer().status === 'unauthorized') {
            throw new MediaServerError('unauthorized', 'The server has rejected the stored token');
        }
        return verified ?? (pendingSelection ??= selectConnection());
    }

    function sendAuthorized(target: VerifiedConnection, request: RequestOptions): Promise<unknown> {
        return requestBody({
            ...request,
            baseUrl: target.baseUrl,
            headers: { ...target.headers, ...request.headers },
            timeoutMs: request.timeoutMs ?? timeouts.requestMs,
        });
    }

    async function checkAuthorization(target: VerifiedConnection): Promise<AuthorizationCheck> {
        try {
            const check = await protocol.checkAuthorization(getServer(), target);
            if (
                check.result === 'retry' &&
                check.credentials.serverToken !== target.credentials.serverToken
            ) {
                await writeCredentials(tokenStorage, getServer().tokenRef, check.credentials);
                verified &&= attachCredentials(verified, check.credentials);
            }
            return check;
        } finally {
            pendingAuthorizationCheck = null;
        }
    }

    function markUnauthorized(rejected: Credentials): void {
        // A response to a request from before a new sign-in says nothing about the new token.
        if (verified?.credentials.serverToken === rejected.serverToken) {
            invalidate();
            onEvent({ name: 'unauthorized' });
        }
    }

    async function retryAfterUnauthorized(
        target: VerifiedConnection,
        request: RequestOptions,
    ): Promise<unknown> {
        await connect();
        const check = await (pendingAuthorizationCheck ??= checkAuthorization(target));
        if (check.result === 'valid') {
            throw new MediaServerError(
                'forbidden',
                'The token is valid but lacks access to the resource',
            );
        }
        if (check.result === 'revoked') {
            markUnauthorized(target.credentials);
            throw new MediaServerError('unauthorized', 'The server has revoked the token');
        }
        try {
            return await sendAuthorized(attachCredentials(target, check.credentials), request);
        } catch (error) {
            if (getErrorKind(error) === 'unauthorized') {
                markUnauthorized(check.credentials);
            }
            throw error;
        }
    }

    async function request(requestOptions: RequestOptions): Promise<unknown> {
        const target = await connect();
        try {
            return await sendAuthorized(target, requestOptions);
        } catch (error) {
            const kind = getErrorKind(error);
            if (kind === 'unauthorized') {
                return retryAfterUnauthorized(target, requestOptions);
            }
            // A body that is not JSON can come from a captive portal at the server's address.
            if (kind !== 'unreachable' && kind !== 'invalidResponse') {
                throw error;
            }
            if (verified === target) {
                invalidate();
            }
            const newTarget = await connect();
            // A write may have been applied before the connection failed, so it is not repeated.
            const isRead = (requestOptions.method ?? 'GET') === 'GET';
            if (isRead && newTarget.baseUrl !== target.baseUrl) {
                return sendAuthorized(newTarget, requestOptions);
            }
            throw error;
        }
    }

    return { getServer, connect, request, invalidate, getVerifiedConnection: () => verified };
}
