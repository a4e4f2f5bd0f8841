import { useCallback, useState } from 'react';
import { useSheet, type SheetController } from '@/components/useSheet';
import { isVideoItem, type MediaItem, type VideoItem } from '@/domain/items';

export interface ItemMenuController {
    /** Kept after closing, so that the sheet has content while it slides away. */
    item: VideoItem | null;
    sheet: SheetController;
    /** Does nothing for an item that is not a movie or an episode. */
    open(item: MediaItem): void;
}

/** The state of a screen's one `VideoItemMenu`. */
export function useItemMenu(): ItemMenuController {
    const [item, setItem] = useState<VideoItem | null>(null);
    const sheet = useSheet();
    const openSheet = sheet.open;

    const open = useCallback(
        (pressedItem: MediaItem) => {
            if (isVideoItem(pressedItem)) {
                setItem(pressedItem);
                openSheet();
            }
        },
        [openSheet],
    );

    return { item, sheet, open };
}
