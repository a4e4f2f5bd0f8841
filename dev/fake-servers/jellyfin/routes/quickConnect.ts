import { randomInt } from 'node:crypto';
import express, { Router } from 'express';
import { HttpError } from '../../shared/HttpError';
import type { UserState } from '../../shared/UserState';
import { requireDeviceId } from '../authorization';
import { Query, readBody } from '../Query';
import { requireFound } from '../RequestContext';
import { createRandomId, type QuickConnectRequest, type ServerState } from '../ServerState';
import { signInUser } from './users';

/** A page of the fake only. It replaces the signed-in client that approves a code. */
export const APPROVAL_PAGE_PATH = '/dev/quick-connect';

const CODE_LIFETIME_MS = 600_000;

function getActiveRequests(state: ServerState): QuickConnectRequest[] {
    return state.quickConnectRequests.filter(({ expiresAt }) => expiresAt > Date.now());
}

/** Returns false for an unknown or expired code. */
export function approveQuickConnectCode(
    state: ServerState,
    code: string,
    user: UserState,
): boolean {
    const pending = getActiveRequests(state).find(
        candidate => candidate.code === code.replace(/\s/g, ''),
    );
    if (pending) {
        pending.approvedUser = user;
    }
    return pending !== undefined;
}

function requireEnabled(state: ServerState): void {
    if (!state.settings.isQuickConnectEnabled) {
        throw new HttpError(401, 'Quick Connect is disabled');
    }
}

function requireRequest(state: ServerState, secret: string | undefined): QuickConnectRequest {
    requireEnabled(state);
    return requireFound(
        getActiveRequests(state).find(candidate => candidate.secret === secret),
        'Quick Connect secret',
    );
}

function mapRequest({ secret, code, deviceId, approvedUser }: QuickConnectRequest): object {
    return { Authenticated: approvedUser !== null, Secret: secret, Code: code, DeviceId: deviceId };
}

function renderApprovalPage(state: ServerState, message: string): string {
    const options = state.users
        .filter(({ login }) => !login.isDisabled)
        .map(({ login }) => `<option>${login.username}</option>`);
    return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Quick Connect</title>
<body style="font: 16px system-ui; max-width: 24rem; margin: 3rem auto; padding: 1rem">
<h1>Quick Connect</h1>
<p role="status">${message}</p>
<form method="post" style="display: grid; gap: 1rem">
    <label>Code <input name="code" inputmode="numeric" autocomplete="off" required autofocus></label>
    <label>User <select name="username">${options.join('')}</select></label>
    <button>Approve</button>
</form>`;
}

export function createQuickConnectRouter(state: ServerState): Router {
    const router = Router();

    router.get('/QuickConnect/Enabled', (_request, response) => {
        response.json(state.settings.isQuickConnectEnabled);
    });

    router.post('/QuickConnect/Initiate', (request, response) => {
        requireEnabled(state);
        const pending = {
            secret: (createRandomId() + createRandomId()).toUpperCase(),
            code: String(randomInt(100_000, 1_000_000)),
            deviceId: requireDeviceId(request),
            approvedUser: null,
            expiresAt: Date.now() + CODE_LIFETIME_MS,
        };
        state.quickConnectRequests.push(pending);
        response.json(mapRequest(pending));
    });

    router.get('/QuickConnect/Connect', (request, response) => {
        response.json(mapRequest(requireRequest(state, new Query(request).getText('secret'))));
    });

    router.post('/Users/AuthenticateWithQuickConnect', (request, response) => {
        const pending = requireRequest(state, readBody<{ Secret: string }>(request).Secret);
        const user = requireFound(pending.approvedUser, `approval of code ${pending.code}`);
        response.json(signInUser(state, user, pending.deviceId));
    });

    router.get(APPROVAL_PAGE_PATH, (_request, response) => {
        response.send(renderApprovalPage(state, 'Enter the code that the app shows.'));
    });

    router.post(APPROVAL_PAGE_PATH, express.urlencoded(), (request, response) => {
        const user = state.users.find(({ login }) => login.username === request.body?.username);
        const isApproved = user && approveQuickConnectCode(state, String(request.body.code), user);
        response.send(
            renderApprovalPage(
                state,
                isApproved
                    ? 'Approved. Return to the app.'
                    : 'That code is unknown or has expired.',
            ),
        );
    });

    return router;
}
