import type { ImageSource } from '@/platform/components';
import type { ServerConnection } from './ServerConnection';

/** Until a URL is verified, the image loads from the cache only and carries no token. */
export function createImageSource(
    connection: ServerConnection,
    pathWithQuery: string,
): ImageSource {
    const verified = connection.getVerifiedConnection();
    if (verified === null) {
        const lastUrl = connection.getServer().activeUrl ?? '';
        return { uri: lastUrl + pathWithQuery, headers: {}, cache: 'cacheOnly' };
    }
    return { uri: verified.baseUrl + pathWithQuery, headers: verified.headers, cache: 'immutable' };
}
