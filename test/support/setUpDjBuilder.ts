import type { Timeouts } from '@/AppConfig';
import type { ServerKind } from '@/domain/server';
import { djConsentGiven, selectDjEntry, type DjEntry } from '@/store/dj';
import { createDjBuilder, type DjBuilder } from '@/store/dj/createDjBuilder';
import type { AppServices } from '@/store/startAppServices';
import type { DemoLibrary } from '../../dev/demo-library/model';
import type { FakeDjRelay } from '../../dev/fake-servers/dj-relay/startFakeDjRelay';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { signInToServer } from './startSignedIn';
import { startTestDjRelay } from './startTestDjRelay';
import { startTestServer, type TestServer } from './startTestServer';

interface DjOptions {
    kind?: ServerKind;
    library?: DemoLibrary;
    timeouts?: Partial<Timeouts>;
    hasConsent?: boolean;
}

export interface DjTestContext {
    builder: DjBuilder;
    relay: FakeDjRelay;
    server: TestServer;
    serverId: string;
    services: AppServices;
    platform: FakePlatform;
    getEntry(): DjEntry | undefined;
}

/** The real store and clients, with a fake media server and a fake relay. */
export async function setUpDjBuilder({
    kind = 'jellyfin',
    library,
    timeouts,
    hasConsent = true,
}: DjOptions = {}): Promise<DjTestContext> {
    const server = await startTestServer(kind, { library });
    const relay = await startTestDjRelay();
    const services = await signInToServer(server, { djRelayUrl: relay.url, timeouts });
    const { store, serverId, platform } = services;
    if (hasConsent) {
        store.dispatch(djConsentGiven({ serverId, consentedAt: Date.now() }));
    }
    return {
        builder: createDjBuilder(services, serverId),
        relay,
        server,
        serverId,
        services,
        platform,
        getEntry: () => selectDjEntry(store.getState(), serverId),
    };
}
