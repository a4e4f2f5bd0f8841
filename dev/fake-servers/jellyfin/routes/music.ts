import { Router } from 'express';
import type { DemoArtist } from '../../../demo-library/model';
import { filterItems } from '../filterItems';
import { formatTicks } from '../formats';
import { type ListResponse, mapItemPage } from '../mapItem';
import { getItemsInScope } from '../queryItems';
import {
    authorizeRequest,
    type RequestContext,
    requireFound,
    requireItem,
} from '../RequestContext';
import type { ServerState } from '../ServerState';
import { sortItems } from '../sortItems';

/** The artists that are credited on an item of `creditedType`. */
function mapArtistPage(context: RequestContext, creditedType: 'album' | 'track'): ListResponse {
    const artists = new Set<DemoArtist>();
    for (const item of getItemsInScope(context, true)) {
        if (item.type === creditedType) {
            artists.add(item.artist);
        }
    }
    return mapItemPage(context, filterItems(context, sortItems(context, [...artists])));
}

export function createMusicRouter(state: ServerState): Router {
    const router = Router();

    router.get('/Artists', (request, response) => {
        response.json(mapArtistPage(authorizeRequest(state, request), 'track'));
    });

    router.get('/Artists/AlbumArtists', (request, response) => {
        response.json(mapArtistPage(authorizeRequest(state, request), 'album'));
    });

    router.get('/Audio/:itemId/Lyrics', (request, response) => {
        const item = requireItem(authorizeRequest(state, request), request.params.itemId);
        const lines = requireFound(
            item.type === 'track' ? item.lyrics : null,
            `lyrics of item ${item.id}`,
        );
        response.json({
            Metadata: {},
            Lyrics: lines.map(({ text, startMs }) =>
                startMs === null
                    ? { Text: text }
                    : { Text: text, Start: formatTicks(startMs), Cues: [] },
            ),
        });
    });

    return router;
}
