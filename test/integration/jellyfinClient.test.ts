import type { VideoStream, VideoStreamRequest } from '@/media-servers/MediaServerClient';
import { DEMO_ITEMS, SECTION_TITLES } from '../../dev/demo-library/demoItems';
import type { DemoItemReference } from '../../dev/demo-library/items';
import type { FakeJellyfinOptions } from '../../dev/fake-servers/jellyfin/startFakeJellyfinServer';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { connectClient } from '../contract/connectClient';
import { openVideo } from '../contract/playVideo';
import { createJellyfinTarget } from '../contract/targets/jellyfin';
import { startTestJellyfin } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

async function setUpClient(
    login: TestLogin = TEST_LOGINS.withoutProgress,
    options?: FakeJellyfinOptions,
) {
    const server = await startTestJellyfin(options);
    const { client } = await connectClient(
        await createJellyfinTarget({ ...login, url: server.url }),
    );
    const getDetail = (reference: DemoItemReference) =>
        client.library.getDetail(server.getItemId(reference));

    async function openMovie(
        reference: DemoItemReference,
        overrides?: Partial<VideoStreamRequest>,
    ): Promise<VideoStream> {
        return openVideo({ client }, await getDetail(reference), overrides);
    }

    return { server, client, getDetail, openMovie };
}

const TRANSCODE = { decision: { mode: 'transcode', reason: 'directPlayFailed' } } as const;

it('opens a video without waiting for the resume position', async () => {
    const { openMovie } = await setUpClient();
    const startPositionMs = new Promise<number>(() => undefined);

    const stream = await openMovie(DEMO_ITEMS.directPlayMovie, { startPositionMs });

    expect(stream.decision.mode).toBe('direct');
});

it('requests the position of every version at once after the detail has loaded', async () => {
    const { server, client, getDetail } = await setUpClient();
    const { item, versions } = await getDetail(DEMO_ITEMS.multiVersionMovie);
    server.clearRequests();
    server.setFault({ type: 'timeout' });

    const progress = client.progress.getProgress(item.id);

    await waitUntil(() => expect(server.requests).toHaveLength(versions.length));
    await server.close();
    await expect(progress).rejects.toMatchObject({ kind: 'unreachable' });
});

it.each([
    [true, 'burnedIn'],
    [false, 'text'],
])('selects a subtitle on the server only when it is a bitmap: %s', async (isBitmap, delivery) => {
    const { getDetail, openMovie } = await setUpClient();
    const { versions } = await getDetail(DEMO_ITEMS.mkvMovie);
    const subtitleTrack = versions[0]!.subtitleTracks.find(track => track.isBitmap === isBitmap);

    const stream = await openMovie(DEMO_ITEMS.mkvMovie, { ...TRANSCODE, subtitleTrack });

    expect(stream.subtitleDelivery).toBe(delivery);
    expect(/SubtitleStreamIndex=\d/.test(stream.source.uri)).toBe(isBitmap);
});

it('plays a 20 Mbit/s file directly when there is no cap', async () => {
    const { openMovie } = await setUpClient();

    expect((await openMovie(DEMO_ITEMS.highBitrateMovie)).decision.mode).toBe('direct');
});

it('reports a conversion that the user’s policy forbids', async () => {
    const { openMovie } = await setUpClient(TEST_LOGINS.withoutTranscoding);

    await expect(openMovie(DEMO_ITEMS.directPlayMovie, TRANSCODE)).rejects.toMatchObject({
        kind: 'conversionForbidden',
    });
});

it('stops the transcode of a closed stream', async () => {
    const { server, client, openMovie } = await setUpClient();
    const { session } = await openMovie(DEMO_ITEMS.directPlayMovie, TRANSCODE);

    await client.playback.closeStream(session);

    expect(server.getOpenTranscodeCount()).toBe(0);
});

it('reads an episode’s intro and credits from its media segments', async () => {
    const { server, client } = await setUpClient();

    const markers = await client.playback.getMarkers(
        server.getItemId(DEMO_ITEMS.multiTrackEpisode),
    );

    expect(markers.map(({ type }) => type)).toEqual(['intro', 'credits']);
});

it('keeps the base path in a stream URL', async () => {
    const { server, openMovie } = await setUpClient(undefined, { basePath: '/jellyfin' });

    const { source } = await openMovie(DEMO_ITEMS.directPlayMovie, TRANSCODE);

    expect(source.uri).toMatch(`${server.url}/videos/`);
});

it('stores a delayed position on the item, not the version, on Jellyfin 10', async () => {
    const { server, client, getDetail } = await setUpClient(undefined, { version: '10.11.11' });
    const { item, versions } = await getDetail(DEMO_ITEMS.multiVersionMovie);
    const { id: versionId, durationMs } = versions.at(-1)!;
    const progress = { itemId: item.id, versionId, durationMs, positionMs: durationMs / 2 };

    await client.progress.saveDelayedProgress({ ...progress, updatedAt: Date.now() });

    expect(server.requests.at(-1)?.path).toBe(`/UserItems/${item.id}/UserData`);
});

it('reports a delayed position as a stop when user data may not be written', async () => {
    const { server, client, getDetail } = await setUpClient();
    const { item, versions } = await getDetail(DEMO_ITEMS.directPlayMovie);
    const { id: versionId, durationMs } = versions[0]!;
    const progress = { itemId: item.id, versionId, durationMs, positionMs: durationMs / 2 };
    server.setFault({ type: 'status', status: 403, path: '/UserData' });

    await client.progress.saveDelayedProgress({ ...progress, updatedAt: Date.now() });

    expect((await client.progress.getProgress(item.id)).positionMs).toBe(progress.positionMs);
});

it('lists both movies and shows as recently added to a mixed library', async () => {
    const { client } = await setUpClient();
    const libraries = await client.library.getLibraries();
    const library = libraries.find(({ title }) => title === SECTION_TITLES.mixed)!;

    const items = await client.library.getRecentlyAdded(library);

    expect(new Set(items.map(({ type }) => type))).toEqual(new Set(['movie', 'show']));
});

it('does not take a 401 for one resource as a revoked token', async () => {
    const { server, client } = await setUpClient();
    server.setFault({ type: 'status', status: 401, path: '/UserViews' });

    await expect(client.library.getLibraries()).rejects.toMatchObject({ kind: 'forbidden' });
});

it('revokes the token at sign-out', async () => {
    const { client } = await setUpClient();

    await client.signOut();

    await expect(client.library.getLibraries()).rejects.toMatchObject({ kind: 'unauthorized' });
});
