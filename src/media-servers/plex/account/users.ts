import { encodeUrlComponent } from '@/utility/queryString';
import { getErrorKind, MediaServerError } from '../../MediaServerError';
import { mapRows, readBoolean, readRecord, readString } from '../../readJson';
import { requestAccount, type AccountContext } from './requestAccount';

export const HOME_PIN_LENGTH = 4;

export interface PlexUser {
    /** The account's UUID. */
    id: string;
    name: string;
    isPinProtected: boolean;
}

/** Holds a token: keep it out of Redux and storage. */
export interface SignedInUser extends PlexUser {
    accountToken: string;
}

export interface PlexAccount {
    user: SignedInUser;
    /** The members of the user's Plex Home; empty when there is nobody else to choose. */
    homeUsers: PlexUser[];
}

function mapUser(value: unknown): PlexUser | null {
    const row = readRecord(value);
    const id = readString(row.uuid);
    if (id === null) {
        return null;
    }
    // A managed user has no username.
    const name = readString(row.title) ?? readString(row.username) ?? '';
    return { id, name, isPinProtected: readBoolean(row.protected) };
}

function mapSignedInUser(body: unknown, accountToken: string | null): SignedInUser {
    const user = mapUser(body);
    if (user === null || accountToken === null) {
        throw new MediaServerError('invalidResponse', 'The Plex user has no uuid or authToken');
    }
    return { ...user, accountToken };
}

async function getHomeUsers(context: AccountContext, accountToken: string): Promise<PlexUser[]> {
    const body = await requestAccount(context, accountToken, { path: '/home/users' });
    const users = mapRows(readRecord(body).users, mapUser);
    return users.length > 1 ? users : [];
}

export async function getAccount(
    context: AccountContext,
    accountToken: string,
): Promise<PlexAccount> {
    const body = await requestAccount(context, accountToken, { path: '/user' });
    const { home, restricted } = readRecord(body);
    // A managed user's token is not allowed to list the Home.
    const canListHome = readBoolean(home) && !readBoolean(restricted);
    return {
        user: mapSignedInUser(body, accountToken),
        homeUsers: canListHome ? await getHomeUsers(context, accountToken) : [],
    };
}

/** Resolves with the user and that user's own token, or with null when `pin` is wrong. */
export async function switchHomeUser(
    context: AccountContext,
    accountToken: string,
    userId: string,
    pin: string | null,
): Promise<SignedInUser | null> {
    try {
        const body = await requestAccount(context, accountToken, {
            method: 'POST',
            path: `/home/users/${encodeUrlComponent(userId)}/switch`,
            query: { pin },
        });
        return mapSignedInUser(body, readString(readRecord(body).authToken));
    } catch (error) {
        const kind = getErrorKind(error);
        if (kind === 'unauthorized') {
            // Status 401 means a wrong PIN or a revoked token; only the latter fails this request too.
            await requestAccount(context, accountToken, { path: '/user' });
        } else if (kind !== 'forbidden') {
            throw error;
        }
        return null;
    }
}
