import { randomUUID } from 'node:crypto';
import { discoverServer } from '@/media-servers/jellyfin/discoverServer';
import { signInWithPassword } from '@/media-servers/jellyfin/signIn';
import { TEST_CLIENT_CONTEXT } from '../../fixtures/clientContext';
import type { ContractTarget } from '../ContractTarget';

interface JellyfinLogin {
    url: string;
    username: string;
    password: string;
}

export async function createJellyfinTarget(
    { url, username, password }: JellyfinLogin,
    close = async (): Promise<void> => undefined,
): Promise<ContractTarget> {
    const context = TEST_CLIENT_CONTEXT;
    const server = await discoverServer(url, context.timeouts);
    const { signal } = new AbortController();
    return {
        context,
        signIn: () =>
            signInWithPassword(
                { server, clientId: randomUUID(), context, signal },
                username,
                password,
            ),
        close,
    };
}
