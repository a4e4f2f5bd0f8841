import Fuse from 'fuse.js';
import { SEARCH_GROUPS, type MediaItem, type SearchGroup } from '@/domain/items';
import { foldText } from '@/utility/foldText';

/** fuse.js compares the query with every item that it gets, so it gets only the prefilter's best. */
const MAX_CANDIDATE_COUNT = 200;
const GROUP_CANDIDATE_COUNT = Math.floor(MAX_CANDIDATE_COUNT / SEARCH_GROUPS.length);
const GROUP_RESULT_COUNT = 20;
/** The share of the query's characters that may be wrong: one typo from four characters on. */
const TYPO_THRESHOLD = 0.3;
/** fuse.js makes one more pass over every item for each 32 characters of a query. */
const MAX_PATTERN_LENGTH = 32;
const INDEXING_BATCH_SIZE = 1_000;
const WORD_SEPARATORS = /[\s,.:;!?"()[\]/-]+/g;
/** Thai, Japanese and Chinese have no spaces, so each of their characters counts as a word. */
const UNSPACED_CHARACTERS = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

interface IndexEntry {
    item: MediaItem;
    /** The normalized title and artist. */
    text: string;
}

interface GroupIndex {
    /** Shortest text first. */
    entries: IndexEntry[];
    entryIndexesByTrigram: Map<string, number[]>;
}

export type SearchIndex = GroupIndex[];

function createSearchText(text: string): string {
    const words = foldText(text).replaceAll("'", '').replace(UNSPACED_CHARACTERS, ' $& ');
    return words.replace(WORD_SEPARATORS, ' ').trim();
}

/** The padding gives the start and the end of the text a trigram, like those of any other word. */
function getTrigrams(text: string): Set<string> {
    const paddedText = ` ${text} `;
    const trigrams = new Set<string>();
    for (let index = 0; index < text.length; index += 1) {
        trigrams.add(paddedText.slice(index, index + 3));
    }
    return trigrams;
}

function createEntry(item: MediaItem): IndexEntry {
    const artistName = 'artistName' in item ? item.artistName : null;
    return { item, text: createSearchText(`${item.title} ${artistName ?? ''}`) };
}

async function visitInBatches<Value>(
    values: Value[],
    visit: (value: Value, index: number) => void,
): Promise<void> {
    for (const [index, value] of values.entries()) {
        visit(value, index);
        if ((index + 1) % INDEXING_BATCH_SIZE === 0) {
            await new Promise<void>(resolve => setTimeout(resolve, 0));
        }
    }
}

async function createGroupIndex(items: MediaItem[]): Promise<GroupIndex> {
    const entries: IndexEntry[] = [];
    await visitInBatches(items, item => entries.push(createEntry(item)));
    entries.sort((first, second) => first.text.length - second.text.length);

    const entryIndexesByTrigram = new Map<string, number[]>();
    await visitInBatches(entries, ({ text }, entryIndex) => {
        for (const trigram of getTrigrams(text)) {
            const entryIndexes = entryIndexesByTrigram.get(trigram);
            if (entryIndexes) {
                entryIndexes.push(entryIndex);
            } else {
                entryIndexesByTrigram.set(trigram, [entryIndex]);
            }
        }
    });
    return { entries, entryIndexesByTrigram };
}

/** Works in batches, because indexing a full cache at once would block input for over a second. */
export function createSearchIndex(items: MediaItem[]): Promise<SearchIndex> {
    return Promise.all(
        SEARCH_GROUPS.map(group => createGroupIndex(items.filter(item => item.type === group))),
    );
}

/** The entries that share the most trigrams with the query. A typo changes at most four of them. */
function selectCandidates(
    { entries, entryIndexesByTrigram }: GroupIndex,
    trigrams: Set<string>,
): IndexEntry[] {
    const matchCounts = new Uint16Array(entries.length);
    for (const trigram of trigrams) {
        for (const entryIndex of entryIndexesByTrigram.get(trigram) ?? []) {
            matchCounts[entryIndex] = (matchCounts[entryIndex] ?? 0) + 1;
        }
    }

    const candidateIndexes: number[] = [];
    for (let matchCount = trigrams.size; matchCount > 0; matchCount -= 1) {
        let entryIndex = matchCounts.indexOf(matchCount);
        while (entryIndex !== -1 && candidateIndexes.length < GROUP_CANDIDATE_COUNT) {
            candidateIndexes.push(entryIndex);
            entryIndex = matchCounts.indexOf(matchCount, entryIndex + 1);
        }
    }
    return candidateIndexes.flatMap(entryIndex => entries[entryIndex] ?? []);
}

function findNearMatches(candidates: IndexEntry[], query: string): IndexEntry[] {
    const fuse = new Fuse(candidates, {
        keys: ['text'],
        threshold: TYPO_THRESHOLD,
        ignoreLocation: true,
    });
    return fuse.search(query.slice(0, MAX_PATTERN_LENGTH)).map(result => result.item);
}

/** Returns the best matches first, at most 20 per group. Near matches appear only without exact ones. */
export function findIndexedItems(index: SearchIndex, text: string): Map<SearchGroup, MediaItem[]> {
    const query = createSearchText(text);
    const trigrams = getTrigrams(query);
    const candidates = index.flatMap(groupIndex => selectCandidates(groupIndex, trigrams));
    const exactMatches = candidates.filter(candidate => candidate.text.includes(query));
    const matches = exactMatches.length > 0 ? exactMatches : findNearMatches(candidates, query);
    const items = matches.map(entry => entry.item);
    return new Map(
        SEARCH_GROUPS.map(group => [
            group,
            items.filter(item => item.type === group).slice(0, GROUP_RESULT_COUNT),
        ]),
    );
}
