import ListMinus from 'lucide-react-native/icons/list-minus';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useState, type ReactNode } from 'react';
import { Artwork } from '@/components/Artwork';
import { EmptyState } from '@/components/EmptyState';
import { MediaRowSkeleton } from '@/components/MediaRowSkeleton';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { Text } from '@/components/Text';
import { useSheet, type SheetController } from '@/components/useSheet';
import type { Playlist, PlaylistEntry } from '@/domain/items';
import { t } from '@/localisation';
import { joinParts } from '@/localisation/formatItem';
import {
    fetchPlaylistTracks,
    playlistEntriesQuery,
    playlistsQuery,
    removePlaylistEntry,
} from '@/store/api/music';
import { useServerQuery } from '@/store/api/useServerQuery';
import { useAppDispatch } from '@/store/hooks';
import { RADIUS } from '@/theme/layout';
import type { ScreenProps } from '../navigation/types';
import { CollectionHeader, COVER_SIZE } from '../shared/music/CollectionHeader';
import { CollectionPlaceholder } from '../shared/music/CollectionPlaceholder';
import { CollectionScreen } from '../shared/music/CollectionScreen';
import { PlayButtons } from '../shared/music/PlayButtons';
import { StatusBanners } from '../shared/music/StatusBanners';
import { formatTrackBadge, formatTrackTotals } from '../shared/music/trackLabels';
import { TrackMenu } from '../shared/music/TrackMenu';
import { TrackRow } from '../shared/music/TrackRow';
import { usePlayMusic, type FetchTrackPage } from '../shared/music/usePlayMusic';
import { useRunAction } from '../shared/music/useRunAction';
import type { ListSource } from '../shared/paging/ListSource';
import { PagedList } from '../shared/paging/PagedList';
import { usePagedSource } from '../shared/paging/usePagedSource';
import { useActiveServer, useIsOnline } from '../shared/servers/ActiveServerContext';
import { PlaylistMenu } from './PlaylistMenu';

interface PlaylistContentProps {
    playlist: Playlist;
    source: ListSource<PlaylistEntry>;
    totalCount: number;
}

function PlaylistContent({ playlist, source, totalCount }: PlaylistContentProps): ReactNode {
    const { id, title, posterPath, durationMs, isEditable } = playlist;
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const isOnline = useIsOnline();
    const runAction = useRunAction();
    const { playList } = usePlayMusic();
    const playlistMenu = useSheet();
    const [menuEntry, setMenuEntry] = useState<PlaylistEntry | null>(null);
    const fetchPage: FetchTrackPage = (client, range) => fetchPlaylistTracks(client, id, range);

    function removeEntry({ entryId }: PlaylistEntry): void {
        void runAction(
            () => dispatch(removePlaylistEntry(serverId, id, entryId)),
            t('music.toasts.removedFromPlaylist'),
        );
    }

    function renderRemoveRow(sheet: SheetController): ReactNode {
        return (
            <SheetMenuRow
                icon={ListMinus}
                label={t('music.menu.removeFromPlaylist')}
                isDestructive
                isDisabled={!isOnline}
                onPress={() => sheet.close(() => menuEntry && removeEntry(menuEntry))}
            />
        );
    }

    const header = (
        <>
            <CollectionHeader
                title={title}
                cover={
                    <Artwork
                        path={posterPath}
                        type="playlist"
                        width={COVER_SIZE}
                        radius={RADIUS.xl}
                        hasShadow
                    />
                }
            >
                <Text variant="footnote" color="textSecondary">
                    {joinParts([t('music.playlist'), formatTrackTotals(totalCount, durationMs)])}
                </Text>
            </CollectionHeader>
            <PlayButtons
                isEmpty={totalCount === 0}
                onPlay={({ isShuffled }) => playList({ title, fetchPage, totalCount, isShuffled })}
            />
            <StatusBanners errorKind={source.refreshErrorKind} onRetry={source.refetch} />
        </>
    );

    return (
        <CollectionScreen title={title} coverPath={posterPath} onOpenMenu={playlistMenu.open}>
            <PagedList
                isBounded
                source={source}
                renderItem={(entry, startIndex) => (
                    <TrackRow
                        track={entry.track}
                        badge={formatTrackBadge(entry.track)}
                        onPress={() => playList({ title, fetchPage, startIndex })}
                        onOpenMenu={() => setMenuEntry(entry)}
                    />
                )}
                renderPlaceholder={() => <MediaRowSkeleton />}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <EmptyState
                        icon={ListMusic}
                        title={t('music.empty.playlistTitle')}
                        message={t(
                            isEditable
                                ? 'music.empty.playlistMessage'
                                : 'music.empty.smartPlaylistMessage',
                        )}
                    />
                }
            />
            <TrackMenu
                track={menuEntry?.track ?? null}
                renderExtraRows={isEditable ? renderRemoveRow : undefined}
                onClose={() => setMenuEntry(null)}
            />
            <PlaylistMenu sheet={playlistMenu} playlist={playlist} trackCount={totalCount} />
        </CollectionScreen>
    );
}

export function PlaylistScreen({ route }: ScreenProps<'Playlist'>): ReactNode {
    const { playlistId } = route.params;
    const playlists = useServerQuery(playlistsQuery, undefined);
    const source = usePagedSource({
        query: playlistEntriesQuery,
        getArgs: range => ({ playlistId, range }),
    });
    const playlist = playlists.data?.find(({ id }) => id === playlistId);

    if (playlist && source.totalCount !== null) {
        return (
            <PlaylistContent playlist={playlist} source={source} totalCount={source.totalCount} />
        );
    }

    const isDeleted = !playlist && playlists.data !== undefined && !playlists.isFetching;
    return (
        <CollectionPlaceholder
            errorKind={playlists.errorKind ?? (isDeleted ? 'notFound' : source.errorKind)}
            onRetry={() => Promise.all([playlists.refetch(), source.refetch()])}
        />
    );
}
