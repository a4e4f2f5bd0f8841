// Registers fakes of the app's TurboModules. Import this file before the module under test.
import { NativeModules, Platform } from 'react-native';
import type { OutputReport } from '@/platform/native/specs/NativeAudioOutput';
import type { CapabilityReport } from '@/platform/native/specs/NativeDeviceCapabilities';
import type {
    Interruption,
    NowPlayingState,
    PlayerEvent,
    SessionCommand,
} from '@/platform/native/specs/NativeMediaSession';
import { addCleanup } from '../support/cleanup';

/** A codegen `EventEmitter`, whose subscriptions end with the test. */
function createModuleEvent<Payload = void>() {
    const listeners = new Set<(payload: Payload) => void>();
    function subscribe(listener: (payload: Payload) => void) {
        const remove = (): void => void listeners.delete(listener);
        listeners.add(listener);
        addCleanup(remove);
        return { remove };
    }
    return Object.assign(subscribe, {
        emit: (payload: Payload): void => listeners.forEach(listener => listener(payload)),
    });
}

export const nativeMediaSession = {
    startEvents: jest.fn(),
    activateAudioSession: jest.fn<void, [boolean]>(),
    setNowPlayingState: jest.fn<void, [NowPlayingState]>(),
    setArtwork: jest.fn<void, [string | null]>(),
    endSession: jest.fn(),
    onCommand: createModuleEvent<SessionCommand>(),
    onInterruption: createModuleEvent<Interruption>(),
    onPlayerEvent: createModuleEvent<PlayerEvent>(),
};

export const nativeAudioOutput = {
    startEvents: jest.fn(),
    getOutputs: jest.fn<Promise<OutputReport[]>, []>(async () => []),
    requestSampleRate: jest.fn<void, [number]>(),
    showRoutePicker: jest.fn(),
    onOutputsChange: createModuleEvent(),
};

export const nativeDeviceCapabilities = { getReport: jest.fn<Promise<CapabilityReport>, []>() };

export function setPlatformOs(os: 'ios' | 'android'): void {
    const replacement = jest.replaceProperty(Platform, 'OS', os);
    addCleanup(() => replacement.restore());
}

export function getNowPlayingState(): NowPlayingState | undefined {
    return nativeMediaSession.setNowPlayingState.mock.lastCall?.[0];
}

Object.assign(NativeModules, {
    FoyerAudioOutput: nativeAudioOutput,
    FoyerDeviceCapabilities: nativeDeviceCapabilities,
    FoyerMediaSession: nativeMediaSession,
});

beforeEach(() => jest.clearAllMocks());
