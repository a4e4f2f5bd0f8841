import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import type { ImagePath } from '@/domain/items';
import { RADIUS } from '@/theme/layout';

const MAX_WINDOW_RATIO = 0.38;
const SIDE_SCALE = 0.88;
const SIDE_OFFSET_RATIO = 0.66;
const SIDE_ROTATION_DEGREES = 9;

const Fan = styled.View`
    align-items: center;
    justify-content: flex-end;
`;

const SideCover = styled(Artwork)`
    position: absolute;
`;

interface CoverFanProps {
    /** Center, left, right. */
    paths: ImagePath[];
    size: number;
}

export function CoverFan({ paths, size: maxSize }: CoverFanProps): ReactNode {
    const size = Math.min(maxSize, Math.round(useWindowDimensions().width * MAX_WINDOW_RATIO));
    const [centerPath = null, leftPath, rightPath] = paths;

    function renderSideCover(path: ImagePath, direction: -1 | 1): ReactNode {
        const transform = [
            { translateX: direction * size * SIDE_OFFSET_RATIO },
            { rotate: `${direction * SIDE_ROTATION_DEGREES}deg` },
        ];
        return (
            <SideCover
                path={path}
                type="album"
                width={Math.round(size * SIDE_SCALE)}
                radius={RADIUS.lg}
                style={{ transform }}
            />
        );
    }

    return (
        <Fan aria-hidden>
            {leftPath && rightPath ? (
                <>
                    {renderSideCover(leftPath, -1)}
                    {renderSideCover(rightPath, 1)}
                </>
            ) : null}
            <Artwork path={centerPath} type="playlist" width={size} radius={RADIUS.lg} hasShadow />
        </Fan>
    );
}
