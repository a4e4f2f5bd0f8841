import { createSlice } from '@reduxjs/toolkit';
import type { Genre, ListQuery } from '@/domain/library';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';
import type { ServerAction } from '../servers/ServerAction';

/** The Library tab and the Music tab each show one library at a time. */
export type LibraryCategory = 'video' | 'music';

export type MusicSection = 'artists' | 'albums' | 'playlists';

export interface ListOptions extends Pick<
    ListQuery,
    'sortField' | 'sortDirection' | 'isUnwatchedOnly'
> {
    genre: Genre | null;
}

interface ServerPreferences {
    selectedLibraryIds: Partial<Record<LibraryCategory, string>>;
    musicSection?: MusicSection;
    optionsByLibraryId: Record<string, ListOptions>;
}

interface LibraryPreferencesState {
    byServerId: Record<string, ServerPreferences>;
}

export const DEFAULT_LIST_OPTIONS: ListOptions = {
    sortField: 'title',
    sortDirection: 'ascending',
    genre: null,
    isUnwatchedOnly: false,
};

const initialState: LibraryPreferencesState = { byServerId: {} };

function getOrCreatePreferences(
    state: LibraryPreferencesState,
    serverId: string,
): ServerPreferences {
    return (state.byServerId[serverId] ??= { selectedLibraryIds: {}, optionsByLibraryId: {} });
}

export const libraryPreferencesSlice = createSlice({
    name: 'libraryPreferences',
    initialState,
    reducers: {
        librarySelected(
            state,
            { payload }: ServerAction<{ category: LibraryCategory; libraryId: string }>,
        ) {
            getOrCreatePreferences(state, payload.serverId).selectedLibraryIds[payload.category] =
                payload.libraryId;
        },
        musicSectionSelected(state, { payload }: ServerAction<{ section: MusicSection }>) {
            getOrCreatePreferences(state, payload.serverId).musicSection = payload.section;
        },
        listOptionsChanged(
            state,
            { payload }: ServerAction<{ libraryId: string; options: ListOptions }>,
        ) {
            getOrCreatePreferences(state, payload.serverId).optionsByLibraryId[payload.libraryId] =
                payload.options;
        },
    },
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
    selectors: {
        selectLibraryId: (state, serverId: string, category: LibraryCategory) =>
            state.byServerId[serverId]?.selectedLibraryIds[category] ?? null,
        selectMusicSection: (state, serverId: string) =>
            state.byServerId[serverId]?.musicSection ?? 'albums',
        selectListOptions: (state, serverId: string, libraryId: string) =>
            state.byServerId[serverId]?.optionsByLibraryId[libraryId] ?? DEFAULT_LIST_OPTIONS,
    },
});

export const { librarySelected, musicSectionSelected, listOptionsChanged } =
    libraryPreferencesSlice.actions;

export const { selectLibraryId, selectMusicSection, selectListOptions } =
    libraryPreferencesSlice.selectors;
