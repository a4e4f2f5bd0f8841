import uuid from 'react-native-uuid';
import type { Track } from '@/domain/items';
import type { StreamSession } from '@/domain/playback';
import type { AudioStream } from '../../MediaServerClient';
import { MediaServerError } from '../../MediaServerError';
import type { ServerConnection } from '../../ServerConnection';
import { CONVERTED_MUSIC_CODEC, MUSIC_PROFILE } from './clientProfile';
import {
    createFileSource,
    createHlsSource,
    createTranscoderQuery,
    requestDecision,
} from './transcoder';

const CONVERTED_MUSIC_BITRATE_KBPS = 320;

/** Uses HLS, because a progressive conversion cannot seek. */
async function openConvertedStream(
    connection: ServerConnection,
    session: StreamSession,
): Promise<AudioStream> {
    const query = {
        ...createTranscoderQuery(await connection.connect(), session, MUSIC_PROFILE),
        mediaIndex: 0,
        protocol: 'hls',
        directPlay: 0,
        directStream: 0,
        musicBitrate: CONVERTED_MUSIC_BITRATE_KBPS,
    };
    const decision = await requestDecision(connection, session, query);
    if (decision.mode === 'refused') {
        throw decision.error;
    }
    return {
        source: createHlsSource(await connection.connect(), session, query),
        session,
        convertedCodec: decision.output.audioCodec ?? CONVERTED_MUSIC_CODEC,
    };
}

export async function openAudioStream(
    connection: ServerConnection,
    { id: itemId, file }: Track,
    delivery: 'original' | 'converted',
): Promise<AudioStream> {
    if (file === null) {
        throw new MediaServerError('notFound', `Track ${itemId} has no file`);
    }
    const session: StreamSession = {
        id: uuid.v4(),
        itemId,
        versionId: file.id,
        mediaType: 'audio',
        mode: 'direct',
        transcodeId: null,
        audioTrackId: null,
        subtitleTrackId: null,
    };
    if (delivery === 'converted') {
        const transcodeId = uuid.v4();
        return openConvertedStream(connection, { ...session, mode: 'transcode', transcodeId });
    }
    const source = createFileSource(await connection.connect(), session, file.path);
    return { source, session, convertedCodec: null };
}
