import type { Episode } from '@/domain/items';
import type { Marker } from '@/domain/mediaVersion';
import { defineServerQuery } from './defineServerQuery';

export const markersQuery = defineServerQuery<string, Marker[]>({
    name: 'markers',
    isStored: false,
    fetchData: (client, itemId) => client.playback.getMarkers(itemId),
});

export const nextEpisodeQuery = defineServerQuery<Episode, Episode | null>({
    name: 'nextEpisode',
    isStored: false,
    fetchData: (client, episode) => client.library.getNextEpisode(episode),
});
