import { useAppSelector } from '@/store/hooks';
import { selectHasQueue } from '@/store/music-queue';
import { SPACING } from '@/theme/layout';
import { useTrackRowHeight } from './useTrackRowHeight';

/** The bottom padding that keeps a list's last row clear of the mini-player. */
export function useMiniPlayerInset(): number {
    const height = useTrackRowHeight();
    return useAppSelector(selectHasQueue) ? height + SPACING.md : 0;
}
