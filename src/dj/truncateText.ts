import { collapseWhitespace } from '@/utility/normalizeText';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Gives one line of at most `maxLength` UTF-16 code units, without a split surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
    return collapseWhitespace(text).slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trim();
}
