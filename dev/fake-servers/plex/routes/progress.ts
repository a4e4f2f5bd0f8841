import { type Request, Router } from 'express';
import { getLeaves, isVideo } from '../../../demo-library/items';
import type { DemoItem } from '../../../demo-library/model';
import { HttpError } from '../../shared/HttpError';
import { readQuery } from '../../shared/requestLog';
import type { UserState } from '../../shared/UserState';
import { readPlexField, sendContainer } from '../responses';
import type { ServerState } from '../ServerState';

const TIMELINE_STATES = ['playing', 'paused', 'buffering', 'stopped'];
const MAX_DISCARDED_POSITION_MS = 60_000;
const STOPPED_BY_OWNER_CODE = 2006;

function countPlay(user: UserState, item: DemoItem, lastPlayedAt: number): void {
    const playCount = user.getItemState(item).playCount + 1;
    user.setItemState(item, { playCount, lastPlayedAt, isWatched: true, positionMs: 0 });
}

function readInteger(text: string | undefined): number {
    if (!/^\d+$/.test(text ?? '')) {
        throw new HttpError(400);
    }
    return Number(text);
}

export function createProgressRouter(server: ServerState): Router {
    const router = Router();

    function requireKeyItem(request: Request): DemoItem {
        const { key, identifier } = readQuery(request);
        if (identifier !== 'com.plexapp.plugins.library') {
            throw new HttpError(400);
        }
        return server.requireItem(key);
    }

    function storeTimeline(request: Request): void {
        const user = server.requireUser(request);
        const { ratingKey, key, state = '', time, duration, updated } = readQuery(request);
        const item = server.requireItem(ratingKey);
        if (key !== `/library/metadata/${item.id}` || !TIMELINE_STATES.includes(state)) {
            throw new HttpError(400);
        }
        const positionMs = readInteger(time);
        const lastPlayedAt = updated ? readInteger(updated) * 1000 : Date.now();
        const playId = `${readPlexField(request, 'X-Plex-Session-Identifier') ?? lastPlayedAt}/${item.id}`;
        if (positionMs / readInteger(duration) >= server.settings.watchedRatio) {
            if (!server.countedSessionIds.has(playId)) {
                server.countedSessionIds.add(playId);
                countPlay(user, item, lastPlayedAt);
            }
        } else if (isVideo(item) && positionMs > MAX_DISCARDED_POSITION_MS) {
            user.setItemState(item, { positionMs, lastPlayedAt });
        }
    }

    router.post('/\\:/timeline', (request, response) => {
        storeTimeline(request);
        const { terminationText } = server.settings;
        const termination = { terminationCode: STOPPED_BY_OWNER_CODE, terminationText };
        sendContainer(response, { size: 0, ...(terminationText === null ? {} : termination) });
    });

    router.put('/\\:/scrobble', (request, response) => {
        const user = server.requireUser(request);
        const playedAt = Date.now();
        getLeaves(requireKeyItem(request)).forEach(leaf => countPlay(user, leaf, playedAt));
        response.end();
    });

    router.put('/\\:/unscrobble', (request, response) => {
        const user = server.requireUser(request);
        const unplayedState = { playCount: 0, isWatched: false, positionMs: 0, lastPlayedAt: null };
        getLeaves(requireKeyItem(request)).forEach(leaf => user.setItemState(leaf, unplayedState));
        response.end();
    });

    router.put('/\\:/rate', (request, response) => {
        const rating = Number(readQuery(request).rating);
        if (!(rating >= -1 && rating <= 10)) {
            throw new HttpError(400);
        }
        const user = server.requireUser(request);
        user.setItemState(requireKeyItem(request), { isFavorite: rating === 10 });
        response.end();
    });

    return router;
}
