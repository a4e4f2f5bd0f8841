import fc from 'fast-check';
import {
    formatBaseUrl,
    isPrivateHost,
    isSafeRedirect,
    MAX_ADDRESS_LENGTH,
    parseServerAddress,
} from './serverAddress';

const PROPERTY_OPTIONS = { seed: 8096 };

describe('parseServerAddress', () => {
    it.each([
        ['192.168.1.5', null, '192.168.1.5', null, ''],
        ['nas.local:8096', null, 'nas.local', 8096, ''],
        ['HTTPS://Host/Jellyfin/', 'https', 'host', null, '/Jellyfin'],
        ['http://nas:8096/web/#/home', 'http', 'nas', 8096, '/web'],
        ['media.example.com/jellyfin?a=b', null, 'media.example.com', null, '/jellyfin'],
        ['[FD00::1]:8096', null, '[fd00::1]', 8096, ''],
        ['fd00::1', null, '[fd00::1]', null, ''],
        ['  nas.local.\n', null, 'nas.local', null, ''],
        ['\u200Bnas.local\u200E', null, 'nas.local', null, ''],
        ['192.168.001.010', null, '192.168.1.10', null, ''],
        ['１９２。１６８。１。５：８０９６', null, '192.168.1.5', 8096, ''],
        ['büro.example', null, 'büro.example', null, ''],
    ])('reads %j', (text, scheme, host, port, path) => {
        expect(parseServerAddress(text)).toEqual({ scheme, host, port, path });
    });

    it.each([
        '',
        'not a url',
        'http://',
        'ftp://nas',
        'http:/nas',
        'nas:0',
        'nas:65536',
        'nas:port',
        'nas..local',
        'user:password@nas',
        'nas.local@example.com',
        'example.com\\@nas.local',
        '192.168.1',
        '192.168.1.256',
        '134744072',
        '0x08080808',
        '[fd00::1',
        '[fd00::1::2]',
        'nas/my server',
    ])('refuses %j', text => {
        expect(parseServerAddress(text)).toBeNull();
    });

    it.each([
        [MAX_ADDRESS_LENGTH, true],
        [MAX_ADDRESS_LENGTH + 1, false],
    ])('accepts an address of %d characters: %s', (length, isAccepted) => {
        expect(parseServerAddress('nas/'.padEnd(length, 'a')) !== null).toBe(isAccepted);
    });

    it('ignores case, spaces, trailing slashes and a fragment', () => {
        const hostArbitrary = fc.oneof(fc.domain(), fc.ipV4());
        const portArbitrary = fc.integer({ min: 1, max: 65_535 });

        fc.assert(
            fc.property(hostArbitrary, portArbitrary, fc.string(), (host, port, fragment) => {
                const text = ` HTTP://${host.toUpperCase()}:${port}/media//#${fragment} `;

                expect(parseServerAddress(text)).toEqual({
                    scheme: 'http',
                    host,
                    port,
                    path: '/media',
                });
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('formats only URLs whose host a standard parser reads the same way', () => {
        const parts = [...'a10.:/@\\[]#?% ', '::', 'http://', '0x', 'local', '192.168.'];
        const textArbitrary = fc.string({ unit: fc.constantFrom(...parts), maxLength: 7 });

        fc.assert(
            fc.property(textArbitrary, text => {
                const address = parseServerAddress(text);
                fc.pre(address !== null);

                const { hostname } = new URL(formatBaseUrl('http', address));

                expect(hostname).toBe(new URL(`http://${address.host}`).hostname);
                expect(isPrivateHost(hostname)).toBe(isPrivateHost(address.host));
            }),
            { ...PROPERTY_OPTIONS, numRuns: 500 },
        );
    });

    it('never throws', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'binary' }), text => {
                expect(() => parseServerAddress(text)).not.toThrow();
            }),
            PROPERTY_OPTIONS,
        );
    });
});

describe('isPrivateHost', () => {
    it.each([
        '127.0.0.1',
        '10.0.0.2',
        '172.16.0.1',
        '172.31.255.1',
        '192.168.1.5',
        '100.64.0.1',
        '100.127.0.1',
        '[::1]',
        'fd00::1',
        'localhost',
        'nas',
        'nas.local',
        'nas.home.arpa',
    ])('accepts %s', host => {
        expect(isPrivateHost(host)).toBe(true);
    });

    it.each([
        '172.32.0.1',
        '100.63.0.1',
        '100.128.0.1',
        '203.0.113.5',
        '[2001:db8::1]',
        '[fd::1]',
        'media.example.com',
        'nas.local.example.com',
        '192.168.1.5.example.com',
        '',
    ])('rejects %j', host => {
        expect(isPrivateHost(host)).toBe(false);
    });
});

describe('isSafeRedirect', () => {
    it.each([
        ['http://nas', 'https://media.example.com', true],
        ['http://nas', 'http://192.168.1.5:8096', true],
        ['http://example.com', 'http://example.com:8096/jellyfin', true],
        ['http://nas', 'http://media.example.com', false],
        ['https://example.com', 'http://example.com', false],
        ['https://nas', 'http://nas', false],
    ])('from %s to %s is %s', (from, to, expected) => {
        expect(isSafeRedirect(parseServerAddress(from)!, parseServerAddress(to)!)).toBe(expected);
    });
});
