import type {
    AudioDecoder,
    DeviceCapabilities,
    MusicFormat,
    VideoDecoder,
} from '@/domain/deviceCapabilities';
import type { HdrFormat } from '@/domain/mediaVersion';
import type { CapabilityReport, DecoderReport } from '../specs/NativeDeviceCapabilities';

/** Values of `MediaCodecInfo.CodecProfileLevel`. Each is unique within its MIME type only. */
export const ANDROID_PROFILES = {
    avcHigh10: 0x10,
    hevcMain10: 0x2,
    vp9Profile2: 0x4,
    av1Main10: 0x2,
    /** HEVC, AV1 and VP9. */
    hdr10: 0x1000,
    /** HEVC and AV1. */
    hdr10Plus: 0x2000,
    dolbyVision5: 0x20,
    dolbyVision8: 0x100,
};

const { avcHigh10, hevcMain10, vp9Profile2, av1Main10, hdr10, hdr10Plus } = ANDROID_PROFILES;

const VIDEO_CODECS = [
    { codec: 'h264', mimeType: 'video/avc', tenBitProfiles: [avcHigh10] },
    { codec: 'hevc', mimeType: 'video/hevc', tenBitProfiles: [hevcMain10, hdr10, hdr10Plus] },
    { codec: 'av1', mimeType: 'video/av01', tenBitProfiles: [av1Main10, hdr10, hdr10Plus] },
    { codec: 'vp9', mimeType: 'video/x-vnd.on2.vp9', tenBitProfiles: [vp9Profile2, hdr10] },
    { codec: 'mpeg2video', mimeType: 'video/mpeg2', tenBitProfiles: [] },
];

const AUDIO_MIME_TYPES = {
    aac: 'audio/mp4a-latm',
    mp3: 'audio/mpeg',
    flac: 'audio/flac',
    alac: 'audio/alac',
    opus: 'audio/opus',
    vorbis: 'audio/vorbis',
    pcm: 'audio/raw',
    ac3: 'audio/ac3',
    eac3: 'audio/eac3',
    dts: 'audio/vnd.dts',
    truehd: 'audio/true-hd',
};

const MUSIC_FORMATS: MusicFormat[] = [
    { container: 'flac', codec: 'flac' },
    { container: 'mp3', codec: 'mp3' },
    { container: 'mp4', codec: 'aac' },
    { container: 'mp4', codec: 'alac' },
    { container: 'ogg', codec: 'opus' },
    { container: 'ogg', codec: 'vorbis' },
    { container: 'wav', codec: 'pcm' },
];

/** A software decoder drops frames above this size, whatever it reports. */
const SOFTWARE_MAX_SIZE = { width: 1920, height: 1088 };

function findDecoders({ decoders }: CapabilityReport, mimeType: string): DecoderReport[] {
    return decoders.filter(decoder => decoder.mimeType === mimeType);
}

/** The limits come from one decoder, since no file can combine the limits of two. */
function findVideoDecoder(report: CapabilityReport, mimeType: string): DecoderReport | undefined {
    const decoders = findDecoders(report, mimeType);
    return decoders.find(decoder => decoder.isHardware) ?? decoders[0];
}

function getVideoDecoders(report: CapabilityReport): VideoDecoder[] {
    return VIDEO_CODECS.flatMap(({ codec, mimeType, tenBitProfiles }) => {
        const decoder = findVideoDecoder(report, mimeType);
        if (decoder === undefined) {
            return [];
        }
        const { isHardware, maxWidth, maxHeight, profiles } = decoder;
        return {
            codec,
            maxBitDepth: tenBitProfiles.some(profile => profiles.includes(profile)) ? 10 : 8,
            maxWidth: isHardware ? maxWidth : Math.min(maxWidth, SOFTWARE_MAX_SIZE.width),
            maxHeight: isHardware ? maxHeight : Math.min(maxHeight, SOFTWARE_MAX_SIZE.height),
            codecTags: null,
        };
    });
}

/** A format needs both a hardware decoder and the display. Media3 cannot play Dolby Vision 7. */
function getHdrFormats(report: CapabilityReport): HdrFormat[] {
    const hasProfile = (mimeType: string, profile: number): boolean =>
        findDecoders(report, mimeType).some(
            decoder => decoder.isHardware && decoder.profiles.includes(profile),
        );
    const requirements: [HdrFormat, string, boolean][] = [
        ['hdr10', 'hdr10', hasProfile('video/hevc', hdr10)],
        ['hdr10plus', 'hdr10plus', hasProfile('video/hevc', hdr10Plus)],
        ['hlg', 'hlg', hasProfile('video/hevc', hevcMain10)],
        ['dv5', 'dolbyVision', hasProfile('video/dolby-vision', ANDROID_PROFILES.dolbyVision5)],
        ['dv8', 'dolbyVision', hasProfile('video/dolby-vision', ANDROID_PROFILES.dolbyVision8)],
    ];
    return requirements
        .filter(([, hdrType, isDecoded]) => isDecoded && report.displayHdrTypes.includes(hdrType))
        .map(([format]) => format);
}

function getAudioDecoders(report: CapabilityReport): AudioDecoder[] {
    return Object.entries(AUDIO_MIME_TYPES).flatMap(([codec, mimeType]) => {
        const channelCounts = findDecoders(report, mimeType).map(
            decoder => decoder.maxChannelCount,
        );
        // Some decoders report one channel although they decode stereo.
        return channelCounts.length > 0
            ? { codec, maxChannelCount: Math.max(2, ...channelCounts) }
            : [];
    });
}

export function mapAndroidReport(report: CapabilityReport): DeviceCapabilities {
    const audioDecoders = getAudioDecoders(report);
    return {
        videoContainers: ['mp4', 'mkv', 'webm', 'ts'],
        videoDecoders: getVideoDecoders(report),
        supportsInterlacedVideo: false,
        hdrFormats: getHdrFormats(report),
        audioDecoders,
        passthroughAudioCodecs: [],
        embeddedSubtitleCodecs: ['srt', 'ass', 'webvtt', 'mov_text'],
        musicFormats: MUSIC_FORMATS.filter(format =>
            audioDecoders.some(decoder => decoder.codec === format.codec),
        ),
    };
}
