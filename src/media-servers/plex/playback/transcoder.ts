import type { StreamSession, StreamSource } from '@/domain/playback';
import { formatQueryString, type QueryParameters } from '@/utility/queryString';
import { resolveUnlessNotFound } from '../../MediaServerError';
import type { ServerConnection, VerifiedConnection } from '../../ServerConnection';
import { mapDecision, type ServerDecision } from '../mappers/mapDecision';
import { getMetadataPath, requestContainer, sendCommand } from '../requests';

const TRANSCODER_PATHS = {
    video: '/video/:/transcode/universal',
    audio: '/music/:/transcode/universal',
};

/** The transcoder responds with status 400 to a profile or platform name that it does not know. */
const GENERIC_PLATFORM = { 'X-Plex-Platform': 'Generic' };

/** The parameters that every decision has. `start.m3u8` must repeat those of its decision. */
export function createTranscoderQuery(
    target: VerifiedConnection,
    session: StreamSession,
    profileDirectives: string[],
): QueryParameters {
    return {
        path: getMetadataPath(session.itemId),
        partIndex: 0,
        hasMDE: 1,
        location: target.type === 'local' ? 'lan' : 'wan',
        session: session.transcodeId ?? session.id,
        'X-Plex-Session-Identifier': session.id,
        'X-Plex-Client-Profile-Name': 'Generic',
        'X-Plex-Client-Profile-Extra': profileDirectives.join('+'),
        ...GENERIC_PLATFORM,
    };
}

export async function requestDecision(
    connection: ServerConnection,
    session: StreamSession,
    query: QueryParameters,
): Promise<ServerDecision> {
    const path = `${TRANSCODER_PATHS[session.mediaType]}/decision`;
    return mapDecision(
        await requestContainer(connection, { path, query, headers: GENERIC_PLATFORM }),
    );
}

/** An AirPlay receiver gets the URL without the headers, so the URL repeats the identity. */
function createSource(
    target: VerifiedConnection,
    path: string,
    query: QueryParameters,
): Omit<StreamSource, 'isHls'> {
    const headers = { 'X-Plex-Token': target.credentials.serverToken };
    const identity = {
        'X-Plex-Client-Identifier': target.headers['X-Plex-Client-Identifier'],
        'X-Plex-Product': target.headers['X-Plex-Product'],
        'X-Plex-Version': target.headers['X-Plex-Version'],
    };
    const queryString = formatQueryString({ ...query, ...identity, ...headers });
    return { uri: target.baseUrl + path + queryString, headers };
}

export function createFileSource(
    target: VerifiedConnection,
    session: StreamSession,
    filePath: string,
): StreamSource {
    // Without the session identifier, Plex ends the read after about five minutes.
    const query = { 'X-Plex-Session-Identifier': session.id };
    return { ...createSource(target, filePath, query), isHls: false };
}

export function createHlsSource(
    target: VerifiedConnection,
    session: StreamSession,
    query: QueryParameters,
): StreamSource {
    const path = `${TRANSCODER_PATHS[session.mediaType]}/start.m3u8`;
    return { ...createSource(target, path, query), isHls: true };
}

/** Does nothing in direct play. Status 404 means that the encoder has already ended. */
export async function sendTranscoderCommand(
    connection: ServerConnection,
    { transcodeId }: StreamSession,
    command: 'ping' | 'stop',
): Promise<void> {
    if (transcodeId === null) {
        return;
    }
    const path = `${TRANSCODER_PATHS.video}/${command}`;
    await resolveUnlessNotFound(sendCommand(connection, { path, query: { session: transcodeId } }));
}
