import { Platform } from 'react-native';
import {
    getDeviceNameSync,
    getModel,
    getSystemVersion,
    getVersion,
} from 'react-native-device-info';
import type { DeviceInfo } from '../PlatformServices';

export function getDeviceInfo(): DeviceInfo {
    const name = getDeviceNameSync();
    const model = getModel();
    return {
        // The library returns `unknown` where Android withholds the name.
        name: name === '' || name === 'unknown' ? model : name,
        model,
        osName: Platform.OS === 'ios' ? 'iOS' : 'Android',
        osVersion: getSystemVersion(),
        appVersion: getVersion(),
    };
}
