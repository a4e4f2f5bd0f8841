import { normalizeText } from '@/utility/normalizeText';

const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export type ParsedSearch = { status: 'valid'; text: string } | { status: 'tooShort' | 'tooLong' };

/** Normalizes typed or pasted text, and checks its length in code points. */
export function parseSearchText(input: string): ParsedSearch {
    const text = normalizeText(input);
    const characterCount = [...text].length;
    if (characterCount < MIN_SEARCH_LENGTH) {
        return { status: 'tooShort' };
    }
    return characterCount > MAX_SEARCH_LENGTH ? { status: 'tooLong' } : { status: 'valid', text };
}
