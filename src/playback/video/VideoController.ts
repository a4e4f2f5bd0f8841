import type { ItemDetail, VideoItem } from '@/domain/items';
import type { AudioStreamTrack, MediaVersion, SubtitleStreamTrack } from '@/domain/mediaVersion';
import type { PlaybackClient } from '@/media-servers/MediaServerClient';
import type { VideoHandle, VideoProps } from '@/platform/components';
import type { AppLifecycle } from '@/platform/PlatformServices';
import type { Observable } from '@/utility/createObservable';
import type { PersistentProgressReporter } from '../createProgressReporter';
import type { PlaybackConditions, Quality } from '../decidePlaybackMode';
import type { TrackPreference } from '../trackPreference';
import type { Timeline, TimelinePosition } from './createTimeline';
import type { PlaybackSession, SessionAction } from './playbackSession';

export interface VideoRequest {
    itemId: string;
    /** When omitted, the version that needs the least conversion. */
    versionId?: string;
    startsFromBeginning?: boolean;
    quality?: Quality;
}

export interface VideoControllerOptions {
    request: VideoRequest;
    serverId: string;
    client: Pick<PlaybackClient, 'openVideoStream' | 'closeStream'>;
    reporter: Pick<PersistentProgressReporter, 'startReports' | 'getLatestProgress'>;
    appLifecycle: AppLifecycle;
    timeouts: { videoStallMs: number; reconnectIntervalMs: number };
    /** The response that Detail has loaded, if there is one. */
    getCachedDetail(): ItemDetail | undefined;
    fetchDetail(): Promise<ItemDetail>;
    /** Connects to the server if no URL is verified. */
    getConditions(quality: Quality): Promise<PlaybackConditions>;
    /** The verified URL; null when there is none. */
    getBaseUrl(): string | null;
    getTrackPreference(item: VideoItem): TrackPreference;
    saveTrackPreference(item: VideoItem, preference: TrackPreference): void;
    pauseMusic(): void;
}

export type PlayerEvents = Pick<
    VideoProps,
    | 'onLoad'
    | 'onProgress'
    | 'onBuffer'
    | 'onEnd'
    | 'onError'
    | 'onInterruption'
    | 'onResume'
    | 'onPictureInPictureStatusChanged'
>;

/** The playback of one item. */
export interface VideoController {
    session: Observable<PlaybackSession>;
    position: Observable<TimelinePosition>;
    playerEvents: PlayerEvents;
    attachPlayer(player: VideoHandle | null): void;
    start(): void;
    /** Resolves once the final position is reported or persisted, and the transcode is stopped. */
    stop(): Promise<void>;
    retry(): void;
    setPaused(isPaused: boolean): void;
    seekTo(positionMs: number): void;
    seekBy(offsetMs: number): void;
    /** Ends the playback as if it had reached the end, which leaves the item watched. */
    finish(): void;
    enterPictureInPicture(): void;
    selectVersion(version: MediaVersion): void;
    selectAudioTrack(track: AudioStreamTrack): void;
    selectSubtitleTrack(track: SubtitleStreamTrack | null): void;
    selectQuality(quality: Quality): void;
    dismissStalls(): void;
}

/** What the parts of one controller share. */
export interface PlaybackContext extends VideoControllerOptions {
    timeline: Timeline;
    getSession(): PlaybackSession;
    dispatch(action: SessionAction): void;
}
