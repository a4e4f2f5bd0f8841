import type { FakePlex } from '../../../dev/fake-servers/plex/startFakePlex';
import type { TestLogin } from '../../../dev/testLogins';
import { TEST_CLIENT_CONTEXT } from '../../fixtures/clientContext';
import type { ContractTarget } from '../ContractTarget';

export function createFakePlexTarget(plex: FakePlex, login: TestLogin): ContractTarget {
    const signInResult = plex.createSignInResult(login);
    return {
        context: { ...TEST_CLIENT_CONTEXT, plexUrls: plex.accountService.plexUrls },
        signIn: async () => signInResult,
        close: plex.close,
    };
}
