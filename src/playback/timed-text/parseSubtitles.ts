import { parseMarkup } from './parseMarkup';
import { isAss, readAssCues } from './readAssCues';
import { readWebVttCues } from './readWebVttCues';
import type { SubtitleCue } from './subtitleCue';

/** The subtitles of a long film have about 150,000 characters. */
export const MAX_SUBTITLE_LENGTH = 5_000_000;

export type SubtitleParseResult =
    { status: 'parsed'; cues: SubtitleCue[] } | { status: 'tooLarge' | 'unreadable' };

/** Reads WebVTT, SRT, ASS or SSA, whatever the file's name says, and skips malformed cues. */
export function parseSubtitles(text: string): SubtitleParseResult {
    if (text.length > MAX_SUBTITLE_LENGTH) {
        return { status: 'tooLarge' };
    }
    // Trimming also removes a byte-order mark. A file converted to CRLF twice has two CRs.
    const lines = text
        .trim()
        .split(/\r{0,2}\n|\r/)
        .map(line => line.trim());
    const cues = (isAss(lines) ? readAssCues(lines) : readWebVttCues(lines))
        .filter(cue => cue.endMs > cue.startMs)
        .map(parseMarkup)
        .filter(cue => cue.spans.length > 0)
        .sort((first, second) => first.startMs - second.startMs);
    return cues.length > 0 ? { status: 'parsed', cues } : { status: 'unreadable' };
}
