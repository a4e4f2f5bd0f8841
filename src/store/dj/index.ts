import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_DJ_REQUEST, type DjRequest } from '@/dj/DjRequest';
import type { Track } from '@/domain/items';
import { serverRemoved } from '../servers';
import { deleteServerEntry } from '../servers/deleteServerEntry';
import type { ServerAction } from '../servers/ServerAction';

export interface DjResult {
    request: DjRequest;
    tracks: Track[];
}

/** A saved server has one after its user accepts the privacy note. */
export interface DjEntry {
    consentedAt: number;
    /** Also when it failed or was cancelled. */
    lastRequest: DjRequest;
    lastResult: DjResult | null;
    isPreviewOpen: boolean;
}

interface DjState {
    byServerId: Record<string, DjEntry>;
}

const initialState: DjState = { byServerId: {} };

function updateEntry(state: DjState, serverId: string, changes: Partial<DjEntry>): void {
    const entry = state.byServerId[serverId];
    if (entry) {
        Object.assign(entry, changes);
    }
}

export const djSlice = createSlice({
    name: 'dj',
    initialState,
    reducers: {
        djConsentGiven(state, { payload }: ServerAction<{ consentedAt: number }>) {
            state.byServerId[payload.serverId] ??= {
                consentedAt: payload.consentedAt,
                lastRequest: DEFAULT_DJ_REQUEST,
                lastResult: null,
                isPreviewOpen: false,
            };
        },
        djBuildStarted(state, { payload }: ServerAction<{ request: DjRequest }>) {
            updateEntry(state, payload.serverId, { lastRequest: payload.request });
        },
        djBuildSucceeded(state, { payload }: ServerAction<{ result: DjResult }>) {
            updateEntry(state, payload.serverId, {
                lastResult: payload.result,
                isPreviewOpen: true,
            });
        },
        djPreviewToggled(state, { payload }: ServerAction<{ isOpen: boolean }>) {
            updateEntry(state, payload.serverId, { isPreviewOpen: payload.isOpen });
        },
        djTrackRemoved(
            state,
            { payload: { serverId, trackId } }: ServerAction<{ trackId: string }>,
        ) {
            const result = state.byServerId[serverId]?.lastResult;
            if (result) {
                const tracks = result.tracks.filter(({ id }) => id !== trackId);
                updateEntry(state, serverId, {
                    lastResult: tracks.length > 0 ? { ...result, tracks } : null,
                });
            }
        },
    },
    extraReducers: builder => builder.addCase(serverRemoved, deleteServerEntry),
    selectors: {
        /** Undefined until the privacy note is accepted for this server. */
        selectDjEntry: (state, serverId: string) => state.byServerId[serverId],
    },
});

export const {
    djConsentGiven,
    djBuildStarted,
    djBuildSucceeded,
    djPreviewToggled,
    djTrackRemoved,
} = djSlice.actions;

export const { selectDjEntry } = djSlice.selectors;
