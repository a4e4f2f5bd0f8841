import type { Episode, MediaItem, VideoItem } from '@/domain/items';
import type { Library } from '@/domain/library';
import type { AppThunk } from '../types';
import { defineServerQuery } from './defineServerQuery';
import { api } from './index';

export const continueWatchingQuery = defineServerQuery<undefined, VideoItem[]>({
    name: 'continueWatching',
    isStored: true,
    tags: ['Progress'],
    fetchData: client => client.library.getContinueWatching(),
});

export const nextUpQuery = defineServerQuery<undefined, Episode[]>({
    name: 'nextUp',
    isStored: true,
    tags: ['Progress'],
    fetchData: client => client.library.getNextUp(),
});

export const recentlyAddedQuery = defineServerQuery<Library, MediaItem[]>({
    name: 'recentlyAdded',
    isStored: true,
    tags: ['Progress'],
    fetchData: (client, library) => client.library.getRecentlyAdded(library),
});

/** Refetches every subscribed query of a server, and resolves when they have settled. */
export function refetchServerQueries(serverId: string): AppThunk<Promise<void>> {
    return async dispatch => {
        dispatch(api.util.invalidateTags([{ type: 'Server', id: serverId }]));
        await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    };
}
