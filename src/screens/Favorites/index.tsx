import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { MediaRowSkeleton } from '@/components/MediaRowSkeleton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { formatCount } from '@/localisation/formatNumber';
import { favoriteTracksQuery } from '@/store/api/music';
import { RADIUS } from '@/theme/layout';
import type { ScreenProps } from '../navigation/types';
import { CollectionHeader, COVER_SIZE } from '../shared/music/CollectionHeader';
import { CollectionPlaceholder } from '../shared/music/CollectionPlaceholder';
import { CollectionScreen } from '../shared/music/CollectionScreen';
import { PlayButtons } from '../shared/music/PlayButtons';
import { StatusBanners } from '../shared/music/StatusBanners';
import { formatTrackBadge } from '../shared/music/trackLabels';
import { TrackMenu } from '../shared/music/TrackMenu';
import { TrackRow } from '../shared/music/TrackRow';
import { usePlayMusic, type FetchTrackPage } from '../shared/music/usePlayMusic';
import { PagedList } from '../shared/paging/PagedList';
import { usePagedSource } from '../shared/paging/usePagedSource';

const Cover = styled.View`
    width: ${COVER_SIZE}px;
    height: ${COVER_SIZE}px;
    align-items: center;
    justify-content: center;
    border-radius: ${RADIUS.xl}px;
    background-color: ${({ theme }) => theme.colors.accentSubtle};
`;

export function FavoritesScreen({ route }: ScreenProps<'Favorites'>): ReactNode {
    const { libraryId } = route.params;
    const source = usePagedSource({
        query: favoriteTracksQuery,
        getArgs: range => ({ libraryId, range }),
    });
    const { playList } = usePlayMusic();
    const [menuTrack, setMenuTrack] = useState<Track | null>(null);
    const { totalCount } = source;
    const title = t('music.favorites');
    const fetchPage: FetchTrackPage = ({ music }, range) =>
        music.getFavoriteTracks(libraryId, range);
    const banners = <StatusBanners errorKind={source.refreshErrorKind} onRetry={source.refetch} />;

    if (totalCount === null) {
        return <CollectionPlaceholder errorKind={source.errorKind} onRetry={source.refetch} />;
    }
    if (totalCount === 0) {
        return (
            <CollectionScreen>
                <ScreenScrollView>
                    {banners}
                    <EmptyState
                        icon={Heart}
                        title={t('music.empty.favoritesTitle')}
                        message={t('music.empty.favoritesMessage')}
                    />
                </ScreenScrollView>
            </CollectionScreen>
        );
    }

    const header = (
        <>
            <CollectionHeader
                title={title}
                cover={
                    <Cover>
                        <Icon icon={Heart} size={88} color="accent" isFilled />
                    </Cover>
                }
            >
                <Text variant="footnote" color="textSecondary">
                    {formatCount('track', totalCount)}
                </Text>
            </CollectionHeader>
            <PlayButtons
                isEmpty={false}
                onPlay={({ isShuffled }) => playList({ title, fetchPage, totalCount, isShuffled })}
            />
            {banners}
        </>
    );

    return (
        <CollectionScreen title={title}>
            <PagedList
                isBounded
                source={source}
                renderItem={(track, startIndex) => (
                    <TrackRow
                        track={track}
                        badge={formatTrackBadge(track)}
                        onPress={() => playList({ title, fetchPage, startIndex })}
                        onOpenMenu={setMenuTrack}
                    />
                )}
                renderPlaceholder={() => <MediaRowSkeleton />}
                ListHeaderComponent={header}
            />
            <TrackMenu track={menuTrack} onClose={() => setMenuTrack(null)} />
        </CollectionScreen>
    );
}
