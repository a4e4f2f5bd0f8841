import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Carousel } from '@/components/Carousel';
import { MediaCard } from '@/components/MediaCard';
import { SectionHeader } from '@/components/SectionHeader';
import type { Episode } from '@/domain/items';
import { episodesQuery } from '@/store/api/detail';
import { useServerQuery } from '@/store/api/useServerQuery';
import { SPACING } from '@/theme/layout';
import { useOpenItem } from '../navigation/useOpenItem';
import { useIsOffline } from '../shared/servers/ActiveServerContext';
import { usePendingProgress } from '../shared/video-items/usePendingProgress';
import { formatEpisodeNumber, formatSeasonHeading } from './detailText';

const Section = styled.View`
    padding-bottom: ${SPACING.sm}px;
`;

/** The other episodes of `episode`'s season. It is hidden until there are any. */
export function SeasonCarousel({ episode }: { episode: Episode }): ReactNode {
    const { showId, seasonId } = episode;
    const isOffline = useIsOffline();
    const openItem = useOpenItem();
    const { data = [] } = useServerQuery(
        episodesQuery,
        seasonId === null ? skipToken : { showId, seasonId },
    );
    const applyPendingProgress = usePendingProgress();
    const otherEpisodes = data.filter(({ id }) => id !== episode.id).map(applyPendingProgress);

    if (seasonId === null || otherEpisodes.length === 0) {
        return null;
    }

    return (
        <Section>
            <SectionHeader
                title={formatSeasonHeading(episode)}
                onPress={() => openItem({ type: 'season', id: seasonId })}
            />
            <Carousel
                items={otherEpisodes}
                getKey={item => item.id}
                renderItem={item => (
                    <MediaCard
                        item={item}
                        title={item.title}
                        caption={formatEpisodeNumber(item)}
                        isOffline={isOffline}
                        onPress={() => openItem(item)}
                    />
                )}
            />
        </Section>
    );
}
