import type { PlaybackDecision } from '@/domain/playback';
import type { PlaybackConditions } from '@/playback/decidePlaybackMode';
import { createConditions } from '../../../test/fixtures/createConditions';
import {
    createAudioTrack,
    createMediaVersion,
    createVideoFormat,
} from '../../../test/fixtures/factories';
import { createStreamSession } from '../../../test/support/setUpProgressReporter';
import { describeStream } from './describeStream';

const selection = {
    version: createMediaVersion({
        container: 'mkv',
        bitrateKbps: 20_000,
        video: createVideoFormat({ codec: 'hevc', width: 3840, height: 2160, hdr: 'hdr10plus' }),
    }),
    audioTrack: createAudioTrack({ codec: 'eac3', channelCount: 6 }),
    subtitleTrack: null,
};

const ABOVE_LIMIT = { mode: 'transcode', reason: 'bitrateAboveLimit' } as const;

function describeDecision(
    decision: PlaybackDecision,
    conditions: Partial<PlaybackConditions> = {},
) {
    const stream = {
        decision,
        requestedDecision: decision,
        conditions: createConditions(conditions),
        source: { uri: '', headers: {}, isHls: decision.mode !== 'direct' },
        session: createStreamSession(),
        output: {
            container: 'mp4',
            videoCodec: 'h264',
            audioCodec: 'aac',
            height: 720,
            bitrateKbps: 4_000,
        },
        subtitleDelivery: 'none' as const,
        startPositionMs: 0,
        sequenceNumber: 1,
    };
    const { rows, ...summary } = describeStream(stream, selection, 'Living Room');
    return { ...summary, values: rows.map(row => row.value) };
}

it('lists the source formats in direct play', () => {
    expect(describeDecision({ mode: 'direct', reason: null })).toMatchObject({
        title: 'Direct play',
        values: ['4K HEVC · HDR10+', 'E-AC-3 5.1', 'MKV', '20 Mbps', 'Local · Living Room'],
    });
});

it('shows the video unchanged in a direct stream', () => {
    expect(describeDecision({ mode: 'remux', reason: 'audioCodecUnsupported' })).toMatchObject({
        title: 'Direct stream – audio format not supported',
        values: [
            '4K HEVC · HDR10+',
            'E-AC-3 5.1 → AAC',
            'MKV → HLS',
            '20 Mbps',
            'Local · Living Room',
        ],
    });
});

it('lists the source and output formats of a transcode', () => {
    expect(describeDecision(ABOVE_LIMIT, { connectionType: 'remote' }).values).toEqual([
        '4K HEVC → 720p H.264',
        'E-AC-3 5.1 → AAC',
        'MKV → HLS',
        '20 Mbps → 4 Mbps',
        'Remote · Living Room',
    ]);
});

it.each<[Partial<PlaybackConditions>, string]>([
    [{ connectionType: 'remote' }, 'This file is 20 Mbps. Your remote cap is 8 Mbps.'],
    [{ quality: 4_000 }, 'This file is 20 Mbps. The quality is set to 4 Mbps.'],
    [{ connectionType: 'plexRelay' }, 'This file is 20 Mbps. The Plex relay carries 1.5 Mbps.'],
    [{}, 'The server converts the video as it plays.'],
])('names the origin of the limit for %j', (conditions, expected) => {
    expect(describeDecision(ABOVE_LIMIT, conditions).explanation).toBe(expected);
});
