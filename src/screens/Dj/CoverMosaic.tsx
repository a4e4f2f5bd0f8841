import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '@/components/Artwork';
import type { Track } from '@/domain/items';

const TILE_COUNT = 4;

const Grid = styled.View<{ $size: number; $radius: number }>`
    width: ${({ $size }) => $size}px;
    flex-direction: row;
    flex-wrap: wrap;
    overflow: hidden;
    border-radius: ${({ $radius }) => $radius}px;
`;

interface CoverMosaicProps {
    tracks: Track[];
    size: number;
    radius: number;
}

/** The covers of the first four albums, or the first cover when there are fewer. */
export function CoverMosaic({ tracks, size, radius }: CoverMosaicProps): ReactNode {
    const pathsByAlbum = new Map(
        tracks.map(track => [track.albumId ?? track.id, track.posterPath]),
    );
    const paths = [...new Set(pathsByAlbum.values())].filter(path => path !== null);

    if (paths.length < TILE_COUNT) {
        return <Artwork path={paths[0] ?? null} type="playlist" width={size} radius={radius} />;
    }
    return (
        <Grid $size={size} $radius={radius}>
            {paths.slice(0, TILE_COUNT).map(path => (
                <Artwork key={path} path={path} type="album" width={size / 2} radius={0} />
            ))}
        </Grid>
    );
}
