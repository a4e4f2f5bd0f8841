import { Router } from 'express';
import { TEST_LOGINS, type TestLogin } from '../../testLogins';
import { type FakeServer, type ListenOptions, startFakeServer } from '../shared/startFakeServer';
import { type AccountState, createApiRouter } from './account/apiRoutes';
import { createApprovalRouter } from './account/approvalPages';
import { type Pin, PinStore } from './account/PinStore';
import { TokenIssuer } from './TokenIssuer';

export interface FakePlexAccountService extends FakeServer, Omit<AccountState, 'pins'> {
    /** The value for `AppConfig.plexUrls`. */
    plexUrls: { accountApi: string; signInPage: string };
    /** The page that approves a four-character code. */
    linkPageUrl: string;
    /** Approves a code of either kind, as its page does. Throws for an unknown code. */
    approvePin(code: string, login?: TestLogin): void;
    expirePin(code: string): void;
}

/** Stands in for plex.tv. It lists the servers that are added to `servers`. */
export async function startFakePlexAccountService(
    options: ListenOptions = {},
): Promise<FakePlexAccountService> {
    const pins = new PinStore();
    const state: Omit<AccountState, 'pins'> = {
        tokens: new TokenIssuer('account'),
        servers: [],
        settings: { publicAddressMatches: true, wrongPinStatus: 403 },
    };
    const router = Router();
    router.use('/api/v2', createApiRouter({ ...state, pins }));
    router.use(createApprovalRouter(pins));
    const listener = await startFakeServer(router, options);

    function requirePin(code: string): Pin {
        const pin = pins.findPin(candidate => candidate.code === code);
        if (!pin) {
            throw new Error(`No unexpired PIN has code "${code}"`);
        }
        return pin;
    }

    return {
        ...listener,
        ...state,
        plexUrls: { accountApi: listener.url, signInPage: `${listener.url}/auth` },
        linkPageUrl: `${listener.url}/link`,
        approvePin(code, login = TEST_LOGINS.withProgress) {
            requirePin(code).approvedBy = login;
        },
        expirePin(code) {
            requirePin(code).expiresAt = 0;
        },
    };
}
