import { createSlice } from '@reduxjs/toolkit';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';

export const recentSearchesSlice = createSlice({
    name: 'recentSearches',
    initialState: { byServerId: {} },
    reducers: {},
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
});
