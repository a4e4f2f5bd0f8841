import { t } from '@/localisation';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';

/** The general sentences speak of the user's server, and these errors come from Plex itself. */
export function getAccountErrorMessage(errorKind: MediaServerErrorKind): string {
    switch (errorKind) {
        case 'unreachable':
        case 'invalidResponse':
            return t('addPlex.errors.unreachable');
        case 'unauthorized':
            return t('addPlex.errors.signedOut');
        case 'rateLimited':
            return t('addPlex.errors.rateLimited');
        case 'tokenStorageFailed':
            return t('errors.tokenStorageFailed');
        default:
            return t('addPlex.errors.unavailable');
    }
}
