import type { Server } from '@/domain/server';
import { api } from '../api';
import { selectActiveServer } from '../servers';
import type { AppStore, ThunkExtra } from '../types';

/**
 * Keeps the active server's connection current: it selects a URL at launch, on a switch, on a
 * network change and on return to the foreground, and probes an offline server until it responds.
 * Returns the function that stops it.
 */
export function monitorConnections(
    store: AppStore,
    { platform, config, clients }: ThunkExtra,
): () => void {
    let activeServer: Server | undefined;

    function connectActiveServer(): void {
        if (activeServer) {
            // A failure is recorded in the server's status.
            void Promise.allSettled([clients.getConnection(activeServer.id).connect()]);
        }
    }

    function verifyConnections(): void {
        clients.invalidateConnections();
        connectActiveServer();
    }

    function handleStoreChange(): void {
        const previous = activeServer;
        activeServer = selectActiveServer(store.getState());
        if (!activeServer) {
            return;
        }
        const hasSwitched = activeServer.id !== previous?.id;
        const hasRecovered = activeServer.status === 'online' && previous?.status === 'offline';
        if (hasSwitched || hasRecovered) {
            connectActiveServer();
            store.dispatch(api.util.invalidateTags([{ type: 'Server', id: activeServer.id }]));
        }
    }

    const timer = setInterval(() => {
        if (activeServer?.status === 'offline' && platform.appLifecycle.getStatus() === 'active') {
            connectActiveServer();
        }
    }, config.timeouts.reconnectIntervalMs);

    const removers = [
        store.subscribe(handleStoreChange),
        platform.network.addListener(verifyConnections),
        platform.appLifecycle.addListener(status => {
            // This also repeats a probe that failed while iOS showed its local-network prompt.
            if (status === 'active') {
                verifyConnections();
                store.dispatch(api.util.invalidateTags(['Progress']));
            }
        }),
    ];
    handleStoreChange();

    return () => {
        clearInterval(timer);
        removers.forEach(remove => remove());
    };
}
