import type { AudioFile } from '@/domain/items';
import type { Marker, MediaVersion, PreviewThumbnails, StreamTrack } from '@/domain/mediaVersion';
import { isLosslessCodec, normalizeCodec, normalizeContainer } from '../../formatNames';
import { sortMarkers } from '../../listRules';
import { mapRows, readBoolean, readNumber, readRecord, readString } from '../../readJson';
import { mapAudioTracks, mapSubtitleTracks, mapVideoFormat, readStreams } from './mapStreams';
import { readFirstRecord, readRecords, readServerPath, type Fields } from './readFields';

/** Plex returns the one frame nearest to any time, so the interval is the app's choice. */
export const PREVIEW_INTERVAL_MS = 10_000;

const PREVIEW_THUMBNAILS: PreviewThumbnails = {
    intervalMs: PREVIEW_INTERVAL_MS,
    width: 320,
    height: 180,
    columnCount: 1,
    rowCount: 1,
};

function findSelectedTrackId(part: Fields, tracks: StreamTrack[]): string | null {
    const selectedIds = readRecords(part.Stream)
        .filter(stream => readBoolean(stream.selected))
        .map(stream => readString(stream.id));
    return tracks.find(track => selectedIds.includes(track.id))?.id ?? null;
}

export function mapVersion(row: unknown, index: number): MediaVersion | null {
    const media = readRecord(row);
    const part = readFirstRecord(media.Part);
    const fileId = readString(part.id);
    const filePath = readServerPath(part.key);
    if (fileId === null || filePath === null) {
        return null;
    }
    const audioTracks = mapAudioTracks(part);
    const subtitleTracks = mapSubtitleTracks(part);
    return {
        id: readString(media.id) ?? fileId,
        index,
        name: readString(media.title),
        fileId,
        filePath,
        container: normalizeContainer(readString(media.container) ?? readString(part.container)),
        bitrateKbps: readNumber(media.bitrate),
        sizeBytes: readNumber(part.size),
        durationMs: readNumber(media.duration) ?? readNumber(part.duration) ?? 0,
        video: mapVideoFormat(media, part),
        audioTracks,
        subtitleTracks,
        defaultAudioTrackId: findSelectedTrackId(part, audioTracks),
        defaultSubtitleTrackId: findSelectedTrackId(part, subtitleTracks),
        previewThumbnails: part.indexes === 'sd' ? PREVIEW_THUMBNAILS : null,
    };
}

export function mapAudioFile(metadata: Fields): AudioFile | null {
    const media = readFirstRecord(metadata.Media);
    const part = readFirstRecord(media.Part);
    const id = readString(part.id);
    const path = readServerPath(part.key);
    if (id === null || path === null) {
        return null;
    }
    const stream = readStreams(part, 'audio')[0] ?? {};
    const codec = normalizeCodec(readString(media.audioCodec) ?? readString(stream.codec));
    return {
        id,
        path,
        container: normalizeContainer(readString(media.container) ?? readString(part.container)),
        codec,
        bitrateKbps: readNumber(media.bitrate),
        bitDepth: isLosslessCodec(codec) ? readNumber(stream.bitDepth) : null,
        sampleRateHz: readNumber(stream.samplingRate),
    };
}

function mapMarker(row: unknown): Marker | null {
    const { type, startTimeOffset, endTimeOffset } = readRecord(row);
    const endMs = readNumber(endTimeOffset);
    if ((type !== 'intro' && type !== 'credits') || endMs === null) {
        return null;
    }
    return { type, startMs: readNumber(startTimeOffset) ?? 0, endMs };
}

export function mapMarkers(metadata: Fields): Marker[] {
    return sortMarkers(mapRows(metadata.Marker, mapMarker));
}
