import type { MediaVersion } from '@/domain/mediaVersion';
import { mapAudioFile, mapVersions } from './mapMediaSource';
import { mapVideoFormat } from './mapVideoFormat';

const MP4_FAMILY = 'mov,mp4,m4a,3gp,3g2,mj2';

function mapVersion(source: object, trickplay?: object): MediaVersion {
    return mapVersions('m1', [{ Id: 'v1', ...source }], trickplay)[0]!;
}

describe('mapVersions', () => {
    it('reduces a family of containers to one', () => {
        expect(mapVersion({ Container: MP4_FAMILY })).toMatchObject({
            container: 'mp4',
            filePath: '/Videos/m1/stream.mp4',
        });
    });

    it('numbers embedded tracks without the external files that precede them', () => {
        const { subtitleTracks } = mapVersion({
            MediaStreams: [
                { Index: 0, Type: 'Subtitle', Codec: 'subrip', IsExternal: true },
                { Index: 1, Type: 'Video' },
                { Index: 2, Type: 'Subtitle', Codec: 'PGSSUB', Language: 'und' },
            ],
        });

        expect(subtitleTracks).toMatchObject([
            { id: '0', embeddedIndex: null, codec: 'srt', isBitmap: false },
            { id: '2', embeddedIndex: 0, codec: 'pgs', isBitmap: true, language: null },
        ]);
    });

    it.each([
        [0, '0'],
        [-1, null],
        [undefined, null],
    ])('reads the default subtitle index %s as %s', (DefaultSubtitleStreamIndex, expectedId) => {
        const MediaStreams = [{ Index: 0, Type: 'Subtitle' }];

        const version = mapVersion({ MediaStreams, DefaultSubtitleStreamIndex });

        expect(version.defaultSubtitleTrackId).toBe(expectedId);
    });

    it.each([
        [{ Codec: 'truehd', AudioSpatialFormat: 'DolbyAtmos' }, 'atmos'],
        [{ Codec: 'dts', Profile: 'DTS-HD MA' }, 'dtsHd'],
        [{ Codec: 'aac', Profile: 'LC' }, null],
    ])('reads the audio profile of %j', (stream, expectedProfile) => {
        const version = mapVersion({ MediaStreams: [{ Index: 1, Type: 'Audio', ...stream }] });

        expect(version.audioTracks[0]?.profile).toBe(expectedProfile);
    });

    it('selects the smallest preview thumbnails that are sharp enough', () => {
        const grid = { Height: 180, Interval: 10_000, TileWidth: 10, TileHeight: 5 };
        const sizes = Object.fromEntries([160, 320, 640].map(Width => [Width, { ...grid, Width }]));

        expect(mapVersion({}, { v1: sizes }).previewThumbnails).toEqual({
            intervalMs: 10_000,
            width: 320,
            height: 180,
            columnCount: 10,
            rowCount: 5,
        });
    });
});

describe('mapVideoFormat', () => {
    it.each([
        [{ VideoRangeType: 'HLG' }, 'hlg', 'hlg'],
        [{ VideoRangeType: 'HDR10Plus' }, 'hdr10plus', 'hdr10'],
        [{ VideoRangeType: 'DOVI' }, 'dv5', null],
        [{ VideoRangeType: 'DOVIWithEL' }, 'dv7', 'hdr10'],
        [{ VideoRangeType: 'HDR10', DvProfile: 7 }, 'dv7', 'hdr10'],
        [{ VideoRangeType: 'DOVIWithHLG' }, 'dv8', 'hlg'],
        [{ VideoRangeType: 'DOVIWithSDR' }, 'dv8', 'none'],
        [{ VideoRangeType: 'DOVIInvalid', ColorTransfer: 'smpte2084' }, 'hdr10', 'hdr10'],
        [{ VideoRangeType: 'HDR20' }, 'none', 'none'],
        [{}, 'none', 'none'],
    ])('reads %j as %s', (stream, hdr, baseLayerHdr) => {
        expect(mapVideoFormat(stream)).toMatchObject({ hdr, baseLayerHdr });
    });
});

describe('mapAudioFile', () => {
    function mapFile(Codec: string): unknown {
        const stream = { Index: 0, Type: 'Audio', Codec, BitDepth: 24, SampleRate: 96_000 };
        return mapAudioFile('t1', [{ Id: 't1', Container: MP4_FAMILY, MediaStreams: [stream] }]);
    }

    it('reads a lossless file', () => {
        expect(mapFile('alac')).toMatchObject({
            path: '/Audio/t1/stream.m4a',
            bitDepth: 24,
            sampleRateHz: 96_000,
        });
    });

    it('gives a lossy codec no bit depth', () => {
        expect(mapFile('aac')).toMatchObject({ bitDepth: null });
    });
});
