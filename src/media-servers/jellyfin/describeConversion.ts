import type { MediaSourceInfo } from '@jellyfin/sdk/lib/generated-client/models';
import type { ConversionReason } from '@/domain/playback';
import type { OutputFormat, VideoStream, VideoStreamRequest } from '../MediaServerClient';
import { readNumber, type Unverified } from '../readJson';
import { readStreams } from './mapMediaSource';
import { readBitrateKbps } from './units';

/** In order of precedence. With any of these, Jellyfin encodes the video again. */
const VIDEO_REASONS = new Map<string, ConversionReason>([
    ['ContainerBitrateExceedsLimit', 'bitrateAboveLimit'],
    ['VideoBitrateNotSupported', 'bitrateAboveLimit'],
    ['VideoCodecNotSupported', 'videoCodecUnsupported'],
    ['VideoRangeTypeNotSupported', 'hdrUnsupported'],
    ['VideoBitDepthNotSupported', 'bitDepthUnsupported'],
    ['VideoResolutionNotSupported', 'resolutionUnsupported'],
    ['InterlacedVideoNotSupported', 'interlacedVideo'],
    ['SubtitleCodecNotSupported', 'bitmapSubtitle'],
]);

const REMUX_REASONS = new Map<string, ConversionReason>([
    ['ContainerNotSupported', 'containerUnsupported'],
    ['VideoCodecTagNotSupported', 'codecTagUnsupported'],
    ['AudioCodecNotSupported', 'audioCodecUnsupported'],
    ['AudioChannelsNotSupported', 'audioChannelsUnsupported'],
    ['AudioIsExternal', 'audioTrackUnavailable'],
]);

export interface Conversion {
    request: VideoStreamRequest;
    source: Unverified<MediaSourceInfo>;
    /** The `TranscodingUrl`, whose query is Jellyfin's only account of the conversion. */
    path: string;
    isVideoEncodingAllowed: boolean;
}

/** Jellyfin 10.10 separates the values with `,%20`. */
function readParameterValues(path: string, name: string): string[] {
    const [, value] = new RegExp(`[?&]${name}=([^&]+)`, 'i').exec(path) ?? [];
    return value?.split(/(?:,|%2C)(?:%20|[+ ])?/i) ?? [];
}

function readParameterNumber(path: string, name: string): number | null {
    return readNumber(readParameterValues(path, name)[0]);
}

/** Jellyfin lists a range reason, yet copies the video, when it only drops Dolby Vision metadata. */
function hasPlayableBaseLayer({ version, capabilities }: VideoStreamRequest): boolean {
    const baseLayerHdr = version.video?.baseLayerHdr;
    return baseLayerHdr === 'none' || capabilities.hdrFormats.some(hdr => hdr === baseLayerHdr);
}

function findReason(
    reasons: Map<string, ConversionReason>,
    { path, request }: Conversion,
): ConversionReason | undefined {
    const serverReasons = readParameterValues(path, 'TranscodeReasons').filter(
        name => name !== 'VideoRangeTypeNotSupported' || !hasPlayableBaseLayer(request),
    );
    return [...reasons].find(([name]) => serverReasons.includes(name))?.[1];
}

function isVideoCopied(conversion: Conversion): boolean {
    const { request, source, path, isVideoEncodingAllowed } = conversion;
    // Without that permission Jellyfin copies the video, whatever the request says.
    if (!isVideoEncodingAllowed) {
        return true;
    }
    const [videoStream] = readStreams(source, 'Video');
    return (
        request.decision.mode !== 'transcode' &&
        findReason(VIDEO_REASONS, conversion) === undefined &&
        readParameterValues(path, 'VideoCodec').includes(request.version.video?.codec ?? '') &&
        // Jellyfin does not copy a stream whose bitrate it cannot compare with the limit.
        readNumber(videoStream?.BitRate) !== null
    );
}

/** Jellyfin copies a stream whose codec is listed, and otherwise encodes to the first codec. */
function getOutputAudioCodec({ path, request }: Conversion): string | null {
    const { audioTrack } = request;
    if (audioTrack === null) {
        return null;
    }
    const codecs = readParameterValues(path, 'AudioCodec');
    const maxChannelCount = readParameterNumber(path, 'TranscodingMaxAudioChannels') ?? Infinity;
    const isCopied =
        codecs.includes(audioTrack.codec) && (audioTrack.channelCount ?? 0) <= maxChannelCount;
    return isCopied ? audioTrack.codec : (codecs[0] ?? null);
}

function getEncodedVideoFormat({
    path,
    request,
}: Conversion): Pick<OutputFormat, 'videoCodec' | 'height' | 'bitrateKbps'> {
    const limitKbps = readBitrateKbps(
        (readParameterNumber(path, 'VideoBitrate') ?? 0) +
            (readParameterNumber(path, 'AudioBitrate') ?? 0),
    );
    const isLimited = limitKbps !== null && limitKbps < (request.version.bitrateKbps ?? 0);
    return {
        videoCodec: readParameterValues(path, 'VideoCodec')[0] ?? null,
        // Jellyfin chooses the resolution only when the playlist is requested.
        height: null,
        bitrateKbps: isLimited ? limitKbps : null,
    };
}

/** What the HLS stream holds, and why. The app's own reason stands when the modes agree. */
export function describeConversion(
    conversion: Conversion,
): Pick<VideoStream, 'decision' | 'output'> {
    const { decision, version } = conversion.request;
    const isCopied = isVideoCopied(conversion);
    const mode = isCopied ? 'remux' : 'transcode';
    const serverReason = findReason(isCopied ? REMUX_REASONS : VIDEO_REASONS, conversion);
    const videoFormat = isCopied
        ? {
              videoCodec: version.video?.codec ?? null,
              height: version.video?.height ?? null,
              bitrateKbps: version.bitrateKbps,
          }
        : getEncodedVideoFormat(conversion);
    return {
        decision:
            decision.mode === mode ? decision : { mode, reason: serverReason ?? 'serverDecision' },
        output: { container: 'hls', audioCodec: getOutputAudioCodec(conversion), ...videoFormat },
    };
}
