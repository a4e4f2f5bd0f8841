import { mapRows, readNumber, readRecord, readString } from '../../readJson';

export type Fields = Readonly<Record<string, unknown>>;

/** Plex Media Server wraps every body in this object. */
export function readContainer(body: unknown): Fields {
    return readRecord(readRecord(body).MediaContainer);
}

export function readRecords(value: unknown): Fields[] {
    return mapRows(value, row => readRecord(row));
}

export function readFirstRecord(value: unknown): Fields {
    return readRecords(value)[0] ?? {};
}

/** Reads a list such as `Genre` or `Director`. */
export function readTags(value: unknown): string[] {
    return mapRows(value, row => readString(readRecord(row).tag));
}

/** Converts epoch seconds to epoch milliseconds. */
export function readTimestamp(value: unknown): number | null {
    const seconds = readNumber(value);
    return seconds === null ? null : seconds * 1000;
}

/** Without a leading slash, a path appended to the base URL could name another host. */
export function readServerPath(value: unknown): string | null {
    return readString(value)?.match(/^\/(?!\/)[^?#]*/)?.[0] ?? null;
}
