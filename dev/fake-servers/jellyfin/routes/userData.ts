import { type RequestHandler, Router } from 'express';
import { getLeaves, isVideo } from '../../../demo-library/items';
import { HttpError } from '../../shared/HttpError';
import type { UserState } from '../../shared/UserState';
import { parseTicksAsMs } from '../formats';
import { readBody } from '../Query';
import { authorizeRequest, requireItem } from '../RequestContext';
import type { JellyfinItem, ServerState } from '../ServerState';
import { mapUserData } from '../userData';

interface UserDataBody {
    PlaybackPositionTicks: number;
    Played: boolean;
    PlayCount: number;
    IsFavorite: boolean;
    LastPlayedDate: string;
}

/** The episodes of a show or season, or the item, with all their versions. */
function getPlayedTargets(item: JellyfinItem): { id: number }[] {
    const leaves = item.type === 'playlist' ? [] : getLeaves(item);
    return leaves.flatMap<{ id: number }>(leaf => (isVideo(leaf) ? leaf.versions : leaf));
}

function markPlayed(user: UserState, item: JellyfinItem): void {
    for (const target of getPlayedTargets(item)) {
        const { playCount, lastPlayedAt } = user.getItemState(target);
        user.setItemState(target, {
            isWatched: true,
            positionMs: 0,
            playCount: Math.max(playCount, 1),
            lastPlayedAt: lastPlayedAt ?? Date.now(),
        });
    }
}

function markUnplayed(user: UserState, item: JellyfinItem): void {
    for (const target of getPlayedTargets(item)) {
        user.setItemState(target, {
            isWatched: false,
            positionMs: 0,
            playCount: 0,
            lastPlayedAt: null,
        });
    }
}

function parseDate(text: string): number {
    const epochMs = Date.parse(text);
    if (Number.isNaN(epochMs)) {
        throw new HttpError(400, `Malformed date: ${text}`);
    }
    return epochMs;
}

/** Stores the values as given, without the resume rules, and keeps omitted fields. */
function updateUserData(user: UserState, item: JellyfinItem, body: Partial<UserDataBody>): void {
    const current = user.getItemState(item);
    const ticks = body.PlaybackPositionTicks;
    user.setItemState(item, {
        positionMs: ticks === undefined ? current.positionMs : parseTicksAsMs(ticks),
        isWatched: body.Played ?? current.isWatched,
        playCount: body.PlayCount ?? current.playCount,
        isFavorite: body.IsFavorite ?? current.isFavorite,
        lastPlayedAt: body.LastPlayedDate ? parseDate(body.LastPlayedDate) : current.lastPlayedAt,
    });
}

export function createUserDataRouter(state: ServerState): Router {
    const createHandler =
        (update?: (user: UserState, item: JellyfinItem) => void): RequestHandler =>
        (request, response) => {
            const context = authorizeRequest(state, request);
            const item = requireItem(context, request.params.itemId);
            update?.(context.user, item);
            response.json(mapUserData(item, context.user));
        };
    const router = Router();

    router
        .route('/UserPlayedItems/:itemId')
        .post(createHandler(markPlayed))
        .delete(createHandler(markUnplayed));

    router
        .route('/UserFavoriteItems/:itemId')
        .post(createHandler((user, item) => user.setItemState(item, { isFavorite: true })))
        .delete(createHandler((user, item) => user.setItemState(item, { isFavorite: false })));

    router
        .route('/UserItems/:itemId/UserData')
        .get(createHandler())
        .post((request, response) => {
            const context = authorizeRequest(state, request);
            const item = requireItem(context, request.params.itemId);
            updateUserData(context.user, item, readBody<UserDataBody>(request));
            response.json(mapUserData(item, context.user));
        });

    return router;
}
