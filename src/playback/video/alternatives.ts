import type { MediaVersion } from '@/domain/mediaVersion';
import {
    getMaxBitrateKbps,
    type PlaybackConditions,
    type PlaybackSelection,
    type Quality,
} from '../decidePlaybackMode';
import { resolveSelection } from '../resolveSelection';
import type { PlaybackFailure, PlaybackSession } from './playbackSession';

const QUALITY_LEVELS_KBPS = [20_000, 8_000, 4_000, 2_000, 1_000];

/** These failures concern one file, so a retry would fail again. */
const FILE_FAILURES: PlaybackFailure['kind'][] = [
    'dolbyVisionRefused',
    'conversionForbidden',
    'playbackRefused',
    'playerFailed',
];

/** Only levels below the file's bitrate change anything; the selected one is always listed. */
export function getQualityOptions({ selection, quality }: PlaybackSession): Quality[] {
    const fileKbps = selection?.version.bitrateKbps ?? Infinity;
    const levels = QUALITY_LEVELS_KBPS.filter(level => level < fileKbps || level === quality);
    return ['automatic', 'original', ...levels];
}

/** The highest level below the bitrate being delivered; null at the lowest one. */
export function getLowerQualityKbps(
    { version }: PlaybackSelection,
    conditions: PlaybackConditions,
): number | null {
    const currentKbps = Math.min(
        version.bitrateKbps ?? Infinity,
        getMaxBitrateKbps(conditions) ?? Infinity,
    );
    return QUALITY_LEVELS_KBPS.find(levelKbps => levelKbps < currentKbps) ?? null;
}

/** The version to offer after the selected one has failed or been refused. */
export function findAlternativeVersion(
    { failure, versions, selection }: PlaybackSession,
    conditions: PlaybackConditions,
): MediaVersion | undefined {
    if (!failure || !FILE_FAILURES.includes(failure.kind)) {
        return undefined;
    }
    const otherVersions = versions.filter(({ id }) => id !== selection?.version.id);
    return resolveSelection(otherVersions, undefined, {}, conditions)?.version;
}
