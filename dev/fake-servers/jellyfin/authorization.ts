import type { Request } from 'express';
import { HttpError } from '../shared/HttpError';
import { Query } from './Query';
import type { ServerState, Session } from './ServerState';

const SCHEME = 'MediaBrowser ';
const CLIENT_KEYS = ['Client', 'Device', 'DeviceId', 'Version'];

/** Jellyfin 12 ignores the Emby scheme, the X-Emby headers and `api_key`. */
function readAuthorizationHeader(request: Request): Record<string, string> {
    const header = request.get('Authorization') ?? '';
    if (!header.startsWith(SCHEME)) {
        return {};
    }
    const matches = [...header.matchAll(/(\w+)="([^"]*)"/g)];
    return Object.fromEntries(
        matches.map(([, key, value = '']) => [key, decodeURIComponent(value)]),
    );
}

/** The DeviceId of a request without a token. An incomplete header gives 400. */
export function requireDeviceId(request: Request): string {
    const fields = readAuthorizationHeader(request);
    const missingKeys = CLIENT_KEYS.filter(key => !fields[key]);
    if (!fields.DeviceId || missingKeys.length > 0) {
        throw new HttpError(400, `The Authorization header lacks ${missingKeys.join(', ')}`);
    }
    return fields.DeviceId;
}

export function requireSession(state: ServerState, request: Request): Session {
    const query = new Query(request);
    const token = readAuthorizationHeader(request).Token || query.getText('ApiKey');
    const session = state.sessions.find(candidate => candidate.token === token);
    if (!session) {
        throw new HttpError(401, 'The token is missing or revoked');
    }
    const userId = query.getId('userId') ?? session.user.id;
    if (userId !== session.user.id) {
        throw new HttpError(403, `userId ${userId} is not the token's user`);
    }
    return session;
}
