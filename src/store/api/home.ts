import type { Episode, MediaItem, VideoItem } from '@/domain/items';
import type { Library } from '@/domain/library';
import { defineServerQuery } from './defineServerQuery';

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
