import type { ReactNode } from 'react';
import { detailQuery } from '@/store/api/detail';
import { artistAlbumsQuery, artistTopTracksQuery } from '@/store/api/music';
import { useServerQuery } from '@/store/api/useServerQuery';
import type { ScreenProps } from '../navigation/types';
import { CollectionPlaceholder } from '../shared/music/CollectionPlaceholder';
import { StatusBanners } from '../shared/music/StatusBanners';
import { ArtistContent, BACKDROP_HEIGHT } from './ArtistContent';

const TOP_TRACK_COUNT = 5;

export function ArtistScreen({ route }: ScreenProps<'Artist'>): ReactNode {
    const { artistId } = route.params;
    const detail = useServerQuery(detailQuery, artistId);
    const albums = useServerQuery(artistAlbumsQuery, artistId);
    const topTracks = useServerQuery(artistTopTracksQuery, { artistId, limit: TOP_TRACK_COUNT });
    const errorKind = detail.errorKind ?? albums.errorKind ?? topTracks.errorKind;
    const refetch = () => Promise.all([detail.refetch(), albums.refetch(), topTracks.refetch()]);

    if (!detail.data || !albums.data || !topTracks.data) {
        return (
            <CollectionPlaceholder
                errorKind={errorKind}
                backdropHeight={BACKDROP_HEIGHT}
                onRetry={refetch}
            />
        );
    }
    return (
        <ArtistContent
            detail={detail.data}
            albums={albums.data}
            topTracks={topTracks.data}
            banners={<StatusBanners errorKind={errorKind} onRetry={refetch} />}
        />
    );
}
