import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { MediaRowSkeleton } from '@/components/MediaRowSkeleton';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { QueryErrorState } from '../servers/QueryErrorState';
import { CollectionHeader, COVER_SIZE } from './CollectionHeader';
import { CollectionScreen } from './CollectionScreen';

const ROW_COUNT = 6;

const styles = StyleSheet.create({
    underHeader: { paddingTop: 0 },
    bounded: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});

const Line = styled(Skeleton)`
    margin: ${SPACING.xxs}px 0;
`;

const Buttons = styled.View`
    margin: 0 ${SCREEN_MARGIN}px ${SPACING.xs}px;
    flex-direction: row;
    justify-content: space-between;
`;

const Backdrop = styled(Skeleton)`
    margin-bottom: ${SPACING.md}px;
`;

function CoverSkeleton(): ReactNode {
    return (
        <CollectionHeader
            cover={<Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={RADIUS.xl} />}
            title={<Line width="55%" height={22} />}
        >
            <Line width="35%" height={14} />
        </CollectionHeader>
    );
}

interface CollectionPlaceholderProps {
    errorKind: MediaServerErrorKind | null;
    /** Reserves a backdrop of this height, from the screen's top edge, in place of a cover. */
    backdropHeight?: number;
    onRetry(): void;
}

/** The whole screen while there is nothing to show: a skeleton, or the failure. */
export function CollectionPlaceholder({
    errorKind,
    backdropHeight,
    onRetry,
}: CollectionPlaceholderProps): ReactNode {
    if (errorKind !== null) {
        return (
            <CollectionScreen>
                <ScreenScrollView>
                    <QueryErrorState errorKind={errorKind} onRetry={onRetry} />
                </ScreenScrollView>
            </CollectionScreen>
        );
    }

    return (
        <CollectionScreen>
            <ScreenBody style={backdropHeight ? styles.underHeader : styles.bounded}>
                <SkeletonGroup>
                    {backdropHeight ? (
                        <Backdrop width="100%" height={backdropHeight - SPACING.md} radius={0} />
                    ) : (
                        <CoverSkeleton />
                    )}
                    <Buttons>
                        <Skeleton width="49%" height={50} radius={RADIUS.lg} />
                        <Skeleton width="49%" height={50} radius={RADIUS.lg} />
                    </Buttons>
                    {Array.from({ length: ROW_COUNT }, (_, index) => (
                        <MediaRowSkeleton key={index} />
                    ))}
                </SkeletonGroup>
            </ScreenBody>
        </CollectionScreen>
    );
}
