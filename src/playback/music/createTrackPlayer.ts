import type { Track } from '@/domain/items';
import { getErrorKind, type MediaServerErrorKind } from '@/media-servers/MediaServerError';
import type { AudioPlayerEvent } from '@/platform/audio';
import type { PlaybackReports } from '../ProgressReporter';
import type { ResolvedTrack, StreamResolver } from './createStreamResolver';
import type { TrackCache } from './createTrackCache';
import type { MusicDependencies, MusicState } from './MusicController';

const LOCK_SCREEN_ARTWORK_WIDTH_PX = 600;
/** A stream that plays this long has recovered, so a later failure starts the retries again. */
const RECOVERED_AFTER_MS = 10_000;
/** These concern one track. Any other failure would repeat for every track of the queue. */
const TRACK_ERROR_KINDS: MediaServerErrorKind[] = [
    'notFound',
    'forbidden',
    'badRequest',
    'conversionForbidden',
    'playbackRefused',
];

export type TrackPlayerEvent =
    | { type: 'loaded' | 'progressed' | 'ended' | 'trackFailed' }
    | { type: 'serverFailed'; errorKind: MediaServerErrorKind };

export interface TrackPlayerOptions {
    serverId: string;
    tracks: TrackCache;
    resolver: StreamResolver;
    getState(): MusicState;
    updateState(changes: Partial<MusicState>): void;
    onEvent(event: TrackPlayerEvent): void;
}

/** Plays one track at a time: its stream, its reports and its recovery from failures. */
export interface TrackPlayer {
    /** Plays from the state's position. */
    playTrack(trackId: string): void;
    pause(): void;
    seekTo(positionMs: number): void;
    /** Ends the current track's stream and reports, so that `playTrack` opens a new one. */
    unloadTrack(): void;
    handlePlayerEvent(event: AudioPlayerEvent): void;
    handleNetworkChange(): Promise<void>;
}

/** One attempt to play a track. An attempt that is no longer the current one has no effect. */
interface Attempt {
    trackId: string;
    failureCount: number;
    startPositionMs: number;
    /** Null until the source is in the player. */
    resolved: ResolvedTrack | null;
    /** Null until audio has played, so that an unplayable track does not count as a play. */
    reports: PlaybackReports | null;
}

export function createTrackPlayer(
    options: TrackPlayerOptions,
    dependencies: MusicDependencies,
): TrackPlayer {
    const { serverId, tracks, resolver, getState, updateState, onEvent } = options;
    const { audioPlayer, audioOutput, progressReporter } = dependencies;
    const client = dependencies.getClient(serverId);
    const connection = dependencies.getConnection(serverId);
    let attempt: Attempt | null = null;

    function isPaused(): boolean {
        return getState().status === 'paused';
    }

    function unloadTrack(): void {
        if (attempt?.resolved) {
            void attempt.reports?.reportStop(getState().positionMs);
            resolver.closeStream(attempt.resolved);
        }
        attempt = null;
    }

    function startAttempt(trackId: string, failureCount: number): Attempt {
        unloadTrack();
        const { positionMs } = getState();
        attempt = {
            trackId,
            failureCount,
            startPositionMs: positionMs,
            resolved: null,
            reports: null,
        };
        updateState({ status: isPaused() ? 'paused' : 'buffering' });
        return attempt;
    }

    function publishTrack({ title, artistName, albumTitle, posterPath, durationMs }: Track): void {
        const artwork =
            posterPath === null
                ? null
                : client.getImageSource(posterPath, LOCK_SCREEN_ARTWORK_WIDTH_PX);
        audioPlayer.setNowPlayingInfo({
            title,
            artist: artistName,
            album: albumTitle,
            artwork,
            durationMs,
        });
    }

    function loadSource(target: Attempt, resolved: ResolvedTrack): void {
        const { track, stream } = resolved;
        target.resolved = resolved;
        if (stream.convertedCodec === null && track.file?.sampleRateHz) {
            audioOutput.requestSampleRate(track.file.sampleRateHz);
        }
        publishTrack(track);
        audioPlayer.loadSource(stream.source, {
            startPositionMs: getState().positionMs,
            isPaused: isPaused(),
        });
        updateState({ isDeliveryKnown: true, convertedCodec: stream.convertedCodec });
        onEvent({ type: 'loaded' });
    }

    function handleRequestFailure(target: Attempt, error: unknown): void {
        if (attempt !== target) {
            return;
        }
        const errorKind = getErrorKind(error);
        unloadTrack();
        onEvent(
            TRACK_ERROR_KINDS.includes(errorKind)
                ? { type: 'trackFailed' }
                : { type: 'serverFailed', errorKind },
        );
    }

    async function resolveAndLoad(target: Attempt, forcesConversion: boolean): Promise<void> {
        try {
            const resolved = await resolver.resolveTrack(target.trackId, { forcesConversion });
            if (attempt === target) {
                loadSource(target, resolved);
            } else {
                resolver.closeStream(resolved);
            }
        } catch (error) {
            handleRequestFailure(target, error);
        }
    }

    function playTrack(trackId: string): void {
        if (attempt?.resolved && resolver.isUrlValid(attempt.resolved)) {
            updateState({ status: 'playing' });
            audioPlayer.play();
            return;
        }
        updateState({ status: 'buffering' });
        const target = startAttempt(trackId, 0);
        const prefetched = resolver.takePrefetchedTrack(trackId);
        if (prefetched) {
            loadSource(target, prefetched);
        } else {
            void resolveAndLoad(target, false);
        }
    }

    /** The original bytes get a second attempt and then a conversion; a conversion gets two attempts. */
    async function recoverFromError(
        { trackId, failureCount }: Attempt,
        { stream }: ResolvedTrack,
    ): Promise<void> {
        const hasFailedTwice = failureCount > 0;
        const target = startAttempt(trackId, failureCount + 1);
        try {
            // The player's error does not tell a bad file from a lost connection; a request does.
            connection.invalidate();
            await tracks.refetchTrack(trackId);
        } catch (error) {
            handleRequestFailure(target, error);
            return;
        }
        if (attempt !== target) {
            return;
        }
        if (hasFailedTwice && stream.convertedCodec !== null) {
            unloadTrack();
            onEvent({ type: 'trackFailed' });
        } else {
            await resolveAndLoad(target, hasFailedTwice);
        }
    }

    function handleProgress(
        target: Attempt,
        { track, stream }: ResolvedTrack,
        reportedMs: number,
    ): void {
        // AVPlayer's position can pass the duration of a FLAC file.
        const positionMs =
            track.durationMs > 0 ? Math.min(reportedMs, track.durationMs) : reportedMs;
        if (positionMs - target.startPositionMs >= RECOVERED_AFTER_MS) {
            target.failureCount = 0;
        }
        target.reports ??= progressReporter.startReports({
            serverId,
            session: stream.session,
            durationMs: track.durationMs,
            startPositionMs: positionMs,
        });
        target.reports.reportProgress(positionMs);
        updateState({ positionMs, status: 'playing' });
        onEvent({ type: 'progressed' });
    }

    function handlePlayerEvent(event: AudioPlayerEvent): void {
        const resolved = attempt?.resolved;
        if (!attempt || !resolved) {
            return;
        }
        if (event.type === 'error' && isPaused()) {
            // The next Play opens a new stream.
            unloadTrack();
        } else if (event.type === 'error') {
            void recoverFromError(attempt, resolved);
        } else if (event.type === 'end') {
            updateState({ positionMs: resolved.track.durationMs });
            unloadTrack();
            onEvent({ type: 'ended' });
        } else if (isPaused()) {
            return;
        } else if (event.type === 'progress') {
            handleProgress(attempt, resolved, event.positionMs);
        } else if (event.type === 'buffering') {
            updateState({ status: event.isBuffering ? 'buffering' : 'playing' });
        }
    }

    async function handleNetworkChange(): Promise<void> {
        const target = attempt;
        if (!target?.resolved || isPaused()) {
            return;
        }
        connection.invalidate();
        const [selection] = await Promise.allSettled([connection.connect()]);
        // Without a connection the buffered audio plays on, and the player's error follows it.
        if (
            attempt === target &&
            selection.status === 'fulfilled' &&
            !resolver.isUrlValid(target.resolved)
        ) {
            await resolveAndLoad(
                startAttempt(target.trackId, 0),
                target.resolved.stream.convertedCodec !== null,
            );
        }
    }

    function pause(): void {
        if (!isPaused()) {
            updateState({ status: 'paused' });
            audioPlayer.pause();
            attempt?.reports?.reportPause(getState().positionMs);
        }
    }

    function seekTo(positionMs: number): void {
        updateState({ positionMs });
        if (attempt?.resolved) {
            attempt.startPositionMs = positionMs;
            audioPlayer.seekTo(positionMs);
        }
    }

    return { playTrack, pause, seekTo, unloadTrack, handlePlayerEvent, handleNetworkChange };
}
