import type { DeviceCapabilities } from '@/domain/deviceCapabilities';

// In order of preference: a server encodes to the first and can copy the others.
const HLS_VIDEO_CODECS = ['h264', 'hevc', 'av1', 'vp9'];
const HLS_AUDIO_CODECS = ['aac', 'ac3', 'eac3', 'mp3', 'flac', 'alac', 'opus'];

const STEREO_CHANNEL_COUNT = 2;

export interface HlsCodecs {
    videoCodecs: string[];
    audioCodecs: string[];
    maxChannelCount: number;
}

/** The codecs that the device decodes and that HLS carries in fragmented MP4 segments. */
export function selectHlsCodecs({ videoDecoders, audioDecoders }: DeviceCapabilities): HlsCodecs {
    const hlsAudioDecoders = audioDecoders.filter(({ codec }) => HLS_AUDIO_CODECS.includes(codec));
    return {
        videoCodecs: HLS_VIDEO_CODECS.filter(name =>
            videoDecoders.some(({ codec }) => codec === name),
        ),
        audioCodecs: HLS_AUDIO_CODECS.filter(name =>
            audioDecoders.some(({ codec }) => codec === name),
        ),
        maxChannelCount: Math.max(
            STEREO_CHANNEL_COUNT,
            ...hlsAudioDecoders.map(({ maxChannelCount }) => maxChannelCount),
        ),
    };
}
