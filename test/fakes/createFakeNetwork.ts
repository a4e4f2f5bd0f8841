import type { Network, NetworkState } from '@/platform/PlatformServices';
import { createEmitter } from '@/utility/createEmitter';

export interface FakeNetwork extends Network {
    /** Applies the change and notifies the listeners. */
    setState(change: Partial<NetworkState>): void;
}

export function createFakeNetwork(): FakeNetwork {
    const { addListener, emit } = createEmitter<NetworkState>();
    let state: NetworkState = { isConnected: true, isCellular: false };
    return {
        getState: async () => state,
        addListener,
        setState(change) {
            state = { ...state, ...change };
            emit(state);
        },
    };
}
