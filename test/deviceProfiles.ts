import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import {
    ANDROID_PROFILES,
    mapAndroidReport,
} from '@/platform/native/capabilities/mapAndroidReport';
import { mapIosReport } from '@/platform/native/capabilities/mapIosReport';
import type { DecoderReport } from '@/platform/native/specs/NativeDeviceCapabilities';

const { hevcMain10, av1Main10, hdr10, hdr10Plus, dolbyVision5, dolbyVision8 } = ANDROID_PROFILES;
const UHD = { maxWidth: 4096, maxHeight: 2304 };
const FULL_HD = { maxWidth: 1920, maxHeight: 1088 };

export function createDecoderReport(
    mimeType: string,
    overrides: Partial<DecoderReport> = {},
): DecoderReport {
    return {
        mimeType,
        isHardware: true,
        profiles: [],
        maxWidth: 0,
        maxHeight: 0,
        maxChannelCount: 0,
        ...overrides,
    };
}

const ANDROID_AUDIO_DECODERS = [
    createDecoderReport('audio/mp4a-latm', { maxChannelCount: 8 }),
    createDecoderReport('audio/mpeg', { maxChannelCount: 2 }),
    createDecoderReport('audio/flac', { maxChannelCount: 8 }),
    createDecoderReport('audio/opus', { maxChannelCount: 8 }),
    createDecoderReport('audio/vorbis', { maxChannelCount: 8 }),
    createDecoderReport('audio/raw', { maxChannelCount: 8 }),
];

function createIphoneProfile(mimeTypes: string[]): DeviceCapabilities {
    return mapIosReport({
        decoders: mimeTypes.map(mimeType => createDecoderReport(mimeType)),
        displayHdrTypes: ['hdr10', 'hlg', 'dolbyVision'],
    });
}

const androidFlagship = mapAndroidReport({
    decoders: [
        createDecoderReport('video/avc', UHD),
        createDecoderReport('video/hevc', { ...UHD, profiles: [hevcMain10, hdr10, hdr10Plus] }),
        createDecoderReport('video/av01', { ...UHD, profiles: [av1Main10, hdr10, hdr10Plus] }),
        createDecoderReport('video/x-vnd.on2.vp9', { ...UHD, profiles: [hdr10] }),
        createDecoderReport('video/dolby-vision', {
            ...UHD,
            profiles: [dolbyVision5, dolbyVision8],
        }),
        createDecoderReport('audio/ac3', { maxChannelCount: 6 }),
        createDecoderReport('audio/eac3', { maxChannelCount: 8 }),
        ...ANDROID_AUDIO_DECODERS,
    ],
    displayHdrTypes: ['hdr10', 'hdr10plus', 'hlg', 'dolbyVision'],
});

const androidLowEnd = mapAndroidReport({
    decoders: [
        createDecoderReport('video/avc', FULL_HD),
        createDecoderReport('video/hevc', FULL_HD),
        createDecoderReport('video/x-vnd.on2.vp9', { ...UHD, isHardware: false }),
        ...ANDROID_AUDIO_DECODERS,
    ],
    displayHdrTypes: [],
});

/** The phones are the app's own mapping of model-written native reports, not recordings. */
export const DEVICE_PROFILES = {
    iphone13: createIphoneProfile(['video/hevc', 'video/dolby-vision']),
    iphone15Pro: createIphoneProfile(['video/hevc', 'video/av01', 'video/dolby-vision']),
    androidFlagship,
    androidLowEnd,
    desktop: {
        ...androidFlagship,
        supportsInterlacedVideo: true,
        hdrFormats: ['hdr10', 'hlg'],
        passthroughAudioCodecs: ['ac3', 'eac3', 'dts', 'truehd'],
    },
} satisfies Record<string, DeviceCapabilities>;
