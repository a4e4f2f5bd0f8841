import type { Fault } from './shared/faults';

/** The faults that the dev panel offers, by label. */
export const DEV_FAULTS: Record<string, Fault | null> = {
    'No fault': null,
    'Delay of 2 s': { type: 'delay', delayMs: 2_000 },
    Timeout: { type: 'timeout' },
    // The identity routes take no token, so a real server never answers them with 401.
    'Status 401': { type: 'status', status: 401, path: /^(?!\/System\/Info\/Public|\/identity)/ },
    'Status 500': { type: 'status', status: 500 },
    Offline: { type: 'offline' },
};

/** A row of the control server's `GET /servers`. */
export interface DevServerInfo {
    name: string;
    description: string;
    url: string;
    approvalLink: { label: string; url: string } | null;
    faultLabel: string;
}
