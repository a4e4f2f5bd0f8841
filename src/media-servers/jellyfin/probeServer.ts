import type { PublicSystemInfo } from '@jellyfin/sdk/lib/generated-client/models';
import { formatBaseUrl, isSafeRedirect, parseServerAddress } from '@/utility/serverAddress';
import { getErrorKind } from '../MediaServerError';
import { readRecord, readString } from '../readJson';
import { readResponseBody, sendRequest, type HttpRequest, type HttpResponse } from '../sendRequest';
import { JellyfinSignInError } from './JellyfinSignInError';
import { readServerVersion, type ServerVersion } from './serverVersion';

const INFO_PATH = '/System/Info/Public';
const PRODUCT_NAME = 'Jellyfin Server';
/** What follows the base path in a browser's URL, and in the URL that a probe ends at. */
const PAGE_PATH_PATTERN =
    /\/(web(\/index\.html)?|api-docs\/swagger(\/index\.html)?|System\/Info\/Public)$/i;

export interface PublicInfo {
    /** The base URL that responded, after redirects. */
    baseUrl: string;
    machineId: string;
    name: string;
    version: ServerVersion;
    isConfigured: boolean;
}

type Probe = Pick<HttpRequest, 'baseUrl' | 'timeoutMs' | 'signal'>;

export function removePagePath(path: string): string {
    return path.replace(PAGE_PATH_PATTERN, '');
}

function readFinalBaseUrl(baseUrl: string, finalUrl: string | null): string {
    const from = parseServerAddress(baseUrl);
    const to = parseServerAddress(finalUrl ?? '');
    if (from === null || !to?.scheme) {
        return baseUrl;
    }
    if (!isSafeRedirect(from, to)) {
        throw new JellyfinSignInError(
            'insecureRedirect',
            `${baseUrl} redirects to ${to.host} over plain HTTP`,
        );
    }
    const path = removePagePath(to.path);
    // Any other page, such as a proxy's sign-in form, says nothing about the base path.
    return path === to.path ? baseUrl : formatBaseUrl(to.scheme, { ...to, path });
}

/** Null when the response does not come from a running Jellyfin server's API. */
function readPublicInfo(baseUrl: string, response: HttpResponse): PublicInfo | null {
    if (response.status === 503) {
        const isStarting = response.text !== '' || response.getHeader('Retry-After') !== null;
        const failure = isStarting ? 'serverStarting' : 'remoteAccessDisabled';
        throw new JellyfinSignInError(failure, `${baseUrl} returned status 503`);
    }
    if (!response.getHeader('Content-Type')?.includes('json')) {
        return null;
    }
    const body = readResponseBody({ path: INFO_PATH }, response);
    // A server that is starting responds with camelCase keys, and without its base path.
    if (readRecord(body).productName === PRODUCT_NAME) {
        throw new JellyfinSignInError('serverStarting', `${baseUrl} is starting`);
    }
    const info = readRecord<PublicSystemInfo>(body);
    const machineId = readString(info.Id);
    if (info.ProductName !== PRODUCT_NAME || machineId === null) {
        return null;
    }
    return {
        baseUrl,
        machineId,
        name: readString(info.ServerName) ?? 'Jellyfin',
        version: readServerVersion(info.Version),
        isConfigured: info.StartupWizardCompleted !== false,
    };
}

async function requestPublicInfo(probe: Probe, canRepeat: boolean): Promise<PublicInfo> {
    const response = await sendRequest({ ...probe, path: INFO_PATH });
    const baseUrl = readFinalBaseUrl(probe.baseUrl, response.finalUrl);
    const info = readPublicInfo(baseUrl, response);
    if (info !== null) {
        return info;
    }
    // A server with a base path redirects a request without it to its web client.
    if (canRepeat && baseUrl !== probe.baseUrl) {
        return requestPublicInfo({ ...probe, baseUrl }, false);
    }
    throw new JellyfinSignInError('serverNotFound', `${probe.baseUrl} is not a Jellyfin server`);
}

/** Identifies the server at `baseUrl`. It sends neither a token nor a device id. */
export async function probeServer(probe: Probe): Promise<PublicInfo> {
    try {
        return await requestPublicInfo(probe, true);
    } catch (error) {
        if (error instanceof JellyfinSignInError || getErrorKind(error) === 'cancelled') {
            throw error;
        }
        throw new JellyfinSignInError(
            'serverNotFound',
            `${probe.baseUrl} failed with error kind ${getErrorKind(error)}`,
        );
    }
}
