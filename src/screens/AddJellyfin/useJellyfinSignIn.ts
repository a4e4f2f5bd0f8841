import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Server, SignInResult } from '@/domain/server';
import { signInWithPassword } from '@/media-servers/jellyfin/signIn';
import { addActiveListener } from '@/platform/addActiveListener';
import { usePlatform } from '@/platform/PlatformContext';
import { isPrivateUrl } from '@/utility/serverAddress';
import { useSaveSignIn } from '../shared/servers/useSaveSignIn';
import {
    createFormError,
    createInitialValues,
    findMissingValue,
    type FormError,
    type FormValues,
    type SignInMethod,
} from './signInForm';
import { useExclusiveTask } from './useExclusiveTask';
import { useSignInSteps } from './useSignInSteps';

type SignInStatus =
    | { name: 'idle' }
    | { name: 'pending'; method: SignInMethod }
    | { name: 'failed'; method: SignInMethod; error: FormError };

export interface ShownCode {
    code: string;
    serverName: string;
    /** Stays true until a new code arrives. */
    isExpired: boolean;
}

export interface JellyfinSignIn {
    values: FormValues;
    pendingMethod: SignInMethod | null;
    error: FormError | null;
    isServerFound: boolean;
    /** True when iOS's Local Network permission can be the cause of `error`. */
    mayLackPermission: boolean;
    /** Null while the form is shown. */
    shownCode: ShownCode | null;
    setValue(name: keyof FormValues, value: string): void;
    startSignIn(method: SignInMethod): void;
    closeQuickConnect(): void;
}

export function useJellyfinSignIn(savedServer: Server | undefined): JellyfinSignIn {
    const { device, appLifecycle } = usePlatform();
    const saveSignIn = useSaveSignIn();
    const { createAttempt, runQuickConnect } = useSignInSteps(savedServer);
    const { startTask, cancelTask } = useExclusiveTask();
    const [values, setValues] = useState(() => createInitialValues(savedServer));
    const [status, setStatus] = useState<SignInStatus>({ name: 'idle' });
    const [foundAddress, setFoundAddress] = useState<string | null>(null);
    const [shownCode, setShownCode] = useState<ShownCode | null>(null);

    async function signIn(method: SignInMethod, signal: AbortSignal): Promise<SignInResult> {
        setFoundAddress(null);
        const attempt = await createAttempt(values, signal);
        setFoundAddress(values.address);
        if (method === 'password') {
            return signInWithPassword(attempt, values.username, values.password);
        }
        const serverName = attempt.server.name;
        return runQuickConnect(attempt, code =>
            setShownCode({ code, serverName, isExpired: false }),
        );
    }

    function startSignIn(method: SignInMethod): void {
        startTask(async signal => {
            const missingValue = findMissingValue(values, method);
            if (missingValue) {
                setStatus({ name: 'failed', method, error: missingValue });
                return;
            }
            Keyboard.dismiss();
            setStatus({ name: 'pending', method });
            try {
                const result = await signIn(method, signal);
                if (!signal.aborted) {
                    await saveSignIn(result);
                }
            } catch (error) {
                if (!signal.aborted) {
                    setStatus({ name: 'failed', method, error: createFormError(error, values) });
                    setShownCode(current => current && { ...current, isExpired: true });
                }
            }
        });
    }

    function resetSignIn(): void {
        cancelTask();
        setStatus({ name: 'idle' });
        setShownCode(null);
    }

    const error = status.name === 'failed' ? status.error : null;
    const isServerFound = foundAddress === values.address;
    // The first LAN request fails while iOS asks for permission, which makes the app inactive.
    const shouldRetryWhenActive =
        device.osName === 'iOS' && error?.failure === 'serverNotFound' && !isServerFound;
    const retrySignIn = useEffectEvent(() => {
        if (shouldRetryWhenActive && status.name === 'failed') {
            startSignIn(status.method);
        }
    });
    useEffect(() => addActiveListener(appLifecycle, () => retrySignIn()), [appLifecycle]);

    return {
        values,
        pendingMethod: status.name === 'pending' ? status.method : null,
        error,
        isServerFound: isServerFound && error?.field !== 'address',
        mayLackPermission: shouldRetryWhenActive && isPrivateUrl(values.address),
        shownCode,
        setValue(name, value) {
            resetSignIn();
            setValues(current => ({ ...current, [name]: value }));
        },
        startSignIn,
        closeQuickConnect: resetSignIn,
    };
}
