import { isVideoItem, type ItemDetail } from '@/domain/items';
import { isInProgress, type Progress } from '@/domain/progress';
import { MediaServerError } from '@/media-servers/MediaServerError';
import {
    getMaxBitrateKbps,
    type PlaybackConditions,
    type PlaybackSelection,
} from '../decidePlaybackMode';
import { resolveSelection } from '../resolveSelection';
import type { ActiveStream } from './playbackSession';
import { decideStream } from './streamRules';
import type { PlaybackContext } from './VideoController';

export type OpenedStream = Omit<ActiveStream, 'sequenceNumber'>;

export function getResumePositionMs(progress: Progress): number {
    return isInProgress(progress) ? progress.positionMs : 0;
}

/** Never taken from a cache: another device can have played the item since a screen loaded. */
export async function readStartPosition(context: PlaybackContext): Promise<number> {
    const { request, reporter, serverId } = context;
    return request.startsFromBeginning
        ? 0
        : getResumePositionMs(await reporter.getLatestProgress(serverId, request.itemId));
}

/** Stores the item and its version and tracks in the session. */
export function selectFromDetail(
    { request, getSession, dispatch, getTrackPreference }: PlaybackContext,
    { item, versions }: ItemDetail,
    conditions: PlaybackConditions,
): PlaybackSelection {
    if (!isVideoItem(item)) {
        throw new MediaServerError('notFound', `Item ${item.id} has the type ${item.type}`);
    }
    dispatch({ type: 'itemLoaded', item, versions });
    const versionId = getSession().selection?.version.id ?? request.versionId;
    const selection = resolveSelection(versions, versionId, getTrackPreference(item), conditions);
    if (selection === null) {
        throw new MediaServerError('notFound', `Item ${item.id} has no version`);
    }
    dispatch({ type: 'tracksSelected', selection });
    return selection;
}

/** Requests the stream while `startPositionMs` is still being read, and leaves none open on failure. */
export async function requestStream(
    { request, client, getSession }: PlaybackContext,
    selection: PlaybackSelection,
    conditions: PlaybackConditions,
    startPositionMs: Promise<number>,
): Promise<OpenedStream> {
    const requestedDecision = decideStream(selection, conditions, getSession());
    const stream = await client.openVideoStream({
        ...selection,
        itemId: request.itemId,
        decision: requestedDecision,
        capabilities: conditions.capabilities,
        maxBitrateKbps: getMaxBitrateKbps(conditions),
        startPositionMs,
    });
    try {
        return { ...stream, requestedDecision, conditions, startPositionMs: await startPositionMs };
    } catch (error) {
        await Promise.allSettled([client.closeStream(stream.session)]);
        throw error;
    }
}
