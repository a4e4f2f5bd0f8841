import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { RADIUS } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

const WIDTH = 51;
const HEIGHT = 31;
const PADDING = 2;
const THUMB_SIZE = HEIGHT - 2 * PADDING;

const Track = styled.View<{ $isOn: boolean }>`
    width: ${WIDTH}px;
    padding: ${PADDING}px;
    border-radius: ${RADIUS.full}px;
    background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.accent : theme.colors.progressTrack)};
`;

const styles = StyleSheet.create({
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full },
});

/** The switch's drawing alone, for a row that is itself the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
    const { colors } = useTheme();
    const position = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(isOn ? WIDTH - HEIGHT : 0, { duration: DURATION_MS.fade }) },
        ],
    }));

    return (
        <Track $isOn={isOn}>
            <Animated.View
                style={[styles.thumb, { backgroundColor: colors.onArtwork }, position]}
            />
        </Track>
    );
}
