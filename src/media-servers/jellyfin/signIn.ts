import type {
    AuthenticationResult,
    EndPointInfo,
    UserDto,
} from '@jellyfin/sdk/lib/generated-client/models';
import type { ConnectionType, SignInResult } from '@/domain/server';
import { isPrivateUrl } from '@/utility/serverAddress';
import { getErrorKind, MediaServerError, type MediaServerErrorKind } from '../MediaServerError';
import { readRecord, readString } from '../readJson';
import { requestBody, type RequestOptions } from '../sendRequest';
import type { ClientContext } from '../ServerConnection';
import { createAuthorizationHeaders } from './authorization';
import { JellyfinSignInError, type SignInFailure } from './JellyfinSignInError';
import type { PublicInfo } from './probeServer';

/** One attempt to sign in to a server that `discoverServer` has verified. */
export interface SignInAttempt {
    server: PublicInfo;
    /** Jellyfin revokes the user's previous token for the same id. */
    clientId: string;
    context: ClientContext;
    signal: AbortSignal;
}

type FailureByErrorKind = Partial<Record<MediaServerErrorKind, SignInFailure>>;

const COMMON_FAILURES: FailureByErrorKind = {
    unreachable: 'serverNotFound',
    serverStarting: 'serverStarting',
    forbidden: 'accountRefused',
};

function requestWithToken(
    { server, clientId, context, signal }: SignInAttempt,
    token: string | null,
    options: RequestOptions,
): Promise<unknown> {
    return requestBody({
        ...options,
        baseUrl: server.baseUrl,
        headers: createAuthorizationHeaders(context.device, clientId, token),
        timeoutMs: context.timeouts.requestMs,
        signal,
    });
}

export function requestWithoutToken(
    attempt: SignInAttempt,
    options: RequestOptions,
): Promise<unknown> {
    return requestWithToken(attempt, null, options);
}

/** Gives the error that names the cause at sign-in, where the error's kind has one. */
export function convertSignInError(error: unknown, failures: FailureByErrorKind): unknown {
    const kind = getErrorKind(error);
    const failure = failures[kind] ?? COMMON_FAILURES[kind];
    return failure ? new JellyfinSignInError(failure, `Sign-in failed as ${kind}`) : error;
}

/** A reverse proxy makes every client appear in-network, and a VPN makes a private host remote. */
async function getConnectionType(attempt: SignInAttempt, token: string): Promise<ConnectionType> {
    if (!isPrivateUrl(attempt.server.baseUrl)) {
        return 'remote';
    }
    // The sign-in has succeeded, so the host alone decides when this request fails.
    const endpoint = await requestWithToken(attempt, token, { path: '/System/Endpoint' }).catch(
        () => null,
    );
    return readRecord<EndPointInfo>(endpoint).IsInNetwork === false ? 'remote' : 'local';
}

export async function createSignInResult(
    attempt: SignInAttempt,
    body: unknown,
): Promise<SignInResult> {
    const { AccessToken, User } = readRecord<AuthenticationResult>(body);
    const user = readRecord<UserDto>(User);
    const serverToken = readString(AccessToken);
    const userId = readString(user.Id);
    if (serverToken === null || userId === null) {
        throw new MediaServerError('invalidResponse', 'Sign-in returned no AccessToken or User.Id');
    }
    const { baseUrl, machineId, name } = attempt.server;
    return {
        server: {
            kind: 'jellyfin',
            name,
            machineId,
            clientId: attempt.clientId,
            addresses: [{ url: baseUrl, type: await getConnectionType(attempt, serverToken) }],
            activeUrl: baseUrl,
            userId,
            userName: readString(user.Name) ?? '',
            isPinProtected: false,
        },
        credentials: { serverToken, accountToken: null },
    };
}

/** Sends the password once, because a server can lock the account after a few failures. */
export async function signInWithPassword(
    attempt: SignInAttempt,
    username: string,
    password: string,
): Promise<SignInResult> {
    const body = await requestWithoutToken(attempt, {
        method: 'POST',
        path: '/Users/AuthenticateByName',
        // Keyboards add a space after a suggested word, and Jellyfin does not trim the name.
        body: { Username: username.trim(), Pw: password },
    }).catch((error: unknown) => {
        throw convertSignInError(error, { unauthorized: 'wrongCredentials' });
    });
    return createSignInResult(attempt, body);
}
