import type {
    PlaybackInfoDto,
    UserDto,
    UserPolicy,
} from '@jellyfin/sdk/lib/generated-client/models';
import type { SubtitleDelivery, VideoStream, VideoStreamRequest } from '../MediaServerClient';
import { MediaServerError } from '../MediaServerError';
import { readBoolean, readRecord, type Unverified } from '../readJson';
import type { ServerConnection, VerifiedConnection } from '../ServerConnection';
import { describeConversion } from './describeConversion';
import { createVideoProfile, UNLIMITED_BITRATE } from './deviceProfile';
import {
    createFileSource,
    createHlsSource,
    readTranscodingPath,
    requestPlaybackInfo,
    type PlaybackInfo,
} from './playbackInfo';

/** An omitted index selects the user's default subtitle, which Jellyfin can burn in. */
export const SUBTITLE_OFF_INDEX = -1;

type Delivery = Pick<VideoStream, 'source' | 'decision' | 'output'>;

function getSubtitleDelivery({ subtitleTrack }: VideoStreamRequest): SubtitleDelivery {
    if (subtitleTrack === null) {
        return 'none';
    }
    return subtitleTrack.isBitmap ? 'burnedIn' : 'text';
}

function createPlaybackInfoBody(request: VideoStreamRequest): PlaybackInfoDto {
    const { version, audioTrack, subtitleTrack, decision, capabilities, maxBitrateKbps } = request;
    return {
        // Jellyfin ignores both stream indexes without this id.
        MediaSourceId: version.id,
        AudioStreamIndex: audioTrack === null ? undefined : Number(audioTrack.id),
        SubtitleStreamIndex: subtitleTrack?.isBitmap
            ? Number(subtitleTrack.id)
            : SUBTITLE_OFF_INDEX,
        MaxStreamingBitrate: maxBitrateKbps === null ? UNLIMITED_BITRATE : maxBitrateKbps * 1000,
        EnableDirectPlay: decision.mode === 'direct',
        AllowVideoStreamCopy: decision.mode !== 'transcode',
        AllowAudioStreamCopy: decision.reason !== 'directPlayFailed',
        DeviceProfile: createVideoProfile(capabilities, decision),
    };
}

async function requestPolicy(connection: ServerConnection): Promise<Unverified<UserPolicy>> {
    const user = readRecord<UserDto>(await connection.request({ path: '/Users/Me' }));
    return readRecord<UserPolicy>(user.Policy);
}

function createDirectDelivery(request: VideoStreamRequest, verified: VerifiedConnection): Delivery {
    const { version, audioTrack } = request;
    return {
        source: createFileSource(verified, version.filePath, version.fileId),
        decision: { mode: 'direct', reason: null },
        output: {
            container: version.container,
            videoCodec: version.video?.codec ?? null,
            audioCodec: audioTrack?.codec ?? null,
            height: version.video?.height ?? null,
            bitrateKbps: version.bitrateKbps,
        },
    };
}

function createHlsDelivery(
    request: VideoStreamRequest,
    verified: VerifiedConnection,
    { source }: PlaybackInfo,
    policy: Unverified<UserPolicy>,
): Delivery {
    const path = readTranscodingPath(source);
    const isVideoEncodingAllowed = policy.EnableVideoPlaybackTranscoding !== false;
    if (request.decision.mode === 'transcode' && !isVideoEncodingAllowed) {
        throw new MediaServerError(
            'conversionForbidden',
            'EnableVideoPlaybackTranscoding is false',
        );
    }
    return {
        source: createHlsSource(verified, path),
        ...describeConversion({ request, source, path, isVideoEncodingAllowed }),
    };
}

/** Ignores `startPositionMs`: a Jellyfin playlist covers the whole item, and the player seeks. */
export async function openVideoStream(
    connection: ServerConnection,
    request: VideoStreamRequest,
): Promise<VideoStream> {
    const [info, policy] = await Promise.all([
        requestPlaybackInfo(connection, request.itemId, createPlaybackInfoBody(request)),
        requestPolicy(connection),
    ]);
    // The requests can have moved the connection to another URL.
    const verified = await connection.connect();
    // Jellyfin leaves this permission to the client.
    if (policy.EnableMediaPlayback === false) {
        throw new MediaServerError('forbidden', 'EnableMediaPlayback is false');
    }
    const isDirect =
        request.decision.mode === 'direct' && readBoolean(info.source.SupportsDirectPlay);
    const delivery = isDirect
        ? createDirectDelivery(request, verified)
        : createHlsDelivery(request, verified, info, policy);
    return {
        ...delivery,
        subtitleDelivery: getSubtitleDelivery(request),
        session: {
            id: info.playSessionId,
            itemId: request.itemId,
            versionId: request.version.id,
            mediaType: 'video',
            mode: delivery.decision.mode,
            transcodeId: isDirect ? null : info.playSessionId,
            audioTrackId: request.audioTrack?.id ?? null,
            subtitleTrackId: request.subtitleTrack?.id ?? null,
        },
    };
}
