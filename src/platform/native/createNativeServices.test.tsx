import { setPlatformOs } from '../../../test/fakes/fakeNativeModules';
import FastImage from '@d11/react-native-fast-image';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { BlurView } from '@sbaiahmed1/react-native-blur';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { getDeviceNameSync } from 'react-native-device-info';
import { createNativeServices } from './createNativeServices';

jest.mock('@d11/react-native-fast-image', () => ({
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sbaiahmed1/react-native-blur', () => ({ BlurView: () => null }));
jest.mock('react-native-device-info', () => ({
    getDeviceNameSync: jest.fn(),
    getModel: () => 'Pixel 9',
    getSystemVersion: () => '16',
    getVersion: () => '1.0.0',
}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-video', () => jest.requireActual('../../../test/fakes/fakeVideoLibrary'));
jest.mock('react-native-webview', () => ({}));

it('describes the device', () => {
    setPlatformOs('android');
    jest.mocked(getDeviceNameSync).mockReturnValue('美咲のスマホ');

    expect(createNativeServices().device).toEqual({
        name: '美咲のスマホ',
        model: 'Pixel 9',
        osName: 'Android',
        osVersion: '16',
        appVersion: '1.0.0',
    });
});

it('names a device without a name after its model', () => {
    jest.mocked(getDeviceNameSync).mockReturnValue('unknown');

    expect(createNativeServices().device.name).toBe('Pixel 9');
});

it('opens the named database, not the legacy storage', () => {
    createNativeServices();

    expect(createAsyncStorage).toHaveBeenCalledWith('foyer');
});

it('clears both image caches', async () => {
    await createNativeServices().clearImageCache();

    expect(FastImage.clearMemoryCache).toHaveBeenCalled();
    expect(FastImage.clearDiskCache).toHaveBeenCalled();
});

it('copies text to the clipboard', () => {
    createNativeServices().copyText('ABCD');

    expect(Clipboard.setString).toHaveBeenCalledWith('ABCD');
});

it('keeps a dark blur view dark with Reduce Transparency', () => {
    const services = createNativeServices();

    render(<services.BlurView blurType="dark" blurAmount={20} />);

    expect(screen.UNSAFE_getByType(BlurView).props.reducedTransparencyFallbackColor).toBe(
        '#000000',
    );
});

it.each([
    ['active', 'active'],
    ['background', 'background'],
    ['unknown', 'inactive'],
] as const)('reports the app state %s as %s', (appState, expected) => {
    const listener = jest.fn();
    createNativeServices().appLifecycle.addListener(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);

    expect(listener).toHaveBeenCalledWith(expected);
});

it('reports a running screen reader', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

    await expect(createNativeServices().isScreenReaderEnabled()).resolves.toBe(true);
});

it('applies a color scheme to the system views', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

    createNativeServices().setColorScheme('dark');

    expect(setColorScheme).toHaveBeenCalledWith('dark');
});
