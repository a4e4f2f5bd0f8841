import type { Episode, ItemDetail, Season } from '@/domain/items';
import { defineServerQuery } from './defineServerQuery';

export const detailQuery = defineServerQuery<string, ItemDetail>({
    name: 'detail',
    isStored: true,
    tags: ['Progress'],
    fetchData: (client, itemId) => client.library.getDetail(itemId),
});

export const seasonsQuery = defineServerQuery<string, Season[]>({
    name: 'seasons',
    isStored: true,
    tags: ['Progress'],
    fetchData: (client, showId) => client.library.getSeasons(showId),
});

export const episodesQuery = defineServerQuery<{ showId: string; seasonId: string }, Episode[]>({
    name: 'episodes',
    isStored: true,
    tags: ['Progress'],
    fetchData: (client, { showId, seasonId }) => client.library.getEpisodes(showId, seasonId),
});

export const episodeToPlayQuery = defineServerQuery<string, Episode | null>({
    name: 'episodeToPlay',
    isStored: true,
    tags: ['Progress'],
    fetchData: (client, showId) => client.library.getEpisodeToPlay(showId),
});
