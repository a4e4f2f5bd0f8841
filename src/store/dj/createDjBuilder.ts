import { buildPlaylist } from '@/dj/buildPlaylist';
import { type DjFailure, getDjFailure } from '@/dj/DjError';
import type { DjRequest } from '@/dj/DjRequest';
import { isPromptValid, normalizePrompt } from '@/dj/prompt';
import { throwIfCancelled } from '@/media-servers/MediaServerError';
import { createObservable, type Observable } from '@/utility/createObservable';
import { selectActiveServerId } from '../servers';
import { selectSettings } from '../settings';
import type { StoreContext } from '../types';
import { djBuildStarted, djBuildSucceeded, djPreviewToggled, selectDjEntry } from './index';

export type DjBuildState =
    | { status: 'idle' }
    /** `sampleSize` is null while the library is being read. */
    | { status: 'building'; sampleSize: number | null }
    | { status: 'failed'; failure: DjFailure };

export interface DjBuilder {
    state: Observable<DjBuildState>;
    /** Does nothing during another build or without consent. Never rejects. */
    startBuild(request: DjRequest): Promise<void>;
    /** Also clears a failure. */
    cancelBuild(): void;
}

/** Runs one server's builds. One is cancelled when that server or the AI DJ stops being active. */
export function createDjBuilder(
    { store, clients, config }: StoreContext,
    serverId: string,
): DjBuilder {
    const state = createObservable<DjBuildState>({ status: 'idle' });
    let controller = new AbortController();

    function isBuildAllowed(): boolean {
        const rootState = store.getState();
        return (
            selectActiveServerId(rootState) === serverId &&
            selectSettings(rootState).isDjEnabled &&
            selectDjEntry(rootState, serverId) !== undefined
        );
    }

    function cancelBuild(): void {
        controller.abort();
        state.setValue({ status: 'idle' });
    }

    async function runBuild(
        request: DjRequest,
        relayUrl: string,
        signal: AbortSignal,
    ): Promise<void> {
        try {
            const tracks = await buildPlaylist(request, {
                client: clients.getClient(serverId),
                relayUrl,
                timeoutMs: config.timeouts.djRequestMs,
                signal,
                onSampled: sampleSize => state.setValue({ status: 'building', sampleSize }),
            });
            throwIfCancelled(signal);
            store.dispatch(djBuildSucceeded({ serverId, result: { request, tracks } }));
            state.setValue({ status: 'idle' });
        } catch (error) {
            if (!signal.aborted) {
                store.dispatch(djPreviewToggled({ serverId, isOpen: false }));
                state.setValue({ status: 'failed', failure: getDjFailure(error) });
            }
        }
    }

    async function startBuild({ prompt, playlistLength }: DjRequest): Promise<void> {
        const isBuilding = state.getValue().status === 'building';
        if (
            isBuilding ||
            !isBuildAllowed() ||
            !isPromptValid(prompt) ||
            config.djRelayUrl === null
        ) {
            return;
        }
        const request = { prompt: normalizePrompt(prompt), playlistLength };
        controller = new AbortController();
        state.setValue({ status: 'building', sampleSize: null });
        store.dispatch(djBuildStarted({ serverId, request }));

        const unsubscribe = store.subscribe(() => {
            if (!isBuildAllowed()) {
                cancelBuild();
            }
        });
        await runBuild(request, config.djRelayUrl, controller.signal);
        unsubscribe();
    }

    return { state, startBuild, cancelBuild };
}
