import type { ConnectionType, ServerAddress } from '@/domain/server';
import type { RequestTimeouts, ServerProtocol } from './ServerConnection';

interface SelectionOptions {
    machineId: string;
    addresses: ServerAddress[];
    /** The URL selected last time. */
    cachedUrl: string | null;
    readIdentity: ServerProtocol['readIdentity'];
    timeouts: RequestTimeouts;
    /** True moves the fallback addresses from the last position to the one after local. */
    isOnServerNetwork?(): Promise<boolean> | undefined;
}

/** Each promise gives null when no address returns the server's id. */
export interface AddressSelection {
    /** The cached address if it responds before the preferred one is known. */
    first: Promise<ServerAddress | null>;
    /** Local before remote before Plex relay. */
    preferred: Promise<ServerAddress | null>;
}

function isHttps(url: string): boolean {
    return url.startsWith('https://');
}

/** Resolves with the first result that is not null. */
function findFirstResult<Result>(results: Promise<Result | null>[]): Promise<Result | null> {
    return Promise.any(results.map(async result => (await result) ?? Promise.reject())).catch(
        () => null,
    );
}

async function probeAddress(
    address: ServerAddress,
    { machineId, readIdentity, timeouts }: SelectionOptions,
): Promise<ServerAddress | null> {
    const timeoutMs = address.type === 'local' ? timeouts.localProbeMs : timeouts.remoteProbeMs;
    const identity = await readIdentity(address.url, timeoutMs).catch(() => null);
    if (identity?.machineId !== machineId) {
        return null;
    }
    const isDowngrade = isHttps(address.url) && !isHttps(identity.baseUrl);
    return isDowngrade ? null : { url: identity.baseUrl, type: address.type };
}

/** Probes the addresses without a token; those of one type are probed concurrently. */
export function selectAddress(options: SelectionOptions): AddressSelection {
    const { addresses, cachedUrl } = options;
    const cachedAddress = addresses.find(({ url, isFallback }) => url === cachedUrl && !isFallback);
    const cachedProbe = cachedAddress
        ? probeAddress(cachedAddress, options)
        : Promise.resolve(null);

    function probeAll(group: ServerAddress[]): Promise<ServerAddress | null> {
        return findFirstResult(
            group.map(address =>
                address === cachedAddress ? cachedProbe : probeAddress(address, options),
            ),
        );
    }

    async function probeType(type: ConnectionType): Promise<ServerAddress | null> {
        const group = addresses.filter(address => address.type === type && !address.isFallback);
        const httpsProbe = probeAll(group.filter(({ url }) => isHttps(url)));
        const httpProbe = probeAll(group.filter(({ url }) => !isHttps(url)));
        return (await httpsProbe) ?? (await httpProbe);
    }

    async function findPreferredAddress(): Promise<ServerAddress | null> {
        const fallbackProbe = probeAll(addresses.filter(address => address.isFallback));
        const localAddress = await probeType('local');
        if (localAddress) {
            return localAddress;
        }
        const fallback = await fallbackProbe;
        if (fallback && (await options.isOnServerNetwork?.()?.catch(() => false))) {
            return fallback;
        }
        return (await probeType('remote')) ?? (await probeType('plexRelay')) ?? fallback;
    }

    const preferred = findPreferredAddress();
    return { first: findFirstResult([cachedProbe, preferred]), preferred };
}
