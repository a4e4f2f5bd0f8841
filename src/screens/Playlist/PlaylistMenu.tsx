import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import { SheetMenuRow } from '@/components/SheetMenuRow';
import { useSheet, type SheetController } from '@/components/useSheet';
import type { Playlist } from '@/domain/items';
import { t } from '@/localisation';
import { formatCount } from '@/localisation/formatNumber';
import { fetchAllItems } from '@/media-servers/fetchAllItems';
import { deletePlaylist, fetchPlaylistTracks, renamePlaylist } from '@/store/api/music';
import { useAppDispatch } from '@/store/hooks';
import { MusicMenu } from '../shared/music/MusicMenu';
import { PlaylistNameSheet } from '../shared/music/PlaylistNameSheet';
import { useRunAction } from '../shared/music/useRunAction';
import {
    useActiveClient,
    useActiveServer,
    useIsOnline,
} from '../shared/servers/ActiveServerContext';

interface PlaylistMenuProps {
    sheet: SheetController;
    playlist: Playlist;
    trackCount: number;
}

export function PlaylistMenu({ sheet, playlist, trackCount }: PlaylistMenuProps): ReactNode {
    const { id, title, isEditable } = playlist;
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const client = useActiveClient();
    const serverId = useActiveServer().id;
    const isOnline = useIsOnline();
    const runAction = useRunAction();
    const nameSheet = useSheet();
    const deleteDialog = useSheet();

    async function deleteAndGoBack(): Promise<void> {
        const isDeleted = await runAction(
            () => dispatch(deletePlaylist(serverId, id)),
            t('music.toasts.playlistDeleted'),
        );
        if (isDeleted && navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return (
        <>
            <MusicMenu
                sheet={sheet}
                item={playlist}
                subtitle={formatCount('track', trackCount)}
                trackCount={trackCount}
                loadTracks={() => fetchAllItems(range => fetchPlaylistTracks(client, id, range))}
            >
                {isEditable && (
                    <>
                        <SheetMenuRow
                            icon={Pencil}
                            label={t('music.menu.renamePlaylist')}
                            isDisabled={!isOnline}
                            onPress={() => sheet.close(nameSheet.open)}
                        />
                        <SheetMenuRow
                            icon={Trash}
                            label={t('music.menu.deletePlaylist')}
                            isDestructive
                            isDisabled={!isOnline}
                            onPress={() => sheet.close(deleteDialog.open)}
                        />
                    </>
                )}
            </MusicMenu>
            <PlaylistNameSheet
                {...nameSheet.props}
                title={t('music.menu.renamePlaylist')}
                submitLabel={t('common.save')}
                initialName={title}
                onSubmit={name => dispatch(renamePlaylist(serverId, id, name))}
            />
            <Dialog
                {...deleteDialog.props}
                title={t('music.playlists.deleteTitle', { title })}
                message={t('music.playlists.deleteMessage')}
                confirmLabel={t('music.playlists.delete')}
                onConfirm={() => deleteDialog.close(deleteAndGoBack)}
            />
        </>
    );
}
