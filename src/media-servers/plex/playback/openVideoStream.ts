import uuid from 'react-native-uuid';
import type { PlaybackDecision, PlaybackMode, StreamSession } from '@/domain/playback';
import { encodeUrlComponent } from '@/utility/queryString';
import type { VideoStream, VideoStreamRequest } from '../../MediaServerClient';
import type { ServerConnection } from '../../ServerConnection';
import type { ServerDecision } from '../mappers/mapDecision';
import { sendCommand } from '../requests';
import { createHlsProfile, DIRECT_PLAY_PROFILE } from './clientProfile';
import {
    createFileSource,
    createHlsSource,
    createTranscoderQuery,
    requestDecision,
} from './transcoder';
import { createVideoQuery, selectSubtitleDelivery } from './videoQuery';

const SUBTITLES_OFF_ID = 0;

/** The transcoder reads the selection stored on the server, and none from its own URL. */
function storeTrackSelection(
    connection: ServerConnection,
    { version, audioTrack, subtitleTrack }: VideoStreamRequest,
): Promise<void> {
    return sendCommand(connection, {
        method: 'PUT',
        path: `/library/parts/${encodeUrlComponent(version.fileId)}`,
        query: {
            audioStreamID: audioTrack?.id,
            subtitleStreamID: subtitleTrack?.id ?? SUBTITLES_OFF_ID,
            allParts: 1,
        },
    });
}

/** Each stream has a new id, because Plex refuses the file to an id that it last transcoded for. */
function createSession(request: VideoStreamRequest): StreamSession {
    const { mode } = request.decision;
    return {
        id: uuid.v4(),
        itemId: request.itemId,
        versionId: request.version.id,
        mediaType: 'video',
        mode,
        transcodeId: mode === 'direct' ? null : uuid.v4(),
        audioTrackId: request.audioTrack?.id ?? null,
        subtitleTrackId: request.subtitleTrack?.id ?? null,
    };
}

/** The owner's bandwidth limit can rule out direct play; a missing pass rules out every mode. */
function isDirectPlayDeclined(decision: ServerDecision): boolean {
    if (decision.mode === 'refused') {
        return decision.error.kind === 'playbackRefused';
    }
    return decision.mode !== 'direct';
}

function getDeliveredDecision(requested: PlaybackDecision, mode: PlaybackMode): PlaybackDecision {
    if (requested.mode === 'remux' && mode === 'transcode') {
        return { mode, reason: 'serverDecision' };
    }
    return requested;
}

async function negotiateStream(
    connection: ServerConnection,
    request: VideoStreamRequest,
    startPositionMs: number,
): Promise<VideoStream> {
    const { mode } = request.decision;
    const session = createSession(request);
    const maxBitrateKbps = mode === 'transcode' ? request.maxBitrateKbps : null;
    const profile =
        mode === 'direct'
            ? DIRECT_PLAY_PROFILE
            : createHlsProfile(request.capabilities, maxBitrateKbps);
    const query = {
        ...createTranscoderQuery(await connection.connect(), session, profile),
        ...createVideoQuery(request, mode, startPositionMs),
    };

    const serverDecision = await requestDecision(connection, session, query);
    if (mode === 'direct' && isDirectPlayDeclined(serverDecision)) {
        const decision: PlaybackDecision = { mode: 'transcode', reason: 'serverDecision' };
        return negotiateStream(connection, { ...request, decision }, startPositionMs);
    }
    if (serverDecision.mode === 'refused') {
        throw serverDecision.error;
    }

    // The decision request can have changed the URL or the token.
    const target = await connection.connect();
    const decision = getDeliveredDecision(request.decision, serverDecision.mode);
    return {
        source:
            mode === 'direct'
                ? createFileSource(target, session, request.version.filePath)
                : createHlsSource(target, session, query),
        session: { ...session, mode: decision.mode },
        decision,
        output: serverDecision.output,
        subtitleDelivery: serverDecision.isSubtitleBurnedIn
            ? 'burnedIn'
            : selectSubtitleDelivery(request.subtitleTrack, mode),
    };
}

export async function openVideoStream(
    connection: ServerConnection,
    request: VideoStreamRequest,
): Promise<VideoStream> {
    const [startPositionMs] = await Promise.all([
        request.startPositionMs,
        storeTrackSelection(connection, request),
    ]);
    return negotiateStream(connection, request, startPositionMs);
}
