import { Router } from 'express';
import { foldText, getItemsOfType, isVideo } from '../../../demo-library/items';
import type { DemoItem, DemoVideo } from '../../../demo-library/model';
import { HttpError } from '../../shared/HttpError';
import { readQuery } from '../../shared/requestLog';
import type { UserState } from '../../shared/UserState';
import { findOnDeck } from '../findOnDeck';
import { formatRow } from '../formatItem';
import { omitIfEmpty, sendContainer, sendRows } from '../responses';
import type { ServerState } from '../ServerState';

const SEARCH_HUB_TYPES = ['track', 'show', 'actor', 'album', 'movie', 'artist', 'episode'];
const DEFAULT_SEARCH_LIMIT = 3;

/** Every video with a position, and the next episode of each started show, newest first. */
function listContinueWatching(items: DemoItem[], user: UserState): DemoVideo[] {
    const playTimes = new Map<DemoVideo, number>();
    for (const video of items.filter(isVideo)) {
        const { positionMs, lastPlayedAt } = user.getItemState(video);
        if (positionMs > 0) {
            playTimes.set(video, lastPlayedAt ?? 0);
        }
    }
    for (const show of getItemsOfType(items, 'show')) {
        const onDeck = findOnDeck(show, user);
        if (onDeck && !playTimes.has(onDeck.episode)) {
            playTimes.set(onDeck.episode, onDeck.playedAt);
        }
    }
    return [...playTimes].sort(([, first], [, second]) => second - first).map(([video]) => video);
}

export function createHubRouter(server: ServerState): Router {
    const router = Router();
    let foldedTitles: string[] | null = null;

    function findMatches(text: string): DemoItem[] {
        const titles = (foldedTitles ??= server.items.map(item => foldText(item.title)));
        return text.length < 2
            ? []
            : server.items.filter((_item, index) => titles[index]?.includes(text));
    }

    router.get('/hubs/continueWatching/items', (request, response) => {
        const user = server.requireUser(request);
        sendRows(response, listContinueWatching(server.items, user), item => formatRow(item, user));
    });

    router.get('/hubs/search', (request, response) => {
        const user = server.requireUser(request);
        const { query = '', limit = DEFAULT_SEARCH_LIMIT } = readQuery(request);
        if (query.trim() === '') {
            throw new HttpError(400);
        }
        if (Number(limit) === 0) {
            throw new HttpError(500);
        }
        const matches = findMatches(foldText(query.trim()));
        const hubs = SEARCH_HUB_TYPES.map(type => {
            const items = matches.filter(item => item.type === type).slice(0, Number(limit));
            const rows = items.map(item => formatRow(item, user));
            return { type, size: rows.length, more: false, Metadata: omitIfEmpty(rows) };
        });
        sendContainer(response, { size: hubs.length, Hub: hubs });
    });

    return router;
}
