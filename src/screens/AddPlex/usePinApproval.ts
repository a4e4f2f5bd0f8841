import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorKind, type MediaServerErrorKind } from '@/media-servers/MediaServerError';
import {
    createPin,
    readPinToken,
    type SignInMethod,
    type SignInPin,
} from '@/media-servers/plex/account/pins';
import type { AccountContext } from '@/media-servers/plex/account/requestAccount';
import { pollForApproval } from '@/media-servers/pollForApproval';
import { addActiveListener } from '@/platform/addActiveListener';
import { usePlatform } from '@/platform/PlatformContext';
import { useAppServices } from '../shared/AppServicesContext';

export type PinState =
    | { status: 'creating' }
    | { status: 'waiting' | 'expired'; pin: SignInPin }
    | { status: 'failed'; errorKind: MediaServerErrorKind };

interface Attempt {
    method: SignInMethod;
    /** The PIN that was on screen, which can have been approved since its last poll. */
    previousPin: SignInPin | null;
}

interface PinApproval {
    method: SignInMethod;
    state: PinState;
    /** Continues with a new PIN. */
    startAttempt(method: SignInMethod): void;
}

/** Starts in the browser, and continues with a code when that fails or expires. */
export function usePinApproval(
    context: AccountContext,
    onApproved: (accountToken: string) => void,
): PinApproval {
    const { appLifecycle } = usePlatform();
    const { signInDeadlineMs, signInPollIntervalMs } = useAppServices().config.timeouts;
    const [attempt, setAttempt] = useState<Attempt>({ method: 'browser', previousPin: null });
    const [state, setState] = useState<PinState>({ status: 'creating' });

    function startAttempt(method: SignInMethod): void {
        const pin = state.status === 'waiting' ? state.pin : null;
        // A browser can report its failure twice, and the second report must not lose the PIN.
        setAttempt(current => ({ method, previousPin: pin ?? current.previousPin }));
        setState({ status: 'creating' });
    }

    const handleOutcome = useEffectEvent((outcome: string | PinState) => {
        if (typeof outcome === 'string') {
            onApproved(outcome);
        } else if (attempt.method === 'browser') {
            setAttempt({ method: 'code', previousPin: null });
            setState({ status: 'creating' });
        } else {
            setState(outcome);
        }
    });

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;

        /** Resolves with the account token, or with the state of a PIN that has expired. */
        async function waitForToken({ method, previousPin }: Attempt): Promise<string | PinState> {
            const previousToken =
                previousPin && (await readPinToken(context, previousPin).catch(() => null));
            if (previousToken) {
                return previousToken;
            }
            const pin = await createPin(context, method, signInDeadlineMs);
            if (!signal.aborted) {
                setState({ status: 'waiting', pin });
            }
            const accountToken = await pollForApproval({
                poll: () => readPinToken(context, pin),
                intervalMs: signInPollIntervalMs,
                expiresAt: pin.expiresAt,
                signal,
                addResumeListener: listener => addActiveListener(appLifecycle, listener),
            });
            return accountToken ?? { status: 'expired', pin };
        }

        void waitForToken(attempt)
            .catch((error): PinState => ({ status: 'failed', errorKind: getErrorKind(error) }))
            .then(outcome => !signal.aborted && handleOutcome(outcome));
        return () => controller.abort();
    }, [attempt, context, appLifecycle, signInDeadlineMs, signInPollIntervalMs]);

    return { method: attempt.method, state, startAttempt };
}
