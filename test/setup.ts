import NodeXmlHttpRequest from 'xhr2';
import { runCleanups } from './cleanup';

class RedirectingXmlHttpRequest extends NodeXmlHttpRequest {
    open(method: string, url: string): void {
        // xhr2 resolves a relative Location header against this base URL.
        this.nodejsSet({ baseUrl: url });
        super.open(method, url);
    }
}

// With this global, axios uses the adapter that it uses on phones, which reports redirects.
Object.assign(globalThis, { XMLHttpRequest: RedirectingXmlHttpRequest });

afterEach(runCleanups);
