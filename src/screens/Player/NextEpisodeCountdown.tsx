import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { Episode } from '@/domain/items';
import { t } from '@/localisation';
import { formatKnownRuntime } from '@/localisation/formatDuration';
import { formatEpisodeCode, joinParts } from '@/localisation/formatItem';
import { NEXT_EPISODE_COUNTDOWN_MS } from '@/playback/video/markers';
import { RADIUS, SPACING } from '@/theme/layout';
import { formatSeconds } from './formatOffset';
import { useIsCompact } from './useIsCompact';
import { layers } from './layers';
import { usePlayer, usePosition } from './PlayerContext';
import { Card } from './Card';
import { CloseButton } from './CloseButton';
import { SafeFrame } from './SafeFrame';
import { Shade } from './Shade';
import { Subtitles } from './Subtitles';

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', gap: SPACING.sm },
});

const Panel = styled(Card)`
    margin-bottom: ${SPACING.sm}px;
    align-self: flex-end;
`;

const Content = styled.View`
    padding: ${SPACING.sm}px;
    gap: ${SPACING.sm}px;
`;

const Row = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Lines = styled.View`
    flex: 1;
`;

/** Counts played time, so that a pause or buffering also pauses the countdown. */
function useRemainingMs(): number {
    const { controller } = usePlayer();
    const [endMs] = useState(() => {
        const { positionMs, durationMs } = controller.position.getValue();
        return Math.min(positionMs + NEXT_EPISODE_COUNTDOWN_MS, durationMs);
    });
    return usePosition(({ positionMs }) => Math.max(endMs - positionMs, 0));
}

interface NextEpisodeCountdownProps {
    episode: Episode;
    onCancel(): void;
}

/** Replaces the controls. A tap on the picture cancels it, which brings them back. */
export function NextEpisodeCountdown({ episode, onCancel }: NextEpisodeCountdownProps): ReactNode {
    const { controller } = usePlayer();
    const isLargeText = useIsLargeText();
    const isCompact = useIsCompact();
    const remainingMs = useRemainingMs();
    const { durationMs } = episode.progress;
    useAnnouncement(joinParts([t('player.nextEpisode.title'), episode.title]));

    useEffect(() => {
        if (remainingMs === 0) {
            controller.finish();
        }
    }, [controller, remainingMs]);

    return (
        <>
            <Pressable
                aria-hidden
                focusable={false}
                style={StyleSheet.absoluteFill}
                onPress={onCancel}
            />
            <Shade />
            <SafeFrame>
                <CloseButton />
                <View style={[layers.flexible, styles.columns]}>
                    <View style={layers.flexible}>
                        <Subtitles isHidden={isCompact} />
                    </View>
                    <Panel>
                        <ScrollView alwaysBounceVertical={false}>
                            <Content>
                                <Row>
                                    {!isLargeText && (
                                        <Artwork
                                            path={episode.stillPath}
                                            type="episode"
                                            width={128}
                                            height={72}
                                            radius={RADIUS.sm}
                                        />
                                    )}
                                    <Lines>
                                        <Text variant="caption" color="textSecondary" isTabular>
                                            {t('player.nextEpisode.countdown', {
                                                duration: formatSeconds(
                                                    Math.ceil(remainingMs / 1000) * 1000,
                                                ),
                                            })}
                                        </Text>
                                        <Text role="heading" variant="headline" numberOfLines={1}>
                                            {episode.title}
                                        </Text>
                                        <Text variant="footnote" color="textSecondary">
                                            {joinParts([
                                                formatEpisodeCode(episode),
                                                formatKnownRuntime(durationMs),
                                            ])}
                                        </Text>
                                    </Lines>
                                </Row>
                                <ProgressBar
                                    height={3}
                                    ratio={1 - remainingMs / NEXT_EPISODE_COUNTDOWN_MS}
                                />
                                <ButtonRow>
                                    <Button
                                        variant="neutral"
                                        label={t('player.nextEpisode.keepWatching')}
                                        onPress={onCancel}
                                    />
                                    <Button
                                        icon={Play}
                                        isIconFilled
                                        label={t('player.nextEpisode.playNow')}
                                        onPress={controller.finish}
                                    />
                                </ButtonRow>
                            </Content>
                        </ScrollView>
                    </Panel>
                </View>
            </SafeFrame>
        </>
    );
}
