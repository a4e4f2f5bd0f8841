import express, { type Request, type Response, Router } from 'express';
import { readQuery } from '../../shared/requestLog';
import { escapeMarkup } from '../responses';
import { SIGN_IN_LOGINS } from './accounts';
import type { Pin, PinStore } from './PinStore';

const STYLE = `
    :root { color-scheme: light dark; font: 15px/1.4 system-ui, sans-serif; }
    body { max-width: 340px; margin: 48px auto; padding: 0 20px; background: Canvas; }
    input, button { box-sizing: border-box; width: 100%; margin-top: 10px; padding: 12px 14px;
        border: 1px solid #8886; border-radius: 10px; font: inherit; }
    input { font-size: 24px; letter-spacing: 8px; text-align: center; text-transform: uppercase; }
    button { background: #8882; text-align: left; cursor: pointer; }
    small { display: block; opacity: 0.7; }`;

// Plex puts the parameters in the fragment, which only a script can read.
const BROWSER_FIELDS = `
    <input type="hidden" name="code"><input type="hidden" name="clientID">
    <script>
        const parameters = new URLSearchParams(location.hash.slice(1));
        for (const input of document.querySelectorAll('input')) {
            input.value = parameters.get(input.name);
        }
    </script>`;

function formatPage(title: string, content: string): string {
    return `<!doctype html><html lang="en"><meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title><style>${STYLE}</style><h1>${title}</h1>${content}</html>`;
}

function formatApprovalForm(fields: string): string {
    const buttons = SIGN_IN_LOGINS.map(
        ({ username, description }) =>
            `<button name="username" value="${username}">Approve as ${username}<small>${description}</small></button>`,
    );
    return `<p>This page stands in for Plex during development.</p>
        <form method="post">${fields}${buttons.join('')}</form>`;
}

function approvePin(request: Request, response: Response, pin: Pin | undefined): void {
    const login = SIGN_IN_LOGINS.find(({ username }) => username === request.body.username);
    if (!pin || !login) {
        const advice = '<p>The code is wrong or has expired. Go back and try again.</p>';
        response.status(404).send(formatPage('Code not found', advice));
        return;
    }
    pin.approvedBy = login;
    response.send(formatPage('Approved', `<p>Foyer is signed in as ${login.username}.</p>`));
}

/** `/auth` approves only strong PINs, and `/link` only short ones. */
export function createApprovalRouter(pins: PinStore): Router {
    const router = Router();
    router.use(express.urlencoded());

    router
        .route('/auth')
        .get((_request, response) => {
            response.send(formatPage('Sign in', formatApprovalForm(BROWSER_FIELDS)));
        })
        .post((request, response) => {
            const { code, clientID } = request.body;
            const isMatch = (pin: Pin): boolean =>
                pin.isStrong && pin.code === code && pin.clientId === clientID;
            approvePin(request, response, pins.findPin(isMatch));
        });

    router
        .route('/link')
        .get((request, response) => {
            const code = escapeMarkup(readQuery(request).pin ?? '');
            const field = `<label>Code<input name="code" value="${code}" required autofocus></label>`;
            response.send(formatPage('Link a device', formatApprovalForm(field)));
        })
        .post((request, response) => {
            const code = String(request.body.code).trim().toUpperCase();
            approvePin(
                request,
                response,
                pins.findPin(pin => !pin.isStrong && pin.code === code),
            );
        });

    return router;
}
