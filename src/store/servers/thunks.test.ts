import type { ServerAddress } from '@/domain/server';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { startTestJellyfin } from '../../../test/support/startTestServer';
import { startTestServices } from '../../../test/support/startTestServices';
import { waitUntil } from '../../../test/support/waitUntil';
import type { ResponseKey } from '../offline-cache/createOfflineCache';
import { selectActiveServer, selectServers } from './index';
import { editServerAddresses, removeServer, saveSignIn } from './thunks';

/** Two users of one server; the second is active. */
async function startWithTwoUsers() {
    const server = await startTestJellyfin();
    const platform = createFakePlatform();
    const signIns = [TEST_LOGINS.withProgress, TEST_LOGINS.withoutProgress].map(
        server.createSignInResult,
    );
    const services = await startTestServices({ platform, signIns });
    const [first, second] = selectServers(services.store.getState());
    return { ...services, server, platform, first: first!, second: second! };
}

function createResponseKey({ id }: { id: string }): ResponseKey {
    return { serverId: id, queryName: 'detail', argumentsJson: '"1"' };
}

describe('saveSignIn', () => {
    it('saves two users of one server as two servers with their own tokens', async () => {
        const { platform, first, second } = await startWithTwoUsers();

        expect([...platform.tokenStorage.tokens.keys()]).toEqual([first.tokenRef, second.tokenRef]);
    });

    it('keeps the record of a user who signs in again', async () => {
        const { store, server, first, second } = await startWithTwoUsers();

        await store.dispatch(saveSignIn(server.createSignInResult(TEST_LOGINS.withProgress)));

        expect(selectServers(store.getState()).map(({ id }) => id)).toEqual([first.id, second.id]);
    });

    it('keeps the other address of a user who signs in again', async () => {
        const { store, server, first } = await startWithTwoUsers();
        const addresses: ServerAddress[] = [
            ...first.addresses,
            { url: `${server.url}/remote`, type: 'remote' },
        ];
        await store.dispatch(editServerAddresses(first.id, addresses));

        await store.dispatch(saveSignIn(server.createSignInResult(TEST_LOGINS.withProgress)));

        expect(selectActiveServer(store.getState())?.addresses).toEqual(addresses);
    });

    it('saves no server when the keychain write fails', async () => {
        const server = await startTestJellyfin();
        const { store, platform } = await startTestServices();
        platform.tokenStorage.setToken = () => Promise.reject(new Error('locked'));

        await expect(store.dispatch(saveSignIn(server.createSignInResult()))).rejects.toMatchObject(
            { kind: 'tokenStorageFailed' },
        );

        expect(selectServers(store.getState())).toEqual([]);
    });
});

describe('removeServer', () => {
    it('signs out of Jellyfin', async () => {
        const { store, server, first } = await startWithTwoUsers();

        await store.dispatch(removeServer(first.id));

        expect(server.requests.filter(({ path }) => path === '/Sessions/Logout')).toHaveLength(1);
    });

    it('signs out through an address that was saved after the launch', async () => {
        const { store, server, platform, first } = await startWithTwoUsers();
        const movedServer = await startTestJellyfin();
        await server.close();
        await store.dispatch(
            editServerAddresses(first.id, [{ url: movedServer.url, type: 'local' }]),
        );
        platform.network.setState({});

        await store.dispatch(removeServer(first.id));

        expect(movedServer.requests.map(({ path }) => path)).toContain('/Sessions/Logout');
    });

    it('deletes only its own token, even when the server is unreachable', async () => {
        const { store, server, platform, first, second } = await startWithTwoUsers();
        await server.close();

        await store.dispatch(removeServer(first.id));

        expect([...platform.tokenStorage.tokens.keys()]).toEqual([second.tokenRef]);
    });

    it('deletes only its own cached responses', async () => {
        const { store, offlineCache, first, second } = await startWithTwoUsers();
        await offlineCache.writeResponse(createResponseKey(first), 'first');
        await offlineCache.writeResponse(createResponseKey(second), 'second');

        await store.dispatch(removeServer(first.id));

        expect(await offlineCache.readResponse(createResponseKey(first))).toBeNull();
        expect(await offlineCache.readResponse(createResponseKey(second))).toBe('second');
    });

    it('clears the artwork cache', async () => {
        const { store, platform, first } = await startWithTwoUsers();

        await store.dispatch(removeServer(first.id));

        expect(platform.imageCacheClearCount).toBe(1);
    });

    it('activates another server in place of the active one', async () => {
        const { store, first, second } = await startWithTwoUsers();

        await store.dispatch(removeServer(second.id));

        expect(selectActiveServer(store.getState())?.id).toBe(first.id);
    });

    it('does not activate a PIN-protected user', async () => {
        const { store, server, second } = await startWithTwoUsers();
        const signIn = server.createSignInResult(TEST_LOGINS.withProgress);
        await store.dispatch(
            saveSignIn({ ...signIn, server: { ...signIn.server, isPinProtected: true } }),
        );
        await store.dispatch(saveSignIn(server.createSignInResult(TEST_LOGINS.withoutProgress)));

        await store.dispatch(removeServer(second.id));

        expect(selectActiveServer(store.getState())).toBeUndefined();
    });
});

describe('deleteOrphanedData', () => {
    it('deletes a token of an earlier install or an interrupted sign-in at launch', async () => {
        const { platform, flushState, first, second } = await startWithTwoUsers();
        await flushState();
        platform.tokenStorage.tokens.set('orphan', 'token');

        await startTestServices({ platform });

        await waitUntil(() =>
            expect([...platform.tokenStorage.tokens.keys()]).toEqual([
                first.tokenRef,
                second.tokenRef,
            ]),
        );
    });

    it('deletes the cached responses of an interrupted removal at launch', async () => {
        const { platform, offlineCache, flushState } = await startWithTwoUsers();
        await flushState();
        await offlineCache.writeResponse(createResponseKey({ id: 'removed' }), 'orphan');

        await startTestServices({ platform });

        await waitUntil(() =>
            expect([...platform.keyValueStorage.rows.values()]).not.toContain('"orphan"'),
        );
    });
});
