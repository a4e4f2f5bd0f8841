import type { SignInResult } from '@/domain/server';
import { TEST_LOGINS, type TestLogin } from '../../testLogins';
import { findHomeLogin, getUserUuid } from './account/accounts';
import {
    type FakePlexAccountService,
    startFakePlexAccountService,
} from './startFakePlexAccountService';
import {
    type FakePlexServer,
    type FakePlexServerOptions,
    startFakePlexServer,
} from './startFakePlexServer';

export interface FakePlexOptions extends FakePlexServerOptions {
    accountServicePort?: number;
}

/** A server together with the account service that lists it. `close` closes everything. */
export interface FakePlex extends FakePlexServer {
    accountService: FakePlexAccountService;
    /** Starts another server on the same library, and lists it for every account. */
    addServer(options: FakePlexServerOptions & { name: string }): Promise<FakePlexServer>;
    /** What a sign-in to this server ends in, with its current `connections`. */
    createSignInResult(login?: TestLogin): SignInResult;
    /** Revokes the user's server and account tokens, so that only a new sign-in helps. */
    revokeTokens(login?: TestLogin): void;
}

function createSignInResult(
    server: FakePlexServer,
    accountService: FakePlexAccountService,
    login: TestLogin,
): SignInResult {
    const userId = getUserUuid(login);
    return {
        server: {
            kind: 'plex',
            name: server.name,
            machineId: server.machineId,
            clientId: `client-${userId}`,
            addresses: server.connections.map(({ url, type }) => ({ url, type })),
            activeUrl: server.connections[0]?.url ?? null,
            userId,
            userName: login.username,
            isPinProtected: Boolean(findHomeLogin(login)?.pin),
        },
        credentials: {
            serverToken: server.tokens.getToken(login),
            accountToken: accountService.tokens.getToken(login),
        },
    };
}

export async function startFakePlex({
    accountServicePort,
    ...options
}: FakePlexOptions = {}): Promise<FakePlex> {
    const { host } = options;
    const accountService = await startFakePlexAccountService({ host, port: accountServicePort });
    const server = await startFakePlexServer(options);
    const otherServers: FakePlexServer[] = [];

    const fakePlex: FakePlex = {
        ...server,
        accountService,
        async addServer(otherOptions) {
            const other = await startFakePlexServer({
                host,
                library: server.library,
                ...otherOptions,
            });
            otherServers.push(other);
            accountService.servers.push(other);
            return other;
        },
        createSignInResult: (login = TEST_LOGINS.withProgress) =>
            createSignInResult(fakePlex, accountService, login),
        revokeTokens(login = TEST_LOGINS.withProgress) {
            server.tokens.revokeToken(login);
            accountService.tokens.revokeToken(login);
        },
        async close() {
            await Promise.all([accountService, server, ...otherServers].map(fake => fake.close()));
        },
    };
    accountService.servers.push(fakePlex);
    return fakePlex;
}
