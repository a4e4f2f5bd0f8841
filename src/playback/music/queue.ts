import { insertAtRandom, shuffleValues } from './shuffle';

export const MAX_QUEUE_LENGTH = 20_000;

export type RepeatMode = 'off' | 'all' | 'one';

export interface QueueEntry {
    /** Tells two entries of the same track apart. */
    id: number;
    trackId: string;
}

export interface Queue {
    /** In the order of playback, which is also the order shown. */
    entries: QueueEntry[];
    /** The entry ids in the order that turning shuffle off restores. Null while shuffle is off. */
    unshuffledIds: number[] | null;
    nextEntryId: number;
    /** 0 in an empty queue. */
    currentIndex: number;
    repeatMode: RepeatMode;
}

export type QueueAction =
    | { type: 'replace'; trackIds: string[]; startIndex: number }
    | { type: 'insert'; trackIds: string[]; position: 'next' | 'last' }
    /** Adds more of the list that is playing. A shuffled queue mixes them into its upcoming part. */
    | { type: 'extend'; trackIds: string[]; side: 'start' | 'end'; seed: number }
    | { type: 'move'; fromIndex: number; toIndex: number }
    | { type: 'remove'; index: number }
    | { type: 'select'; index: number }
    | { type: 'shuffle'; seed: number }
    | { type: 'unshuffle' }
    | { type: 'setRepeatMode'; repeatMode: RepeatMode };

type ActionOf<Type> = Extract<QueueAction, { type: Type }>;

export const EMPTY_QUEUE: Queue = {
    entries: [],
    unshuffledIds: null,
    nextEntryId: 0,
    currentIndex: 0,
    repeatMode: 'off',
};

export function getCurrentEntry(queue: Queue): QueueEntry | undefined {
    return queue.entries[queue.currentIndex];
}

/** The index that Next selects; null at the end of a queue that does not repeat. */
export function getNextIndex({ entries, currentIndex, repeatMode }: Queue): number | null {
    if (currentIndex + 1 < entries.length) {
        return currentIndex + 1;
    }
    return repeatMode === 'off' || entries.length === 0 ? null : 0;
}

/** The index that plays when the current track ends. */
export function getIndexAfterEnd(queue: Queue): number | null {
    return queue.repeatMode === 'one' ? queue.currentIndex : getNextIndex(queue);
}

export function getPreviousIndex({ entries, currentIndex, repeatMode }: Queue): number | null {
    if (currentIndex > 0) {
        return currentIndex - 1;
    }
    return repeatMode === 'all' && entries.length > 0 ? entries.length - 1 : null;
}

function getIds(entries: QueueEntry[]): number[] {
    return entries.map(entry => entry.id);
}

function insertAt<Value>(values: Value[], index: number, additions: Value[]): Value[] {
    return values.slice(0, index).concat(additions, values.slice(index));
}

/** Leaves out the tracks that would exceed `MAX_QUEUE_LENGTH`. */
function createEntries(queue: Queue, trackIds: string[]): QueueEntry[] {
    return trackIds
        .slice(0, MAX_QUEUE_LENGTH - queue.entries.length)
        .map((trackId, offset) => ({ id: queue.nextEntryId + offset, trackId }));
}

/** Sets a new order, in which the current entry stays current. */
function setEntries(queue: Queue, entries: QueueEntry[]): Queue {
    const currentId = getCurrentEntry(queue)?.id;
    const currentIndex = entries.findIndex(entry => entry.id === currentId);
    return { ...queue, entries, currentIndex: Math.max(currentIndex, 0) };
}

function addEntries(
    queue: Queue,
    additions: QueueEntry[],
    { entries, unshuffledIndex }: { entries: QueueEntry[]; unshuffledIndex: number },
): Queue {
    const { unshuffledIds, nextEntryId } = queue;
    return {
        ...setEntries(queue, entries),
        unshuffledIds: unshuffledIds && insertAt(unshuffledIds, unshuffledIndex, getIds(additions)),
        nextEntryId: nextEntryId + additions.length,
    };
}

function selectEntry(queue: Queue, index: number): Queue {
    return queue.entries[index] ? { ...queue, currentIndex: index } : queue;
}

function replaceTracks(
    { repeatMode }: Queue,
    { trackIds, startIndex }: ActionOf<'replace'>,
): Queue {
    const entries = createEntries(EMPTY_QUEUE, trackIds);
    return selectEntry(
        { ...EMPTY_QUEUE, entries, nextEntryId: entries.length, repeatMode },
        startIndex,
    );
}

function insertTracks(queue: Queue, { trackIds, position }: ActionOf<'insert'>): Queue {
    const { entries, currentIndex, unshuffledIds } = queue;
    const additions = createEntries(queue, trackIds);
    if (position === 'last') {
        return addEntries(queue, additions, {
            entries: entries.concat(additions),
            unshuffledIndex: entries.length,
        });
    }
    const currentId = getCurrentEntry(queue)?.id;
    return addEntries(queue, additions, {
        entries: insertAt(entries, currentIndex + 1, additions),
        unshuffledIndex: (unshuffledIds ?? []).findIndex(id => id === currentId) + 1,
    });
}

function extendTracks(queue: Queue, { trackIds, side, seed }: ActionOf<'extend'>): Queue {
    const { entries, currentIndex } = queue;
    const additions = createEntries(queue, trackIds);
    const unshuffledIndex = side === 'start' ? 0 : entries.length;
    if (queue.unshuffledIds === null) {
        return addEntries(queue, additions, {
            entries: insertAt(entries, unshuffledIndex, additions),
            unshuffledIndex,
        });
    }
    const upcoming = insertAtRandom(entries.slice(currentIndex + 1), additions, seed);
    return addEntries(queue, additions, {
        entries: entries.slice(0, currentIndex + 1).concat(upcoming),
        unshuffledIndex,
    });
}

function moveEntry(queue: Queue, { fromIndex, toIndex }: ActionOf<'move'>): Queue {
    const moved = queue.entries[fromIndex];
    if (!moved || !queue.entries[toIndex] || fromIndex === toIndex) {
        return queue;
    }
    const others = queue.entries.filter(entry => entry !== moved);
    return setEntries(queue, insertAt(others, toIndex, [moved]));
}

/** Removing the current entry selects the one after it, or the first if it was the last. */
function removeEntry(queue: Queue, index: number): Queue {
    const removed = queue.entries[index];
    if (!removed) {
        return queue;
    }
    const entries = queue.entries.filter(entry => entry !== removed);
    const unshuffledIds = queue.unshuffledIds?.filter(id => id !== removed.id) ?? null;
    const remaining = { ...setEntries(queue, entries), unshuffledIds };
    return index === queue.currentIndex ? selectEntry(remaining, index) : remaining;
}

/** The current entry comes first, so that every other entry is still to be played. */
function shuffleEntries(queue: Queue, seed: number): Queue {
    const current = getCurrentEntry(queue);
    if (!current) {
        return queue;
    }
    const others = queue.entries.filter(entry => entry !== current);
    return {
        ...setEntries(queue, [current, ...shuffleValues(others, seed)]),
        unshuffledIds: queue.unshuffledIds ?? getIds(queue.entries),
    };
}

function unshuffleEntries(queue: Queue): Queue {
    if (queue.unshuffledIds === null) {
        return queue;
    }
    const entriesById = new Map(queue.entries.map(entry => [entry.id, entry]));
    const entries = queue.unshuffledIds.flatMap(id => entriesById.get(id) ?? []);
    return { ...setEntries(queue, entries), unshuffledIds: null };
}

/** Ignores an index outside the queue. `entries` keeps its identity unless the order changes. */
export function reduceQueue(queue: Queue, action: QueueAction): Queue {
    switch (action.type) {
        case 'replace':
            return replaceTracks(queue, action);
        case 'insert':
            return insertTracks(queue, action);
        case 'extend':
            return extendTracks(queue, action);
        case 'move':
            return moveEntry(queue, action);
        case 'remove':
            return removeEntry(queue, action.index);
        case 'select':
            return selectEntry(queue, action.index);
        case 'shuffle':
            return shuffleEntries(queue, action.seed);
        case 'unshuffle':
            return unshuffleEntries(queue);
        case 'setRepeatMode':
            return { ...queue, repeatMode: action.repeatMode };
    }
}
