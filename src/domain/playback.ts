/** `remux` copies the video and changes only the container or the audio. */
export type PlaybackMode = 'direct' | 'remux' | 'transcode';

/** The condition that ruled out direct play. */
export type ConversionReason =
    | 'bitrateAboveLimit'
    | 'containerUnsupported'
    | 'videoCodecUnsupported'
    | 'codecTagUnsupported'
    | 'bitDepthUnsupported'
    | 'resolutionUnsupported'
    | 'interlacedVideo'
    | 'hdrUnsupported'
    | 'dolbyVisionUnsupported'
    | 'audioCodecUnsupported'
    | 'audioChannelsUnsupported'
    | 'audioTrackUnavailable'
    | 'bitmapSubtitle'
    | 'subtitleUnavailable'
    | 'directPlayDisabled'
    | 'directPlayFailed'
    | 'serverDecision';

export type PlaybackDecision =
    { mode: 'direct'; reason: null } | { mode: 'remux' | 'transcode'; reason: ConversionReason };

/** Its URL holds the token: never store or log it. `headers` always has at least one entry. */
export interface StreamSource {
    uri: string;
    headers: Record<string, string>;
    isHls: boolean;
}

/** Identifies an open stream to the server in progress reports. It holds no token. */
export interface StreamSession {
    id: string;
    itemId: string;
    versionId: string;
    mediaType: 'video' | 'audio';
    mode: PlaybackMode;
    /** Null in direct play. */
    transcodeId: string | null;
    audioTrackId: string | null;
    subtitleTrackId: string | null;
}

/** A line of lyrics. `startMs` is null in unsynchronized lyrics. */
export interface LyricLine {
    text: string;
    startMs: number | null;
}

/** Lyrics as the server supplies them: split into lines, or the text of an LRC or plain file. */
export type LyricsDocument =
    { format: 'lines'; lines: LyricLine[] } | { format: 'lrc'; text: string };
