import { screen } from '@testing-library/react-native';
import type { WebViewProps } from '@/platform/components';
import type { FakePlex } from '../../dev/fake-servers/plex/startFakePlex';
import type { TestLogin } from '../../dev/testLogins';
import { press, renderApp, type RenderedApp, type RenderOptions } from '../support/renderApp';

/** Renders a fresh install and opens the browser sign-in. */
export async function openAddPlex(
    plex: FakePlex,
    options: RenderOptions = {},
): Promise<RenderedApp> {
    const app = await renderApp({ ...options, plexUrls: plex.accountService.plexUrls });
    await press(/^Add Plex/);
    return app;
}

export async function findBrowserProps(): Promise<WebViewProps> {
    const { source, onLoadEnd, onError, onShouldStartLoadWithRequest } = (
        await screen.findByTestId('web-view')
    ).props;
    return { source, onLoadEnd, onError, onShouldStartLoadWithRequest };
}

export async function approveInBrowser(plex: FakePlex, login?: TestLogin): Promise<void> {
    const { source } = await findBrowserProps();
    plex.accountService.approvePin(/[?&]code=(\w+)/.exec(source.uri)?.[1] ?? '', login);
}

/** The four characters on the code screen, which its label separates with spaces. */
export async function findDisplayedCode(): Promise<string> {
    const cells = await screen.findByRole('img', { name: /^\w( \w){3}$/ });
    return cells.props['aria-label'].replaceAll(' ', '');
}
