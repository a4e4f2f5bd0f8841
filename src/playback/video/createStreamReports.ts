import type { StreamSession } from '@/domain/playback';
import type { PlaybackSelection } from '../decidePlaybackMode';
import type { PlaybackReports } from '../ProgressReporter';
import type { PlaybackContext } from './VideoController';

/** The progress reports and the server-side session of one version, across its streams. */
export interface StreamReports {
    versionId: string;
    reportProgress(): void;
    reportPause(): void;
    /** For tracks that the current stream can serve. */
    reportTracks(selection: PlaybackSelection): void;
    /** Continues the reports with `nextSession`, and stops the previous transcode. */
    replaceSession(nextSession: StreamSession): void;
    /** Sends the stop report and stops the transcode. Never rejects. */
    close(): Promise<void>;
}

/**
 * Reports begin with the first progress event. A stream that never played reports nothing, so it
 * cannot erase the resume position.
 */
export function createStreamReports(
    { serverId, client, reporter, timeline }: PlaybackContext,
    firstSession: StreamSession,
    onTermination: (message: string) => void,
): StreamReports {
    let session = firstSession;
    let reports: PlaybackReports | null = null;

    function setSession(nextSession: StreamSession): void {
        session = nextSession;
        reports?.reportSessionChange(session, timeline.getValue().positionMs);
    }

    /** A server that cannot be reached ends the idle encoder by itself. */
    async function closeStream(): Promise<void> {
        await Promise.allSettled([client.closeStream(session)]);
    }

    return {
        versionId: session.versionId,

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

        reportTracks: ({ audioTrack, subtitleTrack }) =>
            setSession({
                ...session,
                audioTrackId: audioTrack?.id ?? null,
                subtitleTrackId: subtitleTrack?.id ?? null,
            }),

        replaceSession(nextSession) {
            void closeStream();
            setSession(nextSession);
        },

        async close() {
            await Promise.all([reports?.reportStop(timeline.getValue().positionMs), closeStream()]);
        },
    };
}
