import type { Credentials } from '@/domain/server';
import type { TokenStorage } from '@/platform/PlatformServices';
import { MediaServerError } from './MediaServerError';
import { readRecord, readString } from './readJson';

/** Rejects as `unauthorized` when the entry is missing, and as `tokenStorageFailed` when the read fails. */
export async function readCredentials(
    storage: TokenStorage,
    tokenRef: string,
): Promise<Credentials> {
    let entry: unknown;
    try {
        entry = JSON.parse((await storage.getToken(tokenRef)) ?? 'null');
    } catch {
        throw new MediaServerError('tokenStorageFailed', `Cannot read tokenRef ${tokenRef}`);
    }
    const fields = readRecord<Credentials>(entry);
    const serverToken = readString(fields.serverToken);
    if (serverToken === null) {
        throw new MediaServerError('unauthorized', `No token is stored for tokenRef ${tokenRef}`);
    }
    return { serverToken, accountToken: readString(fields.accountToken) };
}

export async function writeCredentials(
    storage: TokenStorage,
    tokenRef: string,
    credentials: Credentials,
): Promise<void> {
    try {
        await storage.setToken(tokenRef, JSON.stringify(credentials));
    } catch {
        throw new MediaServerError('tokenStorageFailed', `Cannot write tokenRef ${tokenRef}`);
    }
}
