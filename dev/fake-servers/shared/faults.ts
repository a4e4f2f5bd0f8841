import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';

type FaultEffect =
    | { type: 'delay'; delayMs: number }
    /** Never responds. */
    | { type: 'timeout' }
    /** Responds with this status, such as 401, 500 or 503. */
    | { type: 'status'; status: number }
    /** Resets the connection. */
    | { type: 'offline' }
    /** Responds with 200 and a web page, as a captive portal does. */
    | { type: 'html' };

export type Fault = FaultEffect & {
    /** Limits the fault to paths that match the expression or contain the text. */
    path?: RegExp | string;
    method?: string;
    /** Limits the fault to this many requests. */
    count?: number;
};

const PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>';

function matchesRequest({ path, method }: Fault, request: Request): boolean {
    if (method !== undefined && method !== request.method) {
        return false;
    }
    return path instanceof RegExp ? path.test(request.path) : request.path.includes(path ?? '');
}

function applyFault(fault: Fault, response: Response, next: NextFunction): void {
    switch (fault.type) {
        case 'delay': {
            const timer = setTimeout(next, fault.delayMs);
            response.on('close', () => clearTimeout(timer));
            break;
        }
        case 'timeout':
            break;
        case 'status':
            response
                .status(fault.status)
                .send(`<h1>${fault.status} ${STATUS_CODES[fault.status]}</h1>`);
            break;
        case 'offline':
            response.socket?.resetAndDestroy();
            break;
        case 'html':
            response.send(PORTAL_PAGE);
            break;
    }
}

export class FaultInjector {
    private fault: Fault | null = null;
    private remainingCount = 0;

    setFault(fault: Fault | null): void {
        this.fault = fault;
        this.remainingCount = fault?.count ?? Infinity;
    }

    handleRequest(request: Request, response: Response, next: NextFunction): void {
        if (!this.fault || this.remainingCount === 0 || !matchesRequest(this.fault, request)) {
            next();
            return;
        }
        this.remainingCount -= 1;
        applyFault(this.fault, response, next);
    }
}
