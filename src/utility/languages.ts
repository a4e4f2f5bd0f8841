import langs from 'langs';

/** Accepts ISO 639-1, both forms of ISO 639-2 (`deu`, `ger`) and BCP 47 tags (`de-AT`). */
function findLanguage(code: string): langs.Language | undefined {
    const primaryCode = code.toLowerCase().replace(/[-_].*/, '');
    return (
        langs.where('1', primaryCode) ??
        langs.where('2T', primaryCode) ??
        langs.where('2B', primaryCode)
    );
}

function normalizeLanguageCode(code: string | null): string | null {
    return code === null ? null : (findLanguage(code)?.['2T'] ?? code.toLowerCase());
}

export function isSameLanguage(first: string | null, second: string | null): boolean {
    return normalizeLanguageCode(first) === normalizeLanguageCode(second);
}

/** The language's name in that language, or the code in capitals when it is unknown. */
export function getLanguageName(code: string): string {
    return findLanguage(code)?.local ?? code.toUpperCase();
}
