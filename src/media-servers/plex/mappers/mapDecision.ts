import type { PlaybackMode } from '@/domain/playback';
import { normalizeCodec, normalizeContainer } from '../../formatNames';
import type { OutputFormat } from '../../MediaServerClient';
import { MediaServerError, type MediaServerErrorKind } from '../../MediaServerError';
import { readNumber, readString } from '../../readJson';
import { readStreams } from './mapStreams';
import { readFirstRecord, type Fields } from './readFields';

const DIRECT_PLAY_CODE = 1000;
const FIRST_REFUSAL_CODE = 2000;
const REMOTE_PASS_CODE = 2013;
const FIRST_TRANSCODER_ERROR_CODE = 4000;
const MISSING_TRANSCODE_TARGET_CODE = 4005;

export interface AcceptedDecision {
    mode: PlaybackMode;
    output: OutputFormat;
    isSubtitleBurnedIn: boolean;
}

export type ServerDecision = AcceptedDecision | { mode: 'refused'; error: MediaServerError };

function getRefusalKind(code: number, container: Fields): MediaServerErrorKind {
    const text = [
        container.generalDecisionText,
        container.mdeDecisionText,
        container.transcodeDecisionText,
    ]
        .map(readString)
        .join(' ');
    if (code === REMOTE_PASS_CODE || /Remote Watch Pass/i.test(text)) {
        return 'remotePlaybackNotEntitled';
    }
    if (/DoVi/.test(text)) {
        return 'dolbyVisionRefused';
    }
    const transcodeCode = readNumber(container.transcodeDecisionCode) ?? 0;
    const isTranscoderUnavailable =
        transcodeCode >= FIRST_TRANSCODER_ERROR_CODE &&
        transcodeCode !== MISSING_TRANSCODE_TARGET_CODE;
    return isTranscoderUnavailable ? 'conversionForbidden' : 'playbackRefused';
}

function readCodec(value: unknown): string | null {
    const codec = readString(value);
    return codec === null ? null : normalizeCodec(codec);
}

function mapMode(code: number, part: Fields): PlaybackMode {
    if (code === DIRECT_PLAY_CODE && part.decision !== 'transcode') {
        return 'direct';
    }
    return readStreams(part, 'video')[0]?.decision === 'copy' ? 'remux' : 'transcode';
}

/** Plex responds with status 200 to a request that it refuses. `Media` describes the output. */
export function mapDecision(container: Fields): ServerDecision {
    const code = readNumber(container.generalDecisionCode) ?? readNumber(container.mdeDecisionCode);
    if (code === null) {
        const error = new MediaServerError('invalidResponse', 'The playback decision has no code');
        return { mode: 'refused', error };
    }
    if (code >= FIRST_REFUSAL_CODE) {
        const kind = getRefusalKind(code, container);
        const error = new MediaServerError(kind, `Playback was refused with code ${code}`);
        return { mode: 'refused', error };
    }

    const media = readFirstRecord(readFirstRecord(container.Metadata).Media);
    const part = readFirstRecord(media.Part);
    return {
        mode: mapMode(code, part),
        output: {
            container: normalizeContainer(readString(media.container)),
            videoCodec: readCodec(media.videoCodec),
            audioCodec: readCodec(media.audioCodec),
            height: readNumber(media.height),
            bitrateKbps: readNumber(media.bitrate),
        },
        isSubtitleBurnedIn: readStreams(part, 'subtitle').some(
            stream => stream.decision === 'burn',
        ),
    };
}
