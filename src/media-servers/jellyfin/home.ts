import type { Episode, MediaItem, VideoItem } from '@/domain/items';
import type { Library } from '@/domain/library';
import { HOME_ROW_LIMIT, selectContinueWatching } from '../listRules';
import type { ServerConnection } from '../ServerConnection';
import { CONTENT_QUERIES } from './lists';
import { mapItem } from './mapItem';
import { LIST_FIELDS, requestItems, requestRows, SHOW_FIELDS } from './requestItems';

/** More than a row holds, since the server's resume thresholds can differ from the app's. */
const RESUME_LIMIT = 50;

/** A null `parentId` covers every library. */
export async function getItemsInProgress(
    connection: ServerConnection,
    parentId: string | null,
): Promise<VideoItem[]> {
    const query = {
        parentId,
        mediaTypes: 'Video',
        limit: RESUME_LIMIT,
        fields: LIST_FIELDS,
        enableTotalRecordCount: false,
    };
    const { items } = await requestRows(connection, { path: '/UserItems/Resume', query }, mapItem);
    return selectContinueWatching(items);
}

export function getNextUp(connection: ServerConnection): Promise<Episode[]> {
    return requestItems(connection, 'episode', {
        path: '/Shows/NextUp',
        query: {
            limit: HOME_ROW_LIMIT,
            fields: LIST_FIELDS,
            enableResumable: false,
            // Without this, Jellyfin 10.10 lists the first episode of every unstarted show.
            disableFirstEpisode: true,
        },
    });
}

/** `/Items/Latest` is not used: it hides watched items and mixes episodes, seasons and shows. */
function getNewestItems(
    connection: ServerConnection,
    libraryId: string,
    type: 'movie' | 'show' | 'album',
): Promise<MediaItem[]> {
    return requestItems(connection, type, {
        path: '/Items',
        query: {
            ...CONTENT_QUERIES[type],
            parentId: libraryId,
            sortBy: type === 'show' ? 'DateLastContentAdded,SortName' : 'DateCreated,SortName',
            sortOrder: 'Descending,Ascending',
            fields: type === 'show' ? `${SHOW_FIELDS},DateLastMediaAdded` : LIST_FIELDS,
            imageTypeLimit: 1,
            limit: HOME_ROW_LIMIT,
        },
    });
}

export async function getRecentlyAdded(
    connection: ServerConnection,
    { id, type }: Library,
): Promise<MediaItem[]> {
    if (type !== 'mixed') {
        return getNewestItems(connection, id, type === 'music' ? 'album' : type);
    }
    const lists = await Promise.all([
        getNewestItems(connection, id, 'movie'),
        getNewestItems(connection, id, 'show'),
    ]);
    return lists
        .flat()
        .sort((first, second) => (second.addedAt ?? 0) - (first.addedAt ?? 0))
        .slice(0, HOME_ROW_LIMIT);
}
