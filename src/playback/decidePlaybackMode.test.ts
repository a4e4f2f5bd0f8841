import fc from 'fast-check';
import type { MediaVersion, VideoFormat } from '@/domain/mediaVersion';
import { createConditions } from '../../test/fixtures/createConditions';
import { DEVICE_PROFILES } from '../../test/fixtures/deviceProfiles';
import {
    createAudioTrack,
    createMediaVersion,
    createSubtitleTrack,
    createVideoFormat,
} from '../../test/fixtures/factories';
import {
    decidePlaybackMode,
    getMaxBitrateKbps,
    type PlaybackConditions,
    type PlaybackSelection,
} from './decidePlaybackMode';

const HEVC = { codec: 'hevc', codecTag: 'hvc1' };
const HDR10 = { ...HEVC, bitDepth: 10, hdr: 'hdr10', baseLayerHdr: 'hdr10' } as const;

function createSelection(overrides: Partial<MediaVersion> = {}): PlaybackSelection {
    const version = createMediaVersion(overrides);
    return {
        version,
        audioTrack: version.audioTracks[0] ?? null,
        subtitleTrack: version.subtitleTracks.at(-1) ?? null,
    };
}

function createVideoFields(video: Partial<VideoFormat>): Partial<MediaVersion> {
    return { video: createVideoFormat(video) };
}

function createAudioFields(codec: string, channelCount: number): Partial<MediaVersion> {
    return { audioTracks: [createAudioTrack({ codec, channelCount })] };
}

function summarizeDecision(file: Partial<MediaVersion>, conditions: Partial<PlaybackConditions>) {
    const { mode, reason } = decidePlaybackMode(
        createSelection(file),
        createConditions(conditions),
    );
    return reason ? `${mode}:${reason}` : mode;
}

describe('decidePlaybackMode by device', () => {
    const DEVICES = [
        'iphone13',
        'iphone15Pro',
        'androidFlagship',
        'androidLowEnd',
        'desktop',
    ] as const;
    const direct = 'direct';
    const container = 'remux:containerUnsupported';
    const tag = 'remux:codecTagUnsupported';
    const audio = 'remux:audioCodecUnsupported';
    const baseLayer = 'remux:dolbyVisionUnsupported';
    const codec = 'transcode:videoCodecUnsupported';
    const depth = 'transcode:bitDepthUnsupported';
    const size = 'transcode:resolutionUnsupported';
    const interlaced = 'transcode:interlacedVideo';
    const hdr = 'transcode:hdrUnsupported';
    const dolby = 'transcode:dolbyVisionUnsupported';

    // prettier-ignore
    const TABLE: [string, Partial<MediaVersion>, string[]][] = [
        ['H.264 in MP4', {}, [direct, direct, direct, direct, direct]],
        ['H.264 in MKV', { container: 'mkv' }, [container, container, direct, direct, direct]],
        ['HEVC tagged hvc1', createVideoFields(HEVC), [direct, direct, direct, direct, direct]],
        ['HEVC tagged hev1', createVideoFields({ ...HEVC, codecTag: 'hev1' }), [tag, tag, direct, direct, direct]],
        ['HEVC without a tag', createVideoFields({ ...HEVC, codecTag: null }), [tag, tag, direct, direct, direct]],
        ['AV1', createVideoFields({ codec: 'av1' }), [codec, direct, direct, codec, direct]],
        ['VC-1', createVideoFields({ codec: 'vc1' }), [codec, codec, codec, codec, codec]],
        ['10-bit H.264', createVideoFields({ bitDepth: 10 }), [depth, depth, depth, depth, depth]],
        ['10-bit HEVC', createVideoFields({ ...HEVC, bitDepth: 10 }), [direct, direct, direct, depth, direct]],
        ['4K', createVideoFields({ width: 3840, height: 2160 }), [direct, direct, direct, size, direct]],
        ['portrait 1080p', createVideoFields({ width: 1080, height: 1920 }), [direct, direct, direct, direct, direct]],
        ['interlaced video', createVideoFields({ isInterlaced: true }), [interlaced, interlaced, interlaced, interlaced, direct]],
        ['HDR10', createVideoFields(HDR10), [direct, direct, direct, hdr, direct]],
        ['HDR10+', createVideoFields({ ...HDR10, hdr: 'hdr10plus' }), [direct, direct, direct, hdr, direct]],
        ['HLG', createVideoFields({ ...HDR10, hdr: 'hlg', baseLayerHdr: 'hlg' }), [direct, direct, direct, hdr, direct]],
        ['Dolby Vision 5', createVideoFields({ ...HDR10, hdr: 'dv5', baseLayerHdr: null }), [direct, direct, direct, dolby, dolby]],
        ['Dolby Vision 7', createVideoFields({ ...HDR10, hdr: 'dv7' }), [baseLayer, baseLayer, baseLayer, hdr, baseLayer]],
        ['Dolby Vision 8', createVideoFields({ ...HDR10, hdr: 'dv8' }), [direct, direct, direct, hdr, direct]],
        ['E-AC-3 5.1', createAudioFields('eac3', 6), [direct, direct, direct, audio, direct]],
        ['TrueHD Atmos', createAudioFields('truehd', 8), [audio, audio, audio, audio, direct]],
        ['DTS-HD', createAudioFields('dts', 8), [audio, audio, audio, audio, direct]],
    ];

    it.each(TABLE)('decides %s on each device', (_name, file, expected) => {
        const decisions = DEVICES.map(device =>
            summarizeDecision(file, { capabilities: DEVICE_PROFILES[device] }),
        );

        expect(decisions).toEqual(expected);
    });
});

describe('decidePlaybackMode by connection and settings', () => {
    const remote = { connectionType: 'remote', remoteBitrateCapKbps: 4_000 } as const;
    const aboveLimit = 'transcode:bitrateAboveLimit';

    it.each<[string, number, Partial<PlaybackConditions>, string]>([
        ['transcodes a remote file above the cap', 20_000, remote, aboveLimit],
        ['plays a remote file at the cap', 4_000, remote, 'direct'],
        ['ignores the cap at home', 20_000, { ...remote, connectionType: 'local' }, 'direct'],
        ['has no cap for Original', 80_000, { ...remote, remoteBitrateCapKbps: null }, 'direct'],
        ['lets the Player lift the cap', 20_000, { ...remote, quality: 'original' }, 'direct'],
        ["applies the Player's quality at home", 3_000, { quality: 2_000 }, aboveLimit],
        [
            'remuxes without "Prefer direct play"',
            3_000,
            { prefersDirectPlay: false },
            'remux:directPlayDisabled',
        ],
    ])('%s', (_name, bitrateKbps, conditions, expected) => {
        expect(summarizeDecision({ bitrateKbps }, conditions)).toBe(expected);
    });

    it.each([
        ['original', 1_500],
        [1_000, 1_000],
    ] as const)('limits the quality %s to %d kbps through the Plex relay', (quality, expected) => {
        const conditions = createConditions({ connectionType: 'plexRelay', quality });

        expect(getMaxBitrateKbps(conditions)).toBe(expected);
    });
});

describe('decidePlaybackMode by track', () => {
    const plex = { canFetchSubtitle: () => false };
    const timedText = createSubtitleTrack({ codec: 'mov_text' });

    it.each<[string, Partial<MediaVersion>, Partial<PlaybackConditions>, string]>([
        [
            'converts more channels than the decoder has',
            createAudioFields('ac3', 8),
            {},
            'remux:audioChannelsUnsupported',
        ],
        [
            'remuxes an external audio file',
            { audioTracks: [createAudioTrack({ embeddedIndex: null })] },
            {},
            'remux:audioTrackUnavailable',
        ],
        [
            'burns in a bitmap subtitle',
            { subtitleTracks: [createSubtitleTrack({ codec: 'pgs', isBitmap: true })] },
            {},
            'transcode:bitmapSubtitle',
        ],
        [
            'draws a text subtitle that it can fetch',
            { subtitleTracks: [createSubtitleTrack({ codec: 'ass' })] },
            {},
            'direct',
        ],
        [
            'lets the player show an embedded subtitle',
            { subtitleTracks: [timedText] },
            plex,
            'direct',
        ],
        [
            'remuxes a subtitle that the player cannot read',
            { subtitleTracks: [createSubtitleTrack({ codec: 'ass' })] },
            plex,
            'remux:subtitleUnavailable',
        ],
        [
            'remuxes the second embedded subtitle of a language',
            { subtitleTracks: [timedText, { ...timedText, id: '3', embeddedIndex: 1 }] },
            plex,
            'remux:subtitleUnavailable',
        ],
    ])('%s', (_name, file, conditions, expected) => {
        expect(summarizeDecision(file, conditions)).toBe(expected);
    });
});

describe('decidePlaybackMode for any file', () => {
    const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
    const videos = fc
        .record({
            codec: fc.constantFrom('h264', 'hevc', 'av1', 'vp9', 'unknown'),
            codecTag: fc.constantFrom('hvc1', 'hev1', null),
            width: fc.option(fc.integer({ min: 1, max: 8_000 })),
            bitDepth: fc.constantFrom(8, 10, 12, null),
            hdr: fc.constantFrom('none', 'hdr10', 'hdr10plus', 'hlg', 'dv7', 'dv8'),
        })
        .map(createVideoFormat);
    const files = fc.record({
        container: fc.constantFrom('mp4', 'mkv', 'avi'),
        bitrateKbps: fc.option(fc.integer({ min: 1, max: 100_000 })),
        video: videos,
    });
    const conditionSets = fc
        .record({
            capabilities: fc.constantFrom(...Object.values(DEVICE_PROFILES)),
            connectionType: fc.constantFrom('local', 'remote', 'plexRelay'),
            remoteBitrateCapKbps: fc.constantFrom(null, 20_000, 8_000, 4_000),
            prefersDirectPlay: fc.boolean(),
        })
        .map(createConditions);

    it('never transcodes the video because of the audio', () => {
        const audioCodecs = fc.constantFrom('truehd', 'dts', 'eac3', 'unknown');
        fc.assert(
            fc.property(files, conditionSets, audioCodecs, (file, conditions, audioCodec) => {
                const withAac = decidePlaybackMode(createSelection(file), conditions);
                const withOther = decidePlaybackMode(
                    createSelection({ ...file, ...createAudioFields(audioCodec, 8) }),
                    conditions,
                );

                expect(withOther.mode === 'transcode').toBe(withAac.mode === 'transcode');
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('never copies Dolby Vision 5 to a device without it', () => {
        fc.assert(
            fc.property(files, conditionSets, (file, conditions) => {
                fc.pre(!conditions.capabilities.hdrFormats.includes('dv5'));
                const video: VideoFormat = { ...file.video, hdr: 'dv5', baseLayerHdr: null };

                expect(
                    decidePlaybackMode(createSelection({ ...file, video }), conditions).mode,
                ).toBe('transcode');
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('never copies video above the remote cap', () => {
        fc.assert(
            fc.property(files, conditionSets, (file, conditions) => {
                const remote = { ...conditions, connectionType: 'remote' } as const;
                const exceedsCap =
                    (file.bitrateKbps ?? 0) > (remote.remoteBitrateCapKbps ?? Infinity);

                expect(
                    decidePlaybackMode(createSelection(file), remote).reason ===
                        'bitrateAboveLimit',
                ).toBe(exceedsCap);
            }),
            PROPERTY_OPTIONS,
        );
    });
});
