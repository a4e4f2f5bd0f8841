import { mapResource } from './mapResource';

const LOCAL_CONNECTION = {
    address: '192.168.1.5',
    port: 32400,
    uri: 'https://192-168-1-5.hash.plex.example:32400',
    local: true,
};

function createResource(fields: object): object {
    return { provides: 'server', clientIdentifier: 'machine', accessToken: 'token', ...fields };
}

function mapUrls(fields: object): string[] | undefined {
    return mapResource(createResource(fields))?.addresses.map(({ url }) => url);
}

describe('mapResource', () => {
    it('skips a device that provides no server', () => {
        expect(mapResource(createResource({ provides: 'player,pubsub-server' }))).toBeNull();
    });

    it('names the owner of a shared server', () => {
        const resource = mapResource(createResource({ owned: false, sourceTitle: 'sam' }));

        expect(resource).toMatchObject({ isOwned: false, ownerName: 'sam' });
    });

    it('classifies connections as local, remote or relay', () => {
        const connections = [
            LOCAL_CONNECTION,
            { uri: 'https://media.example', local: '0' },
            { uri: 'https://relay.example:8443', relay: true },
        ];

        const resource = mapResource(createResource({ connections, httpsRequired: true }));

        expect(resource?.addresses.map(({ type }) => type)).toEqual([
            'local',
            'remote',
            'plexRelay',
        ]);
    });

    it('adds a plain HTTP fallback for a private local address', () => {
        const resource = mapResource(createResource({ connections: [LOCAL_CONNECTION] }));

        expect(resource?.addresses).toEqual([
            { url: LOCAL_CONNECTION.uri, type: 'local' },
            { url: 'http://192.168.1.5:32400', type: 'local', isFallback: true },
        ]);
    });

    it('adds no fallback when the server requires HTTPS', () => {
        expect(mapUrls({ connections: [LOCAL_CONNECTION], httpsRequired: true })).toEqual([
            LOCAL_CONNECTION.uri,
        ]);
    });

    it('adds no fallback for a local connection with a public address', () => {
        const connections = [{ ...LOCAL_CONNECTION, address: '203.0.113.5' }];

        expect(mapUrls({ connections })).toEqual([LOCAL_CONNECTION.uri]);
    });

    it('skips a plain HTTP connection to a public address', () => {
        expect(mapUrls({ connections: [{ uri: 'http://203.0.113.5:32400' }] })).toEqual([]);
    });

    it('lists IPv4 before IPv6', () => {
        const connections = [
            { uri: 'https://v6.example', IPv6: true },
            { uri: 'https://v4.example' },
        ];

        expect(mapUrls({ connections })).toEqual(['https://v4.example', 'https://v6.example']);
    });
});
