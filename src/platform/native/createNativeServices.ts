import FastImage from '@d11/react-native-fast-image';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, Appearance } from 'react-native';
import type { PlatformServices } from '../PlatformServices';
import { createAudioHost } from './audio/createAudioHost';
import { createAudioOutput } from './audio/createAudioOutput';
import { createAudioPlayer } from './audio/createAudioPlayer';
import { createMediaSession } from './audio/createMediaSession';
import { getDeviceCapabilities } from './capabilities/getDeviceCapabilities';
import { createVideoComponent } from './components/createVideoComponent';
import { NativeBlurView } from './components/NativeBlurView';
import { NativeImage } from './components/NativeImage';
import { NativeWebView } from './components/NativeWebView';
import { createAppLifecycle } from './createAppLifecycle';
import { createNetwork } from './createNetwork';
import { createTokenStorage } from './createTokenStorage';
import { getDeviceInfo } from './getDeviceInfo';

export function createNativeServices(): PlatformServices {
    const mediaSession = createMediaSession();
    const audioPlayer = createAudioPlayer(mediaSession);

    return {
        tokenStorage: createTokenStorage(),
        keyValueStorage: createAsyncStorage('foyer'),
        network: createNetwork(),
        appLifecycle: createAppLifecycle(),
        device: getDeviceInfo(),
        audioPlayer,
        audioOutput: createAudioOutput(),
        getDeviceCapabilities,
        isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
        setColorScheme: scheme => Appearance.setColorScheme(scheme),
        copyText: text => Clipboard.setString(text),
        async clearImageCache() {
            await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
        },
        AudioHost: createAudioHost(audioPlayer),
        Video: createVideoComponent(mediaSession),
        Image: NativeImage,
        WebView: NativeWebView,
        BlurView: NativeBlurView,
    };
}
