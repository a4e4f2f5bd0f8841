import { encodeUrlComponent } from '@/utility/queryString';
import { createImageSource } from '../../createImageSource';
import type { PlaybackClient } from '../../MediaServerClient';
import { readString } from '../../readJson';
import type { ClientContext, ServerConnection } from '../../ServerConnection';
import { mapMarkers, PREVIEW_INTERVAL_MS } from '../mappers/mapMedia';
import { getMetadataPath, requestFirstRow } from '../requests';
import { openAudioStream } from './openAudioStream';
import { openVideoStream } from './openVideoStream';
import { sendTranscoderCommand } from './transcoder';
import { canFetchSubtitle } from './videoQuery';

export function createPlaybackClient(
    connection: ServerConnection,
    { timeouts }: ClientContext,
): PlaybackClient {
    return {
        openVideoStream: request => openVideoStream(connection, request),
        openAudioStream: (track, delivery) => openAudioStream(connection, track, delivery),
        closeStream: session => sendTranscoderCommand(connection, session, 'stop'),
        canFetchSubtitle,

        async getSubtitleText(_itemId, _version, track, signal) {
            const fileName = `${track.id}.${track.codec === 'webvtt' ? 'vtt' : track.codec}`;
            const text = await connection.request({
                path: `/library/streams/${encodeUrlComponent(fileName)}`,
                query: { encoding: 'utf-8' },
                responseType: 'text',
                timeoutMs: timeouts.subtitleMs,
                signal,
            });
            return readString(text) ?? '';
        },

        async getMarkers(itemId) {
            const options = { path: getMetadataPath(itemId), query: { includeMarkers: 1 } };
            return mapMarkers(await requestFirstRow(connection, options));
        },

        getPreviewImageSource(_itemId, version, imageIndex) {
            const partPath = `/library/parts/${encodeUrlComponent(version.fileId)}`;
            const positionMs = imageIndex * PREVIEW_INTERVAL_MS;
            return createImageSource(connection, `${partPath}/indexes/sd/${positionMs}`);
        },
    };
}
