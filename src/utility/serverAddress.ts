// React Native's `URL` accepts invalid input and misreads IPv6 hosts, so this module parses addresses.

export const MAX_ADDRESS_LENGTH = 2_000;

type Scheme = 'http' | 'https';

export interface ParsedAddress {
    /** Null when the text has none, like `port`. */
    scheme: Scheme | null;
    /** Lowercase; an IPv6 address is in brackets. */
    host: string;
    port: number | null;
    /** Empty, or starting with a slash. It has no trailing slash, query or fragment. */
    path: string;
}

export const DEFAULT_PORTS: Record<Scheme, number> = { http: 80, https: 443 };

const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([^/?#]+)([^?#]*)/i;
const AUTHORITY_PATTERN = /^(\[[^\]]+\]|[^:]+)(?::(\d{1,5}))?$/;
const HOST_LABEL_PATTERN = /^[\p{L}\p{M}\p{N}_-]{1,63}$/u;
const NUMERIC_LABEL_PATTERN = /^(\d+|0x[\da-f]*)$/;
const IPV4_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;
const IPV6_GROUP_PATTERN = /^[\da-f]{1,4}$/;
/** Loopback, unique local (fc00::/7) and link-local (fe80::/10). */
const PRIVATE_IPV6_PATTERN = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
const LAN_NAME_PATTERN = /^[^.]+$|\.(local|lan|home|home\.arpa|internal|localdomain|localhost)$/;

function isIpv6Address(text: string): boolean {
    const halves = text.split('::');
    const groups = halves.flatMap(half => (half === '' ? [] : half.split(':')));
    const hasValidLength = halves.length === 1 ? groups.length === 8 : groups.length < 8;
    return (
        halves.length <= 2 &&
        hasValidLength &&
        groups.every(group => IPV6_GROUP_PATTERN.test(group))
    );
}

function parseIpv4Octets(host: string): number[] | null {
    const octets = IPV4_PATTERN.test(host) ? host.split('.').map(Number) : null;
    return octets?.every(octet => octet <= 255) ? octets : null;
}

function parseHost(text: string): string | null {
    if (text.startsWith('[')) {
        return text.endsWith(']') && isIpv6Address(text.slice(1, -1)) ? text : null;
    }
    const host = text.replace(/\.$/, '');
    const labels = host.split('.');
    // HTTP clients read `010.0.0.1` as octal and `134744072` as an IPv4 address, so a numeric
    // host is accepted as four decimal octets only, and written without leading zeros.
    if (NUMERIC_LABEL_PATTERN.test(labels.at(-1) ?? '')) {
        return parseIpv4Octets(host)?.join('.') ?? null;
    }
    return labels.every(label => HOST_LABEL_PATTERN.test(label)) ? host : null;
}

function parseAuthority(text: string): Pick<ParsedAddress, 'host' | 'port'> | null {
    // NFKC converts the full-width digits and punctuation of East Asian keyboards.
    const authority = text.normalize('NFKC').replaceAll('。', '.').toLowerCase();
    if (isIpv6Address(authority)) {
        return { host: `[${authority}]`, port: null };
    }
    const [, hostText = '', portText] = AUTHORITY_PATTERN.exec(authority) ?? [];
    const host = parseHost(hostText);
    const port = portText === undefined ? null : Number(portText);
    const isPortValid = port === null || (port >= 1 && port <= 65_535);
    return host !== null && isPortValid ? { host, port } : null;
}

/** Reads an address as people type or paste it. Null when it is invalid or too long. */
export function parseServerAddress(text: string): ParsedAddress | null {
    if (text.length > MAX_ADDRESS_LENGTH) {
        return null;
    }
    // Text copied from a message can hold invisible format characters.
    const match = ADDRESS_PATTERN.exec(text.replace(/\p{Cf}/gu, '').trim());
    const [, schemeText, authorityText = '', pathText = ''] = match ?? [];
    const authority = parseAuthority(authorityText);
    if (authority === null || /[\s\\]/.test(pathText)) {
        return null;
    }
    const segments = pathText.split('/').filter(segment => segment !== '');
    const path = segments.map(segment => `/${segment}`).join('');
    if (schemeText === undefined) {
        return { scheme: null, ...authority, path };
    }
    return { scheme: schemeText.toLowerCase() === 'https' ? 'https' : 'http', ...authority, path };
}

/** Gives a base URL without the scheme's default port. */
export function formatBaseUrl(scheme: Scheme, { host, port, path }: ParsedAddress): string {
    const portSuffix = port === null || port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
    return `${scheme}://${host}${portSuffix}${path}`;
}

function isPrivateIpv4([first, second = 0]: number[]): boolean {
    return (
        first === 10 ||
        first === 127 ||
        (first === 100 && second >= 64 && second <= 127) ||
        (first === 169 && second === 254) ||
        (first === 172 && second >= 16 && second <= 31) ||
        (first === 192 && second === 168)
    );
}

/** True for loopback, private, link-local and 100.64.0.0/10 (VPN) addresses, and for LAN names. */
export function isPrivateHost(hostText: string): boolean {
    const host = parseAuthority(hostText)?.host;
    if (host === undefined) {
        return false;
    }
    if (host.startsWith('[')) {
        return PRIVATE_IPV6_PATTERN.test(host);
    }
    const octets = parseIpv4Octets(host);
    return octets === null ? LAN_NAME_PATTERN.test(host) : isPrivateIpv4(octets);
}

export function isPrivateUrl(url: string): boolean {
    const address = parseServerAddress(url);
    return address !== null && isPrivateHost(address.host);
}

/** A redirect may neither leave HTTPS nor lead to another public host over plain HTTP. */
export function isSafeRedirect(from: ParsedAddress, to: ParsedAddress): boolean {
    if (to.scheme === 'https') {
        return true;
    }
    return from.scheme === 'http' && (to.host === from.host || isPrivateHost(to.host));
}
