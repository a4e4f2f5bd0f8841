import type { Track } from '@/domain/items';
import type { AudioPlayerEvent, RemoteCommand } from '@/platform/audio';
import { createStreamResolver } from './createStreamResolver';
import { createTrackCache, type TrackCache } from './createTrackCache';
import { createTrackPlayer, type TrackPlayerEvent } from './createTrackPlayer';
import type { MusicDependencies, MusicNotice, MusicState, ServerQueue } from './MusicController';
import {
    getCurrentEntry,
    getIndexAfterEnd,
    getNextIndex,
    getPreviousIndex,
    reduceQueue,
} from './queue';

const RESTART_THRESHOLD_MS = 3_000;
const POSITION_SAVE_INTERVAL_MS = 10_000;
const MAX_CONSECUTIVE_SKIPS = 5;

export interface QueuePlayerOptions {
    serverId: string;
    getState(): MusicState;
    updateState(changes: Partial<MusicState>): void;
    onTracksChange(): void;
    onNotice(notice: MusicNotice): void;
}

/** Plays one server's queue. It uses no timer, since Android stops timers in the background. */
export interface QueuePlayer {
    serverId: string;
    tracks: TrackCache;
    /** Stores a queue whose current entry has changed, and moves to the start of that entry. */
    changeTrack(queue: ServerQueue | null, options: { isPlaying: boolean }): void;
    playEntry(index: number): void;
    prefetchNextTrack(): void;
    play(): void;
    pause(): void;
    skipToNext(): void;
    skipToPrevious(): void;
    seekTo(positionMs: number): void;
    /** Saves the position and ends playback and the media session. */
    dispose(): void;
}

export function createQueuePlayer(
    options: QueuePlayerOptions,
    dependencies: MusicDependencies,
): QueuePlayer {
    const { serverId, getState, updateState, onNotice } = options;
    const { store, audioPlayer, network } = dependencies;
    const { music } = dependencies.getClient(serverId);
    const tracks = createTrackCache({
        fetchTracks: trackIds => music.getTracks(trackIds),
        getCurrentTrackId: () => currentTrackId,
        onChange: options.onTracksChange,
    });
    const resolver = createStreamResolver(serverId, tracks, dependencies);
    const player = createTrackPlayer(
        { ...options, tracks, resolver, onEvent: handleTrackEvent },
        dependencies,
    );
    let currentTrackId: string | undefined;
    let savedPositionMs = 0;
    let skipCount = 0;

    function getCurrentTrack(): Track | null {
        return currentTrackId === undefined ? null : (tracks.getTrack(currentTrackId) ?? null);
    }

    function savePosition(): void {
        savedPositionMs = getState().positionMs;
        store.setPosition(serverId, { positionMs: savedPositionMs, track: getCurrentTrack() });
    }

    function restorePosition(): void {
        const queue = store.getQueue();
        const { track, positionMs } = store.getPosition();
        currentTrackId = queue ? getCurrentEntry(queue)?.trackId : undefined;
        // The order and the position are two writes, and the app can be killed between them.
        if (track && track.id === currentTrackId) {
            tracks.addTracks([track]);
            updateState({ positionMs });
        }
    }

    function stopPlayback(): void {
        player.unloadTrack();
        resolver.prefetchTrack(null);
        audioPlayer.stop();
        updateState({ status: 'paused' });
    }

    function changeTrack(queue: ServerQueue | null, { isPlaying }: { isPlaying: boolean }): void {
        player.unloadTrack();
        currentTrackId = queue ? getCurrentEntry(queue)?.trackId : undefined;
        updateState({ positionMs: 0, isDeliveryKnown: false, convertedCodec: null });
        store.setQueue(serverId, queue);
        savePosition();
        if (isPlaying && currentTrackId !== undefined) {
            startPlayback(currentTrackId);
        } else {
            stopPlayback();
        }
    }

    /** A null index is the end of the queue, which returns to its start, paused. */
    function selectEntry(index: number | null, { isPlaying }: { isPlaying: boolean }): void {
        const queue = store.getQueue();
        if (queue) {
            const selected = reduceQueue(queue, { type: 'select', index: index ?? 0 });
            changeTrack({ ...queue, ...selected }, { isPlaying: isPlaying && index !== null });
        }
    }

    function prefetchNextTrack(): void {
        const queue = store.getQueue();
        const index = queue && getState().status !== 'paused' ? getIndexAfterEnd(queue) : null;
        resolver.prefetchTrack(index === null ? null : (queue?.entries[index]?.trackId ?? null));
    }

    /** Clears a sleep timer whose deadline has passed, and returns whether it had. */
    function expireSleepTimer(): boolean {
        const { sleepTimer } = getState();
        const hasExpired = sleepTimer?.type === 'deadline' && Date.now() >= sleepTimer.endsAt;
        if (hasExpired) {
            updateState({ sleepTimer: null });
        }
        return hasExpired;
    }

    function startPlayback(trackId: string): void {
        if (getState().status === 'paused') {
            // A deadline that passed during the pause must not stop the new playback.
            expireSleepTimer();
        }
        player.playTrack(trackId);
    }

    function play(): void {
        if (currentTrackId !== undefined && getState().status === 'paused') {
            skipCount = 0;
            startPlayback(currentTrackId);
        }
    }

    function pause(): void {
        if (getState().status !== 'paused') {
            player.pause();
            savePosition();
        }
    }

    function seekTo(positionMs: number): void {
        player.seekTo(Math.max(0, Math.round(positionMs)));
        savePosition();
    }

    function playEntry(index: number | null): void {
        // Otherwise the previous track stays audible until the new one's URL is resolved.
        audioPlayer.pause();
        skipCount = 0;
        selectEntry(index, { isPlaying: true });
    }

    function skipToNext(): void {
        const queue = store.getQueue();
        if (queue) {
            playEntry(getNextIndex(queue));
        }
    }

    function skipToPrevious(): void {
        const queue = store.getQueue();
        const index = queue && getPreviousIndex(queue);
        if (index === null || getState().positionMs > RESTART_THRESHOLD_MS) {
            seekTo(0);
        } else {
            playEntry(index);
        }
    }

    function handleProgress(): void {
        skipCount = 0;
        prefetchNextTrack();
        if (expireSleepTimer()) {
            pause();
        } else if (Math.abs(getState().positionMs - savedPositionMs) >= POSITION_SAVE_INTERVAL_MS) {
            savePosition();
        }
    }

    function handleEnd(queue: ServerQueue): void {
        const { sleepTimer, status } = getState();
        const endsWithTrack = sleepTimer?.type === 'endOfTrack';
        if (endsWithTrack) {
            updateState({ sleepTimer: null });
        }
        selectEntry(getIndexAfterEnd(queue), { isPlaying: status !== 'paused' && !endsWithTrack });
    }

    function skipFailedTrack(queue: ServerQueue): void {
        skipCount += 1;
        if (skipCount > 1 && skipCount >= Math.min(MAX_CONSECUTIVE_SKIPS, queue.entries.length)) {
            pause();
            onNotice({ type: 'tooManySkips' });
            return;
        }
        onNotice({ type: 'trackSkipped', title: getCurrentTrack()?.title ?? null });
        selectEntry(getNextIndex(queue), { isPlaying: getState().status !== 'paused' });
    }

    function handleTrackEvent(event: TrackPlayerEvent): void {
        const queue = store.getQueue();
        if (!queue) {
            return;
        }
        switch (event.type) {
            case 'loaded':
                savePosition();
                return prefetchNextTrack();
            case 'progressed':
                return handleProgress();
            case 'ended':
                return handleEnd(queue);
            case 'trackFailed':
                return skipFailedTrack(queue);
            case 'serverFailed':
                pause();
                return onNotice(event);
        }
    }

    function runRemoteCommand(command: RemoteCommand): void {
        if (command.name === 'seek') {
            seekTo(command.positionMs);
        } else {
            const handlers = { play, pause, next: skipToNext, previous: skipToPrevious };
            handlers[command.name]();
        }
    }

    function handlePlayerEvent(event: AudioPlayerEvent): void {
        if (event.type === 'remoteCommand') {
            runRemoteCommand(event.command);
        } else {
            player.handlePlayerEvent(event);
        }
    }

    const removers = [
        audioPlayer.addListener(handlePlayerEvent),
        network.addListener(() => void player.handleNetworkChange()),
    ];

    function dispose(): void {
        removers.forEach(remove => remove());
        if (currentTrackId !== undefined) {
            savePosition();
            stopPlayback();
        }
    }

    restorePosition();
    return {
        serverId,
        tracks,
        changeTrack,
        playEntry,
        prefetchNextTrack,
        play,
        pause,
        skipToNext,
        skipToPrevious,
        seekTo,
        dispose,
    };
}
