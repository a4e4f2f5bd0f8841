import FastForward from 'lucide-react-native/icons/fast-forward';
import Rewind from 'lucide-react-native/icons/rewind';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, useExclusiveGestures, useTapGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import { RADIUS, SPACING } from '@/theme/layout';
import { formatSeconds, formatSigned } from './formatOffset';
import { usePlayer } from './PlayerContext';
import { SEEK_STEP_MS } from './TransportControls';

const MAX_DOUBLE_TAP_DELAY_MS = 250;
const FEEDBACK_DURATION_MS = 900;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const Side = styled.View<{ $isForward: boolean }>`
    flex: 1;
    width: 36%;
    align-self: ${({ $isForward }) => ($isForward ? 'flex-end' : 'flex-start')};
    align-items: center;
    justify-content: center;
    pointer-events: none;
`;

const Feedback = styled.View`
    min-width: 88px;
    min-height: 88px;
    padding: ${SPACING.xs}px;
    align-items: center;
    justify-content: center;
    gap: ${SPACING.xxs}px;
    border-radius: ${RADIUS.full}px;
    background-color: ${({ theme }) => theme.colors.overlayControl};
`;

interface GestureLayerProps {
    /** Lets a screen reader that starts during playback bring the controls back. */
    isAccessible: boolean;
    onTap(): void;
}

/** A double tap seeks backward on the left half and forward on the right half. */
export function GestureLayer({ isAccessible, onTap }: GestureLayerProps): ReactNode {
    const { controller, session } = usePlayer();
    const { width } = useWindowDimensions();
    /** The sum of consecutive seeks in one direction. */
    const [seekedMs, setSeekedMs] = useState(0);

    useEffect(() => {
        if (seekedMs === 0) {
            return;
        }
        const timer = setTimeout(() => setSeekedMs(0), FEEDBACK_DURATION_MS);
        return () => clearTimeout(timer);
    }, [seekedMs]);

    function seekFromSide(x: number): void {
        const offsetMs = x < width / 2 ? -SEEK_STEP_MS : SEEK_STEP_MS;
        controller.seekBy(offsetMs);
        setSeekedMs(sumMs =>
            Math.sign(sumMs) === Math.sign(offsetMs) ? sumMs + offsetMs : offsetMs,
        );
    }

    const doubleTap = useTapGesture({
        runOnJS: true,
        enabled: session.stream !== null,
        numberOfTaps: 2,
        maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
        onActivate: event => seekFromSide(event.x),
    });
    const singleTap = useTapGesture({ runOnJS: true, onActivate: () => onTap() });
    const gesture = useExclusiveGestures(doubleTap, singleTap);

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                accessible={isAccessible}
                aria-hidden={!isAccessible}
                role="button"
                aria-label={t('player.showControls')}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={() => onTap()}
                style={StyleSheet.absoluteFill}
            >
                {seekedMs !== 0 && (
                    <Side $isForward={seekedMs > 0}>
                        <Feedback>
                            <Icon icon={seekedMs > 0 ? FastForward : Rewind} size={24} isFilled />
                            <Text variant="label" weight="semiBold" isTabular>
                                {formatSigned(seekedMs, formatSeconds)}
                            </Text>
                        </Feedback>
                    </Side>
                )}
            </View>
        </GestureDetector>
    );
}
