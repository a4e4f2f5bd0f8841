import type { ServerKind } from '@/domain/server';
import { selectActiveServer } from '@/store/servers';
import { startFakeServer } from '../../dev/fake-servers/shared/startFakeServer';
import { addCleanup } from '../support/cleanup';
import { SERVER_KINDS, startTestServer } from '../support/startTestServer';
import { startTestServices } from '../support/startTestServices';

/** Signs in to `server`, whose only saved address redirects to `target`. */
async function startRedirected(kind: ServerKind, targetName: 'sameServer' | 'otherServer') {
    const server = await startTestServer(kind);
    const target =
        targetName === 'sameServer' ? server : await startTestServer(kind, { name: 'Other' });
    const proxy = await startFakeServer((request, response) =>
        response.redirect(target.url + request.originalUrl),
    );
    addCleanup(proxy.close);
    const signIn = server.createSignInResult();
    signIn.server.addresses = [{ url: proxy.url, type: 'remote' }];
    signIn.server.activeUrl = proxy.url;
    const { store, clients } = await startTestServices({ signIns: [signIn] });
    const getServer = () => selectActiveServer(store.getState())!;
    const { library } = clients.getClient(getServer().id);
    return { server, target, proxy, library, getServer, token: signIn.credentials.serverToken };
}

describe.each(SERVER_KINDS)('a redirected %s probe', kind => {
    it('saves the final URL', async () => {
        const { server, library, getServer } = await startRedirected(kind, 'sameServer');

        await library.getLibraries();

        expect(getServer().activeUrl).toBe(server.url);
    });

    it('sends no token to the redirecting address', async () => {
        const { proxy, library, token } = await startRedirected(kind, 'sameServer');

        await library.getLibraries();

        expect(JSON.stringify(proxy.requests)).not.toContain(token);
    });

    it('sends no token to another server', async () => {
        const { target, library, token } = await startRedirected(kind, 'otherServer');

        await expect(library.getLibraries()).rejects.toMatchObject({ kind: 'unreachable' });

        expect(target.requests).not.toEqual([]);
        expect(JSON.stringify(target.requests)).not.toContain(token);
    });
});
