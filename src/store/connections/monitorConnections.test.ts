import type { ServerStatus } from '@/domain/server';
import { signInToServer } from '../../../test/support/startSignedIn';
import {
    SERVER_KINDS,
    startTestPlex,
    startTestServer,
    type TestServer,
} from '../../../test/support/startTestServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { selectActiveServer } from '../servers';
import { selectConnectionType } from './index';

async function connectTo(server: TestServer) {
    const { store, clients, platform, serverId } = await signInToServer(server);
    const { library } = clients.getClient(serverId);
    await library.getLibraries();
    server.clearRequests();
    return {
        platform,
        library,
        getConnectionType: () => selectConnectionType(store.getState(), serverId),
        waitForStatus: (status: ServerStatus) =>
            waitUntil(() => expect(selectActiveServer(store.getState())?.status).toBe(status)),
    };
}

describe.each(SERVER_KINDS)('the connection to %s', kind => {
    it('goes offline when the device loses its network', async () => {
        const { platform, waitForStatus } = await connectTo(await startTestServer(kind));

        platform.network.setState({ isConnected: false });

        await waitForStatus('offline');
    });

    it('recovers by itself when the server returns', async () => {
        const server = await startTestServer(kind);
        const { library, waitForStatus } = await connectTo(server);
        server.setFault({ type: 'offline' });
        await expect(library.getLibraries()).rejects.toMatchObject({ kind: 'unreachable' });
        await waitForStatus('offline');

        server.setFault(null);

        await waitForStatus('online');
    });

    it('goes offline behind a captive portal', async () => {
        const server = await startTestServer(kind);
        const { library, waitForStatus } = await connectTo(server);

        server.setFault({ type: 'html' });

        await expect(library.getLibraries()).rejects.toMatchObject({ kind: 'unreachable' });
        await waitForStatus('offline');
    });

    it('becomes remote on a cellular network', async () => {
        const { platform, getConnectionType } = await connectTo(await startTestServer(kind));

        platform.network.setState({ isCellular: true });

        await waitUntil(() => expect(getConnectionType()).toBe('remote'));
    });

    it('checks the identity again on return to the foreground', async () => {
        const server = await startTestServer(kind);
        const { platform, library } = await connectTo(server);

        platform.appLifecycle.setStatus('active');
        await library.getLibraries();

        expect(server.requests[0]?.path).toBe(
            kind === 'plex' ? '/identity' : '/System/Info/Public',
        );
    });

    it('sends a revoked token at most twice', async () => {
        const server = await startTestServer(kind);
        const { library, waitForStatus } = await connectTo(server);
        server.revokeTokens();

        await expect(library.getLibraries()).rejects.toMatchObject({ kind: 'unauthorized' });
        await expect(library.getLibraries()).rejects.toMatchObject({ kind: 'unauthorized' });

        await waitForStatus('unauthorized');
        expect(server.requests.length).toBeLessThanOrEqual(2);
    });
});

it('reaches a saved Plex server on the LAN while the account service is unreachable', async () => {
    const server = await startTestPlex();
    server.accountService.setFault({ type: 'offline' });

    const { getConnectionType } = await connectTo(server);

    expect(getConnectionType()).toBe('local');
});
