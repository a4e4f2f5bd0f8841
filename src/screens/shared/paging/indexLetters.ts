import type { MediaItem } from '@/domain/items';
import { INDEX_LETTERS, type SortDirection } from '@/domain/library';
import { foldText } from '@/utility/foldText';

/** The letters in the order of a list that is sorted by title in `direction`. */
export function getIndexLetters(direction: SortDirection): string[] {
    return direction === 'ascending' ? INDEX_LETTERS : [...INDEX_LETTERS].reverse();
}

/** Titles in other scripts sort after Z, so they count as Z. */
export function getItemLetter({ sortTitle }: Pick<MediaItem, 'sortTitle'>): string {
    const character = foldText(sortTitle).charAt(0);
    if (character < 'a') {
        return '#';
    }
    return character > 'z' ? 'Z' : character.toUpperCase();
}

/** The index of the first item under `letter` in sorted `items`, or where that item would be. */
export function findLetterIndex(
    items: Pick<MediaItem, 'sortTitle'>[],
    letter: string,
    direction: SortDirection,
): number {
    const letters = getIndexLetters(direction);
    const precedingLetters = new Set(letters.slice(0, letters.indexOf(letter)));
    const index = items.findIndex(item => !precedingLetters.has(getItemLetter(item)));
    return index === -1 ? items.length : index;
}
