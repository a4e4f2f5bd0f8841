import {
    INDEX_LETTERS,
    type Genre,
    type Library,
    type LibraryType,
    type SortDirection,
} from '@/domain/library';
import { readNumber, readRecord, readString } from '../../readJson';
import { readRecords } from './readFields';

const LIBRARY_TYPES = new Map<unknown, LibraryType>([
    ['movie', 'movie'],
    ['show', 'show'],
    ['artist', 'music'],
]);

export function mapLibrary(value: unknown): Library | null {
    const row = readRecord(value);
    const id = readString(row.key);
    const type = LIBRARY_TYPES.get(row.type);
    if (id === null || type === undefined) {
        return null;
    }
    return { id, title: readString(row.title) ?? '', type };
}

export function mapGenre(value: unknown): Genre | null {
    const row = readRecord(value);
    const id = readString(row.key);
    const name = readString(row.title);
    return id === null || name === null ? null : { id, name };
}

/** An accented letter ranks with its base letter, and other scripts rank after Z. */
function getLetterRank(character: string): number {
    const rank = INDEX_LETTERS.indexOf(character.normalize('NFD').charAt(0).toUpperCase());
    if (rank >= 0) {
        return rank;
    }
    return /^\p{L}/u.test(character) ? INDEX_LETTERS.length : 0;
}

/** Sums the rows of a `firstCharacter` response that sort before `letter`. */
export function countItemsBeforeLetter(
    rows: unknown,
    letter: string,
    direction: SortDirection,
): number {
    const letterRank = getLetterRank(letter);
    return readRecords(rows)
        .filter(row => {
            const rank = getLetterRank(readString(row.title) ?? '#');
            return direction === 'ascending' ? rank < letterRank : rank > letterRank;
        })
        .reduce((itemCount, row) => itemCount + (readNumber(row.size) ?? 0), 0);
}
