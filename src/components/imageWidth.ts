/** Few distinct widths let the image caches of the phone and the server serve several layouts. */
const WIDTHS_PX = [160, 320, 480, 720, 1080, 1440];
const MAX_WIDTH_PX = 1920;

/** Returns the width to request for an image that is shown `width` points wide. */
export function getImageWidthPx(width: number, pixelRatio: number): number {
    return WIDTHS_PX.find(widthPx => widthPx >= width * pixelRatio) ?? MAX_WIDTH_PX;
}
