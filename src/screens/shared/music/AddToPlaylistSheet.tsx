import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MediaRow } from '@/components/MediaRow';
import { MediaRowSkeleton } from '@/components/MediaRowSkeleton';
import { Sheet } from '@/components/Sheet';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { useToast } from '@/components/ToastContext';
import { useSheet, type SheetController } from '@/components/useSheet';
import type { Playlist, Track } from '@/domain/items';
import { t } from '@/localisation';
import { addPlaylistTracks, createPlaylist, playlistsQuery } from '@/store/api/music';
import { useServerQuery } from '@/store/api/useServerQuery';
import { useAppDispatch } from '@/store/hooks';
import { useActiveServer } from '../servers/ActiveServerContext';
import { PlaylistNameSheet } from './PlaylistNameSheet';
import { StatusBanners } from './StatusBanners';
import { useRunAction } from './useRunAction';

function PlaylistRows({ onSelect }: { onSelect(playlist: Playlist): void }): ReactNode {
    const { data, errorKind, isLoading, refetch } = useServerQuery(playlistsQuery, undefined);

    return (
        <>
            <StatusBanners errorKind={errorKind} onRetry={refetch} />
            {isLoading && (
                <SkeletonGroup>
                    <MediaRowSkeleton />
                    <MediaRowSkeleton />
                </SkeletonGroup>
            )}
            {data
                ?.filter(playlist => playlist.isEditable)
                .map(playlist => (
                    <MediaRow
                        key={playlist.id}
                        item={playlist}
                        trailing={null}
                        onPress={() => onSelect(playlist)}
                    />
                ))}
        </>
    );
}

interface AddToPlaylistSheetProps {
    sheet: SheetController;
    /** Names what is being added. */
    subtitle: string;
    loadTracks(): Promise<Track[]>;
}

export function AddToPlaylistSheet({
    sheet,
    subtitle,
    loadTracks,
}: AddToPlaylistSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const runAction = useRunAction();
    const showToast = useToast();
    const nameSheet = useSheet();

    async function loadTrackIds(): Promise<string[]> {
        return (await loadTracks()).map(track => track.id);
    }

    function addToPlaylist({ id, title }: Playlist): void {
        void runAction(
            async () => dispatch(addPlaylistTracks(serverId, id, await loadTrackIds())),
            t('music.toasts.addedToPlaylist', { title }),
        );
    }

    async function addToNewPlaylist(title: string): Promise<void> {
        await dispatch(createPlaylist(serverId, title, await loadTrackIds()));
        showToast({ message: t('music.toasts.addedToPlaylist', { title }) });
    }

    return (
        <>
            <Sheet {...sheet.props} title={t('music.menu.addToPlaylist')} subtitle={subtitle}>
                <ListRow
                    title={t('music.playlists.new')}
                    minHeight={58}
                    leading={<IconTile icon={Plus} />}
                    onPress={() => sheet.close(nameSheet.open)}
                />
                <PlaylistRows onSelect={playlist => sheet.close(() => addToPlaylist(playlist))} />
            </Sheet>
            <PlaylistNameSheet
                {...nameSheet.props}
                title={t('music.playlists.new')}
                submitLabel={t('music.playlists.create')}
                initialName=""
                onSubmit={addToNewPlaylist}
            />
        </>
    );
}
