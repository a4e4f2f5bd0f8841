import { useEffect, useSyncExternalStore } from 'react';
import type { Track } from '@/domain/items';
import type { MusicController, MusicState } from '@/playback/music/MusicController';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentTrackId } from '@/store/music-queue';
import { useAppServices } from '../AppServicesContext';
import { useIsOnline } from '../servers/ActiveServerContext';

export function useMusicController(): MusicController {
    return useAppServices().musicController;
}

/** Renders again only when the result of `select` changes, which must not be a new object. */
export function useMusicState<Result>(select: (state: MusicState) => Result): Result {
    const controller = useMusicController();
    return useSyncExternalStore(controller.subscribe, () => select(controller.getState()));
}

/** Undefined until the track is loaded; null if the server no longer has it. */
export function useLoadedTrack(trackId: string | null): Track | null | undefined {
    const controller = useMusicController();
    return useMusicState(() => (trackId === null ? undefined : controller.getTrack(trackId)));
}

/** Undefined without a queue and while the track loads; null if the server no longer has it. */
export function useCurrentQueueTrack(): Track | null | undefined {
    const controller = useMusicController();
    const trackId = useAppSelector(selectCurrentTrackId);
    const track = useLoadedTrack(trackId);
    const isOnline = useIsOnline();

    useEffect(() => {
        if (trackId !== null && isOnline) {
            void controller.loadTracks([trackId]);
        }
    }, [controller, trackId, isOnline]);

    return track;
}

export function useIsCurrentTrack(trackId: string): boolean {
    return useAppSelector(state => selectCurrentTrackId(state) === trackId);
}
