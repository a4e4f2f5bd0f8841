import type { Server } from '@/domain/server';
import { createServerConnection } from '@/media-servers/createServerConnection';
import { writeCredentials } from '@/media-servers/credentials';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import type { AccountContext } from '@/media-servers/plex/account/requestAccount';
import { createPlexClient } from '@/media-servers/plex/createPlexClient';
import { createPlexProtocol } from '@/media-servers/plex/createPlexProtocol';
import type { FakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { createServer, TEST_DEVICE, TEST_TIMEOUTS } from '../factories';
import { createFakeNetwork } from '../fakes/createFakeNetwork';
import { createMemoryTokenStorage } from '../fakes/createMemoryStorage';

export function createAccountContext(plex: FakePlex, clientId = 'client'): AccountContext {
    const { plexUrls } = plex.accountService;
    return { clientId, plexUrls, device: TEST_DEVICE, timeouts: TEST_TIMEOUTS };
}

/** A client on a real connection, without the store. */
export async function connectToFakePlex(
    plex: FakePlex,
    login: TestLogin = TEST_LOGINS.withoutProgress,
): Promise<MediaServerClient> {
    const context = createAccountContext(plex);
    const signInResult = plex.createSignInResult(login);
    const server: Server = createServer(signInResult.server);
    const tokenStorage = createMemoryTokenStorage();
    await writeCredentials(tokenStorage, server.tokenRef, signInResult.credentials);
    const connection = createServerConnection({
        getServer: () => server,
        onEvent: () => undefined,
        protocol: createPlexProtocol(context),
        timeouts: context.timeouts,
        tokenStorage,
        network: createFakeNetwork(),
    });
    return createPlexClient(connection, context);
}
