import { Router } from 'express';
import { getItemsOfType, getLeaves } from '../../../demo-library/items';
import type { DemoTrack } from '../../../demo-library/model';
import { HttpError } from '../../shared/HttpError';
import type { DemoPlaylist } from '../../shared/UserState';
import { formatId, parseId } from '../formats';
import { mapItem, mapPage } from '../mapItem';
import { readBody } from '../Query';
import {
    authorizeRequest,
    type RequestContext,
    requireFound,
    requireItem,
} from '../RequestContext';
import type { ServerState } from '../ServerState';

function requirePlaylist({ user }: RequestContext, id: string): DemoPlaylist {
    return requireFound(user.findPlaylist(parseId(id)), `playlist ${id}`);
}

/** Unknown ids are dropped, and an album or artist adds its tracks. */
function resolveTracks(state: ServerState, ids: number[]): DemoTrack[] {
    const items = ids.flatMap(id => state.findLibraryItem(id) ?? []);
    return getItemsOfType(items.flatMap(getLeaves), 'track');
}

export function createPlaylistsRouter(state: ServerState): Router {
    const router = Router();

    router.post('/Playlists', (request, response) => {
        const { user } = authorizeRequest(state, request);
        const { Name: name, Ids: ids = [] } = readBody<{ Name: string; Ids: string[] }>(request);
        if (!name?.trim()) {
            throw new HttpError(400, 'Name is blank');
        }
        const playlist = user.createPlaylist(name, resolveTracks(state, ids.map(parseId)));
        response.json({ Id: formatId(playlist) });
    });

    router
        .route('/Playlists/:playlistId')
        .get((request, response) => {
            const context = authorizeRequest(state, request);
            const { entries } = requirePlaylist(context, request.params.playlistId);
            const ItemIds = entries.map(({ track }) => formatId(track));
            response.json({ OpenAccess: false, Shares: [], ItemIds });
        })
        .post((request, response) => {
            const context = authorizeRequest(state, request);
            const playlist = requirePlaylist(context, request.params.playlistId);
            const { Name: name, Ids: ids } = readBody<{ Name: string; Ids: string[] }>(request);
            playlist.title = name || playlist.title;
            if (ids) {
                playlist.entries = [];
                context.user.appendTracks(playlist, resolveTracks(state, ids.map(parseId)));
            }
            response.sendStatus(204);
        });

    router.delete('/Items/:itemId', (request, response) => {
        const context = authorizeRequest(state, request);
        const item = requireItem(context, request.params.itemId);
        if (item.type !== 'playlist') {
            throw new HttpError(401, `The user may not delete an item of type ${item.type}`);
        }
        context.user.deletePlaylist(item);
        response.sendStatus(204);
    });

    router
        .route('/Playlists/:playlistId/Items')
        .get((request, response) => {
            const context = authorizeRequest(state, request);
            const { entries } = requirePlaylist(context, request.params.playlistId);
            response.json(
                mapPage(context.query, entries, ({ track }) => ({
                    ...mapItem(context, track),
                    PlaylistItemId: formatId(track),
                })),
            );
        })
        .post((request, response) => {
            const context = authorizeRequest(state, request);
            const playlist = requirePlaylist(context, request.params.playlistId);
            context.user.appendTracks(playlist, resolveTracks(state, context.query.getIds('ids')));
            response.sendStatus(204);
        })
        .delete((request, response) => {
            const context = authorizeRequest(state, request);
            const playlist = requirePlaylist(context, request.params.playlistId);
            // An entry's id is its track's id, so every occurrence of a repeated track is removed.
            const trackIds = context.query.getIds('entryIds');
            playlist.entries = playlist.entries.filter(({ track }) => !trackIds.includes(track.id));
            response.sendStatus(204);
        });

    return router;
}
