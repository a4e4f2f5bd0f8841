import { discoverServer } from '@/media-servers/jellyfin/discoverServer';
import {
    requestQuickConnectCode,
    signInWithQuickConnect,
} from '@/media-servers/jellyfin/quickConnect';
import { signInWithPassword, type SignInAttempt } from '@/media-servers/jellyfin/signIn';
import { TEST_LOGINS } from '../../dev/testLogins';
import { TEST_CLIENT_CONTEXT } from '../fixtures/clientContext';
import { TEST_DEVICE } from '../fixtures/factories';
import { startTestJellyfin } from '../support/startTestServer';

const { username, password } = TEST_LOGINS.withProgress;
const POLLING = { intervalMs: 10, expiresAt: Number.MAX_SAFE_INTEGER };

async function createAttempt(
    { url }: { url: string },
    context = TEST_CLIENT_CONTEXT,
): Promise<SignInAttempt> {
    const server = await discoverServer(url, context.timeouts);
    return { server, clientId: 'client-1', context, signal: new AbortController().signal };
}

describe('password sign-in', () => {
    it('returns the server, the user and a token', async () => {
        const server = await startTestJellyfin();

        const result = await signInWithPassword(await createAttempt(server), username, password);

        expect(result).toMatchObject({
            server: {
                name: server.name,
                machineId: server.machineId,
                clientId: 'client-1',
                addresses: [{ url: server.url, type: 'local' }],
                userId: server.getUserId(TEST_LOGINS.withProgress),
            },
            credentials: { serverToken: expect.any(String) },
        });
    });

    it('marks a private address as remote when the server does', async () => {
        const attempt = await createAttempt(await startTestJellyfin({ isRemote: true }));

        const { server } = await signInWithPassword(attempt, username, password);

        expect(server.addresses).toMatchObject([{ type: 'remote' }]);
    });

    it.each([
        ['a trailing space in the username', `${username} `, password],
        ['an empty password', TEST_LOGINS.withoutPassword.username, ''],
    ])('accepts %s', async (_description, typedName, typedPassword) => {
        const attempt = await createAttempt(await startTestJellyfin());

        const { server } = await signInWithPassword(attempt, typedName, typedPassword);

        expect(server.userName).toBe(typedName.trim());
    });

    it.each(['Ana’s "iPhone", 15+', '千尋の電話 📱', 'هاتف'])(
        'sends the device name %s',
        async name => {
            const server = await startTestJellyfin();
            const context = { ...TEST_CLIENT_CONTEXT, device: { ...TEST_DEVICE, name } };

            await signInWithPassword(await createAttempt(server, context), username, password);

            const header = server.requests.at(-1)?.headers.authorization ?? '';
            expect(decodeURIComponent(/Device="([^"]*)"/.exec(header)![1]!)).toBe(name);
        },
    );

    it('sends a wrong password once', async () => {
        const server = await startTestJellyfin();

        const signIn = signInWithPassword(await createAttempt(server), username, 'wrong');

        await expect(signIn).rejects.toMatchObject({ failure: 'wrongCredentials' });
        expect(server.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
    });

    it('tells a refused account from a wrong password', async () => {
        const attempt = await createAttempt(await startTestJellyfin());
        const login = TEST_LOGINS.disabled;

        const signIn = signInWithPassword(attempt, login.username, login.password);

        await expect(signIn).rejects.toMatchObject({ failure: 'accountRefused' });
    });
});

describe('Quick Connect', () => {
    it('signs in as the approving user, after a failed poll too', async () => {
        const server = await startTestJellyfin();
        const attempt = await createAttempt(server);
        const quickConnectCode = await requestQuickConnectCode(attempt);
        server.setFault({ type: 'offline', count: 1 });
        server.approveQuickConnect(quickConnectCode.code, TEST_LOGINS.withoutProgress);

        const result = await signInWithQuickConnect(attempt, quickConnectCode, POLLING);

        expect(result.server.userName).toBe(TEST_LOGINS.withoutProgress.username);
    });

    it('reports an expired code', async () => {
        const server = await startTestJellyfin();
        const attempt = await createAttempt(server);
        const quickConnectCode = await requestQuickConnectCode(attempt);
        server.expireQuickConnectCodes();

        const signIn = signInWithQuickConnect(attempt, quickConnectCode, POLLING);

        await expect(signIn).rejects.toMatchObject({ failure: 'quickConnectExpired' });
    });

    it('reports that the server has it turned off', async () => {
        const attempt = await createAttempt(
            await startTestJellyfin({ isQuickConnectEnabled: false }),
        );

        await expect(requestQuickConnectCode(attempt)).rejects.toMatchObject({
            failure: 'quickConnectDisabled',
        });
    });
});
