import type { Episode, MediaItem } from '@/domain/items';
import { formatKnownRuntime } from './formatDuration';
import { formatCount } from './formatNumber';
import { t } from './index';

/** Joins the parts of a caption with a middle dot and omits the missing ones. */
export function joinParts(parts: (string | number | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(' · ');
}

/** For example "S1 · E3", or "Special · E2" in season 0. */
export function formatEpisodeCode({
    seasonNumber,
    episodeNumber,
}: Pick<Episode, 'seasonNumber' | 'episodeNumber'>): string {
    return joinParts([
        seasonNumber !== null && formatSeasonCode(seasonNumber),
        episodeNumber !== null && t('common.episodeCode.episode', { number: episodeNumber }),
    ]);
}

function formatSeasonCode(seasonNumber: number): string {
    return seasonNumber === 0
        ? t('common.episodeCode.special')
        : t('common.episodeCode.season', { number: seasonNumber });
}

/** The first line of a card, where an episode or a season goes by its show's title. */
export function formatItemTitle(item: MediaItem): string {
    return item.type === 'episode' || item.type === 'season' ? item.showTitle : item.title;
}

/** The line under `formatItemTitle`. It is empty when nothing is known. */
export function formatItemCaption(item: MediaItem): string {
    switch (item.type) {
        case 'movie':
            return joinParts([item.year]);
        case 'show':
            return item.seasonCount
                ? formatCount('season', item.seasonCount)
                : joinParts([item.year]);
        case 'season':
            return item.title;
        case 'episode':
            return joinParts([formatEpisodeCode(item), item.title]);
        case 'artist':
            return '';
        case 'album':
            return item.artistName ?? joinParts([item.year]);
        case 'track':
            return joinParts([item.artistName, item.albumTitle]);
        case 'playlist':
            return joinParts([
                item.trackCount !== null && formatCount('track', item.trackCount),
                formatKnownRuntime(item.durationMs),
            ]);
    }
}
