import { createSlice, type Middleware } from '@reduxjs/toolkit';
import { PAUSE, REHYDRATE } from 'redux-persist';
import { readRecord } from '@/media-servers/readJson';

export const storageSlice = createSlice({
    name: 'storage',
    initialState: { hasReadFailed: false, hasWriteFailed: false },
    reducers: {
        storageReadFailed(state) {
            state.hasReadFailed = true;
        },
        storageWriteFailed(state) {
            state.hasWriteFailed = true;
        },
    },
    selectors: {
        selectHasReadFailed: state => state.hasReadFailed,
        selectHasWriteFailed: state => state.hasWriteFailed,
    },
});

export const { storageWriteFailed } = storageSlice.actions;

export const { selectHasReadFailed, selectHasWriteFailed } = storageSlice.selectors;

/** redux-persist would overwrite a slice that it failed to read with the slice's initial state. */
export const pauseOnReadFailure: Middleware = () => next => action => {
    const { type, err } = readRecord(action);
    if (type === REHYDRATE && err) {
        next({ type: PAUSE });
        next(storageSlice.actions.storageReadFailed());
    }
    return next(action);
};
