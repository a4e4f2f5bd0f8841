import fc from 'fast-check';
import {
    clampPageWindow,
    findSlotPageIndex,
    getPageWindow,
    mapItemsByIndex,
    type LoadedPage,
} from './pageWindow';

const ITEM_INDEXES = fc.nat(50_000);
const PROPERTY_OPTIONS = { seed: 5 };

function createPage(pageIndex: number, items: string[]): LoadedPage<string> {
    return { pageIndex, page: { items, totalCount: 200 } };
}

describe('getPageWindow', () => {
    it('holds only the first page at the top of a list', () => {
        expect(getPageWindow({ firstIndex: 0, lastIndex: 11 })).toEqual({
            firstIndex: 0,
            lastIndex: 0,
        });
    });

    it('adds the next page before it is visible', () => {
        expect(getPageWindow({ firstIndex: 24, lastIndex: 35 })).toEqual({
            firstIndex: 0,
            lastIndex: 1,
        });
    });

    it('holds at most two pages for the 15 items that a phone shows', () => {
        fc.assert(
            fc.property(ITEM_INDEXES, firstIndex => {
                const pageWindow = getPageWindow({ firstIndex, lastIndex: firstIndex + 14 });
                expect(pageWindow.lastIndex - pageWindow.firstIndex).toBeLessThan(2);
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('gives a slot to the page of every item that a tablet shows', () => {
        fc.assert(
            fc.property(ITEM_INDEXES, fc.nat(120), (firstIndex, offset) => {
                const pageWindow = getPageWindow({ firstIndex, lastIndex: firstIndex + 120 });
                const pageIndexes = [0, 1, 2, 3].map(slotIndex =>
                    findSlotPageIndex(pageWindow, slotIndex),
                );
                expect(pageIndexes).toContain(Math.floor((firstIndex + offset) / 50));
            }),
            PROPERTY_OPTIONS,
        );
    });
});

describe('clampPageWindow', () => {
    it('moves to the last page of a list that has shrunk', () => {
        expect(clampPageWindow({ firstIndex: 7, lastIndex: 8 }, 100)).toEqual({
            firstIndex: 1,
            lastIndex: 1,
        });
    });

    it.each([0, null])('keeps the first page when totalCount is %s', totalCount => {
        expect(clampPageWindow({ firstIndex: 0, lastIndex: 1 }, totalCount)).toEqual({
            firstIndex: 0,
            lastIndex: 0,
        });
    });
});

describe('mapItemsByIndex', () => {
    const pagesWithDuplicate = [createPage(1, ['b', 'c']), createPage(0, ['a', 'b'])];

    it('maps a page without the pages before it', () => {
        const itemsByIndex = mapItemsByIndex([createPage(3, ['a', 'b'])]);

        expect([itemsByIndex.get(149), itemsByIndex.get(151)]).toEqual([undefined, 'b']);
    });

    it('marks the rest of a short page as absent', () => {
        expect(mapItemsByIndex([createPage(0, ['a'])]).get(49)).toBeNull();
    });

    it('shows an item that two pages repeat only once', () => {
        const items = [...mapItemsByIndex(pagesWithDuplicate, id => id).values()];

        expect(items.filter(Boolean)).toEqual(['a', 'b', 'c']);
    });

    it('keeps repeated items without getItemId', () => {
        expect([...mapItemsByIndex(pagesWithDuplicate).values()].filter(Boolean)).toEqual([
            'a',
            'b',
            'b',
            'c',
        ]);
    });
});
