import { Platform } from 'react-native';
import { getDeviceId } from 'react-native-device-info';
import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import NativeDeviceCapabilities from '../specs/NativeDeviceCapabilities';
import { createFallbackReport } from './createFallbackReport';
import { mapAndroidReport } from './mapAndroidReport';
import { mapIosReport } from './mapIosReport';

export async function getDeviceCapabilities(): Promise<DeviceCapabilities> {
    // getDeviceId returns the model identifier, such as `iPhone16,1`.
    const report = await NativeDeviceCapabilities.getReport().catch(() =>
        createFallbackReport(getDeviceId()),
    );
    return Platform.OS === 'ios' ? mapIosReport(report) : mapAndroidReport(report);
}
