import { readCredentials } from '@/media-servers/credentials';
import { selectActiveServer } from '@/store/servers';
import { setUpDjBuilder } from '../../../../test/support/setUpDjBuilder';
import { SERVER_KINDS } from '../../../../test/support/startTestServer';
import { DJ_PRIVACY_POINTS } from './djPrivacyPoints';

const REQUEST = { prompt: 'Night drive', playlistLength: 10 } as const;

/** The note's words for each field of the request. */
const NOTE_TERMS = {
    prompt: 'description',
    playlistLength: 'playlist length',
    tracks: '2,000 track summaries',
    id: 'temporary number',
    title: 'title',
    artist: 'artist',
    album: 'album',
    genre: 'genre',
    year: 'year',
    playCount: 'play count',
};

const TRANSPORT_HEADERS = [
    'accept',
    'accept-encoding',
    'connection',
    'content-length',
    'content-type',
    'host',
    'user-agent',
];

it.each(Object.values(NOTE_TERMS))('lists "%s" under "What is sent"', term => {
    expect(DJ_PRIVACY_POINTS[0]).toMatchObject({
        title: 'What is sent',
        text: expect.stringContaining(term),
    });
});

describe.each(SERVER_KINDS)('the request to the relay for %s', kind => {
    it('has exactly the fields that the note lists', async () => {
        const { builder, relay } = await setUpDjBuilder({ kind });

        await builder.startBuild(REQUEST);

        const fieldNames = relay.bodies
            .flatMap(body => [body, ...body.tracks])
            .flatMap(Object.keys);
        expect(new Set(fieldNames)).toEqual(new Set(Object.keys(NOTE_TERMS)));
    });

    it('numbers the tracks from 1', async () => {
        const { builder, relay } = await setUpDjBuilder({ kind });

        await builder.startBuild(REQUEST);

        const { tracks } = relay.bodies[0]!;
        expect(tracks.map(({ id }) => id)).toEqual(tracks.map((_, index) => String(index + 1)));
    });

    it('has no query and only transport headers', async () => {
        const { builder, relay } = await setUpDjBuilder({ kind });

        await builder.startBuild(REQUEST);

        const { query, headers } = relay.requests[0]!;
        expect(query).toEqual({});
        expect(TRANSPORT_HEADERS).toEqual(expect.arrayContaining(Object.keys(headers)));
    });

    it('holds no server URL, token or user name', async () => {
        const { builder, relay, services, platform } = await setUpDjBuilder({ kind });
        const { activeUrl, userName, machineId, tokenRef } = selectActiveServer(
            services.store.getState(),
        )!;
        const { serverToken } = await readCredentials(platform.tokenStorage, tokenRef);

        await builder.startBuild(REQUEST);

        const requestText = JSON.stringify(relay.requests);
        expect(requestText).toContain(REQUEST.prompt);
        for (const secret of [activeUrl, serverToken, userName, machineId]) {
            expect(requestText).not.toContain(secret);
        }
    });
});
