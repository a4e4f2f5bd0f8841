import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import styled, { css } from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { t } from '@/localisation';
import { formatNumber } from '@/localisation/formatNumber';
import { RADIUS, SPACING } from '@/theme/layout';
import { useIsCompact } from './useIsCompact';
import { FADE, layers } from './layers';
import { usePlayer } from './PlayerContext';

export const SEEK_STEP_MS = 10_000;

const PLAY_BUTTON_SIZE = 76;
const SEEK_BUTTON_SIZE = 56;

const circle = css<{ $size: number }>`
    width: ${({ $size }) => $size}px;
    height: ${({ $size }) => $size}px;
    align-items: center;
    justify-content: center;
    border-radius: ${RADIUS.full}px;
    background-color: ${({ theme }) => theme.colors.overlayControl};
`;

const CircleButton = styled(Touchable)<{ $size: number }>`
    ${circle}
`;

const Circle = styled.View<{ $size: number }>`
    ${circle}
    pointer-events: none;
`;

const Row = styled.View<{ $isCompact: boolean }>`
    flex-direction: row;
    align-items: center;
    gap: ${({ $isCompact }) => ($isCompact ? SPACING.xl : 48)}px;
`;

const StepLabel = styled(Text)`
    position: absolute;
`;

const Status = styled.View`
    padding: ${SPACING.lg}px ${SPACING.xl}px ${SPACING.md}px;
    align-items: center;
    gap: ${SPACING.sm}px;
    border-radius: ${RADIUS.xl}px;
    background-color: ${({ theme }) => theme.colors.barBackground};
    pointer-events: none;
`;

function SeekButton({ offsetMs }: { offsetMs: number }): ReactNode {
    const { controller } = usePlayer();
    const isForward = offsetMs > 0;

    return (
        <CircleButton
            $size={SEEK_BUTTON_SIZE}
            aria-label={t(isForward ? 'player.seekForward' : 'player.seekBackward')}
            onPress={() => controller.seekBy(offsetMs)}
        >
            <Icon icon={isForward ? RotateCw : RotateCcw} size={38} strokeWidth={1.4} />
            <StepLabel variant="micro" weight="bold" allowFontScaling={false}>
                {formatNumber(SEEK_STEP_MS / 1000)}
            </StepLabel>
        </CircleButton>
    );
}

function PlayPauseButton(): ReactNode {
    const { controller, session } = usePlayer();
    const { isPaused, state } = session;
    const isWaiting = !isPaused && state !== 'playing';

    return (
        <CircleButton
            $size={PLAY_BUTTON_SIZE}
            aria-label={t(isPaused ? 'common.play' : 'player.pause')}
            aria-busy={isWaiting}
            onPress={() => controller.setPaused(!isPaused)}
        >
            {isWaiting ? (
                <Spinner size={36} color="onArtwork" />
            ) : (
                <Icon icon={isPaused ? Play : Pause} size={32} strokeWidth={1} isFilled />
            )}
        </CircleButton>
    );
}

function LoadingIndicator(): ReactNode {
    return (
        <Circle $size={PLAY_BUTTON_SIZE}>
            <Spinner size={36} color="onArtwork" />
        </Circle>
    );
}

function ReconnectingStatus(): ReactNode {
    useAnnouncement(t('player.reconnecting'));

    return (
        <Status aria-live="polite">
            <Spinner size={36} color="onArtwork" />
            <Text variant="headline">{t('player.reconnecting')}</Text>
        </Status>
    );
}

/** Without `hasButtons`, only a wait for the video is shown. */
export function TransportControls({ hasButtons }: { hasButtons: boolean }): ReactNode {
    const { state, stream } = usePlayer().session;
    const isCompact = useIsCompact();

    function renderContent(): ReactNode {
        if (state === 'reconnecting') {
            return <ReconnectingStatus />;
        }
        if (!hasButtons || stream === null) {
            return state !== 'playing' && <LoadingIndicator />;
        }
        return (
            <Animated.View {...FADE}>
                <Row $isCompact={isCompact}>
                    <SeekButton offsetMs={-SEEK_STEP_MS} />
                    <PlayPauseButton />
                    <SeekButton offsetMs={SEEK_STEP_MS} />
                </Row>
            </Animated.View>
        );
    }

    return <View style={layers.centered}>{renderContent()}</View>;
}
