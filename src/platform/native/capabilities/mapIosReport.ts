import type { DeviceCapabilities, VideoDecoder } from '@/domain/deviceCapabilities';
import type { HdrFormat } from '@/domain/mediaVersion';
import type { CapabilityReport } from '../specs/NativeDeviceCapabilities';

// VideoToolbox reports only which decoders exist. The limits are AVPlayer's on every device.
const MAX_SIZE = { maxWidth: 4096, maxHeight: 2304 };
const H264: VideoDecoder = { codec: 'h264', maxBitDepth: 8, codecTags: null, ...MAX_SIZE };
const HEVC: VideoDecoder = { ...H264, codec: 'hevc', maxBitDepth: 10, codecTags: ['hvc1', 'dvh1'] };
const AV1: VideoDecoder = { ...H264, codec: 'av1', maxBitDepth: 10 };

function hasHardwareDecoder({ decoders }: CapabilityReport, mimeType: string): boolean {
    return decoders.some(decoder => decoder.mimeType === mimeType && decoder.isHardware);
}

/** AVPlayer shows only the base layer of HDR10+ and of Dolby Vision 7, so neither is listed. */
function getHdrFormats(report: CapabilityReport): HdrFormat[] {
    if (!hasHardwareDecoder(report, 'video/hevc')) {
        return [];
    }
    const { displayHdrTypes } = report;
    const formats = (['hdr10', 'hlg'] as const).filter(type => displayHdrTypes.includes(type));
    const hasDolbyVision =
        displayHdrTypes.includes('dolbyVision') && hasHardwareDecoder(report, 'video/dolby-vision');
    return hasDolbyVision ? [...formats, 'dv5', 'dv8'] : formats;
}

export function mapIosReport(report: CapabilityReport): DeviceCapabilities {
    return {
        videoContainers: ['mp4'],
        videoDecoders: [
            H264,
            ...(hasHardwareDecoder(report, 'video/hevc') ? [HEVC] : []),
            ...(hasHardwareDecoder(report, 'video/av01') ? [AV1] : []),
        ],
        supportsInterlacedVideo: false,
        hdrFormats: getHdrFormats(report),
        // MP3 and PCM play from MOV only, which shares the container name `mp4`.
        audioDecoders: [
            { codec: 'aac', maxChannelCount: 8 },
            { codec: 'ac3', maxChannelCount: 6 },
            { codec: 'eac3', maxChannelCount: 8 },
            { codec: 'flac', maxChannelCount: 8 },
            { codec: 'alac', maxChannelCount: 8 },
        ],
        passthroughAudioCodecs: [],
        embeddedSubtitleCodecs: ['mov_text'],
        musicFormats: [
            { container: 'flac', codec: 'flac' },
            { container: 'mp3', codec: 'mp3' },
            { container: 'mp4', codec: 'aac' },
            { container: 'mp4', codec: 'alac' },
            { container: 'wav', codec: 'pcm' },
        ],
    };
}
