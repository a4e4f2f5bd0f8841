import axios from 'axios';
import type { ImageSource } from '../../components';

const TIMEOUT_MS = 15_000;

/**
 * Resolves with the image in base64, or null when it is unavailable. The system gets bytes because
 * other apps can read the session, and the URL needs the token.
 */
export async function fetchArtwork({ uri, headers, cache }: ImageSource): Promise<string | null> {
    if (cache === 'cacheOnly') {
        return null;
    }
    try {
        const { data } = await axios.get<ArrayBuffer>(uri, {
            headers,
            responseType: 'arraybuffer',
            timeout: TIMEOUT_MS,
            withCredentials: false,
        });
        return btoa(Array.from(new Uint8Array(data), byte => String.fromCharCode(byte)).join(''));
    } catch {
        return null;
    }
}
