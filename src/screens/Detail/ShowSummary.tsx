import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { DetailHeader } from '@/components/DetailHeader';
import type { Episode, ItemDetail } from '@/domain/items';
import { detailQuery } from '@/store/api/detail';
import { useServerQuery } from '@/store/api/useServerQuery';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { usePlayVideo } from '../shared/video-items/usePlayVideo';
import { Block } from './Block';
import { formatEpisodeReference } from './detailText';
import { FactsLine } from './FactsLine';
import { Overview } from './Overview';
import { ResumeButton } from './ResumeButton';

export const SHOW_BACKDROP_HEIGHT = 352;

interface ShowSummaryProps {
    detail: ItemDetail;
    episodeToPlay: Episode | null | undefined;
    banner: ReactNode;
}

/** Everything above a show's seasons. */
export function ShowSummary({ detail, episodeToPlay, banner }: ShowSummaryProps): ReactNode {
    const { item } = detail;
    const isOnline = useIsOnline();
    const playVideo = usePlayVideo();
    // A show has no file, so its badges describe the episode to play. Play reuses this response.
    const episodeDetail = useServerQuery(detailQuery, episodeToPlay?.id ?? skipToken);

    return (
        <>
            <DetailHeader
                title={item.title}
                backdropPath={item.backdropPath ?? item.posterPath}
                logoPath={detail.logoPath}
                height={SHOW_BACKDROP_HEIGHT}
            >
                <FactsLine detail={detail} version={episodeDetail.data?.versions[0]} />
            </DetailHeader>
            <Block>
                <ResumeButton
                    progress={episodeToPlay?.progress ?? null}
                    episode={episodeToPlay ? formatEpisodeReference(episodeToPlay) : undefined}
                    isDisabled={!isOnline || !episodeToPlay}
                    onPress={() => episodeToPlay && playVideo({ itemId: episodeToPlay.id })}
                />
            </Block>
            {banner}
            <Overview text={detail.overview} lineCount={2} />
        </>
    );
}
