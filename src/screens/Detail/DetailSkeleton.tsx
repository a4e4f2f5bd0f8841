import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { ButtonRow } from '@/components/ButtonRow';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { useBackdropLayout } from '@/components/useBackdropLayout';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { Block } from './Block';
import { MOVIE_BACKDROP_HEIGHT } from './MovieDetail';

const Header = styled.View`
    margin-bottom: ${SPACING.md}px;
    padding: ${SPACING.md}px ${SCREEN_MARGIN}px;
    justify-content: flex-end;
    gap: ${SPACING.sm}px;
    background-color: ${({ theme }) => theme.colors.surface};
`;

const TitleLine = styled(Skeleton)`
    background-color: ${({ theme }) => theme.colors.border};
`;

export function DetailSkeleton(): ReactNode {
    const { height } = useBackdropLayout(MOVIE_BACKDROP_HEIGHT);
    const picker = <Skeleton width="100%" height={56} radius={RADIUS.lg} />;

    return (
        <SkeletonGroup>
            <Header style={{ height: height - SPACING.md }}>
                <TitleLine width={230} height={30} />
                <TitleLine width={170} height={13} />
            </Header>
            <Block>
                <Skeleton width="100%" height={50} radius={RADIUS.lg} />
                <ButtonRow>
                    {picker}
                    {picker}
                    {picker}
                </ButtonRow>
            </Block>
            <Block>
                <Skeleton width="100%" height={13} />
                <Skeleton width="94%" height={13} />
                <Skeleton width="62%" height={13} />
            </Block>
        </SkeletonGroup>
    );
}
