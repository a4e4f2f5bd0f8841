import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TrackPreference } from '@/playback/trackPreference';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';

interface TrackPreferencesState {
    /** Each server's preferences, by `getPreferenceKey`. */
    byServerId: Record<string, Record<string, TrackPreference>>;
}

interface TrackChoice {
    serverId: string;
    key: string;
    /** Merged into the saved preference. */
    preference: TrackPreference;
}

const initialState: TrackPreferencesState = { byServerId: {} };

const NO_PREFERENCE: TrackPreference = {};

export const trackPreferencesSlice = createSlice({
    name: 'trackPreferences',
    initialState,
    reducers: {
        trackChosen({ byServerId }, { payload }: PayloadAction<TrackChoice>) {
            const preferences = (byServerId[payload.serverId] ??= {});
            preferences[payload.key] = { ...preferences[payload.key], ...payload.preference };
        },
    },
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
    selectors: {
        selectTrackPreference: (state, serverId: string, key: string) =>
            state.byServerId[serverId]?.[key] ?? NO_PREFERENCE,
    },
});

export const { trackChosen } = trackPreferencesSlice.actions;

export const { selectTrackPreference } = trackPreferencesSlice.selectors;
