import type { Episode, Season } from '@/domain/items';
import type { QueryParameters } from '@/utility/queryString';
import type { ServerConnection } from '../ServerConnection';
import { getItemsInProgress } from './home';
import { formatPath, LIST_FIELDS, requestItems } from './requestItems';

const EPISODE_FIELDS = `${LIST_FIELDS},Overview`;

export function getSeasons(connection: ServerConnection, showId: string): Promise<Season[]> {
    return requestItems(connection, 'season', {
        path: formatPath`/Shows/${showId}/Seasons`,
        query: { isMissing: false, fields: LIST_FIELDS },
    });
}

export function getEpisodes(
    connection: ServerConnection,
    showId: string,
    filter: QueryParameters,
): Promise<Episode[]> {
    return requestItems(connection, 'episode', {
        path: formatPath`/Shows/${showId}/Episodes`,
        query: { ...filter, isMissing: false, fields: EPISODE_FIELDS },
    });
}

/** Next Up is empty once the last episode is watched, even when earlier ones are not. */
async function getEarliestEpisode(
    connection: ServerConnection,
    showId: string,
): Promise<Episode | null> {
    const episodes = await getEpisodes(connection, showId, {});
    const regularEpisodes = episodes.filter(({ seasonNumber }) => seasonNumber !== 0);
    const candidates = regularEpisodes.length > 0 ? regularEpisodes : episodes;
    return candidates.find(({ progress }) => !progress.isWatched) ?? candidates[0] ?? null;
}

export async function getEpisodeToPlay(
    connection: ServerConnection,
    showId: string,
): Promise<Episode | null> {
    const [itemsInProgress, [nextEpisode]] = await Promise.all([
        getItemsInProgress(connection, showId),
        requestItems(connection, 'episode', {
            path: '/Shows/NextUp',
            query: { seriesId: showId, limit: 1, fields: EPISODE_FIELDS },
        }),
    ]);
    const episodeInProgress = itemsInProgress.find(item => item.type === 'episode');
    return episodeInProgress ?? nextEpisode ?? getEarliestEpisode(connection, showId);
}

export async function getNextEpisode(
    connection: ServerConnection,
    { id, showId }: Episode,
): Promise<Episode | null> {
    const [, nextEpisode] = await getEpisodes(connection, showId, { startItemId: id, limit: 2 });
    return nextEpisode ?? null;
}
