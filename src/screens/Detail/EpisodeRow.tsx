import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { getArtworkPath } from '@/components/artworkShape';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { WatchMark } from '@/components/WatchMark';
import { getWatchState } from '@/components/watchState';
import type { Episode } from '@/domain/items';
import { t } from '@/localisation';
import { MIN_TOUCH_SIZE, RADIUS, ROW_INSET, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { formatEpisodeNumber, formatEpisodeStatus } from './detailText';

export const STILL_SIZE = { width: 128, height: 72 };

const Container = styled.View`
    margin: 0 ${ROW_INSET}px;
`;

const Target = styled(Touchable)<{ $isActive: boolean }>`
    padding: ${SPACING.xs}px ${SCREEN_MARGIN - ROW_INSET}px;
    gap: 6px;
    border-radius: ${RADIUS.lg}px;
    background-color: ${({ theme, $isActive }) => ($isActive ? theme.colors.accentSubtle : 'transparent')};
`;

const Summary = styled.View<{ $isStacked: boolean }>`
    flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
    align-items: ${({ $isStacked }) => ($isStacked ? 'flex-start' : 'center')};
    padding-right: ${({ $isStacked }) => ($isStacked ? 0 : MIN_TOUCH_SIZE)}px;
    gap: ${SPACING.sm}px;
`;

const Lines = styled.View`
    flex-shrink: 1;
`;

const PlayButton = styled(IconButton)`
    position: absolute;
    top: 26px;
    right: ${SCREEN_MARGIN - ROW_INSET}px;
    padding-left: 2px;
`;

interface EpisodeRowProps {
    episode: Episode;
    /** True for the episode that the show's button plays. */
    isActive: boolean;
    isOffline: boolean;
    onPress(episode: Episode): void;
    onLongPress(episode: Episode): void;
    onPlay(episode: Episode): void;
}

export const EpisodeRow = memo(function EpisodeRow({
    episode,
    isActive,
    isOffline,
    onPress,
    onLongPress,
    onPlay,
}: EpisodeRowProps): ReactNode {
    const isStacked = useIsLargeText();
    const numberText = formatEpisodeNumber(episode);
    const status = formatEpisodeStatus(episode);

    return (
        <Container>
            <Target
                $isActive={isActive}
                feedback="highlight"
                aria-label={[numberText, episode.title, status].filter(Boolean).join(', ')}
                aria-selected={isActive}
                onPress={() => onPress(episode)}
                onLongPress={() => onLongPress(episode)}
            >
                <Summary $isStacked={isStacked}>
                    <Artwork
                        path={getArtworkPath(episode)}
                        type="episode"
                        radius={RADIUS.sm}
                        {...STILL_SIZE}
                    >
                        <WatchMark state={getWatchState(episode)} />
                    </Artwork>
                    <Lines>
                        {numberText !== '' && (
                            <Text variant="caption" color="textSecondary">
                                {numberText}
                            </Text>
                        )}
                        <Text
                            variant="rowTitle"
                            color={isActive ? 'accent' : 'textPrimary'}
                            numberOfLines={2}
                        >
                            {episode.title}
                        </Text>
                        <Text variant="footnote" color="textSecondary">
                            {status}
                        </Text>
                    </Lines>
                </Summary>
                {episode.overview ? (
                    <Text variant="footnote" color="textSecondary" numberOfLines={2}>
                        {episode.overview}
                    </Text>
                ) : null}
            </Target>
            <PlayButton
                icon={Play}
                label={t('detail.playEpisode', { episode: episode.title })}
                iconSize={14}
                color={isActive ? 'accent' : 'textPrimary'}
                isFilled
                isDisabled={isOffline}
                onPress={() => onPlay(episode)}
            />
        </Container>
    );
});
