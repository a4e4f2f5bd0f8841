import { useState, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { ImagePath } from '@/domain/items';
import { GLOW_OPACITY } from '@/theme/colors';
import { DURATION_MS } from '@/theme/motion';
import { Gradient } from './Gradient';
import { ServerImage } from './ServerImage';

const BLUR_RADIUS = 56;
/** The blur removes all detail, so a small image is enough. */
const REQUESTED_WIDTH = 100;
const FADE_STOPS = [
    [0, 0],
    [0.35, 0],
    [0.65, 0.4],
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

const Layers = styled.View`
    position: absolute;
    top: -25%;
    bottom: 1px;
    left: -25%;
    right: -25%;
    overflow: hidden;
    opacity: ${GLOW_OPACITY};
`;

interface BlurredArtworkProps {
    path: ImagePath | null;
    height?: number;
}

/** A glow in the artwork's colors at the top of a screen. A new path cross-fades over the last. */
export function BlurredArtwork({ path, height = 520 }: BlurredArtworkProps): ReactNode {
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
            <Layers needsOffscreenAlphaCompositing>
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
