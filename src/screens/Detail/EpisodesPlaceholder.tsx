import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { t } from '@/localisation';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { Block } from './Block';
import { STILL_SIZE } from './EpisodeRow';
import type { ShowEpisodes } from './useShowEpisodes';

const SKELETON_ROW_COUNT = 4;

const Row = styled.View`
    padding: ${SPACING.xs}px ${SCREEN_MARGIN}px ${SPACING.xxl}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Lines = styled.View`
    gap: ${SPACING.xs}px;
`;

/** Stands in for a season's episodes. The screen's banner explains a failure. */
export function EpisodesPlaceholder({
    episodes,
    errorKind,
}: Pick<ShowEpisodes, 'episodes' | 'errorKind'>): ReactNode {
    if (episodes) {
        return (
            <EmptyState
                icon={Tv}
                title={t('detail.noEpisodes.title')}
                message={t('detail.noEpisodes.message')}
            />
        );
    }
    if (errorKind) {
        return (
            <Block>
                <Text color="textSecondary">{t('detail.episodesUnavailable')}</Text>
            </Block>
        );
    }

    return (
        <SkeletonGroup>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
                <Row key={index}>
                    <Skeleton {...STILL_SIZE} radius={RADIUS.sm} />
                    <Lines>
                        <Skeleton width={60} height={10} />
                        <Skeleton width={130} height={13} />
                        <Skeleton width={90} height={10} />
                    </Lines>
                </Row>
            ))}
        </SkeletonGroup>
    );
}
