import type { ReactNode } from 'react';
import type { Library } from '@/domain/library';
import { DEFAULT_LIST_OPTIONS } from '@/store/library-preferences';
import { EmptyList } from '../shared/library/EmptyList';
import { ListBanners } from '../shared/library/ListBanners';
import { formatListSize } from '../shared/library/listLabels';
import { useLibraryList } from '../shared/library/useLibraryList';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { ItemRows } from './ItemRows';
import { ListNote } from './ListNote';

export function ArtistList({ library }: { library: Library }): ReactNode {
    const isOnline = useIsOnline();
    const list = useLibraryList(library.id, 'artist', DEFAULT_LIST_OPTIONS);
    const { totalCount, refetch } = list.source;

    const header = (
        <>
            <ListBanners source={list.source} />
            {!isOnline && totalCount !== 0 && (
                <ListNote>{formatListSize('artist', totalCount, isOnline)}</ListNote>
            )}
        </>
    );

    return (
        <ItemRows
            itemType="artist"
            list={list}
            header={header}
            emptyState={<EmptyList onRefresh={refetch} />}
        />
    );
}
