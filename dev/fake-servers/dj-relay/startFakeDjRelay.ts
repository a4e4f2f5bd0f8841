import { Router, type Response } from 'express';
import type { RelayRequest, RelayResponse } from '../../../src/dj/relayApi';
import { startFakeServer, type FakeServer, type ListenOptions } from '../shared/startFakeServer';
import { getRequestError } from './getRequestError';

/** One second past the app's timeout. */
const LATE_RESPONSE_DELAY_MS = 31_000;

/** `fullLength` returns `playlistLength` ids. The ids are those of the request's first tracks. */
export type DjScenario =
    'threeIds' | 'fiveIds' | 'fullLength' | 'lateResponse' | 'serverError' | { trackIds: string[] };

export interface FakeDjRelay extends FakeServer {
    /** The bodies that reached `POST /dj`, oldest first. */
    bodies: RelayRequest[];
    setScenario(scenario: DjScenario): void;
}

function sendScenario(
    response: Response,
    scenario: DjScenario,
    { tracks, playlistLength }: RelayRequest,
): void {
    function sendFirstIds(count: number): void {
        response.json({
            trackIds: tracks.slice(0, count).map(({ id }) => id),
        } satisfies RelayResponse);
    }

    switch (scenario) {
        case 'threeIds':
            return sendFirstIds(3);
        case 'fiveIds':
            return sendFirstIds(5);
        case 'fullLength':
            return sendFirstIds(playlistLength);
        case 'lateResponse': {
            const timer = setTimeout(() => sendFirstIds(playlistLength), LATE_RESPONSE_DELAY_MS);
            response.on('close', () => clearTimeout(timer));
            break;
        }
        case 'serverError':
            response.status(500).json({ statusCode: 500, message: 'Internal server error' });
            break;
        default:
            response.json(scenario satisfies RelayResponse);
    }
}

/** The relay for the app's tests. It needs neither the server's packages nor a database. */
export async function startFakeDjRelay(options?: ListenOptions): Promise<FakeDjRelay> {
    const bodies: RelayRequest[] = [];
    let currentScenario: DjScenario = 'fiveIds';

    const router = Router().post<object, unknown, RelayRequest>('/dj', ({ body }, response) => {
        const message = getRequestError(body);
        if (message !== null) {
            response.status(400).json({ statusCode: 400, message });
            return;
        }
        bodies.push(body);
        sendScenario(response, currentScenario, body);
    });

    return {
        ...(await startFakeServer(router, options)),
        bodies,
        setScenario(scenario) {
            currentScenario = scenario;
        },
    };
}
