/** The choices that last until the Player closes, through any following episodes. */
export interface ViewOptions {
    rate: number;
    fillsScreen: boolean;
    /** A positive offset shows subtitles later. */
    subtitleOffsetMs: number;
}

export const DEFAULT_VIEW_OPTIONS: ViewOptions = {
    rate: 1,
    fillsScreen: false,
    subtitleOffsetMs: 0,
};
