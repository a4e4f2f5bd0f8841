import { type Request, Router } from 'express';
import { getItemsOfType } from '../../../demo-library/items';
import type { DemoTrack } from '../../../demo-library/model';
import { HttpError } from '../../shared/HttpError';
import { readQuery } from '../../shared/requestLog';
import type { DemoPlaylist } from '../../shared/UserState';
import { formatRow, convertToEpochSeconds } from '../formatItem';
import { type Element, omitIfUnset, requireValue, sendRows } from '../responses';
import type { ServerState } from '../ServerState';

function formatPlaylist({ id, title, addedAt, entries }: DemoPlaylist): Element {
    const [firstEntry] = entries;
    return {
        ratingKey: String(id),
        key: `/playlists/${id}/items`,
        type: 'playlist',
        playlistType: 'audio',
        title,
        smart: false,
        composite: firstEntry && `/playlists/${id}/composite/${firstEntry.id}`,
        leafCount: entries.length,
        duration: omitIfUnset(entries.reduce((sum, { track }) => sum + track.durationMs, 0)),
        addedAt: convertToEpochSeconds(addedAt),
    };
}

export function createPlaylistRouter(server: ServerState): Router {
    const router = Router();

    function requirePlaylist(request: Request): DemoPlaylist {
        return requireValue(
            server.requireUser(request).findPlaylist(Number(request.params.id)),
            404,
        );
    }

    function readUriTracks(request: Request): DemoTrack[] {
        const prefix = `server://${server.machineId}/com.plexapp.plugins.library/library/metadata/`;
        const { uri } = readQuery(request);
        if (!uri?.startsWith(prefix)) {
            throw new HttpError(400);
        }
        const ids = uri.slice(prefix.length).split(',');
        return getItemsOfType(
            ids.flatMap(id => server.findItem(id) ?? []),
            'track',
        );
    }

    router.get('/playlists', (request, response) => {
        const { playlistType = 'audio' } = readQuery(request);
        const { playlists } = server.requireUser(request);
        sendRows(response, playlistType === 'audio' ? playlists : [], formatPlaylist);
    });

    router.post('/playlists', (request, response) => {
        const { type, smart, title } = readQuery(request);
        if (type !== 'audio' || smart !== '0' || !title) {
            throw new HttpError(400);
        }
        const playlist = server.requireUser(request).createPlaylist(title, readUriTracks(request));
        sendRows(response, [playlist], formatPlaylist);
    });

    router
        .route('/playlists/:id')
        .get((request, response) => sendRows(response, [requirePlaylist(request)], formatPlaylist))
        .put((request, response) => {
            requirePlaylist(request).title = requireValue(readQuery(request).title, 400);
            response.status(204).end();
        })
        .delete((request, response) => {
            server.requireUser(request).deletePlaylist(requirePlaylist(request));
            response.status(204).end();
        });

    router
        .route('/playlists/:id/items')
        .get((request, response) => {
            const user = server.requireUser(request);
            sendRows(response, requirePlaylist(request).entries, ({ id, track }) => ({
                ...formatRow(track, user),
                playlistItemID: id,
            }));
        })
        .put((request, response) => {
            const playlist = requirePlaylist(request);
            server.requireUser(request).appendTracks(playlist, readUriTracks(request));
            sendRows(response, [playlist], formatPlaylist);
        });

    router.delete('/playlists/:id/items/:entryId', (request, response) => {
        const playlist = requirePlaylist(request);
        const entry = playlist.entries.find(({ id }) => id === Number(request.params.entryId));
        playlist.entries.splice(playlist.entries.indexOf(requireValue(entry, 404)), 1);
        sendRows(response, [playlist], formatPlaylist);
    });

    return router;
}
