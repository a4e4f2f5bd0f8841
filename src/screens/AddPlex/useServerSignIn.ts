import { useRef, useState } from 'react';
import type { ServerAddress } from '@/domain/server';
import { t } from '@/localisation';
import { getErrorKind } from '@/media-servers/MediaServerError';
import type { PlexResource } from '@/media-servers/plex/account/mapResource';
import type { AccountContext } from '@/media-servers/plex/account/requestAccount';
import { completeSignIn } from '@/media-servers/plex/account/servers';
import type { SignedInUser } from '@/media-servers/plex/account/users';
import { useSaveSignIn } from '../shared/servers/useSaveSignIn';
import { useIsShownRef } from './useIsShownRef';

interface ServerSignIn {
    signIn(resource: PlexResource, address: ServerAddress): Promise<void>;
    isSigningIn: boolean;
    errorMessage: string | null;
}

export function useServerSignIn(context: AccountContext, user: SignedInUser): ServerSignIn {
    const saveSignIn = useSaveSignIn();
    const isShownRef = useIsShownRef();
    // A second tap can arrive before the state has disabled the button.
    const isRunningRef = useRef(false);
    const [isSigningIn, setIsSigningIn] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    async function signIn(resource: PlexResource, address: ServerAddress): Promise<void> {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsSigningIn(true);
        setErrorMessage(null);
        try {
            const result = await completeSignIn(context, user, resource, address);
            if (isShownRef.current) {
                await saveSignIn(result);
            }
        } catch (error) {
            const kind = getErrorKind(error);
            setErrorMessage(
                kind === 'unauthorized' ? t('addPlex.servers.refused') : t(`errors.${kind}`),
            );
            setIsSigningIn(false);
            isRunningRef.current = false;
        }
    }

    return { signIn, isSigningIn, errorMessage };
}
