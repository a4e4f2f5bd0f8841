import { screen } from '@testing-library/react-native';
import { DEFAULT_TIMEOUTS } from '@/AppConfig';
import { findBrowserProps, findDisplayedCode, openAddPlex } from '../steps/plexSignIn';
import { press } from '../support/renderApp';
import { startTestPlex } from '../support/startTestServer';

it('acceptance 3: a cancelled browser sign-in shows a code, whose approval leads to server selection', async () => {
    const plex = await startTestPlex();
    const { signInPollIntervalMs } = DEFAULT_TIMEOUTS;
    await openAddPlex(plex, { timeouts: { signInPollIntervalMs } });
    await findBrowserProps();

    await press('Close');
    plex.accountService.approvePin(await findDisplayedCode());
    plex.accountService.clearRequests();

    expect(await screen.findByRole('radio', { name: /^Living Room/ })).toBeOnTheScreen();
    // The limit of 4 s holds because the first poll after the approval, within 2 s, is the last.
    const polls = plex.accountService.requests.filter(({ path }) => path.includes('/pins/'));
    expect(polls).toHaveLength(1);
    expect(signInPollIntervalMs).toBe(2_000);
});
