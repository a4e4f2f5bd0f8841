import { createSlice } from '@reduxjs/toolkit';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';

export const djSlice = createSlice({
    name: 'dj',
    initialState: { byServerId: {} },
    reducers: {},
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
});
