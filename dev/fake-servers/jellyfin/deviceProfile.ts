import { HttpError } from '../shared/HttpError';
import { getContainerNames, type MediaSource, type MediaStream } from './mediaSources';

interface ProfileCondition {
    Condition: string;
    Property: string;
    Value: string;
    IsRequired?: boolean;
}

/** An omitted list matches everything. */
interface FormatProfile {
    Type: string;
    Container?: string;
    VideoCodec?: string;
    AudioCodec?: string;
}

export interface TranscodingProfile extends FormatProfile {
    Protocol?: string;
}

export interface DeviceProfile {
    MaxStreamingBitrate?: number;
    MusicStreamingTranscodingBitrate?: number;
    DirectPlayProfiles?: FormatProfile[];
    TranscodingProfiles?: TranscodingProfile[];
    CodecProfiles?: { Type: string; Codec?: string; Conditions?: ProfileCondition[] }[];
    SubtitleProfiles?: { Format: string; Method: string }[];
}

export interface SelectedStreams {
    video: MediaStream | undefined;
    audio: MediaStream | undefined;
    subtitle: MediaStream | undefined;
}

/** For each condition property, the stream's field and the reason when the condition fails. */
const CONDITION_PROPERTIES: Record<string, [field: string, reason: string]> = {
    Width: ['Width', 'VideoResolutionNotSupported'],
    Height: ['Height', 'VideoResolutionNotSupported'],
    VideoBitDepth: ['BitDepth', 'VideoBitDepthNotSupported'],
    VideoBitrate: ['BitRate', 'VideoBitrateNotSupported'],
    VideoCodecTag: ['CodecTag', 'VideoCodecTagNotSupported'],
    VideoFramerate: ['AverageFrameRate', 'VideoFramerateNotSupported'],
    VideoLevel: ['Level', 'VideoLevelNotSupported'],
    VideoProfile: ['Profile', 'VideoProfileNotSupported'],
    VideoRangeType: ['VideoRangeType', 'VideoRangeTypeNotSupported'],
    IsInterlaced: ['IsInterlaced', 'InterlacedVideoNotSupported'],
    AudioBitDepth: ['BitDepth', 'AudioBitDepthNotSupported'],
    AudioBitrate: ['BitRate', 'AudioBitrateNotSupported'],
    AudioChannels: ['Channels', 'AudioChannelsNotSupported'],
    AudioSampleRate: ['SampleRate', 'AudioSampleRateNotSupported'],
    IsSecondaryAudio: ['IsSecondaryAudio', 'SecondaryAudioNotSupported'],
};

const COMPARISONS: Record<string, (actual: string, expected: string) => boolean> = {
    Equals: (actual, expected) => actual === expected,
    NotEquals: (actual, expected) => actual !== expected,
    EqualsAny: (actual, expected) => expected.split('|').includes(actual),
    LessThanEqual: (actual, expected) => Number(actual) <= Number(expected),
    GreaterThanEqual: (actual, expected) => Number(actual) >= Number(expected),
};

function isListed(list: string | undefined, name: string): boolean {
    return !list || list.toLowerCase().split(',').includes(name.toLowerCase());
}

function evaluateCondition(condition: ProfileCondition, stream: MediaStream): string[] {
    const property = CONDITION_PROPERTIES[condition.Property];
    const compare = COMPARISONS[condition.Condition];
    if (!property || !compare || typeof condition.Value !== 'string') {
        throw new HttpError(400, `Invalid profile condition: ${JSON.stringify(condition)}`);
    }
    const [field, reason] = property;
    const isSatisfied =
        stream[field] === undefined
            ? condition.IsRequired === false
            : compare(String(stream[field]).toLowerCase(), condition.Value.toLowerCase());
    return isSatisfied ? [] : [reason];
}

function evaluateCodecProfiles(
    profile: DeviceProfile,
    type: string,
    stream: MediaStream | undefined,
): string[] {
    if (!stream) {
        return [];
    }
    return (profile.CodecProfiles ?? [])
        .filter(
            codecProfile =>
                codecProfile.Type === type && isListed(codecProfile.Codec, stream.Codec),
        )
        .flatMap(codecProfile => codecProfile.Conditions ?? [])
        .flatMap(condition => evaluateCondition(condition, stream));
}

function evaluateFormat(
    format: FormatProfile,
    source: MediaSource,
    { video, audio }: SelectedStreams,
): string[] {
    const containers = getContainerNames(source.Container).split(',');
    const checks = {
        ContainerNotSupported: containers.some(name => isListed(format.Container, name)),
        VideoCodecNotSupported: !video || isListed(format.VideoCodec, video.Codec),
        AudioCodecNotSupported: !audio || isListed(format.AudioCodec, audio.Codec),
    };
    return Object.entries(checks).flatMap(([reason, isSupported]) => (isSupported ? [] : [reason]));
}

/** The TranscodeReasons that the profile gives for the container, video and audio. */
export function evaluateDeviceProfile(
    profile: DeviceProfile,
    source: MediaSource,
    streams: SelectedStreams,
): string[] {
    const [closestFormatReasons = ['DirectPlayError']] = (profile.DirectPlayProfiles ?? [])
        .filter(format => format.Type === (streams.video ? 'Video' : 'Audio'))
        .map(format => evaluateFormat(format, source, streams))
        .sort((first, second) => first.length - second.length);
    return [
        ...closestFormatReasons,
        ...evaluateCodecProfiles(profile, 'Video', streams.video),
        ...evaluateCodecProfiles(profile, streams.video ? 'VideoAudio' : 'Audio', streams.audio),
    ];
}

/** `Embed` needs direct play, and only text can be converted to an external WebVTT file. */
export function selectSubtitleMethod(
    profile: DeviceProfile,
    stream: MediaStream,
    isDirectPlay: boolean,
): 'Embed' | 'External' | 'Encode' {
    const hasProfile = (method: string, format: string) =>
        (profile.SubtitleProfiles ?? []).some(
            ({ Method, Format }) => Method === method && isListed(Format, format),
        );
    if (isDirectPlay && !stream.IsExternal && hasProfile('Embed', stream.Codec)) {
        return 'Embed';
    }
    return stream.IsTextSubtitleStream && hasProfile('External', 'vtt') ? 'External' : 'Encode';
}
