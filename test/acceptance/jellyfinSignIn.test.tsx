import { screen } from '@testing-library/react-native';
import { selectServers } from '@/store/servers';
import { TEST_LOGINS } from '../../dev/testLogins';
import { fillJellyfinForm } from '../steps/jellyfinSignIn';
import { press, renderApp } from '../support/renderApp';
import { startTestJellyfin } from '../support/startTestServer';

it('acceptance 1: a fresh install shows Onboarding, with no way to create an account', async () => {
    await renderApp();

    expect(await screen.findByRole('heading', { name: 'Welcome to Foyer' })).toBeOnTheScreen();
    expect(screen.getByText(/^No Foyer account/)).toBeOnTheScreen();
    expect(screen.getByText(/^You need your own server/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toEqual([
        screen.getByRole('button', { name: 'Add Plex' }),
        screen.getByRole('button', { name: 'Add Jellyfin' }),
    ]);
});

it('acceptance 2: a wrong Jellyfin password shows the error and saves no server', async () => {
    const { url } = await startTestJellyfin();
    const { platform, services } = await renderApp();
    await fillJellyfinForm({ ...TEST_LOGINS.withProgress, url, password: 'wrong' });

    await press('Connect');

    expect(await screen.findByText('Wrong username or password')).toBeOnTheScreen();
    expect(selectServers(services.store.getState())).toEqual([]);
    expect(await platform.tokenStorage.getTokenRefs()).toEqual([]);
});
