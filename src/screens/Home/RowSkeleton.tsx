import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { CAROUSEL_GAP } from '@/components/Carousel';
import { MediaCardSkeleton } from '@/components/MediaCardSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { useCardWidth } from '@/components/useCardWidth';
import type { MediaItem } from '@/domain/items';
import { RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { Section } from './Section';
import { useWideCardSize } from './useWideCardSize';

// The margins make it as high as a SectionHeader.
const Heading = styled(Skeleton)`
    margin: 13px ${SCREEN_MARGIN}px;
`;

const Cards = styled.View`
    padding-left: ${SCREEN_MARGIN}px;
    flex-direction: row;
    gap: ${CAROUSEL_GAP}px;
    overflow: hidden;
`;

/** A row that is loading. `wide` stands for Continue Watching's cards. */
export function RowSkeleton({ type }: { type: MediaItem['type'] | 'wide' }): ReactNode {
    const wideSize = useWideCardSize();
    const cardWidth = useCardWidth(type === 'wide' ? 'episode' : type);
    const cardCount = Math.ceil(
        useWindowDimensions().width / (type === 'wide' ? wideSize.width : cardWidth),
    );

    return (
        <SkeletonGroup>
            <Section>
                <Heading width={170} height={18} />
                <Cards>
                    {Array.from({ length: cardCount }, (_, index) =>
                        type === 'wide' ? (
                            <Skeleton key={index} {...wideSize} radius={RADIUS.xl} />
                        ) : (
                            <MediaCardSkeleton key={index} type={type} width={cardWidth} />
                        ),
                    )}
                </Cards>
            </Section>
        </SkeletonGroup>
    );
}
