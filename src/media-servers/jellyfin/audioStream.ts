import uuid from 'react-native-uuid';
import type { Track } from '@/domain/items';
import type { StreamSession } from '@/domain/playback';
import type { AudioStream } from '../MediaServerClient';
import { MediaServerError } from '../MediaServerError';
import type { ServerConnection } from '../ServerConnection';
import {
    AUDIO_CONVERSION_PROFILE,
    CONVERTED_AUDIO_CODEC,
    UNLIMITED_BITRATE,
} from './deviceProfile';
import {
    createFileSource,
    createHlsSource,
    readTranscodingPath,
    requestPlaybackInfo,
} from './playbackInfo';

function createSession(track: Track, transcodeId: string | null): StreamSession {
    return {
        id: transcodeId ?? uuid.v4(),
        itemId: track.id,
        versionId: track.file?.id ?? track.id,
        mediaType: 'audio',
        mode: transcodeId === null ? 'direct' : 'transcode',
        transcodeId,
        audioTrackId: null,
        subtitleTrackId: null,
    };
}

export async function openOriginalAudio(
    connection: ServerConnection,
    track: Track,
): Promise<AudioStream> {
    if (track.file === null) {
        throw new MediaServerError('notFound', `Track ${track.id} has no media source`);
    }
    return {
        source: createFileSource(await connection.connect(), track.file.path, track.file.id),
        session: createSession(track, null),
        convertedCodec: null,
    };
}

export async function openConvertedAudio(
    connection: ServerConnection,
    track: Track,
): Promise<AudioStream> {
    const { playSessionId, source } = await requestPlaybackInfo(connection, track.id, {
        MediaSourceId: track.file?.id,
        MaxStreamingBitrate: UNLIMITED_BITRATE,
        EnableDirectPlay: false,
        AllowAudioStreamCopy: false,
        DeviceProfile: AUDIO_CONVERSION_PROFILE,
    });
    return {
        source: createHlsSource(await connection.connect(), readTranscodingPath(source)),
        session: createSession(track, playSessionId),
        convertedCodec: CONVERTED_AUDIO_CODEC,
    };
}
