import { DEFAULT_TIMEOUTS } from '@/AppConfig';
import type { ServerAddress } from '@/domain/server';
import { selectAddress } from './selectAddress';

const LOCAL: ServerAddress = { url: 'https://local.example', type: 'local' };
const REMOTE: ServerAddress = { url: 'https://remote.example', type: 'remote' };
const FALLBACK: ServerAddress = { url: 'http://fallback.example', type: 'local', isFallback: true };

async function selectUrl(
    respondingAddresses: ServerAddress[],
    isOnServerNetwork: () => Promise<boolean>,
): Promise<string | undefined> {
    const { first } = selectAddress({
        machineId: 'machine',
        addresses: [FALLBACK, REMOTE, LOCAL],
        cachedUrl: FALLBACK.url,
        timeouts: DEFAULT_TIMEOUTS,
        isOnServerNetwork,
        readIdentity: baseUrl =>
            respondingAddresses.some(({ url }) => url === baseUrl)
                ? Promise.resolve({ machineId: 'machine', baseUrl })
                : Promise.reject(new Error(`${baseUrl} does not respond`)),
    });
    return (await first)?.url;
}

it('prefers a local address to the fallback', async () => {
    expect(await selectUrl([LOCAL, FALLBACK], () => Promise.resolve(true))).toBe(LOCAL.url);
});

it("prefers the fallback to a remote address on the server's network", async () => {
    expect(await selectUrl([REMOTE, FALLBACK], () => Promise.resolve(true))).toBe(FALLBACK.url);
});

it('prefers a remote address to the fallback on another network', async () => {
    expect(await selectUrl([REMOTE, FALLBACK], () => Promise.resolve(false))).toBe(REMOTE.url);
});

it('selects the fallback when neither another address nor the network check responds', async () => {
    const checkNetwork = (): Promise<boolean> => Promise.reject(new Error('No internet'));

    expect(await selectUrl([FALLBACK], checkNetwork)).toBe(FALLBACK.url);
});
