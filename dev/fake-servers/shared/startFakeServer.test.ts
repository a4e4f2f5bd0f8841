import { type FakeServer, startFakeServer } from './startFakeServer';

let server: FakeServer;

beforeEach(async () => {
    server = await startFakeServer((_request, response) => {
        response.json({});
    });
});

afterEach(() => server.close());

async function getStatus(path: string): Promise<number> {
    return (await fetch(server.url + path)).status;
}

it('limits a fault to matching paths', async () => {
    server.setFault({ type: 'status', status: 500, path: /^\/a$/ });

    expect([await getStatus('/a'), await getStatus('/b')]).toEqual([500, 200]);
});

it('limits a fault to its count', async () => {
    server.setFault({ type: 'status', status: 401, count: 1 });

    expect([await getStatus('/'), await getStatus('/')]).toEqual([401, 200]);
});

it('resets the connection when offline', async () => {
    server.setFault({ type: 'offline' });

    await expect(getStatus('/')).rejects.toMatchObject({ cause: { code: 'ECONNRESET' } });
});

it('logs the method, path, query and body of a request', async () => {
    await fetch(`${server.url}/items?limit=5`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: '{"name":"a"}',
    });

    expect(server.requests).toMatchObject([
        { method: 'POST', path: '/items', query: { limit: '5' }, body: { name: 'a' } },
    ]);
});
