import { DEFAULT_TIMEOUTS } from '@/AppConfig';
import { selectAddress } from './selectAddress';

const LOCAL = { url: 'http://local', type: 'local' };
const SECOND_LOCAL = { url: 'http://second-local', type: 'local' };
const SECURE_LOCAL = { url: 'https://local', type: 'local' };
const REMOTE = { url: 'https://remote', type: 'remote' };
const RELAY = { url: 'https://relay', type: 'plexRelay' };

const respond = baseUrl => Promise.resolve({ machineId: 'machine-1', baseUrl });
const refuse = () => Promise.reject(new Error('refused'));
const hang = () => new Promise(() => undefined);

/** `hosts` pairs each address with the behavior of its identity request. */
function selectAmong(hosts, cachedUrl = null) {
    const readIdentity = jest.fn(url => hosts.find(([address]) => address.url === url)[1](url));
    const addresses = hosts.map(([address]) => address);
    const options = {
        machineId: 'machine-1',
        addresses,
        cachedUrl,
        readIdentity,
        timeouts: DEFAULT_TIMEOUTS,
    };
    return { ...selectAddress(options), readIdentity };
}

describe('selectAddress', () => {
    it('prefers a local address to a remote one', async () => {
        expect(
            await selectAmong([
                [REMOTE, respond],
                [LOCAL, respond],
            ]).first,
        ).toEqual(LOCAL);
    });

    it('prefers a remote address to the Plex relay', async () => {
        expect(
            await selectAmong([
                [RELAY, respond],
                [REMOTE, respond],
                [LOCAL, refuse],
            ]).first,
        ).toEqual(REMOTE);
    });

    it('prefers HTTPS among local addresses', async () => {
        expect(
            await selectAmong([
                [LOCAL, respond],
                [SECURE_LOCAL, respond],
            ]).first,
        ).toEqual(SECURE_LOCAL);
    });

    it('probes local addresses concurrently', async () => {
        expect(
            await selectAmong([
                [LOCAL, hang],
                [SECOND_LOCAL, respond],
            ]).first,
        ).toEqual(SECOND_LOCAL);
    });

    it('gives a local probe 3 s and a remote probe 10 s', async () => {
        const { first, readIdentity } = selectAmong([
            [LOCAL, refuse],
            [REMOTE, respond],
        ]);

        await first;

        expect(readIdentity.mock.calls).toEqual([
            [LOCAL.url, 3_000],
            [REMOTE.url, 10_000],
        ]);
    });

    it('uses a cached remote address without waiting for local probes', async () => {
        expect(
            await selectAmong(
                [
                    [LOCAL, hang],
                    [REMOTE, respond],
                ],
                REMOTE.url,
            ).first,
        ).toEqual(REMOTE);
    });

    it('still prefers a local address when the cached one is remote', async () => {
        expect(
            await selectAmong(
                [
                    [LOCAL, respond],
                    [REMOTE, respond],
                ],
                REMOTE.url,
            ).preferred,
        ).toEqual(LOCAL);
    });

    it('rejects an address that returns another machine id', async () => {
        const respondAsOtherServer = async baseUrl => ({ machineId: 'machine-2', baseUrl });

        expect(await selectAmong([[LOCAL, respondAsOtherServer]], LOCAL.url).first).toBeNull();
    });

    it('selects the final URL of a redirected probe', async () => {
        const { first } = selectAmong([[REMOTE, () => respond('https://moved')]]);

        expect(await first).toEqual({ url: 'https://moved', type: 'remote' });
    });

    it('rejects a redirect from HTTPS to HTTP', async () => {
        expect(await selectAmong([[REMOTE, () => respond('http://moved')]]).first).toBeNull();
    });
});
