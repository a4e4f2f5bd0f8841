import type { DemoTrack, DemoVersion } from '../../demo-library/model';
import { HttpError } from '../shared/HttpError';
import { selectHlsRendition } from '../shared/media';
import type { UserState } from '../shared/UserState';
import { formatVideoMedia, getSelectedAudioIndex, listSubtitleStreams } from './formatMedia';
import { type Element } from './responses';
import type { ServerState, Transcode } from './ServerState';

type Parameters = Record<string, string>;

export interface Decision {
    container: Element;
    /** Null for direct play and for a refusal. */
    transcode: Transcode | null;
    isDirectPlay: boolean;
}

const UNAVAILABLE = {
    generalDecisionCode: 2000,
    generalDecisionText: 'Neither direct play nor conversion is available.',
};

const REFUSALS = {
    remotePass: {
        generalDecisionCode: 2013,
        generalDecisionText: 'Remote playback requires a Remote Watch Pass or Plex Pass.',
    },
    directPlay: UNAVAILABLE,
    dolbyVision: {
        ...UNAVAILABLE,
        transcodeDecisionCode: 2003,
        transcodeDecisionText: 'File is unplayable. DoVi (Profile 5) color space is not supported.',
    },
    transcoderDisabled: { ...UNAVAILABLE, transcodeDecisionCode: 4000 },
    missingTarget: { ...UNAVAILABLE, transcodeDecisionCode: 4005 },
};

function createRefusal(cause: keyof typeof REFUSALS): Decision {
    return { container: { size: 0, ...REFUSALS[cause] }, transcode: null, isDirectPlay: false };
}

function createConversionDecision(
    media: Element,
    streams: Element[],
    transcode: Transcode,
): Decision {
    const Part = [{ decision: 'transcode', Stream: streams }];
    const container = {
        generalDecisionCode: 1001,
        directPlayDecisionCode: 3000,
        transcodeDecisionCode: 1001,
        Metadata: [{ Media: [{ ...media, protocol: 'hls', Part }] }],
    };
    return { container, transcode, isDirectPlay: false };
}

/** The `Generic` profile has only the targets that the request adds. */
function findHlsTarget(parameters: Parameters, type: string): URLSearchParams | undefined {
    const directives = parameters['X-Plex-Client-Profile-Extra']?.split('+') ?? [];
    return directives
        .map(directive => /^add-transcode-target\((.*)\)$/.exec(directive)?.[1])
        .map(text => new URLSearchParams(text))
        .find(target => target.get('type') === type && target.get('protocol') === 'hls');
}

function isCodecListed(target: URLSearchParams, name: string, codec: string | undefined): boolean {
    return (
        target
            .get(name)
            ?.split(',')
            .includes(codec ?? '') ?? false
    );
}

function scaleHeight(
    { video }: DemoVersion,
    resolution = `${video.width}x${video.height}`,
): number {
    const [maxWidth = 0, maxHeight = 0] = resolution.split('x').map(Number);
    return Math.round(video.height * Math.min(1, maxWidth / video.width, maxHeight / video.height));
}

function decideConversion(
    server: ServerState,
    user: UserState,
    version: DemoVersion,
    parameters: Parameters,
): Decision {
    const target = findHlsTarget(parameters, 'videoProfile');
    if (!target) {
        return createRefusal('missingTarget');
    }
    const selection = server.getTrackSelection(user, version);
    const audioIndex = getSelectedAudioIndex(version, selection);
    const audioCodec = version.audioTracks[audioIndex]?.codec;
    const subtitle = listSubtitleStreams(version).find(
        ({ id }) => id === selection.subtitleStreamId,
    );
    const isBurned = subtitle !== undefined && parameters.subtitles === 'burn';
    const isSegmented =
        parameters.subtitles === 'segmented' && findHlsTarget(parameters, 'subtitleProfile');
    const copiesVideo =
        parameters.directStream === '1' &&
        !isBurned &&
        isCodecListed(target, 'videoCodec', version.video.codec);
    const copiesAudio =
        parameters.directStreamAudio === '1' && isCodecListed(target, 'audioCodec', audioCodec);
    if (!copiesVideo && version.video.hdr === 'dv5') {
        return createRefusal('dolbyVision');
    }

    const media = {
        container: target.get('container'),
        videoCodec: copiesVideo ? version.video.codec : 'h264',
        audioCodec: copiesAudio ? audioCodec : 'aac',
        height: scaleHeight(version, parameters.videoResolution),
        bitrate: Math.min(version.bitrateKbps, Number(parameters.maxVideoBitrate ?? Infinity)),
    };
    const streams = [
        { streamType: 1, decision: copiesVideo ? 'copy' : 'transcode' },
        { streamType: 2, decision: copiesAudio ? 'copy' : 'transcode' },
        ...(isBurned ? [{ streamType: 3, decision: 'burn' }] : []),
    ];
    return createConversionDecision(media, streams, {
        parameters,
        rendition: selectHlsRendition(version.clip, audioIndex),
        segmentedSubtitle: isSegmented && subtitle ? subtitle.track : null,
    });
}

export function decideVideoPlayback(
    server: ServerState,
    user: UserState,
    version: DemoVersion,
    parameters: Parameters,
): Decision {
    if (parameters.location !== 'lan' && !server.settings.hasRemotePass) {
        return createRefusal('remotePass');
    }
    if (parameters.directPlay !== '1') {
        return user.login.canTranscode
            ? decideConversion(server, user, version, parameters)
            : createRefusal('transcoderDisabled');
    }

    const hasSubtitle = server.getTrackSelection(user, version).subtitleStreamId !== null;
    if (parameters.subtitles === 'burn' || (hasSubtitle && parameters.subtitles === undefined)) {
        throw new HttpError(400);
    }
    if (!server.settings.allowsDirectPlay) {
        return createRefusal('directPlay');
    }
    // Plex approves direct play whatever the codecs and the bitrate.
    const media = { ...formatVideoMedia(version, null), Part: [{ decision: 'directplay' }] };
    const container = { generalDecisionCode: 1000, Metadata: [{ Media: [media] }] };
    return { container, transcode: null, isDirectPlay: true };
}

export function decideMusicPlayback(
    user: UserState,
    track: DemoTrack,
    parameters: Parameters,
): Decision {
    if (!user.login.canTranscode) {
        return createRefusal('transcoderDisabled');
    }
    if (!findHlsTarget(parameters, 'musicProfile')) {
        return createRefusal('missingTarget');
    }
    const media = {
        container: 'mpegts',
        audioCodec: 'aac',
        bitrate: Number(parameters.musicBitrate),
    };
    return createConversionDecision(media, [{ streamType: 2, decision: 'transcode' }], {
        parameters,
        rendition: track.audio.hlsRendition,
        segmentedSubtitle: null,
    });
}
