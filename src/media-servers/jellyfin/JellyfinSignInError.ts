import { MediaServerError, type MediaServerErrorKind } from '../MediaServerError';

const ERROR_KIND_BY_FAILURE = {
    addressInvalid: 'badRequest',
    addressTooLong: 'badRequest',
    serverNotFound: 'unreachable',
    insecureRedirect: 'unreachable',
    differentServer: 'unreachable',
    remoteAccessDisabled: 'unreachable',
    serverStarting: 'serverStarting',
    setupIncomplete: 'serverError',
    versionUnsupported: 'invalidResponse',
    wrongCredentials: 'unauthorized',
    accountRefused: 'forbidden',
    quickConnectDisabled: 'forbidden',
    quickConnectExpired: 'notFound',
} satisfies Record<string, MediaServerErrorKind>;

export type SignInFailure = keyof typeof ERROR_KIND_BY_FAILURE;

/** A failure to find a server or to sign in to it, with a more exact cause than its `kind`. */
export class JellyfinSignInError extends MediaServerError {
    constructor(
        readonly failure: SignInFailure,
        message: string,
    ) {
        super(ERROR_KIND_BY_FAILURE[failure], message);
        this.name = 'JellyfinSignInError';
    }
}

export function getSignInFailure(error: unknown): SignInFailure | null {
    return error instanceof JellyfinSignInError ? error.failure : null;
}
