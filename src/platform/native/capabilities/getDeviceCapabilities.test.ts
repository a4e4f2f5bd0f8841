import { nativeDeviceCapabilities, setPlatformOs } from '../../../../test/fakes/fakeNativeModules';
import { getDeviceId } from 'react-native-device-info';
import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import { createDecoderReport } from '../../../../test/fixtures/deviceProfiles';
import type { DecoderReport } from '../specs/NativeDeviceCapabilities';
import { getDeviceCapabilities } from './getDeviceCapabilities';

jest.mock('react-native-device-info', () => ({ getDeviceId: jest.fn() }));

const UHD = { maxWidth: 3840, maxHeight: 2160 };
const HEVC_PROFILE_MAIN_10 = 2;
const HEVC_PROFILE_MAIN_10_HDR10 = 4096;
const DOLBY_VISION_PROFILE_DVHE_STN = 32;

function mapReport(
    os: 'ios' | 'android',
    decoders: DecoderReport[],
    displayHdrTypes: string[] = [],
): Promise<DeviceCapabilities> {
    setPlatformOs(os);
    nativeDeviceCapabilities.getReport.mockResolvedValue({ decoders, displayHdrTypes });
    return getDeviceCapabilities();
}

describe('Android', () => {
    const hevc = createDecoderReport('video/hevc', {
        ...UHD,
        profiles: [HEVC_PROFILE_MAIN_10, HEVC_PROFILE_MAIN_10_HDR10],
    });
    const dolbyVision = createDecoderReport('video/dolby-vision', {
        profiles: [DOLBY_VISION_PROFILE_DVHE_STN],
    });

    it('takes the limits from the hardware decoder', async () => {
        const software = createDecoderReport('video/hevc', { isHardware: false });

        const { videoDecoders } = await mapReport('android', [software, hevc]);

        expect(videoDecoders).toEqual([
            { codec: 'hevc', maxBitDepth: 10, codecTags: null, ...UHD },
        ]);
    });

    it('limits a software decoder to 1080p', async () => {
        const software = createDecoderReport('video/av01', { ...UHD, isHardware: false });

        const { videoDecoders } = await mapReport('android', [software]);

        expect(videoDecoders).toMatchObject([{ codec: 'av1', maxWidth: 1920, maxHeight: 1088 }]);
    });

    it.each([
        ['a decoder without the display', [hevc, dolbyVision], ['hdr10'], ['hdr10']],
        ['a display without the decoder', [hevc], ['hdr10plus', 'dolbyVision'], []],
        ['a decoder and the display', [dolbyVision], ['dolbyVision'], ['dv5']],
    ])('derives the HDR formats from %s', async (_name, decoders, displayHdrTypes, expected) => {
        const { hdrFormats } = await mapReport('android', decoders, displayHdrTypes);

        expect(hdrFormats).toEqual(expected);
    });

    it('lists only the music formats that have a decoder', async () => {
        const { musicFormats } = await mapReport('android', [createDecoderReport('audio/flac')]);

        expect(musicFormats).toEqual([{ container: 'flac', codec: 'flac' }]);
    });
});

describe('iOS', () => {
    it('accepts HEVC with the hvc1 and dvh1 tags only', async () => {
        const { videoDecoders } = await mapReport('ios', [createDecoderReport('video/hevc')]);

        expect(videoDecoders).toContainEqual(
            expect.objectContaining({ codec: 'hevc', codecTags: ['hvc1', 'dvh1'] }),
        );
    });

    it('reports no Dolby Vision without its decoder', async () => {
        const { hdrFormats } = await mapReport(
            'ios',
            [createDecoderReport('video/hevc')],
            ['hdr10', 'hlg', 'dolbyVision'],
        );

        expect(hdrFormats).toEqual(['hdr10', 'hlg']);
    });
});

describe('after a failed query', () => {
    it.each([
        ['ios', 'iPhone8,1', ['h264']],
        ['ios', 'iPhone15,4', ['h264', 'hevc']],
        ['ios', 'iPhone16,1', ['h264', 'hevc', 'av1']],
        ['ios', 'iPad15,7', ['h264', 'hevc']],
        ['android', 'goldfish', ['h264']],
    ] as const)('assumes for %s model %s the codecs %j in SDR', async (os, modelId, expected) => {
        setPlatformOs(os);
        jest.mocked(getDeviceId).mockReturnValue(modelId);
        nativeDeviceCapabilities.getReport.mockRejectedValue(new Error('E_CAPABILITY_QUERY'));

        const { videoDecoders, hdrFormats } = await getDeviceCapabilities();

        expect(videoDecoders.map(decoder => decoder.codec)).toEqual(expected);
        expect(hdrFormats).toEqual([]);
    });
});
