/** Below the 30 s for which iOS lets a silent app run in the background. */
const STALL_TIMEOUT_MS = 20_000;
const SEEK_TOLERANCE_MS = 3_000;
/** AVPlayer seeks inaccurately in FLAC, so the target may never be reported. */
const MAX_IGNORED_POSITION_COUNT = 3;

/** Tracks the position of a player whose progress events can be stale or stop without an error. */
export interface PlaybackMonitor {
    getPositionMs(): number;
    /** Records a load or a seek. */
    setTargetPosition(positionMs: number): void;
    /** False for a repeated position, and for one from before the last load or seek. */
    acceptPosition(positionMs: number): boolean;
    resetStallTimeout(): void;
    isStalled(): boolean;
}

export function createPlaybackMonitor(): PlaybackMonitor {
    let currentPositionMs = 0;
    let remainingIgnoreCount = 0;
    let lastActivityAt = 0;

    function resetStallTimeout(): void {
        lastActivityAt = Date.now();
    }

    return {
        resetStallTimeout,
        getPositionMs: () => currentPositionMs,
        isStalled: () => Date.now() - lastActivityAt >= STALL_TIMEOUT_MS,
        setTargetPosition(positionMs) {
            currentPositionMs = positionMs;
            remainingIgnoreCount = MAX_IGNORED_POSITION_COUNT;
            resetStallTimeout();
        },
        acceptPosition(positionMs) {
            const distanceMs = Math.abs(positionMs - currentPositionMs);
            if (distanceMs > SEEK_TOLERANCE_MS && remainingIgnoreCount > 0) {
                remainingIgnoreCount -= 1;
                return false;
            }
            if (distanceMs === 0) {
                return false;
            }
            currentPositionMs = positionMs;
            remainingIgnoreCount = 0;
            resetStallTimeout();
            return true;
        },
    };
}
