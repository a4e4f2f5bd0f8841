import type { StreamSession } from '@/domain/playback';
import type { PlaybackReports } from '../ProgressReporter';
import type { PlaybackContext } from './VideoController';

/** The progress reports and the server-side session of one stream. */
export interface StreamReports {
    reportProgress(): void;
    reportPause(): void;
    /** Sends the stop report and stops the transcode. Never rejects. */
    close(): Promise<void>;
}

/**
 * Reports begin with the first progress event. A stream that never played reports nothing, so it
 * cannot erase the resume position.
 */
export function createStreamReports(
    { serverId, client, reporter, timeline }: PlaybackContext,
    session: StreamSession,
    onTermination: (message: string) => void,
): StreamReports {
    let reports: PlaybackReports | null = null;

    return {
        reportProgress() {
            const { positionMs, durationMs } = timeline.getValue();
            reports ??= reporter.startReports({
                serverId,
                session,
                durationMs,
                startPositionMs: positionMs,
                onTermination,
            });
            reports.reportProgress(positionMs);
        },

        reportPause: () => reports?.reportPause(timeline.getValue().positionMs),

        async close() {
            // A server that cannot be reached ends the idle encoder by itself.
            await Promise.allSettled([
                reports?.reportStop(timeline.getValue().positionMs),
                client.closeStream(session),
            ]);
        },
    };
}
