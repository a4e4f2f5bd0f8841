const NON_ASCII = /[^ -~]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose. A phone's keyboard types the curly apostrophe. */
const REPLACEMENTS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ł: 'l',
    ı: 'i',
    '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents, for comparing and sorting text. */
export function foldText(text: string): string {
    // Hermes calls into the platform for `normalize`, which is slow over a whole library.
    if (!NON_ASCII.test(text)) {
        return text.toLowerCase();
    }
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_ACCENTS, '')
        .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character] ?? character);
}
