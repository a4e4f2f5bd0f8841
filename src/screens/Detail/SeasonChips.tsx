import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { useBarTopPadding, BAR_HEIGHT } from '@/components/HeaderBar';
import { useIsScrolledPast } from '@/components/useIsScrolledPast';
import { SPACING } from '@/theme/layout';
import type { ShowEpisodes } from './useShowEpisodes';

const Row = styled(ChipRow)`
    margin-bottom: ${SPACING.xxs}px;
`;

type SeasonChipsProps = Pick<ShowEpisodes, 'seasons' | 'season' | 'selectSeason'>;

export function SeasonChips({ seasons, season, selectSeason }: SeasonChipsProps): ReactNode {
    return (
        <Row>
            {seasons.map(({ id, title }) => (
                <Chip
                    key={id}
                    label={title}
                    isSelected={id === season?.id}
                    onPress={() => selectSeason(id)}
                />
            ))}
        </Row>
    );
}

interface PinnedSeasonChipsProps extends SeasonChipsProps {
    /** The position of the list's own chips in its content. */
    contentOffset: number;
    onScrollRequest(offset: number): void;
}

/** Takes over in the navigation bar once the list's own chips have scrolled up to it. */
export function PinnedSeasonChips({
    contentOffset,
    onScrollRequest,
    seasons,
    season,
    selectSeason,
}: PinnedSeasonChipsProps): ReactNode {
    const pinOffset = contentOffset - useBarTopPadding() - BAR_HEIGHT;
    const isPinned = useIsScrolledPast(pinOffset);

    function showSeasonFromStart(seasonId: string): void {
        selectSeason(seasonId);
        onScrollRequest(pinOffset + 1);
    }

    return (
        isPinned && (
            <SeasonChips seasons={seasons} season={season} selectSeason={showSeasonFromStart} />
        )
    );
}
