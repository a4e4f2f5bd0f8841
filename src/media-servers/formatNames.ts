// Servers spell one format in several ways. `domain/mediaVersion.ts` lists the app's spelling.

const CONTAINER_ALIASES = new Map([
    ['m4v', 'mp4'],
    ['m4a', 'mp4'],
    ['m4b', 'mp4'],
    ['mov', 'mp4'],
    ['matroska', 'mkv'],
    ['mpegts', 'ts'],
    ['m2ts', 'ts'],
    ['oga', 'ogg'],
]);

const CODEC_ALIASES = new Map([
    ['avc', 'h264'],
    ['h265', 'hevc'],
    ['dca', 'dts'],
    ['dca-ma', 'dts'],
    ['subrip', 'srt'],
    ['ssa', 'ass'],
    ['vtt', 'webvtt'],
    ['tx3g', 'mov_text'],
    ['pgssub', 'pgs'],
    ['hdmv_pgs_subtitle', 'pgs'],
    ['dvdsub', 'vobsub'],
    ['dvd_subtitle', 'vobsub'],
    ['dvb_subtitle', 'dvbsub'],
]);

const BITMAP_SUBTITLE_CODECS = ['pgs', 'vobsub', 'dvbsub'];
const LOSSLESS_CODECS = ['flac', 'alac', 'pcm', 'ape', 'wavpack', 'truehd'];
const UNKNOWN_FORMAT = 'unknown';

export function normalizeContainer(container: string | null): string {
    const name = container?.toLowerCase() ?? UNKNOWN_FORMAT;
    return CONTAINER_ALIASES.get(name) ?? name;
}

export function normalizeCodec(codec: string | null): string {
    const name = codec?.toLowerCase() ?? UNKNOWN_FORMAT;
    return name.startsWith('pcm_') ? 'pcm' : (CODEC_ALIASES.get(name) ?? name);
}

/** `und` is ISO 639's code for an undetermined language. */
export function normalizeLanguage(languageCode: string | null): string | null {
    return languageCode === 'und' ? null : languageCode;
}

/** Takes a normalized codec. */
export function isBitmapSubtitleCodec(codec: string): boolean {
    return BITMAP_SUBTITLE_CODECS.includes(codec);
}

/** Takes a normalized codec. */
export function isLosslessCodec(codec: string): boolean {
    return LOSSLESS_CODECS.includes(codec);
}
