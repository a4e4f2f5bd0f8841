import { screen, waitFor, within } from '@testing-library/react-native';
import { DEMO_ITEMS } from '../../dev/demo-library/demoItems';
import { findVideoProps, loadVideo, playVideoTo } from '../fakes/fakeViews';
import { press, renderSignedInApp } from '../support/renderApp';
import { SERVER_KINDS } from '../support/startTestServer';

const { title } = DEMO_ITEMS.directPlayMovie;
/** 40% of the demo movie's 10 minutes. */
const STOP_POSITION_MS = 240_000;

describe.each(SERVER_KINDS)('%s', kind => {
    it('acceptance 6: a movie stopped at 40% leads Continue Watching and resumes there', async () => {
        await renderSignedInApp(kind);
        await press(new RegExp(`^${title}, `));
        await press('Play');
        await loadVideo();
        await playVideoTo(STOP_POSITION_MS);

        await press(/^Close/);
        await press('Back');

        await waitFor(() => {
            const [firstCard] = within(screen.getByTestId('continue-watching')).getAllByRole(
                'button',
            );
            expect(firstCard).toHaveAccessibleName(`${title}, 6 min left`);
        });
        await press(`Resume ${title}`);
        const { source } = await findVideoProps();
        expect(Math.abs(source.startPosition - STOP_POSITION_MS)).toBeLessThanOrEqual(2_000);
    });
});
