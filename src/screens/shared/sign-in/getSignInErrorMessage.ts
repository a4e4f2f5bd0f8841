import { t } from '@/localisation';
import { getSignInFailure } from '@/media-servers/jellyfin/JellyfinSignInError';
import { getErrorKind } from '@/media-servers/MediaServerError';
import { isPrivateHost, MAX_ADDRESS_LENGTH, parseServerAddress } from '@/utility/serverAddress';

/** Such an address is tried over HTTPS only. */
function isPublicWithoutScheme(addressText: string): boolean {
    const address = parseServerAddress(addressText);
    return address?.scheme === null && !isPrivateHost(address.host);
}

/** Names what went wrong while finding a Jellyfin server or signing in to it. */
export function getSignInErrorMessage(error: unknown): string {
    const failure = getSignInFailure(error);
    return failure === null ? t('addJellyfin.failed') : t(`addJellyfin.failures.${failure}`);
}

/** Says what to do about the error; null when the message says enough. */
export function getSignInErrorHint(error: unknown, addressText: string): string | null {
    const failure = getSignInFailure(error);
    if (failure === null) {
        return t(`errors.${getErrorKind(error)}`);
    }
    if (failure === 'wrongCredentials' || failure === 'quickConnectExpired') {
        return null;
    }
    if (failure === 'serverNotFound' && isPublicWithoutScheme(addressText)) {
        return t('addJellyfin.hints.publicServerNotFound');
    }
    return t(`addJellyfin.hints.${failure}`, { maxLength: MAX_ADDRESS_LENGTH });
}
