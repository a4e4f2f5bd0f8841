import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import darkCollage from '@/assets/onboarding-collage-dark.jpg';
import lightCollage from '@/assets/onboarding-collage-light.jpg';
import { Gradient } from '@/components/Gradient';

const MIN_HEIGHT = 150;

/** Keeps the status bar legible at the top, and fades into the background at the bottom. */
const FADE_STOPS = [
    [0, 0.85],
    [0.24, 0],
    [0.62, 0],
    [0.86, 0.7],
    [1, 1],
] as const;

const Frame = styled.View`
    flex-grow: 1;
    min-height: ${MIN_HEIGHT}px;
    overflow: hidden;
`;

// A phone shows the middle of the picture, and a tablet more of it.
const Picture = styled.Image`
    position: absolute;
    align-self: center;
    width: 100%;
    min-width: 1040px;
    height: 100%;
    min-height: 640px;
`;

/** Takes the height that the rest of the screen leaves. */
export function Collage(): ReactNode {
    const { colors, scheme } = useTheme();

    return (
        <Frame aria-hidden>
            <Picture source={scheme === 'dark' ? darkCollage : lightCollage} />
            <Gradient color={colors.background} stops={FADE_STOPS} />
        </Frame>
    );
}
