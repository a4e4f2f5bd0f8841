import type { VideoFormat } from '@/domain/mediaVersion';
import type { PlaybackDecision } from '@/domain/playback';
import { DEVICE_PROFILES } from '../../../test/fixtures/deviceProfiles';
import {
    createAudioTrack,
    createMediaVersion,
    createVideoFormat,
} from '../../../test/fixtures/factories';
import { describeConversion } from './describeConversion';

const DIRECT: PlaybackDecision = { mode: 'direct', reason: null };
const REMUX: PlaybackDecision = { mode: 'remux', reason: 'containerUnsupported' };

interface Options {
    decision?: PlaybackDecision;
    video?: Partial<VideoFormat>;
    videoBitrate?: number | null;
    isVideoEncodingAllowed?: boolean;
}

function describeReasons(reasons: string, options: Options = {}) {
    const { decision = REMUX, videoBitrate = 19_000_000, isVideoEncodingAllowed = true } = options;
    const video = createVideoFormat({ codec: 'hevc', height: 2160, ...options.video });
    return describeConversion({
        request: {
            itemId: 'm1',
            version: createMediaVersion({ video, bitrateKbps: 20_000 }),
            audioTrack: createAudioTrack({ codec: 'truehd' }),
            subtitleTrack: null,
            decision,
            capabilities: DEVICE_PROFILES.iphone13,
            maxBitrateKbps: null,
            startPositionMs: Promise.resolve(0),
        },
        source: { MediaStreams: [{ Index: 0, Type: 'Video', BitRate: videoBitrate }] },
        path:
            '/videos/m1/master.m3u8?VideoCodec=h264,hevc&AudioCodec=aac,ac3' +
            `&VideoBitrate=3800000&AudioBitrate=200000&TranscodeReasons=${reasons}`,
        isVideoEncodingAllowed,
    });
}

it('reports the copied video and the converted audio of a remux', () => {
    expect(describeReasons('ContainerNotSupported,AudioCodecNotSupported')).toMatchObject({
        decision: REMUX,
        output: { videoCodec: 'hevc', height: 2160, audioCodec: 'aac' },
    });
});

it.each([',', ',%20', '%2C'])('gives the server’s bitrate limit precedence after "%s"', comma => {
    const reasons = `ContainerNotSupported${comma}ContainerBitrateExceedsLimit`;

    expect(describeReasons(reasons, { decision: DIRECT })).toMatchObject({
        decision: { mode: 'transcode', reason: 'bitrateAboveLimit' },
        output: { videoCodec: 'h264', bitrateKbps: 4_000 },
    });
});

it.each([
    ['AudioIsExternal', 'audioTrackUnavailable'],
    ['SomethingNewNotSupported', 'serverDecision'],
])('reports a refused direct play with the reason %s', (serverReason, reason) => {
    const { decision } = describeReasons(serverReason, { decision: DIRECT });

    expect(decision).toEqual({ mode: 'remux', reason });
});

it('reports a transcode for a video stream without a bitrate', () => {
    const { decision } = describeReasons('ContainerNotSupported', { videoBitrate: null });

    expect(decision).toEqual({ mode: 'transcode', reason: 'serverDecision' });
});

it.each([
    [{ hdr: 'dv7', baseLayerHdr: 'hdr10' }, 'remux'],
    [{ hdr: 'dv5', baseLayerHdr: null }, 'transcode'],
] as const)('reports the unsupported range %j as a %s', (video, mode) => {
    expect(describeReasons('VideoRangeTypeNotSupported', { video }).decision.mode).toBe(mode);
});

it('reports a remux when the user may not have video encoded', () => {
    const options = { decision: DIRECT, isVideoEncodingAllowed: false };

    expect(describeReasons('ContainerBitrateExceedsLimit', options).decision.mode).toBe('remux');
});
