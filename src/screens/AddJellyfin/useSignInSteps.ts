import { getClientContext } from '@/AppConfig';
import type { Server, SignInResult } from '@/domain/server';
import { discoverServer } from '@/media-servers/jellyfin/discoverServer';
import { JellyfinSignInError } from '@/media-servers/jellyfin/JellyfinSignInError';
import {
    requestQuickConnectCode,
    signInWithQuickConnect,
} from '@/media-servers/jellyfin/quickConnect';
import type { SignInAttempt } from '@/media-servers/jellyfin/signIn';
import { addActiveListener } from '@/platform/addActiveListener';
import { usePlatform } from '@/platform/PlatformContext';
import { useAppServices } from '../shared/AppServicesContext';
import { selectClientId, type FormValues } from './signInForm';

interface SignInSteps {
    /** Finds and verifies the server, without sending a credential. */
    createAttempt(values: FormValues, signal: AbortSignal): Promise<SignInAttempt>;
    /** Calls `onCode` with the code to show, and resolves once that code is approved. */
    runQuickConnect(attempt: SignInAttempt, onCode: (code: string) => void): Promise<SignInResult>;
}

export function useSignInSteps(savedServer: Server | undefined): SignInSteps {
    const platform = usePlatform();
    const { config } = useAppServices();

    return {
        async createAttempt({ address, username }, signal) {
            const server = await discoverServer(address, config.timeouts, signal);
            // On another network, the saved LAN address can belong to a stranger.
            if (savedServer && savedServer.machineId !== server.machineId) {
                throw new JellyfinSignInError(
                    'differentServer',
                    `Expected machineId ${savedServer.machineId}, received ${server.machineId}`,
                );
            }
            const clientId = selectClientId(savedServer, username);
            return { server, clientId, context: getClientContext(platform, config), signal };
        },

        async runQuickConnect(attempt, onCode) {
            const quickConnectCode = await requestQuickConnectCode(attempt);
            onCode(quickConnectCode.code);
            return signInWithQuickConnect(attempt, quickConnectCode, {
                intervalMs: config.timeouts.signInPollIntervalMs,
                expiresAt: Date.now() + config.timeouts.signInDeadlineMs,
                addResumeListener: listener => addActiveListener(platform.appLifecycle, listener),
            });
        },
    };
}
