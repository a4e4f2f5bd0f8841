export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const RADIUS = { xs: 5, sm: 7, md: 10, lg: 12, xl: 16, sheet: 24, full: 999 };

export const SCREEN_MARGIN = 20;

/** The gap between the screen's edge and a row's highlight. */
export const ROW_INSET = 8;

export const MIN_TOUCH_SIZE = 44;

/** The width limit of forms, Settings, sheets and the mini-player. */
export const MAX_CONTENT_WIDTH = 560;

/** Without the bottom safe area. */
export const TAB_BAR_HEIGHT = 49;

/** Returns the `hitSlop` that extends a control of `size` points to `MIN_TOUCH_SIZE`. */
export function getHitSlop(size: number): number {
    return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
