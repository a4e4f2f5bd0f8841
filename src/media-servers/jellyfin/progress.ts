import type {
    PlaybackProgressInfo,
    PublicSystemInfo,
    UpdateUserItemDataDto,
} from '@jellyfin/sdk/lib/generated-client/models';
import type { PlaybackMode } from '@/domain/playback';
import { hasReachedWatchedThreshold, isInProgress } from '@/domain/progress';
import type { DelayedProgress, ProgressClient, ProgressReport } from '../MediaServerClient';
import { getErrorKind } from '../MediaServerError';
import { readNumber, readRecord } from '../readJson';
import type { ServerConnection } from '../ServerConnection';
import type { FavoriteWriter } from './createFavoriteWriter';
import type { ItemReader } from './createItemReader';
import { mapProgress } from './mapItem';
import { formatPath } from './requestItems';
import { hasProgressPerVersion, readServerVersion } from './serverVersion';
import { convertMsToTicks } from './units';
import { SUBTITLE_OFF_INDEX } from './videoStream';

const PATH_BY_EVENT: Record<ProgressReport['event'], string> = {
    start: '/Sessions/Playing',
    progress: '/Sessions/Playing/Progress',
    pause: '/Sessions/Playing/Progress',
    stop: '/Sessions/Playing/Stopped',
};

const PLAY_METHOD_BY_MODE: Record<PlaybackMode, PlaybackProgressInfo['PlayMethod']> = {
    direct: 'DirectPlay',
    remux: 'DirectStream',
    transcode: 'Transcode',
};

function createReportBody({ session, event, positionMs }: ProgressReport): PlaybackProgressInfo {
    return {
        ItemId: session.itemId,
        MediaSourceId: session.versionId,
        PlaySessionId: session.id,
        // Jellyfin marks the item as played when PositionTicks is omitted.
        PositionTicks: convertMsToTicks(positionMs),
        PlayMethod: PLAY_METHOD_BY_MODE[session.mode],
        CanSeek: true,
        IsPaused: event === 'pause',
        AudioStreamIndex: readNumber(session.audioTrackId),
        SubtitleStreamIndex: readNumber(session.subtitleTrackId) ?? SUBTITLE_OFF_INDEX,
    };
}

async function setWatched(
    connection: ServerConnection,
    itemId: string,
    isWatched: boolean,
): Promise<void> {
    const path = formatPath`/UserPlayedItems/${itemId}`;
    await connection.request({ method: isWatched ? 'POST' : 'DELETE', path });
}

async function sendReport(connection: ServerConnection, report: ProgressReport): Promise<void> {
    const { session, event } = report;
    const body = createReportBody(report);
    await connection.request({ method: 'POST', path: PATH_BY_EVENT[event], body });
    // The server's own threshold is a setting, and by default excludes exactly 90%.
    if (event === 'stop' && session.mediaType === 'video' && hasReachedWatchedThreshold(report)) {
        await setWatched(connection, session.itemId, true);
    }
}

/** Jellyfin 12 stores a position on the version, and Jellyfin 10 on the item. */
async function getProgressOwnerId(
    connection: ServerConnection,
    { itemId, versionId }: DelayedProgress,
): Promise<string> {
    if (versionId === itemId) {
        return itemId;
    }
    const info = readRecord<PublicSystemInfo>(
        await connection.request({ path: '/System/Info/Public' }),
    );
    return hasProgressPerVersion(readServerVersion(info.Version)) ? versionId : itemId;
}

/** The server stores these values as given, without its resume rules. */
async function writeUserData(
    connection: ServerConnection,
    progress: DelayedProgress,
): Promise<void> {
    const ownerId = await getProgressOwnerId(connection, progress);
    const body: UpdateUserItemDataDto = {
        PlaybackPositionTicks: isInProgress(progress) ? convertMsToTicks(progress.positionMs) : 0,
        LastPlayedDate: new Date(progress.updatedAt).toISOString(),
    };
    const path = formatPath`/UserItems/${ownerId}/UserData`;
    await connection.request({ method: 'POST', path, body });
}

async function saveDelayedProgress(
    connection: ServerConnection,
    progress: DelayedProgress,
): Promise<void> {
    try {
        await writeUserData(connection, progress);
    } catch (error) {
        if (getErrorKind(error) !== 'forbidden') {
            throw error;
        }
        // A user without EnableUserPreferenceAccess can only report a playback.
        const body: PlaybackProgressInfo = {
            ItemId: progress.itemId,
            MediaSourceId: progress.versionId,
            PositionTicks: convertMsToTicks(progress.positionMs),
        };
        await connection.request({ method: 'POST', path: PATH_BY_EVENT.stop, body });
    }
    if (hasReachedWatchedThreshold(progress)) {
        await setWatched(connection, progress.itemId, true);
    }
}

export function createProgressClient(
    connection: ServerConnection,
    readItem: ItemReader,
    favorites: FavoriteWriter,
): ProgressClient {
    return {
        getProgress: async itemId => mapProgress(await readItem(itemId)),
        async sendReport(report) {
            await favorites.keepFavorite(report, () => sendReport(connection, report));
            return { terminationMessage: null };
        },
        saveDelayedProgress: progress => saveDelayedProgress(connection, progress),
        setWatched: (itemId, isWatched) => setWatched(connection, itemId, isWatched),
    };
}
