import { getLeaves, isVideo } from '../../demo-library/items';
import type { DemoVersion, DemoVideo } from '../../demo-library/model';
import type { UserState } from '../shared/UserState';
import { formatDate, formatGuid, formatId, formatTicks } from './formats';
import type { JellyfinItem } from './ServerState';

function countEpisodes(
    item: JellyfinItem,
    user: UserState,
): { total: number; played: number } | null {
    if (item.type !== 'show' && item.type !== 'season') {
        return null;
    }
    const episodes = getLeaves(item);
    const played = episodes.filter(episode => user.getItemState(episode).isWatched).length;
    return { total: episodes.length, played };
}

/** Of the versions with a position, the one that was played last. */
export function findVersionInProgress(video: DemoVideo, user: UserState): DemoVersion | undefined {
    const getLastPlayedAt = (version: DemoVersion) => user.getItemState(version).lastPlayedAt ?? 0;
    return video.versions
        .filter(version => user.getItemState(version).positionMs > 0)
        .sort((first, second) => getLastPlayedAt(second) - getLastPlayedAt(first))[0];
}

export function isPlayed(item: JellyfinItem, user: UserState): boolean {
    const counts = countEpisodes(item, user);
    return counts ? counts.played === counts.total : user.getItemState(item).isWatched;
}

export function mapUserData(item: JellyfinItem, user: UserState): object {
    const { positionMs, playCount, isFavorite, lastPlayedAt } = user.getItemState(item);
    const counts = countEpisodes(item, user);
    return {
        ...(isVideo(item) &&
            positionMs > 0 && { PlayedPercentage: (positionMs / item.durationMs) * 100 }),
        ...(counts && {
            PlayedPercentage: (counts.played / counts.total) * 100,
            UnplayedItemCount: counts.total - counts.played,
        }),
        PlaybackPositionTicks: formatTicks(positionMs),
        PlayCount: playCount,
        IsFavorite: isFavorite,
        LastPlayedDate: lastPlayedAt === null ? undefined : formatDate(lastPlayedAt),
        Played: isPlayed(item, user),
        Key: formatGuid(item),
        ItemId: formatId(item),
    };
}
