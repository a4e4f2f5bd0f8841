import type { StreamSession } from '@/domain/playback';

export interface ReportedPlayback {
    serverId: string;
    session: StreamSession;
    durationMs: number;
    startPositionMs: number;
    /** The server ended the playback and gave this message. */
    onTermination?(message: string): void;
}

/** The reports of one playback. They are sent in order, and no method throws or uses a timer. */
export interface PlaybackReports {
    /** Call it on every progress event; it sends a report at most every 10 s. */
    reportProgress(positionMs: number): void;
    reportPause(positionMs: number): void;
    /** Continues with other tracks or another stream. Jellyfin would count a new start as a play. */
    reportSessionChange(session: StreamSession, positionMs: number): void;
    /** Resolves once the report is delivered, or persisted for the next reconnect. */
    reportStop(positionMs: number): Promise<void>;
}

/** Serves both the video and the music controller. */
export interface ProgressReporter {
    /** Sends the start report. */
    startReports(playback: ReportedPlayback): PlaybackReports;
}
