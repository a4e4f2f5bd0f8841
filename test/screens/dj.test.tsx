import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createMusicLibrary } from '../fixtures/createMusicLibrary';
import { DJ_FAILURE_MESSAGE, openDj, renderAppWithDj, submitPrompt } from '../steps/dj';
import { press, pressTwice } from '../support/renderApp';
import { SERVER_KINDS } from '../support/startTestServer';

/** Small enough to render quickly. The titles are "Jazz 1" to "Jazz 12". */
const library = createMusicLibrary([{ genre: 'Jazz', trackCount: 12 }]);

describe('the prompt', () => {
    it('is not reached through "Not now"', async () => {
        await renderAppWithDj('jellyfin', { library });
        await press('AI DJ', 'tab');

        await press('Not now');

        expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    });

    it('disables Build below 3 characters', async () => {
        await openDj('jellyfin', { library });

        fireEvent.changeText(await screen.findByLabelText('Description'), ' ab ');

        expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled();
    });

    it('sends the chosen suggestion and length', async () => {
        const { relay } = await openDj('jellyfin', { library });

        await press('Deep focus');
        await press('50 tracks', 'radio');
        await press('Build');

        await screen.findByRole('button', { name: 'Save to server' });
        expect(relay.bodies).toMatchObject([
            { prompt: 'Deep focus, calm and instrumental', playlistLength: 50 },
        ]);
    });

    it('keeps the description after Cancel', async () => {
        const { relay } = await openDj('jellyfin', { library });
        relay.setScenario('lateResponse');
        await submitPrompt('late jazz');
        await screen.findByText('Choosing 12 of 12 tracks');

        await press('Cancel');

        expect(await screen.findByLabelText('Description')).toHaveDisplayValue('late jazz');
    });

    it('names the daily limit on a second line', async () => {
        const { relay } = await openDj('jellyfin', { library });
        relay.setFault({ type: 'status', status: 429 });

        await submitPrompt();

        expect(await screen.findByText(DJ_FAILURE_MESSAGE)).toBeOnTheScreen();
        expect(screen.getByText(/daily limit/)).toBeOnTheScreen();
    });

    it('disables Build without a network', async () => {
        const { platform } = await openDj('jellyfin', { library });
        await press('Deep focus');

        act(() => platform.network.setState({ isConnected: false }));

        expect(await screen.findByText('AI DJ needs an internet connection.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled();
    });

    it('asks for music when the library is empty', async () => {
        await openDj('jellyfin', { library: createMusicLibrary([]) });

        expect(await screen.findByText('Add music to your server first')).toBeOnTheScreen();
    });
});

describe('the preview', () => {
    it('plays the playlist', async () => {
        const { relay, platform } = await openDj('jellyfin', { library });
        await submitPrompt();

        await press('Play');

        await waitFor(() => expect(platform.audioPlayer.source).not.toBeNull());
        expect(
            await screen.findByRole('heading', { name: relay.bodies[0]?.tracks[0]?.title }),
        ).toBeOnTheScreen();
    });

    it('removes a track', async () => {
        const { relay } = await openDj('jellyfin', { library });
        await submitPrompt();
        await screen.findByText(/^5 tracks/);
        const title = relay.bodies[0]?.tracks[0]?.title ?? '';

        await press(new RegExp(`^More.* ${title}$`));
        await press('Remove from playlist');

        expect(await screen.findByText(/^4 tracks/)).toBeOnTheScreen();
        expect(screen.queryByText(title)).toBeNull();
    });

    it('builds again with the same request', async () => {
        const { relay } = await openDj('jellyfin', { library });
        await submitPrompt('late jazz');
        await screen.findByText(/^5 tracks/);
        relay.setScenario('fullLength');

        await press('Build again');

        expect(await screen.findByText(/^12 tracks/)).toBeOnTheScreen();
        expect(relay.bodies[1]?.prompt).toBe('late jazz');
    });

    it('opens again from the prompt after a restart', async () => {
        const app = await openDj('jellyfin', { library });
        await submitPrompt();
        await press('Back');
        await app.restart();
        await press('AI DJ', 'tab');

        await press('Rainy Sunday, Last playlist · 5 tracks');

        expect(await screen.findByRole('button', { name: 'Save to server' })).toBeOnTheScreen();
    });

    it.each(SERVER_KINDS)(
        'saves one playlist under the edited name on %s, also on a double tap',
        async kind => {
            const { server, relay } = await openDj(kind, { library });
            await submitPrompt();
            await press('Save to server');
            fireEvent.changeText(await screen.findByDisplayValue('Rainy Sunday'), 'Kitchen & Co.');

            await pressTwice('Save');

            await screen.findByText(/^Saved to /);
            const tracks = relay.bodies[0]?.tracks.slice(0, 5).map(({ title }) => ({ title }));
            expect(server.getUser(TEST_LOGINS.withProgress).playlists).toMatchObject([
                { title: 'Kitchen & Co.', entries: tracks?.map(track => ({ track })) },
            ]);
        },
    );
});
