import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

const LARGE_TEXT_HEIGHT = 220;
/** The window width for which a backdrop's design height is given. */
const DESIGN_WIDTH = 390;
const MAX_TABLET_SCALE = 1.3;
const MAX_WINDOW_HEIGHT_RATIO = 0.56;
/** The height of the bar and of the title that passes under it. */
const REVEAL_DISTANCE = 170;

interface BackdropLayout {
    height: number;
    /** For the screen's `NavigationBar`. */
    revealOffset: number;
}

/** Fits a backdrop's design height to the window, so that the main action stays in view. */
export function useBackdropLayout(designHeight: number): BackdropLayout {
    const window = useWindowDimensions();
    const scale = Math.min(window.width / DESIGN_WIDTH, MAX_TABLET_SCALE);
    const fittedHeight = Math.min(designHeight * scale, window.height * MAX_WINDOW_HEIGHT_RATIO);
    const height = useIsLargeText() ? LARGE_TEXT_HEIGHT : Math.round(fittedHeight);

    return { height, revealOffset: Math.max(height - REVEAL_DISTANCE, 0) };
}
