import type { Track } from '@/domain/items';
import { createEmitter } from '@/utility/createEmitter';
import { createQueuePlayer, type QueuePlayer } from './createQueuePlayer';
import {
    chooseStartIndex,
    fetchFirstPage,
    loadRemainingPages,
    planRemainingRanges,
    type FirstPage,
} from './loadTrackList';
import type {
    MusicController,
    MusicDependencies,
    MusicNotice,
    MusicState,
    QueueStartOptions,
    ServerQueue,
    TrackList,
} from './MusicController';
import {
    EMPTY_QUEUE,
    getNextIndex,
    MAX_QUEUE_LENGTH,
    reduceQueue,
    type QueueAction,
} from './queue';
import { createSeed } from './shuffle';

const INITIAL_STATE: MusicState = {
    status: 'paused',
    positionMs: 0,
    isDeliveryKnown: false,
    convertedCodec: null,
    sleepTimer: null,
};

function getTrackIds(tracks: Track[]): string[] {
    return tracks.map(track => track.id);
}

function applyAction(queue: ServerQueue, action: QueueAction): ServerQueue {
    return { ...queue, ...reduceQueue(queue, action) };
}

/** Edits the queue, and keeps one `QueuePlayer` for the active server. */
export function createMusicController(dependencies: MusicDependencies): MusicController {
    const { store } = dependencies;
    const changes = createEmitter();
    const notices = createEmitter<MusicNotice>();
    let state = INITIAL_STATE;
    let player: QueuePlayer | null = null;
    /** Counts replacements of the queue, so that the pages of an earlier list are discarded. */
    let queueGeneration = 0;
    let listRequestCount = 0;

    function updateState(stateChanges: Partial<MusicState>): void {
        state = { ...state, ...stateChanges };
        changes.emit();
    }

    function disposePlayer(): void {
        queueGeneration += 1;
        const disposedPlayer = player;
        player = null;
        disposedPlayer?.dispose();
        updateState(INITIAL_STATE);
    }

    function handleServerChange(): void {
        disposePlayer();
        const serverId = store.getActiveServerId();
        if (serverId !== null) {
            player = createQueuePlayer(
                {
                    serverId,
                    getState: () => state,
                    updateState,
                    onTracksChange: changes.emit,
                    onNotice: notices.emit,
                },
                dependencies,
            );
            changes.emit();
        }
    }

    /** For an action that keeps the current entry. */
    function editQueue(action: QueueAction): void {
        const queue = store.getQueue();
        if (queue) {
            store.setQueue(queue.serverId, applyAction(queue, action));
            player?.prefetchNextTrack();
        }
    }

    function replaceQueue(
        options: QueueStartOptions & { tracks: Track[] },
        { isPlaying }: { isPlaying: boolean },
    ): void {
        const { title, tracks } = options;
        if (!player || tracks.length === 0) {
            return;
        }
        queueGeneration += 1;
        const startIndex = chooseStartIndex(options, tracks.length);
        const ordered = applyAction(
            { ...(store.getQueue() ?? EMPTY_QUEUE), serverId: player.serverId, title },
            { type: 'replace', trackIds: getTrackIds(tracks), startIndex },
        );
        player.pause();
        player.tracks.addTracks(tracks);
        player.changeTrack(
            options.isShuffled
                ? applyAction(ordered, { type: 'shuffle', seed: createSeed() })
                : ordered,
            { isPlaying },
        );
    }

    async function completeQueue(
        list: QueueStartOptions & TrackList,
        firstPage: FirstPage,
    ): Promise<void> {
        const generation = queueGeneration;
        const isCancelled = (): boolean => generation !== queueGeneration;
        if (firstPage.totalCount > MAX_QUEUE_LENGTH && !list.isShuffled) {
            notices.emit({ type: 'queueFull' });
        }
        try {
            await loadRemainingPages({
                list,
                ranges: planRemainingRanges(firstPage, list.isShuffled ?? false),
                isCancelled,
                onTrackIds: (trackIds, side) =>
                    editQueue({ type: 'extend', trackIds, side, seed: createSeed() }),
            });
        } catch {
            if (!isCancelled()) {
                notices.emit({ type: 'listIncomplete' });
            }
        }
    }

    const playList: MusicController['playList'] = async list => {
        const generation = queueGeneration;
        const requestNumber = ++listRequestCount;
        const firstPage = await fetchFirstPage(list);
        if (generation !== queueGeneration || requestNumber !== listRequestCount) {
            return 'superseded';
        }
        if (firstPage.tracks.length === 0) {
            return 'empty';
        }
        replaceQueue({ ...list, tracks: firstPage.tracks, startIndex: 0 }, { isPlaying: true });
        void completeQueue(list, firstPage);
        return 'started';
    };

    const addTracks: MusicController['addTracks'] = ({ serverId, title, tracks, position }) => {
        if (player?.serverId !== serverId) {
            return 'serverInactive';
        }
        const queue = store.getQueue();
        if ((queue?.entries.length ?? 0) + tracks.length > MAX_QUEUE_LENGTH) {
            return 'queueFull';
        }
        if (queue) {
            player.tracks.addTracks(tracks);
            editQueue({ type: 'insert', trackIds: getTrackIds(tracks), position });
        } else {
            replaceQueue({ title, tracks }, { isPlaying: false });
        }
        return 'added';
    };

    function clearQueue(): void {
        if (store.getQueue()) {
            queueGeneration += 1;
            player?.changeTrack(null, { isPlaying: false });
            updateState({ sleepTimer: null });
        }
    }

    function removeEntry(index: number): void {
        const queue = store.getQueue();
        if (queue?.currentIndex !== index) {
            editQueue({ type: 'remove', index });
        } else if (queue.entries.length === 1) {
            clearQueue();
        } else {
            const isPlaying = state.status !== 'paused' && getNextIndex(queue) !== null;
            player?.pause();
            player?.changeTrack(applyAction(queue, { type: 'remove', index }), { isPlaying });
        }
    }

    async function loadTracks(trackIds: string[]): Promise<void> {
        // The server's status shows a failure, and the tracks are requested again when it changes.
        await Promise.allSettled([player?.tracks.loadTracks(trackIds)]);
    }

    const removeServerListener = store.addServerChangeListener(handleServerChange);
    handleServerChange();

    return {
        getState: () => state,
        subscribe: changes.addListener,
        addNoticeListener: notices.addListener,
        playTracks: options => replaceQueue(options, { isPlaying: true }),
        playList,
        addTracks,
        playEntry: index => player?.playEntry(index),
        moveEntry: (fromIndex, toIndex) => editQueue({ type: 'move', fromIndex, toIndex }),
        removeEntry,
        clearQueue,
        setShuffled: isShuffled =>
            editQueue(isShuffled ? { type: 'shuffle', seed: createSeed() } : { type: 'unshuffle' }),
        setRepeatMode: repeatMode => editQueue({ type: 'setRepeatMode', repeatMode }),
        play: () => player?.play(),
        pause: () => player?.pause(),
        skipToNext: () => player?.skipToNext(),
        skipToPrevious: () => player?.skipToPrevious(),
        seekTo: positionMs => player?.seekTo(positionMs),
        setSleepTimer: sleepTimer => updateState({ sleepTimer }),
        getTrack: trackId => player?.tracks.getTrack(trackId),
        loadTracks,
        updateTrack(serverId, track) {
            if (player?.serverId === serverId) {
                player.tracks.addTracks([track]);
            }
        },
        dispose() {
            removeServerListener();
            disposePlayer();
        },
    };
}
