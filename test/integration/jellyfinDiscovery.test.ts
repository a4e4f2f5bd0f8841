import { discoverServer } from '@/media-servers/jellyfin/discoverServer';
import type { PublicInfo } from '@/media-servers/jellyfin/probeServer';
import { TEST_TIMEOUTS } from '../fixtures/factories';
import { startTestHttpServer } from '../support/startTestHttpServer';
import { startTestJellyfin } from '../support/startTestServer';

function discoverAddress(addressText: string): Promise<PublicInfo> {
    return discoverServer(addressText, TEST_TIMEOUTS);
}

it.each([
    '127.0.0.1:PORT/jellyfin',
    '  HTTP://127.0.0.1:PORT/jellyfin/ ',
    'http://127.0.0.1:PORT/jellyfin/web/#/home',
    '127.0.0.1:PORT',
])('resolves %j to the base URL with its base path', async template => {
    const server = await startTestJellyfin({ basePath: '/jellyfin' });

    const info = await discoverAddress(template.replace('PORT', String(server.port)));

    expect(info).toMatchObject({ baseUrl: server.url, machineId: server.machineId });
});

it('returns the final URL of a redirect to another server', async () => {
    const server = await startTestJellyfin();
    const proxy = await startTestHttpServer((request, response) =>
        response.redirect(301, server.url + request.path),
    );

    expect(await discoverAddress(proxy.url)).toMatchObject({ baseUrl: server.url });
});

it('does not fall back to plain HTTP from a typed https://', async () => {
    const server = await startTestJellyfin();

    const discovery = discoverAddress(server.url.replace('http:', 'https:'));

    await expect(discovery).rejects.toMatchObject({ failure: 'serverNotFound' });
});

it('sends no authorization header', async () => {
    const server = await startTestJellyfin();

    await discoverAddress(server.url);

    expect(server.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

it.each(['10.10.0', '10.11.11', '12.0.0', '13.1.0'])('accepts version %s', async version => {
    const server = await startTestJellyfin({ version });

    expect(await discoverAddress(server.url)).toMatchObject({ baseUrl: server.url });
});

it.each([
    [{ version: '10.9.11' }, 'versionUnsupported'],
    [{ status: 'starting' }, 'serverStarting'],
    [{ status: 'migrating' }, 'serverStarting'],
    [{ status: 'unconfigured' }, 'setupIncomplete'],
] as const)('reports a server with %j as %s', async (options, failure) => {
    const server = await startTestJellyfin(options);

    await expect(discoverAddress(`127.0.0.1:${server.port}`)).rejects.toMatchObject({ failure });
});

it('reports an empty 503 as refused remote access', async () => {
    const server = await startTestHttpServer((_request, response) => response.status(503).end());

    await expect(discoverAddress(server.url)).rejects.toMatchObject({
        failure: 'remoteAccessDisabled',
    });
});

it('does not take another product for Jellyfin', async () => {
    const server = await startTestHttpServer((_request, response) =>
        response.json({ Id: 'other', Version: '14.8.0', ServerName: 'Other' }),
    );

    await expect(discoverAddress(server.url)).rejects.toMatchObject({ failure: 'serverNotFound' });
});

it.each([{ type: 'offline' }, { type: 'html' }, { type: 'status', status: 401 }] as const)(
    'finds no server behind the fault %j',
    async fault => {
        const server = await startTestJellyfin();
        server.setFault(fault);

        await expect(discoverAddress(server.url)).rejects.toMatchObject({
            failure: 'serverNotFound',
        });
    },
);

it('ends a probe at the local timeout', async () => {
    const server = await startTestJellyfin();
    server.setFault({ type: 'timeout' });

    const discovery = discoverServer(server.url, { ...TEST_TIMEOUTS, localProbeMs: 50 });

    await expect(discovery).rejects.toMatchObject({ failure: 'serverNotFound' });
});

it.each([
    ['not an address', 'addressInvalid'],
    ['a'.repeat(2_001), 'addressTooLong'],
])('refuses invalid input %#', async (text, failure) => {
    await expect(discoverAddress(text)).rejects.toMatchObject({ failure });
});
