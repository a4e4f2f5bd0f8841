import { getErrorKind, type MediaServerErrorKind } from '@/media-servers/MediaServerError';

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
