import {
    getErrorKind,
    MediaServerError,
    type MediaServerErrorKind,
} from '@/media-servers/MediaServerError';

type DjErrorKind =
    'noInternet' | 'dailyLimit' | 'libraryTooSmall' | 'timeout' | 'refused' | 'tooFewResults';

export type DjFailure =
    { kind: DjErrorKind } | { kind: 'mediaServer'; errorKind: MediaServerErrorKind };

export class DjError extends Error {
    constructor(
        readonly kind: DjErrorKind,
        message: string,
    ) {
        super(message);
        this.name = 'DjError';
    }
}

export function getDjFailure(error: unknown): DjFailure {
    return error instanceof DjError
        ? { kind: error.kind }
        : { kind: 'mediaServer', errorKind: getErrorKind(error) };
}

/** Stops a build between requests, of which not all take a signal. */
export function assertNotCancelled(signal: AbortSignal): void {
    if (signal.aborted) {
        throw new MediaServerError('cancelled', 'The AI DJ build was cancelled');
    }
}
