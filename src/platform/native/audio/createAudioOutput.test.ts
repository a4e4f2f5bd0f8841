import { nativeAudioOutput, setPlatformOs } from '../../../../test/fakes/fakeNativeModules';
import { Platform } from 'react-native';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createAudioOutput } from './createAudioOutput';

const ANDROID_SPEAKER = { portType: '2', name: 'Pixel 9', sampleRateHz: 48_000 };
const ANDROID_BLUETOOTH = { portType: '8', name: 'Buds', sampleRateHz: 0 };
const IOS_USB = { portType: 'USBAudio', name: 'DAC', sampleRateHz: 96_000 };

it.each([
    [
        'an iOS USB output with its rate',
        [IOS_USB],
        { type: 'usb', name: 'DAC', sampleRateHz: 96_000 },
    ],
    [
        'the speaker without the model name',
        [ANDROID_SPEAKER],
        { type: 'speaker', name: null, sampleRateHz: 48_000 },
    ],
    [
        'Bluetooth before the speaker, without a rate',
        [ANDROID_SPEAKER, ANDROID_BLUETOOTH],
        { type: 'bluetooth', name: 'Buds', sampleRateHz: null },
    ],
    [
        'an unknown port as other',
        [{ ...IOS_USB, portType: 'CarAudio' }],
        { type: 'other', name: null, sampleRateHz: null },
    ],
])('reports %s', async (_name, outputs, expectedRoute) => {
    nativeAudioOutput.getOutputs.mockResolvedValueOnce(outputs);

    await expect(createAudioOutput().getRoute()).resolves.toEqual(expectedRoute);
});

it('reports the route after a rate request', async () => {
    const output = createAudioOutput();
    const listener = jest.fn();
    output.addListener(listener);
    nativeAudioOutput.getOutputs.mockResolvedValueOnce([IOS_USB]);

    output.requestSampleRate(96_000);

    await waitUntil(() =>
        expect(listener).toHaveBeenCalledWith({ type: 'usb', name: 'DAC', sampleRateHz: 96_000 }),
    );
});

it('repeats the rate request for a new output', () => {
    createAudioOutput().requestSampleRate(96_000);

    nativeAudioOutput.onOutputsChange.emit();

    expect(nativeAudioOutput.requestSampleRate.mock.calls).toEqual([[96_000], [96_000]]);
});

it.each([
    [33, false],
    [34, true],
])('on Android API level %i, has a route picker: %s', (apiLevel, expected) => {
    setPlatformOs('android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);

    expect(createAudioOutput().showRoutePicker !== null).toBe(expected);
});
