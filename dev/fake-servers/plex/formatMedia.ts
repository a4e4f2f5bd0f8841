import type {
    DemoAudioTrack,
    DemoLanguage,
    DemoSubtitleTrack,
    DemoTrack,
    DemoVersion,
    DemoVideoFormat,
} from '../../demo-library/model';
import { type Element, omitIfUnset } from './responses';
import type { TrackSelection } from './ServerState';

/** A stream's id is its part's id times this, plus its position in the part. */
const STREAM_ID_FACTOR = 100;

const HDR_FIELDS: Record<DemoVideoFormat['hdr'], Element> = {
    none: { colorTrc: 'bt709' },
    hdr10: { colorTrc: 'smpte2084', colorPrimaries: 'bt2020' },
    dv5: { DOVIPresent: true, DOVIProfile: 5, DOVIBLCompatID: 0 },
};

interface Stream<Track> {
    id: number;
    track: Track;
}

export function getPartIdOfStream(streamId: number): number {
    return Math.floor(streamId / STREAM_ID_FACTOR);
}

export function listAudioStreams(version: DemoVersion): Stream<DemoAudioTrack>[] {
    const firstId = version.id * STREAM_ID_FACTOR + 1;
    return version.audioTracks.map((track, index) => ({ id: firstId + index, track }));
}

export function listSubtitleStreams(version: DemoVersion): Stream<DemoSubtitleTrack>[] {
    const firstId = version.id * STREAM_ID_FACTOR + 1 + version.audioTracks.length;
    return version.subtitleTracks.map((track, index) => ({ id: firstId + index, track }));
}

export function getSelectedAudioIndex(version: DemoVersion, selection: TrackSelection): number {
    const index = listAudioStreams(version).findIndex(({ id }) => id === selection.audioStreamId);
    return index >= 0 ? index : version.audioTracks.findIndex(track => track.isDefault);
}

function formatLanguage({ name, tag, code }: DemoLanguage): Element {
    return { language: name, languageTag: tag, languageCode: code };
}

function formatVideoStreams(version: DemoVersion, selection: TrackSelection): Element[] {
    const { codec, width, height, bitDepth, hdr } = version.video;
    const video = { codec, width, height, bitDepth, scanType: 'progressive', ...HDR_FIELDS[hdr] };
    const audioStreams = listAudioStreams(version).map(({ id, track }, index) => ({
        id,
        streamType: 2,
        index: index + 1,
        codec: track.codec,
        channels: track.channelCount,
        ...formatLanguage(track.language),
        displayTitle: `${track.language.name} (${track.codec.toUpperCase()})`,
        profile: track.isAtmos ? 'dolby atmos' : undefined,
        default: omitIfUnset(track.isDefault),
        selected: omitIfUnset(index === getSelectedAudioIndex(version, selection)),
    }));
    const subtitleStreams = listSubtitleStreams(version).map(({ id, track }) => ({
        id,
        streamType: 3,
        ...(track.isExternal
            ? { key: `/library/streams/${id}` }
            : { index: id % STREAM_ID_FACTOR }),
        codec: track.codec,
        ...formatLanguage(track.language),
        displayTitle: `${track.language.name} (${track.codec.toUpperCase()})`,
        selected: omitIfUnset(id === selection.subtitleStreamId),
    }));
    const videoStream = { id: version.id * STREAM_ID_FACTOR, streamType: 1, index: 0, ...video };
    return [videoStream, ...audioStreams, ...subtitleStreams];
}

/** A list row has no selection, and therefore no streams. */
export function formatVideoMedia(version: DemoVersion, selection: TrackSelection | null): Element {
    const { id, container, video, clip } = version;
    return {
        id,
        title: version.name,
        duration: clip.durationMs,
        bitrate: version.bitrateKbps,
        width: video.width,
        height: video.height,
        container,
        videoCodec: video.codec,
        audioCodec: version.audioTracks[0]?.codec,
        audioChannels: version.audioTracks[0]?.channelCount,
        Part: [
            {
                id,
                key: `/library/parts/${id}/1/file.${container}`,
                duration: clip.durationMs,
                size: version.sizeBytes,
                container,
                indexes: 'sd',
                Stream: selection ? formatVideoStreams(version, selection) : undefined,
            },
        ],
    };
}

function formatTrackStreams({ id, audio, lyrics }: DemoTrack): Element[] {
    const audioStream = {
        id: id * STREAM_ID_FACTOR,
        streamType: 2,
        index: 0,
        codec: audio.codec,
        channels: 2,
        bitDepth: omitIfUnset(audio.bitDepth),
        samplingRate: audio.sampleRateHz,
        selected: true,
    };
    if (lyrics === null) {
        return [audioStream];
    }
    const lyricsId = audioStream.id + 1;
    const format = lyrics.some(line => line.startMs !== null) ? 'lrc' : 'txt';
    const key = `/library/streams/${lyricsId}`;
    return [audioStream, { id: lyricsId, key, streamType: 4, codec: format, format }];
}

export function formatTrackMedia(track: DemoTrack, hasStreams: boolean): Element {
    const { id, audio } = track;
    const container = audio.container === 'm4a' ? 'mp4' : audio.container;
    return {
        id,
        duration: audio.durationMs,
        bitrate: audio.bitrateKbps,
        audioChannels: 2,
        audioCodec: audio.codec,
        container,
        Part: [
            {
                id,
                key: `/library/parts/${id}/1/file.${audio.container}`,
                duration: audio.durationMs,
                size: audio.sizeBytes,
                container,
                Stream: hasStreams ? formatTrackStreams(track) : undefined,
            },
        ],
    };
}
