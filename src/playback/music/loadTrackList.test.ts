import type { Track } from '@/domain/items';
import type { Page, PageRange } from '@/domain/library';
import { MediaServerError } from '@/media-servers/MediaServerError';
import {
    createTracks,
    flushPromises,
    setUpMusicController,
} from '../../../test/support/setUpMusicController';

function setUpList(trackCount: number) {
    const setup = setUpMusicController({ tracks: createTracks(trackCount) });
    async function fetchPage({ startIndex, limit }: PageRange): Promise<Page<Track>> {
        return {
            items: setup.tracks.slice(startIndex, startIndex + limit),
            totalCount: trackCount,
        };
    }
    return {
        ...setup,
        list: { title: 'Playlist', fetchPage },
        trackIds: setup.tracks.map(track => track.id),
    };
}

afterEach(() => jest.restoreAllMocks());

it('plays a long list before its second page has arrived', async () => {
    const { controller, fakePlayer, list } = setUpList(20_000);
    const fetchPage = (range: PageRange) =>
        range.startIndex === 0 ? list.fetchPage(range) : new Promise<never>(() => undefined);

    await controller.playList({ ...list, fetchPage });
    await flushPromises();

    expect(fakePlayer.nowPlayingInfo?.title).toBe('Track 1');
});

it('queues the whole list, in order, around the selected track', async () => {
    const { controller, store, list, trackIds, getQueuedTrackIds } = setUpList(3_000);

    await controller.playList({ ...list, startIndex: 1_234 });
    await flushPromises();

    expect([getQueuedTrackIds(), store.getQueue()?.currentIndex]).toEqual([trackIds, 1_234]);
});

it('starts a shuffle anywhere in the list', async () => {
    const { controller, list, getQueuedTrackIds } = setUpList(2_000);
    jest.spyOn(Math, 'random').mockReturnValue(0.75);

    await controller.playList({ ...list, isShuffled: true });

    expect(getQueuedTrackIds()[0]).toBe('track-1501');
});

it('restores the order of the whole list when its shuffle is undone', async () => {
    const { controller, list, trackIds, getQueuedTrackIds } = setUpList(2_000);
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    await controller.playList({ ...list, isShuffled: true });
    await flushPromises();

    controller.setShuffled(false);

    expect(getQueuedTrackIds()).toEqual(trackIds);
});

it('shuffles tracks from every part of a list that exceeds the limit', async () => {
    const { controller, list, getQueuedTrackIds } = setUpList(50_000);
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await controller.playList({ ...list, isShuffled: true });
    await flushPromises();

    const fifths = getQueuedTrackIds()
        .slice(0, 100)
        .map(id => Math.ceil(Number(id.replace('track-', '')) / 10_000));
    expect(new Set(fifths)).toEqual(new Set([1, 2, 3, 4, 5]));
});

it('queues the first 20,000 tracks of a longer list, and says so', async () => {
    const { controller, list, notices, getQueuedTrackIds } = setUpList(21_000);

    await controller.playList(list);
    await flushPromises();

    expect([getQueuedTrackIds().at(-1), notices]).toEqual(['track-20000', [{ type: 'queueFull' }]]);
});

it('keeps the pages before a failed one, and says so', async () => {
    const { controller, list, notices, getQueuedTrackIds } = setUpList(3_000);
    const fetchPage = (range: PageRange) =>
        range.startIndex < 1_500
            ? list.fetchPage(range)
            : Promise.reject(new MediaServerError('unreachable', 'No response'));

    await controller.playList({ ...list, fetchPage });
    await flushPromises();

    expect([getQueuedTrackIds().length, notices]).toEqual([1_550, [{ type: 'listIncomplete' }]]);
});

it('discards the pages of a list that was replaced', async () => {
    const { controller, list, tracks, getQueuedTrackIds } = setUpList(3_000);
    await controller.playList(list);

    controller.playTracks({ title: 'Album', tracks: tracks.slice(0, 2) });
    await flushPromises();

    expect(getQueuedTrackIds()).toEqual(['track-1', 'track-2']);
});

it('plays once after a double tap', async () => {
    const { controller, list } = setUpList(10);

    const results = await Promise.all([controller.playList(list), controller.playList(list)]);

    expect(results).toEqual(['superseded', 'started']);
});

it('queues nothing on a server that became active during the first request', async () => {
    const { controller, list, store } = setUpList(10);

    const start = controller.playList(list);
    store.setActiveServerId('server-2');
    await start;

    expect(store.getQueue()).toBeNull();
});

it('loads the metadata of later entries once, on demand', async () => {
    const { controller, list, server } = setUpList(1_000);
    await controller.playList(list);

    await Promise.all([
        controller.loadTracks(['track-1', 'track-900']),
        controller.loadTracks(['track-900']),
    ]);

    expect(server.requestedTrackIds).toEqual([['track-900']]);
});
