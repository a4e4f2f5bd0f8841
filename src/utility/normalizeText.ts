/** Gives one line, with single spaces and none at either end. */
export function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ').trim();
}

/** Gives typed or pasted text one form: composed accents, and collapsed whitespace. */
export function normalizeText(text: string): string {
    return collapseWhitespace(text.normalize('NFC'));
}
