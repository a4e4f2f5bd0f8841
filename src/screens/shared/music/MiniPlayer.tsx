import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectHasQueue } from '@/store/music-queue';
import { MiniPlayerBar } from './MiniPlayerBar';
import { useMusicNotices } from './useMusicNotices';

/** Mounted once, above the tabs. It is visible while there is a current track. */
export function MiniPlayer(): ReactNode {
    useMusicNotices();
    return useAppSelector(selectHasQueue) ? <MiniPlayerBar /> : null;
}
