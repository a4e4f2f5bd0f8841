import { createSlice } from '@reduxjs/toolkit';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';

export const trackPreferencesSlice = createSlice({
    name: 'trackPreferences',
    initialState: { byServerId: {} },
    reducers: {},
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
});
