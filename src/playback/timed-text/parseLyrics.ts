import type { LyricLine, LyricsDocument } from '@/domain/playback';
import { collapseWhitespace } from '@/utility/normalizeText';

/** A long song with a timestamp on every word takes about 30,000 characters and 300 lines. */
export const MAX_LYRICS_LENGTH = 200_000;
const MAX_LYRIC_LINE_COUNT = 2_000;

/** `[mm:ss]`, with optional hours before it and a fraction after a period or a comma. */
const TIME_TAG =
    /\[\s*(?:(\d{1,2}):(?=\d+:\d+[.,]))?(\d{1,3}):(\d{1,2})(?:[.,:](\d{1,3}))?\s*\]\s*/y;
const WORD_TIME_TAG = /<\d{1,3}:\d{1,2}(?:[.,:]\d{1,3})?>/g;
const OFFSET_TAG = /^\[offset:\s*([+-]?\d{1,7})\s*\]$/i;
/** Only the format's own tags, because plain lyrics have headings such as `[Chorus: Both]`. */
const METADATA_TAG = /^\[(?:al|ar|au|by|id|la|length|lr|offset|re|ti|tool|ve|#):.*\]$/i;

function readTimeMs([, hours, minutes, seconds, fraction = '']: RegExpExecArray): number {
    const totalSeconds = (Number(hours ?? 0) * 60 + Number(minutes)) * 60 + Number(seconds);
    return totalSeconds * 1_000 + Number(fraction.padEnd(3, '0'));
}

function cleanText(text: string): string {
    return collapseWhitespace(text.replace(WORD_TIME_TAG, ''));
}

/** A row with several time tags, such as a chorus, gives a line for each. */
function parseRow(row: string, offsetMs: number): LyricLine[] {
    const timeTag = new RegExp(TIME_TAG);
    const timesMs: number[] = [];
    let textIndex = 0;
    for (let match = timeTag.exec(row); match; match = timeTag.exec(row)) {
        // A positive offset makes the lines appear earlier.
        timesMs.push(Math.max(0, readTimeMs(match) - offsetMs));
        textIndex = timeTag.lastIndex;
    }
    const text = cleanText(row.slice(textIndex));
    return timesMs.length === 0
        ? [{ text, startMs: null }]
        : timesMs.map(startMs => ({ text, startMs }));
}

function parseLrc(text: string): LyricLine[] {
    if (text.length > MAX_LYRICS_LENGTH) {
        throw new RangeError(
            `Lyrics have ${text.length} characters; the limit is ${MAX_LYRICS_LENGTH}`,
        );
    }
    const rows = text.split(/\r\n|[\r\n]/).map(row => row.trim());
    const offsetRow = rows.find(row => OFFSET_TAG.test(row));
    const offsetMs = Number(offsetRow?.match(OFFSET_TAG)?.[1] ?? 0);
    return rows.filter(row => !METADATA_TAG.test(row)).flatMap(row => parseRow(row, offsetMs));
}

/** Removes empty lines at both ends, and all but one of a run of them. */
function removeExtraGaps(lines: LyricLine[]): LyricLine[] {
    const lastTextIndex = lines.map(line => line.text !== '').lastIndexOf(true);
    return lines
        .slice(0, lastTextIndex + 1)
        .filter((line, index) => line.text !== '' || Boolean(lines[index - 1]?.text));
}

/**
 * Returns lines that are either all timed, in order of time, or all untimed. An empty `text` is
 * a pause or a stanza break. Throws a `RangeError` beyond the size limits.
 */
export function parseLyrics(lyrics: LyricsDocument): LyricLine[] {
    const parsed =
        lyrics.format === 'lrc'
            ? parseLrc(lyrics.text)
            : lyrics.lines.map(line => ({ ...line, text: cleanText(line.text) }));
    const timed = parsed.filter(line => line.startMs !== null);
    timed.sort((first, second) => (first.startMs ?? 0) - (second.startMs ?? 0));
    const lines = removeExtraGaps(timed.length > 0 ? timed : parsed);
    if (lines.length > MAX_LYRIC_LINE_COUNT) {
        throw new RangeError(
            `Lyrics have ${lines.length} lines; the limit is ${MAX_LYRIC_LINE_COUNT}`,
        );
    }
    return lines;
}

/** The index of the line being sung; -1 before the first line and in untimed lyrics. */
export function findActiveLineIndex(lines: LyricLine[], positionMs: number): number {
    return lines.filter(({ startMs }) => startMs !== null && startMs <= positionMs).length - 1;
}
