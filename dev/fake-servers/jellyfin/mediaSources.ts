import type {
    DemoAudioTrack,
    DemoSubtitleTrack,
    DemoTrack,
    DemoVersion,
    DemoVideoFormat,
} from '../../demo-library/model';
import { formatId, formatTicks } from './formats';

export interface MediaStream {
    Type: 'Video' | 'Audio' | 'Subtitle';
    Index: number;
    Codec: string;
    [field: string]: unknown;
}

const SUBTITLE_CODEC_NAMES = { srt: 'subrip', mov_text: 'mov_text', pgs: 'PGSSUB' };
const CHANNEL_LAYOUTS: Record<number, string> = { 2: 'stereo', 6: '5.1', 8: '7.1' };
const ATMOS_PROFILES: Record<string, string> = {
    eac3: 'Dolby Digital Plus + Dolby Atmos',
    truehd: 'Dolby TrueHD + Dolby Atmos',
};
const AUDIO_BITRATE = 192_000;

const RANGE_FIELDS = {
    none: { VideoRange: 'SDR', VideoRangeType: 'SDR' },
    hdr10: {
        VideoRange: 'HDR',
        VideoRangeType: 'HDR10',
        ColorTransfer: 'smpte2084',
        ColorPrimaries: 'bt2020',
    },
    dv5: {
        VideoRange: 'HDR',
        VideoRangeType: 'DOVI',
        DvProfile: 5,
        DvBlSignalCompatibilityId: 0,
        ElPresentFlag: 0,
    },
};

const STREAM_DEFAULTS = {
    VideoRange: 'Unknown',
    VideoRangeType: 'Unknown',
    AudioSpatialFormat: 'None',
    IsInterlaced: false,
    IsDefault: false,
    IsForced: false,
    IsHearingImpaired: false,
    IsExternal: false,
    IsTextSubtitleStream: false,
};

const SOURCE_DEFAULTS = {
    Protocol: 'File',
    Type: 'Default',
    SupportsTranscoding: true,
    SupportsDirectStream: true,
    SupportsDirectPlay: true,
    TranscodingSubProtocol: 'http',
};

/** FFmpeg names the whole MP4 family. */
export function getContainerNames(container: string): string {
    return container === 'mp4' || container === 'm4a' ? 'mov,mp4,m4a,3gp,3g2,mj2' : container;
}

/** The position in this list is the stream's Index: external files come first. */
export function listStreams(
    version: DemoVersion,
): (DemoVideoFormat | DemoAudioTrack | DemoSubtitleTrack)[] {
    return [
        ...version.subtitleTracks.filter(track => track.isExternal),
        version.video,
        ...version.audioTracks,
        ...version.subtitleTracks.filter(track => !track.isExternal),
    ];
}

function mapVideoStream(video: DemoVideoFormat, index: number, bitrateKbps: number): MediaStream {
    const hevcProfile = video.bitDepth > 8 ? 'Main 10' : 'Main';
    return {
        ...STREAM_DEFAULTS,
        ...RANGE_FIELDS[video.hdr],
        Type: 'Video',
        Index: index,
        Codec: video.codec,
        CodecTag: video.codecTag ?? undefined,
        Profile: video.codec === 'h264' ? 'High' : hevcProfile,
        Level: video.codec === 'h264' ? 40 : 150,
        DisplayTitle: `${video.height}p ${video.codec.toUpperCase()} ${RANGE_FIELDS[video.hdr].VideoRange}`,
        BitRate: bitrateKbps * 1000 - AUDIO_BITRATE,
        BitDepth: video.bitDepth,
        Width: video.width,
        Height: video.height,
        AverageFrameRate: 24,
        IsDefault: true,
    };
}

function mapAudioStream(track: DemoAudioTrack, index: number): MediaStream {
    const layout = CHANNEL_LAYOUTS[track.channelCount];
    return {
        ...STREAM_DEFAULTS,
        ...(track.isAtmos && {
            AudioSpatialFormat: 'DolbyAtmos',
            Profile: ATMOS_PROFILES[track.codec],
        }),
        Type: 'Audio',
        Index: index,
        Codec: track.codec,
        Language: track.language.code,
        DisplayTitle: `${track.language.name} - ${track.codec.toUpperCase()} - ${layout}`,
        ChannelLayout: layout,
        Channels: track.channelCount,
        BitRate: AUDIO_BITRATE,
        SampleRate: 48_000,
        IsDefault: track.isDefault,
    };
}

function mapSubtitleStream(track: DemoSubtitleTrack, index: number): MediaStream {
    const codec = SUBTITLE_CODEC_NAMES[track.codec];
    return {
        ...STREAM_DEFAULTS,
        Type: 'Subtitle',
        Index: index,
        Codec: codec,
        Language: track.language.code,
        DisplayTitle: `${track.language.name} - ${codec.toUpperCase()}${track.isExternal ? ' - External' : ''}`,
        IsExternal: track.isExternal,
        IsTextSubtitleStream: track.codec !== 'pgs',
    };
}

export interface MediaSource {
    Id: string;
    Container: string;
    Bitrate: number;
    MediaStreams: MediaStream[];
    DefaultAudioStreamIndex: number | undefined;
    [field: string]: unknown;
}

export function mapVideoSource(version: DemoVersion): MediaSource {
    const streams = listStreams(version).map((stream, index) => {
        if ('hdr' in stream) {
            return mapVideoStream(stream, index, version.bitrateKbps);
        }
        return 'channelCount' in stream
            ? mapAudioStream(stream, index)
            : mapSubtitleStream(stream, index);
    });
    return {
        ...SOURCE_DEFAULTS,
        Id: formatId(version),
        Name: version.name,
        Container: version.container,
        Size: version.sizeBytes,
        Bitrate: version.bitrateKbps * 1000,
        RunTimeTicks: formatTicks(version.clip.durationMs),
        MediaStreams: streams,
        DefaultAudioStreamIndex: streams.find(stream => stream.Type === 'Audio' && stream.IsDefault)
            ?.Index,
        HasSegments: true,
    };
}

export function mapAudioSource(track: DemoTrack): MediaSource {
    const { audio } = track;
    const stream: MediaStream = {
        ...STREAM_DEFAULTS,
        Type: 'Audio',
        Index: 0,
        Codec: audio.codec,
        ChannelLayout: 'stereo',
        Channels: 2,
        BitRate: audio.bitrateKbps * 1000,
        BitDepth: audio.bitDepth ?? undefined,
        SampleRate: audio.sampleRateHz,
    };
    return {
        ...SOURCE_DEFAULTS,
        Id: formatId(track),
        Name: track.title,
        Container: audio.container,
        Size: audio.sizeBytes,
        Bitrate: audio.bitrateKbps * 1000,
        RunTimeTicks: formatTicks(audio.durationMs),
        MediaStreams: [stream],
        DefaultAudioStreamIndex: 0,
        HasSegments: false,
    };
}
