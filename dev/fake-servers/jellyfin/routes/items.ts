import { Router } from 'express';
import { foldText, isVideo } from '../../../demo-library/items';
import type { DemoSection } from '../../../demo-library/model';
import { formatId, formatTicks } from '../formats';
import { type ListResponse, mapItem, mapItemPage, mapPage } from '../mapItem';
import { getGenres, OPTIONAL_FIELDS } from '../optionalFields';
import { filterByType, getItemsInScope, queryItems } from '../queryItems';
import { authorizeRequest, type RequestContext, requireItem } from '../RequestContext';
import type { ServerState } from '../ServerState';

const COLLECTION_TYPES = { movie: 'movies', show: 'tvshows', music: 'music', mixed: undefined };
const SEGMENT_TYPES = { intro: 'Intro', credits: 'Outro' };

/** Jellyfin lists the user's playlists as a view too. */
const PLAYLISTS_VIEW = { id: 99, title: 'Playlists' };

function mapView(
    view: Pick<DemoSection, 'id' | 'title'>,
    collectionType: string | undefined,
): object {
    return {
        Name: view.title,
        Id: formatId(view),
        ChannelId: null,
        IsFolder: true,
        Type: collectionType === 'playlists' ? 'UserView' : 'CollectionFolder',
        CollectionType: collectionType,
        ImageTags: {},
        BackdropImageTags: [],
        LocationType: 'FileSystem',
        MediaType: 'Unknown',
    };
}

function mapViews({ state, user, query }: RequestContext): ListResponse {
    const views = state.library.sections.map(section =>
        mapView(section, COLLECTION_TYPES[section.type]),
    );
    if (user.playlists.length > 0) {
        views.push(mapView(PLAYLISTS_VIEW, 'playlists'));
    }
    return mapPage(query, views, view => view);
}

export function createItemsRouter(state: ServerState): Router {
    const router = Router();

    router.get('/UserViews', (request, response) => {
        response.json(mapViews(authorizeRequest(state, request)));
    });

    router.get('/Items', (request, response) => {
        const context = authorizeRequest(state, request);
        const { query } = context;
        const isRootList =
            !query.getBoolean('recursive') && !query.getText('parentId') && !query.getText('ids');
        response.json(isRootList ? mapViews(context) : mapItemPage(context, queryItems(context)));
    });

    router.get('/Items/:itemId', (request, response) => {
        const context = authorizeRequest(state, request);
        const item = requireItem(context, request.params.itemId);
        response.json(mapItem(context, item, Object.keys(OPTIONAL_FIELDS)));
    });

    router.get('/Genres', (request, response) => {
        const context = authorizeRequest(state, request);
        const items = filterByType(context, getItemsInScope(context, true));
        const genres = [...new Set(items.flatMap(getGenres))].sort((first, second) =>
            foldText(first.name) < foldText(second.name) ? -1 : 1,
        );
        response.json(
            mapPage(context.query, genres, genre => ({
                Name: genre.name,
                Id: formatId(genre),
                ChannelId: null,
                Type: 'Genre',
            })),
        );
    });

    router.get('/MediaSegments/:itemId', (request, response) => {
        const context = authorizeRequest(state, request);
        const item = requireItem(context, request.params.itemId);
        response.json(
            mapPage(context.query, isVideo(item) ? item.markers : [], marker => ({
                ItemId: formatId(item),
                Type: SEGMENT_TYPES[marker.type],
                StartTicks: formatTicks(marker.startMs),
                EndTicks: formatTicks(marker.endMs),
            })),
        );
    });

    return router;
}
