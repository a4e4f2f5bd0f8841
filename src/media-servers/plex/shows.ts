import type { Episode, Season } from '@/domain/items';
import { isInProgress } from '@/domain/progress';
import { readRecord } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { mapItem } from './mappers/mapItem';
import { getMetadataPath, requestFirstRow, requestItems } from './requests';

function getAllEpisodes(connection: ServerConnection, showId: string): Promise<Episode[]> {
    return requestItems(connection, { path: `${getMetadataPath(showId)}/allLeaves` }, 'episode');
}

export function getSeasons(connection: ServerConnection, showId: string): Promise<Season[]> {
    return requestItems(connection, { path: `${getMetadataPath(showId)}/children` }, 'season');
}

export function getEpisodes(connection: ServerConnection, seasonId: string): Promise<Episode[]> {
    return requestItems(connection, { path: `${getMetadataPath(seasonId)}/children` }, 'episode');
}

export async function getEpisodeToPlay(
    connection: ServerConnection,
    showId: string,
): Promise<Episode | null> {
    const show = await requestFirstRow(connection, {
        path: getMetadataPath(showId),
        query: { includeOnDeck: 1 },
    });
    const onDeckItem = mapItem(readRecord(show.OnDeck).Metadata);
    if (onDeckItem?.type === 'episode') {
        return onDeckItem;
    }

    const episodes = await getAllEpisodes(connection, showId);
    const regularEpisodes = episodes.filter(episode => episode.seasonNumber !== 0);
    return (
        episodes.find(episode => isInProgress(episode.progress)) ??
        regularEpisodes.find(episode => !episode.progress.isWatched) ??
        regularEpisodes[0] ??
        episodes[0] ??
        null
    );
}

export async function getNextEpisode(
    connection: ServerConnection,
    episode: Episode,
): Promise<Episode | null> {
    const episodes = await getAllEpisodes(connection, episode.showId);
    const index = episodes.findIndex(({ id }) => id === episode.id);
    return index < 0 ? null : (episodes[index + 1] ?? null);
}
