import { createMusicController } from '@/playback/music/createMusicController';
import type { MusicController, MusicStore } from '@/playback/music/MusicController';
import type { ProgressReporter } from '@/playback/ProgressReporter';
import { selectActiveServerId } from '../servers';
import type { StoreContext } from '../types';
import {
    positionSaved,
    queueChanged,
    queueCleared,
    selectQueue,
    selectSavedPosition,
} from './index';

function createMusicStore({ store, platform, flushState }: StoreContext): MusicStore {
    function flushInBackground(): void {
        if (platform.appLifecycle.getStatus() === 'background') {
            void flushState();
        }
    }

    return {
        getActiveServerId: () => selectActiveServerId(store.getState()),
        getQueue: () => selectQueue(store.getState()),
        setQueue(serverId, queue) {
            store.dispatch(queue ? queueChanged(queue) : queueCleared(serverId));
            flushInBackground();
        },
        getPosition: () => selectSavedPosition(store.getState()),
        setPosition(serverId, position) {
            store.dispatch(positionSaved({ serverId, ...position }));
            flushInBackground();
        },
        addServerChangeListener(listener) {
            let serverId = selectActiveServerId(store.getState());
            return store.subscribe(() => {
                const previousServerId = serverId;
                serverId = selectActiveServerId(store.getState());
                if (serverId !== previousServerId) {
                    listener();
                }
            });
        },
    };
}

export function connectMusicController(
    context: StoreContext,
    progressReporter: ProgressReporter,
): MusicController {
    const { platform, clients } = context;
    return createMusicController({
        store: createMusicStore(context),
        audioPlayer: platform.audioPlayer,
        audioOutput: platform.audioOutput,
        network: platform.network,
        progressReporter,
        getDeviceCapabilities: () => platform.getDeviceCapabilities(),
        getClient: clients.getClient,
        getConnection: clients.getConnection,
    });
}
