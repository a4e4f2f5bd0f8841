import { COLORS, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

/** What differs between light and dark. Sizes are constants beside it. */
export interface Theme {
    scheme: ColorScheme;
    colors: Colors;
    /** Values for the `boxShadow` style. */
    shadows: { artwork: string; floating: string };
}

export const THEMES: Record<ColorScheme, Theme> = {
    dark: {
        scheme: 'dark',
        colors: COLORS.dark,
        shadows: {
            artwork: '0px 16px 40px rgba(0, 0, 0, 0.42)',
            floating: '0px 8px 28px rgba(0, 0, 0, 0.36)',
        },
    },
    light: {
        scheme: 'light',
        colors: COLORS.light,
        shadows: {
            artwork: '0px 16px 40px rgba(0, 0, 0, 0.2)',
            floating: '0px 8px 28px rgba(0, 0, 0, 0.16)',
        },
    },
};
