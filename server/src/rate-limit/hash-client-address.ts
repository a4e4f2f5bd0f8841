import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber holds at least a /64, which is the first 8 bytes. */
const IPV6_PREFIX_BYTE_COUNT = 8;

/** Some proxies append the source port to the address in X-Forwarded-For. */
function removePort(address: string): string {
    return address.replace(/^\[(.+)\](:\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');
}

/** Addresses that cannot be parsed share one hash. */
export function hashClientAddress(address: string, secret: string): string {
    const host = removePort(address);
    const bytes = ipaddr.isValid(host) ? ipaddr.process(host).toByteArray() : [];
    return createHmac('sha256', secret)
        .update(Buffer.from(bytes.slice(0, IPV6_PREFIX_BYTE_COUNT)))
        .digest('hex');
}
