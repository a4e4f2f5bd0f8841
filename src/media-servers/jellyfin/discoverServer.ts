import {
    DEFAULT_PORTS,
    formatBaseUrl,
    isPrivateHost,
    MAX_ADDRESS_LENGTH,
    parseServerAddress,
    type ParsedAddress,
} from '@/utility/serverAddress';
import type { RequestTimeouts } from '../ServerConnection';
import { getSignInFailure, JellyfinSignInError } from './JellyfinSignInError';
import { probeServer, removePagePath, type PublicInfo } from './probeServer';
import { isVersionSupported } from './serverVersion';

/** Jellyfin listens on 8096 for HTTP and on 8920 for HTTPS; a proxy can use either for HTTPS. */
const CANDIDATE_PORTS = {
    https: [DEFAULT_PORTS.https, 8096, 8920],
    http: [DEFAULT_PORTS.http, 8096],
};

type CandidateUrls = Record<keyof typeof CANDIDATE_PORTS, string[]>;

/** A public host is tried over plain HTTP only when the address says `http://`. */
export function createCandidateUrls(address: ParsedAddress): CandidateUrls {
    const path = removePagePath(address.path);
    const formatUrls = (scheme: keyof CandidateUrls): string[] => {
        const ports = address.port === null ? CANDIDATE_PORTS[scheme] : [address.port];
        return ports.map(port => formatBaseUrl(scheme, { ...address, port, path }));
    };
    const isHttpAllowed =
        address.scheme === null ? isPrivateHost(address.host) : address.scheme === 'http';
    return {
        https: address.scheme === 'http' ? [] : formatUrls('https'),
        http: isHttpAllowed ? formatUrls('http') : [],
    };
}

function parseTypedAddress(text: string): ParsedAddress {
    if (text.length > MAX_ADDRESS_LENGTH) {
        throw new JellyfinSignInError(
            'addressTooLong',
            `Address length ${text.length} exceeds ${MAX_ADDRESS_LENGTH}`,
        );
    }
    const address = parseServerAddress(text);
    if (address === null) {
        throw new JellyfinSignInError('addressInvalid', 'The text is not an HTTP address');
    }
    return address;
}

/** Most candidates find nothing, so any other failure explains more. */
function selectError(errors: unknown[]): unknown {
    return errors.find(error => getSignInFailure(error) !== 'serverNotFound') ?? errors[0];
}

/** Probes every URL at once, and accepts plain HTTP only when every HTTPS probe has failed. */
async function probeCandidates(
    urls: CandidateUrls,
    timeoutMs: number,
    signal?: AbortSignal,
): Promise<PublicInfo> {
    const errors: unknown[] = [];
    const probeGroup = (baseUrls: string[]): Promise<PublicInfo | null> =>
        Promise.any(baseUrls.map(baseUrl => probeServer({ baseUrl, timeoutMs, signal }))).catch(
            (error: AggregateError) => {
                errors.push(...error.errors);
                return null;
            },
        );
    const httpsProbe = probeGroup(urls.https);
    const httpProbe = probeGroup(urls.http);
    const info = (await httpsProbe) ?? (await httpProbe);
    if (info === null) {
        throw selectError(errors);
    }
    return info;
}

/**
 * Resolves a typed address to the verified base URL and machine id of a supported Jellyfin server.
 * Rejects with a `JellyfinSignInError` unless it is cancelled.
 */
export async function discoverServer(
    addressText: string,
    timeouts: RequestTimeouts,
    signal?: AbortSignal,
): Promise<PublicInfo> {
    const address = parseTypedAddress(addressText);
    const timeoutMs = isPrivateHost(address.host) ? timeouts.localProbeMs : timeouts.remoteProbeMs;
    const info = await probeCandidates(createCandidateUrls(address), timeoutMs, signal);
    if (!isVersionSupported(info.version)) {
        const { major, minor } = info.version;
        throw new JellyfinSignInError('versionUnsupported', `Server version: ${major}.${minor}`);
    }
    if (!info.isConfigured) {
        throw new JellyfinSignInError('setupIncomplete', 'StartupWizardCompleted is false');
    }
    return info;
}
