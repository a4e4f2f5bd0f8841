import type { Server } from '@/domain/server';
import { t } from '@/localisation';
import { discoverServer } from '@/media-servers/jellyfin/discoverServer';
import { getSignInFailure } from '@/media-servers/jellyfin/JellyfinSignInError';
import { removePagePath } from '@/media-servers/jellyfin/probeServer';
import type { RequestTimeouts } from '@/media-servers/ServerConnection';
import { formatBaseUrl, parseServerAddress } from '@/utility/serverAddress';
import { getSignInErrorMessage } from '../shared/sign-in/getSignInErrorMessage';

export interface ResolvedAddress {
    /** Null for an empty field, and for an address that cannot be saved. */
    url: string | null;
    /** With a `url`, the address did not respond but can be saved. */
    error: string | null;
}

/** A home address does not respond from outside, so one with a typed scheme can be saved unverified. */
function getUnverifiedUrl(text: string): string | null {
    const address = parseServerAddress(text);
    return address?.scheme
        ? formatBaseUrl(address.scheme, { ...address, path: removePagePath(address.path) })
        : null;
}

/** Checks that typed text leads to `server`. An address that is already saved is not probed. */
export async function resolveAddress(
    typedText: string,
    server: Server,
    timeouts: RequestTimeouts,
): Promise<ResolvedAddress> {
    const text = typedText.trim();
    if (text === '' || server.addresses.some(({ url }) => url === text)) {
        return { url: text || null, error: null };
    }
    try {
        const { baseUrl, machineId } = await discoverServer(text, timeouts);
        return machineId === server.machineId
            ? { url: baseUrl, error: null }
            : { url: null, error: t('settings.addresses.otherServer') };
    } catch (error) {
        const url = getSignInFailure(error) === 'serverNotFound' ? getUnverifiedUrl(text) : null;
        return { url, error: getSignInErrorMessage(error) };
    }
}
