import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { PageRange } from '@/domain/library';
import { MediaServerError } from '@/media-servers/MediaServerError';
import { defineServerQuery } from '@/store/api/defineServerQuery';
import { addCleanup } from '../../../../test/support/cleanup';
import { startTestJellyfin } from '../../../../test/support/startTestServer';
import { startTestServices } from '../../../../test/support/startTestServices';
import { usePagedSource } from './usePagedSource';

const WAIT_OPTIONS = { timeout: 20_000 };

function createIds(count: number): string[] {
    return Array.from({ length: count }, (_, index) => `item-${index}`);
}

/** Renders a source over `list.ids`, which a test can change between requests. */
async function renderSource(itemCount: number) {
    const list = { ids: createIds(itemCount), isFailing: false };
    const requestedStartIndexes: number[] = [];
    const query = defineServerQuery({
        name: 'testPage',
        isStored: false,
        async fetchData(_client, { range, isReversed }: { range: PageRange; isReversed: boolean }) {
            requestedStartIndexes.push(range.startIndex);
            if (list.isFailing) {
                throw new MediaServerError('serverError', 'Status 500');
            }
            const ids = isReversed ? [...list.ids].reverse() : list.ids;
            return {
                items: ids.slice(range.startIndex, range.startIndex + range.limit),
                totalCount: ids.length,
            };
        },
    });
    const server = await startTestJellyfin();
    const { store } = await startTestServices({ signIns: [server.createSignInResult()] });
    const { result, rerender, unmount } = renderHook(
        (isReversed: boolean) =>
            usePagedSource({ query, getArgs: range => ({ range, isReversed }), getItemId: String }),
        {
            initialProps: false,
            wrapper: ({ children }: { children: ReactNode }) => (
                <Provider store={store}>{children}</Provider>
            ),
        },
    );
    addCleanup(unmount);

    const waitForItem = (index: number, id: string) =>
        waitFor(() => expect(result.current.getItem(index)).toBe(id), WAIT_OPTIONS);
    const scrollTo = (firstIndex: number) =>
        act(() => result.current.setVisibleRange({ firstIndex, lastIndex: firstIndex + 11 }));
    await waitForItem(0, 'item-0');
    return { result, rerender, list, requestedStartIndexes, waitForItem, scrollTo };
}

it('has its full length after the first page', async () => {
    const { result, requestedStartIndexes } = await renderSource(10_000);

    expect(result.current.totalCount).toBe(10_000);
    expect(requestedStartIndexes).toEqual([0]);
});

it('jumps to an index without the pages before it', async () => {
    const { scrollTo, waitForItem, requestedStartIndexes } = await renderSource(10_000);

    scrollTo(7015);

    await waitForItem(7015, 'item-7015');
    expect(requestedStartIndexes).toEqual([0, 7000]);
});

it('releases a page that the viewport has left', async () => {
    const { result, scrollTo, waitForItem } = await renderSource(10_000);

    scrollTo(7015);

    await waitForItem(7015, 'item-7015');
    expect(result.current.getItem(0)).toBeUndefined();
});

it('keeps its length when a later page fails', async () => {
    const { result, list, scrollTo } = await renderSource(10_000);
    list.isFailing = true;

    scrollTo(7015);

    await waitFor(() => expect(result.current.errorKind).toBe('serverError'), WAIT_OPTIONS);
    expect(result.current.totalCount).toBe(10_000);
});

it('keeps the items when a refresh fails', async () => {
    const { result, list } = await renderSource(100);
    list.isFailing = true;

    await act(result.current.refetch);

    await waitFor(() => expect(result.current.refreshErrorKind).toBe('serverError'), WAIT_OPTIONS);
    expect(result.current.getItem(0)).toBe('item-0');
});

it.each([
    ['added', ['new', ...createIds(100)]],
    ['deleted', createIds(100).slice(1)],
])('neither repeats nor skips an item when one is %s between pages', async (_change, ids) => {
    const { result, list, scrollTo } = await renderSource(100);
    list.ids = ids;

    scrollTo(40);

    const expectedIds = ids.slice(0, 60);
    await waitFor(
        () =>
            expect(expectedIds.map((_, index) => result.current.getItem(index))).toEqual(
                expectedIds,
            ),
        WAIT_OPTIONS,
    );
});

it('shows the end of a list that has shrunk below the viewport', async () => {
    const { list, scrollTo, waitForItem, result } = await renderSource(10_000);
    list.ids = createIds(120);

    scrollTo(7015);

    await waitForItem(119, 'item-119');
    expect(result.current.totalCount).toBe(120);
});

it('starts from the first page when its arguments change', async () => {
    const { rerender, scrollTo, waitForItem, requestedStartIndexes } = await renderSource(10_000);
    scrollTo(7015);
    await waitForItem(7015, 'item-7015');

    rerender(true);

    await waitForItem(0, 'item-9999');
    expect(requestedStartIndexes).toEqual([0, 7000, 0]);
});
