import { useState, type ReactElement, type ReactNode } from 'react';
import { MediaRowSkeleton } from '@/components/MediaRowSkeleton';
import type { MediaItem, Track } from '@/domain/items';
import type { Library } from '@/domain/library';
import { t } from '@/localisation';
import { fetchLibraryTracks } from '@/store/api/music';
import { DEFAULT_LIST_OPTIONS } from '@/store/library-preferences';
import { EmptyList } from '../shared/library/EmptyList';
import { ListBanners } from '../shared/library/ListBanners';
import { formatListSize } from '../shared/library/listLabels';
import { useLibraryList } from '../shared/library/useLibraryList';
import { TrackMenu } from '../shared/music/TrackMenu';
import { TrackRow } from '../shared/music/TrackRow';
import { usePlayMusic } from '../shared/music/usePlayMusic';
import { IndexedList } from '../shared/paging/IndexedList';
import { useIsOnline } from '../shared/servers/ActiveServerContext';
import { ListNote } from './ListNote';

interface LooseTrackListProps {
    library: Library;
    refetchAlbums(): Promise<unknown>;
}

function renderPlaceholder(): ReactElement {
    return <MediaRowSkeleton />;
}

/** Takes the place of the albums in a library that has none. */
export function LooseTrackList({ library, refetchAlbums }: LooseTrackListProps): ReactNode {
    const isOnline = useIsOnline();
    const { playList } = usePlayMusic();
    const [menuTrack, setMenuTrack] = useState<Track | null>(null);
    const list = useLibraryList(library.id, 'track', DEFAULT_LIST_OPTIONS);
    const { totalCount } = list.source;
    const size = totalCount ? formatListSize('track', totalCount, isOnline) : null;
    const refetch = () => Promise.all([refetchAlbums(), list.source.refetch()]);

    function playFrom(startIndex: number): void {
        void playList({
            title: library.title,
            startIndex,
            fetchPage: (client, range) => fetchLibraryTracks(client, library.id, range),
        });
    }

    function renderTrack(item: MediaItem, index: number): ReactElement {
        return (
            <>
                {item.type === 'track' && (
                    <TrackRow
                        track={item}
                        onPress={() => playFrom(index)}
                        onOpenMenu={() => setMenuTrack(item)}
                    />
                )}
            </>
        );
    }

    const header = (
        <>
            <ListBanners source={list.source} />
            {size !== null && <ListNote>{t('musicLibrary.looseTracks', { size })}</ListNote>}
        </>
    );

    return (
        <>
            <IndexedList
                list={{ ...list, source: { ...list.source, refetch } }}
                header={header}
                emptyState={<EmptyList onRefresh={refetch} />}
                renderItem={renderTrack}
                renderPlaceholder={renderPlaceholder}
            />
            <TrackMenu track={menuTrack} onClose={() => setMenuTrack(null)} />
        </>
    );
}
