import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { useBarTopPadding, BAR_HEIGHT } from '@/components/HeaderBar';
import { useIsScrolledPast } from '@/components/useIsScrolledPast';
import { SPACING } from '@/theme/layout';
import type { ShowEpisodes } from './useShowEpisodes';

/** Leaves the previous season's chip in view. */
const SELECTED_CHIP_INSET = 140;

const Row = styled(ChipRow)`
    margin-bottom: ${SPACING.xxs}px;
`;

type SeasonChipsProps = Pick<ShowEpisodes, 'seasons' | 'season' | 'selectSeason'>;

export function SeasonChips({ seasons, season, selectSeason }: SeasonChipsProps): ReactNode {
    const rowRef = useRef<ScrollView>(null);
    const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
    const selectedOffset = season && chipOffsets[season.id];

    // A late season's chip starts beyond the screen's edge.
    useEffect(() => {
        if (selectedOffset !== undefined) {
            rowRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0) });
        }
    }, [selectedOffset]);

    return (
        <Row ref={rowRef}>
            {seasons.map(({ id, title }) => (
                <View
                    key={id}
                    onLayout={({ nativeEvent: { layout } }) =>
                        setChipOffsets(offsets => ({ ...offsets, [id]: layout.x }))
                    }
                >
                    <Chip
                        label={title}
                        isSelected={id === season?.id}
                        onPress={() => selectSeason(id)}
                    />
                </View>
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
