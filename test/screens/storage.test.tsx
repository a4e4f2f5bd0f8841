import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/screens/App';
import { addCleanup } from '../support/cleanup';
import { press, renderSignedInApp } from '../support/renderApp';
import { startSignedIn } from '../support/startSignedIn';
import { startTestServices } from '../support/startTestServices';

describe('a failed storage read at launch', () => {
    async function launchWithFailedRead() {
        const { platform, dispose } = await startSignedIn('jellyfin');
        dispose();
        jest.spyOn(platform.keyValueStorage, 'getItem').mockRejectedValueOnce(
            new Error('I/O error'),
        );
        render(<App platform={platform} startServices={() => startTestServices({ platform })} />);
        return platform;
    }

    it('opens the saved server on Retry', async () => {
        await launchWithFailedRead();

        await press('Retry');

        expect(await screen.findByText('Continue Watching')).toBeOnTheScreen();
    });

    it('starts afresh after a confirmed reset', async () => {
        const platform = await launchWithFailedRead();

        await press('Reset Foyer');
        await press('Reset');

        expect(await screen.findByRole('button', { name: /Add Jellyfin/ })).toBeOnTheScreen();
        await waitFor(() => expect(platform.tokenStorage.tokens.size).toBe(0));
    });
});

it('says so when changes cannot be saved', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { platform } = await renderSignedInApp('jellyfin');
    const setItem = jest
        .spyOn(platform.keyValueStorage, 'setItem')
        .mockRejectedValue(new Error('disk full'));
    // A write that is still scheduled would otherwise log its failure after the test has ended.
    addCleanup(() => setItem.mockRestore());

    await press('Settings');
    await press(/Prefer direct play/, 'switch');

    expect(await screen.findByText(/Couldn’t save your changes/)).toBeOnTheScreen();
});
