import type {
    AudioStreamTrack,
    StreamTrack,
    SubtitleStreamTrack,
    VideoFormat,
} from '@/domain/mediaVersion';
import { isBitmapSubtitleCodec, normalizeCodec, normalizeLanguage } from '../../formatNames';
import { mapRows, readBoolean, readNumber, readRecord, readString } from '../../readJson';
import { readRecords, type Fields } from './readFields';

const STREAM_TYPES = { video: 1, audio: 2, subtitle: 3, lyrics: 4 };

export function readStreams(part: Fields, type: keyof typeof STREAM_TYPES): Fields[] {
    return readRecords(part.Stream).filter(
        stream => readNumber(stream.streamType) === STREAM_TYPES[type],
    );
}

function mapTransferFunction(stream: Fields): 'none' | 'hdr10' | 'hlg' {
    switch (stream.colorTrc) {
        case 'smpte2084':
            return 'hdr10';
        case 'arib-std-b67':
            return 'hlg';
        default:
            return 'none';
    }
}

function mapProfile8BaseLayer(stream: Fields): 'none' | 'hdr10' | 'hlg' {
    switch (readNumber(stream.DOVIBLCompatID)) {
        case 1:
            return 'hdr10';
        case 2:
            return 'none';
        case 4:
            return 'hlg';
        default:
            return mapTransferFunction(stream);
    }
}

// Dolby Vision comes first: profile 5 can lack `colorTrc`, and would then pass for SDR.
function mapDynamicRange(stream: Fields): Pick<VideoFormat, 'hdr' | 'baseLayerHdr'> {
    switch (readNumber(stream.DOVIProfile)) {
        case 5:
            return { hdr: 'dv5', baseLayerHdr: null };
        case 7:
            return { hdr: 'dv7', baseLayerHdr: 'hdr10' };
        case 8:
            return { hdr: 'dv8', baseLayerHdr: mapProfile8BaseLayer(stream) };
    }
    if (readBoolean(stream.HDR10PlusPresent)) {
        return { hdr: 'hdr10plus', baseLayerHdr: 'hdr10' };
    }
    const hdr = mapTransferFunction(stream);
    return { hdr, baseLayerHdr: hdr };
}

export function mapVideoFormat(media: Fields, part: Fields): VideoFormat | null {
    const stream = readStreams(part, 'video')[0] ?? {};
    const codec = readString(stream.codec) ?? readString(media.videoCodec);
    if (codec === null) {
        return null;
    }
    return {
        codec: normalizeCodec(codec),
        // In Matroska, `codecID` holds a name such as V_MPEGH/ISO/HEVC, which is no sample entry.
        codecTag: readString(stream.codecID)?.match(/^[a-z0-9]{4}$/)?.[0] ?? null,
        width: readNumber(stream.width) ?? readNumber(media.width),
        height: readNumber(stream.height) ?? readNumber(media.height),
        bitDepth: readNumber(stream.bitDepth),
        isInterlaced: stream.scanType === 'interlaced',
        ...mapDynamicRange(stream),
    };
}

type SharedTrackFields = Pick<
    StreamTrack,
    'id' | 'embeddedIndex' | 'codec' | 'language' | 'title' | 'isDefault'
>;

/** A sidecar file has no `index`. */
function mapSharedTrackFields(stream: Fields, siblings: Fields[]): SharedTrackFields | null {
    const id = readString(stream.id);
    if (id === null) {
        return null;
    }
    const index = readNumber(stream.index);
    const indexes = mapRows(siblings, sibling => readNumber(readRecord(sibling).index));
    return {
        id,
        embeddedIndex: index === null ? null : indexes.filter(other => other < index).length,
        codec: normalizeCodec(readString(stream.codec)),
        language: normalizeLanguage(
            readString(stream.languageCode) ?? readString(stream.languageTag),
        ),
        title: readString(stream.title),
        isDefault: readBoolean(stream.default),
    };
}

// Plex has no flag for Atmos; it names it in the profile or in a title.
function mapAudioProfile(stream: Fields): AudioStreamTrack['profile'] {
    const texts = [stream.profile, stream.title, stream.displayTitle, stream.extendedDisplayTitle];
    if (texts.some(text => /atmos/i.test(readString(text) ?? ''))) {
        return 'atmos';
    }
    return stream.profile === 'ma' || stream.profile === 'hra' ? 'dtsHd' : null;
}

export function mapAudioTracks(part: Fields): AudioStreamTrack[] {
    const streams = readStreams(part, 'audio');
    return streams.flatMap(stream => {
        const sharedFields = mapSharedTrackFields(stream, streams);
        if (sharedFields === null) {
            return [];
        }
        return {
            ...sharedFields,
            kind: 'audio',
            channelCount: readNumber(stream.channels),
            profile: mapAudioProfile(stream),
        };
    });
}

export function mapSubtitleTracks(part: Fields): SubtitleStreamTrack[] {
    // Closed captions are data inside the video stream, and no track of the container.
    const streams = readStreams(part, 'subtitle').filter(
        stream => !readBoolean(stream.embeddedInVideo),
    );
    return streams.flatMap(stream => {
        const sharedFields = mapSharedTrackFields(stream, streams);
        if (sharedFields === null) {
            return [];
        }
        return {
            ...sharedFields,
            kind: 'subtitle',
            isBitmap: isBitmapSubtitleCodec(sharedFields.codec),
            isForced: readBoolean(stream.forced),
            isHearingImpaired: readBoolean(stream.hearingImpaired),
        };
    });
}
