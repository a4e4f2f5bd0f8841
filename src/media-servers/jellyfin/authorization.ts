import type { DeviceInfo } from '@/platform/PlatformServices';
import { encodeUrlComponent } from '@/utility/queryString';

const CLIENT_NAME = 'Foyer';

/** `token` is null before sign-in. Jellyfin 12 ignores every other authorization header. */
export function createAuthorizationHeaders(
    device: DeviceInfo,
    clientId: string,
    token: string | null,
): Record<string, string> {
    const fields = {
        Client: CLIENT_NAME,
        // Jellyfin refuses a sign-in with an empty device name.
        Device: device.name.trim() || device.model || device.osName,
        DeviceId: clientId,
        Version: device.appVersion,
        ...(token === null ? {} : { Token: token }),
    };
    const pairs = Object.entries(fields).map(
        ([name, value]) => `${name}="${encodeUrlComponent(value)}"`,
    );
    return { Authorization: `MediaBrowser ${pairs.join(', ')}` };
}
