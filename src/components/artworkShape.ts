import type { ImagePath, MediaItem } from '@/domain/items';

interface ArtworkShape {
    /** Width divided by height. */
    aspectRatio: number;
    /** The width in a carousel. */
    cardWidth: number;
    isRound: boolean;
}

const POSTER = { aspectRatio: 2 / 3, cardWidth: 104, isRound: false };
const COVER = { aspectRatio: 1, cardWidth: 140, isRound: false };

export const ARTWORK_SHAPES: Record<MediaItem['type'], ArtworkShape> = {
    movie: POSTER,
    show: POSTER,
    season: POSTER,
    episode: { aspectRatio: 16 / 9, cardWidth: 160, isRound: false },
    artist: { aspectRatio: 1, cardWidth: 104, isRound: true },
    album: COVER,
    track: COVER,
    playlist: COVER,
};

/** Returns the image that has the item's shape in `ARTWORK_SHAPES`. */
export function getArtworkPath(item: MediaItem): ImagePath | null {
    return item.type === 'episode' ? (item.stillPath ?? item.backdropPath) : item.posterPath;
}
