const darkColors = {
    background: '#111111',
    surface: 'rgba(255, 255, 255, 0.07)',
    surfaceOnArtwork: 'rgba(0, 0, 0, 0.38)',
    surfaceElevated: '#1E1E20',
    barBackground: 'rgba(17, 17, 17, 0.9)',
    miniPlayerBackground: 'rgba(42, 42, 45, 0.92)',
    border: 'rgba(255, 255, 255, 0.1)',
    progressTrack: 'rgba(255, 255, 255, 0.16)',
    textPrimary: '#FFFFFF',
    textSecondary: 'rgba(255, 255, 255, 0.68)',
    /** Too faint for text. */
    iconMuted: 'rgba(255, 255, 255, 0.36)',
    accent: '#FF5C86',
    onAccent: '#1A0208',
    accentSubtle: '#321C22',
    danger: '#FF8A75',
    dangerSubtle: '#301D19',
    warning: '#FBBF24',
    success: '#4ADE80',
    scrim: 'rgba(0, 0, 0, 0.56)',
    overlayControl: 'rgba(20, 20, 22, 0.56)',
    onArtwork: '#FFFFFF',
    artworkShade: '#000000',
};

export type Colors = typeof darkColors;

export type ColorName = keyof Colors;

const lightColors: Colors = {
    ...darkColors,
    background: '#FFFFFF',
    surface: '#F4F4F5',
    surfaceOnArtwork: 'rgba(255, 255, 255, 0.86)',
    surfaceElevated: '#FFFFFF',
    barBackground: 'rgba(255, 255, 255, 0.96)',
    miniPlayerBackground: 'rgba(255, 255, 255, 0.94)',
    border: 'rgba(0, 0, 0, 0.09)',
    progressTrack: 'rgba(0, 0, 0, 0.12)',
    textPrimary: '#111111',
    textSecondary: 'rgba(0, 0, 0, 0.64)',
    iconMuted: 'rgba(0, 0, 0, 0.32)',
    accent: '#D6194F',
    onAccent: '#FFFFFF',
    accentSubtle: '#FDF0F4',
    danger: '#B42318',
    dangerSubtle: '#FEF1EF',
    warning: '#8F5700',
    success: '#157A3C',
    scrim: 'rgba(0, 0, 0, 0.36)',
};

export const COLORS = { dark: darkColors, light: lightColors };

/** The strongest glow under which secondary text keeps a contrast of 4.5:1 on any artwork. */
export const GLOW_OPACITY = 0.25;
