import { useState, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { ImagePath } from '@/domain/items';
import { DURATION_MS } from '@/theme/motion';
import { Gradient } from './Gradient';
import { ServerImage } from './ServerImage';

const BLUR_RADIUS = 56;
/** The blur removes all detail, so a small image is enough. */
const REQUESTED_WIDTH = 100;
// Secondary text lies below the top fifth, where the fade leaves little enough of the glow.
const FADE_STOPS = [
    [0, 0],
    [0.2, 0.1],
    [0.55, 0.45],
    [1, 1],
] as const;

const Container = styled.View<{ $height: number }>`
    position: absolute;
    top: 0;
    left: 0;
    right: 0;
    height: ${({ $height }) => $height}px;
    overflow: hidden;
    pointer-events: none;
`;

const Layers = styled.View<{ $opacity: number }>`
    position: absolute;
    top: -25%;
    bottom: 1px;
    left: -25%;
    right: -25%;
    overflow: hidden;
    opacity: ${({ $opacity }) => $opacity};
`;

interface BlurredArtworkProps {
    path: ImagePath | null;
    height?: number;
    /** For screens with text over the whole glow. */
    isDimmed?: boolean;
}

/** A glow in the artwork's colors at the top of a screen. A new path cross-fades over the last. */
export function BlurredArtwork({
    path,
    height = 520,
    isDimmed = false,
}: BlurredArtworkProps): ReactNode {
    const { colors } = useTheme();
    const [paths, setPaths] = useState<(ImagePath | null)[]>([path]);

    if (paths.at(-1) !== path) {
        setPaths([...paths.slice(-1), path]);
    }
    if (path === null) {
        return null;
    }

    return (
        <Container $height={height}>
            <Layers $opacity={isDimmed ? 0.25 : 0.4} needsOffscreenAlphaCompositing>
                {paths
                    .filter(layerPath => layerPath !== null)
                    .map(layerPath => (
                        <ServerImage
                            key={layerPath}
                            path={layerPath}
                            width={REQUESTED_WIDTH}
                            blurRadius={BLUR_RADIUS}
                            fadeDurationMs={DURATION_MS.glow}
                        />
                    ))}
            </Layers>
            <Gradient color={colors.background} stops={FADE_STOPS} />
        </Container>
    );
}
