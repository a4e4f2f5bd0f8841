import { getErrorKind, throwIfCancelled } from '@/media-servers/MediaServerError';
import { mapRows, readRecord, readString } from '@/media-servers/readJson';
import {
    readResponseBody,
    sendRequest,
    type HttpRequest,
    type HttpResponse,
} from '@/media-servers/sendRequest';
import { DjError } from './DjError';
import type { RelayRequest, RelayResponse } from './relayApi';
import type { paths } from './relayApi.generated';

const PATH: keyof paths = '/dj';

/** A timer can fire slightly before the clock shows its delay. */
const TIMER_TOLERANCE_MS = 50;

export interface RelayOptions {
    relayUrl: string;
    timeoutMs: number;
    signal: AbortSignal;
}

async function sendRelayRequest(
    request: HttpRequest & { signal: AbortSignal },
): Promise<HttpResponse> {
    const deadline = Date.now() + request.timeoutMs - TIMER_TOLERANCE_MS;
    try {
        return await sendRequest(request);
    } catch {
        throwIfCancelled(request.signal);
        throw Date.now() >= deadline
            ? new DjError('timeout', `POST ${PATH} exceeded timeoutMs: ${request.timeoutMs}`)
            : new DjError('noInternet', `POST ${PATH} failed without a response`);
    }
}

/** Sends no header of a media server's. The ids in the response are not validated. */
export async function requestTrackIds(
    body: RelayRequest,
    { relayUrl, timeoutMs, signal }: RelayOptions,
): Promise<string[]> {
    const request = {
        method: 'POST' as const,
        baseUrl: relayUrl,
        path: PATH,
        body,
        timeoutMs,
        signal,
    };
    const response = await sendRelayRequest(request);
    try {
        const { trackIds } = readRecord<RelayResponse>(readResponseBody(request, response));
        return mapRows(trackIds, readString);
    } catch (error) {
        throw new DjError(
            getErrorKind(error) === 'rateLimited' ? 'dailyLimit' : 'refused',
            `POST ${PATH} returned no playlist (status ${response.status})`,
        );
    }
}
