import type { ReactNode } from 'react';
import {
    Text as NativeText,
    type TextProps as NativeTextProps,
    type TextStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '@/theme/colors';
import {
    FONTS,
    LARGE_FONT_SCALE,
    MAX_FONT_SCALE,
    TEXT_STYLES,
    type FontWeight,
    type TextVariant,
} from '@/theme/typography';

const TABULAR_NUMERALS: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    weight?: FontWeight;
    align?: TextStyle['textAlign'];
    /** Gives digits equal widths, for times that change. */
    isTabular?: boolean;
}

export function Text({
    variant = 'body',
    color = 'textPrimary',
    weight,
    align,
    isTabular = false,
    style,
    ...props
}: TextProps): ReactNode {
    const { colors } = useTheme();
    const isOversized = variant === 'display' || variant === 'largeTitle';

    return (
        <NativeText
            maxFontSizeMultiplier={isOversized ? LARGE_FONT_SCALE : MAX_FONT_SCALE}
            {...props}
            style={[
                TEXT_STYLES[variant],
                { color: colors[color], textAlign: align },
                weight && { fontFamily: FONTS[weight] },
                isTabular && TABULAR_NUMERALS,
                style,
            ]}
        />
    );
}
