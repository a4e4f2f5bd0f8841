import type { ServerAddress } from '@/domain/server';
import { createPin, getSignInPageUrl, readPinToken } from '@/media-servers/plex/account/pins';
import type { AccountContext } from '@/media-servers/plex/account/requestAccount';
import { findReachableAddress, getResources } from '@/media-servers/plex/account/servers';
import { getAccount, switchHomeUser } from '@/media-servers/plex/account/users';
import { getUserUuid } from '../../dev/fake-servers/plex/account/accounts';
import type { FakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import { PLEX_HOME_LOGINS, TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { TEST_CLIENT_CONTEXT } from '../fixtures/clientContext';
import { connectToFakePlex } from '../support/connectToFakePlex';
import { startTestHttpServer } from '../support/startTestHttpServer';
import { startTestPlex } from '../support/startTestServer';

const TEN_MINUTES_MS = 600_000;
const { administrator, withPin } = PLEX_HOME_LOGINS;

let plex: FakePlex;
let context: AccountContext;

beforeEach(async () => {
    plex = await startTestPlex();
    context = {
        ...TEST_CLIENT_CONTEXT,
        clientId: 'client',
        plexUrls: plex.accountService.plexUrls,
    };
});

function getAccountToken(login: TestLogin = TEST_LOGINS.withProgress): string {
    return plex.accountService.tokens.getToken(login);
}

async function startListenerUrl(state: 'responding' | 'offline'): Promise<string> {
    const listener = await plex.addListener();
    listener.setFault(state === 'offline' ? { type: 'offline' } : null);
    return listener.url;
}

async function findAddress(): Promise<ServerAddress | null> {
    const [resource] = await getResources(context, getAccountToken());
    return findReachableAddress(context, resource!);
}

describe('sign-in PINs', () => {
    it('creates a four-character code for the code screen', async () => {
        expect((await createPin(context, 'code', TEN_MINUTES_MS)).code).toHaveLength(4);
    });

    it('opens the browser with the long code and the client identifier', async () => {
        const pin = await createPin(context, 'browser', TEN_MINUTES_MS);

        expect(getSignInPageUrl(context, pin)).toMatch(/\/auth#\?clientID=client&code=\w{25}&/);
    });

    it('has no token before approval', async () => {
        const pin = await createPin(context, 'code', TEN_MINUTES_MS);

        expect(await readPinToken(context, pin)).toBeNull();
    });

    it('has the account token after approval', async () => {
        const pin = await createPin(context, 'code', TEN_MINUTES_MS);

        plex.accountService.approvePin(pin.code);

        expect(await readPinToken(context, pin)).toBe(getAccountToken());
    });
});

describe('Plex Home', () => {
    it('offers no users to an account without a Home', async () => {
        expect((await getAccount(context, getAccountToken())).homeUsers).toEqual([]);
    });

    it("returns the selected user's own token", async () => {
        const adminToken = getAccountToken(administrator);

        const user = await switchHomeUser(context, adminToken, getUserUuid(withPin), withPin.pin);

        expect(user?.accountToken).toBe(getAccountToken(withPin));
    });

    it.each([401, 403] as const)('reads status %i as a wrong PIN', async status => {
        plex.accountService.settings.wrongPinStatus = status;
        const adminToken = getAccountToken(administrator);

        expect(await switchHomeUser(context, adminToken, getUserUuid(withPin), '0000')).toBeNull();
    });

    it('does not read a revoked token as a wrong PIN', async () => {
        const result = switchHomeUser(context, 'revoked', getUserUuid(withPin), withPin.pin);

        await expect(result).rejects.toMatchObject({ kind: 'unauthorized' });
    });
});

describe('server connections', () => {
    it('lists owned servers before shared ones', async () => {
        const owner = TEST_LOGINS.withoutProgress;
        await plex.addServer({ name: 'Own server', owner });

        const resources = await getResources(context, getAccountToken(owner));

        expect(resources.map(({ name }) => name)).toEqual(['Own server', plex.name]);
    });

    it.each([
        ['responding', 'responding', 'local'],
        ['offline', 'responding', 'remote'],
        ['offline', 'offline', 'plexRelay'],
    ] as const)('with local %s and remote %s, selects %s', async (local, remote, expectedType) => {
        plex.connections = [
            { type: 'plexRelay', url: plex.url },
            { type: 'remote', url: await startListenerUrl(remote) },
            { type: 'local', url: await startListenerUrl(local) },
        ];

        expect((await findAddress())?.type).toBe(expectedType);
    });

    it.each([
        [true, 'local'],
        [false, 'remote'],
    ])(
        'with a failing local name and publicAddressMatches %s, selects %s',
        async (matches, type) => {
            plex.accountService.settings.publicAddressMatches = matches;
            plex.connections = [
                { type: 'local', url: await startListenerUrl('offline'), directUrl: plex.url },
                { type: 'remote', url: await startListenerUrl('responding') },
            ];

            expect((await findAddress())?.type).toBe(type);
        },
    );

    it('selects the final URL of a redirected address', async () => {
        const proxy = await startTestHttpServer(({ path }, response) =>
            response.redirect(plex.url + path),
        );
        plex.connections = [{ type: 'remote', url: proxy.url }];

        expect((await findAddress())?.url).toBe(plex.url);
    });

    it('does not select an address where another server responds', async () => {
        const otherServer = await plex.addServer({ name: 'Another server' });
        plex.connections = [{ type: 'local', url: otherServer.url }];

        expect(await findAddress()).toBeNull();
    });
});

describe('a saved server', () => {
    it('continues with a server token that has changed', async () => {
        const client = await connectToFakePlex(plex, TEST_LOGINS.withProgress);
        plex.tokens.revokeToken(TEST_LOGINS.withProgress);

        expect(await client.library.getLibraries()).not.toEqual([]);
    });

    it('is unauthorized once the account token is revoked too', async () => {
        const client = await connectToFakePlex(plex, TEST_LOGINS.withProgress);
        plex.revokeTokens(TEST_LOGINS.withProgress);

        await expect(client.library.getLibraries()).rejects.toMatchObject({ kind: 'unauthorized' });
    });

    it('follows the server to a new address', async () => {
        const client = await connectToFakePlex(plex);
        plex.connections = [{ type: 'local', url: await startListenerUrl('responding') }];
        plex.setFault({ type: 'offline' });

        expect(await client.library.getLibraries()).not.toEqual([]);
    });
});
