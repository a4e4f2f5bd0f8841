import { useCallback } from 'react';
import { useToast } from '@/components/ToastContext';
import { t } from '@/localisation';
import { getErrorKind } from '@/media-servers/MediaServerError';
import { useAppDispatch } from '@/store/hooks';
import { markWatched } from '@/store/progress/markWatched';
import { useActiveServer } from '../servers/ActiveServerContext';

/** Returns a function that sets an item's watched mark and reports the outcome in a toast. */
export function useMarkWatched(): (itemId: string, isWatched: boolean) => Promise<void> {
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const showToast = useToast();

    return useCallback(
        async (itemId, isWatched) => {
            try {
                await dispatch(markWatched(serverId, itemId, isWatched));
                showToast({
                    message: t(isWatched ? 'detail.markedWatched' : 'detail.markedUnwatched'),
                });
            } catch (error) {
                const reason = t(`errors.${getErrorKind(error)}`);
                showToast({ message: t('detail.markFailed', { reason }), tone: 'danger' });
            }
        },
        [dispatch, serverId, showToast],
    );
}
