import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Gradient } from '@/components/Gradient';

export const BOTTOM_FADE_HEIGHT = 32;

const STOPS = [
    [0, 0],
    [1, 1],
] as const;

const styles = StyleSheet.create({
    fade: { top: 'auto', height: BOTTOM_FADE_HEIGHT },
});

/** Fades the queue or the lyrics out above the controls. */
export function BottomFade(): ReactNode {
    return <Gradient color={useTheme().colors.background} stops={STOPS} style={styles.fade} />;
}
