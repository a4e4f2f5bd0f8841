import { getErrorKind } from '../MediaServerError';
import { requestBody } from '../sendRequest';
import type { ClientContext, ServerProtocol } from '../ServerConnection';
import { createAuthorizationHeaders } from './authorization';
import { probeServer } from './probeServer';

export function createJellyfinProtocol({ device, timeouts }: ClientContext): ServerProtocol {
    return {
        readIdentity: (baseUrl, timeoutMs) => probeServer({ baseUrl, timeoutMs }),

        createHeaders: ({ clientId }, { serverToken }) =>
            createAuthorizationHeaders(device, clientId, serverToken),

        // A forbidden library also responds 401. Only a 401 from this route proves a revoked token.
        async checkAuthorization(_server, { baseUrl, headers }) {
            try {
                const timeoutMs = timeouts.requestMs;
                await requestBody({ baseUrl, path: '/Users/Me', headers, timeoutMs });
                return { result: 'valid' };
            } catch (error) {
                if (getErrorKind(error) === 'unauthorized') {
                    return { result: 'revoked' };
                }
                throw error;
            }
        },
    };
}
