import type { RequestHandler } from 'express';
import { startTestHttpServer } from '../../test/support/startTestHttpServer';
import { requestBody, type RequestOptions, sendRequest } from './sendRequest';

async function requestFrom(
    handler: RequestHandler,
    options: Partial<RequestOptions> = {},
): Promise<unknown> {
    const { url } = await startTestHttpServer(handler);
    return requestBody({ baseUrl: url, path: '/items', timeoutMs: 30_000, ...options });
}

describe('requestBody', () => {
    it('parses a JSON body', async () => {
        expect(await requestFrom((_, response) => response.json({ id: 1 }))).toEqual({ id: 1 });
    });

    it('gives null for an empty body', async () => {
        expect(await requestFrom((_, response) => response.sendStatus(204))).toBeNull();
    });

    it.each([
        [400, 'badRequest'],
        [401, 'unauthorized'],
        [403, 'forbidden'],
        [404, 'notFound'],
        [429, 'rateLimited'],
        [500, 'serverError'],
        [502, 'unreachable'],
        [503, 'serverStarting'],
    ])('rejects status %i as %s', async (status, kind) => {
        await expect(
            requestFrom((_, response) => response.sendStatus(status)),
        ).rejects.toMatchObject({ kind });
    });

    it.each<[string, RequestHandler, string]>([
        [
            'an HTML page',
            (_, response) => response.send('<html>Sign in to this network</html>'),
            'invalidResponse',
        ],
        [
            'truncated JSON',
            (_, response) => response.type('json').send('{"Items":[{"Id'),
            'invalidResponse',
        ],
        ['a connection reset', request => request.socket.resetAndDestroy(), 'unreachable'],
    ])('rejects %s', async (_description, handler, kind) => {
        await expect(requestFrom(handler)).rejects.toMatchObject({ kind });
    });

    it.each<[string, RequestHandler]>([
        ['no response', () => undefined],
        ['a stalled body', (_, response) => response.write('{')],
    ])('times out on %s', async (_description, handler) => {
        await expect(requestFrom(handler, { timeoutMs: 50 })).rejects.toMatchObject({
            kind: 'unreachable',
        });
    });

    it('rejects as cancelled when the signal aborts', async () => {
        const controller = new AbortController();

        const body = requestFrom(() => controller.abort(), { signal: controller.signal });

        await expect(body).rejects.toMatchObject({ kind: 'cancelled' });
    });

    it('reports the final URL of a redirect', async () => {
        const target = await startTestHttpServer((_, response) => response.json({}));
        const { url } = await startTestHttpServer((_, response) =>
            response.redirect(`${target.url}/moved`),
        );

        const { finalUrl } = await sendRequest({ baseUrl: url, path: '/items', timeoutMs: 30_000 });

        expect(finalUrl).toBe(`${target.url}/moved`);
    });

    it('keeps the token out of the error', async () => {
        const options = { path: '/items?ApiKey=secret', headers: { Authorization: 'secret' } };

        const error = await requestFrom((_, response) => response.sendStatus(500), options).catch(
            reason => reason,
        );

        expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('secret');
    });

    it('does not contact a host that the path names', async () => {
        const otherServer = await startTestHttpServer((_, response) => response.json({}));

        await requestFrom((_, response) => response.json({}), { path: `${otherServer.url}/items` });

        expect(otherServer.requests).toEqual([]);
    });
});
