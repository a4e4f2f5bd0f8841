import type { RequestHandler } from 'express';
import { type FakeServer, startFakeServer } from '../../dev/fake-servers/shared/startFakeServer';
import { addCleanup } from './cleanup';

/** A server that gives every request to `handler`, and is closed after the test. */
export async function startTestHttpServer(handler: RequestHandler): Promise<FakeServer> {
    const server = await startFakeServer(handler);
    addCleanup(server.close);
    return server;
}
