import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import type { Episode, Season } from '@/domain/items';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { episodesQuery, episodeToPlayQuery, seasonsQuery } from '@/store/api/detail';
import { useServerQuery } from '@/store/api/useServerQuery';
import { usePendingProgress } from '../shared/video-items/usePendingProgress';

export interface ShowEpisodes {
    /** In the server's order. */
    seasons: Season[];
    season: Season | undefined;
    /** Undefined while loading and after a failure without a stored response. */
    episodes: Episode[] | undefined;
    /** Null when the show has no episodes. */
    episodeToPlay: Episode | null | undefined;
    errorKind: MediaServerErrorKind | null;
    selectSeason(seasonId: string): void;
}

/** Opens at `initialSeasonId`, else at the season of the episode to play, else at the first. */
export function useShowEpisodes(showId: string, initialSeasonId: string | null): ShowEpisodes {
    const [selectedSeasonId, selectSeason] = useState(initialSeasonId);
    const seasons = useServerQuery(seasonsQuery, showId);
    const episodeToPlay = useServerQuery(episodeToPlayQuery, showId);
    const applyPendingProgress = usePendingProgress();

    const preferredId = selectedSeasonId ?? episodeToPlay.data?.seasonId;
    const fallbackSeason = episodeToPlay.isLoading ? undefined : seasons.data?.[0];
    const season = seasons.data?.find(({ id }) => id === preferredId) ?? fallbackSeason;
    const episodes = useServerQuery(
        episodesQuery,
        season ? { showId, seasonId: season.id } : skipToken,
    );

    return {
        seasons: seasons.data ?? [],
        season,
        episodes: seasons.data?.length === 0 ? [] : episodes.data?.map(applyPendingProgress),
        episodeToPlay: episodeToPlay.data && applyPendingProgress(episodeToPlay.data),
        errorKind: seasons.errorKind ?? episodes.errorKind ?? episodeToPlay.errorKind,
        selectSeason,
    };
}
