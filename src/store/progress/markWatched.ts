import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import { runServerMutation } from '../api/runServerMutation';
import type { AppThunk } from '../types';
import { pendingProgressDeleted, selectPendingProgress } from './index';

/** Marking a show or a season covers its episodes, which a pending report names by id only. */
async function isCoveredBy(
    client: MediaServerClient,
    pendingItemId: string,
    markedItemId: string,
): Promise<boolean> {
    if (pendingItemId === markedItemId) {
        return true;
    }
    const item = await client.library.getDetail(pendingItemId).then(
        detail => detail.item,
        () => null,
    );
    return item?.type === 'episode' && [item.showId, item.seasonId].includes(markedItemId);
}

/** Also deletes the pending reports that would undo the mark. Rejects with the write's error. */
export function markWatched(
    serverId: string,
    itemId: string,
    isWatched: boolean,
): AppThunk<Promise<void>> {
    return (dispatch, getState) =>
        dispatch(
            runServerMutation(serverId, ['Progress'], async client => {
                await client.progress.setWatched(itemId, isWatched);
                for (const entry of selectPendingProgress(getState(), serverId)) {
                    if (await isCoveredBy(client, entry.itemId, itemId)) {
                        dispatch(pendingProgressDeleted({ serverId, itemId: entry.itemId }));
                    }
                }
            }),
        );
}
