import type { DeviceInfo } from '@/platform/PlatformServices';

export const PRODUCT_NAME = 'Foyer';

/** A header value must be ASCII. Accented letters keep their base letter. */
function reduceToAscii(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[‘’]/g, "'")
        .replace(/[^ -~]/g, '')
        .trim();
}

export function createPlexHeaders(
    device: DeviceInfo,
    clientId: string,
    token: string | null,
): Record<string, string> {
    const model = reduceToAscii(device.model) || device.osName;
    return {
        'X-Plex-Client-Identifier': clientId,
        'X-Plex-Product': PRODUCT_NAME,
        'X-Plex-Version': device.appVersion,
        'X-Plex-Platform': device.osName,
        'X-Plex-Platform-Version': reduceToAscii(device.osVersion),
        'X-Plex-Device': model,
        'X-Plex-Device-Name': reduceToAscii(device.name) || model,
        ...(token === null ? {} : { 'X-Plex-Token': token }),
    };
}
