import { formatBaseUrl, isSafeRedirect, parseServerAddress } from '@/utility/serverAddress';
import { MediaServerError } from '../MediaServerError';
import { readString } from '../readJson';
import { readResponseBody, sendRequest } from '../sendRequest';
import type { ServerIdentity } from '../ServerConnection';
import { readContainer } from './mappers/readFields';

const IDENTITY_PATH = '/identity';

/** Null when a redirect led to another page, or to a URL that must not receive the token. */
function readFinalBaseUrl(baseUrl: string, finalUrl: string | null): string | null {
    const from = parseServerAddress(baseUrl);
    const to = parseServerAddress(finalUrl ?? baseUrl + IDENTITY_PATH);
    if (!from || !to?.scheme || !to.path.endsWith(IDENTITY_PATH) || !isSafeRedirect(from, to)) {
        return null;
    }
    return formatBaseUrl(to.scheme, { ...to, path: to.path.slice(0, -IDENTITY_PATH.length) });
}

export async function readIdentity(baseUrl: string, timeoutMs: number): Promise<ServerIdentity> {
    const request = { baseUrl, path: IDENTITY_PATH, timeoutMs };
    const response = await sendRequest(request);
    const container = readContainer(readResponseBody(request, response));
    const machineId = readString(container.machineIdentifier);
    const finalBaseUrl = readFinalBaseUrl(baseUrl, response.finalUrl);
    if (machineId === null || finalBaseUrl === null) {
        throw new MediaServerError('invalidResponse', `${baseUrl} is not a Plex Media Server`);
    }
    return { machineId, baseUrl: finalBaseUrl };
}
