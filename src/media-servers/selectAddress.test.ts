import { DEFAULT_TIMEOUTS } from '@/AppConfig';
import type { ServerAddress } from '@/domain/server';
import { selectAddress } from './selectAddress';
import type { ServerIdentity } from './ServerConnection';

const LOCAL: ServerAddress = { url: 'http://local', type: 'local' };
const SECOND_LOCAL: ServerAddress = { url: 'http://second-local', type: 'local' };
const SECURE_LOCAL: ServerAddress = { url: 'https://local', type: 'local' };
const REMOTE: ServerAddress = { url: 'https://remote', type: 'remote' };
const PLEX_RELAY: ServerAddress = { url: 'https://relay', type: 'plexRelay' };
const FALLBACK: ServerAddress = { url: 'http://fallback', type: 'local', isFallback: true };

type IdentityHandler = (baseUrl: string) => Promise<ServerIdentity>;

interface SelectionSetup {
    /** By URL. Every other address returns the expected machine id. */
    handlers?: Record<string, IdentityHandler>;
    cachedUrl?: string;
    isOnServerNetwork?(): Promise<boolean>;
}

const returnIdentity: IdentityHandler = async baseUrl => ({ machineId: 'machine-1', baseUrl });
const refuseConnection = (): Promise<never> => Promise.reject(new Error('Connection refused'));
const withholdResponse = (): Promise<never> => new Promise(() => undefined);

function startSelection(
    addresses: ServerAddress[],
    { handlers, cachedUrl, isOnServerNetwork }: SelectionSetup = {},
) {
    const readIdentity = jest.fn((url: string) => (handlers?.[url] ?? returnIdentity)(url));
    const selection = selectAddress({
        machineId: 'machine-1',
        addresses,
        cachedUrl: cachedUrl ?? null,
        readIdentity,
        isOnServerNetwork,
        timeouts: DEFAULT_TIMEOUTS,
    });
    return { ...selection, readIdentity };
}

describe('selectAddress', () => {
    it('prefers a local address to a remote one', async () => {
        expect(await startSelection([REMOTE, LOCAL]).first).toEqual(LOCAL);
    });

    it('prefers a remote address to the Plex relay', async () => {
        const handlers = { [LOCAL.url]: refuseConnection };

        const { first } = startSelection([PLEX_RELAY, REMOTE, LOCAL], { handlers });

        expect(await first).toEqual(REMOTE);
    });

    it('prefers HTTPS among local addresses', async () => {
        expect(await startSelection([LOCAL, SECURE_LOCAL]).first).toEqual(SECURE_LOCAL);
    });

    it('probes local addresses concurrently', async () => {
        const handlers = { [LOCAL.url]: withholdResponse };

        const { first } = startSelection([LOCAL, SECOND_LOCAL], { handlers });

        expect(await first).toEqual(SECOND_LOCAL);
    });

    it('gives a local probe 3 s and a remote probe 10 s', async () => {
        const handlers = { [LOCAL.url]: refuseConnection };

        const { first, readIdentity } = startSelection([LOCAL, REMOTE], { handlers });
        await first;

        expect(readIdentity.mock.calls).toEqual([
            [LOCAL.url, 3_000],
            [REMOTE.url, 10_000],
        ]);
    });

    it('uses a cached remote address without waiting for local probes', async () => {
        const handlers = { [LOCAL.url]: withholdResponse };

        const { first } = startSelection([LOCAL, REMOTE], { handlers, cachedUrl: REMOTE.url });

        expect(await first).toEqual(REMOTE);
    });

    it('still prefers a local address when the cached one is remote', async () => {
        const { preferred } = startSelection([LOCAL, REMOTE], { cachedUrl: REMOTE.url });

        expect(await preferred).toEqual(LOCAL);
    });

    it('rejects an address that returns another machine id', async () => {
        const handlers = {
            [LOCAL.url]: async (baseUrl: string) => ({ machineId: 'machine-2', baseUrl }),
        };

        const { first } = startSelection([LOCAL], { handlers, cachedUrl: LOCAL.url });

        expect(await first).toBeNull();
    });

    it('selects the final URL of a redirected probe', async () => {
        const handlers = { [REMOTE.url]: () => returnIdentity('https://moved') };

        const { first } = startSelection([REMOTE], { handlers });

        expect(await first).toEqual({ url: 'https://moved', type: 'remote' });
    });

    it('rejects a redirect from HTTPS to HTTP', async () => {
        const handlers = { [REMOTE.url]: () => returnIdentity('http://moved') };

        expect(await startSelection([REMOTE], { handlers }).first).toBeNull();
    });
});

describe('a cached fallback address', () => {
    async function selectUrl(
        offlineAddresses: ServerAddress[],
        isOnServerNetwork: () => Promise<boolean>,
    ): Promise<string | undefined> {
        const { first } = startSelection([FALLBACK, REMOTE, SECURE_LOCAL], {
            handlers: Object.fromEntries(
                offlineAddresses.map(({ url }) => [url, refuseConnection]),
            ),
            cachedUrl: FALLBACK.url,
            isOnServerNetwork,
        });
        return (await first)?.url;
    }

    it('ranks below a local address', async () => {
        expect(await selectUrl([REMOTE], async () => true)).toBe(SECURE_LOCAL.url);
    });

    it("ranks above a remote address on the server's network", async () => {
        expect(await selectUrl([SECURE_LOCAL], async () => true)).toBe(FALLBACK.url);
    });

    it('ranks below a remote address on another network', async () => {
        expect(await selectUrl([SECURE_LOCAL], async () => false)).toBe(REMOTE.url);
    });

    it('is selected when neither another address nor the network check responds', async () => {
        expect(await selectUrl([SECURE_LOCAL, REMOTE], refuseConnection)).toBe(FALLBACK.url);
    });
});
