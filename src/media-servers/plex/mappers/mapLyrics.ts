import type { LyricLine, LyricsDocument } from '@/domain/playback';
import { readNumber, readString } from '../../readJson';
import { readStreams } from './mapStreams';
import {
    readContainer,
    readFirstRecord,
    readRecords,
    readServerPath,
    type Fields,
} from './readFields';

/** Prefers synchronized lyrics. */
export function findLyricsPath(metadata: Fields): string | null {
    const part = readFirstRecord(readFirstRecord(metadata.Media).Part);
    const streams = readStreams(part, 'lyrics');
    const stream = streams.find(({ format }) => format === 'lrc') ?? streams[0];
    return readServerPath(stream?.key);
}

function parseContainer(text: string): Fields | null {
    try {
        return readContainer(JSON.parse(text));
    } catch {
        return null;
    }
}

function mapLines(rows: Fields[]): LyricLine[] {
    // Plex omits an offset of 0, also in synchronized lyrics.
    const isSynchronized = rows.some(row => readNumber(row.startOffset) !== null);
    return rows.map(row => ({
        text: readRecords(row.Span)
            .map(span => readString(span.text) ?? '')
            .join(''),
        startMs: isSynchronized ? (readNumber(row.startOffset) ?? 0) : null,
    }));
}

/** The body is either JSON or the text of the lyrics file. */
export function mapLyrics(text: string): LyricsDocument | null {
    const container = parseContainer(text);
    if (container === null) {
        return text.trim() === '' ? null : { format: 'lrc', text };
    }
    const lines = mapLines(readRecords(readFirstRecord(container.Lyrics).Line));
    return lines.length > 0 ? { format: 'lines', lines } : null;
}
