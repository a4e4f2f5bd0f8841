// `npm run dev`: the fake servers and the preview run in this process, Metro and the relay beside it.
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import { startDevServers } from './fake-servers/startDevServers';
import { DEV_PORTS } from './ports';

const LOOPBACK = '127.0.0.1';
const METRO_STATUS_URL = `http://${LOOPBACK}:8081/status`;
const METRO_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 250;

/** 0.0.0.0 opens Metro, the fake Jellyfin servers and the relay to a phone on the LAN. */
const host = process.env.DEV_HOST ?? LOOPBACK;

async function startPreview(): Promise<void> {
    const { createServer } = await import('vite');
    const preview = await createServer({
        configFile: path.join(__dirname, 'preview/vite.config.mts'),
        logLevel: 'warn',
        server: { host: LOOPBACK, port: DEV_PORTS.preview, strictPort: true },
    });
    await preview.listen();
}

function startChildProcesses(): void {
    const { result } = concurrently(
        [
            { name: 'metro', command: `react-native start --no-interactive --host ${host}` },
            {
                name: 'relay',
                command: 'tsx dev/startDevRelay.ts',
                env: { HOST: host, PORT: DEV_PORTS.djRelay },
            },
        ],
        { prefix: 'name' },
    );
    // concurrently passes a signal on to its commands. One that fails leaves the rest running.
    const childrenExited = Promise.allSettled([result]);
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => childrenExited.then(() => process.exit()));
    }
}

/** Also resolves after the timeout, because the preview does not need Metro. */
async function waitForMetro(): Promise<void> {
    const signal = AbortSignal.timeout(METRO_TIMEOUT_MS);
    while (!signal.aborted) {
        const [result] = await Promise.allSettled([fetch(METRO_STATUS_URL, { signal })]);
        if (result.status === 'fulfilled') {
            return;
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
}

async function startDevelopment(): Promise<void> {
    await startDevServers(host);
    await startPreview();
    startChildProcesses();
    // Metro's banner would scroll the URL out of view.
    await waitForMetro();
    console.log(
        `\nOpen Foyer at http://${LOOPBACK}:${DEV_PORTS.preview}\nCtrl-C stops everything.\n`,
    );
}

startDevelopment().catch((error: Error) => {
    console.error(`Cannot start: ${error.message}`);
    process.exit(1);
});
