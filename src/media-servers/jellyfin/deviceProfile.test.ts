import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import type { PlaybackDecision } from '@/domain/playback';
import { DEVICE_PROFILES } from '../../../test/fixtures/deviceProfiles';
import { createVideoProfile } from './deviceProfile';

const REMUX: PlaybackDecision = { mode: 'remux', reason: 'containerUnsupported' };

function getRangeTypes(capabilities: DeviceCapabilities): string[] | undefined {
    return createVideoProfile(capabilities, REMUX)
        .CodecProfiles?.find(({ Codec }) => Codec === 'hevc')
        ?.Conditions?.find(({ Property }) => Property === 'VideoRangeType')
        ?.Value?.split('|');
}

it('offers only SDR for a device without HDR', () => {
    expect(getRangeTypes(DEVICE_PROFILES.androidLowEnd)).toEqual(['SDR']);
});

it.each([
    ['iphone13', true],
    ['desktop', false],
] as const)('offers Dolby Vision 5 on %s: %s', (name, isOffered) => {
    expect(getRangeTypes(DEVICE_PROFILES[name])?.includes('DOVI')).toBe(isOffered);
});

it('offers passthrough codecs for direct play', () => {
    const [profile] = createVideoProfile(DEVICE_PROFILES.desktop, REMUX).DirectPlayProfiles!;

    expect(profile?.AudioCodec?.split(',')).toEqual(expect.arrayContaining(['truehd', 'dts']));
});

it('asks for H.264 and AAC after direct play has failed', () => {
    const decision: PlaybackDecision = { mode: 'transcode', reason: 'directPlayFailed' };

    const { TranscodingProfiles } = createVideoProfile(DEVICE_PROFILES.iphone13, decision);

    expect(TranscodingProfiles).toMatchObject([{ VideoCodec: 'h264', AudioCodec: 'aac' }]);
});

it.each(Object.entries(DEVICE_PROFILES))(
    'keeps the HLS audio codec list of %s within Jellyfin’s 40 characters',
    (_name, capabilities) => {
        const [profile] = createVideoProfile(capabilities, REMUX).TranscodingProfiles!;

        expect(profile?.AudioCodec?.length).toBeLessThanOrEqual(40);
    },
);
