import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { INDEX_LETTERS } from '@/domain/library';
import type { LoggedRequest } from '../../dev/fake-servers/shared/requestLog';
import type { RenderedApp } from '../support/renderApp';
import type { TestServer } from '../support/startTestServer';

const INDEX_LETTER_HEIGHT = 16;
const IMAGE_PATH = /\/Images\/|\/photo\//;

export function findCard(title: string) {
    return screen.findByRole('button', { name: new RegExp(`^${title}(,|$)`) });
}

export function queryCard(title: string) {
    return screen.queryByRole('button', { name: new RegExp(`^${title}(,|$)`) });
}

/** The titles of the rendered movie cards, in the order of their first render. */
export function getMovieTitles(): string[] {
    return screen
        .queryAllByRole('button', { name: /^[^,]+, \d{4}\b/ })
        .map(
            card =>
                String(card.props.accessibilityLabel ?? card.props['aria-label']).split(',')[0] ??
                '',
        );
}

/** Touches a letter of an ascending alphabet index. */
export function selectLetter(letter: string): void {
    const y = (INDEX_LETTERS.indexOf(letter) + 0.5) * INDEX_LETTER_HEIGHT;
    act(() =>
        fireGestureHandler(getByGestureTestId('alphabetIndex'), [
            { state: State.BEGAN, y },
            { state: State.ACTIVE, y },
            { state: State.END, y },
        ]),
    );
}

export function getDataRequests(server: TestServer): LoggedRequest[] {
    return server.requests.filter(request => !IMAGE_PATH.test(request.path));
}

/** Takes the device off the network and launches the app again on its storage. */
export function restartOffline({
    server,
    platform,
    restart,
}: RenderedApp & { server: TestServer }): Promise<RenderedApp> {
    server.setFault({ type: 'offline' });
    act(() => platform.network.setState({ isConnected: false }));
    return restart();
}
