import type { VideoItem } from '@/domain/items';
import type { MediaVersion } from '@/domain/mediaVersion';
import type { PlaybackDecision } from '@/domain/playback';
import type { SubtitleDelivery, VideoStream } from '@/media-servers/MediaServerClient';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import type { VideoLoadEvent } from '@/platform/components';
import type { PlaybackConditions, PlaybackSelection, Quality } from '../decidePlaybackMode';

export type PlaybackFailure =
    | { kind: MediaServerErrorKind | 'connectionLost' | 'stalled' | 'playerFailed' }
    | { kind: 'terminated'; message: string };

export interface ActiveStream extends VideoStream {
    /** The decision that the app sent; `decision` is what the server delivers. */
    requestedDecision: PlaybackDecision;
    conditions: PlaybackConditions;
    startPositionMs: number;
    /** Differs for each stream of a playback, even when the URL does not. */
    sequenceNumber: number;
}

/** `requesting` waits for the server's stream, and `loading` for the player to open it. */
export type PlaybackState =
    'requesting' | 'loading' | 'playing' | 'buffering' | 'reconnecting' | 'ended' | 'error';

export interface PlaybackSession {
    state: PlaybackState;
    /** The user's intent, which outlasts buffering and a change of stream. */
    isPaused: boolean;
    item: VideoItem | null;
    versions: MediaVersion[];
    selection: PlaybackSelection | null;
    quality: Quality;
    /** The previous stream stays here, with its last frame on screen, until the next one opens. */
    stream: ActiveStream | null;
    /** The tracks that the player found in `stream`; null until it has loaded. */
    playerTracks: Pick<VideoLoadEvent, 'audioTrackCount' | 'textTracks'> | null;
    hasPlayerRejectedVideo: boolean;
    /** False once the player's list of the file's audio tracks has proved unusable. */
    canPlayerSelectAudio: boolean;
    stallCount: number;
    failure: PlaybackFailure | null;
}

export type SessionAction =
    | { type: 'itemLoaded'; item: VideoItem; versions: MediaVersion[] }
    | { type: 'versionSelected'; selection: PlaybackSelection }
    | { type: 'tracksSelected'; selection: PlaybackSelection }
    | { type: 'subtitleDeliveryChanged'; subtitleDelivery: SubtitleDelivery }
    | { type: 'qualitySelected'; quality: Quality }
    | { type: 'streamOpened'; stream: Omit<ActiveStream, 'sequenceNumber'> }
    | { type: 'playerLoaded'; playerTracks: PlaybackSession['playerTracks'] }
    | { type: 'bufferingChanged'; isBuffering: boolean }
    | { type: 'pauseChanged'; isPaused: boolean }
    | { type: 'failed'; failure: PlaybackFailure }
    | { type: 'streamRequested' | 'connectionLost' | 'ended' }
    | { type: 'videoRejected' | 'audioSelectionRejected' }
    | { type: 'stalled' | 'stallsDismissed' };

export function createPlaybackSession(quality: Quality): PlaybackSession {
    return {
        state: 'requesting',
        isPaused: false,
        item: null,
        versions: [],
        selection: null,
        quality,
        stream: null,
        playerTracks: null,
        hasPlayerRejectedVideo: false,
        canPlayerSelectAudio: true,
        stallCount: 0,
        failure: null,
    };
}

/** Whether the player has opened the current stream and can play and seek it. */
export function isStreamLoaded({ state }: PlaybackSession): boolean {
    return state === 'playing' || state === 'buffering';
}

/** False while the player still holds a stream that has ended, failed or is being replaced. */
export function isStreamCurrent(session: PlaybackSession): boolean {
    return session.state === 'loading' || isStreamLoaded(session);
}

export function reduceSession(session: PlaybackSession, action: SessionAction): PlaybackSession {
    switch (action.type) {
        case 'itemLoaded':
            return { ...session, item: action.item, versions: action.versions };
        case 'versionSelected': {
            const playerLimits = { hasPlayerRejectedVideo: false, canPlayerSelectAudio: true };
            return { ...session, ...playerLimits, selection: action.selection };
        }
        case 'tracksSelected':
            return { ...session, selection: action.selection };
        case 'subtitleDeliveryChanged': {
            const { subtitleDelivery } = action;
            return {
                ...session,
                stream: session.stream && { ...session.stream, subtitleDelivery },
            };
        }
        case 'qualitySelected':
            return { ...session, quality: action.quality, stallCount: 0 };
        case 'streamRequested':
            return { ...session, state: 'requesting', failure: null };
        case 'streamOpened': {
            const sequenceNumber = (session.stream?.sequenceNumber ?? 0) + 1;
            const stream = { ...action.stream, sequenceNumber };
            return { ...session, state: 'loading', stream, playerTracks: null };
        }
        case 'playerLoaded':
            return { ...session, state: 'playing', playerTracks: action.playerTracks };
        case 'bufferingChanged': {
            const state = action.isBuffering ? 'buffering' : 'playing';
            return isStreamLoaded(session) && state !== session.state
                ? { ...session, state }
                : session;
        }
        case 'pauseChanged':
            return { ...session, isPaused: action.isPaused };
        case 'videoRejected':
            return { ...session, hasPlayerRejectedVideo: true };
        case 'audioSelectionRejected':
            return { ...session, canPlayerSelectAudio: false };
        case 'stalled':
            return { ...session, stallCount: session.stallCount + 1 };
        case 'stallsDismissed':
            return { ...session, stallCount: 0 };
        case 'connectionLost':
            return { ...session, state: 'reconnecting' };
        case 'ended':
            return { ...session, state: 'ended' };
        case 'failed':
            return { ...session, state: 'error', failure: action.failure, stream: null };
    }
}
