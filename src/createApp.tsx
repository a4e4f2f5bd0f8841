import type { ComponentType, ReactNode } from 'react';
import type { AppConfig } from './AppConfig';
import type { PlatformServices } from './platform/PlatformServices';
import { App } from './screens/App';
import { startAppServices, type AppServices } from './store/startAppServices';

/** The composition root: binds an entry point's services and settings to the app. */
export function createApp(platform: PlatformServices, config: AppConfig): ComponentType {
    const startServices = (): Promise<AppServices> => startAppServices(platform, config);

    return function Foyer(): ReactNode {
        return <App platform={platform} startServices={startServices} />;
    };
}
