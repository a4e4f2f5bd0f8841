import type { StreamSession } from '@/domain/playback';
import { hasReachedWatchedThreshold, type Progress } from '@/domain/progress';
import type { ProgressClient, ProgressReport } from '@/media-servers/MediaServerClient';
import { getErrorKind } from '@/media-servers/MediaServerError';
import { isSuperseded, type PendingProgress, type PendingProgressStore } from './pendingProgress';
import type { PlaybackReports, ProgressReporter, ReportedPlayback } from './ProgressReporter';

export const REPORT_INTERVAL_MS = 10_000;

export interface PersistentProgressReporter extends ProgressReporter {
    /** Reads the server's progress; a newer pending report replaces its position. */
    getLatestProgress(serverId: string, itemId: string): Promise<Progress>;
    /** Sends each pending report once. Never rejects. */
    resendPendingProgress(serverId: string): Promise<void>;
}

export interface ProgressReporterOptions {
    getClient(serverId: string): ProgressClient;
    pendingStore: PendingProgressStore;
    /** The server has stored a video's final position or a resent report. */
    onProgressChange(): void;
}

/** Servers keep no position for music, so only a track that counts as played is worth resending. */
function shouldPersist(report: ProgressReport): boolean {
    return (
        report.session.mediaType === 'video' ||
        (report.event === 'stop' && hasReachedWatchedThreshold(report))
    );
}

/** Resolves with whether the report is settled: stored by the server, or for a deleted item. */
function attemptDelivery(deliver: () => Promise<void>): Promise<boolean> {
    return deliver().then(
        () => true,
        (error: unknown) => getErrorKind(error) === 'notFound',
    );
}

export function createProgressReporter(
    options: ProgressReporterOptions,
): PersistentProgressReporter {
    const { getClient, pendingStore, onProgressChange } = options;
    const queueTails = new Map<string, Promise<void>>();
    const activePlaybacks = new Set<ReportedPlayback>();

    /** A late progress report after a stop would restart the server's playback state. */
    function enqueueTask(serverId: string, task: () => Promise<void>): Promise<void> {
        const tail = (queueTails.get(serverId) ?? Promise.resolve()).then(task);
        queueTails.set(serverId, tail);
        return tail;
    }

    function findEntry(serverId: string, itemId: string): PendingProgress | undefined {
        return pendingStore.getEntries(serverId).find(entry => entry.itemId === itemId);
    }

    /** False once a later report has replaced the entry, or marking the item has deleted it. */
    function isPending(serverId: string, entry: PendingProgress): boolean {
        return findEntry(serverId, entry.itemId) === entry;
    }

    function startReports(playback: ReportedPlayback): PlaybackReports {
        const { serverId, durationMs } = playback;
        let { session } = playback;
        const { itemId, versionId } = session;
        let latestReport: ProgressReport | null = null;
        let reportedAt = 0;
        let deliveredPositionMs: number | null = null;

        async function deliverReport(
            report: ProgressReport,
            entry: PendingProgress | null,
        ): Promise<void> {
            // Skipping outdated reports keeps the queue short while the server does not respond.
            if (report !== latestReport && report.event !== 'start' && !report.replacedSession) {
                return;
            }
            const isSettled = await attemptDelivery(async () => {
                const { terminationMessage } = await getClient(serverId).sendReport(report);
                deliveredPositionMs = report.positionMs;
                if (terminationMessage !== null && activePlaybacks.has(playback)) {
                    playback.onTermination?.(terminationMessage);
                }
            });
            if (isSettled && entry && isPending(serverId, entry)) {
                await pendingStore.deleteEntry(serverId, itemId);
            }
            if (isSettled && report.event === 'stop' && session.mediaType === 'video') {
                onProgressChange();
            }
        }

        async function queueReport(
            event: ProgressReport['event'],
            exactPositionMs: number,
            replacedSession?: StreamSession,
        ): Promise<void> {
            if (!activePlaybacks.has(playback)) {
                return;
            }
            if (event === 'stop') {
                activePlaybacks.delete(playback);
            }
            const position = { positionMs: Math.max(Math.round(exactPositionMs), 0), durationMs };
            const report = { ...position, session, event, replacedSession };
            latestReport = report;
            reportedAt = Date.now();
            const entry = shouldPersist(report)
                ? { ...position, itemId, versionId, updatedAt: reportedAt, deliveredPositionMs }
                : null;
            const write = entry && pendingStore.saveEntry(serverId, entry);
            await enqueueTask(serverId, async () => {
                // A failed write must not also cost the report.
                await Promise.allSettled([write]);
                await deliverReport(report, entry);
            });
        }

        activePlaybacks.add(playback);
        void queueReport('start', playback.startPositionMs);
        return {
            reportProgress(positionMs) {
                const hasResumed = latestReport?.event === 'pause';
                if (hasResumed || Date.now() - reportedAt >= REPORT_INTERVAL_MS) {
                    void queueReport('progress', positionMs);
                }
            },
            reportPause: positionMs => void queueReport('pause', positionMs),
            reportSessionChange(nextSession, positionMs) {
                const replacedSession = nextSession.id === session.id ? undefined : session;
                session = nextSession;
                const event = latestReport?.event === 'pause' ? 'pause' : 'progress';
                void queueReport(event, positionMs, replacedSession);
            },
            reportStop: positionMs => queueReport('stop', positionMs),
        };
    }

    function isPlaying(serverId: string, itemId: string): boolean {
        return [...activePlaybacks].some(
            playback => playback.serverId === serverId && playback.session.itemId === itemId,
        );
    }

    async function resendEntry(serverId: string, entry: PendingProgress): Promise<void> {
        const isSettled = await attemptDelivery(async () => {
            const client = getClient(serverId);
            const serverProgress = await client.getProgress(entry.itemId);
            if (isPending(serverId, entry) && !isSuperseded(entry, serverProgress)) {
                await client.saveDelayedProgress(entry);
            }
        });
        if (isSettled && isPending(serverId, entry)) {
            await pendingStore.deleteEntry(serverId, entry.itemId);
            onProgressChange();
        }
    }

    function resendPendingProgress(serverId: string): Promise<void> {
        return enqueueTask(serverId, async () => {
            for (const entry of pendingStore.getEntries(serverId)) {
                // The next report of a running playback replaces its entry.
                if (!isPlaying(serverId, entry.itemId)) {
                    await resendEntry(serverId, entry);
                }
            }
        });
    }

    async function getLatestProgress(serverId: string, itemId: string): Promise<Progress> {
        // The entry is read first, because its delivery during the request deletes it.
        const entry = findEntry(serverId, itemId);
        const serverProgress = await getClient(serverId).getProgress(itemId);
        if (!entry || isSuperseded(entry, serverProgress)) {
            return serverProgress;
        }
        const { positionMs, durationMs, updatedAt } = entry;
        return { ...serverProgress, positionMs, durationMs, updatedAt };
    }

    return { startReports, resendPendingProgress, getLatestProgress };
}
