import { createSlice } from '@reduxjs/toolkit';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';
import type { ServerAction } from '../servers/ServerAction';

const MAX_SEARCH_COUNT = 10;
const NO_SEARCHES: string[] = [];

interface RecentSearchesState {
    /** Newest first. */
    byServerId: Record<string, string[]>;
}

type SearchAction = ServerAction<{ text: string }>;

const initialState: RecentSearchesState = { byServerId: {} };

function excludeSearch(searches: string[] = [], text: string): string[] {
    return searches.filter(search => search.toLowerCase() !== text.toLowerCase());
}

export const recentSearchesSlice = createSlice({
    name: 'recentSearches',
    initialState,
    reducers: {
        searchRecorded(state, { payload: { serverId, text } }: SearchAction) {
            const otherSearches = excludeSearch(state.byServerId[serverId], text);
            state.byServerId[serverId] = [text, ...otherSearches].slice(0, MAX_SEARCH_COUNT);
        },
        searchRemoved(state, { payload: { serverId, text } }: SearchAction) {
            state.byServerId[serverId] = excludeSearch(state.byServerId[serverId], text);
        },
        searchesCleared: deleteServerEntry,
    },
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
    selectors: {
        selectRecentSearches: (state, serverId: string) =>
            state.byServerId[serverId] ?? NO_SEARCHES,
    },
});

export const { searchRecorded, searchRemoved, searchesCleared } = recentSearchesSlice.actions;

export const { selectRecentSearches } = recentSearchesSlice.selectors;
