import { hashClientAddress } from './hash-client-address';

const SECRET = 'secret';

describe('hashClientAddress', () => {
    it.each([
        ['an IPv4 address and its IPv6 mapping', '192.0.2.1', '::ffff:192.0.2.1'],
        ['two addresses in one /64', '2001:db8:0:1::1', '2001:DB8:0:1:ffff::2'],
        ['an IPv4 address with and without a port', '192.0.2.1', '192.0.2.1:50123'],
        ['an IPv6 address with and without a port', '2001:db8::1', '[2001:db8::1]:50123'],
        ['two values that are not addresses', 'unknown', ''],
    ])('gives one hash to %s', (_name, first, second) => {
        expect(hashClientAddress(first, SECRET)).toBe(hashClientAddress(second, SECRET));
    });

    it.each([
        ['192.0.2.1', '192.0.2.2'],
        ['2001:db8:0:1::1', '2001:db8:0:2::1'],
    ])('distinguishes %s from %s', (first, second) => {
        expect(hashClientAddress(first, SECRET)).not.toBe(hashClientAddress(second, SECRET));
    });

    it('depends on the secret', () => {
        expect(hashClientAddress('192.0.2.1', 'first')).not.toBe(
            hashClientAddress('192.0.2.1', 'second'),
        );
    });
});
