import type { VideoLoadEvent } from '@/platform/components';
import type { VideoController } from '@/playback/video/VideoController';

export function emitProgress({ playerEvents }: VideoController, positionMs: number): void {
    playerEvents.onProgress({
        currentTime: positionMs / 1000,
        playableDuration: positionMs / 1000,
    });
}

/** Reports the current stream as loaded, with all of its audio tracks, but not yet playing. */
export function emitLoad(controller: VideoController, event: Partial<VideoLoadEvent> = {}): void {
    const audioTrackCount =
        controller.session.getValue().selection?.version.audioTracks.length ?? 0;
    controller.playerEvents.onLoad({
        duration: 600,
        hasVideoFrames: true,
        audioTrackCount,
        textTracks: [],
        ...event,
    });
}

/** Reports the current stream as loaded and playing at its start position. */
export function emitStart(controller: VideoController): void {
    emitLoad(controller);
    emitProgress(controller, controller.position.getValue().positionMs);
}
