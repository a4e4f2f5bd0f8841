import { DEMO_ITEMS } from '../../demo-library/demoItems';
import { type DemoItemReference, findDemoItem } from '../../demo-library/items';
import { TEST_LOGINS } from '../../testLogins';
import { type FakeJellyfinServer, startFakeJellyfinServer } from './startFakeJellyfinServer';

const CLIENT_HEADER = 'MediaBrowser Client="Test", Device="Test", DeviceId="device", Version="1"';
const LOGIN = TEST_LOGINS.withoutProgress;

const DEVICE_PROFILE = {
    DirectPlayProfiles: [
        { Type: 'Video', Container: 'mp4', VideoCodec: 'h264,hevc', AudioCodec: 'aac,eac3' },
    ],
    TranscodingProfiles: [
        { Type: 'Video', Protocol: 'hls', Container: 'mp4', VideoCodec: 'h264', AudioCodec: 'aac' },
    ],
    CodecProfiles: [
        {
            Type: 'Video',
            Conditions: [
                { Condition: 'EqualsAny', Property: 'VideoRangeType', Value: 'SDR|HDR10' },
            ],
        },
    ],
};

let server: FakeJellyfinServer;
let token: string;

beforeEach(async () => {
    server = await startFakeJellyfinServer();
    token = server.createAccessToken(LOGIN, 'device');
});

afterEach(() => server.close());

/** Sends a POST request when there is a body. */
function sendRequest(path: string, body?: object): Promise<Response> {
    return fetch(server.url + path, {
        method: body ? 'POST' : 'GET',
        headers: {
            Authorization: `${CLIENT_HEADER}, Token="${token}"`,
            'Content-Type': 'application/json',
        },
        body: JSON.stringify(body),
    });
}

async function requestJson(path: string, body?: object) {
    return (await sendRequest(path, body)).json();
}

async function requestMediaSource(reference: DemoItemReference, fields: object = {}) {
    const path = `/Items/${server.getItemId(reference)}/PlaybackInfo`;
    const body = { DeviceProfile: DEVICE_PROFILE, MaxStreamingBitrate: 200_000_000, ...fields };
    return (await requestJson(path, body)).MediaSources[0];
}

describe('authorization', () => {
    it('ignores the legacy api_key parameter', async () => {
        const response = await fetch(`${server.url}/Users/Me?api_key=${token}`);

        expect(response.status).toBe(401);
    });

    it('revokes the previous token of the same user and device', async () => {
        await sendRequest('/Users/AuthenticateByName', {
            Username: LOGIN.username,
            Pw: LOGIN.password,
        });

        expect((await sendRequest('/Users/Me')).status).toBe(401);
    });

    it.each([
        ['a username with a trailing space', `${LOGIN.username} `, LOGIN.password, 401],
        ['a password for an account without one', TEST_LOGINS.withoutPassword.username, 'x', 401],
        ['a disabled user', TEST_LOGINS.disabled.username, TEST_LOGINS.disabled.password, 403],
    ])('rejects %s', async (_description, username, password, status) => {
        const response = await sendRequest('/Users/AuthenticateByName', {
            Username: username,
            Pw: password,
        });

        expect(response.status).toBe(status);
    });
});

describe('items', () => {
    const MOVIES_PATH = '/Items?recursive=true&includeItemTypes=Movie&sortBy=SortName&limit=1';

    it('omits fields that were not requested', async () => {
        const { Items: items } = await requestJson(`${MOVIES_PATH}&fields=SortName`);

        expect(items[0].SortName).toBe('0000000009 floors down');
        expect(items[0]).not.toHaveProperty('Overview');
    });

    it('rejects more sort orders than sort fields', async () => {
        const response = await sendRequest(`${MOVIES_PATH}&sortOrder=Ascending,Ascending`);

        expect(response.status).toBe(400);
    });
});

describe('PlaybackInfo', () => {
    it('allows direct play within the profile', async () => {
        const source = await requestMediaSource(DEMO_ITEMS.hdr10Movie);

        expect(source.SupportsDirectPlay).toBe(true);
    });

    it.each([
        [DEMO_ITEMS.mkvMovie, 'ContainerNotSupported,AudioCodecNotSupported'],
        [DEMO_ITEMS.dolbyVisionMovie, 'VideoRangeTypeNotSupported'],
    ])('gives the transcode reasons of %j', async (reference, reasons) => {
        const source = await requestMediaSource(reference);

        expect(source.TranscodingUrl).toContain(`TranscodeReasons=${reasons}`);
    });

    it('caps the bitrate at 8 Mbps when no limit is sent', async () => {
        const source = await requestMediaSource(DEMO_ITEMS.highBitrateMovie, {
            MaxStreamingBitrate: undefined,
        });

        expect(source.TranscodingUrl).toContain('TranscodeReasons=ContainerBitrateExceedsLimit');
    });

    it('offers no transcode to a user who may not transcode', async () => {
        token = server.createAccessToken(TEST_LOGINS.withoutTranscoding, 'device');

        const source = await requestMediaSource(DEMO_ITEMS.mkvMovie);

        expect(source.SupportsDirectPlay).toBe(false);
        expect(source).not.toHaveProperty('TranscodingUrl');
    });
});

describe('HLS', () => {
    it('requires a valid token', async () => {
        const source = await requestMediaSource(DEMO_ITEMS.mkvMovie);
        server.revokeAccessTokens();

        expect((await fetch(server.url + source.TranscodingUrl)).status).toBe(401);
    });

    it('serves the last segment of the playlist as an MP4 fragment', async () => {
        const source = await requestMediaSource(DEMO_ITEMS.mkvMovie);
        const playlistUrl = server.url + source.TranscodingUrl.replace('master', 'main');
        const lines = (await (await fetch(playlistUrl)).text()).split('\n');

        const segment = await fetch(
            new URL(
                lines.findLast(line => line.startsWith('hls1/'))!,
                playlistUrl,
            ),
        );

        expect(Buffer.from(await segment.arrayBuffer()).toString('latin1', 4, 8)).toBe('moof');
    });
});

describe('progress', () => {
    it.each([
        ['erases a position below 5%', 240_000_000, { positionMs: 0, isWatched: false }],
        [
            'saves a position of exactly 90%',
            5_400_000_000,
            { positionMs: 540_000, isWatched: false },
        ],
        ['marks a video as played above 90%', 5_700_000_000, { positionMs: 0, isWatched: true }],
        [
            'marks a video as played without a position',
            undefined,
            { positionMs: 0, isWatched: true },
        ],
    ])('%s', async (_description, ticks, expectedState) => {
        const movie = findDemoItem(server.library, DEMO_ITEMS.directPlayMovie);
        server.getUser(LOGIN).setItemState(movie, { positionMs: 100_000 });

        await sendRequest('/Sessions/Playing/Stopped', {
            ItemId: server.getItemId(movie),
            PositionTicks: ticks,
        });

        expect(server.getUser(LOGIN).getItemState(movie)).toMatchObject(expectedState);
    });

    it('rejects a fractional tick count', async () => {
        const response = await sendRequest('/Sessions/Playing/Progress', {
            ItemId: server.getItemId(DEMO_ITEMS.directPlayMovie),
            PositionTicks: 1.5,
        });

        expect(response.status).toBe(400);
    });
});
