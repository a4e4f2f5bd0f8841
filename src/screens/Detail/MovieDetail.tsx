import type { ReactNode } from 'react';
import { DetailHeader } from '@/components/DetailHeader';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useBackdropLayout } from '@/components/useBackdropLayout';
import { getWatchState } from '@/components/watchState';
import type { ItemDetail, Movie } from '@/domain/items';
import type { MediaServerErrorKind } from '@/media-servers/MediaServerError';
import { usePlaybackChoice } from '../shared/playback/usePlaybackChoice';
import { useMarkWatched } from '../shared/video-items/useMarkWatched';
import { CastRow } from './CastRow';
import { DetailBanner } from './DetailBanner';
import { DetailBar } from './DetailBar';
import { FactsLine } from './FactsLine';
import { Overview } from './Overview';
import { VideoActions } from './VideoActions';

export const MOVIE_BACKDROP_HEIGHT = 396;

interface MovieDetailProps {
    movie: Movie;
    detail: ItemDetail;
    errorKind: MediaServerErrorKind | null;
}

export function MovieDetail({ movie, detail, errorKind }: MovieDetailProps): ReactNode {
    const { revealOffset } = useBackdropLayout(MOVIE_BACKDROP_HEIGHT);
    const choice = usePlaybackChoice(detail);
    const markWatched = useMarkWatched();
    const isWatched = getWatchState(movie).kind === 'watched';

    return (
        <Screen
            header={
                <DetailBar
                    title={movie.title}
                    revealOffset={revealOffset}
                    backdropType="artwork"
                    isWatched={isWatched}
                    onToggleWatched={() => markWatched(movie.id, !isWatched)}
                />
            }
        >
            <ScreenScrollView isUnderHeader>
                <DetailHeader
                    title={movie.title}
                    backdropPath={movie.backdropPath ?? movie.posterPath}
                    logoPath={detail.logoPath}
                    height={MOVIE_BACKDROP_HEIGHT}
                >
                    <FactsLine
                        detail={detail}
                        version={choice?.selection.version ?? detail.versions[0]}
                    />
                </DetailHeader>
                <VideoActions item={movie} versionCount={detail.versions.length} choice={choice} />
                <DetailBanner errorKind={errorKind} />
                <Overview text={detail.overview} />
                <CastRow detail={detail} />
            </ScreenScrollView>
        </Screen>
    );
}
