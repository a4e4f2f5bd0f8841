import fc from 'fast-check';
import {
    EMPTY_QUEUE,
    getCurrentEntry,
    getIndexAfterEnd,
    getNextIndex,
    getPreviousIndex,
    MAX_QUEUE_LENGTH,
    reduceQueue,
    type Queue,
    type QueueAction,
} from './queue';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };

function createQueue(trackIds: string[], ...actions: QueueAction[]): Queue {
    return actions.reduce(
        reduceQueue,
        reduceQueue(EMPTY_QUEUE, { type: 'replace', trackIds, startIndex: 0 }),
    );
}

function getTrackIds(queue: Queue): string[] {
    return queue.entries.map(entry => entry.trackId);
}

function getSortedIds(queue: Queue): number[] {
    return queue.entries.map(entry => entry.id).sort();
}

// Few distinct tracks, so that most queues repeat one.
const trackIds = fc.array(fc.constantFrom('a', 'b', 'c'), { minLength: 1, maxLength: 8 });
const index = fc.integer({ min: -1, max: 12 });
const seed = fc.nat();
const reorderAction: fc.Arbitrary<QueueAction> = fc.oneof(
    fc.record({ type: fc.constant('move' as const), fromIndex: index, toIndex: index }),
    fc.record({ type: fc.constant('shuffle' as const), seed }),
    fc.record({ type: fc.constant('unshuffle' as const) }),
);
const additionAction = fc.oneof(
    fc.record({
        type: fc.constant('insert' as const),
        trackIds,
        position: fc.constantFrom('next' as const, 'last' as const),
    }),
    fc.record({
        type: fc.constant('extend' as const),
        trackIds,
        seed,
        side: fc.constantFrom('start' as const, 'end' as const),
    }),
);
const anyAction: fc.Arbitrary<QueueAction> = fc.oneof(
    reorderAction,
    additionAction,
    fc.record({ type: fc.constantFrom('remove' as const, 'select' as const), index }),
);
const anyQueue = fc
    .tuple(trackIds, fc.array(anyAction))
    .map(([ids, actions]) => createQueue(ids, ...actions));
const nonEmptyQueue = anyQueue.filter(queue => queue.entries.length > 0);

describe('after any sequence of actions', () => {
    it('has a unique id for each entry', () => {
        fc.assert(
            fc.property(
                anyQueue,
                queue => new Set(getSortedIds(queue)).size === queue.entries.length,
            ),
            PROPERTY_OPTIONS,
        );
    });

    it('has a current entry unless it is empty', () => {
        fc.assert(
            fc.property(nonEmptyQueue, queue => getCurrentEntry(queue) !== undefined),
            PROPERTY_OPTIONS,
        );
    });

    it('loses no entry to reordering', () => {
        const property = fc.property(anyQueue, reorderAction, (queue, action) => {
            expect(getSortedIds(reduceQueue(queue, action))).toEqual(getSortedIds(queue));
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('keeps the current entry through reordering and additions', () => {
        const property = fc.property(
            nonEmptyQueue,
            fc.oneof(reorderAction, additionAction),
            (queue, action) => {
                expect(getCurrentEntry(reduceQueue(queue, action))).toBe(getCurrentEntry(queue));
            },
        );
        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('keeps the order of its entries through additions', () => {
        const property = fc.property(anyQueue, additionAction, (queue, action) => {
            const { entries } = reduceQueue(queue, action);
            expect(entries.filter(entry => queue.entries.includes(entry))).toEqual(queue.entries);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('undoes a shuffle', () => {
        const property = fc.property(anyQueue, seed, (queue, shuffleSeed) => {
            const shuffled = reduceQueue(queue, { type: 'shuffle', seed: shuffleSeed });
            expect(reduceQueue(shuffled, { type: 'unshuffle' })).toEqual(
                reduceQueue(queue, { type: 'unshuffle' }),
            );
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('plays an inserted track next', () => {
        const property = fc.property(nonEmptyQueue, queue => {
            const result = reduceQueue(queue, {
                type: 'insert',
                trackIds: ['new'],
                position: 'next',
            });
            expect(getTrackIds(result)[result.currentIndex + 1]).toBe('new');
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('reduceQueue', () => {
    it('moves an entry to the given index', () => {
        const queue = createQueue(['a', 'b', 'c', 'd'], { type: 'move', fromIndex: 1, toIndex: 3 });

        expect(getTrackIds(queue)).toEqual(['a', 'c', 'd', 'b']);
    });

    it('removes one of two entries of the same track', () => {
        const queue = createQueue(['a', 'b', 'a'], { type: 'remove', index: 2 });

        expect(getTrackIds(queue)).toEqual(['a', 'b']);
    });

    it('selects the following entry when the current one is removed', () => {
        const queue = createQueue(
            ['a', 'b', 'c'],
            { type: 'select', index: 1 },
            { type: 'remove', index: 1 },
        );

        expect(getCurrentEntry(queue)?.trackId).toBe('c');
    });

    it('produces every order of the other entries when shuffling', () => {
        const seeds = fc.sample(fc.nat(), PROPERTY_OPTIONS);

        const orders = seeds.map(value =>
            getTrackIds(createQueue(['a', 'b', 'c', 'd'], { type: 'shuffle', seed: value })).join(
                '',
            ),
        );

        expect(new Set(orders)).toEqual(new Set(['abcd', 'abdc', 'acbd', 'acdb', 'adbc', 'adcb']));
    });

    it('restores the list order of pages that arrived while shuffled', () => {
        const queue = createQueue(
            ['c', 'd'],
            { type: 'shuffle', seed: 1 },
            { type: 'extend', trackIds: ['e', 'f'], side: 'end', seed: 2 },
            { type: 'extend', trackIds: ['a', 'b'], side: 'start', seed: 3 },
            { type: 'unshuffle' },
        );

        expect(getTrackIds(queue)).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
    });

    it('holds at most 20,000 entries', () => {
        const queue = createQueue(Array(MAX_QUEUE_LENGTH - 1).fill('a'), {
            type: 'insert',
            trackIds: ['b', 'c'],
            position: 'last',
        });

        expect(queue.entries).toHaveLength(20_000);
    });
});

describe('at the last of three entries', () => {
    it.each([
        ['off', null, null],
        ['all', 0, 0],
        ['one', 0, 2],
    ] as const)(
        'repeat %s gives %s for Next and %s after the end',
        (repeatMode, nextIndex, indexAfterEnd) => {
            const queue = createQueue(
                ['a', 'b', 'c'],
                { type: 'select', index: 2 },
                { type: 'setRepeatMode', repeatMode },
            );

            expect([getNextIndex(queue), getIndexAfterEnd(queue)]).toEqual([
                nextIndex,
                indexAfterEnd,
            ]);
        },
    );
});

it('wraps Previous around when repeating all', () => {
    const queue = createQueue(['a', 'b', 'c'], { type: 'setRepeatMode', repeatMode: 'all' });

    expect(getPreviousIndex(queue)).toBe(2);
});
