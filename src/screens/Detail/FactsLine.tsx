import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Badge } from '@/components/Badge';
import { InlineIcon } from '@/components/InlineIcon';
import { Text } from '@/components/Text';
import type { ItemDetail } from '@/domain/items';
import type { MediaVersion } from '@/domain/mediaVersion';
import { t } from '@/localisation';
import { formatNumber } from '@/localisation/formatNumber';
import { getVideoBadges } from '@/localisation/formatVideo';
import { SPACING } from '@/theme/layout';
import { formatFacts } from './detailText';

const Row = styled.View<{ $gap: number }>`
    min-height: 20px;
    flex-direction: row;
    flex-wrap: wrap;
    align-items: center;
    gap: ${({ $gap }) => $gap}px;
`;

const Rating = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.xxs}px;
`;

const Facts = styled(Text)`
    flex-shrink: 1;
`;

interface FactsLineProps {
    detail: ItemDetail;
    /** The version that the format badges describe. */
    version: MediaVersion | undefined;
}

/** The year, length, genres and rating, over the content rating and format badges. */
export function FactsLine({ detail, version }: FactsLineProps): ReactNode {
    const { communityRating, contentRating } = detail;
    const rating = communityRating ? formatNumber(communityRating) : null;
    const badges = [contentRating, ...(version ? getVideoBadges(version) : [])].filter(
        badge => badge !== null,
    );

    return (
        <>
            <Row $gap={SPACING.sm}>
                <Facts variant="label" weight="regular">
                    {formatFacts(detail)}
                </Facts>
                {rating !== null && (
                    <Rating accessible aria-label={t('detail.rating', { rating })}>
                        <InlineIcon icon={Star} size={12} isFilled />
                        <Text variant="label" weight="regular">
                            {rating}
                        </Text>
                    </Rating>
                )}
            </Row>
            {badges.length > 0 && (
                <Row $gap={6}>
                    {badges.map(badge => (
                        <Badge key={badge} variant="outline" label={badge} />
                    ))}
                </Row>
            )}
        </>
    );
}
