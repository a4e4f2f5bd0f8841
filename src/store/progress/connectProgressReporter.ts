import {
    createProgressReporter,
    type PersistentProgressReporter,
} from '@/playback/createProgressReporter';
import type { PendingProgressStore } from '@/playback/pendingProgress';
import { api } from '../api';
import { selectServer } from '../servers';
import type { StoreContext } from '../types';
import { pendingProgressDeleted, pendingProgressSaved, selectPendingProgress } from './index';

function createPendingStore({ store, flushState }: StoreContext): PendingProgressStore {
    return {
        getEntries: serverId => selectPendingProgress(store.getState(), serverId),
        async saveEntry(serverId, entry) {
            // Removing a server ends its playback, whose stop report follows the removal.
            if (selectServer(store.getState(), serverId)) {
                store.dispatch(pendingProgressSaved({ serverId, entry }));
                await flushState();
            }
        },
        async deleteEntry(serverId, itemId) {
            store.dispatch(pendingProgressDeleted({ serverId, itemId }));
            await flushState();
        },
    };
}

/** Resends a server's pending reports each time its connection is verified, as it is at launch. */
export function connectProgressReporter(
    context: StoreContext,
): PersistentProgressReporter & { dispose(): void } {
    const { store, clients } = context;
    const reporter = createProgressReporter({
        getClient: serverId => clients.getClient(serverId).progress,
        pendingStore: createPendingStore(context),
        onProgressChange: () => store.dispatch(api.util.invalidateTags(['Progress'])),
    });
    const resendingServerIds = new Set<string>();
    let connectionTypes = store.getState().connections.byServerId;

    /** A failed resend verifies the connection again, which must not start another one. */
    async function resendOnce(serverId: string): Promise<void> {
        if (!resendingServerIds.has(serverId)) {
            resendingServerIds.add(serverId);
            await reporter.resendPendingProgress(serverId);
            resendingServerIds.delete(serverId);
        }
    }

    const dispose = store.subscribe(() => {
        const previousTypes = connectionTypes;
        connectionTypes = store.getState().connections.byServerId;
        for (const [serverId, type] of Object.entries(connectionTypes)) {
            if (type && !previousTypes[serverId]) {
                void resendOnce(serverId);
            }
        }
    });

    return { ...reporter, dispose };
}
