import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import type { ServerKind } from '@/domain/server';
import { App } from '@/screens/App';
import type { AppServices } from '@/store/startAppServices';
import type { DemoLibrary } from '../../dev/demo-library/model';
import type { TestLogin } from '../../dev/testLogins';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { addCleanup } from './cleanup';
import { startTestServer, type TestServer } from './startTestServer';
import { startTestServices, type TestAppOptions } from './startTestServices';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// Real HTTP responses update the app at any time, which no `act` call can enclose.
beforeEach(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

export interface RenderOptions extends TestAppOptions {
    window?: Partial<typeof PHONE>;
}

export interface RenderedApp {
    platform: FakePlatform;
    services: AppServices;
    /** Closes the app and launches it again on the same storage. */
    restart(): Promise<RenderedApp>;
}

/** Renders the real app on a fake platform. */
export async function renderApp({ window, ...options }: RenderOptions = {}): Promise<RenderedApp> {
    const dimensions = { ...PHONE, ...window };
    Dimensions.set({ window: dimensions, screen: dimensions });
    const platform = options.platform ?? createFakePlatform();
    const services = await startTestServices({ ...options, platform });
    const { unmount } = render(<App platform={platform} startServices={async () => services} />);
    addCleanup(unmount);
    await act(services.flushState);

    async function restart(): Promise<RenderedApp> {
        await act(services.flushState);
        unmount();
        return renderApp({ ...options, window, platform, signIns: [], settings: {} });
    }

    return { platform, services, restart };
}

interface SignedInOptions extends RenderOptions {
    login?: TestLogin;
    library?: DemoLibrary;
}

/** Starts a fake server, and renders the app on Home, signed in to it. */
export async function renderSignedInApp(
    kind: ServerKind,
    { login, library, ...options }: SignedInOptions = {},
): Promise<RenderedApp & { server: TestServer }> {
    const server = await startTestServer(kind, { library });
    const app = await renderApp({
        ...options,
        signIns: [server.createSignInResult(login)],
        plexUrls: server.plexUrls,
    });
    return { ...app, server };
}

/** Waits for an enabled control and presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
    return screen.findByRole('button', { name });
}

/** A double tap: the second press arrives before the first one has rendered. */
export async function pressTwice(name: string): Promise<void> {
    const button = await screen.findByRole('button', { name, disabled: false });
    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
}
