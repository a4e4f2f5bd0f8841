import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import type { SubtitleStreamTrack } from '@/domain/mediaVersion';
import type { PlaybackMode } from '@/domain/playback';
import type { QueryParameters } from '@/utility/queryString';
import type { SubtitleDelivery, VideoStreamRequest } from '../../MediaServerClient';

/** At or below this cap, copied surround audio would take too much of the bitrate. */
const LOW_BITRATE_KBPS = 2_000;

const RESOLUTIONS_BY_BITRATE = [
    { maxBitrateKbps: LOW_BITRATE_KBPS, width: 720, height: 480 },
    { maxBitrateKbps: 4_000, width: 1280, height: 720 },
    { maxBitrateKbps: 20_000, width: 1920, height: 1080 },
];

const UNCAPPED_RESOLUTION = { width: 3840, height: 2160 };

// `auto` is never used: it can burn in the stored selection.
const SUBTITLE_MODES: Record<SubtitleDelivery, string> = {
    none: 'none',
    text: 'none',
    embedded: 'none',
    hls: 'segmented',
    burnedIn: 'burn',
};

/** Plex responds with status 501 to a request for an embedded stream. */
export function canFetchSubtitle(track: SubtitleStreamTrack): boolean {
    return !track.isBitmap && track.embeddedIndex === null;
}

export function selectSubtitleDelivery(
    track: SubtitleStreamTrack | null,
    mode: PlaybackMode,
): SubtitleDelivery {
    if (track === null) {
        return 'none';
    }
    if (canFetchSubtitle(track)) {
        return 'text';
    }
    if (mode === 'direct') {
        return 'embedded';
    }
    return track.isBitmap ? 'burnedIn' : 'hls';
}

/** A bitrate alone can leave 4K unscaled. */
function formatResolution(capabilities: DeviceCapabilities, bitrateKbps: number | null): string {
    const { width, height } =
        RESOLUTIONS_BY_BITRATE.find(row => (bitrateKbps ?? Infinity) <= row.maxBitrateKbps) ??
        UNCAPPED_RESOLUTION;
    const decoder = capabilities.videoDecoders.find(({ codec }) => codec === 'h264');
    const maxWidth = Math.min(width, decoder?.maxWidth ?? width);
    const maxHeight = Math.min(height, decoder?.maxHeight ?? height);
    return `${maxWidth}x${maxHeight}`;
}

/** The transcoder parameters that depend on the mode. */
export function createVideoQuery(
    { version, subtitleTrack, capabilities, maxBitrateKbps }: VideoStreamRequest,
    mode: PlaybackMode,
    startPositionMs: number,
): QueryParameters {
    const directPlayQuery = {
        mediaIndex: version.index,
        protocol: 'http',
        directPlay: 1,
        directStream: 1,
        directStreamAudio: 1,
        subtitles: SUBTITLE_MODES[selectSubtitleDelivery(subtitleTrack, mode)],
    };
    if (mode === 'direct') {
        return directPlayQuery;
    }

    const remuxQuery = {
        ...directPlayQuery,
        protocol: 'hls',
        directPlay: 0,
        offset: Math.floor(startPositionMs / 1000),
        fastSeek: 1,
    };
    if (mode === 'remux') {
        return remuxQuery;
    }

    return {
        ...remuxQuery,
        directStream: 0,
        directStreamAudio: (maxBitrateKbps ?? Infinity) <= LOW_BITRATE_KBPS ? 0 : 1,
        maxVideoBitrate: maxBitrateKbps,
        videoResolution: formatResolution(capabilities, maxBitrateKbps),
    };
}
