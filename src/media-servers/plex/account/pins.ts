import { encodeUrlComponent, formatQueryString } from '@/utility/queryString';
import { MediaServerError } from '../../MediaServerError';
import { readNumber, readRecord, readString } from '../../readJson';
import { PRODUCT_NAME } from '../headers';
import { requestAccount, type AccountContext } from './requestAccount';

/** The browser needs a long code, which plex.tv/link rejects, so each method has its own PIN. */
export type SignInMethod = 'browser' | 'code';

export interface SignInPin {
    id: string;
    code: string;
    expiresAt: number;
}

export async function createPin(
    context: AccountContext,
    method: SignInMethod,
    maxLifetimeMs: number,
): Promise<SignInPin> {
    const query = { strong: method === 'browser' ? true : null };
    const pin = readRecord(
        await requestAccount(context, null, { method: 'POST', path: '/pins', query }),
    );
    const id = readString(pin.id);
    const code = readString(pin.code);
    if (id === null || code === null) {
        throw new MediaServerError('invalidResponse', 'The created PIN has no id or code');
    }
    // `expiresIn` is used in place of `expiresAt`, because the phone's clock can be wrong.
    const lifetimeMs = (readNumber(pin.expiresIn) ?? Infinity) * 1000;
    return { id, code, expiresAt: Date.now() + Math.min(lifetimeMs, maxLifetimeMs) };
}

/** Resolves with null until the PIN is approved, and rejects as `notFound` once it has expired. */
export async function readPinToken(
    context: AccountContext,
    pin: SignInPin,
): Promise<string | null> {
    const path = `/pins/${encodeUrlComponent(pin.id)}`;
    return readString(readRecord(await requestAccount(context, null, { path })).authToken);
}

export function getSignInPageUrl({ plexUrls, clientId }: AccountContext, pin: SignInPin): string {
    const queryString = formatQueryString({
        clientID: clientId,
        code: pin.code,
        'context[device][product]': PRODUCT_NAME,
    });
    return `${plexUrls.signInPage}#${queryString}`;
}

/** Google refuses to sign in inside an embedded web view. */
export function isGoogleSignInUrl(url: string): boolean {
    return /^https:\/\/accounts\.google\.com(?:[/?#:]|$)/i.test(url);
}
