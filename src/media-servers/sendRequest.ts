import axios, { type AxiosResponse } from 'axios';
import { formatQueryString, type QueryParameters } from '@/utility/queryString';
import { MediaServerError, type MediaServerErrorKind } from './MediaServerError';
import { readRecord, readString } from './readJson';

export interface RequestOptions {
    /** Starts with a slash. Values from a user or a server must be encoded. */
    path: string;
    method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
    query?: QueryParameters;
    headers?: Record<string, string>;
    /** Sent as JSON. */
    body?: object;
    /** The default is `json`, where an empty body gives null. */
    responseType?: 'json' | 'text';
    timeoutMs?: number;
    signal?: AbortSignal;
}

export interface HttpRequest extends RequestOptions {
    baseUrl: string;
    timeoutMs: number;
}

export interface HttpResponse {
    status: number;
    text: string;
    /** The URL after redirects, which phones always follow. */
    finalUrl: string | null;
    getHeader(name: string): string | null;
}

const ERROR_KIND_BY_STATUS: Partial<Record<number, MediaServerErrorKind>> = {
    401: 'unauthorized',
    403: 'forbidden',
    404: 'notFound',
    429: 'rateLimited',
    502: 'unreachable',
    503: 'serverStarting',
    504: 'unreachable',
};

/** Names the request without its query, which can hold a token. */
function describeRequest({ method = 'GET', path }: RequestOptions): string {
    return `${method} ${path.split('?')[0]}`;
}

function mapResponse(response: AxiosResponse<string>): HttpResponse {
    return {
        status: response.status,
        text: response.data,
        finalUrl: readString(readRecord(response.request).responseURL),
        getHeader: name => readString(response.headers[name.toLowerCase()]),
    };
}

/** Resolves with a response of any status. Rejects as `unreachable` or `cancelled`. */
export async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const { signal, timeoutMs } = request;
    // axios's timeout is an idle limit on iOS, so a timer enforces the deadline. The timer alone
    // is not enough either, because Android stops timers in the background.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
        abortRequest();
    }

    try {
        const response = await axios.request<string>({
            baseURL: request.baseUrl,
            url: request.path + formatQueryString(request.query ?? {}),
            allowAbsoluteUrls: false,
            method: request.method ?? 'GET',
            headers: { Accept: 'application/json', ...request.headers },
            data: request.body,
            responseType: 'text',
            timeout: timeoutMs,
            signal: controller.signal,
            withCredentials: false,
            validateStatus: null,
        });
        return mapResponse(response);
    } catch {
        const description = describeRequest(request);
        throw signal?.aborted
            ? new MediaServerError('cancelled', `${description} was cancelled`)
            : new MediaServerError(
                  'unreachable',
                  `${description} received no response (timeoutMs: ${timeoutMs})`,
              );
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
    }
}

/** Returns the body of a successful response, and throws the typed error of any other. */
export function readResponseBody(request: RequestOptions, { status, text }: HttpResponse): unknown {
    if (status < 200 || status >= 300) {
        const kind = ERROR_KIND_BY_STATUS[status] ?? (status >= 500 ? 'serverError' : 'badRequest');
        throw new MediaServerError(kind, `${describeRequest(request)} returned status ${status}`);
    }
    if (request.responseType === 'text') {
        return text;
    }
    try {
        return text === '' ? null : JSON.parse(text);
    } catch {
        throw new MediaServerError(
            'invalidResponse',
            `${describeRequest(request)} returned a body that is not JSON`,
        );
    }
}

export async function requestBody(request: HttpRequest): Promise<unknown> {
    return readResponseBody(request, await sendRequest(request));
}
