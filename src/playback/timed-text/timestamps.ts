/** The source of a pattern without groups: optional hours, and a fraction after a dot or a comma. */
export const TIMESTAMP_PATTERN = '(?:\\d{1,3}:)?\\d{1,2}:\\d{1,2}(?:[.,]\\d{1,6})?';

const TIMESTAMP = new RegExp(`^${TIMESTAMP_PATTERN}$`);

/** Returns milliseconds, or NaN for text that is no timestamp. */
export function parseTimestamp(text: string): number {
    if (!TIMESTAMP.test(text)) {
        return NaN;
    }
    const fields = text.replace(',', '.').split(':');
    return Math.round(fields.reduce((seconds, field) => seconds * 60 + Number(field), 0) * 1000);
}

/** WebVTT's form, "HH:MM:SS.mmm". */
export function formatTimestamp(timeMs: number): string {
    const hours = String(Math.floor(timeMs / 3_600_000)).padStart(2, '0');
    return `${hours}:${new Date(timeMs).toISOString().slice(14, 23)}`;
}
