import { fetchMusicLibraries } from '@/dj/musicLibraries';
import type { ImagePath } from '@/domain/items';
import { removeDuplicates } from '@/utility/arrays';
import { defineServerQuery } from './defineServerQuery';

const COVER_TRACK_LIMIT = 100;

export interface Cover {
    path: ImagePath;
    genres: string[];
}

export interface DjOverview {
    hasTracks: boolean;
    /** Those of the most played tracks, which change little between visits. */
    covers: Cover[];
}

export const djOverviewQuery = defineServerQuery<undefined, DjOverview>({
    name: 'djOverview',
    isStored: true,
    async fetchData(client) {
        const [library] = await fetchMusicLibraries(client);
        if (!library) {
            return { hasTracks: false, covers: [] };
        }
        const tracks = await client.music.findTracks({
            libraryId: library.id,
            order: 'mostPlayed',
            limit: COVER_TRACK_LIMIT,
        });
        const tracksOfDistinctAlbums = removeDuplicates(tracks, track => track.albumId ?? track.id);
        const covers = tracksOfDistinctAlbums.flatMap(({ posterPath, genres }) =>
            posterPath === null ? [] : { path: posterPath, genres },
        );
        return { hasTracks: true, covers };
    },
});
