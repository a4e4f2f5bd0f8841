import type { Page, PageRange } from '@/domain/library';

/** The page size of a list that is read whole, and not shown page by page. */
export const BULK_PAGE_SIZE = 500;

export async function fetchAllItems<Item>(
    fetchPage: (range: PageRange) => Promise<Page<Item>>,
): Promise<Item[]> {
    const allItems: Item[] = [];
    for (let startIndex = 0; ; startIndex += BULK_PAGE_SIZE) {
        const { items, totalCount } = await fetchPage({ startIndex, limit: BULK_PAGE_SIZE });
        allItems.push(...items);
        if (startIndex + BULK_PAGE_SIZE >= totalCount) {
            return allItems;
        }
    }
}
