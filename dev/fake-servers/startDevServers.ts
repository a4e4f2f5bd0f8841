import { Router } from 'express';
import { createLargeLibrary } from '../demo-library/createLargeLibrary';
import { DEV_PORTS } from '../ports';
import { TEST_LOGINS } from '../testLogins';
import { DEV_FAULTS, type DevServerInfo } from './devControl';
import {
    startFakeJellyfinServer,
    type FakeJellyfinServer,
} from './jellyfin/startFakeJellyfinServer';
import { startFakePlex } from './plex/startFakePlex';
import { startFakeServer, type FakeServer } from './shared/startFakeServer';

interface DevServer extends Pick<DevServerInfo, 'name' | 'description'> {
    fake: Pick<FakeServer, 'url' | 'setFault'>;
    approvalLink?: DevServerInfo['approvalLink'];
}

/** A server that listens on every interface is reached from this machine through loopback. */
function replaceWildcardHost(url: string): string {
    return url.replace('0.0.0.0', '127.0.0.1');
}

function describeJellyfin(fake: FakeJellyfinServer, description: string): DevServer {
    const approvalLink = {
        label: 'Approve Quick Connect',
        url: replaceWildcardHost(fake.quickConnectUrl),
    };
    return { name: fake.name, description, fake, approvalLink };
}

function createControlRouter(servers: DevServer[]): Router {
    const faultLabels = new Map<string, string>();
    const router = Router();

    router.get('/servers', (_request, response) => {
        const rows: DevServerInfo[] = servers.map(
            ({ name, description, fake, approvalLink = null }) => ({
                name,
                description,
                approvalLink,
                url: replaceWildcardHost(fake.url),
                faultLabel: faultLabels.get(name) ?? 'No fault',
            }),
        );
        response.json(rows);
    });

    router.put('/servers/:name/fault', (request, response) => {
        const server = servers.find(({ name }) => name === request.params.name);
        const fault = DEV_FAULTS[request.body.faultLabel];
        if (!server || fault === undefined) {
            response.sendStatus(404);
            return;
        }
        server.fake.setFault(fault);
        faultLabels.set(server.name, request.body.faultLabel);
        response.sendStatus(204);
    });

    return router;
}

/**
 * Starts the fake servers of `npm run dev` and the control server behind the dev panel. Only the
 * Jellyfin servers use `host`, because a phone build signs in to the real Plex.
 */
export async function startDevServers(host: string): Promise<void> {
    const largeLibrary = createLargeLibrary();
    const jellyfin = await startFakeJellyfinServer({ host, port: DEV_PORTS.jellyfin });
    const largeJellyfin = await startFakeJellyfinServer({
        host,
        port: DEV_PORTS.largeJellyfin,
        name: 'Archive',
        library: largeLibrary,
    });
    const plex = await startFakePlex({
        port: DEV_PORTS.plex,
        accountServicePort: DEV_PORTS.plexAccount,
        name: 'Attic',
    });
    const sharedPlex = await plex.addServer({
        port: DEV_PORTS.sharedPlex,
        name: 'Warehouse',
        owner: TEST_LOGINS.withoutProgress,
        library: largeLibrary,
    });

    const servers: DevServer[] = [
        describeJellyfin(jellyfin, 'Jellyfin, demo library'),
        describeJellyfin(largeJellyfin, 'Jellyfin, large library'),
        { name: plex.name, description: 'Plex, demo library', fake: plex },
        { name: sharedPlex.name, description: 'Plex, shared, large library', fake: sharedPlex },
        {
            name: 'Plex sign-in',
            description: 'Account service',
            fake: plex.accountService,
            approvalLink: { label: 'Approve a code', url: plex.accountService.linkPageUrl },
        },
    ];
    await startFakeServer(createControlRouter(servers), { port: DEV_PORTS.control });
}
