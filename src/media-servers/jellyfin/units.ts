import { readNumber, readString } from '../readJson';

const TICKS_PER_MS = 10_000;

/** Jellyfin responds 400 to a fractional or negative tick count. */
export function convertMsToTicks(ms: number): number {
    return Math.max(Math.round(ms), 0) * TICKS_PER_MS;
}

export function readTicksAsMs(value: unknown): number | null {
    const ticks = readNumber(value);
    return ticks === null ? null : Math.max(Math.round(ticks / TICKS_PER_MS), 0);
}

export function readBitrateKbps(value: unknown): number | null {
    const bitsPerSecond = readNumber(value);
    return bitsPerSecond !== null && bitsPerSecond > 0 ? Math.round(bitsPerSecond / 1000) : null;
}

/** Gives epoch milliseconds, and null for the year 1, which Jellyfin sends for an unset date. */
export function readTimestamp(value: unknown): number | null {
    // ECMAScript specifies three fractional digits; Jellyfin sends up to seven.
    const timestamp = Date.parse(readString(value)?.replace(/(\.\d{3})\d+/, '$1') ?? '');
    return timestamp > 0 ? timestamp : null;
}
