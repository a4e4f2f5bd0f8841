import { useCallback } from 'react';
import type { MediaItem } from '@/domain/items';
import { useOpenItem } from '../navigation/useOpenItem';

/** The `onPress` of a `MediaCard` or a `MediaRow`. A track has no screen, and a `TrackRow` plays it. */
export function useOpenCard(): (item: MediaItem) => void {
    const openItem = useOpenItem();

    return useCallback(
        ({ type, id }) => {
            if (type !== 'track') {
                openItem({ type, id });
            }
        },
        [openItem],
    );
}
