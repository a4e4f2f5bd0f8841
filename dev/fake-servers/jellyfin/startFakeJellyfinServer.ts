import { createDemoLibrary } from '../../demo-library/createDemoLibrary';
import { findDemoItem } from '../../demo-library/items';
import { TEST_LOGINS, type TestLogin } from '../../testLogins';
import type { FakeMediaServer, FakeMediaServerOptions } from '../shared/FakeMediaServer';
import { startFakeServer } from '../shared/startFakeServer';
import { findUserState } from '../shared/UserState';
import { createJellyfinRouter } from './createJellyfinRouter';
import { createDigest, formatId } from './formats';
import { APPROVAL_PAGE_PATH, approveQuickConnectCode } from './routes/quickConnect';
import { type JellyfinSettings, ServerState } from './ServerState';

export interface FakeJellyfinOptions extends FakeMediaServerOptions, Partial<JellyfinSettings> {
    /** Such as `/jellyfin`. */
    basePath?: string;
}

export interface FakeJellyfinServer extends FakeMediaServer {
    /** `url` without the base path. */
    origin: string;
    /** The initial one. It defaults to a digest of the name. */
    machineId: string;
    /** The page on which a person approves a Quick Connect code. */
    quickConnectUrl: string;
    updateSettings(changes: Partial<JellyfinSettings>): void;
    getUserId(login: TestLogin): string;
    /** Signs in without a request. */
    createAccessToken(login: TestLogin, deviceId: string): string;
    revokeAccessTokens(): void;
    /** Throws for an unknown or expired code. `login` defaults to the user with progress. */
    approveQuickConnect(code: string, login?: TestLogin): void;
    expireQuickConnectCodes(): void;
}

export async function startFakeJellyfinServer({
    host,
    port,
    library = createDemoLibrary(),
    basePath = '',
    name = 'Living Room',
    machineId = createDigest(name),
    version = '12.4.0',
    status = 'running',
    isRemote = false,
    isQuickConnectEnabled = true,
}: FakeJellyfinOptions = {}): Promise<FakeJellyfinServer> {
    const settings = { name, machineId, version, status, isRemote, isQuickConnectEnabled };
    const state = new ServerState(library, settings, basePath);
    const server = await startFakeServer(createJellyfinRouter(state), { host, port });
    const url = server.url + basePath;
    const getUser = (login: TestLogin) => findUserState(state.users, login);

    return {
        ...server,
        url,
        origin: server.url,
        quickConnectUrl: url + APPROVAL_PAGE_PATH,
        name,
        machineId,
        library,
        getUser,
        getUserId: login => formatId(getUser(login)),
        getItemId: reference => formatId(findDemoItem(library, reference)),
        getOpenTranscodeCount: () => state.openTranscodeIds.size,
        updateSettings: changes => {
            Object.assign(settings, changes);
        },
        createAccessToken: (login, deviceId) => state.createSession(getUser(login), deviceId).token,
        revokeAccessTokens: () => {
            state.sessions = [];
        },
        approveQuickConnect: (code, login = TEST_LOGINS.withProgress) => {
            if (!approveQuickConnectCode(state, code, getUser(login))) {
                throw new Error(`Unknown or expired Quick Connect code: ${code}`);
            }
        },
        expireQuickConnectCodes: () => {
            state.quickConnectRequests = [];
        },
    };
}
