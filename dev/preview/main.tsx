import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { DEFAULT_TIMEOUTS } from '@/AppConfig';
import { createApp } from '@/createApp';
import { DEV_PORTS } from '../ports';
import { applyFontScale } from './applyFontScale';
import { DevShell } from './panel/DevShell';
import { createBrowserServices } from './services/createBrowserServices';

const parameters = new URLSearchParams(location.search);

/** Browser tests start their own fake servers and pass the addresses in the query. */
function getServiceUrl(parameterName: string, defaultPort: number): string {
    return parameters.get(parameterName) ?? `http://${location.hostname}:${defaultPort}`;
}

function createPreviewApp(): ComponentType {
    const plexAccountUrl = getServiceUrl('plexAccountUrl', DEV_PORTS.plexAccount);
    applyFontScale();
    return createApp(createBrowserServices(), {
        djRelayUrl: getServiceUrl('djRelayUrl', DEV_PORTS.djRelay),
        plexUrls: { accountApi: plexAccountUrl, signInPage: `${plexAccountUrl}/auth` },
        timeouts: DEFAULT_TIMEOUTS,
    });
}

const isWideWindow = matchMedia('(min-width: 900px) and (min-height: 500px)').matches;
const Root = isWideWindow && !parameters.has('appOnly') ? DevShell : createPreviewApp();

const rootElement = document.getElementById('root');
if (rootElement === null) {
    throw new Error('index.html has no element with the id "root"');
}
createRoot(rootElement).render(<Root />);
