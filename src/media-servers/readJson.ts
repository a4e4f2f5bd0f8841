// Servers differ by version: any field can be absent, null or of another type, and Plex sends
// numbers and booleans as strings. These readers never throw.

/** An object with the field names of `Dto` and no guarantee about their values. */
export type Unverified<Dto> = { readonly [Key in keyof Dto]?: unknown };

function isObject(value: unknown): value is object {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Gives an empty object for any other value. */
export function readRecord<Dto = Record<string, unknown>>(value: unknown): Unverified<Dto> {
    return isObject(value) ? value : {};
}

export function readArray(value: unknown): unknown[] {
    return Array.isArray(value) ? value : [];
}

/** Maps each row of an array, and skips the rows for which `mapRow` returns null. */
export function mapRows<Row>(
    value: unknown,
    mapRow: (row: unknown, index: number) => Row | null,
): Row[] {
    return readArray(value)
        .map((row, index) => mapRow(row, index))
        .filter(row => row !== null);
}

/** Converts a number, and gives null for an empty string. */
export function readString(value: unknown): string | null {
    if (typeof value === 'number') {
        return String(value);
    }
    return typeof value === 'string' && value !== '' ? value : null;
}

export function readNumber(value: unknown): number | null {
    const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
    return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

export function readBoolean(value: unknown): boolean {
    return value === true || value === 1 || value === '1' || value === 'true';
}
