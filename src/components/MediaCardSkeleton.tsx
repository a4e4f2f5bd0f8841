import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { MediaItem } from '@/domain/items';
import { RADIUS } from '@/theme/layout';
import { ARTWORK_SHAPES } from './artworkShape';
import { Skeleton } from './Skeleton';

// The gaps and lines add up to the height of MediaCard's captions.
const Card = styled.View`
    gap: 9px;
    padding-bottom: 2px;
`;

interface MediaCardSkeletonProps {
    type: MediaItem['type'];
    width?: number;
    style?: StyleProp<ViewStyle>;
}

export function MediaCardSkeleton({
    type,
    width = ARTWORK_SHAPES[type].cardWidth,
    style,
}: MediaCardSkeletonProps): ReactNode {
    const { aspectRatio, isRound } = ARTWORK_SHAPES[type];

    return (
        <Card style={[{ width }, style]}>
            <Skeleton
                width={width}
                height={Math.round(width / aspectRatio)}
                radius={isRound ? RADIUS.full : RADIUS.md}
            />
            <Skeleton width="80%" height={11} />
            <Skeleton width="40%" height={10} />
        </Card>
    );
}
