import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ImagePath } from '@/domain/items';
import { COLORS } from '@/theme/colors';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { Backdrop } from './Backdrop';
import { DarkTheme } from './DarkTheme';
import { DetailTitle } from './DetailTitle';
import { Gradient } from './Gradient';
import { BAR_HEIGHT, useBarTopPadding } from './HeaderBar';
import { useBackdropLayout } from './useBackdropLayout';
import { useIsLargeText } from './useIsLargeText';

const OVERLAP_RADIUS = 20;
const SHADE_STOPS = [
    [0, 0],
    [0.15, 0.08],
    [0.42, 0.52],
    [0.72, 0.86],
    [1, 1],
] as const;

const TitleBlock = styled.View`
    margin-top: auto;
`;

// It grows with the title block, so that a long title is as legible as a short one.
const Shade = styled(Gradient)`
    top: -90px;
    bottom: -1px;
`;

const Lines = styled.View`
    padding: ${SPACING.md}px ${SCREEN_MARGIN}px;
    gap: ${SPACING.xs}px;
`;

// In the light theme, the rounded top of the content that overlaps the backdrop.
const ContentEdge = styled.View`
    height: ${OVERLAP_RADIUS + 1}px;
    margin-bottom: -1px;
    border-top-left-radius: ${OVERLAP_RADIUS}px;
    border-top-right-radius: ${OVERLAP_RADIUS}px;
    background-color: ${({ theme }) => theme.colors.background};
`;

interface DetailHeaderProps {
    title: string;
    backdropPath: ImagePath | null;
    logoPath?: ImagePath | null;
    /** On a phone 390 wide; see `useBackdropLayout`. */
    height: number;
    /** The lines under the title. */
    children?: ReactNode;
}

/** The top of a movie, show or artist. At large text sizes the title moves below the artwork. */
export function DetailHeader({
    title,
    backdropPath,
    logoPath = null,
    height: designHeight,
    children,
}: DetailHeaderProps): ReactNode {
    const { scheme } = useTheme();
    const barBottom = useBarTopPadding() + BAR_HEIGHT;
    const isLargeText = useIsLargeText();
    const { height, revealOffset } = useBackdropLayout(designHeight);

    if (isLargeText) {
        return (
            <View>
                <View style={{ height }}>
                    <Backdrop path={backdropPath} height={height} coveredOffset={revealOffset} />
                </View>
                <Lines>
                    <DetailTitle title={title} logoPath={null} />
                    {children}
                </Lines>
            </View>
        );
    }

    return (
        <View style={{ minHeight: height, paddingTop: barBottom }}>
            <Backdrop path={backdropPath} height={height} coveredOffset={revealOffset} />
            <TitleBlock>
                <Shade color={COLORS.dark.background} stops={SHADE_STOPS} />
                <DarkTheme>
                    <Lines>
                        <DetailTitle title={title} logoPath={logoPath} />
                        {children}
                    </Lines>
                </DarkTheme>
                {scheme === 'light' && <ContentEdge />}
            </TitleBlock>
        </View>
    );
}
