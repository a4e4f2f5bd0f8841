import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { setFavorite } from '@/store/api/music';
import { useAppDispatch } from '@/store/hooks';
import { useActiveServer } from '../servers/ActiveServerContext';
import { useMusicController } from './useMusicState';
import { useRunAction } from './useRunAction';

/** Now Playing's heart changes at once, and changes back if the server refuses. */
export function useToggleFavorite(): (
    track: Track,
    options: { showsConfirmation: boolean },
) => Promise<void> {
    const controller = useMusicController();
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const runAction = useRunAction();

    return async (track, { showsConfirmation }) => {
        const isFavorite = !track.isFavorite;
        const confirmation = t(
            isFavorite ? 'music.toasts.addedFavorite' : 'music.toasts.removedFavorite',
        );
        controller.updateTrack(serverId, { ...track, isFavorite });
        const isSaved = await runAction(
            () => dispatch(setFavorite(serverId, track.id, isFavorite)),
            showsConfirmation ? confirmation : undefined,
        );
        if (!isSaved) {
            controller.updateTrack(serverId, track);
        }
    };
}
