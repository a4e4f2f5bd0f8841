import { createHash } from 'node:crypto';
import type { TestLogin } from '../../testLogins';

/** One token per user. Tokens are derived from `scope`, so a sign-in outlives a restart. */
export class TokenIssuer {
    private readonly revocationCounts = new Map<string, number>();

    constructor(private readonly scope: string) {}

    getToken({ username }: TestLogin): string {
        const seed = [this.scope, username, this.revocationCounts.get(username) ?? 0].join('/');
        return createHash('sha256').update(seed).digest('hex').slice(0, 20);
    }

    /** Gives the user a different token from now on. */
    revokeToken({ username }: TestLogin): void {
        this.revocationCounts.set(username, (this.revocationCounts.get(username) ?? 0) + 1);
    }
}
