import { Router } from 'express';
import { getChildren, getLeaves, isVideo } from '../../../demo-library/items';
import type { DemoItem } from '../../../demo-library/model';
import { readQuery } from '../../shared/requestLog';
import type { UserState } from '../../shared/UserState';
import { findOnDeck } from '../findOnDeck';
import { formatDetail, formatMarkers, formatRow } from '../formatItem';
import { type Element, omitIfEmpty, requireValue, sendRows } from '../responses';
import type { ServerState } from '../ServerState';

/** The parts of an item that a request has to ask for. */
function formatIncludes(item: DemoItem, query: Record<string, string>, user: UserState): Element {
    if (query.includeMarkers === '1' && isVideo(item)) {
        return { Marker: formatMarkers(item) };
    }
    const onDeck = query.includeOnDeck === '1' && item.type === 'show' && findOnDeck(item, user);
    return onDeck ? { OnDeck: { Metadata: formatRow(onDeck.episode, user) } } : {};
}

export function createMetadataRouter(server: ServerState): Router {
    const router = Router();

    router.get('/library/metadata/:ids', (request, response) => {
        const user = server.requireUser(request);
        const items = request.params.ids.split(',').flatMap(id => server.findItem(id) ?? []);
        sendRows(response, requireValue(omitIfEmpty(items), 404), item => ({
            ...formatDetail(item, user, server),
            ...formatIncludes(item, readQuery(request), user),
        }));
    });

    router.get('/library/metadata/:id/children', (request, response) => {
        const user = server.requireUser(request);
        const children = getChildren(server.requireItem(request.params.id));
        sendRows(response, children, item => formatRow(item, user));
    });

    router.get('/library/metadata/:id/allLeaves', (request, response) => {
        const user = server.requireUser(request);
        const parent = server.requireItem(request.params.id);
        const leaves = parent.type === 'show' || parent.type === 'artist' ? getLeaves(parent) : [];
        sendRows(response, leaves, item => formatRow(item, user));
    });

    return router;
}
