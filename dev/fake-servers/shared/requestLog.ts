import type { IncomingHttpHeaders } from 'node:http';
import type { Request, RequestHandler } from 'express';

export interface LoggedRequest {
    method: string;
    path: string;
    query: Record<string, string>;
    /** Names are lowercase. */
    headers: IncomingHttpHeaders;
    /** The parsed JSON body, if there is one. */
    body: unknown;
    /** Epoch milliseconds. */
    startedAt: number;
    /** Null until the response is complete or the connection closes. */
    endedAt: number | null;
    /** Null until the response is complete, so also for an aborted request. */
    status: number | null;
}

/** The query string of a request. A repeated parameter has its last value. */
export function readQuery(request: Request): Record<string, string> {
    return Object.fromEntries(new URL(request.originalUrl, 'http://localhost').searchParams);
}

export function createRequestLogger(requests: LoggedRequest[]): RequestHandler {
    return (request, response, next) => {
        const entry: LoggedRequest = {
            method: request.method,
            path: request.path,
            query: readQuery(request),
            headers: request.headers,
            body: request.body,
            startedAt: Date.now(),
            endedAt: null,
            status: null,
        };
        requests.push(entry);
        response.on('close', () => {
            entry.endedAt = Date.now();
            entry.status = response.writableFinished ? response.statusCode : null;
        });
        next();
    };
}
