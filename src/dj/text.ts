const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Gives one line of at most `maxLength` UTF-16 code units, without a split surrogate pair. */
export function normalizeText(text: string, maxLength: number): string {
    return text
        .replace(/\s+/g, ' ')
        .trim()
        .slice(0, maxLength)
        .replace(TRAILING_HIGH_SURROGATE, '')
        .trim();
}
