import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectActiveServer, selectServers } from '@/store/servers';
import { selectSettings } from '@/store/settings';
import { TEST_LOGINS } from '../../dev/testLogins';
import { getImageSources } from '../fakes/fakeViews';
import { press, renderApp, renderSignedInApp } from '../support/renderApp';
import { startTestJellyfin } from '../support/startTestServer';

const EMPTY_HOME_TEXT = 'Nothing in progress yet';

async function openServerMenu(name: RegExp) {
    await press('Settings');
    await press(name);
}

async function switchServer(name: RegExp) {
    await press(/^Switch server\./);
    await press(name);
}

describe('Server Switcher', () => {
    it('shows the reachability of each server', async () => {
        const [cabin, livingRoom] = [
            await startTestJellyfin({ name: 'Cabin' }),
            await startTestJellyfin(),
        ];
        const { platform } = await renderApp({
            signIns: [cabin.createSignInResult(), livingRoom.createSignInResult()],
        });
        cabin.setFault({ type: 'offline' });
        act(() => platform.network.setState({}));

        await press(/^Switch server\./);

        expect(await screen.findByRole('button', { name: /^Cabin.*Offline/ })).toBeOnTheScreen();
        expect(
            await screen.findByRole('button', { name: /^Living Room.*Online · Local/ }),
        ).toBeOnTheScreen();
    });

    it('never shows the previous user’s progress after a switch', async () => {
        const server = await startTestJellyfin();
        const logins = [TEST_LOGINS.withoutProgress, TEST_LOGINS.withProgress];
        await renderApp({ signIns: logins.map(server.createSignInResult) });
        await screen.findAllByText(/min left/);
        server.setFault({ type: 'timeout', path: '/UserItems/Resume' });

        await switchServer(/Jellyfin · ben/);

        await screen.findByText('Recently Added in Movies');
        await waitFor(() => expect(screen.queryByText(/min left/)).toBeNull());
    });
});

describe('a revoked token', () => {
    it('leads to a prefilled sign-in that keeps the saved server', async () => {
        const app = await renderSignedInApp('jellyfin');
        const serverId = selectActiveServer(app.services.store.getState())?.id;
        app.server.revokeTokens();
        const { services } = await app.restart();

        await press('Sign in again');
        expect(await screen.findByDisplayValue('ana')).toBeOnTheScreen();
        fireEvent.changeText(screen.getByLabelText('Password'), TEST_LOGINS.withProgress.password);
        await press('Connect');

        expect(
            await screen.findByRole('button', { name: /Living Room, Online/ }),
        ).toBeOnTheScreen();
        expect(selectServers(services.store.getState()).map(({ id }) => id)).toEqual([serverId]);
    });
});

describe('another server at the saved address', () => {
    it('receives no token, and no artwork request', async () => {
        const server = await startTestJellyfin();
        const app = await renderApp({ signIns: [server.createSignInResult()] });
        await screen.findByText('Recently Added in Movies');
        await waitFor(() =>
            expect(server.requests.every(request => request.endedAt !== null)).toBe(true),
        );
        server.updateSettings({ machineId: 'f'.repeat(32) });
        server.clearRequests();

        await app.restart();
        await screen.findByRole('button', { name: /Living Room, Offline/ });
        await waitFor(() => expect(getImageSources()).not.toEqual([]));

        expect(JSON.stringify(server.requests)).not.toMatch(/Token=|ApiKey/);
        expect(getImageSources().filter(source => source.cache !== 'cacheOnly')).toEqual([]);
    });
});

describe('Settings', () => {
    it('keeps the remote quality cap across a restart', async () => {
        const app = await renderSignedInApp('jellyfin');
        await press('Settings');

        await press(/Remote video quality/);
        await press(/4 Mbps/, 'radio');
        const { services } = await app.restart();

        expect(selectSettings(services.store.getState()).remoteBitrateCapKbps).toBe(4_000);
    });

    it('turns "Prefer direct play" off', async () => {
        const { services } = await renderSignedInApp('jellyfin');
        await press('Settings');

        await press(/Prefer direct play/, 'switch');

        expect(selectSettings(services.store.getState()).prefersDirectPlay).toBe(false);
    });

    it('shows the license of a bundled library', async () => {
        await renderSignedInApp('jellyfin');
        await press('Settings');

        await press('Open-source licenses');
        await press(/^@reduxjs\/toolkit/);

        expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
    });

    it('returns to adding a server when the last one is removed', async () => {
        await renderSignedInApp('jellyfin');
        await openServerMenu(/^Living Room, Jellyfin/);

        await press('Remove server');
        await press('Remove');

        expect(await screen.findByRole('button', { name: /Add Jellyfin/ })).toBeOnTheScreen();
    });
});

describe('Addresses', () => {
    async function saveRemoteAddress(text: string) {
        const { services } = await renderSignedInApp('jellyfin', {
            login: TEST_LOGINS.withoutProgress,
        });
        await screen.findByText(EMPTY_HOME_TEXT);
        await openServerMenu(/^Living Room, Jellyfin/);
        await press('Addresses');
        fireEvent.changeText(await screen.findByLabelText('Remote address'), text);
        await press('Save');
        return () => selectActiveServer(services.store.getState())?.addresses;
    }

    it('saves a second address of the same server', async () => {
        const { url } = await startTestJellyfin();

        const getAddresses = await saveRemoteAddress(` ${url}/web/#/home `);

        await screen.findByText('Addresses saved');
        expect(getAddresses()).toContainEqual({ url, type: 'remote' });
    });

    it('refuses the address of a different server', async () => {
        const { url } = await startTestJellyfin({ name: 'Cabin' });

        const getAddresses = await saveRemoteAddress(url);

        await screen.findByText('This address belongs to a different server');
        expect(getAddresses()).toHaveLength(1);
    });

    it('saves an address that does not respond only on a second press', async () => {
        const server = await startTestJellyfin();
        server.setFault({ type: 'offline' });
        const getAddresses = await saveRemoteAddress(server.url);

        await press('Save anyway');

        expect(getAddresses()).toContainEqual({ url: server.url, type: 'remote' });
    });
});
