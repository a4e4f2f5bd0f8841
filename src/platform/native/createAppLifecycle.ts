import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppStatus } from '../PlatformServices';

function mapStatus(status: AppStateStatus): AppStatus {
    return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
    return {
        getStatus: () => mapStatus(AppState.currentState),
        addListener(listener) {
            const subscription = AppState.addEventListener('change', status =>
                listener(mapStatus(status)),
            );
            return () => subscription.remove();
        },
    };
}
