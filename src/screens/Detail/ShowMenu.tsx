import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import type { SheetController } from '@/components/useSheet';
import { t } from '@/localisation';
import { useMarkWatched } from '../shared/video-items/useMarkWatched';
import { usePlayVideo } from '../shared/video-items/usePlayVideo';
import { formatEpisodeReference } from './detailText';
import type { ShowEpisodes } from './useShowEpisodes';

interface ShowMenuProps extends Pick<ShowEpisodes, 'season' | 'episodeToPlay' | 'selectSeason'> {
    title: string;
    sheet: SheetController;
}

export function ShowMenu({
    title,
    sheet,
    season,
    episodeToPlay,
    selectSeason,
}: ShowMenuProps): ReactNode {
    const markWatched = useMarkWatched();
    const playVideo = usePlayVideo();

    function markSeason(seasonId: string, isWatched: boolean): void {
        // The list would otherwise follow the episode to play into another season.
        selectSeason(seasonId);
        sheet.close(() => markWatched(seasonId, isWatched));
    }

    return (
        <Sheet {...sheet.props} title={title}>
            {season && !season.isWatched && (
                <SheetMenuRow
                    icon={CircleCheck}
                    label={t('detail.markSeasonWatched', { season: season.title })}
                    onPress={() => markSeason(season.id, true)}
                />
            )}
            {season && (
                <SheetMenuRow
                    icon={CircleDashed}
                    label={t('detail.markSeasonUnwatched', { season: season.title })}
                    onPress={() => markSeason(season.id, false)}
                />
            )}
            {episodeToPlay && (
                <SheetMenuRow
                    icon={RotateCcw}
                    label={t('detail.restartEpisode', {
                        episode: formatEpisodeReference(episodeToPlay),
                    })}
                    onPress={() =>
                        sheet.close(() =>
                            playVideo({ itemId: episodeToPlay.id, startsFromBeginning: true }),
                        )
                    }
                />
            )}
        </Sheet>
    );
}
