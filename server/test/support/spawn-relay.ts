import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface RelayProcess {
    url: string;
    close(): Promise<void>;
}

/** Runs serve-relay.ts in a child process. Needs the server's packages and PostgreSQL. */
export async function spawnRelay(): Promise<RelayProcess> {
    const child = spawn(
        process.execPath,
        ['--require', 'ts-node/register', 'test/support/serve-relay.ts'],
        {
            cwd: path.join(__dirname, '../..'),
            stdio: ['pipe', 'pipe', 'inherit'],
        },
    );
    const exited = once(child, 'exit');

    async function close(): Promise<void> {
        child.stdin.end();
        await exited;
    }

    for await (const line of createInterface(child.stdout)) {
        if (line.startsWith('http://')) {
            return { url: line, close };
        }
    }
    throw new Error(
        'The relay exited before it listened; run `npm ci --prefix server` and start PostgreSQL',
    );
}
