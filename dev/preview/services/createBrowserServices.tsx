import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';
import type {
    AppStatus,
    KeyValueStorage,
    NetworkState,
    PlatformServices,
    TokenStorage,
} from '@/platform/PlatformServices';
import { version } from '../../../package.json';
import { BrowserImage, clearImageCache } from './BrowserImage';
import { BrowserVideo } from './BrowserVideo';
import { BrowserBlurView, BrowserWebView } from './browserViews';
import { createBrowserAudioOutput, createBrowserAudioPlayer } from './browserAudio';
import { getBrowserCapabilities } from './getBrowserCapabilities';

function createKeyValueStorage(databaseName: string): KeyValueStorage {
    const store = createStore(databaseName, 'rows');
    return {
        getItem: async key => (await get<string>(key, store)) ?? null,
        setItem: (key, value) => set(key, value, store),
        removeItem: key => del(key, store),
        getAllKeys: () => keys<string>(store),
        async getMany(rowKeys) {
            const values = await getMany<string | undefined>(rowKeys, store);
            return Object.fromEntries(rowKeys.map((key, index) => [key, values[index] ?? null]));
        },
        removeMany: rowKeys => delMany(rowKeys, store),
    };
}

/** A browser has no keychain, so the preview's tokens are not encrypted. */
function createTokenStorage(): TokenStorage {
    const { getItem, setItem, removeItem, getAllKeys } = createKeyValueStorage('foyer-tokens');
    return {
        getToken: getItem,
        setToken: setItem,
        deleteToken: removeItem,
        getTokenRefs: getAllKeys,
    };
}

function addWindowListener(eventNames: string[], listener: () => void): () => void {
    const controller = new AbortController();
    eventNames.forEach(name => addEventListener(name, listener, { signal: controller.signal }));
    return () => controller.abort();
}

function getNetworkState(): NetworkState {
    // navigator.onLine is false on a machine without a network, where loopback still works.
    return { isConnected: true, isCellular: false };
}

function getAppStatus(): AppStatus {
    return document.hidden ? 'background' : 'active';
}

export function createBrowserServices(): PlatformServices {
    return {
        tokenStorage: createTokenStorage(),
        keyValueStorage: createKeyValueStorage('foyer'),
        network: {
            getState: async () => getNetworkState(),
            addListener: listener =>
                addWindowListener(['online', 'offline'], () => listener(getNetworkState())),
        },
        appLifecycle: {
            getStatus: getAppStatus,
            addListener: listener =>
                addWindowListener(['visibilitychange'], () => listener(getAppStatus())),
        },
        device: {
            name: 'Foyer preview',
            model: 'Chromium',
            osName: 'Android',
            osVersion: '16',
            appVersion: version,
        },
        audioPlayer: createBrowserAudioPlayer(),
        audioOutput: createBrowserAudioOutput(),
        getDeviceCapabilities: async () => getBrowserCapabilities(),
        isScreenReaderEnabled: async () => false,
        setColorScheme(scheme) {
            document.documentElement.style.colorScheme = scheme === 'unspecified' ? '' : scheme;
        },
        copyText: text => void navigator.clipboard.writeText(text),
        clearImageCache,
        AudioHost: () => null,
        Video: BrowserVideo,
        Image: BrowserImage,
        WebView: BrowserWebView,
        BlurView: BrowserBlurView,
    };
}
