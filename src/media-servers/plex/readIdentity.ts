import { MediaServerError } from '../MediaServerError';
import { readString } from '../readJson';
import { readResponseBody, sendRequest } from '../sendRequest';
import type { ServerIdentity } from '../ServerConnection';
import { readContainer } from './mappers/readFields';

const IDENTITY_PATH = '/identity';

export async function readIdentity(baseUrl: string, timeoutMs: number): Promise<ServerIdentity> {
    const request = { baseUrl, path: IDENTITY_PATH, timeoutMs };
    const response = await sendRequest(request);
    const container = readContainer(readResponseBody(request, response));
    const machineId = readString(container.machineIdentifier);
    const finalUrl = response.finalUrl ?? baseUrl + IDENTITY_PATH;
    if (machineId === null || !finalUrl.endsWith(IDENTITY_PATH)) {
        throw new MediaServerError('invalidResponse', `${baseUrl} is not a Plex Media Server`);
    }
    return { machineId, baseUrl: finalUrl.slice(0, -IDENTITY_PATH.length) };
}
