import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Marker } from '@/domain/mediaVersion';
import { t } from '@/localisation';
import { findActiveMarker } from '@/playback/video/markers';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { usePlayer, usePosition } from './PlayerContext';

const Target = styled(Touchable)`
    position: absolute;
    right: 0;
    bottom: ${SPACING.xxs}px;
    min-height: ${MIN_TOUCH_SIZE}px;
    padding: 0 ${SPACING.md}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xs}px;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme }) => theme.colors.onArtwork};
`;

export function SkipButton({ markers }: { markers: Marker[] }): ReactNode {
    const { controller } = usePlayer();
    const marker = usePosition(({ positionMs }) => findActiveMarker(markers, positionMs));

    if (!marker) {
        return null;
    }

    return (
        <Target feedback="dim" onPress={() => controller.seekTo(marker.endMs)}>
            <Icon icon={SkipForward} size={16} color="background" isFilled />
            <Text weight="semiBold" color="background">
                {t(marker.type === 'intro' ? 'player.skipIntro' : 'player.skipCredits')}
            </Text>
        </Target>
    );
}
