import uuid from 'react-native-uuid';
import type { Server } from '@/domain/server';
import { t } from '@/localisation';
import { getSignInFailure, type SignInFailure } from '@/media-servers/jellyfin/JellyfinSignInError';
import { getSignInErrorHint, getSignInErrorMessage } from '../shared/sign-in/getSignInErrorMessage';

export type SignInMethod = 'password' | 'quickConnect';

export interface FormValues {
    address: string;
    username: string;
    password: string;
}

export interface FormError {
    /** `credentials` marks the username and the password; `form` concerns no field. */
    field: 'address' | 'username' | 'credentials' | 'form';
    message: string;
    hint: string | null;
    failure: SignInFailure | null;
}

const FIELD_BY_FAILURE: Record<SignInFailure, FormError['field']> = {
    addressInvalid: 'address',
    addressTooLong: 'address',
    serverNotFound: 'address',
    insecureRedirect: 'address',
    differentServer: 'address',
    remoteAccessDisabled: 'address',
    serverStarting: 'address',
    setupIncomplete: 'address',
    versionUnsupported: 'address',
    wrongCredentials: 'credentials',
    accountRefused: 'form',
    quickConnectDisabled: 'form',
    quickConnectExpired: 'form',
};

export function createInitialValues(savedServer: Server | undefined): FormValues {
    return {
        address: savedServer?.activeUrl ?? savedServer?.addresses[0]?.url ?? '',
        username: savedServer?.userName ?? '',
        password: '',
    };
}

/** The password can be empty, since Jellyfin has accounts without one. */
export function findMissingValue(values: FormValues, method: SignInMethod): FormError | null {
    const error = { hint: null, failure: null };
    if (values.address.trim() === '') {
        return { ...error, field: 'address', message: t('addJellyfin.addressMissing') };
    }
    if (method === 'password' && values.username.trim() === '') {
        return { ...error, field: 'username', message: t('addJellyfin.usernameMissing') };
    }
    return null;
}

export function createFormError(error: unknown, { address }: FormValues): FormError {
    const failure = getSignInFailure(error);
    return {
        field: failure === null ? 'form' : FIELD_BY_FAILURE[failure],
        message: getSignInErrorMessage(error),
        hint: getSignInErrorHint(error, address),
        failure,
    };
}

/**
 * The same user keeps the saved id, so that the new token replaces the old one. Another user gets
 * a new id, because Jellyfin 10 shares playback state between the users of one device id.
 */
export function selectClientId(savedServer: Server | undefined, username: string): string {
    const isSameUser = savedServer?.userName.toLowerCase() === username.trim().toLowerCase();
    return isSameUser ? savedServer.clientId : uuid.v4();
}
