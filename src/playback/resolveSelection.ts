import type { MediaVersion } from '@/domain/mediaVersion';
import type { PlaybackMode } from '@/domain/playback';
import {
    decidePlaybackMode,
    type PlaybackConditions,
    type PlaybackSelection,
} from './decidePlaybackMode';
import { matchAudioTrack, matchSubtitleTrack, type TrackPreference } from './trackPreference';

const MODE_COSTS: Record<PlaybackMode, number> = { direct: 0, remux: 1, transcode: 2 };

/** Plex refuses to transcode Dolby Vision 5, so such a version is the last resort. */
const DOLBY_VISION_TRANSCODE_COST = 3;

export function selectTracks(
    version: MediaVersion,
    preference: TrackPreference,
): PlaybackSelection {
    return {
        version,
        audioTrack: matchAudioTrack(version, preference),
        subtitleTrack: matchSubtitleTrack(version, preference),
    };
}

function getConversionCost(selection: PlaybackSelection, conditions: PlaybackConditions): number {
    const { mode } = decidePlaybackMode(selection, conditions);
    return mode === 'transcode' && selection.version.video?.hdr === 'dv5'
        ? DOLBY_VISION_TRANSCODE_COST
        : MODE_COSTS[mode];
}

/** The first version, in the server's order, among those that need the least conversion. */
function preselectVersion(
    versions: MediaVersion[],
    preference: TrackPreference,
    conditions: PlaybackConditions,
): MediaVersion | undefined {
    const costs = versions.map(version =>
        getConversionCost(selectTracks(version, preference), conditions),
    );
    return versions[costs.indexOf(Math.min(...costs))];
}

/** Preselects a version unless `versionId` names one. Null when there is no version. */
export function resolveSelection(
    versions: MediaVersion[],
    versionId: string | undefined,
    preference: TrackPreference,
    conditions: PlaybackConditions,
): PlaybackSelection | null {
    const version =
        versions.find(({ id }) => id === versionId) ??
        preselectVersion(versions, preference, conditions);
    return version ? selectTracks(version, preference) : null;
}
