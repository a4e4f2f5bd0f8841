import { Router } from 'express';
import { HttpError } from '../../shared/HttpError';
import type { UserState } from '../../shared/UserState';
import { requireDeviceId, requireSession } from '../authorization';
import { formatId } from '../formats';
import { readBody } from '../Query';
import type { ServerState } from '../ServerState';

function mapUser(state: ServerState, user: UserState): object {
    const { username, isDisabled, canTranscode } = user.login;
    return {
        Name: username,
        ServerId: state.settings.machineId,
        Id: formatId(user),
        HasPassword: true,
        Configuration: { HidePlayedInLatest: true, SubtitleMode: 'Default' },
        Policy: {
            IsAdministrator: false,
            IsDisabled: isDisabled,
            EnableUserPreferenceAccess: true,
            EnableRemoteAccess: true,
            EnableMediaPlayback: true,
            EnableAudioPlaybackTranscoding: canTranscode,
            EnableVideoPlaybackTranscoding: canTranscode,
            EnablePlaybackRemuxing: canTranscode,
            EnableContentDownloading: true,
        },
    };
}

/** Creates a session and returns the body of a successful sign-in. */
export function signInUser(state: ServerState, user: UserState, deviceId: string): object {
    return {
        User: mapUser(state, user),
        SessionInfo: { UserId: formatId(user), DeviceId: deviceId },
        AccessToken: state.createSession(user, deviceId).token,
        ServerId: state.settings.machineId,
    };
}

export function createUsersRouter(state: ServerState): Router {
    const router = Router();

    router.post('/Users/AuthenticateByName', (request, response) => {
        const { Username: username, Pw: password } = readBody<{ Username: string; Pw: string }>(
            request,
        );
        const deviceId = requireDeviceId(request);
        if (!username?.trim()) {
            throw new HttpError(400, 'Username is blank');
        }
        const user = state.users.find(({ login }) => login.username === username.toLowerCase());
        if (user?.login.isDisabled) {
            throw new HttpError(403, `User ${username} is disabled`);
        }
        if (!user || user.login.password !== (password ?? '')) {
            throw new HttpError(401, `Invalid credentials for user ${username}`);
        }
        response.json(signInUser(state, user, deviceId));
    });

    router.get('/Users/Me', (request, response) => {
        response.json(mapUser(state, requireSession(state, request).user));
    });

    router.post('/Sessions/Logout', (request, response) => {
        const session = requireSession(state, request);
        state.sessions = state.sessions.filter(other => other !== session);
        response.sendStatus(204);
    });

    return router;
}
