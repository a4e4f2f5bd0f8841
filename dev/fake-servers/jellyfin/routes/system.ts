import { type Request, Router } from 'express';
import { requireSession } from '../authorization';
import type { ServerState } from '../ServerState';

const PUBLIC_INFO_PATH = '/System/Info/Public';

function mapPublicInfo({ settings, basePath }: ServerState, request: Request): object {
    return {
        LocalAddress: `http://${request.get('Host')}${basePath}`,
        ServerName: settings.name,
        Version: settings.version,
        ProductName: 'Jellyfin Server',
        OperatingSystem: '',
        Id: settings.machineId,
        StartupWizardCompleted: settings.status === 'running',
    };
}

function convertKeysToCamelCase(value: object): object {
    const entries = Object.entries(value);
    return Object.fromEntries(
        entries.map(([key, field]) => [key.charAt(0).toLowerCase() + key.slice(1), field]),
    );
}

/** Responds for a server that is not ready, and redirects requests that lack the base path. */
export function createStartupRouter(state: ServerState): Router {
    return Router().use((request, response, next) => {
        const { status } = state.settings;
        if (status === 'starting' && request.path === PUBLIC_INFO_PATH) {
            response.json(convertKeysToCamelCase(mapPublicInfo(state, request)));
        } else if (status === 'starting' || status === 'migrating') {
            response.status(503).set('Retry-After', '5').send('<h1>Jellyfin is starting</h1>');
        } else if (request.path.startsWith(`${state.basePath}/`)) {
            next();
        } else {
            const parentSegments = '../'.repeat(request.path.split('/').length - 2);
            response.redirect(`${parentSegments}${state.basePath.slice(1)}/web/`);
        }
    });
}

export function createSystemRouter(state: ServerState): Router {
    const router = Router();

    router.get(PUBLIC_INFO_PATH, (request, response) => {
        response.json(mapPublicInfo(state, request));
    });

    router.get('/System/Endpoint', (request, response) => {
        requireSession(state, request);
        const isLocal = !state.settings.isRemote;
        response.json({ IsLocal: isLocal, IsInNetwork: isLocal });
    });

    router.get('/web/', (_request, response) => {
        response.send('<!doctype html><title>Jellyfin</title><h1>Fake Jellyfin</h1>');
    });

    return router;
}
