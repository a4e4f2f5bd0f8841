import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** What `forwardRef` returns, as react-native-web's Text and TextInput do. */
interface ForwardRefComponent {
    render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function isForwardRefComponent(component: object): component is ForwardRefComponent {
    return 'render' in component;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
    const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    const multiplier = allowFontScaling
        ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
        : 1;
    const scaledStyle = {
        fontSize: fontSize && fontSize * multiplier,
        lineHeight: lineHeight && lineHeight * multiplier,
    };
    return { ...props, style: [style, scaledStyle] };
}

function scaleComponentText(component: object, fontScale: number): void {
    if (!isForwardRefComponent(component)) {
        throw new Error('Cannot scale text: component was not created with forwardRef');
    }
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
}

function reportFontScale(fontScale: number): void {
    Dimensions.get('window').fontScale = fontScale;
}

/**
 * Makes the browser's font size setting act as a phone's text size setting. react-native-web
 * always reports a `fontScale` of 1 and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function applyFontScale(): void {
    const browserFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    const fontScale = browserFontSize / DEFAULT_BROWSER_FONT_SIZE;
    if (fontScale === 1) {
        return;
    }
    reportFontScale(fontScale);
    Dimensions.addEventListener('change', () => reportFontScale(fontScale));
    scaleComponentText(Text, fontScale);
    scaleComponentText(TextInput, fontScale);
}
