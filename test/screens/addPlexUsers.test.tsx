import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Credentials } from '@/domain/server';
import { readCredentials } from '@/media-servers/credentials';
import { selectActiveServer, selectServers } from '@/store/servers';
import type { FakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import { PLEX_HOME_LOGINS, TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { setUpAndroidBack } from '../steps/androidBack';
import { approveInBrowser, findBrowserProps, openAddPlex } from '../steps/plexSignIn';
import { press, renderApp, type RenderedApp } from '../support/renderApp';
import { startTestPlex } from '../support/startTestServer';

const { administrator, managed, withPin } = PLEX_HOME_LOGINS;

let plex: FakePlex;

beforeEach(async () => {
    plex = await startTestPlex();
});

function renderWithLogins(...logins: TestLogin[]): Promise<RenderedApp> {
    const signIns = logins.map(login => plex.createSignInResult(login));
    return renderApp({ signIns, plexUrls: plex.accountService.plexUrls });
}

async function enterPin(pin: string): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText('PIN'), pin);
}

/** Picks the server, and returns every keychain entry once the picker has closed. */
async function finishSignIn({ platform: { tokenStorage } }: RenderedApp): Promise<Credentials[]> {
    await press('Use Living Room');
    await screen.findByRole('tab', { name: 'Home' });
    const tokenRefs = await tokenStorage.getTokenRefs();
    return Promise.all(tokenRefs.map(tokenRef => readCredentials(tokenStorage, tokenRef)));
}

function getActiveUserName({ services }: RenderedApp): string | undefined {
    return selectActiveServer(services.store.getState())?.userName;
}

describe('Plex Home', () => {
    it("keeps only the selected user's tokens", async () => {
        const app = await openAddPlex(plex);
        await approveInBrowser(plex, administrator);

        await press(managed.username);

        expect(await finishSignIn(app)).toEqual([plex.createSignInResult(managed).credentials]);
    });

    it('returns from the PIN to the users on Android Back', async () => {
        const pressAndroidBack = setUpAndroidBack();
        await openAddPlex(plex);
        await approveInBrowser(plex, administrator);
        await press('Robin, PIN required');
        await screen.findByLabelText('PIN');

        pressAndroidBack();

        expect(await screen.findByText('Who’s watching?')).toBeOnTheScreen();
    });

    it('returns from the users to Onboarding on Android Back', async () => {
        const pressAndroidBack = setUpAndroidBack();
        await openAddPlex(plex);
        await approveInBrowser(plex, administrator);
        await screen.findByText('Who’s watching?');

        pressAndroidBack();

        expect(await screen.findByRole('button', { name: /^Add Plex/ })).toBeOnTheScreen();
    });

    it('asks again after a wrong PIN', async () => {
        await openAddPlex(plex);
        await approveInBrowser(plex, administrator);
        await press('Robin, PIN required');

        await enterPin('0000');
        await screen.findByText('Wrong PIN. Try again.');
        await enterPin(withPin.pin);

        expect(await screen.findByText('Signed in to Plex as Robin.')).toBeOnTheScreen();
    });
});

describe('switching to a user with a PIN', () => {
    async function openPinSheet(): Promise<RenderedApp> {
        const app = await renderWithLogins(withPin, managed);
        await press(/Living Room/);
        await press(/Plex · Robin/);
        return app;
    }

    it('switches after the right PIN', async () => {
        const app = await openPinSheet();

        await enterPin(withPin.pin);

        await waitFor(() => expect(getActiveUserName(app)).toBe(withPin.username));
    });

    it('does not switch after a wrong PIN', async () => {
        const app = await openPinSheet();

        await enterPin('0000');

        await screen.findByText('Wrong PIN. Try again.');
        expect(getActiveUserName(app)).toBe(managed.username);
    });
});

describe('signing in again', () => {
    async function openSignInAgain(login: TestLogin): Promise<RenderedApp> {
        const signIns = [plex.createSignInResult(login)];
        plex.revokeTokens(login);
        const app = await renderApp({ signIns, plexUrls: plex.accountService.plexUrls });
        await press('Sign in again');
        return app;
    }

    it("reuses the saved server's client identifier", async () => {
        const { services } = await openSignInAgain(TEST_LOGINS.withProgress);

        const { source } = await findBrowserProps();

        const [server] = selectServers(services.store.getState());
        expect(source.uri).toContain(`clientID=${server!.clientId}&`);
    });

    it("renews a managed user's tokens after the administrator's approval", async () => {
        const app = await openSignInAgain(managed);

        await approveInBrowser(plex, administrator);

        expect(await finishSignIn(app)).toEqual([plex.createSignInResult(managed).credentials]);
    });

    it('refuses another account', async () => {
        await openSignInAgain(TEST_LOGINS.withProgress);

        await approveInBrowser(plex, TEST_LOGINS.withoutProgress);

        expect(await screen.findByText('Wrong Plex account')).toBeOnTheScreen();
    });
});
