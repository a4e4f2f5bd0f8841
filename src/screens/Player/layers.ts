import { StyleSheet } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { DURATION_MS } from '@/theme/motion';

/** Views that let a touch beside their children through to the video's gestures. */
export const layers = StyleSheet.create({
    fill: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    flexible: { flex: 1, pointerEvents: 'box-none' },
    centered: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    passive: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

export const FADE = {
    entering: FadeIn.duration(DURATION_MS.fade),
    exiting: FadeOut.duration(DURATION_MS.fade),
};
