import { getShowEpisodes } from '../../demo-library/items';
import type { DemoEpisode, DemoShow } from '../../demo-library/model';
import type { UserState } from '../shared/UserState';

export interface OnDeckEpisode {
    episode: DemoEpisode;
    /** When the show was played last. */
    playedAt: number;
}

/** The episode played last if it is in progress, else the first unwatched one after it. */
export function findOnDeck(show: DemoShow, user: UserState): OnDeckEpisode | null {
    const episodes = getShowEpisodes(show);
    const playTimes = episodes.map(episode => user.getItemState(episode).lastPlayedAt ?? 0);
    const playedAt = Math.max(0, ...playTimes);
    if (playedAt === 0) {
        return null;
    }
    const episode = episodes.slice(playTimes.lastIndexOf(playedAt)).find(candidate => {
        const { positionMs, isWatched } = user.getItemState(candidate);
        return positionMs > 0 || !isWatched;
    });
    return episode ? { episode, playedAt } : null;
}
