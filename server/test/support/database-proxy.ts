import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from './listen-on-loopback';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
    url: string;
    /** While unavailable, it resets open and new connections, as a stopped PostgreSQL does. */
    setAvailable(isAvailable: boolean): void;
    close(): void;
}

/** Lets a test interrupt the database without stopping the PostgreSQL that others use. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
    const target = new URL(databaseUrl);
    const sockets = new Set<Socket>();
    let isAvailable = true;

    const server = createServer(socket => {
        if (!isAvailable) {
            socket.destroy();
            return;
        }
        sockets.add(socket);
        const upstream = connect(Number(target.port) || DEFAULT_POSTGRES_PORT, target.hostname);
        pipeline(socket, upstream, socket, () => sockets.delete(socket));
    });
    const url = new URL(databaseUrl);
    url.host = `127.0.0.1:${await listenOnLoopback(server)}`;

    return {
        url: url.href,
        setAvailable(nextIsAvailable) {
            isAvailable = nextIsAvailable;
            if (!isAvailable) {
                sockets.forEach(socket => socket.destroy());
            }
        },
        close: () => server.close(),
    };
}
