import type { PlaybackConditions } from '@/playback/decidePlaybackMode';
import { DEVICE_PROFILES } from '../deviceProfiles';

/** An iPhone 15 Pro at home, with the default settings, on a server that serves text subtitles. */
export function createConditions(overrides: Partial<PlaybackConditions> = {}): PlaybackConditions {
    return {
        capabilities: DEVICE_PROFILES.iphone15Pro,
        connectionType: 'local',
        remoteBitrateCapKbps: 8_000,
        prefersDirectPlay: true,
        quality: 'automatic',
        canFetchSubtitle: track => !track.isBitmap,
        ...overrides,
    };
}
