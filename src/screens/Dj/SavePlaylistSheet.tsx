import type { ReactNode } from 'react';
import { useToast } from '@/components/ToastContext';
import type { SheetController } from '@/components/useSheet';
import type { Track } from '@/domain/items';
import { t } from '@/localisation';
import { formatCount } from '@/localisation/formatNumber';
import { createPlaylist } from '@/store/api/music';
import { useAppDispatch } from '@/store/hooks';
import { useOpenItem } from '../navigation/useOpenItem';
import { PlaylistNameSheet } from '../shared/music/PlaylistNameSheet';
import { useActiveServer } from '../shared/servers/ActiveServerContext';

interface SavePlaylistSheetProps {
    sheet: SheetController;
    initialName: string;
    tracks: Track[];
}

export function SavePlaylistSheet({
    sheet,
    initialName,
    tracks,
}: SavePlaylistSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const openItem = useOpenItem();
    const { id: serverId, name: serverName } = useActiveServer();

    async function savePlaylist(name: string): Promise<void> {
        const id = await dispatch(
            createPlaylist(
                serverId,
                name,
                tracks.map(track => track.id),
            ),
        );
        showToast({
            message: t('dj.preview.saved', { serverName }),
            action: {
                label: t('dj.preview.open'),
                onPress: () => openItem({ type: 'playlist', id }),
            },
        });
    }

    return (
        <PlaylistNameSheet
            {...sheet.props}
            title={t('dj.preview.save')}
            subtitle={t('dj.preview.saveSummary', {
                tracks: formatCount('track', tracks.length),
                serverName,
            })}
            submitLabel={t('common.save')}
            initialName={initialName}
            onSubmit={savePlaylist}
        />
    );
}
