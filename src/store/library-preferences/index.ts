import { createSlice } from '@reduxjs/toolkit';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';

export const libraryPreferencesSlice = createSlice({
    name: 'libraryPreferences',
    initialState: { byServerId: {} },
    reducers: {},
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
});
