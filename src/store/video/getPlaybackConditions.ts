import type { DeviceCapabilities } from '@/domain/deviceCapabilities';
import type { ConnectionType } from '@/domain/server';
import type { MediaServerClient } from '@/media-servers/MediaServerClient';
import type { PlaybackConditions } from '@/playback/decidePlaybackMode';
import type { Settings } from '../settings';

export function getPlaybackConditions(
    client: MediaServerClient,
    capabilities: DeviceCapabilities,
    connectionType: ConnectionType,
    { remoteBitrateCapKbps, prefersDirectPlay }: Settings,
): PlaybackConditions {
    return {
        capabilities,
        connectionType,
        remoteBitrateCapKbps,
        prefersDirectPlay,
        quality: 'automatic',
        canFetchSubtitle: client.playback.canFetchSubtitle,
    };
}
