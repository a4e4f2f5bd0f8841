import { Platform } from 'react-native';
import { createEmitter } from '@/utility/createEmitter';
import { type AudioOutput, type AudioRoute, UNKNOWN_ROUTE } from '../../audio';
import NativeAudioOutput, { type OutputReport } from '../specs/NativeAudioOutput';

const ANDROID_14_API_LEVEL = 34;

/**
 * `AVAudioSession.Port` values, then `AudioDeviceInfo.TYPE_*` constants. The order is the one in
 * which Android prefers connected outputs.
 */
const PORT_TYPES: [AudioRoute['type'], string[]][] = [
    ['airplay', ['AirPlay']],
    ['bluetooth', ['BluetoothA2DPOutput', 'BluetoothLE', 'BluetoothHFP', '8', '23', '26', '27']],
    ['wired', ['Headphones', 'LineOut', '3', '4', '5']],
    ['usb', ['USBAudio', '11', '12', '22']],
    ['speaker', ['Speaker', '2']],
];

function selectRoute(outputs: OutputReport[]): AudioRoute {
    for (const [type, portTypes] of PORT_TYPES) {
        const output = outputs.find(({ portType }) => portTypes.includes(portType));
        if (output !== undefined) {
            // Android names built-in outputs after the phone's model.
            const hasOwnName = type !== 'speaker' && type !== 'wired' && output.name !== '';
            return {
                type,
                name: hasOwnName ? output.name : null,
                sampleRateHz: output.sampleRateHz > 0 ? output.sampleRateHz : null,
            };
        }
    }
    return UNKNOWN_ROUTE;
}

export function createAudioOutput(): AudioOutput {
    const routeEmitter = createEmitter<AudioRoute>();
    const hasRoutePicker = Platform.OS !== 'android' || Platform.Version >= ANDROID_14_API_LEVEL;
    let requestedRateHz: number | null = null;

    function getRoute(): Promise<AudioRoute> {
        return NativeAudioOutput.getOutputs().then(selectRoute, () => UNKNOWN_ROUTE);
    }

    /** Android forgets the request with the device. The module runs both calls in order. */
    async function updateRoute(): Promise<void> {
        if (requestedRateHz !== null) {
            NativeAudioOutput.requestSampleRate(requestedRateHz);
        }
        routeEmitter.emit(await getRoute());
    }

    NativeAudioOutput.onOutputsChange(updateRoute);
    NativeAudioOutput.startEvents();

    return {
        getRoute,
        addListener: routeEmitter.addListener,
        showRoutePicker: hasRoutePicker ? () => NativeAudioOutput.showRoutePicker() : null,
        requestSampleRate(sampleRateHz) {
            requestedRateHz = sampleRateHz;
            void updateRoute();
        },
    };
}
