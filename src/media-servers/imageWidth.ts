const MAX_WIDTH_PX = 1920;
const WIDTHS_PX = [96, 160, 240, 360, 480, 720, 960, 1280, MAX_WIDTH_PX];

/** Each distinct width costs the server a resize and the phone a cache entry, so few are used. */
export function roundImageWidth(widthPx: number): number {
    return WIDTHS_PX.find(width => width >= widthPx) ?? MAX_WIDTH_PX;
}
