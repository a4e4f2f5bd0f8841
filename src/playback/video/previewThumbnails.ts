import type { PreviewThumbnails } from '@/domain/mediaVersion';
import type { PlaybackPosition } from '@/domain/progress';

export interface ThumbnailLocation {
    imageIndex: number;
    columnIndex: number;
    rowIndex: number;
}

export function locateThumbnail(
    { intervalMs, columnCount, rowCount }: PreviewThumbnails,
    { positionMs, durationMs }: PlaybackPosition,
): ThumbnailLocation {
    // The server takes no thumbnail at the very end.
    const lastIndex = Math.max(Math.floor(durationMs / intervalMs) - 1, 0);
    const index = Math.min(Math.floor(positionMs / intervalMs), lastIndex);
    return {
        imageIndex: Math.floor(index / (columnCount * rowCount)),
        columnIndex: index % columnCount,
        rowIndex: Math.floor(index / columnCount) % rowCount,
    };
}
