import {
    type DeviceProfile,
    evaluateDeviceProfile,
    type SelectedStreams,
    selectSubtitleMethod,
    type TranscodingProfile,
} from './deviceProfile';
import { formatGuid } from './formats';
import type { MediaSource } from './mediaSources';
import { requireInt32 } from './Query';
import type { Session } from './ServerState';

export interface PlaybackInfoBody {
    MediaSourceId?: string;
    AudioStreamIndex?: number;
    SubtitleStreamIndex?: number;
    MaxStreamingBitrate?: number;
    EnableDirectPlay?: boolean;
    AllowVideoStreamCopy?: boolean;
    DeviceProfile?: DeviceProfile;
}

export interface Negotiation {
    itemId: number;
    source: MediaSource;
    body: PlaybackInfoBody;
    profile: DeviceProfile;
    session: Session;
    playSessionId: string;
}

const DEFAULT_MAX_BITRATE = 8_000_000;
const DEFAULT_MUSIC_BITRATE = 128_000;

function getMaxBitrate({ body, profile }: Negotiation): number {
    return requireInt32(
        'MaxStreamingBitrate',
        body.MaxStreamingBitrate ?? profile.MaxStreamingBitrate ?? DEFAULT_MAX_BITRATE,
    );
}

/** Stream indexes apply only together with MediaSourceId. */
function selectStreams({ source, body }: Negotiation): SelectedStreams {
    const findStream = (type: string, index: number | undefined) =>
        source.MediaStreams.find(stream => stream.Type === type && stream.Index === index);
    const selection = body.MediaSourceId ? body : {};
    const audio =
        findStream('Audio', selection.AudioStreamIndex) ??
        findStream('Audio', source.DefaultAudioStreamIndex);
    return {
        video: source.MediaStreams.find(stream => stream.Type === 'Video'),
        audio: audio && {
            ...audio,
            IsSecondaryAudio: audio.Index !== source.DefaultAudioStreamIndex,
        },
        subtitle: findStream('Subtitle', selection.SubtitleStreamIndex),
    };
}

function getTranscodeReasons(negotiation: Negotiation, streams: SelectedStreams): string[] {
    const { source, body, profile } = negotiation;
    const reasons = new Set(evaluateDeviceProfile(profile, source, streams));
    if (streams.subtitle && selectSubtitleMethod(profile, streams.subtitle, true) === 'Encode') {
        reasons.add('SubtitleCodecNotSupported');
    }
    if (source.Bitrate > getMaxBitrate(negotiation)) {
        return ['ContainerBitrateExceedsLimit'];
    }
    return body.EnableDirectPlay === false && reasons.size === 0
        ? ['DirectPlayError']
        : [...reasons];
}

function createVideoParameters(
    negotiation: Negotiation,
    target: TranscodingProfile,
    { audio, subtitle }: SelectedStreams,
): Record<string, unknown> {
    const isBurnedIn =
        subtitle && selectSubtitleMethod(negotiation.profile, subtitle, false) === 'Encode';
    return {
        VideoCodec: target.VideoCodec,
        AudioStreamIndex: audio?.Index,
        SubtitleStreamIndex: isBurnedIn ? subtitle.Index : undefined,
        VideoBitrate: getMaxBitrate(negotiation) - Number(audio?.BitRate ?? 0),
        AudioBitrate: audio?.BitRate,
        SubtitleMethod: 'Encode',
        allowVideoStreamCopy: negotiation.body.AllowVideoStreamCopy === false ? false : undefined,
    };
}

function createTranscodingUrl(
    negotiation: Negotiation,
    target: TranscodingProfile,
    streams: SelectedStreams,
    reasons: string[],
): string {
    const { itemId, source, profile, session, playSessionId } = negotiation;
    const audioCodec = target.AudioCodec?.split(',').find(codec => codec === streams.audio?.Codec);
    const parameters = {
        DeviceId: session.deviceId,
        MediaSourceId: source.Id,
        AudioCodec: audioCodec ?? target.AudioCodec,
        ...(streams.video
            ? createVideoParameters(negotiation, target, streams)
            : { AudioBitrate: profile.MusicStreamingTranscodingBitrate ?? DEFAULT_MUSIC_BITRATE }),
        SegmentContainer: target.Container,
        PlaySessionId: playSessionId,
        ApiKey: session.token,
        TranscodeReasons: reasons.join(','),
    };
    // Jellyfin escapes none of the values.
    const pairs = Object.entries(parameters)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${value}`);
    return `/${streams.video ? 'videos' : 'audio'}/${formatGuid({ id: itemId })}/master.m3u8?${pairs.join('&')}`;
}

function addSubtitleDelivery(
    { itemId, source, profile, session }: Negotiation,
    isDirectPlay: boolean,
): MediaSource {
    const sourcePath = `/Videos/${formatGuid({ id: itemId })}/${source.Id}`;
    const streams = source.MediaStreams.map(stream => {
        if (stream.Type !== 'Subtitle') {
            return stream;
        }
        const method = selectSubtitleMethod(profile, stream, isDirectPlay);
        const url = `${sourcePath}/Subtitles/${stream.Index}/0/Stream.vtt?ApiKey=${session.token}`;
        return {
            ...stream,
            DeliveryMethod: method,
            DeliveryUrl: method === 'External' ? url : undefined,
        };
    });
    return { ...source, MediaStreams: streams };
}

/** The media source as PlaybackInfo returns it for a device profile. */
export function negotiatePlayback(negotiation: Negotiation): MediaSource {
    const { canTranscode } = negotiation.session.user.login;
    const streams = selectStreams(negotiation);
    const reasons = getTranscodeReasons(negotiation, streams);
    // Audio that may not be converted is reported as playable, whatever its format.
    const isDirectPlay = reasons.length === 0 || (!streams.video && !canTranscode);
    const target = negotiation.profile.TranscodingProfiles?.find(
        ({ Type, Protocol }) => Type === (streams.video ? 'Video' : 'Audio') && Protocol === 'hls',
    );
    return {
        ...addSubtitleDelivery(negotiation, isDirectPlay),
        SupportsDirectPlay: isDirectPlay,
        SupportsDirectStream: isDirectPlay,
        SupportsTranscoding: canTranscode && target !== undefined,
        DefaultAudioStreamIndex: streams.audio?.Index,
        DefaultSubtitleStreamIndex: streams.subtitle?.Index ?? negotiation.body.SubtitleStreamIndex,
        ...(!isDirectPlay &&
            canTranscode &&
            target && {
                TranscodingUrl: createTranscodingUrl(negotiation, target, streams, reasons),
                TranscodingSubProtocol: 'hls',
                TranscodingContainer: target.Container,
            }),
    };
}
