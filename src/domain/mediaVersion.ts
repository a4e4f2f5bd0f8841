// Containers and codecs have one lowercase spelling, which the clients map to.
// Containers: mp4 (also M4V, MOV and M4A), mkv, webm, ts, avi, flac, mp3, ogg, wav.
// Video: h264, hevc, av1, vp9, mpeg2video, mpeg4, vc1.
// Audio: aac, ac3, eac3, truehd, dts, flac, alac, opus, vorbis, mp3, pcm.
// Subtitles: srt, ass, webvtt, mov_text, pgs, vobsub, dvbsub.

/** `dv5`, `dv7` and `dv8` are Dolby Vision profiles. */
export type HdrFormat = 'none' | 'hdr10' | 'hdr10plus' | 'hlg' | 'dv5' | 'dv7' | 'dv8';

export interface VideoFormat {
    codec: string;
    /** The MP4 sample entry, such as `hvc1` or `hev1`; null when the server does not record it. */
    codecTag: string | null;
    width: number | null;
    height: number | null;
    bitDepth: number | null;
    isInterlaced: boolean;
    hdr: HdrFormat;
    /** What a decoder without Dolby Vision or HDR10+ shows. Null for `dv5`, which has no such layer. */
    baseLayerHdr: 'none' | 'hdr10' | 'hlg' | null;
}

interface StreamTrackBase {
    /** Jellyfin's stream index or Plex's stream id. It is valid for one version only. */
    id: string;
    /** Zero-based ordinal among the file's embedded tracks of this kind; null for an external file. */
    embeddedIndex: number | null;
    codec: string;
    /** ISO 639 code as the server reports it; null when undetermined. */
    language: string | null;
    title: string | null;
    isDefault: boolean;
}

export interface AudioStreamTrack extends StreamTrackBase {
    kind: 'audio';
    channelCount: number | null;
    profile: 'atmos' | 'dtsHd' | null;
}

export interface SubtitleStreamTrack extends StreamTrackBase {
    kind: 'subtitle';
    isBitmap: boolean;
    isForced: boolean;
    isHearingImpaired: boolean;
}

export type StreamTrack = AudioStreamTrack | SubtitleStreamTrack;

/** Scrub previews: images that each hold a grid of thumbnails in row-major order. */
export interface PreviewThumbnails {
    intervalMs: number;
    width: number;
    height: number;
    columnCount: number;
    rowCount: number;
}

export interface MediaVersion {
    id: string;
    /** Position in the server's list of versions. */
    index: number;
    name: string | null;
    /** Jellyfin's media source id or Plex's part id. */
    fileId: string;
    /** Server-relative path of the original bytes, without a query. */
    filePath: string;
    container: string;
    bitrateKbps: number | null;
    sizeBytes: number | null;
    durationMs: number;
    video: VideoFormat | null;
    audioTracks: AudioStreamTrack[];
    subtitleTracks: SubtitleStreamTrack[];
    /** The user's server-side defaults. A null subtitle id is Off. */
    defaultAudioTrackId: string | null;
    defaultSubtitleTrackId: string | null;
    previewThumbnails: PreviewThumbnails | null;
}

export interface Marker {
    type: 'intro' | 'credits';
    startMs: number;
    endMs: number;
}
