export type MediaServerErrorKind =
    | 'unreachable'
    | 'cancelled'
    | 'unauthorized'
    | 'forbidden'
    | 'notFound'
    | 'rateLimited'
    | 'badRequest'
    | 'serverError'
    | 'serverStarting'
    | 'invalidResponse'
    | 'tokenStorageFailed'
    | 'remotePlaybackNotEntitled'
    | 'dolbyVisionRefused'
    | 'conversionForbidden'
    | 'playbackRefused';

/** Keeps no request and no underlying error, because those hold the token. */
export class MediaServerError extends Error {
    constructor(
        readonly kind: MediaServerErrorKind,
        message: string,
    ) {
        super(message);
        this.name = 'MediaServerError';
    }
}

/** Any other error comes from code that met a response it did not expect. */
export function getErrorKind(error: unknown): MediaServerErrorKind {
    return error instanceof MediaServerError ? error.kind : 'invalidResponse';
}

/** Resolves with null in place of a `notFound` error. */
export async function resolveUnlessNotFound<Value>(promise: Promise<Value>): Promise<Value | null> {
    try {
        return await promise;
    } catch (error) {
        if (getErrorKind(error) === 'notFound') {
            return null;
        }
        throw error;
    }
}

/** Stops an operation between requests, of which not all take a signal. */
export function throwIfCancelled(signal: AbortSignal): void {
    if (signal.aborted) {
        throw new MediaServerError('cancelled', 'The signal of the operation was aborted');
    }
}
