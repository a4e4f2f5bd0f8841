import { isInProgress } from '@/domain/progress';
import { getResumePositionMs } from './requestStream';
import type { PlaybackContext, VideoController } from './VideoController';

/** A smaller difference is the server's rounding of this device's own report. */
const POSITION_TOLERANCE_MS = 5_000;

export interface LifecycleMonitor {
    setPictureInPicture(isActive: boolean): void;
    dispose(): void;
}

/** Pauses in the background, except in picture-in-picture, and adopts the server's position on return. */
export function monitorLifecycle(
    { request, serverId, reporter, appLifecycle, timeline, getSession }: PlaybackContext,
    { setPaused, seekTo }: Pick<VideoController, 'setPaused' | 'seekTo'>,
): LifecycleMonitor {
    let isInPictureInPicture = false;
    let suspension: { wasPlaying: boolean } | null = null;

    function suspendPlayback(): void {
        suspension ??= { wasPlaying: !getSession().isPaused };
        setPaused(true);
    }

    /** The next report would otherwise overwrite what another device has played meanwhile. */
    async function adoptLatestProgress(): Promise<void> {
        const position = timeline.getValue();
        const latest = await reporter.getLatestProgress(serverId, request.itemId).catch(() => null);
        if (latest === null || !getSession().isPaused) {
            return;
        }
        // Servers drop a position outside the resume range, which says nothing about other devices.
        const isComparable = isInProgress(latest) || (latest.isWatched && isInProgress(position));
        const latestPositionMs = getResumePositionMs(latest);
        const differenceMs = Math.abs(latestPositionMs - position.positionMs);
        if (isComparable && differenceMs > POSITION_TOLERANCE_MS) {
            seekTo(latestPositionMs);
        }
    }

    function setPictureInPicture(isActive: boolean): void {
        isInPictureInPicture = isActive;
        if (!isActive && appLifecycle.getStatus() === 'background') {
            suspendPlayback();
        } else if (isActive && suspension) {
            // Android reports the background before it reports picture-in-picture.
            setPaused(!suspension.wasPlaying);
            suspension = null;
        }
    }

    const dispose = appLifecycle.addListener(status => {
        if (status === 'background' && !isInPictureInPicture) {
            suspendPlayback();
        } else if (status === 'active' && suspension) {
            suspension = null;
            void adoptLatestProgress();
        }
    });

    return { setPictureInPicture, dispose };
}
