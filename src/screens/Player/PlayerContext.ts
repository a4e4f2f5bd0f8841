import { createContext } from 'react';
import type { TimelinePosition } from '@/playback/video/createTimeline';
import type { PlaybackSession } from '@/playback/video/playbackSession';
import type { VideoController } from '@/playback/video/VideoController';
import { useObservable } from '@/utility/useObservable';
import { useRequiredContext } from '@/utility/useRequiredContext';
import type { ViewOptions } from './viewOptions';

export interface Player {
    controller: VideoController;
    session: PlaybackSession;
    viewOptions: ViewOptions;
    changeViewOptions(changes: Partial<ViewOptions>): void;
    close(): void;
}

export const PlayerContext = createContext<Player | null>(null);

export function usePlayer(): Player {
    return useRequiredContext(PlayerContext, 'PlayerContext');
}

/** The position changes ten times a second; the caller renders only when its selection does. */
export function usePosition<Result>(select: (position: TimelinePosition) => Result): Result {
    return useObservable(usePlayer().controller.position, select);
}
