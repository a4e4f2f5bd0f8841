import { once } from 'node:events';
import cors from 'cors';
import express, { type RequestHandler } from 'express';
import { type Fault, FaultInjector } from './faults';
import { createRequestLogger, type LoggedRequest } from './requestLog';

export interface ListenOptions {
    /** Defaults to 127.0.0.1. */
    host?: string;
    /** Defaults to 0, which selects a free port. */
    port?: number;
}

export interface FakeServer {
    /** Without a trailing slash. */
    url: string;
    port: number;
    /** Every request except CORS preflights, oldest first. */
    requests: LoggedRequest[];
    clearRequests(): void;
    /** Replaces the current fault. */
    setFault(fault: Fault | null): void;
    /** Also destroys open connections. Calling it again has no effect. */
    close(): Promise<void>;
}

/** Serves `handler` behind CORS, JSON body parsing, the request log and fault injection. */
export async function startFakeServer(
    handler: RequestHandler,
    { host = '127.0.0.1', port = 0 }: ListenOptions = {},
): Promise<FakeServer> {
    const requests: LoggedRequest[] = [];
    const faultInjector = new FaultInjector();
    const app = express();
    app.disable('x-powered-by');
    app.disable('etag');
    app.use(cors({ exposedHeaders: '*', maxAge: 600 }));
    app.use(express.json({ limit: '10mb' }));
    app.use(createRequestLogger(requests));
    app.use((request, response, next) => faultInjector.handleRequest(request, response, next));
    app.use(handler);

    const server = app.listen(port, host);
    // A client that reuses a connection just as the server ends it sees a connection reset.
    server.keepAliveTimeout = 0;
    await once(server, 'listening');
    const address = server.address();
    if (address === null || typeof address === 'string') {
        throw new Error(`Expected a TCP address, received ${address}`);
    }

    return {
        url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`,
        port: address.port,
        requests,
        clearRequests: () => {
            requests.length = 0;
        },
        setFault: fault => faultInjector.setFault(fault),
        close: () =>
            new Promise(resolve => {
                server.close(() => resolve());
                server.closeAllConnections();
            }),
    };
}
