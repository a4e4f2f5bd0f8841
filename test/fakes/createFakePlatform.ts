import { Platform } from 'react-native';
import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import type { AppLifecycle, AppStatus, PlatformServices } from '@/platform/PlatformServices';
import { createEmitter } from '@/utility/createEmitter';
import { DEVICE_PROFILES } from '../fixtures/deviceProfiles';
import { TEST_DEVICE } from '../fixtures/factories';
import {
    createFakeAudioOutput,
    createFakeAudioPlayer,
    type FakeAudioOutput,
    type FakeAudioPlayer,
} from './createFakeAudio';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import {
    createMemoryStorage,
    createMemoryTokenStorage,
    type MemoryStorage,
    type MemoryTokenStorage,
} from './createMemoryStorage';
import { FakeBlurView, FakeImage, FakeVideo, FakeWebView } from './fakeViews';

interface FakeAppLifecycle extends AppLifecycle {
    setStatus(status: AppStatus): void;
}

export interface FakePlatform extends PlatformServices {
    tokenStorage: MemoryTokenStorage;
    keyValueStorage: MemoryStorage;
    network: FakeNetwork;
    appLifecycle: FakeAppLifecycle;
    audioPlayer: FakeAudioPlayer;
    audioOutput: FakeAudioOutput;
    copiedTexts: string[];
    imageCacheClearCount: number;
}

function createFakeAppLifecycle(): FakeAppLifecycle {
    const { addListener, emit } = createEmitter<AppStatus>();
    let status: AppStatus = 'active';
    return {
        getStatus: () => status,
        addListener,
        setStatus(newStatus) {
            status = newStatus;
            emit(status);
        },
    };
}

/** A recent phone of the platform that Jest runs as, unless `capabilities` says otherwise. */
export function createFakePlatform(capabilities?: DeviceCapabilities): FakePlatform {
    const isIos = Platform.OS === 'ios';
    const defaultCapabilities = isIos
        ? DEVICE_PROFILES.iphone15Pro
        : DEVICE_PROFILES.androidFlagship;
    const platform: FakePlatform = {
        tokenStorage: createMemoryTokenStorage(),
        keyValueStorage: createMemoryStorage(),
        network: createFakeNetwork(),
        appLifecycle: createFakeAppLifecycle(),
        device: { ...TEST_DEVICE, osName: isIos ? 'iOS' : 'Android' },
        audioPlayer: createFakeAudioPlayer(),
        audioOutput: createFakeAudioOutput(),
        getDeviceCapabilities: async () => capabilities ?? defaultCapabilities,
        // The Player's controls then never hide in the middle of a test.
        isScreenReaderEnabled: async () => true,
        setColorScheme: () => undefined,
        copiedTexts: [],
        copyText: text => platform.copiedTexts.push(text),
        imageCacheClearCount: 0,
        async clearImageCache() {
            platform.imageCacheClearCount += 1;
        },
        AudioHost: () => null,
        Video: FakeVideo,
        Image: FakeImage,
        WebView: FakeWebView,
        BlurView: FakeBlurView,
    };
    return platform;
}

/** A platform with a copy of what `source` has stored so far, which is all that a killed app leaves. */
export function copyPlatform(source: FakePlatform): FakePlatform {
    const copy = createFakePlatform();
    source.keyValueStorage.rows.forEach((value, key) => copy.keyValueStorage.rows.set(key, value));
    source.tokenStorage.tokens.forEach((token, key) => copy.tokenStorage.tokens.set(key, token));
    return copy;
}
