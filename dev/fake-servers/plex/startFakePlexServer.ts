import { Router } from 'express';
import { createDemoLibrary } from '../../demo-library/createDemoLibrary';
import { findDemoItem } from '../../demo-library/items';
import { TEST_LOGINS, type TestLogin } from '../../testLogins';
import type { FakeMediaServer, FakeMediaServerOptions } from '../shared/FakeMediaServer';
import { HttpError } from '../shared/HttpError';
import { type FakeServer, startFakeServer } from '../shared/startFakeServer';
import { findUserState } from '../shared/UserState';
import { sendContainer, sendHtmlError } from './responses';
import { createFileRouter } from './routes/files';
import { createHubRouter } from './routes/hubs';
import { createMetadataRouter } from './routes/metadata';
import { createPlaylistRouter } from './routes/playlists';
import { createProgressRouter } from './routes/progress';
import { createSectionRouter } from './routes/sections';
import { createSegmentRouter, createTranscoderRouter } from './routes/transcoder';
import { type ServerSettings, ServerState } from './ServerState';
import type { TokenIssuer } from './TokenIssuer';

const SERVER_VERSION = '1.43.2.10000';

/** One entry of the server's `connections` in the account service. */
export interface FakeConnection {
    type: 'local' | 'remote' | 'plexRelay';
    url: string;
    /** The origin that `address` and `port` describe, where it differs from `url`. */
    directUrl?: string;
}

export interface FakePlexServerOptions extends FakeMediaServerOptions {
    /** The server is shared with every other account. */
    owner?: TestLogin;
}

export interface FakePlexServer extends FakeMediaServer {
    /** Derived from `name`. */
    machineId: string;
    owner: TestLogin;
    tokens: TokenIssuer;
    settings: ServerSettings;
    /** What the account service lists: at first `url`, as a local connection. */
    connections: FakeConnection[];
    /** Serves the same server on another port, with its own faults and request log. */
    addListener(): Promise<FakeServer>;
}

function createRouter(server: ServerState): Router {
    const router = Router();
    const identity = { machineIdentifier: server.machineId, version: SERVER_VERSION };
    router.get('/identity', (_request, response) => sendContainer(response, identity));
    router.use(createSegmentRouter(server));

    router.use((request, _response, next) => {
        server.requireUser(request);
        next();
    });
    router.get('/', (_request, response) => {
        sendContainer(response, { ...identity, friendlyName: server.name });
    });
    router.use(createSectionRouter(server));
    router.use(createMetadataRouter(server));
    router.use(createHubRouter(server));
    router.use(createPlaylistRouter(server));
    router.use(createProgressRouter(server));
    router.use(createFileRouter(server));
    router.use(createTranscoderRouter(server));
    router.use((_request, _response, next) => next(new HttpError(404)));
    router.use(sendHtmlError);
    return router;
}

export async function startFakePlexServer({
    name = 'Living Room',
    library = createDemoLibrary(),
    owner = TEST_LOGINS.withProgress,
    ...listenOptions
}: FakePlexServerOptions = {}): Promise<FakePlexServer> {
    const state = new ServerState(name, library);
    const router = createRouter(state);
    const mainListener = await startFakeServer(router, listenOptions);
    const listeners = [mainListener];

    return {
        ...mainListener,
        name,
        library,
        owner,
        machineId: state.machineId,
        tokens: state.tokens,
        settings: state.settings,
        connections: [{ type: 'local', url: mainListener.url }],
        getUser: login => findUserState(state.users, login),
        getItemId: reference => String(findDemoItem(library, reference).id),
        getOpenTranscodeCount: () => state.transcodes.size,
        async addListener() {
            const listener = await startFakeServer(router, { host: listenOptions.host });
            listeners.push(listener);
            return listener;
        },
        async close() {
            await Promise.all(listeners.map(listener => listener.close()));
        },
    };
}
