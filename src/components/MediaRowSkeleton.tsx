import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { Skeleton } from './Skeleton';

const Row = styled.View`
    padding: 7px ${SCREEN_MARGIN}px;
    flex-direction: row;
    align-items: center;
    gap: ${SPACING.sm}px;
`;

const Lines = styled.View`
    flex: 1;
    gap: ${SPACING.xs}px;
`;

interface MediaRowSkeletonProps {
    thumbnailSize?: number;
    isRound?: boolean;
}

export function MediaRowSkeleton({
    thumbnailSize = 44,
    isRound = false,
}: MediaRowSkeletonProps): ReactNode {
    return (
        <Row>
            <Skeleton
                width={thumbnailSize}
                height={thumbnailSize}
                radius={isRound ? RADIUS.full : RADIUS.sm}
            />
            <Lines>
                <Skeleton width="60%" height={12} />
                <Skeleton width="35%" height={10} />
            </Lines>
        </Row>
    );
}
