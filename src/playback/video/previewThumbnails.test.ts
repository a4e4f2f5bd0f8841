import { locateThumbnail } from './previewThumbnails';

const thumbnails = { intervalMs: 10_000, width: 320, height: 180, columnCount: 10, rowCount: 4 };

it.each([
    [0, { imageIndex: 0, rowIndex: 0, columnIndex: 0 }],
    [139_000, { imageIndex: 0, rowIndex: 1, columnIndex: 3 }],
    [400_000, { imageIndex: 1, rowIndex: 0, columnIndex: 0 }],
    [600_000, { imageIndex: 1, rowIndex: 1, columnIndex: 9 }],
])('locates the thumbnail at %d ms', (positionMs, expected) => {
    expect(locateThumbnail(thumbnails, { positionMs, durationMs: 600_000 })).toEqual(expected);
});
