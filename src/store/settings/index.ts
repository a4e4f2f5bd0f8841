import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverSignedIn } from '../servers';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
    /** Null is "Original". */
    remoteBitrateCapKbps: number | null;
    prefersDirectPlay: boolean;
    isDjEnabled: boolean;
    appearance: Appearance;
    subtitleSize: 'small' | 'medium' | 'large';
    hasCompletedOnboarding: boolean;
}

const initialState: Settings = {
    remoteBitrateCapKbps: 8_000,
    prefersDirectPlay: true,
    isDjEnabled: true,
    appearance: 'system',
    subtitleSize: 'medium',
    hasCompletedOnboarding: false,
};

export const settingsSlice = createSlice({
    name: 'settings',
    initialState,
    reducers: {
        settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
            ...state,
            ...payload,
        }),
    },
    extraReducers: builder =>
        builder.addCase(serverSignedIn, state => {
            state.hasCompletedOnboarding = true;
        }),
    selectors: { selectSettings: state => state },
});

export const { settingsChanged } = settingsSlice.actions;

export const { selectSettings } = settingsSlice.selectors;
