import type {
    CodecProfile,
    DeviceProfile,
    ProfileCondition,
} from '@jellyfin/sdk/lib/generated-client/models';
import type { DeviceCapabilities, VideoDecoder } from '@/domain/deviceCapabilities';
import type { HdrFormat } from '@/domain/mediaVersion';
import type { PlaybackDecision } from '@/domain/playback';
import { selectHlsCodecs } from '../hlsCodecs';

/**
 * Stands for "no limit": Jellyfin applies 8 Mbit/s to a request that names none. A higher value
 * overflows the server's 32-bit arithmetic for a video with a low frame rate.
 */
export const UNLIMITED_BITRATE = 200_000_000;

export const CONVERTED_AUDIO_CODEC = 'aac';
const TRANSCODED_VIDEO_CODEC = 'h264';

/** The app's containers and codecs that Jellyfin knows under several names. */
const SERVER_NAMES: Partial<Record<string, string>> = {
    mp4: 'mp4,m4v,mov',
    ts: 'ts,mpegts',
    dts: 'dts,dca',
    pcm: 'pcm_s16le,pcm_s24le,pcm_s32le,pcm_s16be,pcm_s24be',
};

/** A remux drops the Dolby Vision metadata of a range type that is not listed. */
const RANGE_TYPES: Record<HdrFormat, string> = {
    none: 'SDR',
    hdr10: 'HDR10|HDR10Plus',
    hdr10plus: 'HDR10Plus',
    hlg: 'HLG',
    dv5: 'DOVI',
    dv7: 'DOVIWithEL|DOVIWithELHDR10Plus',
    dv8: 'DOVIWithHDR10|DOVIWithHDR10Plus|DOVIWithHLG|DOVIWithSDR',
};

function joinServerNames(names: string[]): string {
    return [...new Set(names)].map(name => SERVER_NAMES[name] ?? name).join(',');
}

function createCondition(
    property: ProfileCondition['Property'],
    condition: ProfileCondition['Condition'],
    value: string | number | boolean,
): ProfileCondition {
    // A required condition fails on every file that lacks the property.
    return { Property: property, Condition: condition, Value: String(value), IsRequired: false };
}

function createVideoCodecProfile(
    decoder: VideoDecoder,
    capabilities: DeviceCapabilities,
    decision: PlaybackDecision,
): CodecProfile {
    const conditions = [
        createCondition('VideoBitDepth', 'LessThanEqual', decoder.maxBitDepth),
        createCondition('Width', 'LessThanEqual', decoder.maxWidth),
        createCondition('Height', 'LessThanEqual', decoder.maxHeight),
    ];
    if (!capabilities.supportsInterlacedVideo) {
        conditions.push(createCondition('IsInterlaced', 'NotEquals', true));
    }
    // Direct play is already decided from the base layer, which Jellyfin does not consider.
    if (decision.mode !== 'direct') {
        const rangeTypes = capabilities.hdrFormats.map(format => RANGE_TYPES[format]);
        const value = [RANGE_TYPES.none, ...rangeTypes].join('|');
        conditions.push(createCondition('VideoRangeType', 'EqualsAny', value));
    }
    return { Type: 'Video', Codec: decoder.codec, Conditions: conditions };
}

function createAudioCodecProfiles(capabilities: DeviceCapabilities): CodecProfile[] {
    return capabilities.audioDecoders
        .filter(({ codec }) => !capabilities.passthroughAudioCodecs.includes(codec))
        .map(({ codec, maxChannelCount }) => ({
            Type: 'VideoAudio',
            Codec: joinServerNames([codec]),
            Conditions: [createCondition('AudioChannels', 'LessThanEqual', maxChannelCount)],
        }));
}

export function createVideoProfile(
    capabilities: DeviceCapabilities,
    decision: PlaybackDecision,
): DeviceProfile {
    const { videoContainers, videoDecoders, audioDecoders, passthroughAudioCodecs } = capabilities;
    const hls = selectHlsCodecs(capabilities);
    return {
        MaxStreamingBitrate: UNLIMITED_BITRATE,
        DirectPlayProfiles: [
            {
                Type: 'Video',
                Container: joinServerNames(videoContainers),
                VideoCodec: joinServerNames(videoDecoders.map(({ codec }) => codec)),
                AudioCodec: joinServerNames([
                    ...audioDecoders.map(({ codec }) => codec),
                    ...passthroughAudioCodecs,
                ]),
            },
        ],
        TranscodingProfiles: [
            {
                Type: 'Video',
                Context: 'Streaming',
                Protocol: 'hls',
                // Apple's player accepts HEVC in fragmented MP4 segments only.
                Container: 'mp4',
                VideoCodec:
                    decision.mode === 'transcode'
                        ? TRANSCODED_VIDEO_CODEC
                        : hls.videoCodecs.join(','),
                AudioCodec:
                    decision.reason === 'directPlayFailed'
                        ? CONVERTED_AUDIO_CODEC
                        : hls.audioCodecs.join(','),
                MaxAudioChannels: String(hls.maxChannelCount),
            },
        ],
        CodecProfiles: [
            ...videoDecoders.map(decoder =>
                createVideoCodecProfile(decoder, capabilities, decision),
            ),
            ...createAudioCodecProfiles(capabilities),
        ],
        // Jellyfin burns in a selected subtitle that matches no profile, as every bitmap one does.
        SubtitleProfiles: [{ Format: 'vtt', Method: 'External' }],
    };
}

export const AUDIO_CONVERSION_PROFILE: DeviceProfile = {
    MaxStreamingBitrate: UNLIMITED_BITRATE,
    MusicStreamingTranscodingBitrate: 256_000,
    DirectPlayProfiles: [],
    TranscodingProfiles: [
        {
            Type: 'Audio',
            Context: 'Streaming',
            Protocol: 'hls',
            Container: 'ts',
            AudioCodec: CONVERTED_AUDIO_CODEC,
            MaxAudioChannels: '2',
        },
    ],
    // Without this condition, high-resolution music becomes 96 kHz AAC.
    CodecProfiles: [
        {
            Type: 'Audio',
            Codec: CONVERTED_AUDIO_CODEC,
            Conditions: [createCondition('AudioSampleRate', 'LessThanEqual', 48_000)],
        },
    ],
};
