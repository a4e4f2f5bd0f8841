import type { ServerKind } from '@/domain/server';
import { selectActiveServer } from '@/store/servers';
import { startTestHttpServer } from '../support/startTestHttpServer';
import { SERVER_KINDS, startTestServer } from '../support/startTestServer';
import { startTestServices } from '../support/startTestServices';

/** Signs in to `server`, whose only saved address redirects to `target`. */
async function signInThroughRedirect(kind: ServerKind, targetName: 'sameServer' | 'otherServer') {
    const server = await startTestServer(kind);
    const target =
        targetName === 'sameServer' ? server : await startTestServer(kind, { name: 'Other' });
    const proxy = await startTestHttpServer((request, response) =>
        response.redirect(target.url + request.originalUrl),
    );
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
        const { server, library, getServer } = await signInThroughRedirect(kind, 'sameServer');

        await library.getLibraries();

        expect(getServer().activeUrl).toBe(server.url);
    });

    it('sends no token to the redirecting address', async () => {
        const { proxy, library, token } = await signInThroughRedirect(kind, 'sameServer');

        await library.getLibraries();

        expect(JSON.stringify(proxy.requests)).not.toContain(token);
    });

    it('sends no token to another server', async () => {
        const { target, library, token } = await signInThroughRedirect(kind, 'otherServer');

        await expect(library.getLibraries()).rejects.toMatchObject({ kind: 'unreachable' });

        expect(target.requests).not.toEqual([]);
        expect(JSON.stringify(target.requests)).not.toContain(token);
    });
});
