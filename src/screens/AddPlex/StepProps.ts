import type { Server } from '@/domain/server';
import type { AccountContext } from '@/media-servers/plex/account/requestAccount';

/** What each step after the approval receives. */
export interface StepProps {
    context: AccountContext;
    /** The server to sign in to again; undefined when adding one. */
    savedServer: Server | undefined;
    onBack(): void;
    /** Drops the approval and asks for a new one. */
    onRestart(): void;
}
