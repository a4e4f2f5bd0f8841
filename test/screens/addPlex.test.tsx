import { act, screen } from '@testing-library/react-native';
import { selectServers } from '@/store/servers';
import type { FakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
    approveInBrowser,
    findBrowserProps,
    findDisplayedCode,
    openAddPlex,
} from '../steps/plexSignIn';
import { press } from '../support/renderApp';
import { startTestPlex } from '../support/startTestServer';

/** No poll happens by itself during a test with these timeouts. */
const WITHOUT_POLLING = { timeouts: { signInPollIntervalMs: 600_000 } };

let plex: FakePlex;

beforeEach(async () => {
    plex = await startTestPlex();
});

async function requestCode(): Promise<string> {
    await findBrowserProps();
    await press('Use a code instead');
    return findDisplayedCode();
}

describe('the browser sign-in', () => {
    it('falls back to a code when the page fails', async () => {
        await openAddPlex(plex);

        act((await findBrowserProps()).onError);

        expect(await findDisplayedCode()).toHaveLength(4);
    });

    it('falls back to a code in place of Google sign-in', async () => {
        await openAddPlex(plex);
        const { onShouldStartLoadWithRequest } = await findBrowserProps();

        act(
            () =>
                void onShouldStartLoadWithRequest({ url: 'https://accounts.google.com/o/oauth2' }),
        );

        expect(await findDisplayedCode()).toHaveLength(4);
    });

    it('keeps an approval given just before the browser is closed', async () => {
        await openAddPlex(plex, WITHOUT_POLLING);
        await approveInBrowser(plex);

        await press('Close');

        expect(await screen.findByRole('heading', { name: 'Choose a server' })).toBeOnTheScreen();
    });
});

describe('the code screen', () => {
    it('copies the code', async () => {
        const { platform } = await openAddPlex(plex);
        const code = await requestCode();

        await press('Copy code');

        expect(platform.copiedTexts).toEqual([code]);
    });

    it('polls at once when the app becomes active', async () => {
        const { platform } = await openAddPlex(plex, WITHOUT_POLLING);
        plex.accountService.approvePin(await requestCode());

        act(() => platform.appLifecycle.setStatus('active'));

        expect(await screen.findByRole('heading', { name: 'Choose a server' })).toBeOnTheScreen();
    });

    it('replaces an expired code with one that works', async () => {
        await openAddPlex(plex);
        plex.accountService.expirePin(await requestCode());
        await screen.findByText('This code has expired');

        await press('Get a new code');
        plex.accountService.approvePin(await findDisplayedCode());

        expect(await screen.findByRole('heading', { name: 'Choose a server' })).toBeOnTheScreen();
    });

    it('offers Retry while Plex is unreachable', async () => {
        plex.accountService.setFault({ type: 'offline' });
        await openAddPlex(plex);
        await screen.findByText(/Can’t reach Plex/);
        plex.accountService.setFault(null);

        await press('Retry');

        expect(await findDisplayedCode()).toHaveLength(4);
    });
});

describe('the server picker', () => {
    it('saves a shared server and opens Home', async () => {
        await plex.addServer({ name: 'Cabin', owner: TEST_LOGINS.withoutProgress });
        const { services } = await openAddPlex(plex);
        await approveInBrowser(plex);

        await press('Cabin, Shared by ben, Local network', 'radio');
        await press('Use Cabin');

        await screen.findByRole('tab', { name: 'Home' });
        expect(selectServers(services.store.getState())).toMatchObject([
            { kind: 'plex', name: 'Cabin' },
        ]);
    });

    it('lets an offline server be chosen once Retry reaches it', async () => {
        plex.setFault({ type: 'offline' });
        await openAddPlex(plex);
        await approveInBrowser(plex);
        await screen.findByRole('radio', { name: /Offline$/, disabled: true });
        plex.setFault(null);

        await press('Retry Living Room');

        expect(
            await screen.findByRole('button', { name: 'Use Living Room', disabled: false }),
        ).toBeOnTheScreen();
    });

    it('saves nothing when the server rejects its token', async () => {
        const { platform } = await openAddPlex(plex);
        await approveInBrowser(plex);
        await screen.findByRole('button', { name: 'Use Living Room' });
        plex.revokeTokens();

        await press('Use Living Room');

        await screen.findByText('This server didn’t accept your Plex account.');
        expect(await platform.tokenStorage.getTokenRefs()).toEqual([]);
    });

    it('explains an account without servers', async () => {
        plex.accountService.servers.pop();
        await openAddPlex(plex);

        await approveInBrowser(plex);

        expect(await screen.findByText('No servers yet')).toBeOnTheScreen();
    });
});
