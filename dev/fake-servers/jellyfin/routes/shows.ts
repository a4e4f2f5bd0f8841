import { Router } from 'express';
import { getItemsOfType, getShowEpisodes } from '../../../demo-library/items';
import type { DemoEpisode, DemoShow } from '../../../demo-library/model';
import type { UserState } from '../../shared/UserState';
import { mapItemPage } from '../mapItem';
import type { Query } from '../Query';
import {
    authorizeRequest,
    type RequestContext,
    requireFound,
    requireLibraryItem,
} from '../RequestContext';
import type { ServerState } from '../ServerState';

function requireShow(state: ServerState, id: string): DemoShow {
    const item = requireLibraryItem(state, id);
    return requireFound(item.type === 'show' ? item : null, `series ${id}`);
}

/** Moves each special with an air position in front of the episode that it precedes. */
function getEpisodesInAiredOrder(show: DemoShow): DemoEpisode[] {
    const episodes = getShowEpisodes(show);
    return episodes
        .filter(episode => episode.airsBefore === null)
        .flatMap(episode => [
            ...episodes.filter(special => special.airsBefore === episode),
            episode,
        ]);
}

function getSeasonEpisodes(show: DemoShow, seasonId: number): DemoEpisode[] {
    const season = requireFound(
        show.seasons.find(({ id }) => id === seasonId),
        `season ${seasonId}`,
    );
    return getEpisodesInAiredOrder(show).filter(
        episode => episode.season === season || episode.airsBefore?.season === season,
    );
}

function selectEpisodeRange(episodes: DemoEpisode[], query: Query): DemoEpisode[] {
    const adjacentId = query.getId('adjacentTo');
    const anchorId = adjacentId ?? query.getId('startItemId');
    if (anchorId === undefined) {
        return episodes;
    }
    const index = episodes.findIndex(episode => episode.id === anchorId);
    if (index < 0) {
        return [];
    }
    return adjacentId === undefined
        ? episodes.slice(index)
        : episodes.slice(Math.max(0, index - 1), index + 2);
}

/** The episode after the highest-numbered played one, ignoring specials. */
function findNextEpisode(show: DemoShow, user: UserState): DemoEpisode | undefined {
    const episodes = getShowEpisodes(show).filter(episode => episode.season.seasonNumber > 0);
    return episodes[episodes.findLastIndex(episode => user.getItemState(episode).isWatched) + 1];
}

/** Shows with a played episode, most recently played first. */
function getStartedShows({ state, user }: RequestContext): DemoShow[] {
    const getLastPlayedAt = (episode: DemoEpisode) => user.getItemState(episode).lastPlayedAt ?? 0;
    const playedEpisodes = getItemsOfType(state.library.itemsById.values(), 'episode')
        .filter(episode => episode.season.seasonNumber > 0 && user.getItemState(episode).isWatched)
        .sort((first, second) => getLastPlayedAt(second) - getLastPlayedAt(first));
    return [...new Set(playedEpisodes.map(episode => episode.show))];
}

export function createShowsRouter(state: ServerState): Router {
    const router = Router();

    router.get('/Shows/NextUp', (request, response) => {
        const context = authorizeRequest(state, request);
        const { query, user } = context;
        const seriesId = query.getId('seriesId');
        const shows =
            seriesId === undefined
                ? getStartedShows(context)
                : getItemsOfType(state.library.itemsById.values(), 'show').filter(
                      show => show.id === seriesId,
                  );
        const includesResumable = query.getBoolean('enableResumable') ?? true;
        const episodes = shows
            .flatMap(show => findNextEpisode(show, user) ?? [])
            .filter(episode => includesResumable || user.getItemState(episode).positionMs === 0);
        response.json(mapItemPage(context, episodes));
    });

    router.get('/Shows/:seriesId/Seasons', (request, response) => {
        const context = authorizeRequest(state, request);
        response.json(mapItemPage(context, requireShow(state, request.params.seriesId).seasons));
    });

    router.get('/Shows/:seriesId/Episodes', (request, response) => {
        const context = authorizeRequest(state, request);
        const show = requireShow(state, request.params.seriesId);
        const seasonId = context.query.getId('seasonId');
        const episodes =
            seasonId === undefined
                ? getEpisodesInAiredOrder(show)
                : getSeasonEpisodes(show, seasonId);
        response.json(mapItemPage(context, selectEpisodeRange(episodes, context.query)));
    });

    return router;
}
