import type { AppConfig, Timeouts } from '@/AppConfig';
import type { SignInResult } from '@/domain/server';
import { saveSignIn } from '@/store/servers/thunks';
import { settingsChanged, type Settings } from '@/store/settings';
import { startAppServices, type AppServices } from '@/store/startAppServices';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { TEST_TIMEOUTS } from '../fixtures/factories';
import { addCleanup } from './cleanup';

export interface TestAppOptions {
    /** Pass the same one again to restart the app on its storage. */
    platform?: FakePlatform;
    /** Saved in order before the first screen shows; the last one is active. */
    signIns?: SignInResult[];
    settings?: Partial<Settings>;
    plexUrls?: AppConfig['plexUrls'];
    djRelayUrl?: string;
    timeouts?: Partial<Timeouts>;
}

/** The app's store, clients and controllers on a fake platform, without any screen. */
export async function startTestServices({
    platform = createFakePlatform(),
    signIns = [],
    settings = {},
    plexUrls = { accountApi: '', signInPage: '' },
    djRelayUrl,
    timeouts,
}: TestAppOptions = {}): Promise<AppServices> {
    const services = await startAppServices(platform, {
        djRelayUrl: djRelayUrl ?? null,
        plexUrls,
        timeouts: { ...TEST_TIMEOUTS, ...timeouts },
    });
    addCleanup(services.dispose);
    services.store.dispatch(settingsChanged(settings));
    for (const signIn of signIns) {
        await services.store.dispatch(saveSignIn(signIn));
    }
    return services;
}
