import type { DeviceCapabilities } from '@/domain/deviceCapabilities';

const VIDEO_CONTAINERS = [
    { container: 'mp4', mimeType: 'video/mp4' },
    { container: 'mkv', mimeType: 'video/x-matroska' },
    { container: 'webm', mimeType: 'video/webm' },
];

const VIDEO_CODECS = [
    { codec: 'h264', maxBitDepth: 8, mimeType: 'video/mp4; codecs="avc1.640033"' },
    { codec: 'hevc', maxBitDepth: 10, mimeType: 'video/mp4; codecs="hvc1.2.4.L153.B0"' },
    { codec: 'av1', maxBitDepth: 10, mimeType: 'video/mp4; codecs="av01.0.13M.10"' },
    { codec: 'vp9', maxBitDepth: 10, mimeType: 'video/mp4; codecs="vp09.02.51.10"' },
];

const AUDIO_CODECS = [
    { codec: 'aac', mimeType: 'audio/mp4; codecs="mp4a.40.2"' },
    { codec: 'ac3', mimeType: 'audio/mp4; codecs="ac-3"' },
    { codec: 'eac3', mimeType: 'audio/mp4; codecs="ec-3"' },
    { codec: 'flac', mimeType: 'audio/mp4; codecs="flac"' },
    { codec: 'opus', mimeType: 'audio/mp4; codecs="opus"' },
    { codec: 'mp3', mimeType: 'audio/mpeg' },
];

const MUSIC_FORMATS = [
    { container: 'flac', codec: 'flac', mimeType: 'audio/flac' },
    { container: 'mp3', codec: 'mp3', mimeType: 'audio/mpeg' },
    { container: 'mp4', codec: 'aac', mimeType: 'audio/mp4; codecs="mp4a.40.2"' },
    { container: 'mp4', codec: 'alac', mimeType: 'audio/mp4; codecs="alac"' },
    { container: 'ogg', codec: 'opus', mimeType: 'audio/ogg; codecs="opus"' },
    { container: 'ogg', codec: 'vorbis', mimeType: 'audio/ogg; codecs="vorbis"' },
    { container: 'wav', codec: 'pcm', mimeType: 'audio/wav' },
];

function canPlay({ mimeType }: { mimeType: string }): boolean {
    return document.createElement('video').canPlayType(mimeType) !== '';
}

export function getBrowserCapabilities(): DeviceCapabilities {
    return {
        videoContainers: VIDEO_CONTAINERS.filter(canPlay).map(({ container }) => container),
        videoDecoders: VIDEO_CODECS.filter(canPlay).map(({ codec, maxBitDepth }) => ({
            codec,
            maxBitDepth,
            maxWidth: 3840,
            maxHeight: 2160,
            codecTags: null,
        })),
        supportsInterlacedVideo: false,
        hdrFormats: matchMedia('(dynamic-range: high)').matches ? ['hdr10', 'hlg'] : [],
        audioDecoders: AUDIO_CODECS.filter(canPlay).map(({ codec }) => ({
            codec,
            maxChannelCount: 6,
        })),
        passthroughAudioCodecs: [],
        embeddedSubtitleCodecs: [],
        musicFormats: MUSIC_FORMATS.filter(canPlay).map(({ container, codec }) => ({
            container,
            codec,
        })),
    };
}
