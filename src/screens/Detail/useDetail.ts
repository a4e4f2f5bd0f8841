import { useCallback, useMemo } from 'react';
import type { ItemDetail, MediaItem } from '@/domain/items';
import { detailQuery } from '@/store/api/detail';
import { useServerQuery, type ServerQueryResult } from '@/store/api/useServerQuery';
import type { OfflineCache } from '@/store/offline-cache/createOfflineCache';
import { readCachedItems } from '@/store/offline-cache/readCachedItems';
import { useOfflineData } from '../shared/useOfflineData';
import { usePendingProgress } from '../shared/video-items/usePendingProgress';

function createPartialDetail(item: MediaItem): ItemDetail {
    return {
        item,
        overview: item.type === 'episode' ? item.overview : null,
        genres: [],
        contentRating: null,
        communityRating: null,
        logoPath: null,
        directors: [],
        cast: [],
        versions: [],
    };
}

/** Offline, an item that was never opened shows what a stored list says of it. */
export function useDetail(
    itemId: string,
): Pick<ServerQueryResult<ItemDetail>, 'data' | 'errorKind' | 'refetch'> {
    const { data, errorKind, refetch } = useServerQuery(detailQuery, itemId);
    const hasDetail = data !== undefined;

    const readPartialDetail = useCallback(
        async (cache: OfflineCache, serverId: string) => {
            const items = hasDetail ? [] : await readCachedItems(cache, serverId);
            const item = items.find(({ id }) => id === itemId);
            return item && createPartialDetail(item);
        },
        [hasDetail, itemId],
    );
    const partialDetail = useOfflineData(readPartialDetail);

    const detail = data ?? partialDetail;
    const applyPendingProgress = usePendingProgress();
    const latestDetail = useMemo(
        () => detail && { ...detail, item: applyPendingProgress(detail.item) },
        [applyPendingProgress, detail],
    );

    return { data: latestDetail, errorKind, refetch };
}
