import { fireEvent, screen } from '@testing-library/react-native';
import type { ServerKind } from '@/domain/server';
import type { FakeDjRelay } from '../../dev/fake-servers/dj-relay/startFakeDjRelay';
import { press, renderSignedInApp } from '../support/renderApp';
import { startTestDjRelay } from '../support/startTestDjRelay';

export const DJ_FAILURE_MESSAGE = "Couldn't build a playlist, try another description";

type DjOptions = Parameters<typeof renderSignedInApp>[1];

type DjApp = Awaited<ReturnType<typeof renderSignedInApp>> & { relay: FakeDjRelay };

/** Renders the app on Home, with a fake relay. */
export async function renderAppWithDj(kind: ServerKind, options?: DjOptions): Promise<DjApp> {
    const relay = await startTestDjRelay();
    return { ...(await renderSignedInApp(kind, { ...options, djRelayUrl: relay.url })), relay };
}

/** Renders the app on the AI DJ tab, after the privacy note. */
export async function openDj(kind: ServerKind, options?: DjOptions): Promise<DjApp> {
    const app = await renderAppWithDj(kind, options);
    await press('AI DJ', 'tab');
    await press('Accept and continue');
    return app;
}

export async function submitPrompt(prompt = 'rainy Sunday, cooking slowly'): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText('Description'), prompt);
    await press('Build');
}
