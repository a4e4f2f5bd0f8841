import type { MediaStream } from '@jellyfin/sdk/lib/generated-client/models';
import type { VideoFormat } from '@/domain/mediaVersion';
import { normalizeCodec } from '../formatNames';
import { readBoolean, readNumber, readString, type Unverified } from '../readJson';

type DynamicRange = Pick<VideoFormat, 'hdr' | 'baseLayerHdr'>;

const SDR: DynamicRange = { hdr: 'none', baseLayerHdr: 'none' };
const HDR10: DynamicRange = { hdr: 'hdr10', baseLayerHdr: 'hdr10' };
const HLG: DynamicRange = { hdr: 'hlg', baseLayerHdr: 'hlg' };
const DOLBY_VISION_7: DynamicRange = { hdr: 'dv7', baseLayerHdr: 'hdr10' };

const RANGE_BY_TYPE = new Map<unknown, DynamicRange>([
    ['SDR', SDR],
    ['HDR10', HDR10],
    ['HLG', HLG],
    ['HDR10Plus', { hdr: 'hdr10plus', baseLayerHdr: 'hdr10' }],
    ['DOVI', { hdr: 'dv5', baseLayerHdr: null }],
    ['DOVIWithEL', DOLBY_VISION_7],
    ['DOVIWithELHDR10Plus', DOLBY_VISION_7],
    ['DOVIWithHDR10', { hdr: 'dv8', baseLayerHdr: 'hdr10' }],
    ['DOVIWithHDR10Plus', { hdr: 'dv8', baseLayerHdr: 'hdr10' }],
    ['DOVIWithHLG', { hdr: 'dv8', baseLayerHdr: 'hlg' }],
    ['DOVIWithSDR', { hdr: 'dv8', baseLayerHdr: 'none' }],
]);

/** For `DOVIInvalid`, `Unknown` and the range types of later server versions. */
const RANGE_BY_COLOR_TRANSFER = new Map<unknown, DynamicRange>([
    ['smpte2084', HDR10],
    ['arib-std-b67', HLG],
]);

function readDynamicRange(stream: Unverified<MediaStream>): DynamicRange {
    // Jellyfin 10.10 has no range type for profile 7.
    if (stream.VideoRangeType === 'HDR10' && readNumber(stream.DvProfile) === 7) {
        return DOLBY_VISION_7;
    }
    return (
        RANGE_BY_TYPE.get(stream.VideoRangeType) ??
        RANGE_BY_COLOR_TRANSFER.get(stream.ColorTransfer) ??
        SDR
    );
}

export function mapVideoFormat(stream: Unverified<MediaStream>): VideoFormat {
    return {
        codec: normalizeCodec(readString(stream.Codec)),
        codecTag: readString(stream.CodecTag)?.toLowerCase() ?? null,
        width: readNumber(stream.Width),
        height: readNumber(stream.Height),
        bitDepth: readNumber(stream.BitDepth),
        isInterlaced: readBoolean(stream.IsInterlaced),
        ...readDynamicRange(stream),
    };
}
