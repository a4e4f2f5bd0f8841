/** One file per weight: Android ignores a bundled family when `fontWeight` is also set. */
export const FONTS = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof FONTS;

export const TEXT_STYLES = {
    display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.9 },
    largeTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
    lyrics: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
    title: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
    sectionTitle: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
    headline: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
    rowTitle: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
    label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
    footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
    micro: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** Layouts stack above this scale, and the two largest variants stop growing at it. */
export const LARGE_FONT_SCALE = 1.3;
