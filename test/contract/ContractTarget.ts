import type { SignInResult } from '@/domain/server';
import type { ClientContext } from '@/media-servers/ServerConnection';

/** A running server that the contract suite can sign in to. */
export interface ContractTarget {
    context: ClientContext;
    /** Signs in as a new device, always as the same user. That user has no progress to keep. */
    signIn(): Promise<SignInResult>;
    close(): Promise<void>;
}
