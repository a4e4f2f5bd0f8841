import { type Request, Router } from 'express';
import { isVideo } from '../../../demo-library/items';
import type { DemoItem, DemoVideo } from '../../../demo-library/model';
import { HttpError } from '../../shared/HttpError';
import type { UserState } from '../../shared/UserState';
import { parseId, parseTicksAsMs } from '../formats';
import { readBody } from '../Query';
import { authorizeRequest } from '../RequestContext';
import type { ServerState } from '../ServerState';

interface ReportBody {
    ItemId: string;
    MediaSourceId: string;
    PlaySessionId: string;
    PositionTicks: number;
    PlayMethod: string;
    Failed: boolean;
}

interface Report {
    user: UserState;
    body: Partial<ReportBody>;
    /** The version named by MediaSourceId. A report for an unknown item is accepted and ignored. */
    item: DemoItem | undefined;
    positionMs: number | undefined;
}

const MIN_RESUME_RATIO = 0.05;
const MAX_RESUME_RATIO = 0.9;
const PLAY_METHODS = ['DirectPlay', 'DirectStream', 'Transcode'];

function readReport(state: ServerState, request: Request): Report {
    const { user } = authorizeRequest(state, request);
    const body = readBody<ReportBody>(request);
    if (body.PlayMethod && !PLAY_METHODS.includes(body.PlayMethod)) {
        throw new HttpError(400, `Unknown PlayMethod: ${body.PlayMethod}`);
    }
    const ticks = body.PositionTicks ?? undefined;
    return {
        user,
        body,
        item: state.findLibraryItem(parseId(body.MediaSourceId ?? body.ItemId)),
        positionMs: ticks === undefined ? undefined : parseTicksAsMs(ticks),
    };
}

/** Finishing one version marks all of them as played. */
function finishVideo(user: UserState, video: DemoVideo): void {
    for (const version of video.versions) {
        user.setItemState(version, { isWatched: true, positionMs: 0 });
    }
}

/** Applies the resume rules. A track's position is never stored. */
function savePosition(user: UserState, item: DemoItem, positionMs: number): void {
    if (!isVideo(item)) {
        return;
    }
    const ratio = positionMs / item.durationMs;
    if (ratio < MIN_RESUME_RATIO) {
        user.setItemState(item, { positionMs: 0 });
        return;
    }
    user.setItemState(item, { positionMs, lastPlayedAt: Date.now() });
    if (ratio > MAX_RESUME_RATIO) {
        finishVideo(user, item);
    }
}

function countPlay(user: UserState, item: DemoItem): void {
    const { playCount, isWatched } = user.getItemState(item);
    user.setItemState(item, { playCount: playCount + 1 });
    if (item.type === 'track' || !isWatched) {
        user.setItemState(item, { isWatched: item.type === 'track', lastPlayedAt: Date.now() });
    }
}

function stopPlayback({ user, item, positionMs, body }: Report): void {
    if (!item || body.Failed) {
        return;
    }
    if (positionMs === undefined) {
        countPlay(user, item);
        user.setItemState(item, { isWatched: true, positionMs: 0 });
    } else {
        savePosition(user, item, positionMs);
    }
}

export function createProgressRouter(state: ServerState): Router {
    const router = Router();
    const playbacksByUser = new Map<UserState, { item: DemoItem; isFavorite: boolean }>();

    /** Like the real server, a report writes back the favorite flag from the start of playback. */
    function revertFavorite({ user, item }: Pick<Report, 'user' | 'item'>): void {
        const playback = playbacksByUser.get(user);
        if (item && playback?.item === item) {
            user.setItemState(item, { isFavorite: playback.isFavorite });
        }
    }

    router.post('/Sessions/Playing', (request, response) => {
        const { user, item } = readReport(state, request);
        if (item) {
            countPlay(user, item);
            playbacksByUser.set(user, { item, isFavorite: user.getItemState(item).isFavorite });
        }
        response.sendStatus(204);
    });

    router.post('/Sessions/Playing/Progress', (request, response) => {
        const { user, item, positionMs } = readReport(state, request);
        if (item && positionMs !== undefined) {
            savePosition(user, item, positionMs);
            revertFavorite({ user, item });
        }
        response.sendStatus(204);
    });

    router.post('/Sessions/Playing/Stopped', (request, response) => {
        const report = readReport(state, request);
        stopPlayback(report);
        revertFavorite(report);
        playbacksByUser.delete(report.user);
        state.openTranscodeIds.delete(report.body.PlaySessionId ?? '');
        response.sendStatus(204);
    });

    router.post('/Sessions/Playing/Ping', (request, response) => {
        authorizeRequest(state, request);
        response.sendStatus(204);
    });

    return router;
}
