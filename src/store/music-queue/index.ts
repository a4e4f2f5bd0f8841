import { createSlice } from '@reduxjs/toolkit';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';

export const musicQueueSlice = createSlice({
    name: 'musicQueue',
    initialState: { byServerId: {} },
    reducers: {},
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
});
