import { useCallback } from 'react';
import type { MediaItem } from '@/domain/items';
import { applyPendingProgress } from '@/playback/pendingProgress';
import { useAppSelector } from '@/store/hooks';
import { selectPendingProgress } from '@/store/progress';
import { useActiveServer } from '../servers/ActiveServerContext';

/** Returns a function that gives a video the position that its server has not received yet. */
export function usePendingProgress(): <Item extends MediaItem>(item: Item) => Item {
    const serverId = useActiveServer().id;
    const entries = useAppSelector(state => selectPendingProgress(state, serverId));

    return useCallback(item => applyPendingProgress(item, entries), [entries]);
}
