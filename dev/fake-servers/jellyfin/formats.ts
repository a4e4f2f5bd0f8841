import { createHash } from 'node:crypto';
import { HttpError } from '../shared/HttpError';

const TICKS_PER_MS = 10_000;

const ID_PREFIX = 'f0e1d2c3b4a5968778695a4b';
const ID_PATTERN = /^[0-9a-f]{32}$/;

/** Jellyfin's 32 hexadecimal digits for an id of the demo model. */
export function formatId({ id }: { id: number }): string {
    return ID_PREFIX + id.toString(16).padStart(8, '0');
}

/** The dashed form that generated URLs contain. */
export function formatGuid(entity: { id: number }): string {
    return formatId(entity).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Accepts both forms. A well-formed id from elsewhere gives -1, which no entity has. */
export function parseId(text: unknown): number {
    const digits = String(text).replaceAll('-', '').toLowerCase();
    if (!ID_PATTERN.test(digits)) {
        throw new HttpError(400, `Malformed id: ${text}`);
    }
    return digits.startsWith(ID_PREFIX) ? parseInt(digits.slice(ID_PREFIX.length), 16) : -1;
}

/** ISO 8601 with seven fractional digits. */
export function formatDate(epochMs: number): string {
    return new Date(epochMs).toISOString().replace('Z', '0000Z');
}

/** 32 hexadecimal digits that depend on `text` only. */
export function createDigest(text: string): string {
    return createHash('md5').update(text).digest('hex');
}

export function parseTicksAsMs(ticks: unknown): number {
    if (typeof ticks !== 'number' || !Number.isInteger(ticks) || ticks < 0) {
        throw new HttpError(400, `Ticks must be a non-negative integer, received ${ticks}`);
    }
    return ticks / TICKS_PER_MS;
}

export function formatTicks(durationMs: number): number {
    return Math.round(durationMs * TICKS_PER_MS);
}
