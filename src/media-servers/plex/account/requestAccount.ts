import { requestBody, type RequestOptions } from '../../sendRequest';
import type { ClientContext } from '../../ServerConnection';
import { createPlexHeaders } from '../headers';

/** A PIN and the tokens that it yields are bound to one `clientId`. */
export interface AccountContext extends ClientContext {
    clientId: string;
}

/** Sends a request to Plex's account service. `options.path` is relative to `/api/v2`. */
export function requestAccount(
    { device, clientId, plexUrls, timeouts }: AccountContext,
    accountToken: string | null,
    options: RequestOptions,
): Promise<unknown> {
    return requestBody({
        ...options,
        baseUrl: plexUrls.accountApi,
        path: `/api/v2${options.path}`,
        headers: createPlexHeaders(device, clientId, accountToken),
        timeoutMs: timeouts.requestMs,
    });
}
