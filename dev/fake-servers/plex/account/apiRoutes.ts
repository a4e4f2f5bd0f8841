import { type ErrorRequestHandler, type Request, Router } from 'express';
import type { TestLogin } from '../../../testLogins';
import { readQuery } from '../../shared/requestLog';
import { type Element, readPlexField, sendBody } from '../responses';
import type { FakeConnection, FakePlexServer } from '../startFakePlexServer';
import type { TokenIssuer } from '../TokenIssuer';
import {
    ALL_LOGINS,
    findHomeLogin,
    formatUser,
    getUserUuid,
    HOME_LOGINS,
    SIGN_IN_LOGINS,
} from './accounts';
import type { Pin, PinStore } from './PinStore';

export interface AccountState {
    pins: PinStore;
    tokens: TokenIssuer;
    servers: FakePlexServer[];
    settings: {
        /** Whether the phone has the same public address as the servers. */
        publicAddressMatches: boolean;
        /** Plex has been seen to use both. */
        wrongPinStatus: 401 | 403;
    };
}

class ApiError extends Error {
    constructor(
        readonly status: number,
        readonly code: number,
        message: string,
    ) {
        super(message);
    }
}

const sendApiError: ErrorRequestHandler = (error, _request, response, next) => {
    if (!(error instanceof ApiError)) {
        next(error);
        return;
    }
    const { status, code, message } = error;
    sendBody(response.status(status), 'errors', { errors: [{ code, message, status }] });
};

function requireClientId(request: Request): string {
    const clientId = readPlexField(request, 'X-Plex-Client-Identifier');
    if (!clientId) {
        throw new ApiError(400, 1000, 'X-Plex-Client-Identifier is missing');
    }
    return clientId;
}

function formatPin(pin: Pin, tokens: TokenIssuer): Element {
    return {
        id: pin.id,
        code: pin.code,
        clientIdentifier: pin.clientId,
        expiresIn: Math.round((pin.expiresAt - Date.now()) / 1000),
        expiresAt: new Date(pin.expiresAt).toISOString(),
        authToken: pin.approvedBy && tokens.getToken(pin.approvedBy),
    };
}

function formatConnection({ type, url, directUrl = url }: FakeConnection): Element {
    const { hostname, port } = new URL(directUrl);
    return {
        protocol: 'http',
        address: hostname,
        port: Number(port),
        uri: url,
        local: type === 'local',
        relay: type === 'plexRelay',
        IPv6: false,
    };
}

function formatResource(server: FakePlexServer, login: TestLogin, includesRelay: boolean): Element {
    const isOwned = server.owner === login;
    const connections = server.connections.filter(
        ({ type }) => includesRelay || type !== 'plexRelay',
    );
    return {
        name: server.name,
        clientIdentifier: server.machineId,
        provides: 'server',
        accessToken: server.tokens.getToken(login),
        owned: isOwned,
        sourceTitle: isOwned ? null : server.owner.username,
        presence: true,
        httpsRequired: false,
        connections: connections.map(formatConnection),
    };
}

const PLAYER_RESOURCE = {
    name: 'Television',
    clientIdentifier: 'television',
    provides: 'client,player',
};

/** The routes under `/api/v2`. */
export function createApiRouter({ pins, tokens, servers, settings }: AccountState): Router {
    const router = Router();

    function requireLogin(request: Request, allowedLogins = ALL_LOGINS): TestLogin {
        requireClientId(request);
        const token = readPlexField(request, 'X-Plex-Token');
        const login = allowedLogins.find(candidate => tokens.getToken(candidate) === token);
        if (!login) {
            throw new ApiError(401, 1001, 'User could not be authenticated');
        }
        return login;
    }

    router.post('/pins', (request, response) => {
        const pin = pins.createPin(requireClientId(request), readQuery(request).strong === 'true');
        sendBody(response.status(201), 'pin', formatPin(pin, tokens));
    });

    router.get('/pins/:id', (request, response) => {
        const clientId = requireClientId(request);
        const id = Number(request.params.id);
        const pin = pins.findPin(
            candidate => candidate.id === id && candidate.clientId === clientId,
        );
        if (!pin) {
            throw new ApiError(404, 1020, 'Code not found or expired');
        }
        sendBody(response, 'pin', formatPin(pin, tokens));
    });

    router.get('/user', (request, response) => {
        const login = requireLogin(request);
        sendBody(response, 'user', { ...formatUser(login), authToken: tokens.getToken(login) });
    });

    router.get('/resources', (request, response) => {
        const login = requireLogin(request);
        const resources = servers.map(server => ({
            ...formatResource(server, login, readQuery(request).includeRelay === '1'),
            publicAddressMatches: settings.publicAddressMatches,
        }));
        sendBody(response, 'resource', [PLAYER_RESOURCE, ...resources]);
    });

    router.get('/home/users', (request, response) => {
        const login = requireLogin(request, SIGN_IN_LOGINS);
        const members = findHomeLogin(login) ? HOME_LOGINS : [login];
        sendBody(response, 'home', { users: members.map(formatUser) });
    });

    router.post('/home/users/:uuid/switch', (request, response) => {
        requireLogin(request, HOME_LOGINS);
        const login = HOME_LOGINS.find(candidate => getUserUuid(candidate) === request.params.uuid);
        if (!login) {
            throw new ApiError(404, 1002, 'The requested resource could not be found');
        }
        if (login.pin !== null && readQuery(request).pin !== login.pin) {
            throw new ApiError(settings.wrongPinStatus, 1041, 'A valid PIN is required');
        }
        const user = { ...formatUser(login), authToken: tokens.getToken(login) };
        sendBody(response.status(201), 'user', user);
    });

    router.use(sendApiError);
    return router;
}
