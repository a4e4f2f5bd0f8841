import { inspect } from 'node:util';
import { FakeModelServer } from './fakes/fake-model-server';
import { createPlaylistRequest } from './support/create-playlist-request';
import { setUpRelayTests, type TestRelay } from './support/set-up-relay-tests';

const { startRelay } = setUpRelayTests();

let model: FakeModelServer;
let modelBaseUrl: string;

function recordLogs(relay: TestRelay): jest.Mock {
    const log = jest.fn();
    relay.app.useLogger({ log, warn: log, error: log, debug: log, verbose: log });
    return log;
}

beforeEach(async () => {
    model = new FakeModelServer();
    modelBaseUrl = await model.start();
});

afterEach(() => model.close());

describe('POST /dj with a model endpoint', () => {
    it('returns the ids of the rows that the model selects', async () => {
        const relay = await startRelay({ MODEL_BASE_URL: modelBaseUrl });

        const response = await relay.postDj();

        expect(response.body).toEqual({ trackIds: ['id-3', 'id-1', 'id-2'] });
    });

    it('cancels the model call when the client disconnects', async () => {
        model.reply = { type: 'stalledBody' };
        const relay = await startRelay({ MODEL_BASE_URL: modelBaseUrl });
        const log = recordLogs(relay);
        const controller = new AbortController();
        const response = fetch(`${relay.url}/dj`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify(createPlaylistRequest()),
            signal: controller.signal,
        });
        await model.waitForEvent('request');
        const modelCallClosed = model.waitForEvent('responseClosed');

        controller.abort();

        await expect(response).rejects.toMatchObject({ name: 'AbortError' });
        await modelCallClosed;
        // The deadline closes the call too, but it logs a warning.
        await relay.app.close();
        expect(log).not.toHaveBeenCalled();
    });

    it('responds to a running request before it shuts down', async () => {
        model.reply = { type: 'stalledBody' };
        const relay = await startRelay({ MODEL_BASE_URL: modelBaseUrl, MODEL_TIMEOUT_MS: '2000' });
        const status = relay.postDj().then(response => response.status);
        await model.waitForEvent('request');

        await relay.app.close();

        expect(await status).toBe(504);
    });

    it('logs only the status of a model error that quotes the request', async () => {
        const { prompt } = createPlaylistRequest();
        model.reply = {
            type: 'raw',
            status: 400,
            body: JSON.stringify({ error: { message: prompt } }),
        };
        const relay = await startRelay({ MODEL_BASE_URL: modelBaseUrl });
        const log = recordLogs(relay);

        await relay.postDj().expect(502);

        expect(log.mock.calls).toEqual([
            ['The model call failed: BadRequestError (400)', 'OpenAiPlaylistGenerator'],
        ]);
    });
});

describe('an unexpected error', () => {
    it('reaches neither the log nor the client with its message', async () => {
        const relay = await startRelay();
        jest.spyOn(relay.generator, 'generatePlaylist').mockRejectedValue(
            new TypeError('Rainy Sunday'),
        );
        const log = recordLogs(relay);

        const response = await relay.postDj();

        expect(response.body).toEqual({ statusCode: 500, message: 'Internal server error' });
        expect(inspect(log.mock.calls)).toContain('TypeError');
        expect(inspect(log.mock.calls)).not.toContain('Rainy');
    });
});
