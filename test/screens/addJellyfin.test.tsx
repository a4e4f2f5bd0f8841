import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { selectServers } from '@/store/servers';
import type { FakeJellyfinOptions } from '../../dev/fake-servers/jellyfin/startFakeJellyfinServer';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { setUpAndroidBack } from '../steps/androidBack';
import { fillJellyfinForm, readQuickConnectCode } from '../steps/jellyfinSignIn';
import { press, pressTwice, renderApp } from '../support/renderApp';
import { startTestJellyfin } from '../support/startTestServer';

const LOGIN = TEST_LOGINS.withoutProgress;
const SIGN_IN_PATH = '/Users/AuthenticateByName';

async function openFilledForm(options?: FakeJellyfinOptions, login: TestLogin = LOGIN) {
    const server = await startTestJellyfin(options);
    const app = await renderApp();
    await fillJellyfinForm({ ...login, url: server.url });
    return { ...app, server };
}

async function expectHome(): Promise<void> {
    expect(await screen.findByText('Nothing in progress yet')).toBeOnTheScreen();
}

describe('with a password', () => {
    it('signs in once after a double tap, and opens Home', async () => {
        const { server } = await openFilledForm();

        await pressTwice('Connect');

        await expectHome();
        expect(server.requests.filter(({ path }) => path === SIGN_IN_PATH)).toHaveLength(1);
    });

    it.each([
        [{ version: '10.8.13' }, LOGIN, 'Server version unsupported'],
        [{ status: 'starting' }, LOGIN, 'The server is starting up'],
        [{}, TEST_LOGINS.disabled, 'This account can’t sign in right now'],
        [{}, { ...LOGIN, username: ' ' }, 'Enter your username'],
    ] as const)('keeps the input beside error %#', async (options, login, message) => {
        const { server } = await openFilledForm(options, login);

        await press('Connect');

        expect(await screen.findByText(message)).toBeOnTheScreen();
        expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(server.url);
        expect(screen.getByLabelText('Password')).toHaveDisplayValue(login.password);
    });

    it('saves no server when secure storage fails', async () => {
        const { platform, services } = await openFilledForm();
        jest.spyOn(platform.tokenStorage, 'setToken').mockRejectedValue(new Error('Locked'));

        await press('Connect');

        expect(await screen.findByText(/secure storage isn’t available/)).toBeOnTheScreen();
        expect(selectServers(services.store.getState())).toEqual([]);
    });

    it('cancels the sign-in when the user goes back', async () => {
        const { server } = await openFilledForm();
        server.setFault({ type: 'timeout', path: SIGN_IN_PATH });
        await press('Connect');
        await waitFor(() => expect(server.requests.at(-1)?.path).toBe(SIGN_IN_PATH));

        await press('Back');

        await waitFor(() => expect(server.requests.at(-1)?.endedAt).not.toBeNull());
    });
});

describe('after a LAN failure on iOS', () => {
    async function failOnLan() {
        const app = await openFilledForm();
        app.server.setFault({ type: 'offline' });
        await press('Connect');
        await screen.findByText('Server not found');
        return app;
    }

    it('offers the system settings', async () => {
        await failOnLan();

        await press('Settings');

        expect(Linking.openSettings).toHaveBeenCalled();
    });

    it('tries again when the app becomes active', async () => {
        const { server, platform } = await failOnLan();
        server.setFault(null);

        act(() => platform.appLifecycle.setStatus('active'));

        await expectHome();
    });
});

describe('with Quick Connect', () => {
    it('opens Home once the copied code is approved', async () => {
        const { server, platform } = await openFilledForm();
        await press('Use Quick Connect');
        await press('Copy code');

        server.approveQuickConnect(platform.copiedTexts[0]!, LOGIN);

        await expectHome();
    });

    it('replaces an expired code', async () => {
        const { server } = await openFilledForm();
        await press('Use Quick Connect');
        await readQuickConnectCode();
        server.expireQuickConnectCodes();
        await screen.findByText('This code has expired');

        await press('Get a new code');
        await screen.findByText('Waiting for approval');
        server.approveQuickConnect(await readQuickConnectCode(), LOGIN);

        await expectHome();
    });

    it('returns to the filled form', async () => {
        await openFilledForm();
        await press('Use Quick Connect');

        await press('Use a password instead');

        expect(await screen.findByLabelText('Username')).toHaveDisplayValue(LOGIN.username);
    });

    it('returns to the filled form on Android Back', async () => {
        const pressAndroidBack = setUpAndroidBack();
        await openFilledForm();
        await press('Use Quick Connect');
        await readQuickConnectCode();

        pressAndroidBack();

        expect(await screen.findByLabelText('Username')).toHaveDisplayValue(LOGIN.username);
    });
});

describe('signing in again', () => {
    async function openSignInAgain() {
        const server = await startTestJellyfin();
        const signIn = server.createSignInResult(LOGIN);
        server.revokeTokens();
        const { services } = await renderApp({ signIns: [signIn] });
        await press('Sign in again');
        fireEvent.changeText(await screen.findByLabelText('Password'), LOGIN.password);
        return { server, services, clientId: signIn.server.clientId };
    }

    it('needs only the password, and keeps the saved server and its device id', async () => {
        const { services, clientId } = await openSignInAgain();
        const id = selectServers(services.store.getState())[0]?.id;

        await press('Connect');

        await expectHome();
        expect(selectServers(services.store.getState())).toMatchObject([{ id, clientId }]);
    });

    it('returns to Home after Quick Connect', async () => {
        const { server } = await openSignInAgain();
        await press('Use Quick Connect');

        server.approveQuickConnect(await readQuickConnectCode(), LOGIN);

        await expectHome();
    });

    it('sends no password to a different server at the saved address', async () => {
        const { server } = await openSignInAgain();
        server.updateSettings({ machineId: 'another-machine' });

        await press('Connect');

        expect(await screen.findByText('A different server is at this address')).toBeOnTheScreen();
        expect(server.requests.map(({ path }) => path)).not.toContain(SIGN_IN_PATH);
    });
});
