import type { AppLifecycle } from './PlatformServices';

/** Calls `listener` each time the app becomes active. Returns the function that removes it. */
export function addActiveListener(appLifecycle: AppLifecycle, listener: () => void): () => void {
    return appLifecycle.addListener(status => status === 'active' && listener());
}
