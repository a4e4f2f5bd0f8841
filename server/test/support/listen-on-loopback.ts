import { once } from 'node:events';
import type { Server } from 'node:net';

/** Resolves with the port, which the operating system assigns. */
export async function listenOnLoopback(server: Server): Promise<number> {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const address = server.address();
    if (address === null || typeof address === 'string') {
        throw new Error(`Expected a TCP address; received ${address}`);
    }
    return address.port;
}
