import type { Marker } from '@/domain/mediaVersion';

export const NEXT_EPISODE_COUNTDOWN_MS = 10_000;

/** A seek to the marker's end can land slightly before it. */
const MARKER_END_TOLERANCE_MS = 1_000;

/** Credits that end earlier than this before the item does are followed by a scene. */
const FINAL_CREDITS_TOLERANCE_MS = 5_000;

export function findActiveMarker(markers: Marker[], positionMs: number): Marker | undefined {
    return markers.find(
        ({ startMs, endMs }) =>
            startMs <= positionMs && positionMs < endMs - MARKER_END_TOLERANCE_MS,
    );
}

/** The position from which the next episode is offered: the final credits, or the last seconds. */
export function getCountdownStartMs(markers: Marker[], durationMs: number): number {
    const finalCredits = markers.find(
        ({ type, endMs }) => type === 'credits' && endMs >= durationMs - FINAL_CREDITS_TOLERANCE_MS,
    );
    return finalCredits?.startMs ?? durationMs - NEXT_EPISODE_COUNTDOWN_MS;
}
