import NodeXmlHttpRequest from 'xhr2';
import { runCleanups } from './support/cleanup';

class RedirectingXmlHttpRequest extends NodeXmlHttpRequest {
    override open(method: string, url: string): void {
        // xhr2 resolves a relative Location header against this base URL.
        this.nodejsSet({ baseUrl: url });
        super.open(method, url);
    }
}

// With this global, axios uses the adapter that it uses on phones, which reports redirects.
Object.assign(globalThis, { XMLHttpRequest: RedirectingXmlHttpRequest });

// The library's own mock: the real provider waits for insets that only a native view reports.
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal causes this warning in every test file that opens a sheet.
const logWarning = console.warn;
console.warn = (message, ...details) => {
    if (!String(message).startsWith('InteractionManager has been deprecated')) {
        logWarning(message, ...details);
    }
};

afterEach(runCleanups);
