import type { AppConfig } from '@/AppConfig';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { PersistentProgressReporter } from '@/playback/createProgressReporter';
import { api } from './api';
import { monitorConnections } from './connections/monitorConnections';
import { loadStore } from './loadStore';
import { connectMusicController } from './music-queue/connectMusicController';
import { connectProgressReporter } from './progress/connectProgressReporter';
import { deleteOrphanedData } from './servers/thunks';
import type { StoreContext } from './types';

export interface AppServices extends StoreContext {
    progressReporter: PersistentProgressReporter;
    musicController: ReturnType<typeof connectMusicController>;
    dispose(): void;
}

/** Loads the saved state, then constructs the controllers and starts what runs beside the screens. */
export async function startAppServices(
    platform: PlatformServices,
    config: AppConfig,
): Promise<AppServices> {
    const context = await loadStore(platform, config);
    const { store, flushState } = context;
    const progressReporter = connectProgressReporter(context);
    const musicController = connectMusicController(context, progressReporter);
    const stopMonitoring = monitorConnections(store, context);
    const removeLifecycleListener = platform.appLifecycle.addListener(status => {
        if (status === 'background') {
            void flushState();
        }
    });
    void store.dispatch(deleteOrphanedData());

    function dispose(): void {
        musicController.dispose();
        progressReporter.dispose();
        stopMonitoring();
        removeLifecycleListener();
        store.dispatch(api.util.resetApiState());
    }

    return { ...context, progressReporter, musicController, dispose };
}
