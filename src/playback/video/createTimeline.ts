import type { PlaybackPosition } from '@/domain/progress';
import { createObservable, type Observable } from '@/utility/createObservable';

/** A player can start at the keyframe or segment before the requested position. */
const START_TOLERANCE_MS = 10_000;
const SEEK_TOLERANCE_MS = 2_000;

/** Progress events that were under way before a seek number far fewer than this. */
const MAX_OUTDATED_EVENT_COUNT = 10;

export interface TimelinePosition extends PlaybackPosition {
    bufferedPositionMs: number;
}

/** The playback position, without the values that a player reports before it reaches a target. */
export interface Timeline extends Observable<TimelinePosition> {
    setDuration(durationMs: number): void;
    /** A new stream is about to load at this position. */
    startAt(positionMs: number): void;
    /** Returns the target, clamped to the item. */
    seekTo(positionMs: number): number;
    /** Returns false, and changes nothing, for a position from before the start or the seek. */
    acceptProgress(positionMs: number, bufferedPositionMs: number): boolean;
    getPlayedTime(): { sinceStartMs: number; sinceSeekMs: number };
}

type Target =
    | { type: 'start'; positionMs: number }
    | { type: 'seek'; positionMs: number; outdatedEventCount: number };

function isOutdated(positionMs: number, target: Target): boolean {
    if (target.type === 'start') {
        return positionMs < target.positionMs - START_TOLERANCE_MS;
    }
    const isNearTarget = Math.abs(positionMs - target.positionMs) <= SEEK_TOLERANCE_MS;
    return !isNearTarget && target.outdatedEventCount < MAX_OUTDATED_EVENT_COUNT;
}

export function createTimeline(): Timeline {
    const position = createObservable({ positionMs: 0, durationMs: 0, bufferedPositionMs: 0 });
    let target: Target | null = null;
    let sinceStartMs = 0;
    let sinceSeekMs = 0;

    function clampPosition(positionMs: number): number {
        const { durationMs } = position.getValue();
        return Math.round(Math.min(Math.max(positionMs, 0), durationMs || Infinity));
    }

    function updatePosition(changes: Partial<TimelinePosition>): void {
        position.setValue({ ...position.getValue(), ...changes });
    }

    return {
        getValue: position.getValue,
        subscribe: position.subscribe,
        setDuration: durationMs => updatePosition({ durationMs }),
        getPlayedTime: () => ({ sinceStartMs, sinceSeekMs }),

        startAt(positionMs) {
            target = { type: 'start', positionMs };
            sinceStartMs = 0;
            sinceSeekMs = 0;
            updatePosition({ positionMs, bufferedPositionMs: positionMs });
        },

        seekTo(requestedPositionMs) {
            const positionMs = clampPosition(requestedPositionMs);
            target = { type: 'seek', positionMs, outdatedEventCount: 0 };
            sinceSeekMs = 0;
            updatePosition({ positionMs });
            return positionMs;
        },

        acceptProgress(reportedPositionMs, bufferedPositionMs) {
            const positionMs = clampPosition(reportedPositionMs);
            if (target && isOutdated(positionMs, target)) {
                if (target.type === 'seek') {
                    target.outdatedEventCount += 1;
                }
                return false;
            }
            target = null;
            const playedMs = Math.max(positionMs - position.getValue().positionMs, 0);
            sinceStartMs += playedMs;
            sinceSeekMs += playedMs;
            updatePosition({ positionMs, bufferedPositionMs });
            return true;
        },
    };
}
