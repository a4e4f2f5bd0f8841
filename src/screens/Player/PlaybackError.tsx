import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import type { ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';
import { isInProgress } from '@/domain/progress';
import { t } from '@/localisation';
import { formatClockTime } from '@/localisation/formatDuration';
import { formatVersionName } from '@/localisation/formatVideo';
import { findAlternativeVersion } from '@/playback/video/alternatives';
import type { PlaybackFailure } from '@/playback/video/playbackSession';
import { usePlaybackConditions } from '../shared/playback/usePlaybackConditions';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { CloseButton } from './CloseButton';
import { usePlayer, usePosition } from './PlayerContext';
import { SafeFrame } from './SafeFrame';
import { useLowerQuality } from './useLowerQuality';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

const Background = styled.View`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.background};
`;

function describeFailure(failure: PlaybackFailure, serverName: string): string {
    switch (failure.kind) {
        case 'terminated':
            return t('player.errors.terminated', { serverName, message: failure.message });
        case 'connectionLost':
        case 'stalled':
        case 'playerFailed':
            return t(`player.errors.${failure.kind}`, { serverName });
        default:
            return t(`errors.${failure.kind}`);
    }
}

/** Retry and Close, unless another version or a lower quality is the likelier way forward. */
function useActions(failure: PlaybackFailure): [ButtonAction, ButtonAction] {
    const { controller, session, close } = usePlayer();
    const conditions = usePlaybackConditions();
    const lowerQuality = useLowerQuality();
    const retry = { label: t('common.retry'), icon: RefreshCw, onPress: controller.retry };
    const closeAction = { label: t('common.close'), onPress: close };
    const version = conditions && findAlternativeVersion(session, conditions);

    if (version) {
        const label = t('player.errors.playVersion', { name: formatVersionName(version) });
        return [
            { label, icon: Play, onPress: () => controller.selectVersion(version) },
            closeAction,
        ];
    }
    return [retry, failure.kind === 'stalled' && lowerQuality ? lowerQuality : closeAction];
}

export function PlaybackError({ failure }: { failure: PlaybackFailure }): ReactNode {
    const { item } = usePlayer().session;
    const { height } = useWindowDimensions();
    const [primaryAction, secondaryAction] = useActions(failure);
    const savedPosition = usePosition(position =>
        isInProgress(position) ? formatClockTime(position.positionMs) : null,
    );
    const sentences = [
        describeFailure(failure, useActiveServer().name),
        savedPosition && t('player.errors.savedPosition', { position: savedPosition }),
    ];
    useAnnouncement(t('player.errors.title'));

    return (
        <Background>
            <BlurredArtwork path={item?.backdropPath ?? null} height={height} />
            <ScrollView
                aria-live="polite"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
            >
                <EmptyState
                    icon={TriangleAlert}
                    tone="danger"
                    title={t('player.errors.title')}
                    message={sentences.filter(Boolean).join('\n')}
                    primaryAction={primaryAction}
                    secondaryAction={secondaryAction}
                />
            </ScrollView>
            <SafeFrame>
                <CloseButton />
            </SafeFrame>
        </Background>
    );
}
