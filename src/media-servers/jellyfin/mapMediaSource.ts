import type {
    MediaSourceInfo,
    MediaStream,
    TrickplayInfoDto,
} from '@jellyfin/sdk/lib/generated-client/models';
import type { AudioFile } from '@/domain/items';
import type {
    AudioStreamTrack,
    MediaVersion,
    PreviewThumbnails,
    StreamTrack,
    SubtitleStreamTrack,
} from '@/domain/mediaVersion';
import { encodeUrlComponent } from '@/utility/queryString';
import {
    isBitmapSubtitleCodec,
    isLosslessCodec,
    normalizeCodec,
    normalizeContainer,
    normalizeLanguage,
} from '../formatNames';
import {
    mapRows,
    readArray,
    readBoolean,
    readNumber,
    readRecord,
    readString,
    type Unverified,
} from '../readJson';
import { mapVideoFormat } from './mapVideoFormat';
import { readBitrateKbps, readTicksAsMs } from './units';

/** A scrub preview is 176 points wide: the smallest thumbnails of at least this width suffice. */
const PREFERRED_THUMBNAIL_WIDTH_PX = 320;

type StreamDto = Unverified<MediaStream>;

export function readStreams(
    source: Unverified<MediaSourceInfo>,
    type: MediaStream['Type'],
): StreamDto[] {
    return readArray(source.MediaStreams)
        .map(stream => readRecord<MediaStream>(stream))
        .filter(stream => stream.Type === type && readNumber(stream.Index) !== null);
}

/** `Container` can list a family of formats, such as `mov,mp4,m4a,3gp,3g2,mj2`. */
function readContainer(source: Unverified<MediaSourceInfo>): string {
    return normalizeContainer(readString(source.Container)?.split(',')[0] ?? null);
}

function readCodec(stream: StreamDto | undefined): string {
    return normalizeCodec(readString(stream?.Codec));
}

/** The extension sets the response's content type, which Apple's player needs. */
function formatStreamPath(route: 'Videos' | 'Audio', itemId: string, extension: string): string {
    return `/${route}/${encodeUrlComponent(itemId)}/stream.${encodeUrlComponent(extension)}`;
}

/** `Index` counts external files first, so it is not the track's position in the file. */
function mapTrackFields(stream: StreamDto, streamsOfType: StreamDto[]): Omit<StreamTrack, 'kind'> {
    const embeddedStreams = streamsOfType.filter(({ IsExternal }) => !readBoolean(IsExternal));
    return {
        id: String(readNumber(stream.Index)),
        embeddedIndex: readBoolean(stream.IsExternal) ? null : embeddedStreams.indexOf(stream),
        codec: readCodec(stream),
        language: normalizeLanguage(readString(stream.Language)),
        title: readString(stream.Title),
        isDefault: readBoolean(stream.IsDefault),
    };
}

function readAudioProfile(stream: StreamDto): AudioStreamTrack['profile'] {
    const profile = readString(stream.Profile) ?? '';
    if (stream.AudioSpatialFormat === 'DolbyAtmos' || /atmos/i.test(profile)) {
        return 'atmos';
    }
    return /dts-hd/i.test(profile) ? 'dtsHd' : null;
}

function mapAudioTracks(streams: StreamDto[]): AudioStreamTrack[] {
    return streams.map(stream => ({
        ...mapTrackFields(stream, streams),
        kind: 'audio',
        channelCount: readNumber(stream.Channels),
        profile: readAudioProfile(stream),
    }));
}

function mapSubtitleTracks(streams: StreamDto[]): SubtitleStreamTrack[] {
    return streams.map(stream => ({
        ...mapTrackFields(stream, streams),
        kind: 'subtitle',
        isBitmap: isBitmapSubtitleCodec(readCodec(stream)),
        isForced: readBoolean(stream.IsForced),
        isHearingImpaired: readBoolean(stream.IsHearingImpaired),
    }));
}

function findTrackId(tracks: StreamTrack[], streamIndex: unknown): string | null {
    return tracks.find(({ id }) => id === readString(streamIndex))?.id ?? null;
}

function mapThumbnailSize(value: unknown): PreviewThumbnails | null {
    const dto = readRecord<TrickplayInfoDto>(value);
    const thumbnails = {
        intervalMs: readNumber(dto.Interval) ?? 0,
        width: readNumber(dto.Width) ?? 0,
        height: readNumber(dto.Height) ?? 0,
        columnCount: readNumber(dto.TileWidth) ?? 0,
        rowCount: readNumber(dto.TileHeight) ?? 0,
    };
    return Object.values(thumbnails).every(number => number > 0) ? thumbnails : null;
}

function selectPreviewThumbnails(sizesByWidth: unknown): PreviewThumbnails | null {
    const sizes = mapRows(Object.values(readRecord(sizesByWidth)), mapThumbnailSize);
    sizes.sort((first, second) => first.width - second.width);
    return sizes.find(({ width }) => width >= PREFERRED_THUMBNAIL_WIDTH_PX) ?? sizes.at(-1) ?? null;
}

export function mapVersions(itemId: string, sources: unknown, trickplay: unknown): MediaVersion[] {
    return mapRows(sources, (row, index) => {
        const source = readRecord<MediaSourceInfo>(row);
        const id = readString(source.Id);
        if (id === null) {
            return null;
        }
        const container = readContainer(source);
        const [videoStream] = readStreams(source, 'Video');
        const audioTracks = mapAudioTracks(readStreams(source, 'Audio'));
        const subtitleTracks = mapSubtitleTracks(readStreams(source, 'Subtitle'));
        return {
            id,
            index,
            // The name of an only version is its file name.
            name: readArray(sources).length > 1 ? readString(source.Name) : null,
            fileId: id,
            filePath: formatStreamPath('Videos', itemId, container),
            container,
            bitrateKbps: readBitrateKbps(source.Bitrate),
            sizeBytes: readNumber(source.Size),
            durationMs: readTicksAsMs(source.RunTimeTicks) ?? 0,
            video: videoStream ? mapVideoFormat(videoStream) : null,
            audioTracks,
            subtitleTracks,
            defaultAudioTrackId: findTrackId(audioTracks, source.DefaultAudioStreamIndex),
            defaultSubtitleTrackId: findTrackId(subtitleTracks, source.DefaultSubtitleStreamIndex),
            previewThumbnails: selectPreviewThumbnails(readRecord(trickplay)[id]),
        };
    });
}

export function mapAudioFile(trackId: string, sources: unknown): AudioFile | null {
    const source = readRecord<MediaSourceInfo>(readArray(sources)[0]);
    const id = readString(source.Id);
    if (id === null) {
        return null;
    }
    const container = readContainer(source);
    const [stream] = readStreams(source, 'Audio');
    const codec = readCodec(stream);
    return {
        id,
        path: formatStreamPath('Audio', trackId, container === 'mp4' ? 'm4a' : container),
        container,
        codec,
        bitrateKbps: readBitrateKbps(stream?.BitRate) ?? readBitrateKbps(source.Bitrate),
        bitDepth: isLosslessCodec(codec) ? readNumber(stream?.BitDepth) : null,
        sampleRateHz: readNumber(stream?.SampleRate),
    };
}
