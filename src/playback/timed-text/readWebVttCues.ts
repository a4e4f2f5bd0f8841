import { parse } from 'node-webvtt';
import type { RawCue } from './subtitleCue';
import { formatTimestamp, parseTimestamp, TIMESTAMP_PATTERN } from './timestamps';

const TIMING_LINE = new RegExp(`^(${TIMESTAMP_PATTERN})\\s*-->\\s*(${TIMESTAMP_PATTERN})(\\s.*)?$`);

function isTimingLine(line: string): boolean {
    return /^-?\d{1,3}:/.test(line) && line.includes('-->');
}

function isCueNumber(lines: string[], index: number): boolean {
    const isDoubleSpaced = !lines[index - 1] && !lines[index + 1];
    const nextLine = lines[index + (isDoubleSpaced ? 2 : 1)] ?? '';
    return /^\d+$/.test(lines[index] ?? '') && isTimingLine(nextLine);
}

/** A malformed line becomes a comment, which drops its cue and no other. */
function normalizeTimingLine(line: string): string {
    const [, start, end, settings = ''] = TIMING_LINE.exec(line) ?? [];
    if (!start || !end) {
        return 'NOTE';
    }
    const times = [start, end].map(timestamp => formatTimestamp(parseTimestamp(timestamp)));
    return times.join(' --> ') + settings;
}

/** node-webvtt needs a header, exact timestamps and one blank line before each cue. */
function convertToStrictWebVtt(lines: string[]): string {
    // SRT has no comment blocks, so a blank line there does not end a cue's text.
    const isWebVtt = lines[0]?.startsWith('WEBVTT');
    const body = lines.flatMap((line, index) => {
        if (isTimingLine(line)) {
            return ['', normalizeTimingLine(line)];
        }
        const isDropped = isCueNumber(lines, index) || (line === '' && !isWebVtt);
        return isDropped ? [] : line.replaceAll('-->', '--&gt;');
    });
    return ['WEBVTT', '', ...body].join('\n');
}

/** `line` is a percentage of the height, or a line number that counts from the top unless negative. */
function isInTopHalf(settings: string): boolean {
    const [, value, unit] = /\bline:([\d.]+)(%?)/.exec(settings) ?? [];
    return Number(value) < (unit === '%' ? 50 : 8);
}

/** Reads WebVTT, and SRT, which differs only in its header and its decimal comma. */
export function readWebVttCues(lines: string[]): RawCue[] {
    return parse(convertToStrictWebVtt(lines), { strict: false }).cues.map(cue => ({
        startMs: Math.round(cue.start * 1000),
        endMs: Math.round(cue.end * 1000),
        text: cue.text,
        isTop: isInTopHalf(cue.styles),
        isItalic: false,
    }));
}
