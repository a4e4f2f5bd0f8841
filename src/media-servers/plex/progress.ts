import {
    hasReachedWatchedThreshold,
    type PlaybackPosition,
    type Progress,
} from '@/domain/progress';
import type { QueryParameters } from '@/utility/queryString';
import type { DelayedProgress, ProgressReport } from '../MediaServerClient';
import { readString } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import { mapProgress } from './mappers/mapItem';
import { readContainer } from './mappers/readFields';
import { sendTranscoderCommand } from './playback/transcoder';
import { getMetadataPath, LIBRARY_IDENTIFIER, requestFirstRow, sendCommand } from './requests';

const TIMELINE_STATES = { start: 'playing', progress: 'playing', pause: 'paused', stop: 'stopped' };

function createTimelineQuery(itemId: string, position: PlaybackPosition): QueryParameters {
    return {
        ratingKey: itemId,
        key: getMetadataPath(itemId),
        time: Math.round(position.positionMs),
        duration: Math.round(position.durationMs),
    };
}

export async function getProgress(connection: ServerConnection, itemId: string): Promise<Progress> {
    return mapProgress(await requestFirstRow(connection, { path: getMetadataPath(itemId) }));
}

export function setWatched(
    connection: ServerConnection,
    itemId: string,
    isWatched: boolean,
): Promise<void> {
    return sendCommand(connection, {
        method: 'PUT',
        path: isWatched ? '/:/scrobble' : '/:/unscrobble',
        query: { key: itemId, identifier: LIBRARY_IDENTIFIER },
    });
}

/** The owner can raise the server's threshold, but an unconditional scrobble counts a second play. */
async function ensureWatched(connection: ServerConnection, itemId: string): Promise<void> {
    const progress = await getProgress(connection, itemId);
    if (!progress.isWatched || progress.positionMs > 0) {
        await setWatched(connection, itemId, true);
    }
}

function sendTimeline(connection: ServerConnection, report: ProgressReport): Promise<unknown> {
    const { session, event } = report;
    return connection.request({
        method: 'POST',
        path: '/:/timeline',
        query: { ...createTimelineQuery(session.itemId, report), state: TIMELINE_STATES[event] },
        headers: { 'X-Plex-Session-Identifier': session.id },
    });
}

export async function sendReport(
    connection: ServerConnection,
    report: ProgressReport,
): Promise<{ terminationMessage: string | null }> {
    const { session, event, replacedSession } = report;
    // Plex lists each session identifier as playing until it is stopped.
    if (replacedSession) {
        await sendTimeline(connection, { ...report, session: replacedSession, event: 'stop' });
    }
    const [body] = await Promise.all([
        sendTimeline(connection, report),
        // Plex ends an encoder whose segments are not read.
        event === 'pause' ? sendTranscoderCommand(connection, session, 'ping') : null,
    ]);
    if (event === 'stop' && session.mediaType === 'video' && hasReachedWatchedThreshold(report)) {
        await ensureWatched(connection, session.itemId);
    }
    return { terminationMessage: readString(readContainer(body).terminationText) };
}

export async function saveDelayedProgress(
    connection: ServerConnection,
    progress: DelayedProgress,
): Promise<void> {
    await sendCommand(connection, {
        method: 'POST',
        path: '/:/timeline',
        query: {
            ...createTimelineQuery(progress.itemId, progress),
            state: TIMELINE_STATES.stop,
            offline: 1,
            updated: Math.floor(progress.updatedAt / 1000),
        },
    });
    if (hasReachedWatchedThreshold(progress)) {
        await ensureWatched(connection, progress.itemId);
    }
}
