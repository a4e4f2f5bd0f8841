import type { CastMember, Episode, ItemDetail } from '@/domain/items';
import type { AudioStreamTrack } from '@/domain/mediaVersion';
import { isInProgress } from '@/domain/progress';
import { t } from '@/localisation';
import { formatKnownRuntime, formatTimeLeft } from '@/localisation/formatDuration';
import { formatEpisodeCode, joinParts } from '@/localisation/formatItem';
import { formatCount } from '@/localisation/formatNumber';
import { formatAudioTrack, formatTrackName } from '@/localisation/formatTrack';

/** Keeps the facts and the rating on one line of a small phone. */
const MAX_GENRE_TEXT_LENGTH = 18;
const MAX_ACTOR_COUNT = 20;

function formatGenres(genres: string[]): string | undefined {
    const firstTwo = genres.slice(0, 2).join(', ');
    return firstTwo.length <= MAX_GENRE_TEXT_LENGTH ? firstTwo : genres[0];
}

/** The line under the title, for example "2020 · 1 h 54 min · Adventure, Drama". */
export function formatFacts({ item, genres }: ItemDetail): string {
    const genreList = formatGenres(genres);
    switch (item.type) {
        case 'movie':
            return joinParts([item.year, formatKnownRuntime(item.progress.durationMs), genreList]);
        case 'show':
            return joinParts([
                item.year,
                item.seasonCount && formatCount('season', item.seasonCount),
                genreList,
            ]);
        case 'episode':
            return joinParts([
                formatEpisodeCode(item),
                formatKnownRuntime(item.progress.durationMs),
            ]);
        default:
            return joinParts([item.year, genreList]);
    }
}

export function formatEpisodeNumber({ episodeNumber }: Episode): string {
    return episodeNumber === null ? '' : t('detail.episodeNumber', { number: episodeNumber });
}

/** For example "17 min left" or "44 min · Watched". */
export function formatEpisodeStatus({ progress }: Episode): string {
    if (isInProgress(progress)) {
        return formatTimeLeft(progress);
    }
    return joinParts([
        formatKnownRuntime(progress.durationMs),
        progress.isWatched && t('common.watched'),
    ]);
}

/** Names an episode on a button: by its code, or by its title when it has no number. */
export function formatEpisodeReference(episode: Episode): string {
    return episode.episodeNumber === null ? episode.title : formatEpisodeCode(episode);
}

export function formatSeasonHeading({ seasonNumber }: Episode): string {
    if (seasonNumber === null) {
        return t('detail.moreEpisodes');
    }
    const season =
        seasonNumber === 0 ? t('detail.specials') : t('detail.season', { number: seasonNumber });
    return t('detail.moreInSeason', { season });
}

/** Fits a picker a third of the screen wide, so only a surround layout is named. */
export function formatAudioChoice(track: AudioStreamTrack | null): string {
    if (track === null) {
        return t('detail.noAudio');
    }
    return (track.channelCount ?? 0) > 2 ? formatAudioTrack(track) : formatTrackName(track);
}

/** The leading actors, then the directors. */
export function getPeople({ cast, directors }: ItemDetail): CastMember[] {
    const directorEntries = directors.map(name => ({
        name,
        role: t('detail.director'),
        photoPath: null,
    }));
    return [...cast.slice(0, MAX_ACTOR_COUNT), ...directorEntries];
}
