import type { StreamSource } from '@/domain/playback';
import type {
    AudioOutput,
    AudioPlayer,
    AudioPlayerEvent,
    AudioRoute,
    NowPlayingInfo,
} from '@/platform/audio';
import { createEmitter } from '@/utility/createEmitter';

/** Records commands and emits nothing by itself. */
export interface FakeAudioPlayer extends AudioPlayer {
    loadedSources: StreamSource[];
    source: StreamSource | null;
    positionMs: number;
    isPaused: boolean;
    nowPlayingInfo: NowPlayingInfo | null;
    emit(event: AudioPlayerEvent): void;
}

export interface FakeAudioOutput extends AudioOutput {
    requestedSampleRates: number[];
    setRoute(route: AudioRoute): void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
    const player: FakeAudioPlayer = {
        ...createEmitter<AudioPlayerEvent>(),
        loadedSources: [],
        source: null,
        positionMs: 0,
        isPaused: true,
        nowPlayingInfo: null,
        loadSource(source, { startPositionMs, isPaused }) {
            player.loadedSources.push(source);
            Object.assign(player, { source, positionMs: startPositionMs, isPaused });
        },
        play: () => Object.assign(player, { isPaused: false }),
        pause: () => Object.assign(player, { isPaused: true }),
        seekTo: positionMs => Object.assign(player, { positionMs }),
        stop: () => Object.assign(player, { source: null, isPaused: true, nowPlayingInfo: null }),
        setNowPlayingInfo: nowPlayingInfo => Object.assign(player, { nowPlayingInfo }),
    };
    return player;
}

export function createFakeAudioOutput(): FakeAudioOutput {
    const { addListener, emit } = createEmitter<AudioRoute>();
    const requestedSampleRates: number[] = [];
    let route: AudioRoute = { type: 'speaker', name: null, sampleRateHz: 48_000 };
    return {
        requestedSampleRates,
        getRoute: async () => route,
        requestSampleRate: sampleRateHz => requestedSampleRates.push(sampleRateHz),
        showRoutePicker: null,
        addListener,
        setRoute(newRoute) {
            route = newRoute;
            emit(route);
        },
    };
}
