import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DJ_FAILURE_MESSAGE, openDj, renderAppWithDj, submitPrompt } from '../steps/dj';
import { press } from '../support/renderApp';
import { SERVER_KINDS } from '../support/startTestServer';

it('acceptance 10: the privacy note must be accepted before the first use', async () => {
    await renderAppWithDj('jellyfin');

    await press('AI DJ', 'tab');

    expect(await screen.findByText('What is sent')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Build' })).toBeNull();

    await press('Accept and continue');

    expect(await screen.findByRole('button', { name: 'Build' })).toBeOnTheScreen();
});

it('acceptance 10: turning the AI DJ off in Settings hides its tab', async () => {
    await renderAppWithDj('jellyfin');
    await screen.findByRole('tab', { name: 'AI DJ' });
    await press('Settings');

    fireEvent.press(await screen.findByRole('switch', { name: /^AI DJ/ }));

    await waitFor(() => expect(screen.queryByRole('tab', { name: 'AI DJ' })).toBeNull());
});

describe.each(SERVER_KINDS)('on %s', kind => {
    it('acceptance 11: 3 valid ids show the failure message and play nothing', async () => {
        const { relay, platform } = await openDj(kind);
        relay.setScenario('threeIds');

        await submitPrompt();

        expect(await screen.findByText(DJ_FAILURE_MESSAGE)).toBeOnTheScreen();
        expect(relay.bodies).toHaveLength(1);
        expect(platform.audioPlayer.source).toBeNull();
    });
});
