import type { Server, ServerAddress } from '@/domain/server';
import type { FakeServer } from '../../dev/fake-servers/shared/startFakeServer';
import { createFakeNetwork } from '../../test/fakes/createFakeNetwork';
import { createMemoryTokenStorage } from '../../test/fakes/createMemoryStorage';
import { createServer, TEST_TIMEOUTS } from '../../test/fixtures/factories';
import { startTestHttpServer } from '../../test/support/startTestHttpServer';
import { waitUntil } from '../../test/support/waitUntil';
import { createImageSource } from './createImageSource';
import { createServerConnection } from './createServerConnection';
import { readCredentials, writeCredentials } from './credentials';
import { readRecord } from './readJson';
import { requestBody } from './sendRequest';
import type { AuthorizationCheck, ServerProtocol } from './ServerConnection';

const CREDENTIALS = { serverToken: 'token-1', accountToken: null };

async function startHost({
    machineId = 'machine-1',
    validToken = 'token-1',
} = {}): Promise<FakeServer> {
    const host = await startTestHttpServer((request, response) => {
        if (request.path === '/identity') {
            response.json({ machineId });
        } else if (request.headers.token === validToken) {
            response.json({ servedBy: host.url });
        } else {
            response.sendStatus(401);
        }
    });

    return host;
}

function getPaths(host: FakeServer): string[] {
    return host.requests.map(request => request.path);
}

/** The first host is the local address and the second the remote one. */
async function setUpConnection(
    hosts: FakeServer[],
    protocolOverrides: Partial<ServerProtocol> = {},
    serverOverrides: Partial<Server> = {},
) {
    const addresses = hosts.map(({ url }, index): ServerAddress => ({
        url,
        type: index === 0 ? 'local' : 'remote',
    }));
    const server = createServer({ addresses, ...serverOverrides });
    const tokenStorage = createMemoryTokenStorage();
    await writeCredentials(tokenStorage, server.tokenRef, CREDENTIALS);
    const network = createFakeNetwork();
    const events: string[] = [];
    const connection = createServerConnection({
        getServer: () => server,
        onEvent(event) {
            events.push(event.name);
            server.status = event.name === 'unauthorized' ? 'unauthorized' : server.status;
        },
        protocol: {
            async readIdentity(baseUrl, timeoutMs) {
                const body = await requestBody({ baseUrl, path: '/identity', timeoutMs });
                return { baseUrl, machineId: String(readRecord(body).machineId) };
            },
            createHeaders: (_server, { serverToken }) => ({ token: serverToken }),
            checkAuthorization: async () => ({ result: 'retry', credentials: CREDENTIALS }),
            ...protocolOverrides,
        },
        timeouts: TEST_TIMEOUTS,
        tokenStorage,
        network,
    });
    const requestItems = (method: 'GET' | 'POST' = 'GET') =>
        connection.request({ path: '/items', method });
    return { connection, requestItems, server, tokenStorage, network, events };
}

describe('URL selection', () => {
    it('shares one identity check between concurrent requests', async () => {
        const host = await startHost();
        const { requestItems } = await setUpConnection([host]);

        await Promise.all([requestItems(), requestItems()]);

        expect(getPaths(host)).toEqual(['/identity', '/items', '/items']);
    });

    it('sends no token to another server at the saved address', async () => {
        const host = await startHost({ machineId: 'machine-2' });
        const { requestItems } = await setUpConnection([host]);

        await expect(requestItems()).rejects.toMatchObject({ kind: 'unreachable' });

        expect(host.requests.map(request => request.headers.token)).toEqual([undefined]);
    });

    it('loads images from the cache only, without a token, until the URL is verified', async () => {
        const host = await startHost();
        const { connection } = await setUpConnection([host], {}, { activeUrl: host.url });

        expect(createImageSource(connection, '/poster')).toEqual({
            uri: `${host.url}/poster`,
            headers: {},
            cache: 'cacheOnly',
        });
    });

    it('moves from the cached remote URL to a local one that responds later', async () => {
        const [local, remote] = [await startHost(), await startHost()];
        local.setFault({ type: 'delay', delayMs: 100 });
        const { connection } = await setUpConnection(
            [local, remote],
            {},
            { activeUrl: remote.url },
        );

        await connection.connect();

        await waitUntil(() => expect(connection.getVerifiedConnection()?.baseUrl).toBe(local.url));
    });

    it('repeats a read on another URL when the selected one fails', async () => {
        const [local, remote] = [await startHost(), await startHost()];
        const { connection, requestItems } = await setUpConnection([local, remote]);
        await connection.connect();
        await local.close();

        expect(await requestItems()).toEqual({ servedBy: remote.url });
    });

    it('does not repeat a write on another URL', async () => {
        const [local, remote] = [await startHost(), await startHost()];
        const { connection, requestItems } = await setUpConnection([local, remote]);
        await connection.connect();
        await local.close();

        await expect(requestItems('POST')).rejects.toMatchObject({ kind: 'unreachable' });
    });

    it('discards a probe that began before a network change', async () => {
        const host = await startHost();
        const { connection, requestItems } = await setUpConnection([host]);

        const response = requestItems();
        connection.invalidate();
        await response;

        expect(getPaths(host)).toEqual(['/identity', '/identity', '/items']);
    });

    it('treats a local URL on a cellular network as remote', async () => {
        const { connection, network } = await setUpConnection([await startHost()]);
        network.setState({ isCellular: true });

        expect((await connection.connect()).type).toBe('remote');
    });

    it('looks up new addresses when every saved one fails', async () => {
        const [oldHost, newHost] = [await startHost(), await startHost()];
        await oldHost.close();
        const discoverAddresses = async (): Promise<ServerAddress[]> => [
            { url: newHost.url, type: 'remote' },
        ];
        const { requestItems } = await setUpConnection([oldHost], { discoverAddresses });

        expect(await requestItems()).toEqual({ servedBy: newHost.url });
    });
});

describe('authorization', () => {
    it('retries once after a 401 and then sends nothing', async () => {
        const host = await startHost({ validToken: 'token-2' });
        const { requestItems } = await setUpConnection([host]);

        await expect(requestItems()).rejects.toMatchObject({ kind: 'unauthorized' });
        await expect(requestItems()).rejects.toMatchObject({ kind: 'unauthorized' });

        expect(getPaths(host)).toEqual(['/identity', '/items', '/items']);
    });

    it('stores a replacement token that works', async () => {
        const credentials = { serverToken: 'token-2', accountToken: 'account' };
        const checkAuthorization = async (): Promise<AuthorizationCheck> => ({
            result: 'retry',
            credentials,
        });
        const host = await startHost({ validToken: 'token-2' });
        const { requestItems, tokenStorage, server } = await setUpConnection([host], {
            checkAuthorization,
        });

        await requestItems();

        expect(await readCredentials(tokenStorage, server.tokenRef)).toEqual(credentials);
    });

    it('treats a 401 with a valid token as forbidden, not as a sign-out', async () => {
        const checkAuthorization = async (): Promise<AuthorizationCheck> => ({ result: 'valid' });
        const host = await startHost({ validToken: 'token-2' });
        const { requestItems, events } = await setUpConnection([host], { checkAuthorization });

        await expect(requestItems()).rejects.toMatchObject({ kind: 'forbidden' });

        expect(events).toEqual(['verified']);
    });

    it('is unauthorized when the keychain has no entry', async () => {
        const { requestItems, tokenStorage, events } = await setUpConnection([await startHost()]);
        tokenStorage.tokens.clear();

        await expect(requestItems()).rejects.toMatchObject({ kind: 'unauthorized' });

        expect(events).toEqual(['unauthorized']);
    });

    it('connects again after a keychain read that fails once', async () => {
        const host = await startHost();
        const { requestItems, tokenStorage } = await setUpConnection([host]);
        jest.spyOn(tokenStorage, 'getToken').mockRejectedValueOnce(new Error('locked'));

        await expect(requestItems()).rejects.toMatchObject({ kind: 'tokenStorageFailed' });

        expect(await requestItems()).toEqual({ servedBy: host.url });
    });
});
