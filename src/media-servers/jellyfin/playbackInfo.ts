import type {
    MediaSourceInfo,
    PlaybackInfoDto,
    PlaybackInfoResponse,
} from '@jellyfin/sdk/lib/generated-client/models';
import type { StreamSource } from '@/domain/playback';
import { formatQueryString } from '@/utility/queryString';
import { MediaServerError } from '../MediaServerError';
import { readArray, readRecord, readString, type Unverified } from '../readJson';
import type { ServerConnection, VerifiedConnection } from '../ServerConnection';
import { formatPath } from './requestItems';

export interface PlaybackInfo {
    playSessionId: string;
    source: Unverified<MediaSourceInfo>;
}

export async function requestPlaybackInfo(
    connection: ServerConnection,
    itemId: string,
    body: PlaybackInfoDto,
): Promise<PlaybackInfo> {
    const path = formatPath`/Items/${itemId}/PlaybackInfo`;
    const response = readRecord<PlaybackInfoResponse>(
        await connection.request({ method: 'POST', path, body }),
    );
    const errorCode = readString(response.ErrorCode);
    if (errorCode !== null) {
        // NoCompatibleStream means that the version's file is no longer in the library.
        const kind = errorCode === 'NoCompatibleStream' ? 'notFound' : 'playbackRefused';
        throw new MediaServerError(kind, `${path} returned ErrorCode ${errorCode}`);
    }
    const playSessionId = readString(response.PlaySessionId);
    const [source] = readArray(response.MediaSources);
    if (playSessionId === null || source === undefined) {
        throw new MediaServerError('invalidResponse', `${path} returned no session or no source`);
    }
    return { playSessionId, source: readRecord<MediaSourceInfo>(source) };
}

/** Jellyfin sets no error code when the user's policy forbids the conversion. */
export function readTranscodingPath(source: Unverified<MediaSourceInfo>): string {
    const path = readString(source.TranscodingUrl);
    if (path === null || source.TranscodingSubProtocol !== 'hls') {
        throw new MediaServerError('conversionForbidden', 'PlaybackInfo returned no HLS stream');
    }
    // Any other first character could change the host when appended to the base URL.
    if (!path.startsWith('/')) {
        throw new MediaServerError('invalidResponse', 'TranscodingUrl is not a relative path');
    }
    return path;
}

export function createHlsSource(verified: VerifiedConnection, path: string): StreamSource {
    return { uri: verified.baseUrl + path, headers: verified.headers, isHls: true };
}

export function createFileSource(
    { baseUrl, credentials, headers }: VerifiedConnection,
    path: string,
    mediaSourceId: string,
): StreamSource {
    const query = formatQueryString({
        static: true,
        mediaSourceId,
        ApiKey: credentials.serverToken,
    });
    return { uri: baseUrl + path + query, headers, isHls: false };
}
