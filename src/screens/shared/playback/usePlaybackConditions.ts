import { useEffect, useState } from 'react';
import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import { usePlatform } from '@/platform/PlatformContext';
import type { PlaybackConditions } from '@/playback/decidePlaybackMode';
import { selectConnectionType } from '@/store/connections';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';
import { getPlaybackConditions } from '@/store/video/getPlaybackConditions';
import { useActiveClient, useActiveServer } from '../servers/ActiveServerContext';

/** Null until the device has reported its capabilities. */
export function usePlaybackConditions(): PlaybackConditions | null {
    const { getDeviceCapabilities } = usePlatform();
    const server = useActiveServer();
    const client = useActiveClient();
    const settings = useAppSelector(selectSettings);
    const verifiedType = useAppSelector(state => selectConnectionType(state, server.id));
    const [capabilities, setCapabilities] = useState<DeviceCapabilities | null>(null);

    useEffect(() => {
        void getDeviceCapabilities().then(setCapabilities);
    }, [getDeviceCapabilities]);

    const lastType = server.addresses.find(({ url }) => url === server.activeUrl)?.type;
    const connectionType = verifiedType ?? lastType ?? 'remote';
    return capabilities && getPlaybackConditions(client, capabilities, connectionType, settings);
}
