import type { MediaVersion } from '@/domain/mediaVersion';
import { mapAudioFile, mapMarkers, mapVersion } from './mapMedia';

function createMedia(streams: object[], key = '/library/parts/7/1/file.mkv'): object {
    return { id: 1, container: 'mkv', Part: [{ id: 7, key, Stream: streams }] };
}

function mapVersionWithStreams(...streams: object[]): MediaVersion {
    return mapVersion(createMedia(streams), 0)!;
}

describe('mapVersion', () => {
    it.each([
        [{ DOVIProfile: 5 }, 'dv5', null],
        [{ DOVIProfile: '7', DOVIBLCompatID: 6 }, 'dv7', 'hdr10'],
        [{ DOVIProfile: 8, DOVIBLCompatID: 1 }, 'dv8', 'hdr10'],
        [{ DOVIProfile: 8, DOVIBLCompatID: 2 }, 'dv8', 'none'],
        [{ DOVIProfile: 8, DOVIBLCompatID: 4 }, 'dv8', 'hlg'],
        [{ HDR10PlusPresent: '1', colorTrc: 'smpte2084' }, 'hdr10plus', 'hdr10'],
        [{ colorTrc: 'smpte2084' }, 'hdr10', 'hdr10'],
        [{ colorTrc: 'arib-std-b67' }, 'hlg', 'hlg'],
        [{ bitDepth: 10, colorTrc: 'unlisted' }, 'none', 'none'],
    ])('classifies %j as %s', (fields, hdr, baseLayerHdr) => {
        const version = mapVersionWithStreams({ streamType: 1, codec: 'hevc', ...fields });

        expect(version.video).toMatchObject({ hdr, baseLayerHdr });
    });

    it('numbers embedded tracks within their kind, in container order', () => {
        const version = mapVersionWithStreams(
            { id: 1, streamType: 1, index: 0 },
            { id: 3, streamType: 2, index: 4 },
            { id: 2, streamType: 2, index: 1 },
            { id: 4, streamType: 3, index: 2 },
        );

        expect(version.audioTracks.map(track => track.embeddedIndex)).toEqual([1, 0]);
    });

    it('reads a subtitle without an index as an external file', () => {
        const version = mapVersionWithStreams({ id: 4, streamType: 3, codec: 'srt' });

        expect(version.subtitleTracks).toMatchObject([{ embeddedIndex: null, isBitmap: false }]);
    });

    it('omits closed captions from the subtitle tracks', () => {
        const version = mapVersionWithStreams({ id: 4, streamType: 3, embeddedInVideo: '1' });

        expect(version.subtitleTracks).toEqual([]);
    });

    it.each([
        [{ codec: 'dca', profile: 'ma' }, 'dts', 'dtsHd'],
        [{ codec: 'eac3', title: 'DDP Atmos 5.1' }, 'eac3', 'atmos'],
        [{ codec: 'aac', profile: 'lc' }, 'aac', null],
    ])('maps the audio stream %j to %s with profile %s', (fields, codec, profile) => {
        const version = mapVersionWithStreams({ id: 2, streamType: 2, ...fields });

        expect(version.audioTracks).toMatchObject([{ codec, profile }]);
    });

    it("takes the default tracks from the user's selection", () => {
        const version = mapVersionWithStreams(
            { id: 2, streamType: 2, default: true, selected: '0' },
            { id: 3, streamType: 2, selected: '1' },
            { id: 4, streamType: 3, default: true },
        );

        expect(version).toMatchObject({ defaultAudioTrackId: '3', defaultSubtitleTrackId: null });
    });

    it.each(['https://other.example/file.mkv', '//other.example/file.mkv', '@other.example/'])(
        'skips a version whose part key is %s',
        key => {
            expect(mapVersion(createMedia([], key), 0)).toBeNull();
        },
    );
});

describe('mapAudioFile', () => {
    it.each([
        ['flac', 24],
        ['mp3', null],
    ])('gives %s the bit depth %s', (codec, bitDepth) => {
        const Media = [
            createMedia([{ streamType: 2, codec, bitDepth: 24, samplingRate: '96000' }]),
        ];

        expect(mapAudioFile({ Media })).toMatchObject({ bitDepth, sampleRateHz: 96_000 });
    });
});

describe('mapMarkers', () => {
    it('sorts intro and credits markers and skips other types', () => {
        const Marker = [
            { type: 'credits', startTimeOffset: 500, endTimeOffset: 600 },
            { type: 'commercial', startTimeOffset: 200, endTimeOffset: 300 },
            { type: 'intro', endTimeOffset: '90' },
        ];

        expect(mapMarkers({ Marker })).toEqual([
            { type: 'intro', startMs: 0, endMs: 90 },
            { type: 'credits', startMs: 500, endMs: 600 },
        ]);
    });
});
