import type { MediaSegmentDto } from '@jellyfin/sdk/lib/generated-client/models';
import type { Marker } from '@/domain/mediaVersion';
import { formatQueryString } from '@/utility/queryString';
import { createImageSource } from '../createImageSource';
import { sortMarkers } from '../listRules';
import type { PlaybackClient } from '../MediaServerClient';
import { readRecord, readString } from '../readJson';
import type { ClientContext, ServerConnection } from '../ServerConnection';
import { openConvertedAudio, openOriginalAudio } from './audioStream';
import { formatPath, requestRows } from './requestItems';
import { readTicksAsMs } from './units';
import { openVideoStream } from './videoStream';

const MARKER_TYPE_BY_SEGMENT_TYPE = new Map<unknown, Marker['type']>([
    ['Intro', 'intro'],
    ['Outro', 'credits'],
]);

export function mapMarker(row: unknown): Marker | null {
    const segment = readRecord<MediaSegmentDto>(row);
    const type = MARKER_TYPE_BY_SEGMENT_TYPE.get(segment.Type);
    const startMs = readTicksAsMs(segment.StartTicks) ?? 0;
    const endMs = readTicksAsMs(segment.EndTicks) ?? 0;
    return type && endMs > startMs ? { type, startMs, endMs } : null;
}

export function createPlaybackClient(
    connection: ServerConnection,
    { timeouts }: ClientContext,
): PlaybackClient {
    return {
        openVideoStream: request => openVideoStream(connection, request),

        openAudioStream: (track, delivery) =>
            delivery === 'original'
                ? openOriginalAudio(connection, track)
                : openConvertedAudio(connection, track),

        async closeStream({ transcodeId }) {
            if (transcodeId === null) {
                return;
            }
            await connection.request({
                method: 'DELETE',
                path: '/Videos/ActiveEncodings',
                query: { deviceId: connection.getServer().clientId, playSessionId: transcodeId },
            });
        },

        canFetchSubtitle: track => !track.isBitmap,

        async getSubtitleText(itemId, version, track, signal) {
            const text = await connection.request({
                path: formatPath`/Videos/${itemId}/${version.id}/Subtitles/${track.id}/0/Stream.vtt`,
                headers: { Accept: 'text/vtt' },
                responseType: 'text',
                // The first request for an embedded subtitle makes the server read the whole file.
                timeoutMs: timeouts.subtitleMs,
                signal,
            });
            return readString(text) ?? '';
        },

        async getMarkers(itemId) {
            const path = formatPath`/MediaSegments/${itemId}`;
            const { items } = await requestRows(connection, { path }, mapMarker);
            return sortMarkers(items);
        },

        getPreviewImageSource(itemId, version, imageIndex) {
            const width = String(version.previewThumbnails?.width ?? 0);
            const path = formatPath`/Videos/${itemId}/Trickplay/${width}/${String(imageIndex)}.jpg`;
            const query = formatQueryString({ mediaSourceId: version.id });
            return createImageSource(connection, path + query);
        },
    };
}
