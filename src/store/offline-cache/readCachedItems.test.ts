import type { MediaItem } from '@/domain/items';
import type { ListQuery } from '@/domain/library';
import { createMemoryStorage } from '../../../test/fakes/createMemoryStorage';
import { createAlbum, createMovie, createTrack } from '../../../test/fixtures/factories';
import { recentlyAddedQuery } from '../api/home';
import { libraryPageQuery } from '../api/library';
import { albumTracksQuery } from '../api/music';
import { createOfflineCache } from './createOfflineCache';
import { readCachedItems, readCachedListItems } from './readCachedItems';

const SERVER_ID = 'server-1';
const MOVIES = { libraryId: 'movies', contentType: 'movie' } as const;
const FIRST_MOVIE = createMovie({ id: 'first' });
const SECOND_MOVIE = createMovie({ id: 'second' });

function setUpCache() {
    const cache = createOfflineCache(createMemoryStorage());
    const writeResponse = (queryName: string, args: unknown, data: unknown) =>
        cache.writeResponse(
            { serverId: SERVER_ID, queryName, argumentsJson: JSON.stringify(args) },
            data,
        );
    const writePage = (listQuery: Partial<ListQuery>, items: MediaItem[]) =>
        writeResponse(libraryPageQuery.name, { listQuery }, { items, totalCount: items.length });
    return { cache, writeResponse, writePage };
}

describe('readCachedListItems', () => {
    it('merges the pages of every sort order, with the newest copy of each item', async () => {
        const { cache, writePage } = setUpCache();
        const renamedMovie = { ...FIRST_MOVIE, title: 'Renamed' };
        await writePage({ ...MOVIES, sortField: 'title' }, [FIRST_MOVIE, SECOND_MOVIE]);
        await writePage({ ...MOVIES, sortField: 'year' }, [renamedMovie]);

        expect(await readCachedListItems(cache, SERVER_ID, MOVIES)).toEqual([
            renamedMovie,
            SECOND_MOVIE,
        ]);
    });

    it('includes the library’s Recently Added row', async () => {
        const { cache, writeResponse } = setUpCache();
        await writeResponse(recentlyAddedQuery.name, { id: 'movies' }, [FIRST_MOVIE]);

        expect(await readCachedListItems(cache, SERVER_ID, MOVIES)).toEqual([FIRST_MOVIE]);
    });

    it('omits the items of another library', async () => {
        const { cache, writePage, writeResponse } = setUpCache();
        await writePage({ ...MOVIES, libraryId: 'kids' }, [FIRST_MOVIE]);
        await writeResponse(recentlyAddedQuery.name, { id: 'kids' }, [SECOND_MOVIE]);

        expect(await readCachedListItems(cache, SERVER_ID, MOVIES)).toEqual([]);
    });

    it('omits a music library’s albums from its artists', async () => {
        const { cache, writePage, writeResponse } = setUpCache();
        await writePage({ libraryId: 'music', contentType: 'album' }, [createAlbum()]);
        await writeResponse(recentlyAddedQuery.name, { id: 'music' }, [createAlbum()]);

        expect(
            await readCachedListItems(cache, SERVER_ID, {
                libraryId: 'music',
                contentType: 'artist',
            }),
        ).toEqual([]);
    });
});

describe('readCachedItems', () => {
    it('reads the items of several queries', async () => {
        const { cache, writePage, writeResponse } = setUpCache();
        await writePage(MOVIES, [FIRST_MOVIE]);
        await writeResponse(albumTracksQuery.name, 'album-1', [createTrack()]);

        expect(await readCachedItems(cache, SERVER_ID)).toEqual([FIRST_MOVIE, createTrack()]);
    });

    it('reads nothing of another saved server', async () => {
        const { cache, writePage } = setUpCache();
        await writePage(MOVIES, [FIRST_MOVIE]);

        expect(await readCachedItems(cache, 'server-2')).toEqual([]);
    });
});
