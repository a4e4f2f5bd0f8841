import type { DeviceCapabilities, VideoDecoder } from '@/domain/deviceCapabilities';
import type {
    AudioStreamTrack,
    MediaVersion,
    SubtitleStreamTrack,
    VideoFormat,
} from '@/domain/mediaVersion';
import type { ConversionReason, PlaybackDecision } from '@/domain/playback';
import type { ConnectionType } from '@/domain/server';
import { isSameLanguage } from '@/utility/languages';

/** Plex's relay carries 2 Mbps, audio and overhead included. */
const PLEX_RELAY_BITRATE_KBPS = 1_500;

export interface PlaybackSelection {
    version: MediaVersion;
    audioTrack: AudioStreamTrack | null;
    subtitleTrack: SubtitleStreamTrack | null;
}

/** `automatic` applies the remote cap; a number is a limit in kbps on any connection. */
export type Quality = 'automatic' | 'original' | number;

export interface PlaybackConditions {
    capabilities: DeviceCapabilities;
    connectionType: ConnectionType;
    remoteBitrateCapKbps: number | null;
    prefersDirectPlay: boolean;
    quality: Quality;
    canFetchSubtitle(track: SubtitleStreamTrack): boolean;
}

function getPreferredBitrateKbps(conditions: PlaybackConditions): number | null {
    const { quality, connectionType, remoteBitrateCapKbps } = conditions;
    if (quality === 'automatic') {
        return connectionType === 'local' ? null : remoteBitrateCapKbps;
    }
    return quality === 'original' ? null : quality;
}

/** Null when nothing limits the bitrate. */
export function getMaxBitrateKbps(conditions: PlaybackConditions): number | null {
    const preferredKbps = getPreferredBitrateKbps(conditions);
    return conditions.connectionType === 'plexRelay'
        ? Math.min(preferredKbps ?? Infinity, PLEX_RELAY_BITRATE_KBPS)
        : preferredKbps;
}

function findVideoDecoder(
    video: VideoFormat,
    capabilities: DeviceCapabilities,
): VideoDecoder | undefined {
    return capabilities.videoDecoders.find(({ codec }) => codec === video.codec);
}

/** Decoders state their limits in landscape, and they also apply to a portrait video. */
function exceedsDecoderSize({ width, height }: VideoFormat, decoder: VideoDecoder): boolean {
    const sides = [width ?? 0, height ?? 0];
    return Math.max(...sides) > decoder.maxWidth || Math.min(...sides) > decoder.maxHeight;
}

function findHdrReason(
    { hdr, baseLayerHdr }: VideoFormat,
    { hdrFormats }: DeviceCapabilities,
): ConversionReason | null {
    if (hdr === 'none' || hdrFormats.includes(hdr)) {
        return null;
    }
    if (baseLayerHdr === null) {
        return hdr === 'dv5' ? 'dolbyVisionUnsupported' : 'hdrUnsupported';
    }
    return baseLayerHdr === 'none' || hdrFormats.includes(baseLayerHdr) ? null : 'hdrUnsupported';
}

function findVideoReason(
    video: VideoFormat,
    capabilities: DeviceCapabilities,
): ConversionReason | null {
    const decoder = findVideoDecoder(video, capabilities);
    if (!decoder) {
        return 'videoCodecUnsupported';
    }
    const hdrReason = findHdrReason(video, capabilities);
    if (hdrReason) {
        return hdrReason;
    }
    if ((video.bitDepth ?? 0) > decoder.maxBitDepth) {
        return 'bitDepthUnsupported';
    }
    if (exceedsDecoderSize(video, decoder)) {
        return 'resolutionUnsupported';
    }
    return video.isInterlaced && !capabilities.supportsInterlacedVideo ? 'interlacedVideo' : null;
}

/** The conditions that only a new video encoding meets. */
function findTranscodeReason(
    { version, subtitleTrack }: PlaybackSelection,
    conditions: PlaybackConditions,
): ConversionReason | null {
    if ((version.bitrateKbps ?? 0) > (getMaxBitrateKbps(conditions) ?? Infinity)) {
        return 'bitrateAboveLimit';
    }
    const videoReason = version.video && findVideoReason(version.video, conditions.capabilities);
    return videoReason ?? (subtitleTrack?.isBitmap ? 'bitmapSubtitle' : null);
}

function findPackagingReason(
    { container, video }: MediaVersion,
    capabilities: DeviceCapabilities,
): ConversionReason | null {
    if (!capabilities.videoContainers.includes(container)) {
        return 'containerUnsupported';
    }
    if (video === null) {
        return null;
    }
    // An unrecorded tag counts as unsupported: a remux is cheap, and a wrong tag gives no picture.
    const codecTags = findVideoDecoder(video, capabilities)?.codecTags;
    if (codecTags && !codecTags.some(tag => tag === video.codecTag)) {
        return 'codecTagUnsupported';
    }
    // Neither phone player falls back to profile 7's base layer by itself.
    const needsBaseLayer = video.hdr === 'dv7' && !capabilities.hdrFormats.includes('dv7');
    return needsBaseLayer ? 'dolbyVisionUnsupported' : null;
}

function findAudioReason(
    track: AudioStreamTrack,
    { audioDecoders, passthroughAudioCodecs }: DeviceCapabilities,
): ConversionReason | null {
    if (track.embeddedIndex === null) {
        return 'audioTrackUnavailable';
    }
    if (passthroughAudioCodecs.includes(track.codec)) {
        return null;
    }
    const decoder = audioDecoders.find(({ codec }) => codec === track.codec);
    if (!decoder) {
        return 'audioCodecUnsupported';
    }
    return (track.channelCount ?? 0) > decoder.maxChannelCount ? 'audioChannelsUnsupported' : null;
}

/** The player selects an embedded subtitle by language, and takes the first match. */
function isSubtitleSelectable(
    track: SubtitleStreamTrack,
    version: MediaVersion,
    capabilities: DeviceCapabilities,
): boolean {
    const firstMatch = version.subtitleTracks.find(
        ({ embeddedIndex, language }) =>
            embeddedIndex !== null && isSameLanguage(language, track.language),
    );
    return (
        capabilities.embeddedSubtitleCodecs.includes(track.codec) &&
        track.language !== null &&
        firstMatch?.id === track.id
    );
}

/** The conditions that the server meets while it copies the video. */
function findRemuxReason(
    { version, audioTrack, subtitleTrack }: PlaybackSelection,
    { capabilities, prefersDirectPlay, canFetchSubtitle }: PlaybackConditions,
): ConversionReason | null {
    if (!prefersDirectPlay) {
        return 'directPlayDisabled';
    }
    const canShowSubtitle =
        subtitleTrack === null ||
        canFetchSubtitle(subtitleTrack) ||
        isSubtitleSelectable(subtitleTrack, version, capabilities);
    return (
        findPackagingReason(version, capabilities) ??
        (audioTrack && findAudioReason(audioTrack, capabilities)) ??
        (canShowSubtitle ? null : 'subtitleUnavailable')
    );
}

/** Returns the lightest mode that the device can play, and the first condition that requires it. */
export function decidePlaybackMode(
    selection: PlaybackSelection,
    conditions: PlaybackConditions,
): PlaybackDecision {
    const transcodeReason = findTranscodeReason(selection, conditions);
    if (transcodeReason) {
        return { mode: 'transcode', reason: transcodeReason };
    }
    const remuxReason = findRemuxReason(selection, conditions);
    return remuxReason ? { mode: 'remux', reason: remuxReason } : { mode: 'direct', reason: null };
}
