import type { ComponentType } from 'react';
import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import type { AudioOutput, AudioPlayer } from './audio';
import type { BlurViewProps, ImageProps, VideoProps, WebViewProps } from './components';

/** The keychain. A missing entry gives null; a failed read rejects. */
export interface TokenStorage {
    getToken(tokenRef: string): Promise<string | null>;
    setToken(tokenRef: string, token: string): Promise<void>;
    deleteToken(tokenRef: string): Promise<void>;
    getTokenRefs(): Promise<string[]>;
}

export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<string[]>;
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    removeMany(keys: string[]): Promise<void>;
}

export interface NetworkState {
    isConnected: boolean;
    isCellular: boolean;
}

export interface Network {
    getState(): Promise<NetworkState>;
    /** Called on each change of network, not for the initial state. Returns the remover. */
    addListener(listener: (state: NetworkState) => void): () => void;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
    getStatus(): AppStatus;
    /** Returns the function that removes the listener. */
    addListener(listener: (status: AppStatus) => void): () => void;
}

export interface DeviceInfo {
    /** Shown in the server's device list; it can be in any script. */
    name: string;
    model: string;
    osName: 'iOS' | 'Android';
    osVersion: string;
    appVersion: string;
}

/** Everything that needs native code. Each entry point injects its own implementation. */
export interface PlatformServices {
    tokenStorage: TokenStorage;
    keyValueStorage: KeyValueStorage;
    network: Network;
    appLifecycle: AppLifecycle;
    device: DeviceInfo;
    audioPlayer: AudioPlayer;
    audioOutput: AudioOutput;
    /** Never rejects: a failed query gives conservative capabilities. */
    getDeviceCapabilities(): Promise<DeviceCapabilities>;
    isScreenReaderEnabled(): Promise<boolean>;
    /** Themes the keyboard and the system bars. `unspecified` follows the system. */
    setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
    copyText(text: string): void;
    clearImageCache(): Promise<void>;
    /** Mounted once above the navigator; it holds the view that `audioPlayer` needs. */
    AudioHost: ComponentType;
    Video: ComponentType<VideoProps>;
    Image: ComponentType<ImageProps>;
    WebView: ComponentType<WebViewProps>;
    BlurView: ComponentType<BlurViewProps>;
}
