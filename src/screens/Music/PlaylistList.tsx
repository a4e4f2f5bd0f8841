import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Library } from '@/domain/library';
import { t } from '@/localisation';
import { playlistsQuery } from '@/store/api/music';
import { useServerQuery } from '@/store/api/useServerQuery';
import type { RootNavigation } from '../navigation/types';
import { ListBanners } from '../shared/library/ListBanners';
import { createArrayList, type ItemList } from '../shared/paging/ItemList';
import { ItemRows, THUMBNAIL_SIZES } from './ItemRows';

/** Plex has no letter index for playlists, so all pages are read and indexed on the device. */
function usePlaylists(): ItemList {
    const { data, errorKind, refetch } = useServerQuery(playlistsQuery, undefined);
    const list = useMemo(() => createArrayList('playlists', data, 'ascending'), [data]);
    const failure = data === undefined ? { errorKind } : { refreshErrorKind: errorKind };
    return { ...list, source: { ...list.source, ...failure, refetch } };
}

export function PlaylistList({ library }: { library: Library }): ReactNode {
    const navigation = useNavigation<RootNavigation>();
    const list = usePlaylists();

    const header = (
        <>
            {list.source.errorKind === null && <ListBanners source={list.source} />}
            <ListRow
                title={t('music.favorites')}
                subtitle={t('musicLibrary.favoritesSubtitle')}
                leading={<IconTile icon={Heart} size={THUMBNAIL_SIZES.playlist} />}
                trailing={<Icon icon={ChevronRight} size={18} color="iconMuted" />}
                onPress={() => navigation.navigate('Favorites', { libraryId: library.id })}
            />
        </>
    );
    const emptyState = (
        <EmptyState
            icon={ListMusic}
            title={t('musicLibrary.noPlaylists.title')}
            message={t('musicLibrary.noPlaylists.message')}
        />
    );

    return <ItemRows itemType="playlist" list={list} header={header} emptyState={emptyState} />;
}
