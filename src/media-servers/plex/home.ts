import type { Episode, MediaItem, VideoItem } from '@/domain/items';
import type { Library } from '@/domain/library';
import { hasReachedWatchedThreshold, isInProgress } from '@/domain/progress';
import { HOME_ROW_LIMIT, selectContinueWatching } from '../listRules';
import { mapRows } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { getMainTypeNumber } from './library';
import { mapItem } from './mappers/mapItem';
import { createPagingQuery, getSectionPath, requestContainer } from './requests';

const HUB_ROW_LIMIT = 60;

/** Plex's list mixes items in progress with next episodes, and has no lower threshold. */
async function getContinueWatchingHub(connection: ServerConnection): Promise<MediaItem[]> {
    const container = await requestContainer(connection, {
        path: '/hubs/continueWatching/items',
        query: createPagingQuery({ startIndex: 0, limit: HUB_ROW_LIMIT }),
    });
    return mapRows(container.Metadata, mapItem);
}

export async function getContinueWatching(connection: ServerConnection): Promise<VideoItem[]> {
    return selectContinueWatching(await getContinueWatchingHub(connection));
}

export async function getNextUp(connection: ServerConnection): Promise<Episode[]> {
    return (await getContinueWatchingHub(connection))
        .filter(item => item.type === 'episode')
        .filter(({ progress }) => !isInProgress(progress) && !hasReachedWatchedThreshold(progress))
        .slice(0, HOME_ROW_LIMIT);
}

export async function getRecentlyAdded(
    connection: ServerConnection,
    library: Library,
): Promise<MediaItem[]> {
    const container = await requestContainer(connection, {
        path: `${getSectionPath(library.id)}/all`,
        query: {
            type: getMainTypeNumber(library),
            // A show's own date is that of its first episode.
            sort: library.type === 'show' ? 'episode.addedAt:desc' : 'addedAt:desc',
            ...createPagingQuery({ startIndex: 0, limit: HOME_ROW_LIMIT }),
        },
    });
    return mapRows(container.Metadata, mapItem);
}
