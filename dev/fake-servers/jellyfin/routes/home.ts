import { Router } from 'express';
import { getItemsOfType, getLeaves, isVideo } from '../../../demo-library/items';
import type { DemoItem, DemoShow } from '../../../demo-library/model';
import type { UserState } from '../../shared/UserState';
import { filterItems } from '../filterItems';
import { mapItem, mapItemPage } from '../mapItem';
import { getItemsInScope } from '../queryItems';
import { authorizeRequest, type RequestContext } from '../RequestContext';
import type { ServerState } from '../ServerState';
import { findVersionInProgress } from '../userData';

const DEFAULT_LATEST_LIMIT = 20;

function getResumableItems(context: RequestContext): DemoItem[] {
    const { state, user } = context;
    const getLastPlayedAt = (item: DemoItem) => user.getItemState(item).lastPlayedAt ?? 0;
    const videos = getItemsInScope(context, true)
        .filter(isVideo)
        .flatMap(video => findVersionInProgress(video, user) ?? [])
        .flatMap(version => state.findLibraryItem(version.id) ?? [])
        .sort((first, second) => getLastPlayedAt(second) - getLastPlayedAt(first));
    // Jellyfin 12 also lists the series of an episode in progress, unless mediaTypes excludes it.
    return [...videos, ...new Set(getItemsOfType(videos, 'episode').map(episode => episode.show))];
}

/** Groups a show's unplayed episodes as the episode, its season or the series. */
function groupUnplayedEpisodes(show: DemoShow, user: UserState): DemoItem[] {
    const episodes = getItemsOfType(getLeaves(show), 'episode').filter(
        episode => !user.getItemState(episode).isWatched,
    );
    const seasons = [...new Set(episodes.map(episode => episode.season))];
    if (episodes.length <= 1) {
        return episodes;
    }
    return seasons.length === 1 ? seasons : [show];
}

function getLatestEntries(item: DemoItem, user: UserState): DemoItem[] {
    if (item.type === 'show') {
        return groupUnplayedEpisodes(item, user);
    }
    const isUnplayedMovie = item.type === 'movie' && !user.getItemState(item).isWatched;
    return isUnplayedMovie || item.type === 'album' ? [item] : [];
}

export function createHomeRouter(state: ServerState): Router {
    const router = Router();

    router.get('/UserItems/Resume', (request, response) => {
        const context = authorizeRequest(state, request);
        response.json(mapItemPage(context, filterItems(context, getResumableItems(context))));
    });

    router.get('/Items/Latest', (request, response) => {
        const context = authorizeRequest(state, request);
        const { query, user } = context;
        const parentId = query.getId('parentId');
        // An unknown parentId gives the items of every library.
        const section = state.library.sections.find(candidate => candidate.id === parentId);
        const items = (section?.items ?? [...state.library.itemsById.values()])
            .flatMap(item => getLatestEntries(item, user))
            .sort((first, second) => second.addedAt - first.addedAt)
            .slice(0, query.getInteger('limit') ?? DEFAULT_LATEST_LIMIT);
        response.json(items.map(item => mapItem(context, item)));
    });

    return router;
}
