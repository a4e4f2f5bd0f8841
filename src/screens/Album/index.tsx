import Disc3 from 'lucide-react-native/icons/disc-3';
import User from 'lucide-react-native/icons/user';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/ScreenList';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { Text } from '@/components/Text';
import { useSheet } from '@/components/useSheet';
import type { Album, Track } from '@/domain/items';
import { t } from '@/localisation';
import { detailQuery } from '@/store/api/detail';
import { albumTracksQuery } from '@/store/api/music';
import { useServerQuery } from '@/store/api/useServerQuery';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import type { ScreenProps } from '../navigation/types';
import { useOpenItem } from '../navigation/useOpenItem';
import { CollectionPlaceholder } from '../shared/music/CollectionPlaceholder';
import { CollectionScreen } from '../shared/music/CollectionScreen';
import { MusicMenu } from '../shared/music/MusicMenu';
import { PlayButtons } from '../shared/music/PlayButtons';
import { StatusBanners } from '../shared/music/StatusBanners';
import { TrackMenu } from '../shared/music/TrackMenu';
import { usePlayMusic } from '../shared/music/usePlayMusic';
import { AlbumHeader } from './AlbumHeader';
import { createAlbumRows, type AlbumRow } from './albumRows';
import { AlbumTrackRow } from './AlbumTrackRow';

const DiscHeader = styled(Text)`
    padding: ${SPACING.md}px ${SCREEN_MARGIN}px ${SPACING.xxs}px;
`;

interface AlbumContentProps {
    album: Album;
    tracks: Track[];
    banners: ReactNode;
}

function AlbumContent({ album, tracks, banners }: AlbumContentProps): ReactNode {
    const { id, title, posterPath, artistId, artistName } = album;
    const { playTracks } = usePlayMusic();
    const openItem = useOpenItem();
    const albumMenu = useSheet();
    const [menuTrack, setMenuTrack] = useState<Track | null>(null);
    const rows = useMemo(() => createAlbumRows(tracks, artistName), [tracks, artistName]);
    const playFrom = useCallback(
        (startIndex: number) => playTracks({ title, tracks, startIndex }),
        [playTracks, title, tracks],
    );

    const renderRow = useCallback(
        ({ item: row }: { item: AlbumRow }) =>
            row.type === 'track' ? (
                <AlbumTrackRow row={row} onPlay={playFrom} onOpenMenu={setMenuTrack} />
            ) : (
                <DiscHeader
                    role="heading"
                    variant="footnote"
                    weight="semiBold"
                    color="textSecondary"
                >
                    {t('music.disc', { number: row.discNumber })}
                </DiscHeader>
            ),
        [playFrom],
    );

    return (
        <CollectionScreen title={title} coverPath={posterPath} onOpenMenu={albumMenu.open}>
            <ScreenList
                isBounded
                data={rows}
                renderItem={renderRow}
                getItemType={row => row.type}
                ListHeaderComponent={
                    <>
                        <AlbumHeader album={album} tracks={tracks} />
                        <PlayButtons
                            isEmpty={tracks.length === 0}
                            onPlay={({ isShuffled }) => playTracks({ title, tracks, isShuffled })}
                        />
                        {banners}
                    </>
                }
                ListEmptyComponent={
                    <EmptyState
                        icon={Disc3}
                        title={t('music.empty.albumTitle')}
                        message={t('music.empty.rescanMessage')}
                    />
                }
            />
            <TrackMenu track={menuTrack} screenItemId={id} onClose={() => setMenuTrack(null)} />
            <MusicMenu
                sheet={albumMenu}
                item={album}
                subtitle={artistName}
                trackCount={tracks.length}
                loadTracks={async () => tracks}
            >
                {artistId !== null && (
                    <SheetMenuRow
                        icon={User}
                        label={t('music.menu.goToArtist')}
                        onPress={() =>
                            albumMenu.close(() => openItem({ type: 'artist', id: artistId }))
                        }
                    />
                )}
            </MusicMenu>
        </CollectionScreen>
    );
}

export function AlbumScreen({ route }: ScreenProps<'Album'>): ReactNode {
    const detail = useServerQuery(detailQuery, route.params.albumId);
    const tracks = useServerQuery(albumTracksQuery, route.params.albumId);
    const album = detail.data?.item;
    const errorKind = detail.errorKind ?? tracks.errorKind;
    const refetch = () => Promise.all([detail.refetch(), tracks.refetch()]);

    if (album?.type !== 'album' || !tracks.data) {
        return <CollectionPlaceholder errorKind={errorKind} onRetry={refetch} />;
    }
    return (
        <AlbumContent
            album={album}
            tracks={tracks.data}
            banners={<StatusBanners errorKind={errorKind} onRetry={refetch} />}
        />
    );
}
