import { foldText } from '@/utility/foldText';

/** Of each kind. It bounds the number of requests that one prompt causes. */
const MAX_TERM_COUNT = 4;
const MIN_NAME_LENGTH = 2;

/** Japanese and Chinese have no spaces, so each character counts as a word. */
const UNSPACED_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const DECADE_OR_YEAR = /\b(?:(19|20)?(\d0)'?s|(19\d\d|20\d\d))\b/g;

/** "20s" and earlier mean this century, and "30s" and later the last one. */
const LAST_DECADE_OF_THIS_CENTURY = 20;

const DECADES_BY_WORD = new Map([
    ['twenties', 1920],
    ['thirties', 1930],
    ['forties', 1940],
    ['fifties', 1950],
    ['sixties', 1960],
    ['seventies', 1970],
    ['eighties', 1980],
    ['nineties', 1990],
    ['noughties', 2000],
]);

/** Without "and", which a name can also spell "&". */
function splitWords(text: string): string[] {
    const words = foldText(text).replace(UNSPACED_CHARACTER, ' $& ').match(WORD) ?? [];
    return words.filter(word => word !== 'and');
}

/** Every run of consecutive words, without spaces, so that "lofi" and "lo fi" both name "Lo-Fi". */
function createPhraseKeys(prompt: string): Set<string> {
    const words = splitWords(prompt);
    const keys = new Set<string>();
    for (const startIndex of words.keys()) {
        let key = '';
        for (const word of words.slice(startIndex)) {
            key += word;
            keys.add(key);
        }
    }
    return keys;
}

function createNameKey(name: string): string {
    return splitWords(name.replace(/^the\s/i, '')).join('');
}

/** The ids of the genres or artists that the prompt names. The longest names take precedence. */
export function findNamedIds(prompt: string, candidates: { id: string; name: string }[]): string[] {
    const phraseKeys = createPhraseKeys(prompt);
    return candidates
        .map(({ id, name }) => ({ id, key: createNameKey(name) }))
        .filter(({ key }) => key.length >= MIN_NAME_LENGTH && phraseKeys.has(key))
        .sort((first, second) => second.key.length - first.key.length)
        .slice(0, MAX_TERM_COUNT)
        .map(({ id }) => id);
}

function listDecadeYears(firstYear: number): number[] {
    return Array.from({ length: 10 }, (_, index) => firstYear + index);
}

function parsePeriod([, century, decade, year]: RegExpMatchArray): number[] {
    if (year !== undefined) {
        return [Number(year)];
    }
    const impliedCentury = Number(decade) <= LAST_DECADE_OF_THIS_CENTURY ? '20' : '19';
    return listDecadeYears(Number(`${century ?? impliedCentury}${decade}`));
}

/** One list of years for each decade or single year that the prompt names. */
export function findNamedPeriods(prompt: string): number[][] {
    const numericPeriods = [...foldText(prompt).matchAll(DECADE_OR_YEAR)].map(parsePeriod);
    const spelledDecades = splitWords(prompt).flatMap(word => DECADES_BY_WORD.get(word) ?? []);
    return [...numericPeriods, ...spelledDecades.map(listDecadeYears)].slice(0, MAX_TERM_COUNT);
}
