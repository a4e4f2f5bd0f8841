import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import { ARTWORK_SHAPES, getArtworkPath } from '@/components/artworkShape';
import { BlurredArtwork } from '@/components/BlurredArtwork';
import { InlineIcon } from '@/components/InlineIcon';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getWatchState } from '@/components/watchState';
import type { Episode, ItemDetail } from '@/domain/items';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { getHitSlop, MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import { useOpenItem } from '../navigation/useOpenItem';
import { usePlaybackChoice } from '../shared/playback/usePlaybackChoice';
import { useItemMenu } from '../shared/video-items/useItemMenu';
import { useMarkWatched } from '../shared/video-items/useMarkWatched';
import { VideoItemMenu } from '../shared/video-items/VideoItemMenu';
import { Block } from './Block';
import { CastRow } from './CastRow';
import { DetailBanner } from './DetailBanner';
import { DetailBar } from './DetailBar';
import { FactsLine } from './FactsLine';
import { Overview } from './Overview';
import { SeasonCarousel } from './SeasonCarousel';
import { VideoActions } from './VideoActions';

const Still = styled(Artwork)`
    margin: ${SPACING.xxs}px 0 ${SPACING.sm}px;
`;

const Titles = styled.View`
    align-items: flex-start;
`;

const ShowLink = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: 2px;
`;

const ShowTitle = styled(Text)`
    flex-shrink: 1;
`;

interface EpisodeDetailProps {
    episode: Episode;
    detail: ItemDetail;
    errorKind: MediaServerErrorKind | null;
}

export function EpisodeDetail({ episode, detail, errorKind }: EpisodeDetailProps): ReactNode {
    const stillWidth = Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_CONTENT_WIDTH);
    const stillHeight = Math.round(stillWidth / ARTWORK_SHAPES.episode.aspectRatio);
    const stillPath = getArtworkPath(episode);
    const choice = usePlaybackChoice(detail);
    const markWatched = useMarkWatched();
    const openItem = useOpenItem();
    const menu = useItemMenu();
    const isWatched = getWatchState(episode).kind === 'watched';

    return (
        <Screen
            header={
                <DetailBar
                    title={episode.title}
                    revealOffset={SPACING.xs}
                    backdropType="glow"
                    isWatched={isWatched}
                    onToggleWatched={() => markWatched(episode.id, !isWatched)}
                    onOpenMenu={() => menu.open(episode)}
                />
            }
            background={<BlurredArtwork path={stillPath} />}
        >
            <ScreenScrollView>
                <Block>
                    <Still
                        path={stillPath}
                        type="episode"
                        width={stillWidth}
                        height={stillHeight}
                        radius={RADIUS.xl}
                        hasShadow
                    />
                    <Titles>
                        <ShowLink
                            role="link"
                            hitSlop={getHitSlop(TEXT_STYLES.label.lineHeight)}
                            onPress={() => openItem({ type: 'show', id: episode.showId })}
                        >
                            <ShowTitle variant="label" numberOfLines={2}>
                                {episode.showTitle}
                            </ShowTitle>
                            <InlineIcon icon={ChevronRight} size={15} color="textSecondary" />
                        </ShowLink>
                        <Text role="heading" variant="title">
                            {episode.title}
                        </Text>
                    </Titles>
                    <FactsLine
                        detail={detail}
                        version={choice?.selection.version ?? detail.versions[0]}
                    />
                </Block>
                <VideoActions
                    item={episode}
                    versionCount={detail.versions.length}
                    choice={choice}
                />
                <DetailBanner errorKind={errorKind} />
                <Overview text={detail.overview} />
                <SeasonCarousel episode={episode} />
                <CastRow detail={detail} />
            </ScreenScrollView>
            <VideoItemMenu menu={menu} />
        </Screen>
    );
}
