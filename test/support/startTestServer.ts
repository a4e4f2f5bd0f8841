import uuid from 'react-native-uuid';
import type { AppConfig } from '@/AppConfig';
import type { ConnectionType, ServerKind, SignInResult } from '@/domain/server';
import {
    startFakeJellyfinServer,
    type FakeJellyfinOptions,
    type FakeJellyfinServer,
} from '../../dev/fake-servers/jellyfin/startFakeJellyfinServer';
import {
    startFakePlex,
    type FakePlex,
    type FakePlexOptions,
} from '../../dev/fake-servers/plex/startFakePlex';
import type {
    FakeMediaServer,
    FakeMediaServerOptions,
} from '../../dev/fake-servers/shared/FakeMediaServer';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { addCleanup } from './cleanup';

export const SERVER_KINDS: ServerKind[] = ['jellyfin', 'plex'];

/** A fake server of either kind, closed after the test. */
export interface TestServer extends FakeMediaServer {
    plexUrls?: AppConfig['plexUrls'];
    createSignInResult(login?: TestLogin): SignInResult;
    revokeTokens(): void;
}

export async function startTestJellyfin(
    options?: FakeJellyfinOptions,
): Promise<TestServer & FakeJellyfinServer> {
    const server = await startFakeJellyfinServer(options);
    addCleanup(server.close);

    function createSignInResult(login: TestLogin = TEST_LOGINS.withProgress): SignInResult {
        const clientId = uuid.v4();
        const type: ConnectionType = options?.isRemote ? 'remote' : 'local';
        return {
            server: {
                kind: 'jellyfin',
                name: server.name,
                machineId: server.machineId,
                clientId,
                addresses: [{ url: server.url, type }],
                activeUrl: server.url,
                userId: server.getUserId(login),
                userName: login.username,
                isPinProtected: false,
            },
            credentials: {
                serverToken: server.createAccessToken(login, clientId),
                accountToken: null,
            },
        };
    }

    return { ...server, createSignInResult, revokeTokens: server.revokeAccessTokens };
}

export async function startTestPlex(options?: FakePlexOptions): Promise<TestServer & FakePlex> {
    const server = await startFakePlex(options);
    addCleanup(server.close);
    return Object.assign(server, { plexUrls: server.accountService.plexUrls });
}

export function startTestServer(
    kind: ServerKind,
    options?: FakeMediaServerOptions,
): Promise<TestServer> {
    return kind === 'plex' ? startTestPlex(options) : startTestJellyfin(options);
}
