import { act, renderHook } from '@testing-library/react-native';
import { mapSearchGroups, type MediaItem, SEARCH_GROUPS, type SearchGroup } from '@/domain/items';
import type { SearchClient } from '@/media-servers/MediaServerClient';
import { MediaServerError } from '@/media-servers/MediaServerError';
import { createMovie } from '../../../test/fixtures/factories';
import { useServerSearch } from './useServerSearch';

type GroupResponse = MediaItem[] | Promise<never>;

interface PendingSearch {
    signal: AbortSignal;
    resolvers: Map<SearchGroup, (response: GroupResponse) => void>;
}

const OLD_MOVIES = [createMovie({ title: 'Old' })];
const NEW_MOVIES = [createMovie({ title: 'New' })];

function renderSearch() {
    const searches: PendingSearch[] = [];
    const client: SearchClient = {
        findItems(_text, signal) {
            const resolvers: PendingSearch['resolvers'] = new Map();
            const deferResponse = (group: SearchGroup) =>
                new Promise<MediaItem[]>(resolve => resolvers.set(group, resolve));
            searches.push({ signal, resolvers });
            return mapSearchGroups(deferResponse);
        },
    };
    const sendResponse = (
        searchIndex: number,
        group: SearchGroup,
        createResponse: () => GroupResponse,
    ) => act(async () => searches[searchIndex]!.resolvers.get(group)!(createResponse()));
    return {
        searches,
        sendResponse,
        ...renderHook((text: string) => useServerSearch(client, text), { initialProps: 'old' }),
    };
}

it('shows a group while the others are pending', async () => {
    const { result, sendResponse } = renderSearch();

    await sendResponse(0, 'movie', () => OLD_MOVIES);

    expect(result.current.itemsByGroup.get('movie')).toEqual(OLD_MOVIES);
    expect(result.current.isLoading).toBe(true);
});

it('stops loading when every group has settled', async () => {
    const { result, sendResponse } = renderSearch();

    for (const group of SEARCH_GROUPS) {
        await sendResponse(0, group, () => []);
    }

    expect(result.current.isLoading).toBe(false);
});

it('cancels a superseded search', () => {
    const { searches, rerender } = renderSearch();

    rerender('new');

    expect(searches.map(search => search.signal.aborted)).toEqual([true, false]);
});

it('ignores a superseded response that arrives last', async () => {
    const { result, rerender, sendResponse } = renderSearch();
    rerender('new');

    await sendResponse(1, 'movie', () => NEW_MOVIES);
    await sendResponse(0, 'movie', () => OLD_MOVIES);

    expect(result.current.itemsByGroup.get('movie')).toEqual(NEW_MOVIES);
});

it('keeps the other groups when one fails', async () => {
    const { result, sendResponse } = renderSearch();

    await sendResponse(0, 'movie', () => OLD_MOVIES);
    await sendResponse(0, 'track', () =>
        Promise.reject(new MediaServerError('serverError', 'Status 500')),
    );

    expect(result.current.errorKind).toBe('serverError');
    expect(result.current.itemsByGroup.get('movie')).toEqual(OLD_MOVIES);
});
