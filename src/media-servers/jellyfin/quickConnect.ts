import type { QuickConnectResult } from '@jellyfin/sdk/lib/generated-client/models';
import type { SignInResult } from '@/domain/server';
import { MediaServerError } from '../MediaServerError';
import { pollForApproval, type PollOptions } from '../pollForApproval';
import { readBoolean, readRecord, readString } from '../readJson';
import { JellyfinSignInError } from './JellyfinSignInError';
import {
    convertSignInError,
    createSignInResult,
    requestWithoutToken,
    type SignInAttempt,
} from './signIn';

export interface QuickConnectCode {
    /** Six digits that the user enters on a device that is signed in. */
    code: string;
    /** Never show or store it: it can be exchanged for a token. */
    secret: string;
}

export type QuickConnectPolling = Omit<PollOptions<unknown>, 'poll' | 'signal'>;

function throwQuickConnectError(error: unknown): never {
    throw convertSignInError(error, {
        unauthorized: 'quickConnectDisabled',
        notFound: 'quickConnectExpired',
    });
}

export async function requestQuickConnectCode(attempt: SignInAttempt): Promise<QuickConnectCode> {
    const body = await requestWithoutToken(attempt, {
        method: 'POST',
        path: '/QuickConnect/Initiate',
    }).catch(throwQuickConnectError);
    const result = readRecord<QuickConnectResult>(body);
    const code = readString(result.Code);
    const secret = readString(result.Secret);
    if (code === null || secret === null) {
        throw new MediaServerError('invalidResponse', 'Quick Connect returned no Code or Secret');
    }
    return { code, secret };
}

/** Resolves once the code is approved on another device. */
export async function signInWithQuickConnect(
    attempt: SignInAttempt,
    { secret }: QuickConnectCode,
    polling: QuickConnectPolling,
): Promise<SignInResult> {
    async function checkApproval(): Promise<true | null> {
        const path = '/QuickConnect/Connect';
        const body = await requestWithoutToken(attempt, { path, query: { secret } });
        return readBoolean(readRecord<QuickConnectResult>(body).Authenticated) || null;
    }

    const isApproved = await pollForApproval({
        ...polling,
        poll: checkApproval,
        signal: attempt.signal,
    }).catch(throwQuickConnectError);
    if (!isApproved) {
        throw new JellyfinSignInError('quickConnectExpired', 'The Quick Connect code expired');
    }
    const body = await requestWithoutToken(attempt, {
        method: 'POST',
        path: '/Users/AuthenticateWithQuickConnect',
        body: { Secret: secret },
    }).catch(throwQuickConnectError);
    return createSignInResult(attempt, body);
}
