import { DEMO_ITEMS } from '../../demo-library/demoItems';
import { TEST_LOGINS } from '../../testLogins';
import { type FakePlex, startFakePlex } from './startFakePlex';

const LOGIN = TEST_LOGINS.withProgress;

let plex: FakePlex;

beforeAll(async () => {
    plex = await startFakePlex();
});

afterAll(() => plex.close());

function requestServer(path: string, token = plex.tokens.getToken(LOGIN)): Promise<Response> {
    return fetch(plex.url + path, {
        headers: { Accept: 'application/json', 'X-Plex-Token': token },
    });
}

function requestPins(path: string, method: string, clientId: string): Promise<Response> {
    const headers = { Accept: 'application/json', 'X-Plex-Client-Identifier': clientId };
    return fetch(`${plex.accountService.url}/api/v2/pins${path}`, { method, headers });
}

async function createPin(query = ''): Promise<{ id: number; code: string }> {
    return (await requestPins(query, 'POST', 'client')).json();
}

async function submitApproval(pagePath: string, code: string): Promise<number> {
    const response = await fetch(plex.accountService.url + pagePath, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: `code=${code}&clientID=client&username=${LOGIN.username}`,
    });
    return response.status;
}

describe('the fake Plex server', () => {
    it('responds with XML to a request that does not ask for JSON', async () => {
        expect(await (await fetch(`${plex.url}/identity`)).text()).toMatch(/^<MediaContainer /);
    });

    it('rejects the account token', async () => {
        const response = await requestServer('/', plex.accountService.tokens.getToken(LOGIN));

        expect(response.status).toBe(401);
    });

    it("rejects another server's token", async () => {
        const otherServer = await plex.addServer({ name: 'Another server' });

        expect((await requestServer('/', otherServer.tokens.getToken(LOGIN))).status).toBe(401);
    });

    it('omits streams from list rows', async () => {
        const { MediaContainer } = await (await requestServer('/library/sections/1/all')).json();

        expect(MediaContainer.Metadata[0].Media[0].Part[0]).not.toHaveProperty('Stream');
    });

    it('refuses a transcode without a decision', async () => {
        const response = await requestServer('/video/:/transcode/universal/start.m3u8?session=1');

        expect(response.status).toBe(400);
    });

    it('refuses a video file without a direct-play decision', async () => {
        const partId = plex.getItemId(DEMO_ITEMS.directPlayMovie);

        expect((await requestServer(`/library/parts/${partId}/1/file.mp4`)).status).toBe(503);
    });
});

describe('the fake account service', () => {
    it('hides a PIN from another client', async () => {
        const { id } = await createPin();

        expect((await requestPins(`/${id}`, 'GET', 'another-client')).status).toBe(404);
    });

    it.each([
        ['/link', '', 200],
        ['/link', '?strong=true', 404],
        ['/auth', '', 404],
        ['/auth', '?strong=true', 200],
    ])(
        'responds on %s to a PIN created with "%s" with status %i',
        async (pagePath, query, status) => {
            const { code } = await createPin(query);

            expect(await submitApproval(pagePath, code)).toBe(status);
        },
    );
});
