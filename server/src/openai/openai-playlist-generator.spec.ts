import { BadGatewayException, GatewayTimeoutException, Logger } from '@nestjs/common';
import { FakeModelServer, type ModelReply } from '../../test/fakes/fake-model-server';
import { createPlaylistRequest } from '../../test/support/create-playlist-request';
import { SYSTEM_MESSAGE } from './model-input';
import { OpenAiPlaylistGenerator } from './openai-playlist-generator';

let model: FakeModelServer;
let baseUrl: string;

function generatePlaylist(timeoutMs = 25_000): Promise<string[]> {
    const generator = new OpenAiPlaylistGenerator({
        baseUrl,
        apiKey: 'test-key',
        name: 'test-model',
        timeoutMs,
        maxInputBytes: 240_000,
        maxOutputTokens: 1_000,
    });
    return generator.generatePlaylist(createPlaylistRequest(), new AbortController().signal);
}

beforeEach(async () => {
    Logger.overrideLogger(false);
    model = new FakeModelServer();
    baseUrl = await model.start();
});

afterEach(() => model.close());

describe('OpenAiPlaylistGenerator', () => {
    it('requests structured output within the output budget', async () => {
        await generatePlaylist();

        expect(model.requests).toMatchObject([
            {
                path: '/v1/chat/completions',
                headers: { authorization: 'Bearer test-key' },
                body: {
                    model: 'test-model',
                    max_completion_tokens: 1_000,
                    response_format: { type: 'json_schema', json_schema: { strict: true } },
                },
            },
        ]);
    });

    it('keeps the prompt out of the system message', async () => {
        await generatePlaylist();

        expect(model.requests[0]?.body).toMatchObject({
            messages: [
                { role: 'system', content: SYSTEM_MESSAGE },
                { role: 'user', content: expect.stringContaining('Rainy Sunday morning') },
            ],
        });
    });

    it('drops row numbers that name no row', async () => {
        model.reply = { type: 'completion', content: '{"rowNumbers":[0,20,-1,21,1]}' };

        expect(await generatePlaylist()).toEqual(['id-20', 'id-1']);
    });

    it.each<[string, ModelReply]>([
        ['a refusal', { type: 'refusal' }],
        ['prose', { type: 'completion', content: 'Here is your playlist!' }],
        ['JSON of another shape', { type: 'completion', content: '{"rowNumbers":"1,2"}' }],
        [
            'output cut off at the budget',
            { type: 'completion', content: '{"rowNumbers":[1,', finishReason: 'length' },
        ],
        ['a response without choices', { type: 'raw', status: 200, body: '{}' }],
        ['an HTML page', { type: 'raw', status: 200, body: '<html></html>' }],
        ['status 401', { type: 'raw', status: 401, body: '{}' }],
        ['status 429', { type: 'raw', status: 429, body: '{}' }],
    ])('fails with a 502 on %s', async (_name, reply) => {
        model.reply = reply;

        await expect(generatePlaylist()).rejects.toThrow(BadGatewayException);
    });

    it('does not retry a failed call', async () => {
        model.reply = { type: 'raw', status: 500, body: '{}' };

        await expect(generatePlaylist()).rejects.toThrow(BadGatewayException);

        expect(model.requests).toHaveLength(1);
    });

    it('fails with a 504 when the body stalls', async () => {
        model.reply = { type: 'stalledBody' };

        await expect(generatePlaylist(500)).rejects.toThrow(GatewayTimeoutException);
    });
});
